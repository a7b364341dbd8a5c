import sharp from 'sharp';
import { plusDays } from '@domain/dates';
import { todayIn } from '@domain/zones';
import { portOffsets } from './addresses';
import { openBrowser } from './browser';
import { logins } from './logins';
import { startBuiltStack } from './servers/builtStack';
import { runCommand } from './servers/command';
import { connect } from './servers/connect';

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];
const TIME_FOR_PICTURES = 5_000;

runCommand(async (onExit) => {
  await startBuiltStack(portOffsets.bench, onExit);
  const browser = await openBrowser(await connect(), portOffsets.bench);
  onExit(browser.close);

  const checkIn = plusDays(todayIn('UTC', new Date()), 90);
  const dates = `checkIn=${checkIn}&checkOut=${plusDays(checkIn, 3)}&guests=2`;
  const screens = [
    ['/', 'Popular destinations', 'light'],
    [`/search?lat=-33.92&lng=18.42&km=20&place=Cape Town&${dates}`, 'with all fees', 'light'],
    [`/stays/marta-villa?${dates}`, 'The space', 'dark'],
    [`/stays/marta-villa/checkout?${dates}`, 'Use my points', 'dark'],
  ] as const;

  const shots = [];
  for (const [path, words, colorScheme] of screens) {
    const page = await browser.phone(logins.guest.email, { colorScheme });
    await page.goto(path);
    await page.getByText(words).first().waitFor();
    await page.waitForTimeout(TIME_FOR_PICTURES);
    shots.push({ input: await page.screenshot(), top: 0, left: shots.length * (WIDTH + GAP) });
  }
  const create = {
    width: shots.length * (WIDTH + GAP) - GAP,
    height: HEIGHT,
    channels: 4,
    background: 'transparent',
  } as const;
  await sharp({ create }).composite(shots).png().toFile('docs/screens.png');
  console.log('Wrote docs/screens.png');
});

import { portOffsets, portsAt } from '../../dev/addresses';
import { browserStorage, button, expect, see, seeNo, tap, test } from './fixtures';

const isServer = (url) => url.port !== String(portsAt(portOffsets.test).app);

test('started with the server out of reach, the app shows results, a stay and an address, then recovers', async ({
  open,
  world,
  cast: { host, guest },
}) => {
  const listingId = await host.publish({
    title: 'Boathouse',
    city: 'Turku',
    countryCode: 'FI',
    pin: { lat: 60.45, lng: 22.27 },
  });
  await guest.book(listingId, world.dates(30));
  const page = await open(guest);
  await page.goto('/search?lat=60.45&lng=22.27&km=20&place=Turku');
  await tap(page, /Boathouse/);
  await expect.poll(() => browserStorage(page)).toContain('getStay');
  await page.goto('/trips');
  await see(page, 'Confirmed');
  await expect.poll(() => browserStorage(page)).toContain('Hidden Lane');

  await page.route(isServer, (route) => route.abort());
  await page.goto('/');
  await tap(page, 'Turku');
  await see(page, /You’re offline.*Last updated \d+ seconds? ago/);
  await tap(page, /Boathouse/);
  await see(page, 'The space');
  await expect(button(page, 'Book now')).toBeDisabled();
  await page.goto('/trips');
  await tap(page, /Boathouse/);
  await see(page, 'Hidden Lane 7');

  await page.goto('/inbox');
  await see(page, 'Not available offline');
  await page.unroute(isServer);
  await see(page, 'Booked and paid');
  await seeNo(page, 'You’re offline');
});

test('a corrupt offline copy is dropped, and one that crashes a screen has a way back', async ({ open }) => {
  const page = await open();
  await page.goto('/profile');
  await page.evaluate(() => localStorage.setItem('offline', '{"owner": "1 null", "state": {"quer'));
  await page.goto('/');
  await see(page, 'Popular destinations');

  await expect.poll(() => browserStorage(page)).toContain('blurb');
  await page.goto('/profile');
  await page.evaluate(() =>
    localStorage.setItem('offline', localStorage.offline.replaceAll('"blurb"', '"lost"')),
  );
  page.removeAllListeners('console');
  await page.goto('/');
  await see(page, 'Something went wrong');
  await tap(page, 'Go to the start');
  await see(page, 'Popular destinations');
});

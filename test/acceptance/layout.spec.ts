import { brokenTextOn } from './brokenText';
import { button, choose, dayButton, expect, field, fillCard, see, tap, test, text } from './fixtures';

test('long words and large sums stay whole on the smallest phone', async ({
  open,
  world,
  cast: { host, guest },
}) => {
  const listingId = await host.publish({
    instantBook: false,
    currency: 'IDR',
    nightlyPrice: '148500000,50',
    cleaningFee: '2500000,50',
  });
  const page = await open(guest, { locale: 'fr-FR', viewport: { width: 320, height: 568 } });
  await page.goto(`/stays/${listingId}?${new URLSearchParams(world.dates(30, 28))}`);
  await see(page, 'Frais de ménage');
  expect(await brokenTextOn(page)).toEqual([]);
  await tap(page, 'Faire une demande');
  await see(page, 'Paiement');
  expect(await brokenTextOn(page)).toEqual([]);
});

test('on a wide screen the drawer, the map and the dates stay in view, and a stay can be booked', async ({
  open,
  world,
  cast: { guest, listingId },
}) => {
  const page = await open(guest, { viewport: { width: 1280, height: 800 } });
  await page.goto('/search?lat=52.5&lng=13.42&km=20');
  for (const part of [
    button(page, 'Trips'),
    page.getByTestId('stay-card').first(),
    page.getByRole('group', { name: 'Map' }),
  ])
    await expect(part).toBeInViewport();

  await page.goto(`/stays/${listingId}`);
  await expect(text(page, 'Lilac loft')).toBeInViewport();
  await expect(button(page, 'Next month')).toBeInViewport();
  for (const date of Object.values(world.dates(30))) await (await dayButton(page, date)).click();
  await tap(page, 'Book now');
  await fillCard(page);

  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(field(page, 'Card number')).toHaveValue('4242 4242 4242 4242');
  await tap(page, 'Pay €356');
  await see(page, 'You’re booked');
});

test('distances follow the device’s region, and rough prices the currency found by its name', async ({
  open,
}) => {
  const page = await open(null, { locale: 'en-US' });
  await page.goto('/profile');
  await tap(page, /^Currency/);
  await field(page, 'Search').fill('icelandic krona ');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await choose(page, 'radio', 'Icelandic Króna');

  await page.goto('/search?lat=38.72&lng=-9.14&km=20');
  await expect(page.getByTestId('stay-card').first()).toContainText(/\d mi away.*about ISK/);
});

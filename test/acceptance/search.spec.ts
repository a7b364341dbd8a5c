import { readFileSync } from 'node:fs';
import { portOffsets } from '../../dev/addresses';
import { browserStorage, button, choose, dayButton, expect, field, see, seeNo, tap, test } from './fixtures';

const tromso = { city: 'Tromsø', countryCode: 'NO', pin: { lat: 69.65, lng: 18.95 } };

test('check 3: filters narrow results', async ({ open, world }) => {
  const host = await world.member();
  await host.publish({ ...tromso, title: 'Cabin with a pool', amenities: ['pool', 'wifi'] });
  await host.publish({ ...tromso, title: 'Dry little flat', amenities: ['wifi'] });
  const page = await open();
  await page.goto('/');
  await field(page, 'Where to?').fill('tromso');
  await page
    .getByRole('button', { name: /^Tromsø/ })
    .first()
    .click();
  await tap(page, 'Search');
  await see(page, 'Dry little flat');

  await tap(page, 'Filters');
  await choose(page, 'checkbox', 'Pool');
  await tap(page, 'Show 1 stay');
  await see(page, 'Cabin with a pool');
  await seeNo(page, 'Dry little flat');

  await page.reload();
  await tap(page, /Cabin with a pool/);
  await see(page, 'The space');
  await page.goBack();
  await tap(page, 'Filters (1)');
  await choose(page, 'checkbox', 'Sauna');
  await tap(page, 'Show 0 stays');
  await see(page, 'No stays match');
  await tap(page, 'Clear filters');
  await see(page, 'Dry little flat');
});

test('a destination card fills the search, and the map clusters, pans and opens a stay', async ({ open }) => {
  const page = await open();
  await page.goto('/');
  await tap(page, /^Tokyo/);
  await expect(field(page, 'Where to?')).toHaveValue('Tokyo');
  await tap(page, 'Search');
  await tap(page, 'Map');
  await expect(button(page, /^\d+ stays$/)).toBeVisible();

  await page.mouse.move(6, 400);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 4 });
  await page.mouse.up();
  await tap(page, 'Search this area');
  await expect(page.getByRole('heading', { name: 'This area' })).toBeVisible();
  await button(page, /^JP¥/).press('Enter');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /a night/ })
    .click();
  await see(page, 'The space');
});

test('a long list keeps its place, and few cards, behind an opened stay', async ({ open }) => {
  const page = await open();
  const cards = page.getByTestId('stay-card');
  const cardInTheMiddle = () =>
    page.evaluate(() =>
      [300, 320]
        .map((top) => document.elementFromPoint(100, top).closest('[data-testid=stay-card]')?.textContent)
        .find(Boolean),
    );
  await page.goto('/search?lat=45&lng=5&km=3000');
  await cards.first().hover();
  const first = await cardInTheMiddle();
  await page.mouse.wheel(0, 2_500);
  await expect.poll(async () => ![first, undefined].includes(await cardInTheMiddle())).toBe(true);
  const reached = await cardInTheMiddle();
  await cards.filter({ hasText: reached }).getByRole('button').first().dispatchEvent('click');
  await see(page, 'House rules');
  expect(await cards.count()).toBeLessThan(12);
  await tap(page, 'Back');
  await expect.poll(cardInTheMiddle).toBe(reached);
});

test('the calendar does not allow a range over a taken night', async ({
  open,
  cast: { host, listingId },
}) => {
  const june = (day) => `${new Date().getFullYear() + 1}-06-${day}`;
  await host.call('setNights', { listingId, startDate: june(14), endDate: june(15), blocked: true });
  const page = await open();
  await page.goto(`/stays/${listingId}`);
  await expect(await dayButton(page, june(14))).toHaveAccessibleName(/Taken/);
  await (await dayButton(page, june(12))).click();
  await expect(await dayButton(page, june(16))).toBeDisabled();
  await (await dayButton(page, june(14))).click();
  await see(page, '€100 × 2 nights');
});

test('“near me” rounds the position and leaves it in no route, storage, log or document', async ({
  open,
  world,
  cast,
}) => {
  const page = await open(cast.guest, {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.374321, longitude: 13.066789 },
  });
  await page.goto('/');
  const [request] = await Promise.all([
    page.waitForRequest((sent) => sent.postData()?.includes('searchStays')),
    tap(page, 'Near me'),
  ]);
  expect(request.postDataJSON().data.input).toMatchObject({ lat: 52.37, lng: 13.07, sort: 'distance' });
  expect(page.url()).toMatch(/\/search\?near=1$/);
  await page
    .getByRole('button', { name: /km away/ })
    .first()
    .click();
  await expect.poll(() => browserStorage(page)).toContain('getStay');

  const position = /(?<!\d)52\.37(4321)?(?!\d).{0,40}13\.0(7|66789)(?!\d)/s;
  expect(await browserStorage(page)).not.toMatch(position);
  expect(await browserStorage(page)).not.toContain('searchStays');
  expect(readFileSync(`.cache/emulators-${portOffsets.test}/emulators.log`, 'utf8')).not.toMatch(position);
  for (const collection of (await world.ctx.db.listCollections()).filter(({ id }) => id !== 'photoBytes')) {
    expect(JSON.stringify((await collection.get()).docs.map((doc) => doc.data()))).not.toMatch(position);
  }
});

test('with location denied, “near me” gives way to a hint', async ({ open }) => {
  const page = await open(null, { permissions: [] });
  await page.goto('/');
  await see(page, 'type a place to search');
  await expect(button(page, 'Near me')).toHaveCount(0);
});

test('a stay where same-sex relations are a crime carries a dated notice and hides its host', async ({
  open,
  cast,
}) => {
  await cast.host.publish({
    title: 'Riad with a fountain',
    city: 'Marrakesh',
    countryCode: 'MA',
    pin: { lat: 31.63, lng: -7.99 },
    lgbtqOwned: true,
  });
  const page = await open();
  await page.goto('/search?lat=31.63&lng=-7.99&km=20');
  await see(page, /Same-sex relations are a crime here.*As of June 2026/);
  await tap(page, /Riad with a fountain/);
  await see(page, 'The space');
  await see(page, 'Same-sex relations are a crime here');
  await expect(button(page, 'Request to book')).toBeVisible();
  await seeNo(page, /Hanna|LGBTQ-owned/);
});

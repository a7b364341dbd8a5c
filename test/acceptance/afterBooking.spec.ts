import { DAY } from '@domain/dates';
import { backstage, button, choose, download, expect, field, see, tap, test } from './fixtures';

/** Three nights at 100, completed three days ago. */
async function completedStay(world, { guest, listingId }) {
  world.advance(-10 * DAY);
  const booking = await guest.book(listingId, world.dates(2));
  world.advance(7 * DAY);
  await backstage.jobs.completeStays.run(world.ctx);
  world.advance(3 * DAY);
  return booking;
}

test('check 7: points are tripled', async ({ open, world, cast }) => {
  await completedStay(world, cast);
  const page = await open(cast.guest);
  await page.goto('/');
  await tap(page, 'Menu');
  await tap(page, 'Rewards');
  await see(page, '+900');
  await see(page, '900 points');
});

test('check 9: reviews open after the stay', async ({ open, world, cast }) => {
  const { id } = await completedStay(world, cast);
  const page = await open(cast.guest);
  await page.goto('/trips');
  await choose(page, 'radio', 'Past');
  await tap(page, /Lilac loft/);
  await tap(page, 'Write a review');
  await tap(page, '5 stars');
  await choose(page, 'radio', 'Yes');
  await field(page, 'Your review').fill('We felt at home.');
  await tap(page, 'Post');
  await see(page, 'You have reviewed this stay.');
  await expect(button(page, 'Write a review')).toHaveCount(0);
  await expect(cast.guest.call('writeReview', { bookingId: id, rating: 1 })).rejects.toMatchObject({
    code: 'review_exists',
  });

  await tap(page, /Lilac loft/);
  await expect(page.getByRole('img', { name: 'Rated 5.0 in 1 review' })).toBeVisible();
  await see(page, 'A traveller');
  await see(page, '100% of guests who answered felt welcome.');
});

test('check 10: invoices are discreet', async ({ open, world, cast: { guest, listingId } }) => {
  const { id } = await guest.book(listingId, world.dates(30));
  const page = await open(guest);
  await page.goto(`/trips/${id}`);
  await tap(page, 'Billing details');
  await field(page, 'Billing name').fill('Łukasz Żółć');
  await tap(page, 'Save');
  await see(page, 'Łukasz Żółć');
  await tap(page, /^Invoice/);
  await expect(page.frameLocator('iframe').locator('img')).toBeVisible();
  const { name, bytes } = await download(page, () => tap(page, 'Save or share'));

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const lines = (await (await pdf.getPage(1)).getTextContent()).items.map(({ str }) => str);
  const { info } = await pdf.getMetadata();
  expect([lines[0], info.Title]).toEqual(['Travel accommodation', 'Travel accommodation']);
  expect(lines).toEqual(expect.arrayContaining(['Łukasz Żółć', '€356.00']));
  expect(JSON.stringify([name, lines, info])).not.toMatch(
    /entire|lilac|loft|hanna|lgbt|donation|porchlight/i,
  );
});

test('cancelling shows the exact refund first, then the refund and its credit note', async ({
  open,
  world,
  cast: { guest, listingId },
}) => {
  await guest.givePoints(15_000);
  const { id } = await guest.book(listingId, { ...world.dates(3), redeemPoints: true });
  const page = await open(guest);
  await page.goto(`/trips/${id}`);
  const event = await download(page, () => tap(page, /^Add to calendar/));
  expect(String(event.bytes)).toContain('SUMMARY:Travel accommodation');
  expect(String(event.bytes)).not.toMatch(/Lilac|Hidden Lane/);

  await tap(page, 'Cancel the stay');
  await see(page, 'You get back €75 and 7,500 points');
  await tap(page, 'Yes, cancel it');
  await see(page, 'Cancelled by the guest');
  await see(page, 'Credit note');
  expect(await guest.points()).toBe(7_500);
});

test('points buy a voucher and cashback, and each obstacle has its message', async ({
  open,
  cast: { guest },
}) => {
  await guest.givePoints(6_000);
  const page = await open(guest);
  await page.goto('/rewards');
  await tap(page, /Marigold Books/);
  await tap(page, 'Spend 1,000 points');
  await see(page, /SAMPLE-\d{6}/);
  await see(page, /^5,000 points$/);

  await tap(page, 'Get cashback');
  await tap(page, 'Redeem');
  await see(page, 'Add your payout details first.');
  await tap(page, 'Close');
  await tap(page, /^Payout details/);
  await field(page, 'Account holder').fill('G. Example');
  await field(page, 'IBAN or account number').fill('de89 3704 0044 0532 0130 00');
  await tap(page, 'Save');
  await see(page, '•••• 3000');
  await tap(page, 'Get cashback');
  await tap(page, 'Redeem');
  await see(page, 'Waiting');

  await tap(page, /Northbound Rail/);
  await tap(page, 'Spend 2,400 points');
  await see(page, 'You don’t have enough points for that.');
});

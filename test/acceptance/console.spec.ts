import { choose, consoleUrl, download, expect, field, see, seeNo, tap, test } from './fixtures';

const atDesk = { origin: consoleUrl, viewport: { width: 1280, height: 800 } };

async function withReason(desk, action) {
  await tap(desk, action);
  await field(desk, 'Reason').fill('Breaks the pledge');
  await tap(desk, 'Confirm');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
}

test('a reported listing is taken down and its host suspended', async ({
  open,
  world,
  cast: { host, guest, listingId },
}) => {
  const [page, desk] = [await open(guest), await open(await world.staff(), atDesk)];
  await page.goto(`/stays/${listingId}`);
  await tap(page, 'Report this listing');
  await field(page, 'What happened?').fill('Turned us away');
  await tap(page, 'Send report');
  await see(page, 'Our team will look into it.');

  await desk.goto('/reports');
  await see(desk, 'Turned us away');
  await withReason(desk, 'Take the listing down');
  await withReason(desk, 'Close the report');
  await seeNo(desk, 'Turned us away');
  await page.reload();
  await see(page, 'This stay isn’t available.');

  await tap(desk, 'Look up');
  await field(desk, 'Reference, e-mail or id').fill(host.email.toUpperCase());
  await tap(desk, 'Find');
  await withReason(desk, 'Suspend');
  await see(desk, 'Lift the suspension');
});

test('staff export payouts, mark them paid, and stock a new offer', async ({ open, world }) => {
  const desk = await open(await world.staff(), atDesk);
  await desk.goto('/payouts');
  const { bytes } = await download(desk, () => tap(desk, 'Export'));
  expect(String(bytes)).toContain('M. Example,DE89370400440532013000,EUR');
  await choose(desk, 'radio', 'Exported');
  await tap(desk, 'Mark as paid');
  await tap(desk, 'Confirm');
  await see(desk, 'No payouts here');

  await tap(desk, 'Catalogue');
  await tap(desk, 'New offer');
  await field(desk, 'Partner').fill('Corner Cinema');
  await field(desk, 'Value').fill('7,50');
  await field(desk, 'Cost in points').fill('750');
  await tap(desk, 'Save');
  await field(desk, 'Codes').fill('ONE\nTWO\n\nONE');
  await tap(desk, 'Save');
  await see(desk, '750 points · codes left: 2');
});

import {
  backstage,
  button,
  choose,
  dayButton,
  download,
  expect,
  field,
  see,
  seeNo,
  tap,
  test,
} from './fixtures';

const step = (page, name) => choose(page, 'tab', name);
const jpeg = async (name = 'room.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await backstage.samplePhoto(),
});

async function pickFiles(page, action, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, action)]);
  await chooser.setFiles(files);
}

test('check 1: an empty account lists a stay', async ({ open, world }) => {
  const page = await open(await world.member());
  await page.goto('/');
  await tap(page, 'Menu');
  await tap(page, 'Host your space');
  await tap(page, 'List a space');
  await choose(page, 'radio', 'Private room');
  await tap(page, 'Next');

  await field(page, 'Address').fill('1 Nowhere Lane, Qzxwvbnm');
  await tap(page, 'Find it');
  await see(page, 'We don’t know that place.');
  await field(page, 'Address').fill('Korenmarkt 12, 9000 Gent, Belgium');
  await tap(page, 'Find it');
  await field(page, 'Coordinates or map link').fill('51,0546 3,7219');
  await tap(page, 'Confirm the pin');
  await see(page, 'Guests see only the shaded area');

  await step(page, 'Photos');
  await pickFiles(page, 'Add photos', [await jpeg()]);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await tap(page, 'Next');
  await field(page, 'Title').fill('Gabled room on the <b>market</b>');
  await tap(page, 'Next');
  await field(page, 'Price a night').fill('1.234');
  await see(page, 'Are those thousands or decimals?');
  await field(page, 'Price a night').fill('80');
  await see(page, '€89.60');

  await page.reload();
  await expect(field(page, 'Price a night')).toHaveValue('80');
  await tap(page, 'Publish');
  await tap(page, 'Take the pledge and publish');
  await expect(button(page, /Gabled room/)).toContainText('Live');

  await page.goto('/');
  await field(page, 'Where to?').fill('Gent');
  await tap(page, 'Search');
  await expect(button(page, /Gabled room on the <b>market<\/b>/)).toContainText('€80 a night');
});

test('check 2: publish is validated', async ({ open, world }) => {
  const host = await world.member();
  const listingId = await host.draft({ photos: [] });
  const page = await open(host);
  await page.goto(`/host/listings/${listingId}`);
  await tap(page, 'Publish');
  await tap(page, /Photos.*Add at least one photo/);
  await expect(button(page, 'Add photos')).toBeVisible();
  expect((await host.call('openDraft', { listingId })).status).toBe('draft');
});

test('photos can be added together, reordered, cropped and erased, and a corrupt one says so', async ({
  open,
  world,
}) => {
  const host = await world.member();
  const listingId = await host.draft();
  const photos = async () => (await host.call('openDraft', { listingId })).draft.photos;
  const isStored = async (id) => (await world.ctx.store.photos.doc(id).get()).exists;
  const page = await open(host);
  await page.goto(`/host/listings/${listingId}?step=photos`);
  await pickFiles(page, 'Add photos', [
    { ...(await jpeg('broken.jpg')), buffer: Buffer.from('not a picture') },
    await jpeg(),
  ]);
  await see(page, 'That file is damaged or isn’t a photo.');
  await expect.poll(photos).toHaveLength(2);

  const [first, second] = await photos();
  await tap(page, 'Make it the cover');
  await expect.poll(photos).toEqual([second, first]);
  await tap(page, 'Crop');
  await tap(page, 'Increase: Zoom');
  await tap(page, 'Save');
  await expect.poll(() => isStored(first)).toBe(false);
  const [, cropped] = await photos();
  await tap(page, 'Remove');
  await expect.poll(() => isStored(cropped)).toBe(false);
  expect(await photos()).toEqual([second]);
});

test('a host blocks nights and imports a calendar, and a web page in its place changes nothing', async ({
  open,
  world,
  cast: { host, listingId },
}) => {
  const [own, other] = [world.dates(40, 1), world.dates(60, 2)];
  const event = `DTSTART;VALUE=DATE:${other.checkIn}\nDTEND;VALUE=DATE:${other.checkOut}`.replaceAll('-', '');
  const file = (content) => [
    { name: 'calendar.ics', mimeType: 'text/calendar', buffer: Buffer.from(content) },
  ];
  const page = await open(host);
  await page.goto(`/host/listings/${listingId}/calendar`);
  await (await dayButton(page, own.checkIn)).click();
  await tap(page, 'Block');
  await expect(await dayButton(page, own.checkIn)).toHaveAccessibleName(/Blocked/);

  await pickFiles(
    page,
    'Import a file',
    file(`BEGIN:VCALENDAR\nVERSION:2.0\nBEGIN:VEVENT\nUID:1\n${event}\nEND:VEVENT\nEND:VCALENDAR`),
  );
  await see(page, 'Imported file');
  await pickFiles(page, 'Import a file', file('<!doctype html><html><body>Log in</body></html>'));
  await see(page, 'That is a web page, not a calendar.');
  const { taken } = await host.call('getStay', { listingId });
  expect(taken).toEqual(
    [own, other].map(({ checkIn, checkOut }) => ({ startDate: checkIn, endDate: checkOut })),
  );
});

test('a request reaches the open dashboard, and the answer reaches the guest’s open trip', async ({
  open,
  world,
  cast: { host, guest },
}) => {
  const listingId = await host.publish({ instantBook: false });
  const [hostPage, guestPage] = [await open(host), await open(guest)];
  await hostPage.goto('/host');
  await see(hostPage, 'Nobody is waiting for an answer.');
  const booking = await guest.book(listingId, world.dates(30));
  await see(hostPage, /23:59:\d\d left to answer/);
  await guestPage.goto(`/trips/${booking.id}`);
  await see(guestPage, 'The address appears here once the stay is confirmed.');
  await seeNo(guestPage, 'Hidden Lane');

  await tap(hostPage, 'Accept');
  await see(guestPage, 'Hidden Lane 7');
  await expect(button(hostPage, /Gus.*Confirmed/)).toBeVisible();
});

test('a host cancels with a reason, and the guest is shown other stays and saves one', async ({
  open,
  world,
  cast: { host, guest, listingId },
}) => {
  const { id } = await guest.book(listingId, world.dates(30));
  const [hostPage, guestPage] = [await open(host), await open(guest)];
  await Promise.all([hostPage.goto(`/trips/${id}`), guestPage.goto(`/trips/${id}`)]);
  await tap(hostPage, 'Cancel the stay');
  await field(hostPage, 'Your reason').fill('A pipe has burst');
  await tap(hostPage, 'Yes, cancel it');

  await see(guestPage, 'Cancelled by the host: A pipe has burst');
  await tap(guestPage, 'See other stays for these dates');
  await guestPage.getByRole('button', { name: 'Save this stay' }).first().click();
  await expect(button(guestPage, 'Remove from saved')).toBeVisible();
  await guestPage.goto('/saved');
  await tap(guestPage, 'Remove from saved');
  await see(guestPage, 'Nothing saved yet');
});

test('declining a request asks first', async ({ open, world, cast: { host, guest } }) => {
  const { id } = await guest.book(await host.publish({ instantBook: false }), world.dates(30));
  const status = async () => (await guest.call('getBooking', { bookingId: id })).booking.status;
  const page = await open(host);
  await page.goto('/host');
  await tap(page, 'Decline');
  await see(page, 'Decline this request?');
  expect(await status()).toBe('requested');
  await tap(page, 'Yes, decline it');
  await see(page, 'Nobody is waiting for an answer.');
  expect(await status()).toBe('declined');
});

test('an edit that was left unpublished is marked, and can be thrown away', async ({
  open,
  cast: { host, listingId },
}) => {
  const page = await open(host);
  await page.goto(`/host/listings/${listingId}?step=price`);
  await field(page, 'Price a night').fill('7');
  await tap(page, 'Back');
  await tap(page, /Lilac.*Unpublished changes/);
  await tap(page, 'Throw changes away');
  await tap(page, 'Throw away');
  await tap(page, /Lilac.*Live$/);
  await tap(page, 'Edit');
  await choose(page, 'tab', 'Price');
  await expect(field(page, 'Price a night')).toHaveValue('100');
});

test('a listing is paused, duplicated and removed, and its earnings export', async ({
  open,
  world,
  cast: { host, guest, listingId },
}) => {
  const { checkOut } = await guest.book(listingId, world.dates(2));
  const page = await open(host);
  await page.goto('/host/listings');
  await tap(page, /Lilac.*Live/);
  await tap(page, 'Pause');
  await tap(page, /Lilac.*Paused/);
  await tap(page, 'Duplicate');
  await see(page, 'Draft saved');
  await tap(page, 'Back');
  await tap(page, /Lilac.*Draft/);
  await tap(page, 'Remove');
  await see(page, 'Remove this listing?');
  await tap(page, 'Remove');
  await expect(button(page, /Lilac.*Draft/)).toHaveCount(0);

  await page.goto('/host/earnings');
  if (Number(checkOut.slice(0, 4)) > new Date().getFullYear()) await tap(page, 'Next year');
  const { bytes } = await download(page, () => tap(page, 'Export as CSV'));
  expect(String(bytes)).toContain(`${checkOut},EUR,320,0,0`);
});

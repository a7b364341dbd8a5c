import {
  backstage,
  browserStorage,
  button,
  checkoutPath,
  choose,
  codeSentTo,
  download,
  expect,
  field,
  fillCard,
  see,
  seeNo,
  signIn,
  tap,
  test,
} from './fixtures';

test('check 11: deletion is blocked by future stays', async ({ open, world, cast: { guest, listingId } }) => {
  const { id } = await guest.book(listingId, world.dates(30));
  const page = await open(guest);
  await page.goto('/profile');
  await tap(page, 'Delete my account');
  await see(page, 'Your account can’t be deleted while a confirmed stay has yet to end.');
  await expect(button(page, /Lilac loft.*Confirmed/)).toBeVisible();

  await guest.call('cancelBooking', { bookingId: id });
  await see(page, 'Within 30 days');
  await tap(page, 'Delete my account');
  await tap(page, 'Yes, delete it');
  await see(page, 'Your account is deleted.');
  await expect(guest.call('getRewards')).rejects.toMatchObject({ code: 'session_ended' });
});

test('a lent phone keeps no cache, draft or push of the first person, even when cleared offline', async ({
  open,
  world,
  cast: { host, guest, listingId },
}) => {
  const booking = await guest.book(listingId, world.dates(30));
  const draftId = await guest.draft();
  const page = await open();
  await signIn(page, world, guest);
  const devices = async () => (await world.ctx.store.devices.where('userId', '==', guest.uid).get()).size;
  await expect.poll(devices).toBe(1);
  await page.goto('/search?lat=38.72&lng=-9.14&km=20&place=Secretville');
  await see(page, 'a night');
  await page.goto(`/trips/${booking.id}`);
  await expect.poll(() => browserStorage(page)).toContain('Hidden Lane');
  await page.goto(`/host/listings/${draftId}?step=description`);
  await field(page, 'Title').waitFor();
  await page.context().setOffline(true);
  await field(page, 'Title').fill('Unsent words');

  await tap(page, 'Account');
  await tap(page, /^Clear this phone/);
  const traces = new RegExp(
    [guest.uid, guest.email, booking.id, 'Gus', 'Hidden Lane', 'Unsent words', 'Secretville', 'Lilac'].join(
      '|',
    ),
  );
  await expect.poll(() => browserStorage(page)).not.toMatch(traces);
  expect(await page.content()).not.toMatch(traces);
  await page.context().setOffline(false);
  await expect.poll(devices).toBe(0);

  await signIn(page, world, host);
  await page.goto('/trips');
  await see(page, 'No stays coming up');
  expect((await guest.call('openDraft', { listingId: draftId })).draft.title).toBe('Lilac loft by the canal');
});

test('a private trip stays out of sight and sends nothing', async ({
  open,
  world,
  cast: { guest, listingId },
}) => {
  await guest.givePoints(700);
  const page = await open(guest);
  await page.goto(checkoutPath(listingId, world.dates(30)));
  await choose(page, 'switch', 'Keep this trip private');
  await choose(page, 'switch', 'Use my points');
  await fillCard(page);
  await tap(page, 'Pay €349');
  await see(page, 'You’re booked');
  await world.deliverEvents();

  for (const [path, words] of [
    [page.url(), 'Not available'],
    ['/inbox', 'No messages yet'],
    ['/notices', 'Nothing new'],
    ['/rewards', '+700'],
    ['/trips', 'No stays coming up'],
  ]) {
    await page.goto(path);
    await see(page, words);
    await seeNo(page, /Lilac|Spent on a stay|900 still/);
  }
  await tap(page, 'Show private trips');
  await expect(button(page, /Lilac loft.*Private/)).toBeVisible();
  expect(await backstage.readOutbox(world.ctx.db, guest.email)).toEqual([]);
});

test('the lock stands in front of links and tapped pushes, and slows down guessing', async ({
  open,
  world,
  cast: { guest, listingId },
}) => {
  const { id } = await guest.book(listingId, world.dates(30));
  const page = await open(guest);
  const enter = async (pin) => {
    await expect(field(page, 'PIN')).toHaveValue('');
    await field(page, 'PIN').fill(pin);
  };
  await page.goto('/profile/privacy');
  await choose(page, 'switch', 'Lock with a PIN');
  await enter('246810');
  await enter('246810');
  await expect(page.getByRole('switch', { name: 'Lock with a PIN' })).toBeChecked();

  await page.goto(`/?push=/trips/${id}`);
  await see(page, 'Enter your PIN');
  await seeNo(page, 'Lilac');
  await enter('246810');
  await see(page, 'Hidden Lane 7');

  await page.goto(`/trips/${id}`);
  for (const guess of ['111111', '222222', '333333', '246810']) await enter(guess);
  await page.reload();
  await see(page, /Try again in \d+ seconds?/);
  await seeNo(page, 'Hidden Lane');
  await tap(page, /^Forgot it/);
  await see(page, 'Popular destinations');
  await expect.poll(() => browserStorage(page)).not.toContain(guest.uid);
});

test('the profile changes name, language and phone, exports its data, and signs out everywhere', async ({
  open,
  world,
  cast: { guest },
}) => {
  const [page, otherPhone] = [await open(guest), await open(guest)];
  await otherPhone.goto('/profile');
  await see(otherPhone, 'Gus');
  await page.goto('/profile');
  await tap(page, 'Edit profile');
  await field(page, 'Chosen name').fill('Gwen');
  await field(page, 'Pronouns (optional)').fill('she/they');
  await tap(page, 'Save');
  await see(page, 'she/they');

  await tap(page, /^Privacy and security/);
  await tap(page, /^Add a phone number/);
  await field(page, 'Phone number').fill('0049 (171) 392-0012');
  await tap(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await codeSentTo(world, '+491713920012'));
  await see(page, '+491713920012');
  const { bytes } = await download(page, () => tap(page, 'Download my data'));
  expect(JSON.parse(bytes).users).toMatchObject([{ displayName: 'Gwen', phone: '+491713920012' }]);

  await tap(page, 'Back');
  await tap(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect.poll(() => browserStorage(otherPhone)).not.toContain(guest.uid);

  await otherPhone.goto('/profile');
  await tap(otherPhone, /^Language/);
  await choose(otherPhone, 'radio', 'Deutsch');
  await see(otherPhone, 'Sprache');
  await expect(otherPhone.locator('html')).toHaveAttribute('lang', 'de');
});

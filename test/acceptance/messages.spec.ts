import {
  backstage,
  button,
  choose,
  consoleUrl,
  expect,
  field,
  see,
  seeNo,
  signIn,
  tap,
  test,
} from './fixtures';

async function send(page, body) {
  await field(page, 'Message').fill(body);
  await tap(page, 'Send');
}

async function threadOf(world, { guest, listingId }) {
  const { id } = await guest.book(listingId, world.dates(30));
  return (await guest.call('openBookingThread', { bookingId: id })).threadId;
}

test('check 12: messages arrive live', async ({ open, world, cast }) => {
  const threadId = await threadOf(world, cast);
  const [guestPage, hostPage] = [await open(cast.guest), await open(cast.host)];
  for (const page of [guestPage, hostPage]) {
    await page.goto(`/inbox/${threadId}`);
    await see(page, 'Booked and paid');
  }
  await send(guestPage, 'Is <img src=x onerror=alert(1)> there a kettle?');
  await see(hostPage, 'Is <img src=x onerror=alert(1)> there a kettle?');
  await see(guestPage, /· Read$/);

  for (const key of ['A', 'Shift+Enter', 'B', 'Enter']) await field(hostPage, 'Message').press(key);
  await see(guestPage, /^A\sB$/);
  await expect(field(hostPage, 'Message')).toHaveValue('');

  await field(hostPage, 'Message').fill('x'.repeat(2_001));
  await see(hostPage, 'Too long: 2001 characters');
  await expect(button(hostPage, 'Send')).toBeDisabled();
  await field(hostPage, 'Message').fill('  ');
  await expect(button(hostPage, 'Send')).toBeDisabled();
});

test('messages sent while the app is offline all appear on return, once each and in order', async ({
  open,
  world,
  cast,
}) => {
  const threadId = await threadOf(world, cast);
  const page = await open(cast.guest);
  await page.goto(`/inbox/${threadId}`);
  await see(page, 'Booked and paid');
  await page.context().setOffline(true);
  await see(page, 'You’re offline.');
  await field(page, 'Message').fill('Still here');
  await expect(button(page, 'Send')).toBeDisabled();

  const bodies = Array.from({ length: 35 }, (_, index) => `Number ${index}`);
  const thread = world.ctx.db.doc(`threads/${threadId}`);
  for (const [index, body] of bodies.entries()) {
    const id = `m${index}`;
    await thread
      .collection('messages')
      .doc(id)
      .set({ v: 1, id, threadId, senderId: cast.host.uid, body, sentAt: new Date() });
    await expect.poll(async () => (await thread.get()).get('lastMessage.id'), { intervals: [30] }).toBe(id);
  }
  await page.context().setOffline(false);
  await expect(page.getByTestId('message')).toHaveText(bodies.toReversed(), { timeout: 60_000 });
  await expect(button(page, 'Send')).toBeEnabled();
});

test('a send that fails waits for a retry, and then arrives once', async ({ open, world, cast }) => {
  const page = await open(cast.guest);
  await page.goto(`/inbox/${await threadOf(world, cast)}`);
  await see(page, 'Booked and paid');
  await page.route(/:commit/, (route) => route.abort());
  await send(page, 'Hello?');
  await see(page, 'Not sent');
  await page.unroute(/:commit/);
  await tap(page, 'Try again');
  await see(page, /· Sent$/);
  await expect(page.getByTestId('message')).toHaveText(['Hello?']);
});

test('a question before booking shows as unread, and a block ends the conversation', async ({
  open,
  cast,
}) => {
  const [guestPage, hostPage] = [await open(cast.guest), await open(cast.host)];
  await hostPage.goto('/inbox');
  await guestPage.goto(`/stays/${cast.listingId}`);
  await tap(guestPage, 'Ask a question');
  await send(guestPage, 'Is it quiet?');
  await tap(hostPage, /Gus.*Is it quiet\? 1$/);
  await tap(hostPage, 'Options');
  await choose(hostPage, 'switch', 'Block this person');
  await expect(hostPage.getByRole('switch')).toBeChecked();
  await send(guestPage, 'Hello?');
  await see(guestPage, 'Messages can’t be sent here right now.');
});

test('a guest asks, an agent replies and refunds, and the guest sees the refund and the credit note', async ({
  open,
  world,
  cast: { listingId },
}) => {
  const [guest, agent] = [await world.member('Wren'), await world.staff()];
  const { id } = await guest.book(listingId, world.dates(30));
  const [page, desk] = [
    await open(guest),
    await open(null, { origin: consoleUrl, viewport: { width: 1280, height: 800 } }),
  ];
  await signIn(desk, world, agent, '/');
  await page.goto(`/trips/${id}`);
  await tap(page, 'Get help');
  await tap(page, 'I feel unsafe');
  await see(page, 'you are first in line');
  await see(page, 'call the local emergency services');
  await send(page, 'The lock is broken.');

  await expect(desk.getByRole('main').getByRole('button').first()).toContainText(/Wren.*Feels unsafe/);
  await tap(desk, /^Wren/);
  await see(desk, 'The lock is broken.');
  await tap(desk, 'Take');
  await tap(desk, 'Add a note');
  await field(desk, 'Note').fill('Locksmith called');
  await tap(desk, 'Save');
  await send(desk, 'We are on it.');
  await see(page, 'We are on it.');
  await seeNo(page, 'Locksmith called');

  await tap(desk, 'Booking');
  await see(desk, 'The door code is 4711');
  await tap(desk, 'Refund');
  await field(desk, 'Amount in EUR').fill('50,50');
  await field(desk, 'Reason').fill('Broken lock');
  await tap(desk, 'Confirm');
  await tap(page, 'Back');
  await see(page, '€50.50');
  await see(page, 'Credit note');

  await tap(desk, 'Back');
  await tap(desk, 'Resolve');
  await see(desk, 'Robin');
  await seeNo(desk, 'Wren');
  await tap(desk, 'Audit log');
  await see(desk, 'Refund made');
  await backstage.setStaffRole(world.ctx, agent.email, false);
  await see(desk, 'This account is not staff');
});

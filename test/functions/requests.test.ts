import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR, later } from '@domain/dates';
import { jobs } from '@server/background';
import { card, june, juneNights, openScene, outcomesOf, refused } from './scene';

let scene, host, guest, request;

beforeEach(async () => {
  ({ host, guest } = scene = await openScene({ instantBook: false }));
  await guest.givePoints(1_000);
  request = await scene.book({ redeemPoints: true });
});
afterEach(() => scene.expectSound());

const answer = (accept, { id } = request) => host.call('answerRequest', { bookingId: id, accept });
const withdraw = ({ id } = request) =>
  guest.call('cancelBooking', {
    bookingId: id,
    expectedRefund: { amount: 0, points: id === request.id ? 1_000 : 0 },
  });
const expireAhead = () =>
  jobs.expireRequests.run({ ...scene.ctx, now: () => later(scene.ctx.now(), 25 * HOUR) });

const state = async () => ({
  status: (await scene.view(request)).booking.status,
  charge: (await scene.chargeOf(request)).status,
  taken: await scene.taken(),
  points: await guest.points(),
});
const confirmed = { status: 'confirmed', charge: 'captured', taken: [juneNights(12, 15)], points: 0 };
const undone = (status) => ({ status, charge: 'voided', taken: [], points: 1_000 });

test('a request authorises, holds its nights against others and shows the host a name alone', async () => {
  await scene.ctx.store.users.doc(guest.uid).update({ pronouns: 'they/them' });
  await refused((await scene.member()).book(scene.listingId, june(14, 17)), 'dates_taken');
  await refused(scene.book(june(1, 3)), 'notice_needed', { date: '2027-06-02' });
  expect(await scene.all('devPayments')).toHaveLength(1);
  expect(await state()).toEqual({ ...confirmed, status: 'requested', charge: 'authorized' });
  expect((await scene.view(request)).arrival).toBeNull();
  expect((await host.call('listHostedStays', { group: 'pending' })).items).toMatchObject([
    { guest: { name: 'Gwenda', pronouns: '' }, booking: { pointsRedeemed: 0 } },
  ]);

  await refused(guest.call('answerRequest', { bookingId: request.id, accept: true }), 'not_found');
  await answer(true);
  await refused(answer(false), 'already_answered');
  expect(await state()).toEqual(confirmed);
  expect((await scene.view(request, host)).other.pronouns).toBe('they/them');
  expect((await scene.view(request)).arrival.arrivalNotes).toBe('The door code is 4711');
});

test.each([
  ['declined', () => answer(false)],
  ['cancelled', () => withdraw()],
])('a %s request costs nothing and cannot be accepted after all', async (status, end) => {
  await end();
  await refused(answer(true), 'already_answered');
  expect(await state()).toEqual(undone(status));
});

test('a request expires after 24 hours', async () => {
  await scene.skipTo('2027-06-02T09:55:00Z');
  expect((await state()).status).toBe('requested');
  await scene.skipTo('2027-06-02T10:05:00Z');
  await refused(answer(true), 'request_expired');
  expect(await state()).toEqual(undone('expired'));
});

test('an accept one second late is refused, though the job has not run', async () => {
  scene.setTime(request.requestExpiresAt);
  scene.advance(1_000);
  await refused(answer(true), 'request_expired');
  expect(await state()).toEqual(undone('expired'));
});

test('a capture that fails on accept frees the nights, and both people are told', async () => {
  const failing = await scene.book({ ...june(20, 22), ...card('test-capture-fails') });
  expect((await answer(true, failing)).booking).toMatchObject({
    status: 'declined',
    paymentStatus: 'failed',
  });
  expect(await scene.taken()).toEqual([juneNights(12, 15)]);
  await scene.deliverEvents();
  const told = (await scene.all('notices')).filter(({ kind }) => kind === 'payment_failed');
  expect(told.map(({ userId }) => userId).sort()).toEqual([guest.uid, host.uid].sort());
});

test('an accept that races the expiry job ends one way, with the money to match', async () => {
  const [accepted] = await outcomesOf([answer(true), expireAhead()]);
  expect([
    ['ok', confirmed],
    ['request_expired', undone('expired')],
  ]).toContainEqual([accepted, await state()]);
});

test('an accept that races a withdrawal ends one way, with the money to match', async () => {
  const outcomes = await outcomesOf([answer(true), withdraw()]);
  expect([
    ['ok', 'already_answered', confirmed],
    ['ok', 'refund_changed', confirmed],
    ['already_answered', 'ok', undone('cancelled')],
  ]).toContainEqual([...outcomes, await state()]);
});

test('nothing can end a request while its card is being charged', async () => {
  const { payments } = scene.ctx.ports;
  let meanwhile;
  scene.ctx.ports.payments = {
    ...payments,
    async capture(key) {
      scene.ctx.ports.payments = payments;
      meanwhile = await outcomesOf([withdraw(), answer(false)]);
      await expireAhead();
      return payments.capture(key);
    },
  };
  await answer(true);
  expect([meanwhile, await state()]).toEqual([['already_answered', 'already_answered'], confirmed]);
});

test('open and withdrawn requests are capped', async () => {
  const open = [request];
  for (const day of [20, 21, 22, 23]) open.push(await scene.book(june(day, day + 1)));
  await refused(scene.book(june(25, 26)), 'too_many_requests', { open: 5 });
  for (const booking of open) await withdraw(booking);
  for (let round = 0; round < 5; round++) await withdraw(await scene.book());
  await refused(scene.book(), 'too_many_requests', { withdrawn: 10 });
});

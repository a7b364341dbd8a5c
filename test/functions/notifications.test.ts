import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '@domain/dates';
import { noticeKinds } from '@domain/messages/notice';
import { triggers } from '@server/background';
import { card, june, openScene, refused } from './scene';

const TELLING = /lilac|loft|hotel|gay|lgbt|queer|berlin|hollis|gwenda|boyfriend|pipe/i;
let scene, host, guest, agent;

beforeEach(async () => {
  ({ host, guest } = scene = await openScene({ kind: 'hotel_room', style: 'gay_hotel' }));
  agent = await scene.staff();
  for (const [index, member] of [host, guest, agent].entries()) {
    member.reachedAt = [member.email, `+1555010${index}`, `device ${index}`];
    await configure(member, { phone: member.reachedAt[1], 'settings.sms': true });
    await member.call('registerDevice', { token: member.reachedAt[2] });
  }
});

const configure = ({ uid }, changes) => scene.ctx.store.users.doc(uid).update(changes);
const sentTo = async ({ reachedAt }) => (await Promise.all(reachedAt.map(scene.sentTo))).flat();
const channelsTo = async (member) => (await sentTo(member)).map(({ channel }) => channel);
async function told(action) {
  const result = await action;
  await scene.deliverEvents();
  return result;
}

test('every kind of notice goes out on every channel and gives nothing away', async () => {
  const vetted = await host.publish({ instantBook: false });
  const request = async (wish = {}) => ({
    bookingId: (await told(guest.book(vetted, { ...june(20, 22), ...wish }))).id,
  });
  await told(host.call('answerRequest', { ...(await request()), accept: false }));
  await told(guest.call('cancelBooking', await request()));
  await told(host.call('answerRequest', { ...(await request(card('test-capture-fails'))), accept: true }));
  await request();
  await told(
    host.call('cancelBooking', {
      bookingId: (await told(scene.book(june(2, 4)))).id,
      reason: 'A pipe burst',
    }),
  );
  const stay = await told(scene.book());
  await guest.say(stay.id, 'My boyfriend is coming too');

  const { payments } = scene.ctx.ports;
  scene.ctx.ports.payments = { ...payments, authorize: () => Promise.reject(new Error('down')) };
  await refused(scene.book(june(25, 27)), 'payment_pending');
  scene.ctx.ports.payments = payments;
  await scene.skipTo('2027-06-12T06:00:00Z');
  await scene.skipTo(stay.endsAt);

  const [notices, sent] = [await scene.all('notices'), await scene.all('devOutbox')];
  const heardBy = ({ uid }) =>
    [...new Set(notices.filter(({ userId }) => userId === uid).map(({ kind }) => kind))].sort().join(' ');
  expect(new Set(notices.map(({ kind }) => kind))).toEqual(new Set(noticeKinds));
  expect([guest, host, agent].map(heardBy)).toEqual([
    'arrival booking_confirmed booking_failed cancelled payment_failed refunded request_declined request_expired review',
    'arrival booking_received message payment_failed request_expired request_received request_withdrawn',
    'staff_alert',
  ]);
  for (const name of ['mail', 'sms', 'push'])
    expect(sent.filter(({ channel }) => channel === name)).toHaveLength(notices.length);
  expect(JSON.stringify(sent)).not.toMatch(TELLING);
});

test('only push gains detail, for the person who asked, and it leads to the trip', async () => {
  await configure(guest, { 'settings.pushDetail': true });
  await configure(host, { 'settings.mail': false, 'settings.sms': false });
  const { id } = await told(scene.book());
  const [mail, sms, push] = await sentTo(guest);
  expect(push).toMatchObject({
    body: 'Your stay is confirmed: Lilac loft by the canal',
    path: `/trips/${id}`,
  });
  expect(JSON.stringify([mail, sms, await sentTo(host)])).not.toMatch(TELLING);
  expect(await channelsTo(host)).toEqual(['push']);
});

test('a failed send fails no booking and is made up for, once', async () => {
  const { mail } = scene.ctx.ports;
  const tries = [];
  scene.ctx.ports.mail = { send: () => Promise.reject(new Error('down')) };
  expect((await told(scene.book())).status).toBe('confirmed');
  expect(await channelsTo(guest)).toEqual(['sms', 'push']);
  scene.ctx.ports.mail = { send: (message) => (tries.push(message.to), mail.send(message)) };
  for (const wait of [HOUR, DAY]) {
    scene.advance(wait);
    await scene.runJobs();
  }
  expect(tries.sort()).toEqual([guest.email, host.email].sort());
});

test('a private trip sends its guest nothing from booking to review, and the host cannot tell', async () => {
  const question = await guest.call('askHost', { listingId: scene.listingId });
  const booking = await told(scene.book({ keepPrivate: true }));
  await host.say(booking.id, 'Welcome');
  await host.say(question.threadId, 'Yes, there is a lift');
  const requestId = randomUUID();
  const { ticketId } = await agent.call('writeToMember', {
    userId: guest.uid,
    bookingId: booking.id,
    body: 'All well?',
    requestId,
  });
  await triggers.onMessage.run(scene.ctx, { threadId: ticketId, id: requestId });
  await scene.skipTo('2027-06-12T06:00:00Z');
  await scene.skipTo(booking.endsAt);

  expect((await scene.all('notices')).filter(({ userId }) => userId === guest.uid)).toHaveLength(6);
  expect(await sentTo(guest)).toEqual([]);
  expect(await sentTo(host)).toHaveLength(6);
  expect(JSON.stringify(await scene.view(booking, host))).not.toMatch(/private/i);
});

test('a trip can be made private later, and open again', async () => {
  const { id } = await scene.book();
  await refused(host.call('setTripPrivacy', { bookingId: id, keepPrivate: true }), 'not_found');
  await told(guest.call('setTripPrivacy', { bookingId: id, keepPrivate: true }));
  expect(await sentTo(guest)).toEqual([]);
  await guest.call('setTripPrivacy', { bookingId: id, keepPrivate: false });
  await host.say(id, 'Welcome');
  expect(await channelsTo(guest)).toEqual(['mail', 'sms', 'push']);
});

test('a phone gets no push for someone who signed out of it, or after another signed in', async () => {
  await agent.call('registerDevice', { token: guest.reachedAt[2] });
  await scene.visitor.call('unregisterDevice', { token: host.reachedAt[2] });
  await told(scene.book());
  expect([await channelsTo(guest), await channelsTo(host)]).toEqual(Array(2).fill(['mail', 'sms']));
});

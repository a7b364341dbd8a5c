import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';
import { limits } from '@domain/limits';
import { readMarkId } from '@domain/messages/thread';
import { triggers } from '@server/background';
import { june, openScene, outcomesOf, refused } from './scene';

let scene, host, guest, listingId;
beforeEach(async () => void ({ host, guest, listingId } = scene = await openScene({ instantBook: false })));

const inbox = async (member) => (await member.call('listThreads')).items;
const ask = async () => (await guest.call('askHost', { listingId })).threadId;

test('a host learns of a guest only once they write, and then only their name', async () => {
  await scene.ctx.store.users.doc(guest.uid).update({ pronouns: 'she/her' });
  await refused(host.call('askHost', { listingId }), 'own_listing');
  const threadId = await ask();
  expect(await inbox(host)).toEqual([]);
  await refused(host.call('getThread', { threadId }), 'not_found');
  expect(await scene.exportOf(host)).not.toContain(threadId);
  expect((await guest.call('getThread', { threadId })).otherId).toBeNull();

  await guest.say(threadId, '<b>Is there a lift?</b>');
  expect((await scene.ctx.store.pulses.get()).docs.map(({ id }) => id)).toEqual([guest.uid]);
  expect(await ask()).toBe(threadId);
  expect(await inbox(host)).toMatchObject([
    { other: { name: 'Gwenda', pronouns: '' }, unread: 1, lastMessage: { body: '<b>Is there a lift?</b>' } },
  ]);
  expect(await host.call('getThread', { threadId })).toMatchObject({ otherId: guest.uid, canWrite: true });
  expect(await guest.call('getThread', { threadId })).toMatchObject({ otherId: host.uid, unread: 0 });
  expect(await guest.call('getThread', await guest.call('askSupport', { reason: 'question' }))).toMatchObject(
    { otherId: null, canWrite: true },
  );
});

test("a booking's events and the request's note appear in its thread, once each and in order", async () => {
  const { id } = await scene.book({ note: 'We arrive late' });
  await host.call('answerRequest', { bookingId: id, accept: true });
  await triggers.onBookingEvent.run(scene.ctx, { id: `${id}_2` });
  await scene.deliverEvents();
  const { docs } = await scene.ctx.db.collection(`threads/${id}/messages`).orderBy('sentAt').get();
  expect(docs.map((doc) => doc.get('event') ?? doc.get('body'))).toEqual([
    'requested',
    'We arrive late',
    'accepted',
  ]);

  for (const doc of docs.reverse()) await triggers.onMessage.run(scene.ctx, { threadId: id, id: doc.id });
  expect(await inbox(host)).toMatchObject([{ unread: 1, lastMessage: { event: 'accepted' } }]);
});

test('unread messages count once and ring once, whatever their triggers do, until they are read', async () => {
  const threadId = await ask();
  const ids = [await guest.say(threadId, 'One'), await guest.say(threadId, 'Two')];
  const afterRepeats = async () => {
    for (const id of ids) await triggers.onMessage.run(scene.ctx, { threadId, id });
    const [{ unread, lastMessage }] = await inbox(host);
    return [unread, lastMessage.body, (await scene.sentTo(host.email)).length];
  };
  expect(await afterRepeats()).toEqual([2, 'Two', 1]);

  const id = readMarkId(threadId, host.uid);
  await scene.ctx.store.readMarks.doc(id).set({ threadId, userId: host.uid, readAt: Timestamp.now() });
  await triggers.onReadMark.run(scene.ctx, { id });
  expect(await afterRepeats()).toEqual([0, 'Two', 1]);
  await guest.say(threadId, 'Three');
  expect(await afterRepeats()).toEqual([1, 'Three', 2]);
});

test('a blocked person can neither write nor book, is not told why, and cannot lift the block', async () => {
  const threadId = await ask();
  await guest.say(threadId, 'Hello');
  await host.call('setBlocked', { threadId, blocked: true });
  await guest.call('setBlocked', { threadId, blocked: false });
  expect(await guest.call('getThread', { threadId })).toMatchObject({ canWrite: false, blockedByMe: false });
  expect(await host.call('getThread', { threadId })).toMatchObject({ canWrite: false, blockedByMe: true });
  await refused(ask(), 'cannot_message');
  await refused(guest.book(await host.publish(), june(12, 15)), 'listing_unavailable');
  expect(JSON.parse(await scene.exportOf(guest))).not.toHaveProperty('blocks');

  await host.call('setBlocked', { threadId, blocked: false });
  expect((await scene.book()).status).toBe('requested');
});

test("blocking shows a guest neither a hidden host's id nor which other listings are theirs", async () => {
  const inMarrakesh = { pin: { lat: 31.63, lng: -7.99 }, city: 'Marrakesh', countryCode: 'MA' };
  const listingIds = [listingId, await host.publish(inMarrakesh), await host.publish(inMarrakesh)];
  const threads = await Promise.all(listingIds.map((id) => guest.call('askHost', { listingId: id })));
  const probe = async (id, index) => {
    const { blockedByMe, canWrite } = await guest.call('getThread', threads[index]);
    const tries = [
      guest.call('askHost', { listingId: id }),
      guest.book(id, { ...june(12, 15), expectedTotal: 1 }),
    ];
    return [blockedByMe, canWrite, ...(await outcomesOf(tries))];
  };
  const open = [false, true, 'ok', 'price_changed'];
  const shut = [true, false, 'cannot_message', 'listing_unavailable'];

  for (const [thread, expected] of [
    [threads[0], [shut, open, open]],
    [threads[1], [open, shut, open]],
  ]) {
    await guest.call('setBlocked', { ...thread, blocked: true });
    await guest.call('setBlocked', { ...threads[2], blocked: false });
    expect(await Promise.all(listingIds.map(probe))).toEqual(expected);
    const exported = await scene.exportOf(guest);
    expect(exported).not.toContain(host.uid);
    expect(JSON.parse(exported).threads.filter(({ blockedByMe }) => blockedByMe)).toMatchObject([
      { id: thread.threadId },
    ]);
    await guest.call('setBlocked', { ...thread, blocked: false });
    expect(await scene.all('blocks')).toEqual([]);
  }

  await guest.call('setBlocked', { ...threads[1], blocked: true });
  await refused(host.book(await guest.publish(), june(12, 15)), 'listing_unavailable');
});

test('an account that floods others is muted', async () => {
  const threadId = await ask();
  const { rateLimits, access } = scene.ctx.store;
  const mutedAfter = async (body) => {
    await guest.say(threadId, body);
    return (await access.doc(guest.uid).get()).get('mutedUntil') > Date.now();
  };
  await scene.ctx.db.recursiveDelete(rateLimits);
  expect(await mutedAfter('The first')).toBe(false);
  await (await rateLimits.get()).docs[0].ref.update({ count: limits.messagesPerHour - 1 });
  expect(await mutedAfter('The last')).toBe(true);
});

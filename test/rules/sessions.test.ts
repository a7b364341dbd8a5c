import { randomUUID } from 'node:crypto';
import { collection, doc, getDoc, getDocs, orderBy, query, runTransaction, where } from 'firebase/firestore';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ERASED } from '@domain/accounts/user';
import { HOUR } from '@domain/dates';
import { emptyDraft } from '@domain/listings/draft';
import { message, openCast, readMark, savedStay, thread } from './cast';
import { ACTIVE, passes } from './clients';

let cast, guest, staff;
beforeEach(async () => {
  ({ guest, staff } = (cast = await openCast()).callers);
  await cast.seed({ 'drafts/room': { hostId: 'guest', draft: emptyDraft } });
});
afterEach(() => cast.close());

const list = (db, path, ...parts) => getDocs(query(collection(db, path), ...parts));
const write = (db, action, path, data) =>
  runTransaction(db, async (tx) => void tx[action](doc(db, path), data));
const readThread = (db, id = 'stay') => list(db, `threads/${id}/messages`, orderBy('sentAt'));
const send = (db, senderId = 'guest', id = randomUUID()) =>
  runTransaction(db, async (tx) => {
    const ref = doc(db, 'threads/stay/messages', id);
    if (!(await tx.get(ref)).exists()) tx.set(ref, message(id, { senderId }));
  });

/** All that the app asks of the database directly. */
const requests = {
  access: (db) => getDoc(doc(db, 'access/guest')),
  profile: (db) => getDoc(doc(db, 'users/guest')),
  pulse: (db) => getDoc(doc(db, 'pulses/guest')),
  saved: (db) => list(db, 'users/guest/savedStays', orderBy('savedAt')),
  badge: (db) => list(db, 'threads', where('unreadBy', 'array-contains', 'guest')),
  bell: (db) => list(db, 'notices', where('userId', '==', 'guest'), orderBy('createdAt', 'desc')),
  readThread,
  othersMark: (db) => getDoc(doc(db, 'readMarks/stay_host')),
  rename: (db) => write(db, 'update', 'users/guest', { displayName: 'Sam' }),
  edit: (db) => write(db, 'update', 'drafts/room', { draft: { ...emptyDraft, title: 'Room' } }),
  save: (db) => write(db, 'set', 'users/guest/savedStays/loft', savedStay()),
  unsave: (db) => write(db, 'delete', 'users/guest/savedStays/removed'),
  send,
  markRead: (db) => write(db, 'set', 'readMarks/stay_guest', readMark()),
};

async function allowedFor(db) {
  const allowed = [];
  for (const [name, request] of Object.entries(requests)) if (await passes(request(db))) allowed.push(name);
  return allowed;
}

test.each([{ epoch: 2 }, { status: 'suspended' }, { status: 'deleted' }])(
  'a session can do all that the app does until %j, and then only learn that it is over',
  async (change) => {
    expect(await allowedFor(guest)).toEqual(Object.keys(requests));
    await cast.seed({ 'access/guest': { ...ACTIVE, ...change } });
    expect(await allowedFor(guest)).toEqual(['access']);
  },
);

test('a token that did not come from our own sign-in is no session', async () => {
  expect(await allowedFor(cast.signedIn('guest', {}))).toEqual(['access']);
});

test('a send that is retried leaves one message', async () => {
  for (let tries = 0; tries < 2; tries++) await send(guest, 'guest', 'retried');
  expect((await readThread(guest)).docs.map(({ id }) => id)).toEqual(['first', 'retried']);
});

test.each([
  ['a block', { 'blocks/pair': { blockedBy: ['host'] } }],
  ['being muted', { 'access/guest': { ...ACTIVE, mutedUntil: Date.now() + HOUR } }],
  ["the other member's erasure", { 'threads/stay': { ...thread, memberIds: ['guest', ERASED] } }],
])('%s stops sending and not reading', async (_, documents) => {
  await cast.seed(documents);
  expect([await passes(send(guest)), await passes(readThread(guest))]).toEqual([false, true]);
});

test.each([
  // Where the guest made their block, whether this thread hides its host, and whether the guest may write in it.
  [undefined, false, false],
  [undefined, true, false],
  ['named', false, false],
  ['named', true, true],
  ['loft', true, false],
  ['loft', false, false],
  ['riad', true, true],
  ['riad', false, true],
])(
  'a block made at %s (host hidden: %s) stops the host, and lets its maker write: %s',
  async (place, hostHidden, may) => {
    await cast.seed({
      'threads/stay': { ...thread, listingId: 'loft', hostHidden },
      'blocks/pair': { blockedBy: ['guest'], ...(place && { madeAt: { guest: [place] } }) },
    });
    expect([await passes(send(cast.callers.host, 'host')), await passes(send(guest))]).toEqual([false, may]);
  },
);

test('nobody writes into a thread of others, and a host cannot list guests who have not written', async () => {
  const { stranger, host } = cast.callers;
  expect(
    await passes(
      write(stranger, 'set', 'threads/stay/messages/mine', message('mine', { senderId: 'stranger' })),
    ),
  ).toBe(false);
  expect(await passes(list(host, 'threads', where('memberIds', 'array-contains', 'host')))).toBe(false);
});

test("staff read the queue and support threads, a booking's thread once it is opened to them, and nothing once revoked", async () => {
  const reach = () =>
    Promise.all(
      [
        list(staff, 'tickets', where('status', '==', 'open')),
        readThread(staff, 'help'),
        readThread(staff),
      ].map(passes),
    );
  await cast.seed({ 'threads/help': { ...thread, kind: 'support', memberIds: ['guest'] } });
  expect(await reach()).toEqual([true, true, false]);
  await cast.seed({ 'staffThreads/stay': { memberIds: thread.memberIds } });
  expect(await reach()).toEqual([true, true, true]);
  expect(await passes(send(staff, 'staff'))).toBe(false);
  await cast.seed({ 'access/staff': ACTIVE });
  expect(await reach()).toEqual([false, false, false]);
});

import { Firestore } from 'firebase-admin/firestore';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openStore } from '@server/core/store';
import { message, openCast, readMark, savedStay, thread } from './cast';
import { collectionsInRules, passes } from './clients';

const EVERYONE = 'visitor stranger guest host staff';
const owners = { userId: 'guest', guestId: 'guest', hostId: 'host' };
const sameFor = (names, row) =>
  Object.fromEntries(
    names
      .trim()
      .split(/\s+/)
      .map((name) => [name, row]),
  );

/** Who may do what; an action that is not named is for nobody. `fresh` and `change` are writes that are well-formed. */
const rows = {
  listings: { path: 'listings/loft', may: { get: EVERYONE } },
  destinations: { may: { get: EVERYONE, list: EVERYONE } },
  access: { path: 'access/guest', change: { staff: true }, may: { get: 'guest' } },
  pulses: { may: { get: 'guest' } },
  users: { path: 'users/guest', change: { displayName: 'Sam' }, may: { get: 'guest', update: 'guest' } },
  savedStays: {
    path: 'users/guest/savedStays/loft',
    fresh: ['villa', savedStay()],
    change: savedStay(),
    may: { get: 'guest', list: 'guest', create: 'guest', update: 'guest', delete: 'guest' },
  },
  drafts: {
    path: 'drafts/loft',
    change: { 'draft.title': 'Loft' },
    may: { get: 'host', list: 'host', update: 'host' },
  },
  hostListings: { may: { get: 'host', list: 'host' } },
  ...sameFor('bookings payments invoices pointsEntries vouchers notices', {
    may: { get: 'guest', list: 'guest' },
  }),
  threads: { path: 'threads/stay', change: { unreadBy: [] }, may: { get: 'host', list: 'host' } },
  messages: {
    path: 'threads/stay/messages/first',
    fresh: ['second', message('second')],
    change: message('first', { body: 'Reworded' }),
    may: { get: 'guest host', list: 'guest host', create: 'guest' },
  },
  readMarks: {
    path: 'readMarks/stay_guest',
    fresh: ['other_guest', readMark({ threadId: 'other' })],
    change: readMark(),
    may: { get: 'guest host', create: 'guest', update: 'guest' },
  },
  tickets: { may: { get: 'staff', list: 'staff' } },
  ...sameFor(
    `signInAddresses challenges payoutDetails devices rateLimits fileLinks pinSpots photos photoBytes calendars
    calendarFeeds reviews searchDirectory searchHeads searchPages searchMarkers holds bookingEvents arrivals
    standings invoiceSeries settlements hostMonths donationTotals payouts voucherOffers blocks staffThreads
    ticketNotes reports auditLog reconciliations`,
    { may: {} },
  ),
};
const pathOf = (name) => rows[name].path ?? `${name}/guest`;

let cast;
beforeAll(async () => {
  cast = await openCast();
  const unseeded = Object.keys(rows).filter((name) => !rows[name].path);
  await cast.seed({
    ...Object.fromEntries(unseeded.map((name) => [pathOf(name), { ...owners, memberIds: thread.memberIds }])),
    'listings/villa': {},
    'threads/other': thread,
    'users/guest/savedStays/loft': savedStay(),
    'readMarks/stay_guest': readMark(),
  });
});
afterAll(() => cast.close());

async function whoMay(request) {
  const passed = await Promise.all(Object.values(cast.callers).map((db) => passes(request(db))));
  return Object.keys(cast.callers)
    .filter((_, index) => passed[index])
    .join(' ');
}

test('every collection of the server and of the rules has a row', () => {
  expect(new Set(Object.keys(rows))).toEqual(
    new Set([...Object.keys(openStore(new Firestore())), ...collectionsInRules]),
  );
});

test.each(Object.keys(rows))('%s', async (name) => {
  const { may, change = { touched: true }, fresh: [freshId, content] = ['fresh', owners] } = rows[name];
  const existing = (db) => doc(db, pathOf(name));
  // The narrowest query is the one most likely to be let through.
  const filters = [
    ...Object.entries(owners).map(([field, uid]) => where(field, '==', uid)),
    where('unreadBy', 'array-contains', 'host'),
  ];
  expect({
    get: await whoMay((db) => getDoc(existing(db))),
    list: await whoMay((db) => getDocs(query(existing(db).parent, ...filters))),
    create: await whoMay((db) => setDoc(doc(existing(db).parent, freshId), content)),
    update: await whoMay((db) => updateDoc(existing(db), change)),
    delete: await whoMay((db) => deleteDoc(existing(db))),
  }).toEqual({ get: '', list: '', create: '', update: '', delete: '', ...may });
});

test.each(['messages', 'savedStays'])("nobody can query everyone's %s", async (name) => {
  expect(await whoMay((db) => getDocs(collectionGroup(db, name)))).toBe('');
});

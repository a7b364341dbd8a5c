import {
  DocumentReference,
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import { ERASED, type User } from '@domain/accounts/user';
import { hostCopy, type Booking } from '@domain/bookings/booking';
import type { Thread } from '@domain/messages/thread';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { Context } from '../core/context';
import { pagesOf } from '../core/paging';
import type { Store } from '../core/store';
import { NO_BILLING } from '../invoices/issue';
import { erasePhotos, photoBytes } from '../media/photos';
import { supportThreadId } from '../messages/threads';

type Doc = DocumentSnapshot<unknown>;

interface Place {
  find(collection: Query<unknown>, user: User, ctx: Context): Query<unknown> | DocumentReference<unknown>;
  /** What the person is given of a document. Without this they are given all of it. */
  show?(data: DocumentData, ctx: Context): unknown;
  erase(doc: Doc, uid: string, ctx: Context): Promise<unknown>;
}

const remove = (doc: Doc) => doc.ref.delete();
const only =
  (...fields: string[]) =>
  (data: DocumentData) =>
    Object.fromEntries(fields.map((field) => [field, data[field]]));
const where =
  (field: string): Place['find'] =>
  (collection, user) =>
    collection.where(field, '==', user.id);
const among =
  (field: string): Place['find'] =>
  (collection, user) =>
    collection.where(field, 'array-contains', user.id);

/** The one document that bears the person's id. */
const own = (name: string): Place => ({
  find: (_, user, ctx) => ctx.db.collection(name).doc(user.id),
  erase: remove,
});
const theirs = (field: string, show?: Place['show']): Place => ({ find: where(field), show, erase: remove });
/** Kept for the books or for the other party, with nothing that names the person. */
const kept = (field: string, blanks: DocumentData = {}, show?: Place['show']): Place => ({
  find: where(field),
  show,
  erase: (doc) => doc.ref.update({ [field]: ERASED, ...blanks }),
});

function leaveThread(doc: Doc, uid: string) {
  const { kind, memberIds, title } = doc.data() as Thread;
  if (kind === 'support') return doc.ref.delete();
  return doc.ref.update({
    memberIds: memberIds.map((id) => (id === uid ? ERASED : id)),
    title: memberIds[1] === uid ? NEUTRAL_DESCRIPTOR : title,
    lastMessage: null,
    unread: [],
    unreadBy: [],
  });
}

/**
 * Where personal data lives. It drives both the export and the erasure, and names every collection: an empty
 * list says that one holds nothing of a person that outlasts their account. The profile comes last, so that an
 * erasure that is cut short is taken up again.
 */
export const personalData: Record<keyof Store, Place[]> = {
  bookings: [
    kept('guestId'),
    kept(
      'hostId',
      { cancelReason: '', 'stay.title': NEUTRAL_DESCRIPTOR, 'stay.houseRules': '', 'stay.tips': [] },
      (booking) => hostCopy(booking as Booking),
    ),
  ],
  holds: [theirs('booking.guestId', only('booking', 'note')), theirs('booking.hostId', only('arrival'))],
  bookingEvents: [
    {
      find: among('memberIds'),
      show: only('type', 'bookingId'),
      erase: (doc) => doc.ref.update({ memberIds: [], note: '' }),
    },
  ],
  arrivals: [],
  payments: [kept('guestId')],
  invoices: [kept('guestId', { billing: NO_BILLING })],
  settlements: [
    kept('guestId', {}, only('reference', 'currency', 'donation')),
    kept('hostId', { title: '' }, only('reference', 'currency', 'expected', 'earned', 'paid')),
  ],
  payouts: [kept('userId')],
  vouchers: [kept('userId')],
  pointsEntries: [theirs('userId')],
  hostMonths: [theirs('hostId')],
  donationTotals: [own('donationTotals')],
  standings: [own('standings')],
  reviews: [
    kept('authorId', { authorName: '' }),
    kept('hostId', { reply: '' }, only('rating', 'text', 'reply')),
  ],

  drafts: [theirs('hostId')],
  hostListings: [theirs('hostId')],
  calendars: [theirs('hostId', only('blocks'))],
  calendarFeeds: [theirs('hostId')],
  pinSpots: [own('pinSpots')],
  photos: [
    {
      find: where('ownerId'),
      show: async (photo, ctx) => ({
        ...photo,
        webpBase64: (await photoBytes(ctx, photo.id, 'card'))?.toString('base64'),
      }),
      erase: (doc, _, ctx) => erasePhotos(ctx, [doc.id]),
    },
  ],
  photoBytes: [],

  messages: [
    theirs('senderId'),
    {
      find: (_, user, ctx) =>
        ctx.db.collection(`threads/${supportThreadId(user.id)}/messages`).where('senderId', '!=', user.id),
      erase: remove,
    },
  ],
  threads: [{ find: among('memberIds'), show: only('id', 'kind', 'bookingId', 'title'), erase: leaveThread }],
  readMarks: [theirs('userId')],
  // Being blocked is the other person's secret.
  blocks: [
    { find: among('blockedBy'), show: only('memberIds'), erase: remove },
    { find: among('memberIds'), show: () => undefined, erase: remove },
  ],
  notices: [theirs('userId')],
  tickets: [
    theirs('userId', only('status', 'reason', 'bookingIds')),
    kept('assigneeId', { assigneeId: null }, only('status')),
  ],
  ticketNotes: [theirs('userId', only('body', 'createdAt')), kept('staffId', {}, only('createdAt'))],
  // Even the date of a report could tell the accused who made it.
  reports: [
    kept('reporterId', { details: '' }, only('subject', 'reason', 'details', 'createdAt')),
    kept('accusedId', { excerpt: '', details: '' }, () => undefined),
  ],
  auditLog: [
    kept('staffId', {}, only('action', 'createdAt')),
    {
      find: among('targets'),
      show: only('action', 'createdAt'),
      erase: (doc, uid) => doc.ref.update({ targets: FieldValue.arrayRemove(uid), details: '' }),
    },
  ],

  listings: [],
  destinations: [],
  voucherOffers: [],
  invoiceSeries: [],
  reconciliations: [],
  rateLimits: [],
  searchDirectory: [],
  searchHeads: [],
  searchPages: [],
  searchMarkers: [],

  savedStays: [{ find: (_, user, ctx) => ctx.db.collection(`users/${user.id}/savedStays`), erase: remove }],
  devices: [theirs('userId')],
  fileLinks: [theirs('userId', only('path'))],
  challenges: [
    theirs('userId', only('proves')),
    { find: (all, user) => all.where('proves', '==', user.email), show: only('proves'), erase: remove },
  ],
  signInAddresses: [theirs('userId')],
  payoutDetails: [own('payoutDetails')],
  pulses: [own('pulses')],
  access: [own('access')],
  users: [own('users')],
};

/** Every document that concerns the person, a page at a time. */
export async function* holdingsOf(
  ctx: Context,
  user: User,
): AsyncGenerator<{ name: string; place: Place; docs: Doc[] }> {
  for (const name of Object.keys(personalData) as (keyof Store)[]) {
    for (const place of personalData[name]) {
      const found = place.find(ctx.store[name] as Query<unknown>, user, ctx);
      const pages =
        found instanceof DocumentReference
          ? [[await found.get()].filter((doc) => doc.exists)]
          : pagesOf(found, 100);
      for await (const docs of pages) if (docs.length) yield { name, place, docs };
    }
  }
}

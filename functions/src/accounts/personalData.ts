import { DocumentReference, FieldValue, type Query } from 'firebase-admin/firestore';
import type { User } from '@domain/accounts/user';
import { hostCopy, type Booking } from '@domain/bookings/booking';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import { photoPath } from '@domain/files';
import type { Context } from '../core/context';
import { pagesOf } from '../core/paging';
import type { Store } from '../core/store';
import { NO_BILLING } from '../invoices/issue';
import { erasePhotos } from '../media/photos';
import { supportThreadId } from '../messages/threads';
import {
  among,
  eraseListing,
  kept,
  leaveThread,
  only,
  own,
  remove,
  showThread,
  theirs,
  where,
  withReasons,
  type Doc,
  type Place,
} from './dataPlaces';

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
      {
        cancelReason: '',
        'stay.title': NEUTRAL_DESCRIPTOR,
        'stay.houseRules': '',
        'stay.tips': [],
        'stay.cover': '',
        'stay.coverHash': '',
      },
      (booking) => hostCopy(booking as Booking),
    ),
  ].map(withReasons),
  holds: [
    // The host knows nothing of a checkout under way, so it must not give their id away.
    theirs('booking.guestId', ({ booking, note }) => ({ booking: { ...booking, hostId: undefined }, note })),
    theirs('booking.hostId', only('arrival')),
  ],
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
  hostListings: [withReasons({ find: where('hostId'), erase: eraseListing })],
  calendars: [theirs('hostId', only('blocks'))],
  calendarFeeds: [theirs('hostId')],
  pinSpots: [own('pinSpots')],
  photos: [
    {
      find: where('ownerId'),
      show: (photo) => ({ ...photo, path: photoPath(photo.id, 'full') }),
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
  threads: [{ find: among('memberIds'), show: showThread, erase: leaveThread }],
  readMarks: [theirs('userId')],
  // Being blocked or reported is the other person's secret. One's own blocks are shown with their threads.
  blocks: [{ find: among('memberIds'), show: () => undefined, erase: remove }],
  staffThreads: [
    {
      find: among('memberIds'),
      show: () => undefined,
      erase: (doc, uid) => doc.ref.update({ memberIds: FieldValue.arrayRemove(uid) }),
    },
  ],
  notices: [theirs('userId')],
  tickets: [
    theirs('userId', only('status', 'reason', 'bookingIds')),
    kept('assigneeId', { assigneeId: null }, only('status')),
  ],
  // An agent's note may repeat what someone else said in confidence.
  ticketNotes: [theirs('userId', only('createdAt')), kept('staffId', {}, only('createdAt'))],
  // Even the date of a report could tell the accused who made it.
  reports: [
    kept('reporterId', { details: '' }, only('subject', 'reason', 'details', 'createdAt')),
    kept('accusedId', { excerpt: '', details: '' }, () => undefined),
  ].map(withReasons),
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

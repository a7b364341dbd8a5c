import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreDataConverter,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type { Access, PayoutDetails, User } from '@domain/accounts/user';
import type { Booking } from '@domain/bookings/booking';
import type { Standing } from '@domain/bookings/standing';
import { refuse } from '@domain/errors';
import { FORMAT_VERSION } from '@domain/limits';
import type { Spot } from '@domain/listings/area';
import type { Arrival, HostListing, Listing } from '@domain/listings/listing';
import type { Thread } from '@domain/messages/thread';
import type { Invoice } from '@domain/operations/trips';
import type { Payout, PointsEntry, Voucher, VoucherOffer } from '@domain/rewards/records';
import type { Destination } from '@domain/search/search';
import type { AuditEntry, Reconciliation, Report, Ticket, TicketNote } from '@domain/support/records';
import type { Challenge } from '../accounts/challenges';
import type { BookingEvent, Payment } from '../bookings/commit';
import type { Hold } from '../bookings/hold';
import type { Calendar } from '../calendars/calendar';
import type { StoredFeed } from '../calendars/imports';
import type { DonationTotal } from '../earnings/donations';
import type { HostMonth } from '../earnings/hostMonths';
import type { Settlement } from '../earnings/settlements';
import type { StoredDraft } from '../listings/drafts';
import type { Photo } from '../media/photos';
import type { Block } from '../messages/blocks';
import type { StoredMessage } from '../messages/threads';
import type { StoredNotice } from '../notifications/deliver';
import type { StoredReview } from '../reviews/reviews';
import type { Directory, Head, IndexPage } from '../search/layout';
import type { FileLink } from './files';

const versioned = <T>(): FirestoreDataConverter<T> => ({
  toFirestore: (data: unknown) => ({ ...(data as DocumentData), v: FORMAT_VERSION }),
  fromFirestore(snapshot) {
    const { v, ...data } = snapshot.data();
    if (v > FORMAT_VERSION) throw new Error(`A document in ${snapshot.ref.parent.id} is of a later format`);
    return data as T;
  },
});

/** Every collection there is. */
export function openStore(db: Firestore) {
  const of = <T>(name: string) => db.collection(name).withConverter(versioned<T>());
  const nested = <T>(name: string) => db.collectionGroup(name).withConverter(versioned<T>());
  return {
    users: of<User>('users'),
    access: of<Access>('access'),
    signInAddresses: of<{ userId: string }>('signInAddresses'),
    challenges: of<Challenge>('challenges'),
    payoutDetails: of<PayoutDetails>('payoutDetails'),
    devices: of<{ userId: string; token: string }>('devices'),
    savedStays: nested<{ savedAt: Timestamp }>('savedStays'),
    pulses: of<{ at: Timestamp }>('pulses'),
    rateLimits: of<{ count: number; expireAt: Timestamp }>('rateLimits'),
    fileLinks: of<FileLink>('fileLinks'),

    drafts: of<StoredDraft>('drafts'),
    hostListings: of<HostListing>('hostListings'),
    listings: of<Listing>('listings'),
    pinSpots: of<{ spots: Spot[] }>('pinSpots'),
    photos: of<Photo>('photos'),
    photoBytes: of<{ bytes: Buffer }>('photoBytes'),
    calendars: of<Calendar>('calendars'),
    calendarFeeds: of<StoredFeed>('calendarFeeds'),
    reviews: of<StoredReview>('reviews'),
    destinations: of<Destination>('destinations'),

    searchDirectory: of<Directory>('searchDirectory'),
    searchHeads: of<Head>('searchHeads'),
    searchPages: of<IndexPage>('searchPages'),
    searchMarkers: of<{ leftRegions?: string[]; nonce: string }>('searchMarkers'),

    holds: of<Hold>('holds'),
    bookings: of<Booking>('bookings'),
    bookingEvents: of<BookingEvent>('bookingEvents'),
    arrivals: of<Arrival>('arrivals'),
    standings: of<Standing>('standings'),
    payments: of<Payment>('payments'),
    invoices: of<Invoice>('invoices'),
    invoiceSeries: of<{ last: number }>('invoiceSeries'),
    settlements: of<Settlement>('settlements'),
    hostMonths: of<HostMonth>('hostMonths'),
    donationTotals: of<DonationTotal>('donationTotals'),
    payouts: of<Payout>('payouts'),
    pointsEntries: of<PointsEntry>('pointsEntries'),
    voucherOffers: of<VoucherOffer & { createdAt: string }>('voucherOffers'),
    vouchers: of<Voucher>('vouchers'),

    threads: of<Thread>('threads'),
    messages: nested<StoredMessage>('messages'),
    readMarks: of<{ threadId: string; userId: string; readAt: Timestamp }>('readMarks'),
    blocks: of<Block>('blocks'),
    staffThreads: of<{ memberIds: string[] }>('staffThreads'),
    notices: of<StoredNotice>('notices'),

    tickets: of<Ticket>('tickets'),
    ticketNotes: of<TicketNote>('ticketNotes'),
    reports: of<Report>('reports'),
    auditLog: of<AuditEntry>('auditLog'),
    reconciliations: of<Reconciliation>('reconciliations'),
  };
}

export type Store = ReturnType<typeof openStore>;

export const messagesOf = (store: Store, threadId: string) =>
  store.threads.doc(threadId).collection('messages').withConverter(versioned<StoredMessage>());

export const read = async <T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T | undefined> =>
  (await (tx ? tx.get(ref) : ref.get())).data();

/** Reads a document that the caller named, or refuses. */
export const need = async <T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T> =>
  (await read(ref, tx)) ?? refuse('not_found');

/** Changes a document that the caller named, or refuses. */
export async function amend<T>(ref: DocumentReference<T>, changes: Partial<T>): Promise<void> {
  await need(ref);
  await ref.update(changes);
}

export const readQuery = async <T>(query: Query<T>, tx?: Transaction): Promise<T[]> =>
  (await (tx ? tx.get(query) : query.get())).docs.map((doc) => doc.data());

type Refs<Docs extends readonly unknown[]> = { readonly [K in keyof Docs]: DocumentReference<Docs[K]> };

/** Several documents as they stood at one moment, in one round trip. */
export async function snapshotsOf<Docs extends readonly unknown[]>(
  refs: readonly [...Refs<Docs>],
  tx?: Transaction,
) {
  const all = refs as readonly DocumentReference[];
  const source = tx ?? all[0]?.firestore;
  const snapshots = source && all.length ? await source.getAll(...all) : [];
  return snapshots as { [K in keyof Docs]: DocumentSnapshot<Docs[K]> };
}

export async function readAll<Docs extends readonly unknown[]>(
  refs: readonly [...Refs<Docs>],
  tx?: Transaction,
) {
  const snapshots = await snapshotsOf<Docs>(refs, tx);
  return snapshots.map((snapshot) => snapshot.data()) as { [K in keyof Docs]: Docs[K] | undefined };
}

/** Those of the documents that exist, each once. */
export async function readExisting<T>(
  collection: CollectionReference<T>,
  ids: string[],
  tx?: Transaction,
): Promise<T[]> {
  const found = await readAll(
    [...new Set(ids)].map((id) => collection.doc(id)),
    tx,
  );
  return found.filter((data) => data !== undefined);
}

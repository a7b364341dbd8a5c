import { defaultSettings } from '@domain/accounts/user';
import { contentOf, emptyDraft } from '@domain/listings/draft';
import { NO_REPUTATION } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { makeQuote } from '@domain/money/quote';
import { cardOf } from '@domain/search/search';
import { newBooking } from '@server/bookings/newBooking';

export const NOW = '2027-06-01T10:00:00.000Z';

const berlin = { name: 'Berlin', countryCode: 'DE', lat: 52.52, lng: 13.405, radiusKm: 15 };
const area = { approxLat: 52.503, approxLng: 13.402 };
const draft = {
  ...emptyDraft,
  kind: 'entire',
  title: 'Loft by the canal',
  address: 'Uferweg 7, Berlin',
  city: 'Berlin',
  countryCode: 'DE',
  pin: { lat: 52.5, lng: 13.4 },
  pinConfirmed: true,
  photos: ['photo1'],
  nightlyPrice: '100',
};
const listing = publicCopy({
  ...contentOf(draft),
  ...NO_REPUTATION,
  ...area,
  id: 'loft',
  timeZone: 'Europe/Berlin',
  coverHash: '',
  createdAt: NOW,
});
const card = cardOf(listing);
const booking = newBooking(
  { id: 'trip1', guestId: 'sam', hostId: 'robin' },
  {
    listingId: 'loft',
    checkIn: '2027-06-20',
    checkOut: '2027-06-23',
    guests: 1,
    payment: { method: 'card' },
  },
  listing,
  makeQuote(listing, 3, 1),
  new Date(NOW),
);
const robin = { name: 'Robin', pronouns: '', photoUrl: null };
const message = {
  id: 'message1',
  threadId: 'thread1',
  senderId: 'robin',
  body: 'The key is under the mat.',
  sentAt: NOW,
};
const thread = {
  id: 'thread1',
  kind: 'booking',
  bookingId: 'trip1',
  listingId: 'loft',
  title: listing.title,
  lastMessage: message,
  other: robin,
  unread: 0,
};
const page = (...items) => ({ items, next: null });

/** What each operation answers. */
export const answers = {
  ping: {},
  listDestinations: {
    destinations: [
      { ...berlin, id: 'berlin', blurb: { en: 'Open all night' }, photoUrl: '/berlin', featured: true },
    ],
  },
  searchStays: { total: 1, stays: [card], next: null },
  mapStays: {
    clusters: [
      { lat: 52.503, lng: 13.402, count: 1, stays: [card] },
      { lat: 52.55, lng: 13.45, count: 40, stays: [] },
    ],
  },
  getStay: {
    listing,
    host: robin,
    taken: [{ startDate: '2027-06-14', endDate: '2027-06-15' }],
    clock: { date: '2027-06-01', hour: 12 },
    isOwn: false,
  },
  getStayCards: { stays: [card] },
  listReviews: page(),
  bookStay: { booking },
  listTrips: page(booking),
  getBooking: {
    booking,
    role: 'guest',
    other: robin,
    arrival: { ...draft.pin, address: draft.address, arrivalNotes: '' },
    now: NOW,
  },
  listInvoices: { invoices: [] },
  openInvoice: { pdfUrl: '/invoice', number: 'INV-1', bookingId: 'trip1' },
  listThreads: page(thread),
  getThread: { ...thread, otherId: 'robin', blockedByMe: false, canWrite: true },
  getRewards: { balance: 0, toCome: [], givenByMe: [], givenByAll: [] },
  listPoints: page(),
  listVoucherOffers: page({
    id: 'offer1',
    partnerName: 'Corner Bookshop',
    pointsCost: 500,
    valueMinor: 500,
    currency: 'USD',
    remaining: 3,
  }),
  listMyVouchers: page(),
  listMyCashback: page(),
  getHostSummary: {
    liveListings: 1,
    requests: 0,
    months: [{ month: '2027-06', bookedNights: 3, occupancy: 0.1 }],
  },
  listMyListings: page({ ...card, status: 'published', takenDown: false, price: null }),
  listHostedStays: ({ group }) => ({
    ...(group === 'upcoming' ? page({ booking, guest: robin }) : page()),
    now: NOW,
  }),
  getEarnings: {
    rows: [
      {
        month: '2027-06',
        listingId: 'loft',
        title: listing.title,
        currency: 'USD',
        expected: 300_00,
        due: 0,
        paid: 0,
      },
    ],
  },
  openDraft: { draft, status: 'published' },
  confirmPin: area,
  addListingPhoto: { photoId: 'photo2' },
  discardPhoto: {},
  getCalendar: { today: '2027-06-01', blocks: [], guestNames: {}, clashes: [], feeds: [], exportUrl: null },
  importCalendarFile: {},
  confirmSocialSignIn: { token: 'custom-token' },
  registerDevice: {},
  unregisterDevice: {},
  getPayoutDetails: { masked: null },
  exportMyData: { url: '/export' },
  previewDeletion: { blocking: [], points: 0, unpaid: [] },
};

export const sam = {
  id: 'sam',
  email: 'sam@example.com',
  displayName: 'Sam',
  pronouns: '',
  language: 'en',
  settings: defaultSettings,
  noticesSeenAt: NOW,
  phone: null,
  photoUrl: null,
  isHost: true,
  pledgedAt: NOW,
  pointsBalance: 0,
  privateTrips: {},
};

/** What Firestore holds, by path. */
export const documents = {
  'users/sam': sam,
  'access/sam': { status: 'active', staff: false, epoch: 0 },
  'users/sam/savedStays/loft': {},
  'notices/notice1': {
    id: 'notice1',
    kind: 'booking_confirmed',
    bookingId: 'trip1',
    detail: listing.title,
    path: '/trips/trip1',
    createdAt: NOW,
  },
  'threads/thread1/messages/message1': { ...message, sentAt: { toDate: () => new Date(NOW) } },
};

/** What plain HTTP gives, by address. */
export const downloads = {
  'https://server.test/files/invoice': '%PDF-1.7',
  'https://server.test/files/export': '{"email":"sam@example.com"}',
  'https://google.test/token': '{"access_token":"access","id_token":"id-token"}',
};

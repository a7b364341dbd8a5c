import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY, later, plusDays } from '@domain/dates';
import type { StayKind } from '@domain/listings/catalogue';
import type { Draft } from '@domain/listings/draft';
import { FORMAT_VERSION } from '@domain/limits';
import { todayIn } from '@domain/zones';
import { jobs } from '@server/background';
import type { Context } from '@server/core/context';
import { postOnce } from '@server/messages/threads';
import { setStaffRole } from '@server/support/staffRole';
import { bookAs, callAs, signUp, type Wish } from '../actors';
import { logins } from '../logins';
import { diceFrom } from './dice';
import { inventDraft, loadStays, type Site } from './stays';

const lisbon: Site = {
  pin: { lat: 38.7165, lng: -9.1482 },
  city: 'Lisbon',
  countryCode: 'PT',
  usedCovers: [],
};
const sitges: Site = {
  pin: { lat: 41.2412, lng: 1.8049 },
  city: 'Sitges',
  countryCode: 'ES',
  setting: 'coast',
};
const tokyo: Site = { pin: { lat: 35.6905, lng: 139.7085 }, city: 'Tokyo', countryCode: 'JP' };

const offers = [
  { partnerName: 'Marigold Books', pointsCost: 1_000, valueMinor: 10_00 },
  { partnerName: 'Northbound Rail', pointsCost: 2_400, valueMinor: 25_00 },
  { partnerName: 'Fern & Field Luggage', pointsCost: 4_500, valueMinor: 50_00 },
];

/** Gives the test accounts a past, through the real operations, so that every screen has something to show. */
export async function seedStories(ctx: Context): Promise<void> {
  const join = ({ email, name, pronouns }: { email: string; name: string; pronouns: string }) =>
    signUp(ctx, email, { displayName: name, pronouns });
  const [guest, host, staff, other] = await Promise.all([
    join(logins.guest),
    join(logins.host),
    join(logins.staff),
    join({ email: 'sam@porchlight.test', name: 'Sam', pronouns: 'he/him' }),
  ]);
  await setStaffRole(ctx, logins.staff.email, true);

  const dice = diceFrom(7);
  const stay = (id: string, hostId: string, kind: StayKind, site: Site, changes: Partial<Draft>) => ({
    id,
    hostId,
    draft: {
      ...inventDraft(dice, kind, site),
      minNights: 1,
      instantBook: true,
      holdAddress: false,
      ...changes,
    },
  });
  await loadStays(ctx, [
    stay('marta-flat', host, 'entire', lisbon, {
      title: 'Tiled flat above Príncipe Real',
      nightlyPrice: '100',
      cleaningFee: '20',
    }),
    stay('marta-room', host, 'private_room', lisbon, {
      title: 'Garden room with a lemon tree',
      nightlyPrice: '55',
      instantBook: false,
    }),
    stay('marta-villa', host, 'villa', sitges, {
      title: 'White villa with a long pool',
      nightlyPrice: '420',
    }),
    stay('sam-suite', other, 'hotel_room', tokyo, { title: 'Corner suite in Shinjuku' }),
  ]);

  const daysAgo = (days: number): Context => ({ ...ctx, now: () => later(ctx.now(), -days * DAY) });
  const book = (
    uid: string,
    listingId: string,
    inDays: number,
    nights: number,
    extras: Partial<Wish> = {},
  ) => {
    const checkIn = plusDays(todayIn('UTC', ctx.now()), inDays);
    return bookAs(daysAgo(inDays < 0 ? 10 - inDays : 0), uid, {
      listingId,
      checkIn,
      checkOut: plusDays(checkIn, nights),
      guests: 2,
      ...extras,
    });
  };
  const say = (threadId: string, senderId: string, body: string) =>
    postOnce(ctx, { id: randomUUID(), threadId, senderId, body, sentAt: Timestamp.now() });

  const holiday = await book(guest, 'marta-villa', -70, 7);
  const visit = await book(other, 'marta-flat', -66, 4);
  await jobs.completeStays.run(daysAgo(60));
  await callAs(daysAgo(59), guest, 'writeReview', {
    bookingId: holiday.id,
    rating: 5,
    feltWelcome: true,
    text: 'A week of doing nothing at all, beautifully.',
  });
  await callAs(daysAgo(59), other, 'writeReview', {
    bookingId: visit.id,
    rating: 5,
    feltWelcome: true,
    authorName: 'Sam',
    text: 'Marta thought of everything.',
  });
  await book(other, 'marta-villa', -30, 3);
  await book(other, 'marta-villa', -6, 2);
  await book(guest, 'sam-suite', -7, 3);
  await jobs.completeStays.run(daysAgo(2));

  const upcoming = await book(guest, 'marta-flat', 21, 3);
  await book(other, 'marta-flat', 5, 6);
  await book(guest, 'marta-room', 45, 2, {
    note: 'Hello! We are in town for a wedding and would love the garden room.',
  });
  await book(other, 'marta-room', 12, 4);
  await callAs(ctx, guest, 'cancelBooking', { bookingId: (await book(guest, 'marta-villa', 60, 2)).id });
  await jobs.sweepEvents.run(ctx);

  await say(upcoming.id, guest, 'Our train gets in at nine in the evening. Is that too late?');
  await say(upcoming.id, host, 'Not at all. I will leave the porch light on.');
  await say(
    (await callAs(ctx, guest, 'askSupport', { reason: 'question' })).threadId,
    guest,
    'Can my company’s name go on an invoice?',
  );
  await callAs(ctx, host, 'startListing', {});
  await callAs(ctx, host, 'setPayoutDetails', {
    holder: 'M. Example',
    account: 'DE89 3704 0044 0532 0130 00',
    currency: 'EUR',
  });
  for (const id of ['marta-villa', 'berlin-1', 'cape-town-5'])
    await ctx.db.doc(`users/${guest}/savedStays/${id}`).set({ v: FORMAT_VERSION, savedAt: Timestamp.now() });

  for (const offer of offers) {
    const { offerId } = await callAs(ctx, staff, 'createOffer', { ...offer, currency: 'EUR' });
    await callAs(ctx, staff, 'addVoucherCodes', {
      offerId,
      codes: Array.from({ length: 20 }, () => `SAMPLE-${dice.whole(100_000, 999_999)}`),
    });
    if (offer === offers[0]) await callAs(ctx, guest, 'redeemVoucher', { offerId, requestId: randomUUID() });
  }
}

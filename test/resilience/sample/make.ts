// Saves a small sample of every collection in the current format. Once a format is released its sample must never
// change, so this refuses to write over one. With `npm run dev` running: npx tsx test/resilience/sample/make.ts
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE } from '@domain/dates';
import { FORMAT_VERSION } from '@domain/limits';
import { readMarkId } from '@domain/messages/thread';
import { jobs } from '@server/background';
import { derivedId } from '@server/core/ids';
import { markStale } from '@server/search/upkeep';
import { portOffsets } from '../../../dev/addresses';
import { runCommand } from '../../../dev/servers/command';
import { aimAtEmulators } from '../../../dev/servers/emulators';
import { berlinDraft, openWorld } from '../../support/world';
import { alterPayments, BANK, FEED, offerWith, outcomeOf, tinyPhoto, unreachable } from '../props';
import { dump } from './documents';

const DESTINATION = {
  ...{ id: 'berlin', name: 'Berlin', countryCode: 'DE', lat: 52.52, lng: 13.405, radiusKm: 20 },
  ...{ photoUrl: '', photoHash: '', featured: true, rank: 0 },
  blurb: { en: 'Late nights', es: 'Noches largas', fr: 'Longues nuits', de: 'Lange Nächte' },
};

const threeNightsIn = (month) => ({ checkIn: `2031-${month}-01`, checkOut: `2031-${month}-04` });

async function publish(host, changes) {
  const { listingId } = await host.call('startListing');
  const { photoId } = await host.call('addListingPhoto', { listingId, base64: await tinyPhoto() });
  await host.edit(listingId, { ...berlinDraft, photos: [photoId], ...changes });
  await host.call('publishListing', { listingId, acceptPledge: true });
  return [listingId, photoId];
}

async function stayAndReturn(world, guest, host, agent) {
  const [listing, photo] = await publish(host, {});
  const [byRequest] = await publish(host, { instantBook: false });
  await host.call('addCalendarFeed', { listingId: listing, url: 'https://calendar.example.com/feed.ics' });
  await host.call('setCalendarExport', { listingId: listing, enabled: true });
  for (const person of [guest, host]) await person.call('setPayoutDetails', BANK);

  const past = (await guest.book(listing, threeNightsIn('01'))).id;
  await world.deliverEvents();
  world.setTime('2031-01-06T10:00:00Z');
  await world.runJobs();
  await guest.call('writeReview', { bookingId: past, rating: 5, text: 'Calm and kind', feltWelcome: true });

  await guest.givePoints(30_000);
  const upcoming = (await guest.book(listing, { ...threeNightsIn('03'), redeemPoints: true })).id;
  const requested = (await guest.book(byRequest, { ...threeNightsIn('04'), note: 'We arrive late' })).id;
  const cancelled = (await guest.book(listing, threeNightsIn('05'))).id;
  await guest.call('cancelBooking', { bookingId: cancelled });
  const offer = await offerWith(agent, 2_500, ['RAIL-1', 'RAIL-2']);
  await guest.call('redeemVoucher', { offerId: offer, requestId: randomUUID() });
  await guest.call('redeemCashback', { points: 5_000, requestId: randomUUID() });
  await outcomeOf(
    guest.book(listing, { ...threeNightsIn('07'), payment: { method: 'card', token: 'test-declined' } }),
  );
  world.advance(16 * MINUTE);
  await world.runJobs();
  return { listing, byRequest, photo, past, upcoming, requested, cancelled, offer, payout: `${past}_1` };
}

async function talk(world, { guest, host, agent, stranger }, { listing, upcoming }) {
  const { store, db } = world.ctx;
  await guest.call('registerDevice', { token: 'sample-device' });
  await host.say(upcoming, 'The kettle is in the cupboard');
  const mark = { threadId: upcoming, userId: host.uid, readAt: Timestamp.now() };
  await store.readMarks.doc(readMarkId(upcoming, host.uid)).set(mark);
  await db
    .doc(`users/${guest.uid}/savedStays/${listing}`)
    .set({ savedAt: Timestamp.now(), v: FORMAT_VERSION });
  const question = await stranger.call('askHost', { listingId: listing });
  await stranger.call('setBlocked', { ...question, blocked: true });
  await stranger.call('report', {
    subject: 'listing',
    subjectId: listing,
    reason: 'misleading',
    details: 'No canal',
  });
  const { threadId: ticket } = await guest.call('askSupport', { bookingId: upcoming, reason: 'question' });
  await agent.call('addTicketNote', { ticketId: ticket, body: 'Asked about parking' });
  return { ticket };
}

/** Work that is under way, as a new version of the server would find it. */
async function leaveUnfinished(world, { guest, agent }, { listing, upcoming }) {
  const refund = { amount: 1_000, fundedBy: 'platform', reason: 'Goodwill', requestId: randomUUID() };
  await agent.call('refundAsStaff', { bookingId: upcoming, ...refund });
  await guest.call('exportMyData');
  await world.visitor.call('sendSignInCode', { email: guest.email });
  alterPayments(world, () => ({ capture: unreachable }));
  const order = await guest.order(listing, threeNightsIn('09'));
  await outcomeOf(guest.call('bookStay', order));
  await world.ctx.db.runTransaction(async (tx) => markStale(world.ctx, tx, listing));
  return { held: derivedId(guest.uid, order.requestId) };
}

runCommand(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST) aimAtEmulators(portOffsets.dev);
  const world = await openWorld({ now: '2030-12-20T10:00:00Z' });
  const { ctx } = world;
  ctx.ports.fetchFeed = async () => FEED;
  const people = {
    guest: await world.member('Marlowe', 'marlowe@porchlight.test'),
    host: await world.member('Rosalind', 'rosalind@porchlight.test'),
    stranger: await world.member('Quillon', 'quillon@porchlight.test'),
    agent: await world.staff(),
  };
  const ids = await stayAndReturn(world, people.guest, people.host, people.agent);
  Object.assign(ids, await talk(world, people, ids));
  await ctx.store.destinations.doc('berlin').set(DESTINATION);
  await jobs.reconcile.run(ctx);
  Object.assign(ids, await leaveUnfinished(world, people, ids));
  for (const [role, { uid }] of Object.entries(people)) ids[role] = uid;
  for (const [name, collection] of [
    ['review', 'reviews'],
    ['report', 'reports'],
    ['feed', 'calendarFeeds'],
  ])
    ids[name] = (await ctx.store[collection].get()).docs[0].id;

  const rows = Object.entries(await dump(ctx)).map((row) =>
    row.map((part) => JSON.stringify(part)).join(': '),
  );
  const head = `"savedAt": "${ctx.now().toISOString()}",\n"ids": ${JSON.stringify(ids)}`;
  const file = `test/resilience/sample/format-${FORMAT_VERSION}.json`;
  writeFileSync(file, `{\n${head},\n"documents": {\n${rows.join(',\n')}\n}\n}\n`, { flag: 'wx' });
  console.log(`Saved ${rows.length} documents in ${file}`);
});

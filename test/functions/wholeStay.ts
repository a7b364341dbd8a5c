import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { readMarkId } from '@domain/messages/thread';
import { samplePhoto } from '../support/world';
import { bankAccount, offerVouchers, openScene, refund } from './scene';

/** Every document by its path, found by walking the database and not from any list. The stand-ins' are left out. */
export async function everyDocument(parent) {
  const collections = (await parent.listCollections()).filter(({ id }) => !/^dev[A-Z]/.test(id));
  const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const found = await Promise.all(
    refs.map(async (ref) => {
      const data = (await ref.get()).data();
      return { ...(data && { [ref.path]: data }), ...(await everyDocument(ref)) };
    }),
  );
  return Object.assign({}, ...found);
}

async function tryEverything(scene, agent, member, bookingId) {
  const { ctx, listingId } = scene;
  const { uid, name, call } = member;
  await call('confirmPhoneCode', await scene.receiveCode(() => call('sendPhoneCode', member)));
  await scene.visitor.call('sendSignInCode', member);
  await call('setProfilePhoto', { base64: (await samplePhoto()).toString('base64') });
  await call('setPayoutDetails', { ...bankAccount, holder: `${name} Legalname` });
  await call('registerDevice', { token: `device of ${name}` });
  await call('exportMyData');
  await ctx.db.doc(`users/${uid}/savedStays/${listingId}`).set({ v: 1, savedAt: Timestamp.now() });
  await ctx.store.readMarks
    .doc(readMarkId(bookingId, uid))
    .set({ threadId: bookingId, userId: uid, readAt: Timestamp.now() });
  await member.say(bookingId, `Between us, I am ${name}`);
  await call('report', { subject: 'thread', subjectId: bookingId, reason: 'other', details: `From ${name}` });
  const { threadId: ticketId } = await call('askSupport', { bookingId, reason: 'question' });
  await member.say(ticketId, `${name} needs help`);
  await agent.call('writeToMember', { userId: uid, body: `Dear ${name}`, requestId: randomUUID() });
  await agent.call('addTicketNote', { ticketId, body: `Rang ${name} about the complaint` });
  await agent.call('lookUp', { text: member.email });
}

/** A guest and a host who use all that Porchlight offers around one stay. `finish` plays it to its end. */
export async function playStay() {
  const scene = await openScene({ houseRules: 'Hollis asks for quiet' });
  const { host, guest, listingId } = scene;
  [host.phone, guest.phone] = ['+4915123456701', '+4915123456702'];
  const agent = await scene.staff();
  scene.ctx.ports.fetchFeed = async () => 'BEGIN:VCALENDAR\nVERSION:2.0\nEND:VCALENDAR\n';
  await host.call('addCalendarFeed', { listingId, url: 'https://calendar.example.com/secret-feed.ics' });
  await host.call('setCalendarExport', { listingId, enabled: true });

  await guest.call('cancelBooking', { bookingId: (await scene.book()).id });
  const booking = await scene.book({ note: 'Between us, Gwenda here' });
  const bookingId = booking.id;
  await scene.deliverEvents();
  await guest.call('setBilling', {
    bookingId,
    billing: { name: 'Gwenda Legalname', company: '', taxId: '' },
  });
  for (const member of [guest, host]) await tryEverything(scene, agent, member, bookingId);
  await refund(agent, booking, 10_00, { reason: 'Gwenda and Hollis agreed' });

  async function finish() {
    await scene.skipTo(booking.endsAt);
    await guest.call('writeReview', { bookingId, rating: 4, text: 'Warm and quiet', authorName: 'Wanderer' });
    const [{ id: reviewId }] = await scene.all('reviews');
    await host.call('replyToReview', { reviewId, reply: 'Thanks from Hollis' });
    await guest.call('redeemVoucher', {
      offerId: await offerVouchers(agent, 500, ['TRAIN-1']),
      requestId: randomUUID(),
    });
    await host.call('setBlocked', { threadId: bookingId, blocked: true });
  }
  return { ...scene, agent, booking, finish };
}

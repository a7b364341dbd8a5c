import { expect, test } from 'vitest';
import { DAY } from '@domain/dates';
import { personalData } from '@server/accounts/personalData';
import { jobs } from '@server/background';
import { collectionsInRules } from '../rules/clients';
import { openScene, refused } from './scene';
import { everyDocument, playStay } from './wholeStay';

const collectionOf = (path) => path.split('/').at(-2);

async function tracesOf({ ctx }, { uid, email, name, phone }, ...more) {
  const everything = { ...(await everyDocument(ctx.db)), auth: (await ctx.auth.listUsers()).users };
  const telltales = [uid, email, name, phone, ...more].filter(Boolean);
  return Object.keys(everything).filter((path) =>
    telltales.some((text) => JSON.stringify([path, everything[path]]).includes(text)),
  );
}

async function payEveryone(agent) {
  const payoutIds = (await agent.call('listPayouts', { status: 'due' })).items.map(({ id }) => id);
  expect((await agent.call('exportPayouts', { payoutIds })).skipped).toBe(0);
  await agent.call('markPayoutsPaid', { payoutIds });
}

test("the list of personal data is complete, and an export holds all of one person's and none of the other's", async () => {
  const stay = await playStay();
  const { guest, host } = stay;
  await stay.finish();
  const collections = [
    ...Object.keys(await everyDocument(stay.ctx.db)).map(collectionOf),
    ...collectionsInRules,
    ...Object.keys(stay.ctx.store),
  ];
  expect(collections.filter((name) => !(name in personalData))).toEqual([]);

  const [guests, hosts] = [await stay.exportOf(guest), await stay.exportOf(host)];
  const withheld = (await tracesOf(stay, guest))
    .map(collectionOf)
    .filter((name) => !(name in JSON.parse(guests)));
  // These two would tell a person that they were blocked or reported.
  expect(withheld).toEqual(['blocks', 'staffThreads']);
  for (const part of [
    guest.email,
    guest.phone,
    'I am Gwenda',
    'Dear Gwenda',
    'Gwenda Legalname',
    'TRAIN-1',
    'webpBase64',
  ])
    expect(guests).toContain(part);
  expect(JSON.parse(guests).savedStays).toMatchObject([
    { id: stay.listingId, savedAt: expect.stringMatching(/Z$/) },
  ]);
  expect(JSON.parse(hosts).hostListings).toMatchObject([{ address: 'Hidden Lane 7, 10999 Berlin' }]);
  expect(guests).not.toMatch(
    new RegExp(`Hidden Lane|52\\.496123|From Hollis|Hollis Legalname|${host.email}`),
  );
  expect(hosts).not.toMatch(new RegExp(`Gwenda|complaint|${guest.email}`));
});

test('an export gives text as it was typed, and encloses no more photos than a reply can carry', async () => {
  const scene = await openScene();
  const { host, listingId } = scene;
  const { photos, photoBytes } = scene.ctx.store;
  const description = 'One line\u2028and another\nand a third';
  await host.edit(listingId, { description });
  for (const id of ['p1', 'p2', 'p3', 'p4', 'p5', 'p6', 'profile']) {
    await photos
      .doc(id)
      .set({ id, ownerId: host.uid, listingId: id === 'profile' ? null : listingId, isPublic: false });
    await photoBytes.doc(`${id}_card`).set({ bytes: Buffer.alloc(900_000) });
  }

  const exported = JSON.parse(await scene.exportOf(host));
  expect(exported.drafts[0].draft.description).toBe(description);
  expect(
    exported.photos
      .filter(({ webpBase64 }) => webpBase64)
      .map(({ id }) => id)
      .join(' '),
  ).toBe('p1 p2 p3 p4 p5 profile');
  expect(exported.photos.map(({ path }) => path)).toContain('/photos/p6/full');
});

test("a checkout that never becomes a booking does not put the host's id in an export", async () => {
  const scene = await openScene();
  scene.ctx.ports.payments.authorize = () => Promise.reject(new Error('down'));
  await refused(scene.book(), 'payment_pending');
  const exported = await scene.exportOf(scene.guest);
  expect(JSON.parse(exported).holds).toMatchObject([{ booking: { total: 356_00 } }]);
  expect(exported).not.toContain(scene.host.uid);
});

test('a deleted guest leaves no trace, while the books, the rating and the trip of the host remain', async () => {
  const stay = await playStay();
  const { guest, host, booking } = stay;
  await stay.ctx.auth.createUser({ uid: guest.uid });
  for (const member of [guest, host])
    await refused(member.call('deleteAccount'), 'deletion_blocked', { bookings: [{ id: booking.id }] });
  await stay.finish();
  const { photoUrl } = (await stay.view(booking, host)).other;
  expect(await guest.call('previewDeletion')).toEqual({ blocking: [], points: 400, unpaid: [] });

  await guest.call('deleteAccount');
  await refused(guest.call('getRewards'), 'session_ended');
  await refused(stay.download(photoUrl), 'not_found');
  expect((await stay.view(booking, host)).other.name).toBe('');

  await stay.runJobs();
  expect(await tracesOf(stay, guest, 'Wanderer')).toEqual([]);
  expect((await stay.view(booking, host)).booking).toMatchObject({ status: 'completed', total: 356_00 });
  expect(await host.call('getThread', { threadId: booking.id })).toMatchObject({ canWrite: false });
  expect(await stay.search()).toMatchObject([{ ratingAvg: 4, reviewCount: 1 }]);
  expect(await stay.all('invoices')).toHaveLength(4);
  await stay.expectSound();
});

test('a deleted host is off search at once, is paid what they are owed, and then leaves no trace', async () => {
  const stay = await playStay();
  const { guest, host, booking } = stay;
  await stay.finish();
  expect((await host.call('previewDeletion')).unpaid).toEqual([{ amount: 310_00, currency: 'EUR' }]);
  await host.call('deleteAccount');
  expect(await stay.search()).toEqual([]);
  await stay.runJobs();
  await payEveryone(stay.agent);
  await stay.runJobs();

  expect(await tracesOf(stay, host, 'Lilac', 'Hidden Lane', '52.496123', 'door code', 'secret-feed')).toEqual(
    [],
  );
  expect(await stay.all('photoBytes')).toHaveLength(3);
  expect(await stay.view(booking)).toMatchObject({
    booking: { stay: { city: 'Berlin', cover: '' } },
    other: { name: '' },
  });
  const { pdfUrl } = await guest.call('openInvoice', { invoiceId: booking.id });
  expect((await stay.download(pdfUrl)).type).toBe('application/pdf');
  await stay.expectSound();
});

test('a host who leaves between the end of a stay and its completion is still owed their share', async () => {
  const scene = await openScene();
  const { host } = scene;
  scene.setTime((await scene.book()).endsAt);
  await scene.deliverEvents();
  expect((await host.call('previewDeletion')).unpaid).toEqual([{ amount: 320_00, currency: 'EUR' }]);
  await host.call('deleteAccount');
  await jobs.eraseDeletedAccounts.run(scene.ctx);
  await scene.runJobs();
  expect(await scene.all('payouts')).toMatchObject([{ userId: host.uid, amount: 320_00 }]);

  scene.advance(26 * DAY);
  await scene.runJobs();
  expect(await tracesOf(scene, host, 'Hidden Lane')).toEqual([]);
});

test.each(['guest', 'host'])(
  'deleting a %s voids open requests, closes their threads and frees the address',
  async (role) => {
    const scene = await openScene({ instantBook: false });
    const [leaver, other] = role === 'guest' ? [scene.guest, scene.host] : [scene.host, scene.guest];
    const request = await scene.book();
    const thread = await other.call('openBookingThread', { bookingId: request.id });
    await leaver.call('deleteAccount');
    expect((await scene.chargeOf(request)).status).toBe('voided');
    expect((await other.call('getThread', thread)).canWrite).toBe(false);

    const returner = await scene.member('Anew', leaver.email);
    await scene.runJobs();
    expect(await tracesOf(scene, { ...leaver, email: null })).toEqual([]);
    expect((await scene.member('Anew', leaver.email)).uid).toBe(returner.uid);
    expect((await returner.call('listTrips', { group: 'cancelled' })).items).toEqual([]);
    await scene.expectSound();
  },
);

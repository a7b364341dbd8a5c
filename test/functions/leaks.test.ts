import { randomUUID } from 'node:crypto';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { operations } from '@domain/operations';
import { openClients, passes } from '../rules/clients';
import { berlinDraft, samplePhoto } from '../support/world';
import { bankAccount, BERLIN, card, june, juneNights, refused } from './scene';
import { everyDocument, playStay } from './wholeStay';

const CHANGE_THE_SESSION = ['confirmSocialSignIn', 'signOutEverywhere', 'deleteAccount'];
const OPEN_TO_ANY_MEMBER = ['getStay', 'listReviews', 'askHost', 'bookStay'];
let stay, clients, stranger;

beforeAll(async () => {
  stay = await playStay();
  [clients, stranger] = await Promise.all([openClients(stay.projectId), stay.member()]);
});
afterAll(() => clients.close());

function expectNoSecrets(seen) {
  const { guest, host, booking } = stay;
  const secrets = [
    ...['Hidden Lane', 'door code', 'secret-feed', 'Gwenda', 'Legalname', 'Between us', 'TRAIN-1'],
    ...Object.values(berlinDraft.pin).map(String),
    ...[guest, host].flatMap(({ uid, email, phone }) => [uid, email, phone]),
    booking.id,
    booking.reference,
  ];
  expect(secrets.filter((secret) => JSON.stringify(seen).includes(secret))).toEqual([]);
}

/** One input that fits every operation and names the stay's own records, as if the caller had learnt their ids. */
async function inputForAll() {
  const { listingId, booking } = stay;
  const [[review], [feed], [listing]] = await Promise.all(
    ['reviews', 'calendarFeeds', 'listings'].map(stay.all),
  );
  const ids = ['bookingId', 'threadId', 'invoiceId', 'subjectId', 'challengeId', 'offerId'].map((field) => [
    field,
    booking.id,
  ]);
  const view = { south: 52.49, west: 13.41, north: 52.51, east: 13.44 };
  return {
    ...Object.fromEntries(ids),
    ...{
      listingId,
      listingIds: [listingId],
      reviewId: review?.id ?? 'none',
      sourceId: feed.id,
      photoId: listing.photos[0],
    },
    ...{ ...BERLIN, ...view, view, pin: BERLIN, countryCode: 'DE', text: 'Berlin', address: 'Berlin' },
    ...{ ...june(20, 22), ...card('test-ok'), guests: 1, expectedTotal: 1, requestId: randomUUID() },
    ...{
      ...juneNights(20, 22),
      blocked: true,
      enabled: false,
      status: 'removed',
      url: 'https://example.com/a.ics',
    },
    ...{ ...bankAccount, email: stay.guest.email, phone: '+4915123456799', code: '0', token: 'device' },
    ...{
      accept: true,
      keepPrivate: true,
      rating: 1,
      reply: 'No',
      year: 2027,
      points: 5_000,
      group: 'upcoming',
    },
    ...{ subject: 'thread', details: '', billing: { name: '', company: '', taxId: '' } },
    base64: (await samplePhoto()).toString('base64'),
  };
}

describe.each(['before', 'after'])('%s the stay', (when) => {
  beforeAll(async () => void (when === 'after' && (await stay.finish())));

  test('the database gives a visitor and a stranger the public listing and nothing else of it', async () => {
    const stored = await everyDocument(stay.ctx.db);
    const paths = Object.keys(stored).filter(
      (path) => !JSON.stringify([path, stored[path]]).includes(stranger.uid),
    );
    const parents = [...new Set(paths.map((path) => path.replace(/\/[^/]+$/, '')))];
    for (const db of [clients.visitor, clients.signedIn(stranger.uid)]) {
      const requests = [
        ...paths.map((path) => getDoc(doc(db, path))),
        ...parents.map((path) => getDocs(collection(db, path))),
      ];
      const passed = await Promise.all(requests.map(passes));
      expect([...paths, ...parents].filter((_, index) => passed[index])).toEqual([
        `listings/${stay.listingId}`,
      ]);
    }
    expectNoSecrets(stored[`listings/${stay.listingId}`]);
  });

  test("no operation tells them a secret or acts on someone else's record", async () => {
    const input = await inputForAll();
    const seen = [];
    for (const [name, { who, input: schema }] of Object.entries(operations)) {
      if (CHANGE_THE_SESSION.includes(name)) continue;
      const ask = (caller) =>
        caller.call(name, { ...input, reason: name === 'report' ? 'other' : 'question' }).then(
          (result) => ({ result }),
          ({ code, facts }) => ({ code, facts }),
        );
      const [asVisitor, asStranger] = [await ask(stay.visitor), await ask(stranger)];
      seen.push(asVisitor, asStranger);

      const namesRecord = ['listingId', 'bookingId', 'threadId', 'invoiceId', 'reviewId', 'subjectId'].some(
        (field) => field in schema.shape,
      );
      expect(['invalid_input', 'unexpected'], name).not.toContain(asStranger.code);
      if (who !== 'anyone') expect(asVisitor.code, name).toBe('sign_in_required');
      if (who === 'staff') expect(asStranger.code, name).toBe('forbidden');
      else if (namesRecord && !OPEN_TO_ANY_MEMBER.includes(name))
        expect(asStranger.code, name).toBe('not_found');
    }
    expect(JSON.stringify(seen)).toContain(when === 'after' ? 'Warm and quiet' : 'Lilac loft');
    expectNoSecrets(seen);
  });

  test("file links open nothing of the stay, with no token or with the stranger's own", async () => {
    const links = [
      await stranger.call('exportMyData'),
      await stranger.call('exportEarnings', { year: 2027 }),
    ].map(({ url }) => url);
    for (const link of links) expectNoSecrets((await stay.download(link)).text);
    const tokens = ['', ...links.map((link) => link.slice(link.indexOf('?')))];
    const theirs = [
      `/invoices/${stay.booking.id}`,
      `/calendars/${stay.listingId}/null.ics`,
      `/photos/${stay.guest.uid}/small`,
    ];
    for (const link of [
      '/account',
      '/earnings/2027',
      ...theirs.flatMap((path) => tokens.map((token) => path + token)),
    ])
      await refused(stay.download(link), 'not_found');
  });
});

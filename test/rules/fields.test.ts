import { randomUUID } from 'node:crypto';
import { deleteField, doc, runTransaction, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { languages } from '@domain/accounts/user';
import { limits } from '@domain/limits';
import { amenities, stayKinds, stayStyles, tipCategories } from '@domain/listings/catalogue';
import { emptyDraft } from '@domain/listings/draft';
import { draftSchema } from '@domain/operations/hosting';
import { message, openCast, readMark, savedStay } from './cast';
import { passes } from './clients';

let cast;
beforeAll(async () => void (cast = await openCast()));
afterAll(() => cast.close());

const text = (length) => `語\n${'🌈'.repeat(length - 2)}`;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([field, value]) => [field, change(value)]));
const oneByOne = (fields) => Object.entries(fields).map(([field, value]) => ({ [field]: value }));

async function expectVerdicts(write, { accepted = [], denied = [] }) {
  const passed = [];
  for (const change of [...accepted, ...denied]) if (await passes(write(change))) passed.push(change);
  expect(passed).toEqual(accepted);
}

describe('a draft', () => {
  const { title, description, notes, address, shortText, name, typedAmount, rooms, nights } = limits;
  const lengths = {
    title,
    description,
    address,
    city: shortText,
    registrationNumber: name,
    houseRules: notes,
    accessNotes: notes,
    arrivalNotes: notes,
    nightlyPrice: typedAmount,
    cleaningFee: typedAmount,
    taxPercent: typedAmount,
    taxPerGuestNight: typedAmount,
  };
  const ranges = {
    maxGuests: [1, limits.guests],
    bedrooms: [0, rooms],
    beds: [1, rooms],
    bathrooms: [0, rooms],
    minNights: [1, nights],
    maxNights: [1, nights],
    noticeDays: [0, limits.noticeDays],
    checkInHour: [0, 23],
    checkOutHour: [0, 23],
    sameDayCutoff: [0, 23],
  };
  const tip = { title: text(limits.tipTitle), body: text(limits.tipBody), category: 'other' };
  const photos = (count) => Array.from({ length: count }, (_, index) => String(index).padStart(32, 'f'));
  const lastTip = (change) => ({ tips: [...Array(limits.tips - 1).fill(tip), { ...tip, ...change }] });
  const save = (draft) => updateDoc(doc(cast.callers.host, 'drafts/loft'), { draft });
  const saveWith = (change) => save({ ...emptyDraft, ...change });

  test('with every field at its maximum is accepted by the rules and by the server', async () => {
    const draft = {
      ...emptyDraft,
      ...mapValues(lengths, text),
      ...mapValues(ranges, ([, most]) => most),
      ...lastTip(),
      kind: 'bnb',
      style: 'gay_friendly_hotel',
      countryCode: 'JP',
      pin: { lat: -90, lng: 179.999 },
      amenities: [...amenities],
      photos: photos(limits.photos),
    };
    const { host } = cast.callers;
    expect(
      await passes(runTransaction(host, async (tx) => void tx.update(doc(host, 'drafts/loft'), { draft }))),
    ).toBe(true);
    expect(draftSchema.parse(draft)).toEqual(draft);
  });

  test('takes every choice of the catalogue and the least of each number', () =>
    expectVerdicts(saveWith, {
      accepted: [
        mapValues(ranges, ([least]) => least),
        ...stayKinds.map((kind) => ({ kind })),
        ...stayStyles.map((style) => ({ style })),
        { tips: tipCategories.map((category) => ({ ...tip, category })) },
      ],
    }));

  test('takes nothing one step past a limit', () =>
    expectVerdicts(saveWith, {
      denied: [
        ...oneByOne(mapValues(lengths, (length) => text(length + 1))),
        ...oneByOne(mapValues(ranges, ([least]) => least - 1)),
        ...oneByOne(mapValues(ranges, ([, most]) => most + 1)),
        { photos: photos(limits.photos + 1) },
        { photos: [photos(100).join(' ')] },
        { tips: Array(limits.tips + 1).fill(tip) },
        lastTip({ title: text(limits.tipTitle + 1) }),
        lastTip({ body: text(limits.tipBody + 1) }),
        { pin: { lat: 90.1, lng: 0 } },
      ],
    }));

  test('takes no field of another type, no extra field and none missing', async () => {
    await expectVerdicts(saveWith, {
      denied: [
        ...oneByOne(mapValues(emptyDraft, () => ({ nested: true }))),
        ...oneByOne({ kind: 'castle', beds: 1.5, currency: 'euro', countryCode: 'Germany', ratingAvg: 5 }),
        ...[['../other'], [''], [7], 'photo'].map((ids) => ({ photos: ids })),
        { pin: { lat: NaN, lng: 0 } },
        lastTip({ category: 'gossip' }),
        lastTip({ link: 'elsewhere' }),
      ],
    });
    await expectVerdicts((change) => updateDoc(doc(cast.callers.host, 'drafts/loft'), change), {
      denied: [
        { hostId: 'guest' },
        { status: 'published' },
        { 'draft.style': deleteField(), 'draft.other': null },
      ],
    });
  });
});

test('a profile takes its own fields within their limits, and never a role, points or deletion', () =>
  expectVerdicts((change) => updateDoc(doc(cast.callers.guest, 'users/guest'), change), {
    accepted: [
      { displayName: text(limits.name), pronouns: text(limits.pronouns) },
      { 'settings.pushDetail': true, noticesSeenAt: new Date().toISOString() },
      ...languages.map((language) => ({ language })),
    ],
    denied: [
      ...oneByOne({
        displayName: text(limits.name + 1),
        pronouns: text(limits.pronouns + 1),
        language: 'xx',
        noticesSeenAt: 7,
      }),
      ...oneByOne({
        'settings.push': 'yes',
        'settings.staff': true,
        'settings.mail': deleteField(),
        displayName: deleteField(),
      }),
      ...oneByOne({
        isHost: true,
        pointsBalance: 9_000,
        deletionRequestedAt: '2027',
        email: 'a@b.test',
        phone: '+15550100',
        photoUrl: '/photos/x/small',
        privateTrips: {},
        pledgedAt: '2027',
      }),
    ],
  }));

test("a message is its sender's, dated by the database, and neither blank nor overlong", () => {
  const send = (change, id = randomUUID()) =>
    setDoc(doc(cast.callers.guest, 'threads/stay/messages', id), message(id, change));
  const bodies = (...list) => list.map((body) => ({ body }));
  return expectVerdicts(send, {
    accepted: bodies(text(limits.message), '🏳️‍🌈', '<script>1</script>', '\nTwo\nlines\n'),
    denied: [
      ...bodies('', ' \n\t', '\u00A0\u3000\u200B', text(limits.message + 1), 7),
      ...['host', 'support', 'system'].map((senderId) => ({ senderId })),
      ...oneByOne({
        id: 'other',
        threadId: 'other',
        sentAt: Timestamp.fromMillis(0),
        event: 'accepted',
        v: 2,
      }),
    ],
  });
});

test('a read mark and a saved stay hold their fixed fields and no others', async () => {
  const { guest, stranger } = cast.callers;
  await expectVerdicts(([path, data]) => setDoc(doc(guest, path), data), {
    accepted: [
      ['readMarks/stay_guest', readMark()],
      ['users/guest/savedStays/loft', savedStay()],
    ],
    denied: [
      ['readMarks/stay_host', readMark()],
      ['readMarks/stay_guest', readMark({ readAt: Timestamp.fromMillis(9e12) })],
      ['readMarks/stay_guest', readMark({ note: 'extra' })],
      ['users/guest/savedStays/loft', { ...savedStay(), note: 'extra' }],
      ['users/guest/savedStays/nowhere', savedStay()],
    ],
  });
  expect(
    await passes(setDoc(doc(stranger, 'readMarks/stay_stranger'), readMark({ userId: 'stranger' }))),
  ).toBe(false);
});

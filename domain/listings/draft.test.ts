import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { currencyCodes } from '../money/currencies';
import { contentOf, draftOf, emptyDraft, faultsOf } from './draft';
import { NO_REPUTATION } from './listing';
import { publicCopy } from './publicCopy';

const ready = {
  ...emptyDraft,
  kind: 'villa',
  title: 'Fig tree house',
  address: 'Hidden Lane 7',
  arrivalNotes: 'Key under the pot',
  city: 'Sitges',
  countryCode: 'ES',
  pin: { lat: 41.235791, lng: 1.811357 },
  pinConfirmed: true,
  photos: ['photo'],
  lgbtqOwned: true,
  currency: 'EUR',
  nightlyPrice: '79,90',
};
const named = (draft) => faultsOf(draft).map(({ step, problem }) => `${step} ${problem}`);

test('an empty draft names every step at fault, in order', () => {
  expect(named(emptyDraft)).toEqual([
    'kind kind_missing',
    'address address_missing',
    'photos photo_missing',
    'description title_missing',
    'price price_missing',
  ]);
});

test.each([
  [{ pinConfirmed: false }, 'address pin_missing'],
  [{ pin: null }, 'address pin_missing'],
  [{ title: '  ' }, 'description title_missing'],
  [{ tips: [{ title: 'Bars', body: ' ', category: 'nightlife' }] }, 'description tip_incomplete'],
  [{ nightlyPrice: '0,00' }, 'price price_missing'],
  [{ nightlyPrice: '1.234' }, 'price amount_ambiguous'],
  [{ nightlyPrice: '9000000' }, 'price amount_too_high'],
  [{ cleaningFee: '-5' }, 'price amount_unreadable'],
  [{ taxPercent: '101' }, 'price amount_too_high'],
  [{ minNights: 8, maxNights: 7 }, 'price nights_crossed'],
])('%j is the one fault: %s', (change, fault) => {
  expect(named({ ...ready, ...change })).toEqual([fault]);
});

test('typed figures become minor units of the chosen currency', () => {
  expect(contentOf({ ...ready, taxPercent: '7,5' })).toMatchObject({
    nightlyPrice: 7990,
    cleaningFee: 0,
    taxBasisPoints: 750,
  });
  expect(contentOf({ ...ready, currency: 'IDR', nightlyPrice: '1,600,000' }).nightlyPrice).toBe(160000000);
});

describe('the public copy', () => {
  const copyOf = (changes) =>
    publicCopy({ ...contentOf(ready), ...NO_REPUTATION, hostId: 'the-host', ...changes });

  test('leads to neither the door nor the host', () => {
    expect(JSON.stringify(copyOf())).not.toMatch(/Hidden Lane|under the pot|41\.235791|1\.811357|the-host/);
    expect(copyOf()).toMatchObject({ lgbtqOwned: true, instantBook: true, ratingAvg: 0 });
  });

  test('takes requests only and says nothing of its owner where the law punishes them', () => {
    expect(copyOf({ countryCode: 'MA' }).instantBook).toBe(false);
    expect(copyOf({ countryCode: 'MA' })).not.toHaveProperty('lgbtqOwned');
  });

  test('works out the rating and whether clothes are optional', () => {
    expect(copyOf({ ratingCounts: [0, 0, 0, 1, 2], amenities: ['clothing_optional'] })).toMatchObject({
      ratingAvg: 4.67,
      reviewCount: 3,
      clothingOptional: true,
    });
  });
});

test('a published listing turns back into a draft with the same prices, in every currency', () => {
  const amount = fc.integer({ min: 1, max: 2_000_000 });
  const pricing = fc.record({
    currency: fc.constantFrom(...currencyCodes),
    nightlyPrice: amount,
    cleaningFee: amount,
    taxPerGuestNight: amount,
    taxBasisPoints: fc.integer({ min: 0, max: 10_000 }),
  });
  fc.assert(
    fc.property(pricing, (prices) => {
      const content = { ...contentOf(ready), ...prices };
      expect(contentOf(draftOf(content))).toEqual(content);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

import type { Point } from '../geo';
import { limits } from '../limits';
import { toMajor } from '../money/amounts';
import { exponentOf, toDollars, type Currency } from '../money/currencies';
import type { Pricing } from '../money/quote';
import { readAmount } from '../money/typed';
import { pick } from '../pick';
import type { StayKind } from './catalogue';
import type { ListingContent } from './listing';

export const editorSteps = [
  'kind',
  'address',
  'capacity',
  'amenities',
  'photos',
  'description',
  'price',
  'booking',
  'calendar',
] as const;
export type EditorStep = (typeof editorSteps)[number];

export type PriceField = 'nightlyPrice' | 'cleaningFee' | 'taxPercent' | 'taxPerGuestNight';

/** A listing while it is being written. Prices stay as typed, so that a half-typed one is not lost. */
export interface Draft
  extends Omit<ListingContent, 'kind' | keyof Point | keyof Pricing>, Record<PriceField, string> {
  kind: StayKind | null;
  pin: Point | null;
  pinConfirmed: boolean;
  currency: Currency;
}

export const emptyDraft: Draft = {
  kind: null,
  style: null,
  lgbtqOwned: false,
  address: '',
  city: '',
  countryCode: '',
  pin: null,
  pinConfirmed: false,
  maxGuests: 2,
  bedrooms: 1,
  beds: 1,
  bathrooms: 1,
  childrenWelcome: false,
  amenities: [],
  photos: [],
  title: '',
  description: '',
  houseRules: '',
  accessNotes: '',
  arrivalNotes: '',
  registrationNumber: '',
  checkInHour: 15,
  checkOutHour: 11,
  tips: [],
  currency: 'USD',
  nightlyPrice: '',
  cleaningFee: '',
  taxPercent: '',
  taxPerGuestNight: '',
  minNights: 1,
  maxNights: 30,
  instantBook: true,
  noticeDays: 0,
  sameDayCutoff: 18,
  holdAddress: false,
};

export interface DraftFault {
  step: EditorStep;
  field: keyof Draft;
  problem:
    | 'kind_missing'
    | 'address_missing'
    | 'pin_missing'
    | 'photo_missing'
    | 'photo_lost'
    | 'title_missing'
    | 'tip_incomplete'
    | 'price_missing'
    | 'amount_unreadable'
    | 'amount_ambiguous'
    | 'amount_too_high'
    | 'nights_crossed';
}

export function readPricing(draft: Pick<Draft, PriceField | 'currency'>): {
  pricing: Pricing;
  faults: DraftFault[];
} {
  const { currency } = draft;
  const faults: DraftFault[] = [];
  const fail = (field: PriceField, problem: DraftFault['problem']) => {
    faults.push({ step: 'price', field, problem });
    return 0;
  };
  const read = (field: PriceField) => {
    const isPercent = field === 'taxPercent';
    const typed = readAmount(draft[field].trim() || '0', isPercent ? 2 : exponentOf(currency));
    if (typed.fault) return fail(field, typed.fault);
    if (field === 'nightlyPrice' && typed.amount === 0) return fail(field, 'price_missing');
    const tooHigh = isPercent
      ? typed.amount > 100_00
      : toDollars(typed.amount, currency) > limits.priceInDollars;
    return tooHigh ? fail(field, 'amount_too_high') : typed.amount;
  };
  const pricing = {
    currency,
    nightlyPrice: read('nightlyPrice'),
    cleaningFee: read('cleaningFee'),
    taxBasisPoints: read('taxPercent'),
    taxPerGuestNight: read('taxPerGuestNight'),
  };
  return { pricing, faults };
}

/** Everything that stands between a draft and publishing it, in the order of the editor's steps. */
export function faultsOf(draft: Draft): DraftFault[] {
  const hasTown = draft.address.trim() && draft.city && draft.countryCode;
  const checks: [passes: unknown, ...fault: [EditorStep, keyof Draft, DraftFault['problem']]][] = [
    [draft.kind, 'kind', 'kind', 'kind_missing'],
    [hasTown, 'address', 'address', 'address_missing'],
    [!hasTown || (draft.pin && draft.pinConfirmed), 'address', 'pin', 'pin_missing'],
    [draft.photos.length, 'photos', 'photos', 'photo_missing'],
    [draft.title.trim(), 'description', 'title', 'title_missing'],
    [draft.tips.every((tip) => tip.title.trim() && tip.body.trim()), 'description', 'tips', 'tip_incomplete'],
    [draft.minNights <= draft.maxNights, 'price', 'minNights', 'nights_crossed'],
  ];
  const failed = checks
    .filter(([passes]) => !passes)
    .map(([, step, field, problem]) => ({ step, field, problem }));
  return [...failed, ...readPricing(draft).faults];
}

/** The listing that a draft describes. Check `faultsOf` before publishing it; a preview need not. */
export function contentOf(draft: Draft): ListingContent {
  const { pin, pinConfirmed, taxPercent, kind, ...same } = draft;
  return {
    ...same,
    ...readPricing(draft).pricing,
    kind: kind ?? 'entire',
    lat: pin?.lat ?? 0,
    lng: pin?.lng ?? 0,
  };
}

/** The draft that would publish as this content. */
export function draftOf(content: ListingContent): Draft {
  const typed = (amount: number) => String(toMajor(amount, content.currency) || '');
  const draft: Draft = {
    ...content,
    pin: pick(content, 'lat', 'lng'),
    pinConfirmed: true,
    nightlyPrice: typed(content.nightlyPrice),
    cleaningFee: typed(content.cleaningFee),
    taxPerGuestNight: typed(content.taxPerGuestNight),
    taxPercent: String(content.taxBasisPoints / 100 || ''),
  };
  return pick(draft, ...(Object.keys(emptyDraft) as (keyof Draft)[]));
}

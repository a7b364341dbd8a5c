import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Point } from '@domain/geo';
import { needsProtection } from '@domain/laws';
import { spotFor } from '@domain/listings/area';
import type { CalendarBlock } from '@domain/listings/calendar';
import { amenities, type Amenity, type StayKind, type StayStyle } from '@domain/listings/catalogue';
import { contentOf, emptyDraft, type Draft } from '@domain/listings/draft';
import { NO_REPUTATION, type HostListing, type Reputation } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { toMajor } from '@domain/money/amounts';
import { convert, currencyOfCountry } from '@domain/money/currencies';
import { pick } from '@domain/pick';
import { stamp, type Context } from '@server/core/context';
import { shardOf } from '@server/core/ids';
import { chunksOf } from '@server/core/paging';
import { readAll } from '@server/core/store';
import { timeZoneAt } from '@server/listings/location';
import { entryOf } from '@server/search/entries';
import { indexInBulk } from '@server/search/upkeep';
import { variantsBySetting, type Scene } from './art/scene';
import { diceFrom, type Dice } from './dice';
import { pictureHashes, pictureId } from './pictures';
import { closings, houseRules, moods, openings, spots, tips } from './words';

interface Type {
  nouns: string[];
  dollars: [least: number, most: number];
  bedrooms: number;
  styles: (StayStyle | null)[];
  covers: Scene[];
  others: Scene[];
}

const types: Record<StayKind, Type> = {
  entire: {
    nouns: ['flat', 'loft', 'townhouse', 'home'],
    dollars: [60, 380],
    bedrooms: 3,
    styles: ['apartment', 'apartment', 'vacation_home'],
    covers: ['living', 'bedroom', 'townhouse', 'terrace'],
    others: ['kitchen', 'bathroom'],
  },
  private_room: {
    nouns: ['room', 'guest room', 'double room'],
    dollars: [28, 110],
    bedrooms: 1,
    styles: [null],
    covers: ['bedroom', 'living'],
    others: ['kitchen', 'bathroom'],
  },
  shared_room: {
    nouns: ['bunk', 'shared room'],
    dollars: [12, 40],
    bedrooms: 1,
    styles: [null],
    covers: ['dorm'],
    others: ['living', 'kitchen'],
  },
  hotel_room: {
    nouns: ['suite', 'hotel room'],
    dollars: [80, 520],
    bedrooms: 1,
    styles: ['gay_hotel', 'gay_friendly_hotel', 'resort'],
    covers: ['hotelRoom', 'hotel'],
    others: ['bathroom', 'breakfast'],
  },
  villa: {
    nouns: ['villa', 'retreat'],
    dollars: [240, 1400],
    bedrooms: 5,
    styles: ['vacation_home', 'resort', null],
    covers: ['villa', 'pool'],
    others: ['living', 'bedroom', 'terrace'],
  },
  bnb: {
    nouns: ['guesthouse', 'B&B'],
    dollars: [55, 190],
    bedrooms: 1,
    styles: [null],
    covers: ['house', 'breakfast', 'bedroom'],
    others: ['terrace'],
  },
};

const amenityOdds: Partial<Record<Amenity, number>> = {
  wifi: 0.92,
  kitchen: 0.6,
  remote_work: 0.45,
  clothing_optional: 0.08,
  pool: 0.15,
  sauna: 0.08,
};

export interface Site {
  pin: Point;
  city: string;
  countryCode: string;
  setting?: keyof typeof spots;
  usedCovers?: string[];
}

/** The cover that a town has used least, so that neighbours in its results look different. */
function freshCover(dice: Dice, scenes: Scene[], variants: readonly number[], used: string[]) {
  const drawn = [dice.oneOf(scenes), dice.oneOf(variants)] as const;
  const uses = (cover: typeof drawn) => used.filter((id) => id === pictureId(...cover)).length;
  const freshest = scenes
    .flatMap((scene) => variants.map((variant) => [scene, variant] as const))
    .reduce((best, cover) => (uses(cover) < uses(best) ? cover : best), drawn);
  used.push(pictureId(...freshest));
  return freshest;
}

export function inventDraft(
  dice: Dice,
  kind: StayKind,
  { setting = 'city', usedCovers = [], ...site }: Site,
): Draft {
  const type = types[kind];
  const currency = currencyOfCountry(site.countryCode);
  const typed = (dollars: number) =>
    String(Math.ceil(Number(toMajor(convert(dollars * 100, 'USD', currency), currency).toPrecision(2))));
  const dollars = type.dollars[0] * (type.dollars[1] / type.dollars[0]) ** dice.fraction();
  const [cover, variant] = freshCover(dice, type.covers, variantsBySetting[setting], usedCovers);
  const offered = amenities.filter(
    (name) => (type.covers as string[]).includes(name) || dice.chance(amenityOdds[name] ?? 0.3),
  );
  const scenes = new Set<Scene>([
    cover,
    ...type.covers,
    ...type.others,
    ...(offered.includes('pool') ? ['pool' as const] : []),
  ]);
  const bedrooms = dice.whole(1, type.bedrooms);
  return {
    ...emptyDraft,
    ...site,
    kind,
    currency,
    bedrooms,
    style: dice.oneOf(type.styles),
    title: `${dice.oneOf(moods)} ${dice.oneOf(type.nouns)} ${dice.oneOf(spots[setting])}`,
    description: `${dice.oneOf(openings)} ${dice.oneOf(closings)}`,
    houseRules: dice.oneOf(houseRules),
    accessNotes: offered.includes('step_free_entrance')
      ? 'Level from the street to the bedroom. The doors are 85 cm wide.'
      : '',
    address: `${dice.whole(1, 120)} Lantern Street, ${site.city}`,
    arrivalNotes: `The key box is left of the door. Its code is ${dice.whole(1000, 9999)}.`,
    pinConfirmed: true,
    beds: bedrooms + dice.whole(0, 1),
    maxGuests: 2 * bedrooms + dice.whole(0, 1),
    amenities: offered,
    childrenWelcome: !offered.includes('clothing_optional') && dice.chance(0.6),
    lgbtqOwned: dice.chance(0.55),
    photos: [...scenes].map((scene) => pictureId(scene, variant)),
    tips: dice.someOf(tips, 0.55),
    nightlyPrice: typed(dollars),
    cleaningFee: type.bedrooms > 1 ? typed(dollars / 4) : '',
    taxPercent: dice.oneOf(['', '', '5', '7']),
    minNights: dice.oneOf([1, 1, 1, 2, 2, 3]),
    instantBook: dice.chance(0.7),
    holdAddress: needsProtection(site.countryCode) || dice.chance(0.1),
  };
}

export interface SampleStay {
  id: string;
  hostId: string;
  draft: Draft;
  reputation?: Reputation;
  blocks?: CalendarBlock[];
}

async function listingOf(
  ctx: Context,
  { id, hostId, draft, reputation = NO_REPUTATION }: SampleStay,
  hashes: Map<string, string>,
): Promise<HostListing> {
  const content = contentOf(draft);
  return {
    ...content,
    ...spotFor(content, [], diceFrom(shardOf(id, 2 ** 31)).fraction),
    ...reputation,
    id,
    hostId,
    timeZone: await timeZoneAt(content),
    coverHash: hashes.get(content.photos[0] ?? '') ?? '',
    status: 'published',
    takenDown: false,
    createdAt: stamp(ctx),
  };
}

/** Publishes in bulk. Without `editable` the drafts are left out, which saves a quarter of the documents. */
export async function loadStays(ctx: Context, stays: SampleStay[], { editable = true } = {}): Promise<void> {
  const { hostListings, listings, calendars, drafts, pinSpots, users } = ctx.store;
  const hosts = await readAll([...new Set(stays.map(({ hostId }) => hostId))].map((id) => users.doc(id)));
  await Promise.all(
    hosts.map(
      (host) => host && !host.isHost && users.doc(host.id).update({ isHost: true, pledgedAt: stamp(ctx) }),
    ),
  );
  const hashes = await pictureHashes(ctx);

  const load = async (chunk: SampleStay[]) => {
    const batch = ctx.db.batch();
    const entries = [];
    for (const stay of chunk) {
      const { id, hostId, draft, blocks = [] } = stay;
      const listing = await listingOf(ctx, stay, hashes);
      const copy = publicCopy(listing);
      batch
        .set(hostListings.doc(id), listing)
        .set(listings.doc(id), copy)
        .set(calendars.doc(id), { hostId, blocks, exportToken: null });
      if (editable) batch.set(drafts.doc(id), { id, hostId, createdAt: listing.createdAt, draft });
      if (editable)
        batch.set(
          pinSpots.doc(hostId),
          { spots: FieldValue.arrayUnion(pick(listing, 'lat', 'lng', 'approxLat', 'approxLng')) },
          { merge: true },
        );
      entries.push(entryOf(copy, blocks));
    }
    await batch.commit();

    return entries;
  };
  await indexInBulk(ctx, (await pMap(chunksOf(stays, 120), load, { concurrency: editable ? 1 : 4 })).flat());
}

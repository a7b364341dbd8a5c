import { mergeRanges, plusDays, type StayDate } from '@domain/dates';
import { roundPoint } from '@domain/geo';
import { stayKinds } from '@domain/listings/catalogue';
import { contentOf, type Draft } from '@domain/listings/draft';
import { NO_REPUTATION } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { stamp, type Context } from '@server/core/context';
import { derivedId } from '@server/core/ids';
import { timeZoneAt } from '@server/listings/location';
import { entryOf } from '@server/search/entries';
import { indexInBulk } from '@server/search/upkeep';
import { drawScene } from '../../dev/seed/art/scene';
import type { Dice } from '../../dev/seed/dice';
import { pictureId } from '../../dev/seed/pictures';
import { inventDraft, loadStays, type SampleStay, type Site } from '../../dev/seed/stays';
import { saveDrawing } from '../../scripts/destinations';
import type { KnownStay } from './bruteForce';
import { pointAround } from './randomSearch';

export const berlin: Site = { pin: { lat: 52.52, lng: 13.405 }, city: 'Berlin', countryCode: 'DE' };

const PICTURE = pictureId('living', 0);

export const randomStayId = (dice: Dice): string =>
  derivedId(String(dice.fraction()), String(dice.fraction())).slice(0, 20);

/** As long as a real cover's id and hash, and as random, so that the index compresses no better than it would. */
export const coverOf = (id: string) => ({
  photos: [derivedId(id)],
  coverHash: derivedId(id, 'hash').slice(0, 28),
});

export const randomDraft = (dice: Dice, site: Site): Draft => ({
  ...inventDraft(dice, dice.oneOf(stayKinds), { ...site, pin: pointAround(dice, site.pin, 15) }),
  photos: [PICTURE],
  noticeDays: dice.oneOf([0, 0, 2]),
  sameDayCutoff: dice.oneOf([6, 12, 18, 23]),
  maxNights: dice.oneOf([7, 30, 90]),
});

export function randomStays(
  dice: Dice,
  count: number,
  sites: Site[],
  hostIds: string[],
  today: StayDate,
): SampleStay[] {
  const closed = () => {
    const startDate = plusDays(today, dice.whole(0, 330));
    return { startDate, endDate: plusDays(startDate, dice.whole(1, 30)) };
  };
  return Array.from({ length: count }, () => ({
    id: randomStayId(dice),
    hostId: dice.oneOf(hostIds),
    draft: randomDraft(dice, dice.oneOf(sites)),
    reputation: dice.chance(0.2)
      ? NO_REPUTATION
      : { ...NO_REPUTATION, ratingCounts: [1, 1, 3, 10, 40].map((most) => dice.whole(0, most)) },
    blocks: mergeRanges(Array.from({ length: dice.whole(0, 10) }, closed)).map((range) => ({
      ...range,
      reason: 'host',
    })),
  }));
}

/** Stores every document of these stays, so that they can be edited and booked. */
export async function publishInFull(ctx: Context, stays: SampleStay[]): Promise<void> {
  await saveDrawing(ctx, PICTURE, drawScene('living', 0));
  await loadStays(ctx, stays);
}

export async function addToIndex(ctx: Context, stays: KnownStay[]): Promise<KnownStay[]> {
  await indexInBulk(
    ctx,
    stays.map(({ listing, blocks }) => entryOf(listing, blocks)),
  );
  return stays;
}

/** Puts stays in the index and nowhere else. That is all that a search reads, and far less for the emulator to hold. */
export async function indexOnly(ctx: Context, stays: SampleStay[]): Promise<KnownStay[]> {
  const known: KnownStay[] = [];
  for (const { id, draft, reputation = NO_REPUTATION, blocks = [] } of stays) {
    const content = contentOf(draft);
    const { lat: approxLat, lng: approxLng } = roundPoint(content, 5);
    const place = { approxLat, approxLng, timeZone: await timeZoneAt(content) };
    const listing = publicCopy(
      Object.assign(content, reputation, coverOf(id), { ...place, id, createdAt: stamp(ctx) }),
    );
    // Parsed objects share one shape, which makes a brute-force scan of them several times quicker.
    known.push(JSON.parse(JSON.stringify({ listing, blocks })));
  }
  return addToIndex(ctx, known);
}

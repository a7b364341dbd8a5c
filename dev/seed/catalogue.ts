import pMap from 'p-map';
import { DAY, later, monthOf } from '@domain/dates';
import { travel } from '@domain/geo';
import { stayKinds, type StayKind } from '@domain/listings/catalogue';
import { NO_REPUTATION } from '@domain/listings/listing';
import type { Context } from '@server/core/context';
import { derivedId } from '@server/core/ids';
import { chunksOf } from '@server/core/paging';
import { withReview, type StoredReview } from '@server/reviews/reviews';
import { destinations } from '../../content/destinations';
import { signUp } from '../actors';
import { diceFrom, type Dice } from './dice';
import { inventDraft, loadStays, type SampleStay } from './stays';
import { names, reviewTexts } from './words';

const STAYS_PER_DESTINATION = 32;
const HOSTS = 64;
const commonKinds: StayKind[] = ['entire', 'entire', 'entire', 'private_room', 'hotel_room', ...stayKinds];

export const sampleHosts = (ctx: Context): Promise<string[]> =>
  pMap(
    Array.from({ length: HOSTS }),
    (_, index) =>
      signUp(ctx, `host-${index + 1}@porchlight.test`, { displayName: names[index % names.length] }),
    { concurrency: 8 },
  );

function inventReviews(
  ctx: Context,
  dice: Dice,
  listingId: string,
  hostId: string,
  people: string[],
): StoredReview[] {
  return Array.from({ length: dice.whole(0, 7) }, (_, index) => {
    const id = derivedId(listingId, String(index));
    const rating = dice.oneOf([3, 4, 4, 4, 5, 5, 5, 5, 5, 5]);
    const createdAt = later(ctx.now(), -dice.whole(20, 500) * DAY).toISOString();
    const texts = reviewTexts[rating] ?? [];
    return {
      id,
      listingId,
      hostId,
      rating,
      createdAt,
      bookingId: id,
      authorId: dice.oneOf(people.filter((person) => person !== hostId)),
      authorName: dice.chance(0.6) ? dice.oneOf(names) : '',
      text: texts[(index + listingId.length) % texts.length] ?? '',
      stayMonth: monthOf(createdAt),
      feltWelcome: dice.chance(0.8) ? rating > 3 || dice.chance(0.7) : null,
      reply: dice.chance(0.2) ? 'Thank you. The door is always open.' : '',
    };
  });
}

export async function seedCatalogue(ctx: Context): Promise<number> {
  const dice = diceFrom(2027);
  const hosts = await sampleHosts(ctx);
  const reviews: StoredReview[] = [];
  const stays = destinations.flatMap((destination) => {
    const usedCovers: string[] = [];
    return Array.from({ length: STAYS_PER_DESTINATION }, (_, index): SampleStay => {
      const { name: city, countryCode, setting } = destination;
      const [id, hostId] = [`${destination.id}-${index + 1}`, dice.oneOf(hosts)];
      const pin = travel(
        destination,
        Math.sqrt(dice.fraction()) * Math.min(4, destination.radiusKm / 5),
        dice.fraction() * 2 * Math.PI,
      );
      const own = inventReviews(ctx, dice, id, hostId, hosts);
      reviews.push(...own);
      return {
        id,
        hostId,
        draft: inventDraft(dice, stayKinds[index] ?? dice.oneOf(commonKinds), {
          pin,
          city,
          countryCode,
          setting,
          usedCovers,
        }),
        reputation: own.reduce((totals, review) => withReview(totals, review, 1), NO_REPUTATION),
      };
    });
  });

  const saveReviews = (chunk: StoredReview[]) =>
    chunk
      .reduce((batch, review) => batch.set(ctx.store.reviews.doc(review.id), review), ctx.db.batch())
      .commit();
  await Promise.all([loadStays(ctx, stays), pMap(chunksOf(reviews, 500), saveReviews, { concurrency: 2 })]);
  return stays.length;
}

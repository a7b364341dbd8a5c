import type { Reputation } from '@domain/listings/listing';
import type { Review } from '@domain/operations/trips';
import { pick } from '@domain/pick';

/** No client may read this. They get `publicReview` through an operation. */
export interface StoredReview extends Review {
  bookingId: string;
  authorId: string;
  hostId: string;
  feltWelcome: boolean | null;
  createdAt: string;
}

export const publicReview = (review: StoredReview): Review =>
  pick(review, 'id', 'listingId', 'rating', 'text', 'stayMonth', 'authorName', 'reply');

/** A listing's totals with a review added (1) or taken away (-1). */
export const withReview = <T extends Reputation>(
  totals: T,
  { rating, feltWelcome }: Pick<StoredReview, 'rating' | 'feltWelcome'>,
  sign: 1 | -1,
): T => ({
  ...totals,
  ratingCounts: totals.ratingCounts.map((count, index) => (index + 1 === rating ? count + sign : count)),
  welcomeAnswers: totals.welcomeAnswers + (feltWelcome === null ? 0 : sign),
  welcomeYes: totals.welcomeYes + (feltWelcome ? sign : 0),
});

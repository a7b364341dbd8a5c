import { isDeepStrictEqual } from 'node:util';
import { centreOf, NO_REPUTATION, type Reputation } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { pick } from '@domain/pick';
import type { Context } from '../core/context';
import { chunksOf, pagesOf } from '../core/paging';
import { read, readAll } from '../core/store';
import { withReview } from '../reviews/reviews';
import { entryOf } from '../search/entries';
import { directoryRef, regionOf, regionsIn } from '../search/layout';
import { readRegions } from '../search/reader';
import { belongingTo, idsIn, sortedPage, unless, type Invariant, type Problem } from './invariant';

const ratingOf = (totals: Reputation) => pick(totals, 'ratingCounts', 'welcomeAnswers', 'welcomeYes');

export const ratingsMatchReviews: Invariant = {
  name: 'ratings',
  subjects: idsIn('hostListings'),
  async check(ctx, ids) {
    const listings = await readAll(ids.map((id) => ctx.store.hostListings.doc(id)));
    const totals = new Map<string, Reputation>();
    for await (const docs of pagesOf(belongingTo(ctx.store.reviews, 'listingId', ids), 1_000)) {
      for (const review of docs.map((doc) => doc.data()))
        totals.set(review.listingId, withReview(totals.get(review.listingId) ?? NO_REPUTATION, review, 1));
    }
    return listings.flatMap((listing) =>
      listing
        ? unless(listing.id, {
            rating_differs: isDeepStrictEqual(
              ratingOf(listing),
              ratingOf(totals.get(listing.id) ?? NO_REPUTATION),
            ),
          })
        : [],
    );
  },
};

const indexedIn = (ctx: Context, region: string) => readRegions(ctx, (other) => other === region);

export const listingsAreIndexed: Invariant = {
  name: 'index',
  subjects: idsIn('hostListings'),
  async check(ctx, ids) {
    const { hostListings, listings, calendars, searchMarkers } = ctx.store;
    const [sources, copies, nights, markers] = await Promise.all([
      readAll(ids.map((id) => hostListings.doc(id))),
      readAll(ids.map((id) => listings.doc(id))),
      readAll(ids.map((id) => calendars.doc(id))),
      readAll(ids.map((id) => searchMarkers.doc(id))),
    ]);
    const problems: Problem[] = ids.flatMap((id, index) => {
      const source = sources[index];
      return unless(id, {
        public_copy_differs: isDeepStrictEqual(
          copies[index],
          source?.status === 'published' ? publicCopy(source) : undefined,
        ),
      });
    });

    const expected = copies.flatMap((copy, index) =>
      copy && !markers[index] ? [entryOf(copy, nights[index]?.blocks ?? [])] : [],
    );
    const wanted = new Set(ids);
    for (const region of new Set(expected.map(({ card }) => regionOf(centreOf(card))))) {
      const indexed = (await indexedIn(ctx, region)).filter(({ id }) => wanted.has(id));
      for (const entry of expected.filter(({ card }) => regionOf(centreOf(card)) === region)) {
        const found = indexed.filter(({ id }) => id === entry.card.id).map((stay) => stay.entry);
        problems.push(...unless(entry.card.id, { index_differs: isDeepStrictEqual(found, [entry]) }));
      }
    }
    return problems;
  },
};

/** Its subjects are written `region/listing`. */
export const indexHasNoStrays: Invariant = {
  name: 'index',
  async *subjects(ctx, after) {
    const [reached = ''] = after.split('/');
    const regions = Object.keys(regionsIn(await read(directoryRef(ctx))));
    for (const region of regions.filter((name) => name >= reached).sort()) {
      const subjects = (await indexedIn(ctx, region)).map(({ id }) => `${region}/${id}`);
      yield* chunksOf(subjects.filter((subject) => subject > after).sort(), 1_000).map(sortedPage);
    }
  },
  async check(ctx, subjects) {
    const region = subjects[0]?.split('/')[0] ?? '';
    const ids = subjects.map((subject) => subject.slice(region.length + 1));
    const listings = await readAll(ids.map((id) => ctx.store.listings.doc(id)));
    const gone = ids.filter((_, index) => {
      const listing = listings[index];
      return !listing || regionOf(centreOf(listing)) !== region;
    });
    const markers = await readAll(gone.map((id) => ctx.store.searchMarkers.doc(id)));
    const indexed = new Set(gone.length ? (await indexedIn(ctx, region)).map(({ id }) => id) : []);
    return gone.flatMap((id, index) =>
      unless(`${region}/${id}`, { index_stray: Boolean(markers[index]) || !indexed.has(id) }),
    );
  },
};

import { GOOD_STANDING, mustRequest } from '@domain/bookings/standing';
import { nightsOf } from '@domain/bookings/stayRules';
import { refuse } from '@domain/errors';
import { needsProtection } from '@domain/laws';
import { takenNights } from '@domain/listings/calendar';
import { makeQuote } from '@domain/money/quote';
import type { Criteria } from '@domain/operations/search';
import { cardOf, type StayCard } from '@domain/search/search';
import { wallClock } from '@domain/zones';
import { personOf } from '../accounts/accounts';
import type { Handler } from '../core/callers';
import type { Context } from '../core/context';
import { readAll } from '../core/store';
import type { Candidate } from './candidates';
import { clustersOf } from './clusters';
import { regionIsNear } from './layout';
import { datesIn, matcherFor } from './matching';
import { nextPage } from './ranking';
import { readRegions } from './reader';

async function findStays(ctx: Context, criteria: Criteria): Promise<Candidate[]> {
  const { countryCode, radiusKm } = criteria;
  const matches = matcherFor(criteria, ctx.now());
  const shards = await readRegions(
    ctx,
    (region, countries) =>
      (!countryCode || countries.includes(countryCode)) && regionIsNear(region, criteria, radiusKm),
  );
  const found: Candidate[] = [];
  for (const shard of shards) for (const stay of shard) if (matches(stay)) found.push(stay);
  return found;
}

function cardMaker(criteria: Criteria): (stay: Candidate) => StayCard {
  const dates = datesIn(criteria);
  return ({ entry }) =>
    dates
      ? {
          ...entry.card,
          total: makeQuote({ ...entry, ...entry.card }, nightsOf(dates), criteria.guests ?? 1).total,
        }
      : entry.card;
}

export const ping: Handler<'ping'> = async () => {};

export const searchStays: Handler<'searchStays'> = async (ctx, input) => {
  const found = await findStays(ctx, input);
  const { page, next } = nextPage(found, input.sort ?? 'recommended', input, input.cursor);
  return { total: found.length, stays: page.map(cardMaker(input)), next };
};

export const mapStays: Handler<'mapStays'> = async (ctx, input) => ({
  clusters: clustersOf(await findStays(ctx, input), input.view, cardMaker(input)),
});

export const getStay: Handler<'getStay'> = async (ctx, { listingId }, { token }) => {
  const { listings, calendars, users, standings } = ctx.store;
  const [listing, calendar] = await readAll([listings.doc(listingId), calendars.doc(listingId)]);
  if (!listing || !calendar) refuse('listing_unavailable');
  const [host, standing] = await readAll([users.doc(calendar.hostId), standings.doc(token?.uid ?? 'nobody')]);
  const clock = wallClock(ctx.now(), listing.timeZone);
  return {
    listing: {
      ...listing,
      instantBook: listing.instantBook && !mustRequest(standing ?? GOOD_STANDING, ctx.now()),
    },
    host: personOf(host, needsProtection(listing.countryCode) ? 'nothing' : 'all'),
    taken: takenNights(calendar.blocks, clock.date),
    clock,
    isOwn: token?.uid === calendar.hostId,
  };
};

export const getStayCards: Handler<'getStayCards'> = async (ctx, { listingIds }) => {
  const listings = await readAll(listingIds.map((id) => ctx.store.listings.doc(id)));
  return { stays: listings.filter((listing) => listing !== undefined).map(cardOf) };
};

import { GOOD_STANDING, mustRequest } from '@domain/bookings/standing';
import { nightsOf } from '@domain/bookings/stayRules';
import { refuse } from '@domain/errors';
import { needsProtection } from '@domain/laws';
import { takenNights } from '@domain/listings/calendar';
import { makeQuote } from '@domain/money/quote';
import type { Criteria } from '@domain/operations/search';
import { cardOf, type StayCard } from '@domain/search/search';
import { wallClock } from '@domain/zones';
import { personOf } from '../accounts/people';
import type { Handler } from '../core/callers';
import type { Context } from '../core/context';
import { readAll, readExisting } from '../core/store';
import { clusterCollector } from './clusters';
import type { Entry } from './entries';
import { regionIsNear } from './layout';
import { datesIn, matcherFor } from './matching';
import { pageCollector } from './ranking';
import { scanRegions, type Collector, type RegionChoice } from './reader';

function findStays<Result>(ctx: Context, criteria: Criteria, newCollector: () => Collector<Result>) {
  const { countryCode, radiusKm } = criteria;
  const inReach: RegionChoice = (region, countries) =>
    (!countryCode || countries.includes(countryCode)) && regionIsNear(region, criteria, radiusKm);
  return scanRegions(ctx, inReach, matcherFor(criteria, ctx.now()), newCollector);
}

function cardMaker(criteria: Criteria): (entry: Entry) => StayCard {
  const dates = datesIn(criteria);
  if (!dates) return ({ card }) => card;
  const [nights, guests] = [nightsOf(dates), criteria.guests ?? 1];
  return ({ card, cleaningFee, taxBasisPoints, taxPerGuestNight }) => {
    const { currency, nightlyPrice } = card;
    const pricing = { currency, nightlyPrice, cleaningFee, taxBasisPoints, taxPerGuestNight };
    return { ...card, total: makeQuote(pricing, nights, guests).total };
  };
}

export const ping: Handler<'ping'> = async () => {};

export const searchStays: Handler<'searchStays'> = async (ctx, input) => {
  const { total, page, next } = await findStays(ctx, input, () =>
    pageCollector(input.sort ?? 'recommended', input, input.cursor),
  );
  return { total, stays: page.map(cardMaker(input)), next };
};

export const mapStays: Handler<'mapStays'> = async (ctx, input) => ({
  clusters: await findStays(ctx, input, () => clusterCollector(input.view, cardMaker(input))),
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

export const getStayCards: Handler<'getStayCards'> = async (ctx, { listingIds }) => ({
  stays: (await readExisting(ctx.store.listings, listingIds)).map(cardOf),
});

import { rangeOf } from '@domain/bookings/stayRules';
import { isRefusal, type ErrorCode } from '@domain/errors';
import { todayIn } from '@domain/zones';
import type { Context } from '@server/core/context';
import { randomId } from '@server/core/ids';
import { readAll } from '@server/core/store';
import { bookAs, callAs, signUp } from '../../dev/actors';
import type { Dice } from '../../dev/seed/dice';
import type { SampleStay, Site } from '../../dev/seed/stays';
import type { KnownStay } from './bruteForce';
import { randomDates } from './randomSearch';
import { publishInFull, randomDraft } from './sampleStays';

const FAIR_REFUSALS: ErrorCode[] = ['dates_taken', 'nights_booked', 'listing_unavailable', 'stay_too_short'];

export const newMember = (ctx: Context): Promise<string> =>
  signUp(ctx, `${randomId()}@porchlight.test`, { displayName: 'Alex' });

/** Stays that hosts and guests keep changing through the real operations, with a record of how each now stands. */
export async function openMarket(ctx: Context, dice: Dice, stays: SampleStay[], sites: Site[]) {
  const known = new Map<string, KnownStay>();
  const trips: { id: string; guestId: string; listingId: string }[] = [];
  const dates = () => randomDates(dice, todayIn('UTC', ctx.now()), [4, 40], dice.whole(3, 7));

  async function reread(ids: string[]): Promise<void> {
    const listings = await readAll(ids.map((id) => ctx.store.listings.doc(id)));
    const calendars = await readAll(ids.map((id) => ctx.store.calendars.doc(id)));
    ids.forEach((id, index) => {
      const listing = listings[index];
      if (listing) known.set(id, { listing, blocks: calendars[index]?.blocks ?? [] });
      else known.delete(id);
    });
  }

  async function changeOne({ id: listingId, hostId }: SampleStay): Promise<unknown> {
    switch (dice.oneOf(['edit', 'pause', 'block', 'block', 'book', 'book'] as const)) {
      case 'edit':
        await ctx.store.drafts.doc(listingId).update({ draft: randomDraft(dice, dice.oneOf(sites)) });
        return callAs(ctx, hostId, 'publishListing', { listingId, acceptPledge: true });
      case 'pause':
        return callAs(ctx, hostId, 'setListingStatus', {
          listingId,
          status: known.has(listingId) ? 'paused' : 'published',
        });
      case 'block':
        return callAs(ctx, hostId, 'setNights', {
          listingId,
          ...rangeOf(dates()),
          blocked: dice.chance(0.7),
        });
      case 'book':
        return trips.push(await bookAs(ctx, await newMember(ctx), { listingId, ...dates() }));
    }
  }

  await publishInFull(ctx, stays);
  await reread(stays.map(({ id }) => id));
  return {
    known,
    /** Edits or moves, pauses or resumes, blocks or frees, books or cancels one stay. */
    async change(): Promise<void> {
      const stay = dice.oneOf(stays);
      const trip = dice.chance(0.1) ? trips.shift() : undefined;
      try {
        await (trip ? callAs(ctx, trip.guestId, 'cancelBooking', { bookingId: trip.id }) : changeOne(stay));
      } catch (error) {
        if (!isRefusal(error) || !FAIR_REFUSALS.includes(error.code)) throw error;
      }
      await reread([trip?.listingId ?? stay.id]);
    },
  };
}

export type Market = Awaited<ReturnType<typeof openMarket>>;

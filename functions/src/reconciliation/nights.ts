import { hasPassed } from '@domain/bookings/booking';
import { liveStatuses } from '@domain/bookings/lifecycle';
import { overlaps } from '@domain/dates';
import { FILE_SOURCE, type CalendarBlock } from '@domain/listings/calendar';
import type { Context } from '../core/context';
import { read, readAll, readExisting } from '../core/store';
import { idsIn, unless, type Invariant, type Problem } from './invariant';

async function hasLiveReason(ctx: Context, { reason, bookingId, sourceId }: CalendarBlock): Promise<boolean> {
  if (sourceId)
    return sourceId === FILE_SOURCE || (await read(ctx.store.calendarFeeds.doc(sourceId))) !== undefined;
  if (!bookingId) return reason === 'host';
  const [booking, hold] = await readAll([ctx.store.bookings.doc(bookingId), ctx.store.holds.doc(bookingId)]);
  if (!booking) return hold?.state === 'open';
  if (reason === 'host') return booking.timeline.some(({ type }) => type === 'host_cancelled');
  return ['requested', 'confirmed', 'completed'].includes(booking.status);
}

export const calendarsAreSound: Invariant = {
  name: 'nights',
  subjects: idsIn('calendars'),
  async check(ctx, ids) {
    const calendars = await readAll(ids.map((id) => ctx.store.calendars.doc(id)));
    const problems: Problem[] = [];
    for (const [index, id] of ids.entries()) {
      const blocks = calendars[index]?.blocks ?? [];
      const sold = blocks.filter((block) => block.reason === 'booking');
      const reasons = await Promise.all(blocks.map((block) => hasLiveReason(ctx, block)));
      problems.push(
        ...unless(id, {
          night_sold_twice: sold.every((block) =>
            sold.every((other) => other === block || !overlaps(block, other)),
          ),
          block_without_reason: reasons.every(Boolean),
        }),
      );
    }
    return problems;
  },
};

export const bookingsHoldTheirNights: Invariant = {
  name: 'nights',
  subjects: idsIn('bookings'),
  async check(ctx, ids) {
    const bookings = await readExisting(ctx.store.bookings, ids);
    const live = bookings.filter(
      ({ status, endsAt }) => liveStatuses.includes(status) && !hasPassed(endsAt, ctx.now()),
    );
    const calendars = await readAll(live.map(({ listingId }) => ctx.store.calendars.doc(listingId)));
    return live.flatMap(({ id, checkIn, checkOut }, index) => {
      const block = calendars[index]?.blocks.find(
        ({ bookingId, reason }) => bookingId === id && reason === 'booking',
      );
      return unless(id, {
        booking_without_block: block?.startDate === checkIn && block.endDate === checkOut,
      });
    });
  },
};

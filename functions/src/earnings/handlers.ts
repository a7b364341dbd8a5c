import { monthOf, monthsOfYear, nightsBetween, plusDays } from '@domain/dates';
import { bookingsOf } from '../bookings/queries';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { signLink } from '../core/files';
import { readAll } from '../core/store';
import { hostMonthRef } from './hostMonths';

const monthAfter = (month: string) => monthOf(plusDays(`${month}-01`, 31));

export const getHostSummary: Handler<'getHostSummary'> = async (ctx, _, { uid }) => {
  const thisMonth = monthOf(stamp(ctx));
  const months = [thisMonth, monthAfter(thisMonth)];
  const [live, requests, totals] = await Promise.all([
    ctx.store.hostListings.where('hostId', '==', uid).where('status', '==', 'published').count().get(),
    bookingsOf(ctx, 'host', uid, ['requested']).count().get(),
    readAll(months.map((month) => hostMonthRef(ctx, uid, month))),
  ]);
  const liveListings = live.data().count;
  return {
    liveListings,
    requests: requests.data().count,
    months: months.map((month, index) => {
      const bookedNights = totals[index]?.nights ?? 0;
      const offered = liveListings * nightsBetween(`${month}-01`, `${monthAfter(month)}-01`);
      return { month, bookedNights, occupancy: offered ? Math.min(1, bookedNights / offered) : 0 };
    }),
  };
};

export const getEarnings: Handler<'getEarnings'> = async (ctx, { year }, { uid }) => {
  const months = monthsOfYear(year);
  const totals = await readAll(months.map((month) => hostMonthRef(ctx, uid, month)));
  return {
    rows: totals
      .flatMap((total) => Object.values(total?.rows ?? {}))
      .filter((row) => row.expected || row.due || row.paid),
  };
};

export const exportEarnings: Handler<'exportEarnings'> = async (ctx, { year }, host) => ({
  url: await signLink(ctx, host, `/earnings/${year}`),
});

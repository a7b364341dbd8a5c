import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import type { Language } from '@domain/accounts/user';
import type { StayDates } from '@domain/bookings/stayRules';
import type { Instant, StayDate } from '@domain/dates';
import { formatMoney } from '@domain/money/amounts';
import type { Currency } from '@domain/money/currencies';
import { packOf } from './index';

const KM_PER_MILE = 1.609344;

export function formatsFor(language: Language, locale: string) {
  const { countries, currencies, dates } = packOf(language);
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (moment: string | number) =>
      (format ??= new Intl.DateTimeFormat(locale, options)).format(new Date(moment));
  };
  // A stay date parses as midnight UTC and is shown in UTC, so the phone's zone cannot move it.
  const zoneless = (options: Intl.DateTimeFormatOptions) => formatter({ ...options, timeZone: 'UTC' });
  const day = zoneless({ day: 'numeric', month: 'short' });
  const date = zoneless({ day: 'numeric', month: 'short', year: 'numeric' });
  const month = zoneless({ month: 'long', year: 'numeric' });
  const monthLetter = zoneless({ month: 'narrow' });
  const clock = zoneless({ hour: 'numeric', minute: '2-digit' });
  const dayAndTime = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;
  const [thisYear, anotherYear] = [formatter(dayAndTime), formatter({ ...dayAndTime, year: 'numeric' })];
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const ratings = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 2 });

  return {
    language,
    money: (amount: number, currency: Currency, exact = false) =>
      formatMoney(amount, currency, locale, exact),
    number: (value: number) => numbers.format(value),
    rating: (value: number) => ratings.format(value),
    percent: (share: number) => share.toLocaleString(locale, { style: 'percent' }),
    date: (value: StayDate) => date(value),
    fullDate: zoneless({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    weekday: zoneless({ weekday: 'short' }),
    shortStay: ({ checkIn, checkOut }: StayDates) => `${day(checkIn)} – ${day(checkOut)}`,
    stay: ({ checkIn, checkOut }: StayDates) => `${day(checkIn)} – ${date(checkOut)}`,
    month: (value: string) => month(`${value}-01`),
    monthLetter: (value: string) => monthLetter(`${value}-01`),
    hour: (hour: number, minute = 0) => clock(Date.UTC(2000, 0, 1, hour, minute)),
    moment: (moment: Instant) => (isThisYear(moment) ? thisYear : anotherYear)(moment),
    ago: (moment: Instant | number) =>
      formatDistanceStrict(Math.min(+new Date(moment), Date.now() - 1_000), Date.now(), {
        addSuffix: true,
        locale: dates,
      }),
    country: (code: string) => countries[code] ?? code,
    currency: (code: Currency) => currencies[code] ?? code,
    distance: (km: number) =>
      /-(US|GB)\b/.test(locale) ? `${numbers.format(km / KM_PER_MILE)} mi` : `${numbers.format(km)} km`,
  };
}

export type Formats = ReturnType<typeof formatsFor>;

import { z } from 'zod';
import { isStayDate } from '../dates';
import { limits } from '../limits';
import { currencyCodes } from '../money/currencies';

// Control characters, direction overrides and halves of surrogate pairs: none is something a person typed.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u202A-\u202E\p{Cs}]/gu;

const tidy = (value: string) => value.replace(UNPRINTABLE, '').normalize('NFC').trim();

// Normalising a long run of accents takes quadratic time, so text that could never fit is refused as it is.
export const text = (max: number) =>
  z
    .string()
    .overwrite((value) => (value.length > 8 * max ? value : tidy(value)))
    .max(max);
export const requiredText = (max: number) => text(max).min(1);

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,119}$/);
export const requestId = z.uuid().toLowerCase();
export const whole = (min: number, max: number) => z.int().min(min).max(max);
export const amount = z.int().min(0);
export const currency = z.enum(currencyCodes);
export const guests = whole(1, limits.guests);
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email)
  .regex(/@.+\./);

export const stayDate = z
  .string()
  .refine((value) => isStayDate(value) && value >= '2000' && value < '2200', 'dates_invalid');

const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
export const point = z.object({ lat, lng });
export const bounds = z.object({ south: lat, west: lng, north: lat, east: lng });

export const nothing = z.object({});
export const paged = z.object({
  cursor: z
    .string()
    .regex(/^[\w:.+-]{1,40}\|[A-Za-z0-9][\w-]{0,119}$/)
    .nullish(),
});
export const ofListing = z.object({ listingId: id });
export const ofBooking = z.object({ bookingId: id });

import { z } from 'zod';
import type { Person } from '../accounts/user';
import type { Booking } from '../bookings/booking';
import { tripGroupNames } from '../bookings/lifecycle';
import type { DateRange, Instant, StayDate } from '../dates';
import { limits, MEGABYTE } from '../limits';
import type { CalendarBlock, CalendarFeed } from '../listings/calendar';
import { amenities, stayKinds, stayStyles, tipCategories } from '../listings/catalogue';
import type { Draft } from '../listings/draft';
import type { Area, ListingStatus } from '../listings/listing';
import type { Currency, Money } from '../money/currencies';
import type { Earnings } from '../rewards/records';
import { acts, reads, type Page } from './define';
import {
  currency,
  guests,
  id,
  nothing,
  ofListing,
  paged,
  point,
  requiredText,
  stayDate,
  text,
  whole,
} from './fields';

const hour = whole(0, 23);
const typedAmount = z.string().max(limits.typedAmount);
const distinct = <T>(items: T[]) => [...new Set(items)];

/** Hosts write drafts straight to the database, so the server publishes them through this. */
export const draftSchema: z.ZodType<Draft> = z.object({
  kind: z.enum(stayKinds).nullable(),
  style: z.enum(stayStyles).nullable(),
  lgbtqOwned: z.boolean(),
  address: text(limits.address),
  city: text(limits.shortText),
  countryCode: z.string().regex(/^([A-Z]{2})?$/),
  pin: point.nullable(),
  pinConfirmed: z.boolean(),
  maxGuests: guests,
  bedrooms: whole(0, limits.rooms),
  beds: whole(1, limits.rooms),
  bathrooms: whole(0, limits.rooms),
  childrenWelcome: z.boolean(),
  amenities: z.array(z.enum(amenities)).overwrite(distinct),
  photos: z.array(id).max(limits.photos).overwrite(distinct),
  title: text(limits.title),
  description: text(limits.description),
  houseRules: text(limits.notes),
  accessNotes: text(limits.notes),
  arrivalNotes: text(limits.notes),
  registrationNumber: text(limits.name),
  checkInHour: hour,
  checkOutHour: hour,
  tips: z
    .array(
      z.object({ title: text(limits.tipTitle), body: text(limits.tipBody), category: z.enum(tipCategories) }),
    )
    .max(limits.tips),
  currency,
  nightlyPrice: typedAmount,
  cleaningFee: typedAmount,
  taxPercent: typedAmount,
  taxPerGuestNight: typedAmount,
  minNights: whole(1, limits.nights),
  maxNights: whole(1, limits.nights),
  instantBook: z.boolean(),
  noticeDays: whole(0, limits.noticeDays),
  sameDayCutoff: hour,
  holdAddress: z.boolean(),
});

export interface ListingRow {
  id: string;
  status: ListingStatus;
  takenDown: boolean;
  /** Whether it has edits that guests cannot see yet. */
  hasChanges: boolean;
  title: string;
  city: string;
  cover: string | null;
  price: Money | null;
}

export interface HostedStay {
  booking: Booking;
  guest: Person;
}

export interface HostSummary {
  liveListings: number;
  requests: number;
  months: { month: string; bookedNights: number; occupancy: number }[];
}

export interface HostCalendar {
  today: StayDate;
  blocks: CalendarBlock[];
  /** By booking, for the month that was asked for. */
  guestNames: Record<string, string>;
  /** Nights that are booked here and taken on another site too. */
  clashes: DateRange[];
  feeds: CalendarFeed[];
  exportUrl: string | null;
}

export interface EarningsRow extends Earnings {
  month: string;
  listingId: string;
  title: string;
  currency: Currency;
}

const ofYear = z.object({ year: whole(2000, 2199) });

export const hostingOperations = {
  startListing: acts('member', 100, nothing).gives<{ listingId: string }>(),
  openDraft: reads('member', ofListing).gives<{ draft: Draft; status: ListingStatus }>(),
  /** The area that guests will see for a pin. */
  confirmPin: acts('member', 200, z.object({ pin: point, countryCode: z.string().length(2) })).gives<Area>(),
  publishListing: acts('member', 300, ofListing.extend({ acceptPledge: z.boolean().nullish() })).gives(),
  setListingStatus: acts(
    'member',
    500,
    ofListing.extend({ status: z.enum(['published', 'paused', 'removed']) }),
  ).gives(),
  discardChanges: acts('member', 300, ofListing).gives(),
  discardPhoto: acts('member', 600, ofListing.extend({ photoId: id })).gives(),

  getHostSummary: reads('member', nothing).gives<HostSummary>(),
  listMyListings: reads('member', paged).gives<Page<ListingRow>>(),
  listHostedStays: reads('member', paged.extend({ group: z.enum(tripGroupNames) })).gives<
    Page<HostedStay> & { now: Instant }
  >(),
  getEarnings: reads('member', ofYear).gives<{ rows: EarningsRow[] }>(),
  exportEarnings: acts('member', 30, ofYear).gives<{ url: string }>(),

  getCalendar: reads(
    'member',
    ofListing.extend({
      month: z
        .string()
        .regex(/^\d{4}-\d{2}$/)
        .nullish(),
    }),
  ).gives<HostCalendar>(),
  setNights: acts(
    'member',
    1_000,
    ofListing.extend({ startDate: stayDate, endDate: stayDate, blocked: z.boolean() }),
  ).gives(),
  importCalendarFile: acts(
    'member',
    100,
    ofListing.extend({ text: z.string().max(limits.calendarMegabytes * MEGABYTE, 'calendar_too_large') }),
  ).gives(),
  addCalendarFeed: acts('member', 100, ofListing.extend({ url: requiredText(2_000) })).gives(),
  removeCalendarSource: acts('member', 100, ofListing.extend({ sourceId: id })).gives(),
  setCalendarExport: acts('member', 300, ofListing.extend({ enabled: z.boolean() })).gives(),
};

const picture = z.object({
  base64: z.string().max(Math.ceil((limits.photoMegabytes * MEGABYTE) / 3) * 4, 'photo_too_large'),
});

export const mediaOperations = {
  addListingPhoto: acts(
    'member',
    400,
    picture.extend({
      ...ofListing.shape,
      /** The photo that this one will take the place of, as a crop does. */
      replaces: id.nullish(),
    }),
  ).gives<{ photoId: string }>(),
  setProfilePhoto: acts('member', 20, picture).gives(),
  duplicateListing: acts('member', 60, ofListing).gives<{ listingId: string }>(),
};

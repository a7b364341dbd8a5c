import { eraseDeletedAccounts } from './accounts/erasure';
import { sweepHolds } from './bookings/checkout';
import { deliverEvent, sweepEvents } from './bookings/events';
import { completeStays, expireRequests } from './bookings/jobs';
import { sweepPayments } from './bookings/payments';
import { refreshFeeds } from './calendars/imports';
import type { Context } from './core/context';
import { sweepStrayPhotos } from './listings/unusedPhotos';
import { absorbMessage } from './messages/newMessage';
import { absorbReadMark } from './messages/unread';
import { sweepNotices } from './notifications/deliver';
import { remindOfArrivals } from './notifications/policy';
import { reconcile, resumeReconciling } from './reconciliation/reconcile';
import { sweepMarkers } from './search/upkeep';
import { repeatAlerts } from './support/tickets';

interface Job {
  everyMinutes: number;
  run(ctx: Context): Promise<unknown>;
}

export const DAILY = 24 * 60;

/** Each looks for what is overdue rather than what is new, so it catches up after an outage and may run twice. */
export const jobs = {
  sweepHolds: { everyMinutes: 5, run: sweepHolds },
  expireRequests: { everyMinutes: 5, run: expireRequests },
  sweepPayments: { everyMinutes: 5, run: sweepPayments },
  completeStays: { everyMinutes: DAILY, run: completeStays },
  sweepEvents: { everyMinutes: 5, run: sweepEvents },
  refreshFeeds: { everyMinutes: 15, run: refreshFeeds },
  sweepMarkers: { everyMinutes: 5, run: sweepMarkers },
  remindOfArrivals: { everyMinutes: 60, run: remindOfArrivals },
  repeatAlerts: { everyMinutes: 5, run: repeatAlerts },
  sweepNotices: { everyMinutes: 5, run: sweepNotices },
  sweepStrayPhotos: { everyMinutes: DAILY, run: sweepStrayPhotos },
  eraseDeletedAccounts: { everyMinutes: 60, run: eraseDeletedAccounts },
  reconcile: { everyMinutes: DAILY, run: reconcile },
  resumeReconciling: { everyMinutes: 30, run: resumeReconciling },
} satisfies Record<string, Job>;

interface Trigger {
  document: string;
  on: 'created' | 'written';
  run(ctx: Context, ids: Record<string, string>): Promise<unknown>;
}

/** Each reads its document afresh, so it may be delivered twice or out of order. */
export const triggers = {
  onBookingEvent: {
    document: 'bookingEvents/{id}',
    on: 'created',
    run: (ctx, { id = '' }) => deliverEvent(ctx, id),
  },
  onMessage: {
    document: 'threads/{threadId}/messages/{id}',
    on: 'created',
    run: (ctx, { threadId = '', id = '' }) => absorbMessage(ctx, threadId, id),
  },
  onReadMark: {
    document: 'readMarks/{id}',
    on: 'written',
    run: (ctx, { id = '' }) => absorbReadMark(ctx, id),
  },
} satisfies Record<string, Trigger>;

import { z } from 'zod';
import type { Person } from '../accounts/user';
import { limits } from '../limits';
import type { Thread } from '../messages/thread';
import { reportReasons, reportSubjects } from '../support/records';
import { acts, reads, type Page } from './define';
import { id, ofBooking, ofListing, paged, text } from './fields';

export interface ThreadRow extends Pick<
  Thread,
  'id' | 'kind' | 'bookingId' | 'listingId' | 'title' | 'lastMessage'
> {
  other: Person;
  unread: number;
}

export interface ThreadView extends ThreadRow {
  /** Whose read mark to watch. Null for support, a question not yet asked, and a host who is hidden. */
  otherId: string | null;
  blockedByMe: boolean;
  canWrite: boolean;
}

const ofThread = z.object({ threadId: id });
type Opened = { threadId: string };

export const messageOperations = {
  listThreads: reads('member', paged).gives<Page<ThreadRow>>(),
  getThread: reads('member', ofThread).gives<ThreadView>(),
  openBookingThread: acts('member', 300, ofBooking).gives<Opened>(),
  askHost: acts('member', 30, ofListing).gives<Opened>(),
  askSupport: acts(
    'member',
    60,
    z.object({ bookingId: id.nullish(), reason: z.enum(['question', 'unsafe', 'locked_out']) }),
  ).gives<Opened>(),
  setBlocked: acts('member', 60, ofThread.extend({ blocked: z.boolean() })).gives(),
  report: acts(
    'member',
    30,
    z.object({
      subject: z.enum(reportSubjects),
      subjectId: id,
      reason: z.enum(reportReasons),
      details: text(limits.message),
    }),
  ).gives(),
};

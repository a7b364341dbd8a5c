import type { Instant } from '../dates';

export const urgentReasons = ['unsafe', 'locked_out', 'late_host_cancellation'] as const;
export type TicketReason =
  (typeof urgentReasons)[number] | 'question' | 'listing_taken_down' | 'account_suspended';

/** The staff's side of one person's support thread. It has the thread's id. */
export interface Ticket {
  id: string;
  userId: string;
  userName: string;
  status: 'open' | 'resolved';
  urgent: boolean;
  reason: TicketReason;
  bookingIds: string[];
  assigneeId: string | null;
  /** Whether staff wrote last. */
  answered: boolean;
  waitingSince: Instant;
}

export interface TicketNote {
  id: string;
  ticketId: string;
  userId: string;
  staffId: string;
  body: string;
  createdAt: Instant;
}

export const reportSubjects = ['thread', 'listing', 'review', 'booking'] as const;
export const reportReasons = ['discrimination', 'harassment', 'privacy', 'misleading', 'other'] as const;

export interface Report {
  id: string;
  reporterId: string;
  subject: (typeof reportSubjects)[number];
  subjectId: string;
  reason: (typeof reportReasons)[number];
  details: string;
  /** The person complained of, and their words at the time where those are public. */
  accusedId: string;
  excerpt: string;
  listingId: string | null;
  threadId: string | null;
  status: 'open' | 'closed';
  createdAt: Instant;
}

export interface AuditEntry {
  id: string;
  staffId: string;
  action: string;
  /** The ids that the action named. */
  targets: string[];
  details: string;
  /** `started` until the action ends, then `done` or the code it was refused with. */
  outcome: string;
  createdAt: Instant;
}

export interface Finding {
  invariant: 'nights' | 'payments' | 'split' | 'points' | 'ratings' | 'index';
  subjectId: string;
  problem: string;
}

export interface Reconciliation {
  ranAt: Instant;
  total: number;
  /** The first of them. */
  findings: Finding[];
}

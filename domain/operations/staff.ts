import { z } from 'zod';
import type { Access } from '../accounts/user';
import type { Booking } from '../bookings/booking';
import type { Instant } from '../dates';
import { limits } from '../limits';
import type { Money } from '../money/currencies';
import { payoutStatuses, type Payout, type VoucherOffer } from '../rewards/records';
import type { Destination } from '../search/search';
import type { AuditEntry, Reconciliation, Report, TicketNote } from '../support/records';
import { acts, reads, type Page } from './define';
import { currency, id, nothing, ofBooking, ofListing, paged, requestId, requiredText, whole } from './fields';

export interface AccountCard extends Pick<Access, 'status'> {
  id: string;
  name: string;
  maskedEmail: string;
  isHost: boolean;
  createdAt: Instant;
}

export interface BookingFile {
  booking: Booking;
  guest: AccountCard | null;
  host: AccountCard | null;
  /** These two are given once a member has reported the booking or asked for help with it. */
  threadId: string | null;
  arrivalNotes: string | null;
}

export interface MoneyLine extends Money {
  id: string;
  reference: string;
  at: Instant;
}

const staffAct = <Schema extends z.ZodType>(input: Schema) => acts('staff', 1_000, input);
const ofTicket = z.object({ ticketId: id });
const ofUser = z.object({ userId: id });
const reason = requiredText(limits.reason);
const body = requiredText(limits.message);

export const staffOperations = {
  listStaff: reads('staff', nothing).gives<{ staff: { id: string; name: string }[] }>(),
  assignTicket: staffAct(ofTicket.extend({ from: id.nullable(), to: id.nullable() })).gives(),
  resolveTicket: staffAct(ofTicket).gives(),
  addTicketNote: staffAct(ofTicket.extend({ body })).gives(),
  listTicketNotes: reads('staff', paged.extend(ofTicket.shape)).gives<Page<TicketNote>>(),
  writeToMember: staffAct(ofUser.extend({ body, requestId, bookingId: id.nullish() })).gives<{
    ticketId: string;
  }>(),

  // Looking at a person counts as an action, so that it is in the audit log.
  lookUp: staffAct(z.object({ text: requiredText(254) })).gives<{
    found: 'booking' | 'account';
    id: string;
  }>(),
  inspectAccount: staffAct(ofUser).gives<{ account: AccountCard; bookings: Booking[] }>(),
  inspectBooking: staffAct(ofBooking).gives<BookingFile>(),
  cancelAsStaff: staffAct(ofBooking.extend({ reason })).gives(),
  refundAsStaff: staffAct(
    ofBooking.extend({ amount: z.int().min(1), fundedBy: z.enum(['host', 'platform']), reason, requestId }),
  ).gives(),

  listReports: reads('staff', paged).gives<Page<Report>>(),
  closeReport: staffAct(z.object({ reportId: id, reason })).gives(),
  setTakenDown: staffAct(ofListing.extend({ takenDown: z.boolean(), reason })).gives(),
  listTakenDown: reads('staff', paged).gives<Page<{ id: string; title: string }>>(),
  removeReview: staffAct(z.object({ reviewId: id, reason })).gives(),
  setSuspended: staffAct(ofUser.extend({ suspended: z.boolean(), reason })).gives(),

  listPayouts: reads('staff', paged.extend({ status: z.enum(payoutStatuses) })).gives<Page<Payout>>(),
  /** Freezes the amounts of those that are due and gives the file for the bank. */
  exportPayouts: staffAct(z.object({ payoutIds: z.array(id).min(1).max(200) })).gives<{
    csv: string;
    skipped: number;
  }>(),
  markPayoutsPaid: staffAct(z.object({ payoutIds: z.array(id).min(1).max(200) })).gives(),
  listDonations: reads('staff', paged).gives<Page<MoneyLine> & { totals: Money[] }>(),
  listStuckPayments: reads('staff', nothing).gives<{ holds: MoneyLine[]; bookings: MoneyLine[] }>(),
  retryPayment: staffAct(ofBooking).gives(),
  getReconciliation: reads('staff', nothing).gives<{ latest: Reconciliation | null }>(),

  listAllOffers: reads('staff', paged).gives<Page<VoucherOffer>>(),
  createOffer: staffAct(
    z.object({
      partnerName: requiredText(limits.name),
      pointsCost: whole(1, 10_000_000),
      valueMinor: z.int().min(1),
      currency,
    }),
  ).gives<{ offerId: string }>(),
  setOfferActive: staffAct(z.object({ offerId: id, active: z.boolean() })).gives(),
  addVoucherCodes: staffAct(
    z.object({ offerId: id, codes: z.array(requiredText(limits.name)).min(1).max(200) }),
  ).gives<{ added: number }>(),
  listAllDestinations: reads('staff', nothing).gives<{ destinations: Destination[] }>(),
  setFeatured: staffAct(z.object({ destinationId: id, featured: z.boolean() })).gives(),

  listAudit: reads('staff', paged).gives<Page<AuditEntry>>(),
};

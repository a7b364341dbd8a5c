import type { Instant } from '../dates';
import type { Currency, Money } from '../money/currencies';

export interface PointsEntry {
  id: string;
  userId: string;
  delta: number;
  reason: 'earn' | 'earn_bonus' | 'redeem_trip' | 'redeem_voucher' | 'redeem_cash' | 'reversal';
  bookingId: string | null;
  createdAt: Instant;
}

/** An entry as the guest sees it: a tripled award is one line. */
export interface LedgerLine extends PointsEntry {
  tripled: boolean;
}

export interface VoucherOffer {
  id: string;
  partnerName: string;
  pointsCost: number;
  valueMinor: number;
  currency: Currency;
  active: boolean;
  remaining: number;
}

export interface Voucher extends Omit<VoucherOffer, 'active' | 'remaining'> {
  offerId: string;
  code: string;
  status: 'available' | 'issued';
  userId: string | null;
  /** The ledger entry that paid for it. */
  entryId: string | null;
  issuedAt: Instant | null;
}

export const payoutStatuses = ['due', 'exported', 'paid'] as const;

/** Money owed to a host or a guest. A negative amount claims back a share that was refunded after export. */
export interface Payout extends Money {
  id: string;
  userId: string;
  kind: 'host' | 'cashback';
  reference: string;
  status: (typeof payoutStatuses)[number];
  bookingId: string | null;
  createdAt: Instant;
}

export interface Earnings {
  expected: number;
  due: number;
  paid: number;
}

import type { PaymentMethod, PaymentStatus } from '@domain/bookings/booking';
import type { Money } from '@domain/money/currencies';

export interface PaymentRecord extends Money {
  key: string;
  /** `refunded` only once all of it has been. */
  status: PaymentStatus;
  refunded: number;
  descriptor: string;
}

export interface Charge extends Money {
  key: string;
  method: PaymentMethod;
  token: string;
  descriptor: string;
}

/**
 * A card processor. Repeating a call with the same key must change nothing, and each returns the payment as
 * it then stands. A decline is the status `failed`; throwing means that the outcome is unknown.
 */
export interface Payments {
  authorize(charge: Charge): Promise<PaymentRecord>;
  capture(key: string): Promise<PaymentRecord>;
  void(key: string): Promise<PaymentRecord>;
  /** One that is turned down leaves `refunded` as it was, and is asked for again under the same `refundKey`. */
  refund(key: string, refundKey: string, amount: number): Promise<PaymentRecord>;
  lookUp(key: string): Promise<PaymentRecord | null>;
  /** Every payment, a page at a time, for reconciliation. A cursor may be stored and used half an hour later. */
  list(cursor: string | null): Promise<{ records: PaymentRecord[]; next: string | null }>;
}

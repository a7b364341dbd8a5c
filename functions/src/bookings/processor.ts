import { viaAdapter, type Context } from '../core/context';
import type { PaymentRecord } from '../ports/payments';

export const lookUpPayment = (ctx: Context, key: string) =>
  viaAdapter(ctx, 'payments', (payments) => payments.lookUp(key));

export const capturePayment = (ctx: Context, key: string) =>
  viaAdapter(ctx, 'payments', (payments) => payments.capture(key));

export const holdsMoney = (record: PaymentRecord | null): boolean =>
  record?.status === 'authorized' || record?.status === 'captured';

/** Leaves the guest with no charge under this key, or throws. Gives null if the processor has never seen the key. */
export async function undoPayment(ctx: Context, key: string): Promise<PaymentRecord | null> {
  let record = await lookUpPayment(ctx, key);
  if (record?.status === 'authorized')
    record = await viaAdapter(ctx, 'payments', (payments) => payments.void(key));
  if (record?.status === 'captured') {
    const rest = record.amount - record.refunded;
    record = await viaAdapter(ctx, 'payments', (payments) => payments.refund(key, `${key}_undo`, rest));
  }
  if (holdsMoney(record)) throw new Error('The payment could not be undone');
  return record;
}

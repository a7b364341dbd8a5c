import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import type { PaymentRecord, Payments } from '@server/ports/payments';

const PAGE = 200;

interface Stored {
  record: PaymentRecord;
  token: string;
  refundKeys: string[];
}

export function standInPayments(db: Firestore): Payments {
  const payments = db.collection('devPayments');

  const change = (key: string, step: (stored: Stored | undefined) => Stored) =>
    db.runTransaction(async (tx) => {
      const after = step((await tx.get(payments.doc(key))).data() as Stored | undefined);
      tx.set(payments.doc(key), after);
      return after.record;
    });

  const changeKnown = (key: string, step: (stored: Stored) => Stored) =>
    change(key, (stored) => {
      if (!stored) throw new Error('No such payment');
      return step(stored);
    });

  const endAuthorization = (stored: Stored, status: PaymentRecord['status']): Stored =>
    stored.record.status === 'authorized' ? { ...stored, record: { ...stored.record, status } } : stored;

  return {
    authorize({ key, amount, currency, descriptor, token }) {
      const status = token === 'test-ok' || token === 'test-capture-fails' ? 'authorized' : 'failed';
      return change(
        key,
        (stored) =>
          stored ?? {
            record: { key, amount, currency, descriptor, status, refunded: 0 },
            token,
            refundKeys: [],
          },
      );
    },
    capture: (key) =>
      changeKnown(key, (stored) =>
        endAuthorization(stored, stored.token === 'test-ok' ? 'captured' : 'failed'),
      ),
    void: (key) => changeKnown(key, (stored) => endAuthorization(stored, 'voided')),
    refund: (key, refundKey, amount) =>
      changeKnown(key, (stored) => {
        if (stored.refundKeys.includes(refundKey)) return stored;
        const refunded = stored.record.refunded + amount;
        if (stored.record.status !== 'captured' || refunded > stored.record.amount)
          throw new Error('More than was captured');
        const status = refunded === stored.record.amount ? 'refunded' : 'captured';
        return {
          ...stored,
          record: { ...stored.record, refunded, status },
          refundKeys: [...stored.refundKeys, refundKey],
        };
      }),
    lookUp: async (key) => (await payments.doc(key).get()).get('record') ?? null,
    async list(cursor) {
      const ordered = payments.orderBy(FieldPath.documentId()).limit(PAGE);
      const { docs } = await (cursor ? ordered.startAfter(cursor) : ordered).get();
      return { records: docs.map((doc) => doc.get('record')), next: docs[PAGE - 1]?.id ?? null };
    },
  };
}

import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { sumOf } from '@domain/money/amounts';
import type { PointsEntry } from '@domain/rewards/records';
import { stamp, type Context } from '../core/context';

type Posting = Pick<PointsEntry, 'id' | 'reason' | 'delta'>;

/** The only way a balance moves: with the entries that explain it. An id that is posted twice fails the transaction. */
export function postPoints(
  ctx: Context,
  tx: Transaction,
  userId: string,
  bookingId: string | null,
  postings: Posting[],
): void {
  const moving = postings.filter(({ delta }) => delta !== 0);
  // One time for all, so that nothing can sort between an award and its bonus.
  const createdAt = stamp(ctx);
  for (const posting of moving)
    tx.create(ctx.store.pointsEntries.doc(posting.id), {
      ...posting,
      userId,
      bookingId,
      createdAt,
    });
  if (moving.length)
    tx.update(ctx.store.users.doc(userId), {
      pointsBalance: FieldValue.increment(sumOf(moving, ({ delta }) => delta)),
    });
}

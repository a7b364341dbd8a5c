import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import { totalsByCurrency } from '@domain/money/amounts';
import { settle } from '@domain/money/refunds';
import { bookingsOf, roles } from '../bookings/queries';
import { copyFor } from '../bookings/views';
import type { Handler } from '../core/callers';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { need, readQuery } from '../core/store';
import { addressRef } from './accounts';
import { closeAccount, unpaidPayouts } from './erasure';

async function blockingStays(ctx: Context, uid: string, tx?: Transaction) {
  const inRole = roles.map((role) =>
    bookingsOf(ctx, role, uid, ['confirmed']).where('endsAt', '>', stamp(ctx)).limit(limits.page),
  );
  const bookings = (await Promise.all(inRole.map((query) => readQuery(query, tx)))).flat();
  return bookings.map((booking) => copyFor(booking, uid));
}

export const previewDeletion: Handler<'previewDeletion'> = async (ctx, _, { uid }) => {
  const [blocking, user, unpaid, ended] = await Promise.all([
    blockingStays(ctx, uid),
    need(ctx.store.users.doc(uid)),
    readQuery(unpaidPayouts(ctx, uid)),
    readQuery(bookingsOf(ctx, 'host', uid, ['confirmed']).where('endsAt', '<=', stamp(ctx))),
  ]);
  const soonDue = ended.map((booking) => ({ amount: settle(booking).hostShare, currency: booking.currency }));
  return { blocking, points: user.pointsBalance, unpaid: totalsByCurrency([...unpaid, ...soonDue]) };
};

export const deleteAccount: Handler<'deleteAccount'> = async (ctx, _, { uid }) => {
  await ctx.db.runTransaction(async (tx) => {
    const user = await need(ctx.store.users.doc(uid), tx);
    const bookings = await blockingStays(ctx, uid, tx);
    if (bookings.length) refuse('deletion_blocked', { bookings });
    tx.update(ctx.store.access.doc(uid), { status: 'deleted', staff: false });
    tx.update(ctx.store.users.doc(uid), { deletionRequestedAt: stamp(ctx) });
    tx.delete(addressRef(ctx, user.email));
  });
  await attempt('closing an account', () => closeAccount(ctx, uid));
};

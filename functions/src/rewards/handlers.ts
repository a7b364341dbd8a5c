import { awardFor } from '@domain/bookings/booking';
import { refuse } from '@domain/errors';
import { CASHBACK_MINIMUM, worthOfPoints } from '@domain/money/points';
import type { Voucher } from '@domain/rewards/records';
import { pageOfGroup } from '../bookings/queries';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { derivedId } from '../core/ids';
import { pageOf } from '../core/paging';
import { need, readAll, readQuery } from '../core/store';
import { donationsOf, donationsOfAll } from '../earnings/donations';
import { newPayout } from '../earnings/payouts';
import { postPoints } from './ledger';

export const getRewards: Handler<'getRewards'> = async (ctx, _, { uid }) => {
  const [user, upcoming, givenByMe, givenByAll] = await Promise.all([
    need(ctx.store.users.doc(uid)),
    pageOfGroup(ctx, 'guest', uid, 'upcoming'),
    donationsOf(ctx, [uid]),
    donationsOfAll(ctx),
  ]);
  const toCome = upcoming.items.map((booking) => ({
    bookingId: booking.id,
    points: awardFor(booking).total,
  }));
  return { balance: user.pointsBalance, toCome, givenByMe, givenByAll };
};

export const listPoints: Handler<'listPoints'> = async (ctx, { cursor }, { uid }) => {
  const { pointsEntries } = ctx.store;
  const { items, next } = await pageOf(pointsEntries.where('userId', '==', uid), 'createdAt', cursor);
  // A bonus sorts just before its award, so only the first award of a page can have been parted from it.
  const parted =
    cursor && items[0]?.reason === 'earn' ? await readAll([pointsEntries.doc(`${items[0].id}_bonus`)]) : [];
  const lines = items
    .filter((entry) => entry.reason !== 'earn_bonus')
    .map((entry) => {
      const bonus = [...items, ...parted].find((other) => other?.id === `${entry.id}_bonus`);
      return { ...entry, delta: entry.delta + (bonus?.delta ?? 0), tripled: bonus !== undefined };
    });
  return { items: lines, next };
};

export const listVoucherOffers: Handler<'listVoucherOffers'> = (ctx, { cursor }) =>
  pageOf(ctx.store.voucherOffers.where('active', '==', true), 'createdAt', cursor);

export const listMyVouchers: Handler<'listMyVouchers'> = (ctx, { cursor }, { uid }) =>
  pageOf(ctx.store.vouchers.where('userId', '==', uid), 'issuedAt', cursor);

export const listMyCashback: Handler<'listMyCashback'> = (ctx, { cursor }, { uid }) =>
  pageOf(ctx.store.payouts.where('userId', '==', uid).where('kind', '==', 'cashback'), 'createdAt', cursor);

export const redeemVoucher: Handler<'redeemVoucher'> = (ctx, { offerId, requestId }, { uid }) =>
  ctx.db.runTransaction(async (tx) => {
    const { vouchers, voucherOffers, users } = ctx.store;
    const entryId = derivedId('voucher', uid, requestId);
    const [user, offer] = await readAll([users.doc(uid), voucherOffers.doc(offerId)], tx);
    const [earlier] = await readQuery(vouchers.where('entryId', '==', entryId), tx);
    if (earlier) return earlier.offerId === offerId ? { voucher: earlier } : refuse('request_reused');

    if (!offer || !user) refuse('not_found');
    const [free] = await readQuery(
      vouchers.where('offerId', '==', offerId).where('status', '==', 'available').limit(1),
      tx,
    );
    if (!offer.active || !free) refuse('voucher_sold_out');
    if (user.pointsBalance < offer.pointsCost) refuse('points_too_few');

    const voucher: Voucher = { ...free, status: 'issued', userId: uid, entryId, issuedAt: stamp(ctx) };
    tx.set(vouchers.doc(voucher.id), voucher).update(voucherOffers.doc(offerId), {
      remaining: offer.remaining - 1,
    });
    postPoints(ctx, tx, uid, null, [{ id: entryId, reason: 'redeem_voucher', delta: -offer.pointsCost }]);
    return { voucher };
  });

export const redeemCashback: Handler<'redeemCashback'> = (ctx, { points, requestId }, { uid }) =>
  ctx.db.runTransaction(async (tx) => {
    const { payouts, pointsEntries, users, payoutDetails } = ctx.store;
    const id = derivedId('cashback', uid, requestId);
    const [earlier, spent, user, details] = await readAll(
      [payouts.doc(id), pointsEntries.doc(id), users.doc(uid), payoutDetails.doc(uid)],
      tx,
    );
    if (earlier) return spent?.delta === -points ? { payout: earlier } : refuse('request_reused');

    if (points < CASHBACK_MINIMUM) refuse('cashback_too_small', { minimum: CASHBACK_MINIMUM });
    if (!user || user.pointsBalance < points) refuse('points_too_few');
    if (!details) refuse('payout_details_missing');

    const { currency } = details;
    const payout = newPayout(ctx, {
      id,
      userId: uid,
      kind: 'cashback',
      bookingId: null,
      currency,
      amount: worthOfPoints(points, currency),
    });
    tx.create(payouts.doc(id), payout);
    postPoints(ctx, tx, uid, null, [{ id, reason: 'redeem_cash', delta: -points }]);
    return { payout };
  });

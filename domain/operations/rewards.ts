import { z } from 'zod';
import type { Money } from '../money/currencies';
import type { LedgerLine, Payout, Voucher, VoucherOffer } from '../rewards/records';
import { acts, reads, type Page } from './define';
import { id, nothing, paged, requestId, whole } from './fields';

export interface RewardsSummary {
  balance: number;
  /** For the next page of stays, soonest first. */
  toCome: { bookingId: string; points: number }[];
  givenByMe: Money[];
  givenByAll: Money[];
}

export const rewardOperations = {
  getRewards: reads('member', nothing).gives<RewardsSummary>(),
  listPoints: reads('member', paged).gives<Page<LedgerLine>>(),
  listVoucherOffers: reads('member', paged).gives<Page<VoucherOffer>>(),
  listMyVouchers: reads('member', paged).gives<Page<Voucher>>(),
  listMyCashback: reads('member', paged).gives<Page<Payout>>(),
  redeemVoucher: acts('member', 60, z.object({ offerId: id, requestId })).gives<{ voucher: Voucher }>(),
  redeemCashback: acts('member', 60, z.object({ points: whole(0, 10_000_000), requestId })).gives<{
    payout: Payout;
  }>(),
};

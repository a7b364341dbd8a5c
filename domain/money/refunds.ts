import { half, sumOf } from './amounts';
import { hostShareOf, type Quote } from './quote';

/** What goes back to the guest, and out of whose pocket. */
export interface RefundSplit {
  /** To the card. */
  amount: number;
  points: number;
  /** What those points had taken off the price. */
  pointsWorth: number;
  fromHost: number;
  fromPlatform: number;
}

export type Funder = 'host' | 'platform';
type Paid = Quote & { refunds: readonly RefundSplit[] };

const given = (paid: Paid, part: keyof RefundSplit) => sumOf(paid.refunds, (refund) => refund[part]);

export const refundable = (paid: Paid): number => paid.total - given(paid, 'amount');

/** Where a captured payment ends up. Each part is worked out on its own, so that their sum is a real check. */
export function settle(paid: Paid) {
  const donation = refundable(paid) === 0 ? 0 : paid.ngoAmount;
  const discountKept = paid.pointsDiscount - given(paid, 'pointsWorth');
  return {
    refunded: given(paid, 'amount'),
    hostShare: hostShareOf(paid) - given(paid, 'fromHost'),
    donation,
    platformPart: paid.serviceFee - given(paid, 'fromPlatform') - donation - discountKept,
  };
}

function split(
  paid: Paid,
  wanted: Pick<RefundSplit, 'amount' | 'points' | 'pointsWorth'>,
  funder: Funder,
): RefundSplit {
  const amount = Math.min(wanted.amount, refundable(paid));
  const points = Math.min(wanted.points, paid.pointsRedeemed - given(paid, 'points'));
  const pointsWorth = Math.min(wanted.pointsWorth, paid.pointsDiscount - given(paid, 'pointsWorth'));
  const fromHost = funder === 'host' ? Math.min(amount + pointsWorth, settle(paid).hostShare) : 0;
  return { amount, points, pointsWorth, fromHost, fromPlatform: amount + pointsWorth - fromHost };
}

/** Everything that has not gone back yet. */
export const fullRefund = (paid: Paid, funder: Funder = 'host'): RefundSplit =>
  split(paid, { amount: paid.total, points: paid.pointsRedeemed, pointsWorth: paid.pointsDiscount }, funder);

/** Half the subtotal and nothing else, split between card and points as the subtotal was paid. */
export function lateRefund(paid: Paid): RefundSplit {
  const pointsWorth = half(paid.pointsDiscount);
  return split(
    paid,
    { amount: half(paid.subtotal) - pointsWorth, points: half(paid.pointsRedeemed), pointsWorth },
    'host',
  );
}

/** An amount that support chose. The points come back with the last of the money. */
export const chosenRefund = (paid: Paid, amount: number, funder: Funder): RefundSplit =>
  amount >= refundable(paid)
    ? fullRefund(paid, funder)
    : split(paid, { amount, points: 0, pointsWorth: 0 }, funder);

/** The same refunds, taken from the host's share for as long as it lasts, whoever funded them at first. */
export function fundedByHost<Refund extends RefundSplit>(quote: Quote, refunds: readonly Refund[]): Refund[] {
  return refunds.reduce<Refund[]>(
    (earlier, refund) => [
      ...earlier,
      { ...refund, ...split({ ...quote, refunds: earlier }, refund, 'host') },
    ],
    [],
  );
}

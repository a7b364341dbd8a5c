import type { StayKind } from '../listings/catalogue';
import { pointUnitOf, type Currency } from './currencies';

const POINTS_PER_UNIT = 100;
const TRIPLED_KINDS: readonly StayKind[] = ['entire', 'villa', 'hotel_room'];
export const CASHBACK_MINIMUM = 5_000;

export function pointsEarned(subtotal: number, currency: Currency, kind: StayKind) {
  const base = Math.floor(subtotal / pointUnitOf(currency));
  const bonus = TRIPLED_KINDS.includes(kind) ? 2 * base : 0;
  return { base, bonus, total: base + bonus };
}

export const worthOfPoints = (points: number, currency: Currency): number =>
  Math.floor((points * pointUnitOf(currency)) / POINTS_PER_UNIT);

/** The most that a balance may take off a stay (half its subtotal), for the fewest points that buy it. */
export function tripRedemption(balance: number, subtotal: number, currency: Currency) {
  const pointsFor = (amount: number) => (amount * POINTS_PER_UNIT) / pointUnitOf(currency);
  const usable = Math.max(0, Math.min(balance, Math.floor(pointsFor(Math.floor(subtotal / 2)))));
  const pointsDiscount = worthOfPoints(usable, currency);
  return { pointsRedeemed: Math.ceil(pointsFor(pointsDiscount)), pointsDiscount };
}

import { shareOf } from './amounts';
import type { Currency } from './currencies';
import { tripRedemption } from './points';

const SERVICE_FEE_BASIS_POINTS = 1_200;
const DONATION_BASIS_POINTS = 1_000;

/** What the bank statement and the invoice say, in every language. */
export const NEUTRAL_DESCRIPTOR = 'Travel accommodation';

export interface Pricing {
  currency: Currency;
  nightlyPrice: number;
  cleaningFee: number;
  /** Tax on the subtotal, in hundredths of a percent. */
  taxBasisPoints: number;
  taxPerGuestNight: number;
}

export interface Quote {
  currency: Currency;
  nightlyPrice: number;
  nights: number;
  subtotal: number;
  cleaningFee: number;
  serviceFee: number;
  taxes: number;
  pointsRedeemed: number;
  pointsDiscount: number;
  total: number;
  /** Comes out of the service fee, not on top of it. */
  ngoAmount: number;
}

/** The one calculation behind cards, the listing, checkout, the charge and the invoice. */
export function makeQuote(pricing: Pricing, nights: number, guests: number, pointsOffered = 0): Quote {
  const { currency, nightlyPrice, cleaningFee } = pricing;
  const subtotal = nightlyPrice * nights;
  const serviceFee = shareOf(subtotal, SERVICE_FEE_BASIS_POINTS);
  const taxes = shareOf(subtotal, pricing.taxBasisPoints) + pricing.taxPerGuestNight * guests * nights;
  const redemption = tripRedemption(pointsOffered, subtotal, currency);
  return {
    currency,
    nightlyPrice,
    nights,
    subtotal,
    cleaningFee,
    serviceFee,
    taxes,
    ...redemption,
    total: subtotal + cleaningFee + serviceFee + taxes - redemption.pointsDiscount,
    ngoAmount: shareOf(serviceFee, DONATION_BASIS_POINTS),
  };
}

export const hostShareOf = (quote: Quote): number => quote.subtotal + quote.cleaningFee + quote.taxes;

export interface PriceLine {
  item: 'nights' | 'cleaningFee' | 'serviceFee' | 'taxes' | 'pointsDiscount' | 'refund';
  amount: number;
}

export function linesOf(quote: Quote): PriceLine[] {
  const lines: PriceLine[] = [
    { item: 'nights', amount: quote.subtotal },
    { item: 'cleaningFee', amount: quote.cleaningFee },
    { item: 'serviceFee', amount: quote.serviceFee },
    { item: 'taxes', amount: quote.taxes },
  ];
  return quote.pointsDiscount ? [...lines, { item: 'pointsDiscount', amount: -quote.pointsDiscount }] : lines;
}

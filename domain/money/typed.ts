import { currencyCodes } from './currencies';

export type TypedAmount =
  { amount: number; fault?: undefined } | { fault: 'amount_unreadable' | 'amount_ambiguous' };

const UNREADABLE = { fault: 'amount_unreadable' } as const;
// No other word may be passed over: "80 mil" is not 80.
const SIGN = String.raw`(?:[A-Z]{0,2}\$|[€£¥₹฿₩₪₫₱₺%]|${currencyCodes.join('|')}|Rp|R|kr|zł|円)`;
const FIGURE = new RegExp(String.raw`^${SIGN}?\s*([\d.,'’ ]*\d)(?:[.,][-–]?)?\s*(?![KM]\$)${SIGN}?$`, 'i');
// Thousands, or the lakhs of India, set off by one kind of mark.
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

/** Reads a figure as people type it, into a whole number with `exponent` implied decimals. */
export function readAmount(text: string, exponent: number): TypedAmount {
  const figure = FIGURE.exec(text.normalize('NFKC').trim())?.[1]?.replace(/’/g, "'");
  if (!figure) return UNREADABLE;

  let whole = figure;
  let decimals = '';
  const [, before = '', mark, after = ''] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];
  if (mark && !before.includes(mark)) {
    const couldBeThousands = after.length === 3 && /^[1-9]\d*$/.test(before);
    const usualDecimals = exponent === 3 && mark === '.';
    if (couldBeThousands && exponent > 0 && !usualDecimals) return { fault: 'amount_ambiguous' };
    if (!couldBeThousands || usualDecimals) [whole, decimals] = [before, after.replace(/0+$/, '')];
  }
  if (!WHOLE_PART.test(whole) || decimals.length > exponent) return UNREADABLE;

  const amount = Number(whole.replace(/\D/g, '') + decimals.padEnd(exponent, '0'));
  return Number.isSafeInteger(amount) ? { amount } : UNREADABLE;
}

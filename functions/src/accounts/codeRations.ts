import type { Transaction } from 'firebase-admin/firestore';
import { DAY } from '@domain/dates';
import { refuse } from '@domain/errors';
import type { Context } from '../core/context';
import { counterOf, countUse, limitRate } from '../core/rateLimit';
import { readAll } from '../core/store';

const CODES_AN_HOUR = 15;
// What an address can take in a day: the first bounds a flood, and the second a patient guesser's odds.
const CODES_A_DAY = 600;
const WRONG_TRIES_A_DAY = 300;
// One asker gets only a share of either, so a stranger who spends theirs does not shut the owner out.
const SHARES = 20;

/** One home can hold hundreds of IPv6 networks, all within one /48. */
const siteOf = (network: string) => network.split(':', 3).join(':');

const rationsOf = (perDay: number, address: string, asker: string) => [
  { perDay: perDay / SHARES, subject: [address, siteOf(asker)] },
  { perDay, subject: [address] },
];

/** Refuses once the day's wrong tries are spent, and otherwise gives the counters that one more would add to. */
export async function wrongTryCounters(ctx: Context, address: string, asker: string, tx?: Transaction) {
  const counters = rationsOf(WRONG_TRIES_A_DAY, address, asker).map(({ perDay, subject }) => ({
    perDay,
    ...counterOf(ctx, DAY, 'wrong codes', ...subject),
  }));
  const spent = await readAll(
    counters.map(({ ref }) => ref),
    tx,
  );
  const full = counters.find(({ perDay }, index) => (spent[index]?.count ?? 0) >= perDay);
  return full ? refuse('too_many_codes', { perDay: full.perDay }) : counters;
}

/** The asker's own limits come first, so that asking on past them takes nothing more from the address. */
export async function rationCode(ctx: Context, address: string, asker: string): Promise<void> {
  await wrongTryCounters(ctx, address, asker);
  await limitRate(ctx, CODES_AN_HOUR, 'codes', address, asker);
  for (const { perDay, subject } of rationsOf(CODES_A_DAY, address, asker)) {
    if ((await countUse(ctx, DAY, 'codes', ...subject)) > perDay) refuse('too_many_codes', { perDay });
  }
}

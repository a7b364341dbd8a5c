import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@domain/errors';
import { distanceKm, type Point } from '@domain/geo';
import { needsProtection } from '@domain/laws';
import { spotFor } from '@domain/listings/area';
import type { Area } from '@domain/listings/listing';
import type { Context } from '../core/context';
import { read } from '../core/store';
import { gazetteerOf } from '../places/loaded';

const FURTHEST_FROM_A_TOWN_KM = 150;
const BORDER_DOUBT_KM = 5;
const RANDOM_STEPS = 2 ** 32;

export async function timeZoneAt({ lat, lng }: Point): Promise<string> {
  const { default: lookUp } = await import('@photostructure/tz-lookup');
  return lookUp(lat, lng);
}

/** The country decides how a listing is protected, so it has to agree with the pin. */
export function checkCountry(ctx: Context, pin: Point, countryCode: string): void {
  const towns = gazetteerOf(ctx).townsNear(pin, FURTHEST_FROM_A_TOWN_KM);
  const kmToNearest = (isIn: (code: string) => boolean) =>
    towns.reduce((km, town) => (isIn(town.countryCode) ? Math.min(km, distanceKm(pin, town)) : km), Infinity);
  const named = kmToNearest((code) => code === countryCode);
  // The gazetteer has towns and no borders, so a neighbour gets the benefit of the doubt unless protection is at stake.
  const losesProtection =
    !needsProtection(countryCode) && named > 3 * kmToNearest(needsProtection) + BORDER_DOUBT_KM;
  if (named === Infinity || losesProtection) refuse('pin_elsewhere');
}

/** Reads and may write, so it comes after a transaction's other reads. */
export async function areaFor(ctx: Context, tx: Transaction, hostId: string, pin: Point): Promise<Area> {
  const ref = ctx.store.pinSpots.doc(hostId);
  const spots = (await read(ref, tx))?.spots ?? [];
  const spot = spotFor(pin, spots, () => randomInt(RANDOM_STEPS) / RANDOM_STEPS);
  if (!spots.includes(spot)) tx.set(ref, { spots: [...spots, spot] });
  return { approxLat: spot.approxLat, approxLng: spot.approxLng };
}

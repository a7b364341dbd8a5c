import type { Area } from '@server/places/asset';
import { toKey } from '@server/places/words';
import { americas } from './americas';
import { asiaPacific } from './asiaPacific';
import { europe } from './europe';

/**
 * The data gives only the codes of regions. These tables name them, by country and GeoNames code: first
 * the name to show, then other names, and abbreviations in capitals.
 */
const REGIONS: Record<string, Record<string, string>> = { ...americas, ...asiaPacific, ...europe };

const ABBREVIATION = /^[A-Z]+$/;

export function regionArea(countryCode: string, regionCode: string): Area {
  const names = REGIONS[countryCode]?.[regionCode]?.split(', ') ?? [];
  return {
    countryCode,
    region: names[0] ?? null,
    names: names.filter((name) => !ABBREVIATION.test(name)).map(toKey),
    codes: names.filter((name) => ABBREVIATION.test(name)).map(toKey),
  };
}

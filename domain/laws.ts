/**
 * Laws that affect our guests and hosts, by ISO 3166 code. The table is second-hand and model-compiled;
 * docs/credits.md names its sources. A country that is missing here is not thereby safe.
 */
export const LAWS_AS_OF = '2026-06';

const codes = (list: string) => new Set(list.trim().split(/\s+/));

// Gravest first: a country gets the first notice that lists it.
const notices = {
  death_penalty: codes('AE AF BN IR MR NG PK QA SA SO UG YE'),
  criminalised: codes(`
    BD BF BI CM DZ EH ER ET GD GH GM GN GY IQ JM KE KI KM KN KW LB LK LR LY MA ML MM
    MV MW MY NE OM PG SB SD SL SN SS SY SZ TD TG TM TN TO TT TV TZ UZ VC WS ZM ZW`),
  in_practice: codes('EG ID'),
  in_regions: codes('PS'),
  expression: codes('AR AZ BG BH BR BY CD CI CN DJ GE HK HU JO KG KP KZ MD PE PL PY RU SG SV TJ TR US VA'),
};

export type LawNotice = keyof typeof notices;

export const lawNoticeFor = (countryCode: string): LawNotice | null =>
  (Object.keys(notices) as LawNotice[]).find((notice) => notices[notice].has(countryCode)) ?? null;

/** Where same-sex relations are punished, a listing hides its host and lets them vet every guest. */
export function needsProtection(countryCode: string): boolean {
  const notice = lawNoticeFor(countryCode);
  return notice !== null && notice !== 'expression';
}

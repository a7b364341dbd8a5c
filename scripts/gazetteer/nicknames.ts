import type { Entry } from './entry';

/**
 * Names by which most travellers mean one place, though the data lacks them or ranks another place first.
 * The place is given by its name, region code and country.
 */
const NICKNAMES: Record<string, string[]> = {
  'Buenos Aires 07 AR': ['CABA', 'Capital Federal'],
  'Gran Canaria 53 ES': ['Grande Canarie'],
  'Los Angeles CA US': ['LA'],
  'New York NY US': ['NYC'],
  'Nice 93 FR': ['Niza'],
  'Provincetown MA US': ['P-town'],
  'San Francisco CA US': ['SF'],
  'Valencia 60 ES': ['Valencia'],
  'Washington DC US': ['DC'],
  'West Hollywood CA US': ['WeHo'],
};

export const nicknamesOf = ({ name, regionCode, countryCode }: Entry): string[] =>
  NICKNAMES[`${name} ${regionCode} ${countryCode}`] ?? [];

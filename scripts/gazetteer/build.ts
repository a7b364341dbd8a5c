import { destinations } from '../../content/destinations';
import { countryEntry, leaveNamesTo } from './countries';
import { withDestinations } from './destinations';
import { groupBy } from './entry';
import { readGeoNames } from './geonames';
import { localityEntries } from './localities/localities';
import { pack } from './pack';
import { regionEntries } from './regions/regions';
import { townEntries } from './towns';

/** Packs the world's places and our destinations into the asset that `openGazetteer` reads. */
export async function buildGazetteer(): Promise<Buffer> {
  const towns = townEntries(await readGeoNames());
  const byCountry = groupBy(towns, 'countryCode');
  const countries = [...byCountry].map(([countryCode, own]) => countryEntry(countryCode, own));
  const regions = [...byCountry].flatMap(([countryCode, own]) => regionEntries(countryCode, own));
  const settlements = withDestinations(towns, destinations);
  leaveNamesTo(countries, settlements);
  return pack([...settlements, ...countries, ...regions, ...localityEntries(byCountry)]);
}

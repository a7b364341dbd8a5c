import { destinations } from '../../content/destinations';
import { countryEntries } from './countries';
import { withDestinations } from './destinations';
import { readGeoNames } from './geonames';
import { pack } from './pack';
import { townEntries } from './towns';

/** Packs the world's towns, its countries and our destinations into the asset that `openGazetteer` reads. */
export async function buildGazetteer(): Promise<Buffer> {
  const towns = townEntries(await readGeoNames());
  return pack([...withDestinations(towns, destinations), ...countryEntries(towns)]);
}

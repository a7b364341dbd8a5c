/**
 * Circles that go by a name, by country. The name to show comes first, then other names. They are
 * model-made, and near enough to search by.
 */
export type LocalityTable = Record<string, [names: string, lat: number, lng: number, radiusKm: number][]>;

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { distanceKm } from '@domain/geo';
import { destinations } from '../../../content/destinations';
import { buildGazetteer } from '../../../scripts/gazetteer/build';
import { openGazetteer, type Gazetteer } from './gazetteer';

const BERLIN = { lat: 52.52, lng: 13.405 };

let bytes: Buffer;
let gazetteer: Gazetteer;

beforeAll(async () => {
  bytes = await buildGazetteer();
  gazetteer = openGazetteer(bytes);
});

const captions = (places) => places.map(({ name, countryCode }) => `${name} ${countryCode}`);
const first = (text: string) => gazetteer.findPlaces(text)[0];

describe('openGazetteer', () => {
  it('reads bytes that start at an odd offset', () => {
    const shifted = Buffer.concat([Buffer.alloc(1), bytes]).subarray(1);
    expect(openGazetteer(shifted).findPlaces('ber')).toEqual(gazetteer.findPlaces('ber'));
  });

  it('refuses another file and a truncated one', () => {
    expect(() => openGazetteer(Buffer.from('{}'))).toThrow('not a gazetteer');
    expect(() => openGazetteer(bytes.subarray(0, -100))).toThrow('cut short');
  });
});

describe('findPlaces', () => {
  it.each([
    ['tromso', 'Tromsø NO'],
    ['lodz', 'Łódź PL'],
    ['SAO PAULO', 'São Paulo BR'],
    ['münchen', 'Munich DE'],
    ['Paris, Texas', 'Paris US'],
    ['paris tx usa', 'Paris US'],
    ['Paris', 'Paris FR'],
    ['ber', 'Berlin DE'],
    ['東京', 'Tokyo JP'],
    ['Londres', 'London GB'],
    ['Köln', 'Cologne DE'],
    ['Cologne', 'Cologne DE'],
    ['saint louis', 'St. Louis US'],
    ['st etienne', 'Saint-Étienne FR'],
    ['newyork', 'New York US'],
    ['san fr', 'San Francisco US'],
    ['london ont', 'London CA'],
    ['cordoba españa', 'Córdoba ES'],
    ['kreuzberg berlin', 'Kreuzberg DE'],
    ['vegas', 'Las Vegas US'],
    ['barcelnoa', 'Barcelona ES'],
    ['amsterdm', 'Amsterdam NL'],
    ['Pariss, Texas', 'Paris US'],
    ['USA', 'United States US'],
    ['uk', 'United Kingdom GB'],
    ['Allemagne', 'Germany DE'],
    ['日本', 'Japan JP'],
    ['Mexiko', 'Mexico MX'],
    ['República Checa', 'Czechia CZ'],
    ['Toskana', 'Tuscany IT'],
    ['Écosse', 'Scotland GB'],
    ['California', 'California US'],
    ['New York State', 'New York State US'],
    ['Wien', 'Vienna AT'],
    ['Genf', 'Genève CH'],
    ['Majorque', 'Mallorca ES'],
    ['Rhodes', 'Rhodes GR'],
    ['Côte d’Azur', 'French Riviera FR'],
    ['Lagos Algarve', 'Lagos PT'],
    ['Vancouver, Washington', 'Vancouver US'],
    ['Shibuya', 'Shibuya JP'],
    ['渋谷', 'Shibuya JP'],
    ['soho', 'Soho GB'],
    ['soho new york', 'SoHo US'],
    ['the Castro', 'Castro US'],
    ['Paris Marais', 'Le Marais FR'],
    ['Palermo', 'Palermo IT'],
    ['Valencia', 'Valencia ES'],
    ['LA', 'Los Angeles US'],
    ['Grande Canarie', 'Gran Canaria ES'],
    ['die Schweiz', 'Switzerland CH'],
    ['Berlin city centre', 'Berlin DE'],
    ['75011 Paris', 'Paris FR'],
    ['La Paz', 'La Paz BO'],
    ['Spain Barcelona', 'Barcelona ES'],
    ['Barcelnoa Spain', 'Barcelona ES'],
    ['Paris, Texsa', 'Paris US'],
    ['Tornto', 'Toronto CA'],
    ['Provinstown', 'Provincetown US'],
    ['hotel in Lisbon', 'Lisbon PT'],
  ])('puts the obvious answer to %j first', (text, caption) => {
    expect(captions(gazetteer.findPlaces(text))[0]).toBe(caption);
  });

  it.each(['Qwxzvbnm', 'Zzyzzx Qqq'])('makes no wild guess at %j', (text) => {
    expect(gazetteer.findPlaces(text)).toEqual([]);
  });

  it('leaves out places that match only by a nickname', () => {
    expect(captions(gazetteer.findPlaces('venice'))).not.toContain('Dayton US');
  });

  it('offers every destination once, in place of its town', () => {
    for (const destination of destinations) {
      const twins = gazetteer
        .findPlaces(destination.name)
        .filter(
          (place) =>
            place.name === destination.name &&
            place.kind !== 'country' &&
            distanceKm(place, destination) < 30,
        );
      expect(
        twins.map(({ kind }) => kind),
        destination.name,
      ).toEqual(['destination']);
    }
  });

  it('sizes a town by its people', () => {
    expect([first('Hallstatt').radiusKm, first('Shanghai').radiusKm]).toEqual([8, 30]);
  });

  it('keeps the search for a district inside its city', () => {
    expect(first('Schöneberg')).toMatchObject({ region: 'Berlin', radiusKm: 4 });
    expect(first('Chueca')).toMatchObject({ region: 'Madrid', radiusKm: 2 });
  });

  it.each([
    ['Mallorca', ['Andratx', 'Capdepera', 'Pollença'], 'Ciutadella'],
    ['Tuscany', ['Carrara', 'Grosseto'], 'Rome'],
    ['USA', ['Seattle', 'Miami', 'Boston'], 'Honolulu'],
    ['Portugal', ['Porto', 'Faro, Portugal'], 'Ponta Delgada'],
    ['Fiji', ['Suva', 'Labasa'], 'Auckland'],
  ])('covers the main territory of %s', (name, inside, outside) => {
    const country = first(name);
    const covered = [...inside, outside].filter(
      (town) => distanceKm(country, first(town)) <= country.radiusKm,
    );
    expect(covered).toEqual(inside);
  });
});

describe('geocode', () => {
  it.each([
    ['12 London Road, Brighton, UK', 'Brighton GB'],
    ['12 London Road Brighton BN1 4JA', 'Brighton GB'],
    ['Berliner Str. 5, 80805 München', 'Munich DE'],
    ['München Berliner Str. 5', 'Munich DE'],
    ['Germany, Berlin, Torstraße 5', 'Berlin DE'],
    ['3 George St, Perth PH1 5JY', 'Perth GB'],
    ['10115 Berlin Torstraße 5 Hinterhaus', 'Berlin DE'],
    ['Keizersgracht 12, 1015 NY Amsterdam', 'Amsterdam NL'],
    ['Rue de Paris 3 Lyon', 'Lyon FR'],
    ['3 rue Victor Hugo Lyon', 'Lyon FR'],
    ['12 rue des Archives Paris 4e', 'Paris FR'],
    ['53 Christopher St, NYC', 'New York US'],
    ['Honduras 4800, Palermo, CABA', 'Buenos Aires AR'],
    ['Oia 847 02, Santorini, Greece', 'Oía GR'],
    ['Rua Direita 5, Lagos, Algarve', 'Lagos PT'],
    ['4 Hartford St, Castro, San Francisco', 'San Francisco US'],
    ['Via Roma 1, 20121 Milano (MI)', 'Milan IT'],
    ['Calle Mayor 5, 08870 Sitges, Barcelona, España', 'Sitges ES'],
    ['Londres 247, Coyoacán, CDMX', 'Coyoacán MX'],
    ['Laugavegur 1\n101 Reykjavík\nIceland', 'Reykjavík IS'],
    ['5 Main St St Louis MO', 'St. Louis US'],
    ['4 Abbey Rd, Bury St Edmunds', 'Bury St Edmunds GB'],
    ['12 Park Avenue Los Angeles', 'Los Angeles US'],
    ['1 Main Street, Paris, TX 75460', 'Paris US'],
    ['1600 Pennsylvania Avenue NW, Washington, DC 20500', 'Washington US'],
    ['10 Oxford St, Darlinghurst NSW 2010', 'Darlinghurst AU'],
    ['Москва, ул. Тверская 7', 'Moscow RU'],
    ['〒150-0001 東京都渋谷区神宮前1-2-3', 'Tokyo JP'],
    ['神奈川県鎌倉市雪ノ下2-1-31', 'Kamakura JP'],
  ])('places %j', (address, caption) => {
    expect(captions(gazetteer.geocode(address))[0]).toBe(caption);
  });

  it.each([
    '',
    'France',
    'Tuscany',
    'Finca Son Vent, Mallorca',
    '12 London Road',
    '12 London Road, Zorkville',
    '12 London Road Zorkville UK',
    '3 rue Victor Hugo Zorkville',
    'Florida 100, Zorkville',
    '5 Main St, Zork Springs, Texas, USA',
    '1 Elm St, Zorkville, Washington',
  ])('finds no town in %j', (address) => expect(gazetteer.geocode(address)).toEqual([]));
});

describe('townsNear', () => {
  it('gives the 50 nearest, nearest first', () => {
    const towns = gazetteer.townsNear(BERLIN, 20_000);
    const distances = towns.map((town) => distanceKm(BERLIN, town));
    expect(distances).toHaveLength(50);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(gazetteer.townsNear(BERLIN, 4)).toEqual(towns.filter((_, at) => distances[at] <= 4));
  });

  it('looks across the antimeridian', () => {
    expect(captions(gazetteer.townsNear({ lat: -16.5, lng: -179.9 }, 100))).toContain('Labasa FJ');
  });

  it('finds nothing at sea, and only towns', () => {
    expect(gazetteer.townsNear({ lat: 30, lng: -40 }, 300)).toEqual([]);
    expect(captions(gazetteer.townsNear(first('Germany'), 20))).not.toContain('Germany DE');
    expect(captions(gazetteer.townsNear(first('Mallorca'), 5))).not.toContain('Mallorca ES');
  });
});

describe('labels', () => {
  const names = (south, west, north, east, limit = 20) =>
    gazetteer.labels({ south, west, north, east }, limit).map(({ name }) => name);

  it('spreads the great cities over the world', () => {
    const world = names(-85, -180, 85, 180);
    expect(world).toHaveLength(20);
    expect(world).toEqual(expect.arrayContaining(['New York', 'São Paulo', 'Sydney']));
  });

  it('adds districts only when zoomed in', () => {
    expect(names(52.48, 13.35, 52.53, 13.45)).toContain('Kreuzberg');
    expect(names(52, 12.5, 53, 14.5, 2000)).not.toContain('Kreuzberg');
  });

  it('covers both sides of the antimeridian', () => {
    expect(names(-50, 160, 0, -160)).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  });

  it('gives nothing for an empty view or no room', () => {
    expect([names(50, 10, 50, 10), names(NaN, 0, 1, 1), names(40, 0, 60, 20, 0)]).toEqual([[], [], []]);
  });
});

describe('any text', () => {
  const FUZZ = { seed: 500, numRuns: 400 };
  const pieces = [
    'St',
    'rue',
    'de',
    'Road',
    'San',
    'Paris',
    'Mexico',
    'TX',
    '12',
    '80805',
    '東京',
    '市',
    '\ud800',
  ];
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string(),
    fc.array(fc.constantFrom(...pieces, ...',\n.-ﷺ')).map((words) => words.join(' ')),
  );

  it('gets at most 8 different suggestions', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const places = gazetteer.findPlaces(text).map((place) => JSON.stringify(place));
        return places.length <= 8 && new Set(places).size === places.length;
      }),
      FUZZ,
    );
  });

  it('gets no suggestions without a letter or digit', () => {
    expect(['', ' ', '.,-!?', '🏠'].flatMap((text) => gazetteer.findPlaces(text))).toEqual([]);
  });

  it('is geocoded to at most 5 places, none a country', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const places = gazetteer.geocode(text);
        return places.length <= 5 && places.every(({ kind }) => kind !== 'country');
      }),
      FUZZ,
    );
  });
});

import type { DestinationSource } from './source';

export const oceania: DestinationSource[] = [
  {
    id: 'melbourne',
    name: 'Melbourne',
    countryCode: 'AU',
    lat: -37.8136,
    lng: 144.9631,
    radiusKm: 22,
    setting: 'city',
    blurb: {
      en: 'Laneway coffee, rattling trams and live music any night of the week.',
      es: 'Café en los callejones, tranvías que traquetean y música en vivo cada noche.',
      fr: 'Cafés de ruelle, vieux tramways et concerts tous les soirs de la semaine.',
      de: 'Kaffee in den Gassen, ratternde Trams und jeden Abend Livemusik.',
    },
  },
  {
    id: 'sydney',
    name: 'Sydney',
    countryCode: 'AU',
    lat: -33.8688,
    lng: 151.2093,
    radiusKm: 25,
    setting: 'coast',
    blurb: {
      en: 'Ocean pools, clifftop walks and a ferry home across the harbour.',
      es: 'Piscinas marinas, paseos por acantilados y vuelta en ferri por la bahía.',
      fr: 'Piscines d’eau de mer, sentiers de falaise et retour en ferry par la baie.',
      de: 'Meerwasserpools, Klippenwege und mit der Fähre quer durch den Hafen heim.',
    },
  },
  {
    id: 'auckland',
    name: 'Auckland',
    countryCode: 'NZ',
    lat: -36.8509,
    lng: 174.7645,
    radiusKm: 22,
    setting: 'coast',
    blurb: {
      en: 'Green volcanoes, two harbours full of sails and island vineyards.',
      es: 'Volcanes verdes, dos bahías llenas de velas y viñedos isleños.',
      fr: 'Volcans verdoyants, deux baies pleines de voiles et des vignes sur les îles.',
      de: 'Grüne Vulkane, zwei Häfen voller Segel und Weinberge auf den Inseln.',
    },
  },
  {
    id: 'queenstown',
    name: 'Queenstown',
    countryCode: 'NZ',
    lat: -45.0302,
    lng: 168.6615,
    radiusKm: 18,
    setting: 'mountain',
    blurb: {
      en: 'Jagged peaks, a deep blue lake and pinot noir after a day outdoors.',
      es: 'Picos afilados, un lago azul profundo y pinot noir tras un día al aire libre.',
      fr: 'Pics dentelés, lac d’un bleu profond et pinot noir après le grand air.',
      de: 'Schroffe Gipfel, ein tiefblauer See und Pinot Noir nach einem Tag draußen.',
    },
  },
];

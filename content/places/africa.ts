import type { DestinationSource } from './source';

export const africa: DestinationSource[] = [
  {
    id: 'cape-town',
    name: 'Cape Town',
    countryCode: 'ZA',
    lat: -33.9249,
    lng: 18.4241,
    radiusKm: 30,
    setting: 'coast',
    blurb: {
      en: 'Table Mountain at breakfast, vineyards at lunch, the Atlantic at dusk.',
      es: 'Table Mountain al desayunar, viñedos a mediodía y el Atlántico al anochecer.',
      fr: 'La montagne de la Table le matin, les vignes à midi, l’Atlantique le soir.',
      de: 'Zum Frühstück der Tafelberg, mittags Weingüter, abends der Atlantik.',
    },
  },
  {
    id: 'johannesburg',
    name: 'Johannesburg',
    countryCode: 'ZA',
    lat: -26.2041,
    lng: 28.0473,
    radiusKm: 25,
    setting: 'city',
    blurb: {
      en: 'Rooftop markets, jazz clubs and streets that turn violet in October.',
      es: 'Mercados en azoteas, clubes de jazz y calles teñidas de violeta en octubre.',
      fr: 'Marchés sur les toits, clubs de jazz et rues toutes mauves en octobre.',
      de: 'Märkte auf Dächern, Jazzclubs und Straßen, die im Oktober violett blühen.',
    },
  },
];

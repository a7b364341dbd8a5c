import type { HostTip } from '@domain/listings/listing';

export const names = [
  'Aiko',
  'Amara',
  'Andrés',
  'Bea',
  'Caio',
  'Chiara',
  'Dani',
  'Elif',
  'Emeka',
  'Finn',
  'Gabi',
  'Hugo',
  'Inês',
  'Jo',
  'Jonas',
  'Kai',
  'Lerato',
  'Luca',
  'Malik',
  'Mei',
  'Niran',
  'Noa',
  'Oskar',
  'Priya',
  'Quinn',
  'Rafa',
  'Sacha',
  'Sipho',
  'Tama',
  'Théo',
  'Val',
  'Yuki',
];

export const moods = [
  'Sunny',
  'Quiet',
  'Airy',
  'Bright',
  'Snug',
  'Leafy',
  'Elegant',
  'Colourful',
  'Restored',
  'Calm',
  'Roomy',
  'Artful',
];

export const spots = {
  city: [
    'near the old town',
    'by the park',
    'above the market',
    'close to the nightlife',
    'with rooftop views',
    'on a side street',
  ],
  coast: ['steps from the beach', 'with sea views', 'by the harbour', 'near the promenade', 'above the bay'],
  island: ['by the dunes', 'with ocean views', 'near the ferry', 'in a garden', 'above a cove'],
  desert: ['among the palms', 'with mountain views', 'under wide skies', 'round a courtyard'],
  mountain: ['with valley views', 'by the trailhead', 'among the pines', 'on the hillside'],
};

export const openings = [
  'We did this place up ourselves, one weekend at a time, and it shows in the best way.',
  'Morning light, good coffee and a proper mattress: we kept to what matters.',
  'A calm base after a long day out, with thick curtains for late mornings.',
  'Full of books, plants and things we carried home from our own travels.',
];

export const closings = [
  'Cafés, a bakery and the bus are all within five minutes on foot.',
  'The neighbours are friendly and used to all kinds of guests.',
  'Tell us the name you go by, and that is the one we will use.',
  'One bed or two is entirely your business. Just say, and we will make them up.',
];

export const houseRules = [
  'No smoking indoors. Quiet from 22:00 to 08:00.',
  'Shoes off at the door, please. Visitors are welcome until late; no parties.',
  'Please sort the recycling, and close the windows when you go out.',
];

export const tips: HostTip[] = [
  {
    category: 'food',
    title: 'Breakfast at the market',
    body: 'Go before nine and take a stool at the counter at the back. Order whatever the person beside you has.',
  },
  {
    category: 'nightlife',
    title: 'Start late',
    body: 'Nothing happens before midnight. The small bar with the green door has a mixed, easy crowd and drag on Thursdays.',
  },
  {
    category: 'culture',
    title: 'The community bookshop',
    body: 'It runs a history walk on Sunday mornings, and its noticeboard beats any guide.',
  },
  {
    category: 'safety',
    title: 'Getting home',
    body: 'The night bus stops at our corner. After two, a booked taxi is better than the walk through the park.',
  },
  {
    category: 'other',
    title: 'Best free view',
    body: 'Take the steps behind the library half an hour before sunset.',
  },
];

export const reviewTexts: Record<number, string[]> = {
  3: [
    'Fine for a short stay, though the street is louder than we expected.',
    'Kind host and a good spot. The shower needs some love.',
  ],
  4: [
    'Comfortable, clean and easy to reach. We would come back.',
    'Just as pictured, and the tips were spot on.',
    'Lovely place. The stairs are steep with a big case.',
  ],
  5: [
    'My wife and I felt at home from the first minute.',
    'No awkward questions at check-in, only a warm hello and a pot of tea.',
    'They got my name and pronouns right every time without making a thing of it.',
    'Spotless, quiet, and the best bed of our whole trip.',
    'We came for three nights and wished we had booked ten.',
    'Our kids still talk about the pancakes.',
  ],
};

import { toWords, wordSet } from '../words';

/** Words that come before the name of a street: "Rue de Paris". */
export const STREET_OPENERS = wordSet(`
  rue avenue av ave boulevard bd blvd quai chemin impasse allée place cours route passage
  calle avenida avda paseo plaza camino carretera carrera pasaje callejón calzada jirón bulevar
  carrer avinguda passeig plaça rambla rua travessa praça largo estrada rodovia alameda
  via viale corso piazza piazzale vicolo strada lungomare bulevardul
  ul ulica aleja plac náměstí jalan jl soi thanon odos ул улица проспект вул вулиця
`);

/** Words that end the name of a street even when joined to it: "Torstraße". */
const STREET_ENDINGS = toWords(`
  straße str weg platz allee gasse damm ufer chaussee straat laan gracht plein kade
  gatan vägen gade vej veien gata katu vegur
`);

/** Words that come after the name of a street: "London Road". */
export const STREET_CLOSERS = new Set([
  ...STREET_ENDINGS,
  ...toWords(`
    street st road rd avenue ave av boulevard blvd lane ln drive dr way court ct place pl square sq
    terrace crescent close highway hwy parkway pkwy circle trail row mews parade quay walk alley
    gardens plaza ring utca út caddesi cad sokak sk
  `),
]);

export const isJoinedStreet = (word: string): boolean =>
  STREET_ENDINGS.some((ending) => word.length > ending.length + 2 && word.endsWith(ending));

/** Short for both Street and Saint. */
export const STREET_OR_SAINT = 'st';

export const LINKING_WORDS = wordSet(
  'de del dels della delle dei degli di du des da do das dos la le les el los las of the',
);

/** What follows a name in Japanese and Chinese to say that it is a prefecture, city, ward or village. */
export const DIVISION_SUFFIXES = wordSet('都 道 府 県 省 市 区 區 町 村 郡 县 縣');

/** Words that come before a number which is not the house's. */
export const UNIT_WORDS = wordSet(`
  apartment apt flat unit suite ste floor room box piso planta depto étage appartement wohnung etage top
`);

/** Words of an address that are no town on their own, although some village may be called so. */
export const FILLER_WORDS = new Set([
  ...LINKING_WORDS,
  ...DIVISION_SUFFIXES,
  ...UNIT_WORDS,
  ...toWords(`
    city town village county district province provincia prefecture state near bei shi cedex cep col colonia
    north south east west centre center centro downtown building house casa villa hotel
  `),
]);

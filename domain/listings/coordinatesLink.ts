const MAP_LINK =
  /\bgeo:|\b(?:google\.[a-z.]+\/maps|maps\.google\.|maps\.apple\.com|(?:openstreetmap|osm)\.org)/i;
/** A route has several places, and its view is centred on none of them. */
const ROUTE = /\/maps\/dir\/[^?]|[?&]route=/;

const NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${NUMBER},[+ ]*${NUMBER}(?=$|[,;&#/?@]|[+ ]*\\(|\\s*$|\\s*\\n)`;

/** Where links keep a latitude and a longitude. The pins come first, then the centres of the view. */
const POSITIONS = [
  // Google lists the places visited on the way, and the chosen one last.
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d[-\\d.]+!4d)`,
  `[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${PAIR}`,
  `/maps/(?:place|search)/${PAIR}`,
  `\\?(?=.*\\bmlat=${NUMBER})(?=.*\\bmlon=${NUMBER})`,
  // Android writes geo:0,0 when the place is in the query.
  `geo:(?!0,0\\?)${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  `/@${PAIR}`,
  `[#&]map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `\\?(?=.*\\blat=${NUMBER})(?=.*\\blon=${NUMBER})`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Unlike decodeURIComponent, this accepts a link that was cut off in the middle of an escape. */
const unescapeAscii = (link: string): string =>
  link.replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** The "lat; lng" in a geo: URI or in a link to Google Maps, Apple Maps or OpenStreetMap. */
export function pairInLink(text: string): string | null {
  const link = unescapeAscii(text);
  if (!MAP_LINK.test(link) || ROUTE.test(link)) return null;
  const found = POSITIONS.map((pattern) => pattern.exec(link)).find(Boolean);
  return found ? `${found[1]}; ${found[2]}` : null;
}

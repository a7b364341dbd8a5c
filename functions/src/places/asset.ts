/** A country or one of its regions. */
export interface Area {
  countryCode: string;
  /** Null for a whole country, and for a region whose name is not known. */
  region: string | null;
  /** Its names, as keys. */
  names: string[];
  /** Its abbreviations, as keys. Many of them are ordinary words too. */
  codes: string[];
}

/** The first three can be the town of an address. A locality is an island, a coast or the like. */
export const PlaceType = {
  town: 0,
  district: 1,
  destination: 2,
  quarter: 3,
  locality: 4,
  region: 5,
  country: 6,
} as const;

/** How a name relates to its place, the most telling first. A fragment is "Vegas" for Las Vegas. */
export const NameType = { own: 0, common: 1, rare: 2, fragment: 3, code: 4 } as const;

export const UNITS_PER_DEGREE = 100_000;

const COLUMN_TYPES = {
  // One row for each place, the most important first.
  lat: Int32Array,
  lng: Int32Array,
  population: Uint32Array,
  radiusKm: Uint16Array,
  area: Uint16Array,
  placeType: Uint8Array,
  titleStart: Uint32Array,
  titleText: Uint8Array,
  // One row for each name of a place, in the byte order of the keys.
  keyStart: Uint32Array,
  keyText: Uint8Array,
  keyPlace: Uint32Array,
  nameType: Uint8Array,
  // A binary tree in heap layout: the names' scores are its leaves, and a node holds the best below it.
  scoreTree: Uint8Array,
};

type ColumnName = keyof typeof COLUMN_TYPES;
export type Columns = { [Name in ColumnName]: (typeof COLUMN_TYPES)[Name]['prototype'] };

export interface Asset {
  countries: Area[];
  regions: Area[];
  columns: Columns;
}

interface Header extends Omit<Asset, 'columns'> {
  lengths: number[];
}

const COLUMN_NAMES = Object.keys(COLUMN_TYPES) as ColumnName[];
const SIGNATURE = 'GAZ1';
const WORD_BYTES = 4;
const HEADER_START = SIGNATURE.length + WORD_BYTES;

const aligned = (length: number): number => Math.ceil(length / WORD_BYTES) * WORD_BYTES;

/** A cell of a column, for a row that is known to exist. */
export const cell = (column: ArrayLike<number>, row: number): number => column[row] ?? 0;

export function encodeAsset({ columns, ...areas }: Asset): Buffer {
  const header: Header = { ...areas, lengths: COLUMN_NAMES.map((name) => columns[name].length) };
  const json = Buffer.from(JSON.stringify(header));
  const lead = Buffer.alloc(HEADER_START, SIGNATURE);
  lead.writeUInt32LE(json.length, SIGNATURE.length);
  return Buffer.concat(
    [lead, json, ...COLUMN_NAMES.map((name) => columns[name])].flatMap(
      ({ buffer, byteOffset, byteLength }) => [
        new Uint8Array(buffer, byteOffset, byteLength),
        new Uint8Array(aligned(byteLength) - byteLength),
      ],
    ),
  );
}

/** The columns are views of `bytes`, so only the small header is parsed. */
export function decodeAsset(bytes: Buffer): Asset {
  if (bytes.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE)
    throw new Error('This is not a gazetteer.');
  const headerEnd = HEADER_START + bytes.readUInt32LE(SIGNATURE.length);
  const { lengths, ...areas } = JSON.parse(bytes.toString('utf8', HEADER_START, headerEnd)) as Header;
  // A typed array can only start on a multiple of its element size.
  const source = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  let offset = aligned(headerEnd);
  const columns = COLUMN_NAMES.map((name, position) => {
    const Column = COLUMN_TYPES[name];
    const length = cell(lengths, position);
    const start = source.byteOffset + offset;
    offset += aligned(length * Column.BYTES_PER_ELEMENT);
    if (offset > source.length) throw new Error('The gazetteer is cut short.');
    return [name, new Column(source.buffer as ArrayBuffer, start, length)];
  });
  return { ...areas, columns: Object.fromEntries(columns) as Columns };
}

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { operations } from '@domain/operations';
import { BANK, FEED, tinyPhoto } from '../props';
import { ids } from '../sample/format-1.json';

export const schemaOf = (name) => z.toJSONSchema(operations[name].input, { io: 'input' });

/** Good values for the fields whose type alone does not give one. The ids are those of the saved sample. */
const known = {
  ...BANK,
  ...{ listingId: ids.listing, bookingId: ids.upcoming, invoiceId: ids.past, threadId: ids.upcoming },
  ...{
    photoId: ids.photo,
    sourceId: ids.feed,
    reviewId: ids.review,
    offerId: ids.offer,
    userId: ids.stranger,
  },
  ...{ ticketId: ids.ticket, reportId: ids.report, subjectId: ids.upcoming, destinationId: 'berlin' },
  ...{ listingIds: [ids.listing], payoutIds: [ids.payout], from: null, to: ids.agent, cursor: null },
  ...{ checkIn: '2031-10-01', checkOut: '2031-10-04', startDate: '2031-11-01', endDate: '2031-11-03' },
  ...{ lat: 52.5, lng: 13.4, south: 52, north: 53, west: 13, east: 14, radiusKm: 10, countryCode: 'DE' },
  ...{ email: 'new@porchlight.test', phone: '+4915123456789', token: 'test-ok', month: '2031-03' },
  ...{ expectedTotal: 35_600, url: 'https://calendar.example.com/feed.ics', base64: await tinyPhoto() },
};
const knownFor = {
  importCalendarFile: { text: FEED },
  answerRequest: { bookingId: ids.requested },
  writeToMember: { userId: ids.guest },
};

const formsOf = (schema) =>
  schema.anyOf?.flatMap(formsOf) ?? [schema.type].flat().map((type) => ({ ...schema, type }));

function goodValue(schema, field) {
  if (field in known) return known[field];
  const [form] = formsOf(schema);
  if (form.format === 'uuid') return randomUUID();
  if (form.type === 'array') return [goodValue(form.items)];
  if (form.type !== 'object')
    return form.enum?.[0] ?? { string: 'Berlin', boolean: false }[form.type] ?? Math.max(1, form.minimum);
  return Object.fromEntries(
    Object.entries(form.properties).map(([name, inner]) => [name, goodValue(inner, name)]),
  );
}

export const goodInput = (name) => ({ ...goodValue(schemaOf(name)), ...knownFor[name] });

const ofEachType = {
  string: 'seven',
  number: 7,
  boolean: true,
  null: null,
  array: [[]],
  object: { length: 1 },
};
const BAD_FORMS = ['', '../users', 'a/b', '__name__', 'a\u0000b', 'Berlin\n'];
const BAD_DATES = [
  '2031-02-30',
  '2031-13-01',
  '2031-1-1',
  '01/10/2031',
  '2031-10-01T00:00:00Z',
  '0000-01-01',
];
const ODD_TEXT = [
  'a\ud800',
  '\u202E\u0000',
  '👩‍❤️‍👩 ﷽ İß',
  'Z̴̧̈a̷͎̓',
  '__proto__',
  'constructor',
  'a/../b',
  '=1+1',
  'x|y',
];
const ODD_DATES = ['2000-01-01', '2032-02-29', '2199-12-31'];
const OTHER_IDS = ['missing', 'erased', 'constructor', ids.byRequest, ids.cancelled, ids.held];

/** Values that the declared schema rules out, worked out from its description and not by asking it. */
function forbidden(forms, field) {
  const types = forms.map(({ type }) => (type === 'integer' ? 'number' : type));
  const wrongTypes = Object.entries(ofEachType).flatMap(([type, value]) =>
    types.includes(type) ? [] : [value],
  );
  const outOfRange = forms.flatMap((form) => {
    if (form.type === 'array') return [Array(form.maxItems + 1).fill(goodValue(form.items))];
    if (form.type === 'string')
      return [
        ...(form.enum || form.pattern || form.allOf ? BAD_FORMS : []),
        ...(isDate(field) ? BAD_DATES : []),
        ...(form.minLength ? [''] : []),
        'x'.repeat((form.maxLength ?? 5_000) + 1),
      ];
    if (form.maximum === undefined) return [];
    const tooLow = form.exclusiveMinimum ?? form.minimum - 1;
    return [NaN, Infinity, -1e308, tooLow, form.maximum + 1, ...(form.type === 'integer' ? [1.5] : [])];
  });
  return [...wrongTypes, ...outOfRange];
}

const isDate = (field) => /^check(In|Out)$|Date$/.test(field);

/** Values that may well get past the schema, and that no form would send. */
function odd([form], field) {
  if (isDate(field)) return ODD_DATES;
  if (/Ids?$/.test(field)) return OTHER_IDS;
  if (form.type === 'string') return form.enum ? [] : ODD_TEXT;
  if (form.type === 'array') return [[], Array(form.maxItems).fill(goodValue(form, field)[0])];
  return form.maximum === undefined ? [] : [form.minimum ?? Number.MIN_VALUE, form.maximum, -0];
}

function* variantsOf(schema, good, valuesFor, path = []) {
  const forms = formsOf(schema);
  const field = path.findLast((part) => part !== 0);
  if (path.length) for (const value of valuesFor(forms, field)) yield { path, value, input: value };
  const [{ properties = {}, required = [], items }] = forms;
  for (const [name, inner] of Object.entries(properties)) {
    if (valuesFor === forbidden && required.includes(name))
      yield { path: [...path, name], value: undefined, input: { ...good, [name]: undefined } };
    for (const variant of variantsOf(inner, good[name], valuesFor, [...path, name]))
      yield { ...variant, input: { ...good, [name]: variant.input } };
  }
  if (items)
    for (const variant of variantsOf(items, good[0], valuesFor, [...path, 0]))
      yield { ...variant, input: [variant.input] };
}

/** Each is the operation's good input with one field replaced. */
export const forbiddenInputs = (name) => [...variantsOf(schemaOf(name), goodInput(name), forbidden)];
export const oddInputs = (name) => [...variantsOf(schemaOf(name), goodInput(name), odd)];

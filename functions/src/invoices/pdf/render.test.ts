import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterAll, expect, test } from 'vitest';
import { faceSources, fontSources } from './fonts';
import { renderInvoice, type InvoiceSheet } from './render';

function folderWith(sources: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'fonts-'));
  const { resolve } = createRequire(import.meta.url);
  for (const source of sources) copyFileSync(resolve(source), join(folder, basename(source)));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

const allFonts = folderWith(fontSources);
const latinFonts = folderWith([faceSources.regular, faceSources.bold]);
const MISSING_GLYPH = '\0';
const RIGHT_MARGIN = 536;

const sheet: InvoiceSheet = {
  title: 'Travel accommodation',
  heading: 'Invoice',
  number: 'INV-2027-000142',
  issuedAt: new Date('2027-01-08T10:00:00Z'),
  language: 'en',
  issuer: ['Example Travel Ltd', '12 Harbour Street, Dublin'],
  billedTo: { label: 'Billed to', lines: ['Sam Rivera'] },
  facts: [{ label: 'Date of issue', value: '8 January 2027' }],
  lines: [{ label: '4 nights', amount: '€1,184.00' }],
  total: { label: 'Total paid', amount: '€1,249.28' },
  footer: 'Paid by card.',
};

const billedTo = (...lines: string[]) => ({ billedTo: { label: 'Billed to', lines } });

async function read(changes: Partial<InvoiceSheet> = {}, fontsDir = allFonts) {
  const data = new Uint8Array(await renderInvoice({ ...sheet, ...changes }, fontsDir));
  const pdf = await getDocument({ data }).promise;
  const items = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    items.push(...(await (await pdf.getPage(number)).getTextContent()).items);
  }
  const text = items
    .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
    .join('')
    .replace(/\s+/g, ' ');
  return {
    pdf,
    items,
    text,
    leftOf: (word: string) => items.find(({ str }) => str.includes(word)).transform[4],
  };
}

test('puts every word on one A4 page, with only the Latin fonts at hand', async () => {
  const { pdf, text } = await read({}, latinFonts);
  expect(pdf.numPages).toBe(1);
  expect((await pdf.getPage(1)).view).toEqual([0, 0, 595.28, 841.89]);
  expect(text).toBe(
    'Travel accommodation INV-2027-000142 Example Travel Ltd 12 Harbour Street, Dublin Billed to Sam Rivera ' +
      'Date of issue 8 January 2027 Invoice 4 nights €1,184.00 Total paid €1,249.28 Paid by card.',
  );
});

test('keeps only the title and the date in its metadata', async () => {
  const { info, metadata } = await (await read()).pdf.getMetadata();
  expect(info).toMatchObject({ Title: 'Travel accommodation', CreationDate: 'D:20270108100000Z' });
  for (const key of ['Author', 'Creator', 'Producer', 'Subject', 'Keywords', 'Custom'])
    expect(info).not.toHaveProperty(key);
  expect(metadata).toBeNull();
});

test('leaves out the billing label when nobody is named', async () => {
  expect((await read(billedTo())).text).not.toContain('Billed to');
});

test.each([
  'Łukasz Żółć',
  'Nguyễn Thị Hồng',
  'Phạm Ngọc Thụy',
  'Дарья',
  '佐藤 蓮',
  'さとう レン',
  'สมชาย',
  'น้ำทิพย์',
  'Γιώργος Παπαδόπουλος',
  '张伟 刘晓东',
  '김민준',
  'فاطمة بنت عبد الله',
  'דוד כהן',
  'प्रिया शर्मा',
  'Անահիտ',
  'ნინო ბერიძე',
  'ኃይሌ',
  'কৌশিক',
  'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ',
  'પ્રિયા',
  'ସୁଶ୍ରୀ',
  'கோபால்',
  'శ్రీనివాస్',
  'ಮೂರ್ತಿ',
  'മോഹൻ',
  'කෝට්ටේ',
  'ស្រីពៅ',
  'ສົມພອນ',
  'အောင်ကျော်',
  'Sam 😀 Rivera',
  'Ren 佐藤 Дарья 김민준 สมชาย',
])('spells %s', async (name) => {
  expect((await read(billedTo(name))).text).toContain(`Billed to ${name} Date of issue`);
});

test('joins accents that were typed separately', async () => {
  expect((await read(billedTo('Nguyễn Thị'.normalize('NFD')))).text).toContain('Nguyễn Thị');
});

test('runs a Hebrew line from right to left, with its number and Latin word forwards', async () => {
  const { leftOf } = await read(billedTo('הרצל 🌈 125 חיפה Acme'));
  const positions = ['Acme', 'חיפה', '125', 'הרצל'].map(leftOf);
  expect(positions).toEqual(positions.toSorted((a, b) => a - b));
});

test('draws the symbol of every currency', async () => {
  const lines = Intl.supportedValuesOf('currency').flatMap((currency) =>
    ['en', 'fr'].map((locale) => ({
      label: currency,
      amount: new Intl.NumberFormat(locale, { style: 'currency', currency }).format(-1234.5),
    })),
  );
  const { text, pdf } = await read({ lines, footer: '₹ ₩ ₪ ฿ ₫ ₺ ₴ ₱ ￥ ₦ ₡ ₾ ₸' });
  expect(text).not.toContain(MISSING_GLYPH);
  expect(text).toContain('Total paid');
  expect(pdf.numPages).toBeGreaterThan(1);
});

test.each([
  ['𝓢𝓪𝓶 Rivera', 'Sam Rivera'],
  ['Sam ཀ Rivera', 'Sam [U+0F40] Rivera'],
  ['Sam\u0F71', 'Sam[U+0F71]'],
])('respells %s, which no font has', async (name, spelling) => {
  expect((await read(billedTo(name))).text).toContain(`Billed to ${spelling} Date of issue`);
});

test('breaks Thai between its words', async () => {
  const start = 'บริษัทการท่องเที่ยวแห่งประเทศไทยและบริการที่พักนานาชาติจำกัดมหาชนสำนักงาน';
  expect((await read(billedTo(`${start}ใหญ่กรุงเทพ`))).text).toContain(`${start} ใหญ่กรุงเทพ`);
});

test('wraps long names and unbroken words inside the margins', async () => {
  const name = `${'Wolfeschlegelsteinhausen '.repeat(6)}${'W'.repeat(90)}${'佐藤'.repeat(40)}`;
  const { items, text } = await read(billedTo(name));
  expect(text.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
  for (const { transform, width } of items) expect(transform[4] + width).toBeLessThan(RIGHT_MARGIN);
});

test('renders whatever a guest types as a name', async () => {
  const between = (min: number, max: number) =>
    fc.integer({ min, max }).map((code) => String.fromCodePoint(code));
  const units = [
    between(0, 0x36f),
    between(0x590, 0x6ff),
    between(0x900, 0x97f),
    between(0x980, 0xdff),
    between(0xe00, 0xeff),
    between(0x1000, 0x109f),
    between(0x1780, 0x17ff),
    between(0x2000, 0x206f),
  ];
  const names = fc.oneof(...[...units, fc.oneof(...units)].map((unit) => fc.string({ unit })));
  await fc.assert(
    fc.asyncProperty(fc.array(names, { minLength: 8 }), async (lines) => {
      const { text } = await read(billedTo(...lines));
      expect(text).toContain('Total paid');
      expect(text).not.toContain(MISSING_GLYPH);
    }),
    { seed: 1, numRuns: 15 },
  );
});

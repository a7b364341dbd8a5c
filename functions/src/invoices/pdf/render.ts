import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { Typesetter, type Column, type TextStyle } from './typesetter';

/** Everything on an invoice or a credit note, already translated and formatted. */
export interface InvoiceSheet {
  title: string;
  heading: string;
  number: string;
  /** Dates the file. The date that people read belongs among the `facts`. */
  issuedAt: Date;
  language: string;
  issuer: string[];
  billedTo: { label: string; lines: string[] };
  facts: { label: string; value: string }[];
  lines: { label: string; amount: string }[];
  total: { label: string; amount: string };
  footer: string;
}

const A4_WIDTH = 595.28;
const MARGIN = 60;
const WIDTH = A4_WIDTH - 2 * MARGIN;
const GUTTER = 18;
const SECTION_GAP = 30;
const ROW_PADDING = 8;

const INK = '#1A1D21';
const GREY = '#5B616A';
const HAIRLINE = { weight: 0.5, color: '#D0D4DA' };
const STRONG_RULE = { weight: 1, color: INK };

const styles = {
  title: { size: 20, color: INK, bold: true },
  number: { size: 11, color: GREY },
  strong: { size: 12, color: INK, bold: true },
  name: { size: 10, color: INK, bold: true },
  body: { size: 10, color: INK },
  label: { size: 10, color: GREY },
  small: { size: 8.5, color: GREY },
} satisfies Record<string, TextStyle>;

const fullWidth: Column = { left: MARGIN, width: WIDTH };

const columnsSplitAt = (offset: number, align?: 'right'): [Column, Column] => [
  { left: MARGIN, width: offset - GUTTER },
  { left: MARGIN + offset, width: WIDTH - offset, align },
];

function writeHeader(page: Typesetter, { title, number, issuer }: InvoiceSheet): void {
  const [left, right] = columnsSplitAt(WIDTH * 0.6, 'right');
  page.row(
    { text: title, style: styles.title, column: left },
    { text: number, style: styles.number, column: right },
  );
  page.space(2 * ROW_PADDING);
  issuer.forEach((text, index) =>
    page.row({ text, style: index === 0 ? styles.name : styles.label, column: fullWidth }),
  );
}

function writeDetails(page: Typesetter, { billedTo, facts }: InvoiceSheet): void {
  const [labels, values] = columnsSplitAt(140);
  const detail = (label: string, value: string) =>
    page.row(
      { text: label, style: styles.label, column: labels },
      { text: value, style: styles.body, column: values },
    );
  billedTo.lines.forEach((line, index) => detail(index === 0 ? billedTo.label : '', line));
  if (billedTo.lines.length > 0) page.space(2 * ROW_PADDING);
  for (const { label, value } of facts) {
    detail(label, value);
    page.space(ROW_PADDING / 2);
  }
}

function writeCharges(page: Typesetter, { heading, lines, total }: InvoiceSheet): void {
  const [labels, amounts] = columnsSplitAt(WIDTH - 150, 'right');
  const charge = ({ label, amount }: InvoiceSheet['total'], style: TextStyle, ruleAbove: typeof HAIRLINE) => {
    page.space(ROW_PADDING);
    page.rule(fullWidth, ruleAbove);
    page.space(ROW_PADDING);
    page.row({ text: label, style, column: labels }, { text: amount, style, column: amounts });
  };
  page.row({ text: heading, style: styles.strong, column: fullWidth });
  lines.forEach((line, index) => charge(line, styles.body, index === 0 ? STRONG_RULE : HAIRLINE));
  charge(total, styles.strong, STRONG_RULE);
}

/** Draws an A4 invoice. `fontsDir` holds the files that `fontSources` lists. */
export async function renderInvoice(sheet: InvoiceSheet, fontsDir: string): Promise<Buffer> {
  // An empty font name keeps pdfkit from loading Helvetica, which nothing here uses.
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: sheet.language,
    displayTitle: true,
    font: '',
  });
  pdf.info = { Title: sheet.title, CreationDate: sheet.issuedAt };

  const page = new Typesetter(pdf, fontsDir);
  for (const writeSection of [writeHeader, writeDetails, writeCharges]) {
    writeSection(page, sheet);
    page.space(SECTION_GAP);
  }
  if (sheet.footer) page.footer({ text: sheet.footer, style: styles.small, column: fullWidth });
  pdf.end();
  return buffer(pdf);
}

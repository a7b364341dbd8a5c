import type { Font } from 'fontkit';
import { isInRightToLeftScript, type Letter } from './letters';

/** Text in one font and one direction: a single letter with its accents, or several joined. */
export interface Run extends Omit<Letter, 'index'> {
  font: Font;
}

interface Placement {
  x: number;
  baseline: number;
  size: number;
}

const ON_BASELINE = { lineBreak: false, baseline: 'alphabetic' } as const;
const INVISIBLE_TEXT_MODE = '3 Tr';
/** Shaping splits or reorders these, so the glyphs that are drawn no longer spell the text. */
const RESPELT = /[\p{Script=Arabic}\p{M}\u0E33\u0EB3]/u;
/** Unless told not to, Noto Sans builds letters such as ị from an i and a dot, which copy as a plain i. */
const BUILT_FROM_PARTS = /[\u1E00-\u1EFF]/;

// pdfkit takes fontkit's parsed fonts and its feature switches, though its type definitions mention neither.
const asSource = (font: Font) => font as unknown as PDFKit.Mixins.PDFFontSource;
const asFeatures = (switches: Record<string, boolean>) =>
  switches as unknown as PDFKit.Mixins.OpenTypeFeatures[];

function shapingOf({ text, isRightToLeft }: Run): PDFKit.Mixins.TextOptions {
  // Unless it is given features, pdfkit shapes word by word and lines the words up left to right.
  if (isRightToLeft) return { features: [] };
  return BUILT_FROM_PARTS.test(text) ? { features: asFeatures({ ccmp: false }) } : {};
}

/** The same font, but with one glyph for each character, in the order of spelling. */
const unshaped = (font: Font): Font =>
  Object.create(font, {
    postscriptName: { value: `${font.postscriptName}-Unshaped` },
    layout: {
      value: (text: string) =>
        font.layout(
          text,
          { ccmp: false, liga: false, rlig: false, kern: false, mark: false, mkmk: false },
          'latn',
          null,
          isInRightToLeftScript(text) ? 'rtl' : 'ltr',
        ),
    },
  });

export const widthOfRun = (pdf: PDFKit.PDFDocument, run: Run, size: number): number =>
  pdf.font(asSource(run.font), size).widthOfString(run.text, shapingOf(run));

function drawOutlines(pdf: PDFKit.PDFDocument, { text, font }: Run, { x, baseline, size }: Placement): void {
  const { glyphs, positions } = font.layout(text);
  const scale = size / font.unitsPerEm;
  pdf.save().translate(x, baseline).scale(scale, -scale);
  positions.forEach(({ xOffset, yOffset, xAdvance }, index) => {
    const outline = glyphs[index]?.path.translate(xOffset, yOffset).toSVG();
    if (outline) pdf.path(outline).fill();
    pdf.translate(xAdvance, 0);
  });
  pdf.restore();
}

/** Lays unseen text over a run's outlines, for searching, copying and screen readers. */
function writeSpelling(pdf: PDFKit.PDFDocument, run: Run, { x, baseline, size }: Placement): void {
  const spelling = { ...run, font: unshaped(run.font) };
  const width = widthOfRun(pdf, spelling, size);
  const stretch = width > 0 ? widthOfRun(pdf, run, size) / width : 1;
  pdf.save().translate(x, 0).scale(stretch, 1).addContent(INVISIBLE_TEXT_MODE);
  writeText(pdf, spelling, { x: 0, baseline, size });
  pdf.restore();
}

function writeText(pdf: PDFKit.PDFDocument, run: Run, { x, baseline, size }: Placement): void {
  pdf.font(asSource(run.font), size).text(run.text, x, baseline, { ...shapingOf(run), ...ON_BASELINE });
}

/** Draws a run in the current fill colour. */
export function drawRun(pdf: PDFKit.PDFDocument, run: Run, placement: Placement): void {
  if (RESPELT.test(run.text)) {
    drawOutlines(pdf, run, placement);
    writeSpelling(pdf, run, placement);
  } else {
    writeText(pdf, run, placement);
  }
}

import { fontsFor } from './faces';
import { breakIntoLines } from './lines';
import { drawRun, widthOfRun, type Run } from './runs';

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
}

export interface Column {
  left: number;
  width: number;
  align?: 'right';
}

export interface Cell {
  text: string;
  style: TextStyle;
  column: Column;
}

const LINE_SPACING = 1.5;
const BASELINE = 1.1;

/** Writes rows of text down a document. pdfkit's own wrapping knows one font and one direction at a time. */
export class Typesetter {
  private y: number;

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fontsDir: string,
  ) {
    this.y = pdf.page.margins.top;
  }

  /** Writes the cells side by side and moves below the tallest, going on to a new page where needed. */
  row(...cells: Cell[]): void {
    const size = Math.max(...cells.map(({ style }) => style.size));
    const wrapped = cells.map((cell) => ({ cell, lines: this.linesOf(cell) }));
    const lineCount = Math.max(...wrapped.map(({ lines }) => lines.length));
    for (let index = 0; index < lineCount; index++) {
      if (this.y + size > this.pdf.page.maxY()) this.y = this.pdf.addPage().page.margins.top;
      for (const { cell, lines } of wrapped) this.draw(lines[index] ?? [], cell, this.y + size * BASELINE);
      this.y += size * LINE_SPACING;
    }
  }

  space(height: number): void {
    this.y += height;
  }

  rule({ left, width }: Column, { weight, color }: { weight: number; color: string }): void {
    this.pdf
      .moveTo(left, this.y)
      .lineTo(left + width, this.y)
      .lineWidth(weight)
      .stroke(color);
  }

  /** Writes the cell at the foot of the page, or after the text above if that reaches further. */
  footer(cell: Cell): void {
    const height = this.linesOf(cell).length * cell.style.size * LINE_SPACING;
    this.y = Math.max(this.y, this.pdf.page.maxY() - height);
    this.row(cell);
  }

  private linesOf({ text, style, column }: Cell): Run[][] {
    const fonts = fontsFor(text, this.fontsDir, style.bold ? 'bold' : 'regular');
    return breakIntoLines(text, fonts, (runs) => this.widthOf(runs, style) <= column.width);
  }

  private widthOf(runs: Run[], { size }: TextStyle): number {
    return runs.reduce((sum, run) => sum + widthOfRun(this.pdf, run, size), 0);
  }

  private draw(runs: Run[], { style, column }: Cell, baseline: number): void {
    let x = column.left + (column.align === 'right' ? column.width - this.widthOf(runs, style) : 0);
    this.pdf.fillColor(style.color);
    for (const run of runs) {
      drawRun(this.pdf, run, { x, baseline, size: style.size });
      x += this.widthOf([run], style);
    }
  }
}

import { stringify } from 'csv-stringify/sync';

type Row = (string | number)[];

// Text that a spreadsheet would run as a formula is escaped; a negative number stays a number.
const options = {
  escape_formulas: true,
  cast: { number: (value: number) => ({ value: String(value), escape_formulas: false }) },
};

export const csvHeader = (columns: string[]): string => stringify([columns], { bom: true });
export const csvRows = (rows: Row[]): string => stringify(rows, options);

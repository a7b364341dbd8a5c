import { CsvError, parse } from 'csv-parse/sync';
import { SetupProblem } from '../servers/prerequisites';

const DELIMITER = /[,;\t|]/;

export type Cell = (column: string) => string;

const tidy = (text: string) => text.normalize('NFKC').replace(/\s+/g, ' ').trim();
export const plain = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

function recordsOf(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      bom: true,
      trim: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    throw error instanceof CsvError ? new SetupProblem(`The file is not valid CSV. ${error.message}`) : error;
  }
}

/** The rows below the one that names the columns. Null stands for a row whose cells have slipped out of place. */
export function rowsOf(text: string, required: string[]): (Cell | null)[] {
  const lines = text.split(/\r\n|\r|\n/);
  const start = lines.findIndex((line) => {
    const names = line.split(DELIMITER).map(plain);
    return required.every((column) => names.includes(plain(column)));
  });
  const delimiter = lines[start]?.match(DELIMITER)?.[0];
  if (!delimiter) throw new SetupProblem(`No row names the columns ${required.join(', ')}.`);

  // Blank lines take the place of those above the header, so that an error names the right line.
  const [header = [], ...records] = recordsOf(lines.fill('', 0, start).join('\n'), delimiter);
  const columns = header.map(plain);
  return records.map((cells) =>
    cells.slice(columns.length).some(Boolean)
      ? null
      : (column) => tidy(cells[columns.indexOf(plain(column))] ?? ''),
  );
}

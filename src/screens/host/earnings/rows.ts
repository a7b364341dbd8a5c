import { sumOf } from '@domain/money/amounts';
import type { EarningsRow } from '@domain/operations/hosting';

export const parts = ['expected', 'due', 'paid'] as const;

export const totalOf = (rows: EarningsRow[]) => sumOf(rows, (row) => row.expected + row.due + row.paid);

export const groupedBy = <Key extends keyof EarningsRow>(rows: EarningsRow[], key: Key) =>
  [...new Set(rows.map((row) => row[key]))].map(
    (value) => [value, rows.filter((row) => row[key] === value)] as const,
  );

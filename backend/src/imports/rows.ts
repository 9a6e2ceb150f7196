import type { ImportCounts, RowProblem } from '@contact-center/contract/imports';
import { excerpt } from '@contact-center/contract/text';
import type { FieldProblem } from '@contact-center/contract/validate';
import { cellReader } from './cells';
import type { Cells } from './columns';
import { RememberingZone } from './dates';
import type { RowRules } from './importer';
import type { ReadingPlan } from './reading-plan';
import type { TableRow } from './table';

export interface CheckedRow<Row> {
  number: number;
  cells: Cells;
  outcome: keyof ImportCounts;
  row?: Row;
  keys: string[];
  problems: RowProblem[];
}

const EXTRA_CELLS: FieldProblem = {
  code: 'extraCells',
  message: 'The row has more cells than there are headings. Put quotes around text with commas',
};

/** Makes the function that reads and checks one row of a table. */
export function rowChecker<Row>(
  rules: RowRules<Row>,
  headings: string[],
  { mapping, ...spelling }: ReadingPlan['options'],
  timeZone: string,
): (row: TableRow) => CheckedRow<Row> {
  const zone = new RememberingZone(timeZone);
  const readers = rules.columns.map((column) => ({
    key: column.key,
    position: mapping[column.key] ?? -1,
    read: cellReader(column, { ...spelling, timeZone: zone }),
  }));

  return ({ number, cells: texts }) => {
    const cells: Cells = {};
    const problems: RowProblem[] = [];
    const report = (position: number, problem: FieldProblem) => {
      const value = excerpt(texts[position] ?? '', 80);
      problems.push({ ...problem, row: number, column: headings[position] ?? null, value });
    };

    const extra = texts.findIndex((text, position) => position >= headings.length && text.trim());
    if (extra >= 0) report(extra, EXTRA_CELLS);
    for (const { key, position, read } of readers) {
      const { value, problem } = read(texts[position] ?? '');
      if (problem) report(position, problem);
      else if (value !== undefined) cells[key] = value;
    }
    const checked = problems.length === 0 ? rules.check(cells) : undefined;
    for (const [path, problem] of Object.entries(checked?.problems ?? {})) {
      report(mapping[path] ?? mapping[path.replace(/\..*/, '')] ?? -1, problem);
    }
    const row = checked?.value;
    return row === undefined
      ? { number, cells, outcome: 'failed', keys: [], problems }
      : { number, cells, outcome: 'added', row, keys: rules.keysOf?.(row) ?? [], problems };
  };
}

/** Marks the rows that repeat a stored key or an earlier row's. */
export function markDuplicates(rows: CheckedRow<unknown>[], storedKeys: Iterable<string>): void {
  const taken = new Set(storedKeys);
  for (const row of rows) {
    if (row.outcome === 'failed') continue;
    row.outcome = row.keys.some((key) => taken.has(key)) ? 'duplicates' : 'added';
    if (row.outcome === 'added') for (const key of row.keys) taken.add(key);
  }
}

export function countOutcomes(rows: CheckedRow<unknown>[]): ImportCounts {
  const counts = { added: 0, duplicates: 0, failed: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return counts;
}

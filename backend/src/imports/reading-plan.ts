import type {
  ColumnMapping,
  ImportOptions,
  ImportQuestion,
} from '@contact-center/contract/imports';
import { excerpt } from '@contact-center/contract/text';
import { matchHeadings, type CellType, type Column } from './columns';
import { dateOrderOf } from './dates';
import { decimalMarkOf } from './numbers';
import { unguardText } from './spreadsheet-text';
import type { Table } from './table';

export interface ReadingPlan {
  /** The user's choices, completed with what the file itself shows. */
  options: ImportOptions & { mapping: ColumnMapping };
  questions: ImportQuestion[];
}

function chooseMapping(table: Table, columns: readonly Column[], chosen: ColumnMapping = {}) {
  const matched = matchHeadings(columns, table.headings);
  return Object.fromEntries(
    columns.map(({ key }) => {
      const index = Object.hasOwn(chosen, key) ? chosen[key] : matched[key];
      return [key, index != null && index in table.headings ? index : null];
    }),
  );
}

/** Settles a way of spelling from the cells that prove one, or finds a cell left in doubt. */
function weigh<Way extends string>(
  table: Table,
  positions: number[],
  wayOf: (cell: string) => Way | 'either' | undefined,
): { way?: Way; doubt?: { row: number; value: string } } {
  const proven = new Set<Way>();
  let doubt;
  for (const { number, cells } of table.rows) {
    for (const position of positions) {
      const cell = unguardText(cells[position] ?? '');
      const way = cell ? wayOf(cell) : undefined;
      if (way === 'either') doubt ??= { row: number, value: excerpt(cell, 40) };
      else if (way) proven.add(way);
    }
  }
  return proven.size === 1 ? { way: [...proven][0] } : { doubt };
}

export function planReading(
  table: Table,
  columns: readonly Column[],
  chosen: ImportOptions,
): ReadingPlan {
  const mapping = chooseMapping(table, columns, chosen.mapping);
  const positionsOf = (...types: CellType[]) =>
    columns.flatMap(({ key, type }) => (type && types.includes(type) ? (mapping[key] ?? []) : []));
  const dates = chosen.dateOrder
    ? { way: chosen.dateOrder }
    : weigh(table, positionsOf('instant', 'day'), dateOrderOf);
  const numbers = chosen.decimalMark
    ? { way: chosen.decimalMark }
    : weigh(table, positionsOf('number'), decimalMarkOf);

  const questions: ImportQuestion[] = [];
  if (table.garbledRow !== null && !chosen.encoding) {
    questions.push({
      code: 'encoding',
      message: `Row ${table.garbledRow} is not UTF-8 text. Choose the file's encoding`,
      params: { row: table.garbledRow },
    });
  }
  for (const { key, label, required } of columns) {
    if (!required || mapping[key] !== null) continue;
    questions.push({
      code: 'missingColumn',
      message: `Choose the column that holds "${label}"`,
      params: { key, label },
    });
  }
  if (dates.doubt) {
    questions.push({
      code: 'dateOrder',
      message: `In row ${dates.doubt.row}, ${dates.doubt.value} may start with the day or the month. Choose which`,
      params: dates.doubt,
    });
  }
  if (numbers.doubt) {
    questions.push({
      code: 'decimalMark',
      message: `In row ${numbers.doubt.row}, ${numbers.doubt.value} may have decimals or thousands. Choose the decimal mark`,
      params: numbers.doubt,
    });
  }
  return {
    options: { encoding: chosen.encoding, mapping, dateOrder: dates.way, decimalMark: numbers.way },
    questions,
  };
}

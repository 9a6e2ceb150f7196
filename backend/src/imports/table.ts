import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type Encoding,
} from '@contact-center/contract/imports';
import { storableText } from '@contact-center/contract/text';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseNow } from 'csv-parse/sync';
import { decode } from 'whatwg-encoding';
import { invalid } from '../platform/errors';
import { comparable, namesOf, type Column } from './columns';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  rows: TableRow[];
  /** The first row with bytes that mean nothing in the chosen encoding. */
  garbledRow: number | null;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_ROWS = 30;
const HEAD_LENGTH = 64 * 1024;
const SLICE_BYTES = 64 * 1024;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const RULED_OR_BLANK = /^\s*([-=_*`]{3,}\s*)?$/;
const TOTAL = /^((grand )?total|合计|总计):?$/i;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  ltrim: true,
  relax_column_count: true,
  // A row of millions of separators is refused without being built.
  ignore_last_delimiters: MAX_IMPORT_COLUMNS + 1,
};

const filled = (cells: string[]) => cells.filter((cell) => cell.trim() !== '').length;

/** The heading row is the one that names most columns; failing that, the first of the widest. */
function findLayout(text: string, columns: readonly Column[]) {
  const known = new Set(columns.flatMap(namesOf));
  const candidates = SEPARATORS.flatMap((delimiter) => {
    const head = parseNow(text.slice(0, HEAD_LENGTH), {
      ...LENIENT,
      delimiter,
      to: HEAD_ROWS,
      skip_records_with_error: true,
    });
    const rows = head.map((cells, index) => ({
      delimiter,
      number: index + 1,
      named: new Set(cells.map(comparable).filter((name) => known.has(name))).size,
      width: filled(cells),
    }));
    // One stray word such as "Customer" in a title or a data cell does not make a heading row.
    const widest = rows.find((row) => rows.every((other) => other.width <= row.width));
    const first = rows.find((row) => row.width > 0);
    return rows.filter(
      (row) => row === widest || row.named > 1 || (row === first && row.named === 1),
    );
  });
  candidates.sort((a, b) => b.named - a.named || b.width - a.width || a.number - b.number);
  return candidates[0] ?? { delimiter: ',', number: 1 };
}

async function* slices(text: string) {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await letOthersRun();
  }
}

async function* numberedRows(text: string, delimiter: string): AsyncGenerator<TableRow> {
  const parser = Readable.from(slices(text)).pipe(parse({ ...LENIENT, delimiter }));
  let number = 0;
  try {
    for await (const cells of parser) yield { number: ++number, cells: cells as string[] };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + 1;
    throw invalid('openQuote', `A quotation mark in row ${row} is never closed`, {
      row,
    });
  }
}

function refuseBeyond(max: number, count: number, code: string, unit: string) {
  if (count > max) throw invalid(code, `A file may have at most ${max} ${unit}`, { max });
}

/** Reads a CSV file as people save it, in slices so that the server keeps answering. */
export async function readTable(
  bytes: Buffer,
  columns: readonly Column[],
  encoding: Encoding = 'UTF-8',
): Promise<Table> {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw invalid('workbook', 'This is a workbook. Save it as "CSV UTF-8" first');
  }
  const text = storableText(decode(bytes, encoding));
  const layout = findLayout(text, columns);
  const table: Table = { headings: [], rows: [], garbledRow: null };
  const repeatsHeadings = (cells: string[]) =>
    cells.length > 1 && cells.every((cell, index) => cell.trim() === table.headings[index]);

  for await (const row of numberedRows(text, layout.delimiter)) {
    refuseBeyond(MAX_IMPORT_COLUMNS, row.cells.length, 'tooManyColumns', 'columns');
    refuseBeyond(MAX_IMPORT_ROWS, row.number - layout.number, 'tooManyRows', 'rows');
    if (row.number < layout.number) continue;
    if (row.cells.some((cell) => cell.includes('\uFFFD'))) table.garbledRow ??= row.number;
    if (row.number === layout.number) table.headings = row.cells.map((cell) => cell.trim());
    else if (!isDecoration(row.cells, table.headings) && !repeatsHeadings(row.cells)) {
      table.rows.push(row);
    }
  }
  if (isTotal(table.rows.at(-1)?.cells ?? [])) table.rows.pop();
  if (table.rows.length === 0) {
    throw invalid('noRows', 'The file has no rows below its headings');
  }
  return table;
}

function isDecoration(cells: string[], headings: string[]): boolean {
  const isComment = cells.length < headings.length && cells[0]?.startsWith('# ');
  return isComment || cells.every((cell) => RULED_OR_BLANK.test(cell));
}

function isTotal([first = '', ...rest]: string[]): boolean {
  return TOTAL.test(first.trim()) && rest.every((cell) => !/\p{L}/u.test(cell));
}

import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Page } from '@contact-center/contract/api';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import type { ExportColumn } from './columns';
import { spellNumber } from './numbers';
import { guardText, joinList } from './spreadsheet-text';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Batches<Item> = AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>;

function spell<Item>({ value: valueOf, type }: ExportColumn<Item>, item: Item): string {
  const value = valueOf(item) ?? '';
  if (value instanceof Date) return value.toISOString();
  if (typeof value === 'number') return spellNumber(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'string') return guardText(value);
  return guardText(type === 'lines' ? value.join('\n') : joinList(value));
}

// Quoting every text also keeps it in one cell where a spreadsheet splits at semicolons.
const lines = (rows: string[][]) => stringify(rows, { quoted: true, record_delimiter: 'windows' });

export async function* csvChunks<Item>(
  columns: readonly ExportColumn<Item>[],
  batches: Batches<Item>,
): AsyncGenerator<string> {
  // The headings wait for the first batch, so that a refused query can still answer as an error.
  let start = BYTE_ORDER_MARK + lines([columns.map(({ label }) => guardText(label))]);
  for await (const items of batches) {
    yield start + lines(items.map((item) => columns.map((column) => spell(column, item))));
    start = '';
    await letOthersRun();
  }
  if (start) yield start;
}

/** A download that is safe to open in a spreadsheet, and that import reads back unchanged. */
export async function csvDownload<Item>(
  fileName: string,
  columns: readonly ExportColumn<Item>[],
  batches: Batches<Item>,
): Promise<StreamableFile> {
  const chunks = csvChunks(columns, batches);
  const first = await chunks.next();
  const stream = Readable.from(chunks, { objectMode: false });
  stream.unshift(first.value ?? '');
  return new StreamableFile(stream, {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  }).setErrorHandler((error, response) => {
    // Cutting the connection keeps a partial file from passing for a whole one.
    (response as unknown as Readable).destroy(error);
  });
}

/** Every page of a list, fetched as the download asks for it. */
export async function* everyPage<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

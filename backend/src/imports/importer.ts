import type { Validated } from '@contact-center/contract/validate';
import type { Cells, Column } from './columns';

/** The part of an importer that needs no database. */
export interface RowRules<Row> {
  columns: readonly Column[];
  /** Usually `validateInput(SomeDto, cells)`. Name problems by column key. */
  check(cells: Cells): Validated<Row>;
  /** A row that shares a key with an earlier row or a stored record is skipped as a duplicate. */
  keysOf?(row: Row): string[];
}

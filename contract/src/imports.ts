import type { ErrorBody } from './api';
import { AnyObject, OneOf, Optional, Rule, Text } from './fields';
import type { AppLanguage } from './notifications';
import type { FieldProblem } from './validate';

export const IMPORT_KINDS = ['customers', 'leads', 'tickets', 'bot-answers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_COLUMNS = 200;

/** A byte-order mark, which Excel's UTF-8 and Unicode formats carry, overrides the choice. */
export const ENCODINGS = [
  'UTF-8',
  'windows-1252',
  'gb18030',
  'Big5',
  'Shift_JIS',
  'EUC-KR',
  'windows-1251',
  'windows-1256',
] as const;
export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type Encoding = (typeof ENCODINGS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** For each field, the position of its column in the file, from 0; null leaves the field out. */
export type ColumnMapping = Record<string, number | null>;

const isMapping = (mapping: object) =>
  Object.values(mapping).every((index) => index === null || Number.isInteger(index));

export class ImportOptions {
  @Optional() @OneOf(ENCODINGS) encoding?: Encoding;
  @Optional() @OneOf(DATE_ORDERS) dateOrder?: DateOrder;
  @Optional() @OneOf(DECIMAL_MARKS) decimalMark?: DecimalMark;
  @Optional()
  @Rule('mapping', 'Give each field a column number or null', isMapping)
  @AnyObject()
  mapping?: ColumnMapping;
}

/** The file itself is the request's body. */
export class ImportUpload {
  @OneOf(IMPORT_KINDS) kind!: ImportKind;
  @Optional() @Text({ max: 255 }) fileName?: string;
}

export interface ImportField {
  key: string;
  labels: Record<AppLanguage, string>;
  required: boolean;
}

/** What the file leaves open. The import starts only once the options have settled each. */
export interface ImportQuestion extends FieldProblem {
  code: 'encoding' | 'dateOrder' | 'decimalMark' | 'missingColumn';
}

export interface RowProblem extends FieldProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The column's heading in the file. */
  column: string | null;
  value: string;
}

export interface ImportCounts {
  added: number;
  duplicates: number;
  failed: number;
}

export interface PreviewRow {
  row: number;
  outcome: keyof ImportCounts;
  /** Each mapped field as it was understood. */
  values: Record<string, string>;
}

export interface ImportPreview {
  id: string;
  fileName: string;
  headings: string[];
  fields: ImportField[];
  options: ImportOptions & { mapping: ColumnMapping };
  questions: ImportQuestion[];
  totalRows: number;
  /** What would happen to the first rows; nothing is written yet. */
  trial: ImportCounts;
  rows: PreviewRow[];
  problems: RowProblem[];
}

export const IMPORT_STATES = ['draft', 'running', 'done', 'stopped'] as const;
export type ImportState = (typeof IMPORT_STATES)[number];

export interface ImportProgress extends ImportCounts {
  id: string;
  kind: ImportKind;
  state: ImportState;
  /** Why it stopped. The rows counted so far are stored. */
  stoppedBy: ErrorBody | null;
  totalRows: number;
  /** The first ones; `GET /imports/:id/failed-rows` has every failed row. */
  problems: RowProblem[];
}

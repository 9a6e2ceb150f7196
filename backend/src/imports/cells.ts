import type { DateOrder, DecimalMark } from '@contact-center/contract/imports';
import type { FieldProblem } from '@contact-center/contract/validate';
import type { Zone } from 'luxon';
import { comparable, type CellType, type CellValue, type Column } from './columns';
import { readDate } from './dates';
import { readNumber } from './numbers';
import { isPlaceholder, splitList, unguardText } from './spreadsheet-text';

export interface Spelling {
  timeZone: string | Zone;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export type CellReading = { value?: CellValue; problem?: FieldProblem };

const YES = ['true', 'yes', 'y', '1', 'x', 'on', '✓', '是'];
const NO = ['false', 'no', 'n', '0', 'off', '否'];
const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;
const SPREADSHEET_ERROR = /^#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!|#{3,})$/;

const refuse = (code: string, message: string, params?: FieldProblem['params']): CellReading => ({
  problem: { code, message, params },
});

const valueOr = (value: CellValue | null | undefined, code: string, message: string) =>
  value == null ? refuse(code, message) : { value };

const DATE_HINT = 'Write the date like 2027-01-31 or 2027-01-31 09:00';

const READERS: Record<CellType, (text: string, spelling: Spelling) => CellReading> = {
  text: (text) => ({ value: text.trim() }),
  list: (text) => ({ value: splitList(text, false) }),
  lines: (text) => ({ value: splitList(text, true) }),
  phone: (text) =>
    SCIENTIFIC.test(text.trim())
      ? refuse('shortenedNumber', 'The spreadsheet cut digits off. Format the column as text')
      : {
          value: text
            .normalize('NFKC')
            .trim()
            .replace(/^'|(?<=^\d+)\.0$/g, ''),
        },
  number: (text, { decimalMark }) =>
    valueOr(readNumber(text, decimalMark), 'number', 'Enter a number'),
  flag: (text) => {
    const word = comparable(text);
    const known = YES.includes(word) || NO.includes(word);
    return known ? { value: YES.includes(word) } : refuse('yesOrNo', 'Write yes or no');
  },
  instant: (text, { timeZone, dateOrder }) =>
    valueOr(
      readDate(text, timeZone, dateOrder)?.toJSDate().toISOString(),
      'dateSpelling',
      DATE_HINT,
    ),
  day: (text, { timeZone, dateOrder }) =>
    valueOr(readDate(text, timeZone, dateOrder)?.toISODate(), 'dateSpelling', DATE_HINT),
};

function choiceReader(choices: NonNullable<Column['choices']>) {
  const entries = Object.entries(choices);
  const bySpelling = new Map(
    entries.flatMap(([value, others]) =>
      [...others, value].map((spelling) => [comparable(spelling), value] as const),
    ),
  );
  const listed = Object.keys(choices).join(', ');
  return (text: string): CellReading => {
    const value = Object.hasOwn(choices, text) ? text : bySpelling.get(comparable(text));
    return value
      ? { value }
      : refuse('unknownChoice', `Choose one of: ${listed}`, { choices: listed });
  };
}

/** Makes the reader of one column's cells. An empty cell gives neither value nor problem. */
export function cellReader(column: Column, spelling: Spelling): (cell: string) => CellReading {
  const read = column.choices ? choiceReader(column.choices) : READERS[column.type ?? 'text'];
  return (cell) => {
    if (cell.trim() === '' || isPlaceholder(cell)) {
      return column.required ? refuse('required', 'This is required') : {};
    }
    if (SPREADSHEET_ERROR.test(cell.trim())) {
      return refuse('formulaError', 'The cell holds a spreadsheet error instead of a value');
    }
    return read(unguardText(cell).replace(/\r\n?/g, '\n').normalize('NFC'), spelling);
  };
}

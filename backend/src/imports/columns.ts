export type CellValue = string | number | boolean | string[];

/** A row's non-empty cells by column key. */
export type Cells = Record<string, CellValue | undefined>;

/** How a cell is read. An `instant` becomes an ISO time in UTC, a `day` becomes YYYY-MM-DD. */
export type CellType = 'text' | 'phone' | 'list' | 'lines' | 'number' | 'flag' | 'instant' | 'day';

export interface Column {
  key: string;
  /** The heading on export. Import also accepts the key and the aliases, in any case or spacing. */
  label: string;
  /** The first Chinese one is also the field's name in the Chinese app. */
  aliases?: readonly string[];
  required?: boolean;
  /** Text unless given. A `list` splits at commas, semicolons or lines, `lines` at lines alone. */
  type?: CellType;
  /** The allowed values, each with its other spellings. */
  choices?: Readonly<Record<string, readonly string[]>>;
}

export interface ExportColumn<Item> extends Pick<Column, 'label' | 'type'> {
  value: (item: Item) => CellValue | Date | null | undefined;
}

/** What is left of a name once case, accents, spacing and punctuation are set aside. */
export function comparable(name: string): string {
  const folded = name.normalize('NFKD').toLowerCase();
  return folded.replace(/[^\p{L}\p{N}]/gu, '') || folded.trim();
}

export const namesOf = (column: Column): string[] =>
  [column.label, column.key, ...(column.aliases ?? [])].map(comparable);

/** Gives each column the position of its heading. Labels are served before aliases. */
export function matchHeadings(
  columns: readonly Column[],
  headings: readonly string[],
): Record<string, number | null> {
  const unclaimed = headings.map((heading): string | null => comparable(heading) || null);
  const claim = (names: string[]) => {
    const index = names.map((name) => unclaimed.indexOf(name)).find((found) => found >= 0);
    if (index !== undefined) unclaimed[index] = null;
    return index ?? null;
  };
  const byLabel = columns.map((column) => claim([comparable(column.label)]));
  return Object.fromEntries(
    columns.map((column, position) => [column.key, byLabel[position] ?? claim(namesOf(column))]),
  );
}

import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@contact-center/contract/api';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invalidField } from '../errors';

type SortValue = string | number | Date | null;

export interface Order<Row> {
  /** Never null, and ending in a unique column. */
  by: SQLWrapper[];
  direction: 'asc' | 'desc';
  /** A row's values for `by`. */
  of: (row: Row) => SortValue[];
}

/**
 * Keyset paging: put `after`, `orderBy` and `limit` in the query, and its rows through `page`.
 * A page costs the same however deep it lies.
 */
export function paging<Row>(query: PageQuery, { by, direction, of }: Order<Row>) {
  const size = query.limit ?? DEFAULT_PAGE_SIZE;
  return {
    after: query.cursor === undefined ? undefined : afterCursor(query.cursor, by, direction),
    orderBy: by.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    limit: size + 1,
    page<Found extends Row, Item>(
      this: void,
      rows: Found[],
      toItem: (row: Found) => Item,
    ): Page<Item> {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size).map((row) => toItem(row)),
        nextCursor: last ? Buffer.from(JSON.stringify(of(last))).toString('base64url') : null,
      };
    },
  };
}

/** A list that is always short enough to send whole. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

function afterCursor(cursor: string, by: SQLWrapper[], direction: 'asc' | 'desc'): SQL {
  const values = parseCursor(cursor);
  if (values?.length !== by.length) {
    throw invalidField('cursor', 'bad_cursor', 'Use the nextCursor of the previous page');
  }
  return sql`${by} ${sql.raw(direction === 'asc' ? '>' : '<')} ${values.map(String)}`;
}

function parseCursor(cursor: string): unknown[] | undefined {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Array.isArray(values) && values.every((value) => typeof value !== 'object')
      ? values
      : undefined;
  } catch {
    return undefined;
  }
}

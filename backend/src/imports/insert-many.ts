import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';

/**
 * Sends whole rows as one JSON parameter, which is several times faster than value by value.
 * Only the members of the first row are stored, and defaults that drizzle computes do not apply.
 */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key, column]) => key in first && !column.generatedIdentity,
  );
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const types = columns.map(([key, column]) => sql.raw(`"${key}" ${column.getSQLType()}`));
  await db.execute(sql`insert into ${table} ${names}
    select * from json_to_recordset(${JSON.stringify(rows)}) as given ${types}`);
}

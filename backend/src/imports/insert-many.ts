import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';

type Columns = [key: string, column: Column][];
type Row = Record<string, unknown>;

function asRecords(rows: Row[], columns: Columns, name: string): SQL {
  const narrowed = rows.map((row) => {
    const record: Row = {};
    for (const [key] of columns) record[key] = row[key];
    return record;
  });
  const types = columns.map(([key, column]) => sql.raw(`"${key}" ${column.getSQLType()}`));
  return sql`json_to_recordset(${JSON.stringify(narrowed)}) as ${sql.identifier(name)} ${types}`;
}

/**
 * Sends rows as JSON, and what they all have in common once, which is several times faster than
 * value by value. Only the members of the first row are stored, and defaults that drizzle computes
 * do not apply.
 */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  given: Table['$inferInsert'][],
): Promise<void> {
  const rows = given as Row[];
  const [first] = rows;
  if (!first) return;
  const columns: Columns = Object.entries(getTableColumns(table)).filter(
    ([key, column]) => key in first && !column.generatedIdentity,
  );
  const own = columns.filter(
    ([key], index) => !index || rows.some((row) => row[key] !== first[key]),
  );
  const common = columns.filter((column) => !own.includes(column));
  const names = [...own, ...common].map(([key]) => sql.identifier(toSnakeCase(key)));
  const sources = [asRecords(rows, own, 'own')];
  if (common.length > 0) sources.push(asRecords([first], common, 'common'));
  await db.execute(sql`insert into ${table} ${names} select * from ${sql.join(sources, sql`, `)}`);
}

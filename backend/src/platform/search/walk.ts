/**
 * Asked for a page, PostgreSQL walks the list in order, and reads all of it if it guessed wrongly
 * how many rows pass. These walk a bounded way first.
 */
import { and, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { lookUp } from './lookup';

export const WALKED_AT_MOST = 4000;
export const FEW_AT_MOST = 1500;
const FEW_IS_ONE_IN = 80;
/** The share of a walk that is tried first, to see whether the rest is worth it. */
const GLANCE = 1 / 8;

type Listed = PgTable & { id: PgColumn };

export interface Listing {
  /** The organisation and what was filtered by; not who may see it. */
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const ordered = ({ orderBy }: Listing, limit: number) =>
  sql`order by ${sql.join(orderBy, sql`, `)} limit ${limit}`;

/** The first ids that pass the test. `gaveUpAt` is the last row tried, if more may follow it. */
export async function walk(
  db: Db,
  table: Listed,
  listing: Listing,
  test: SQL | undefined,
  length = WALKED_AT_MOST,
) {
  const { rows } = await db.execute<{ id: string; passes: boolean; last: boolean }>(sql`
    select * from (
      select id, ${test} as passes, row_number() over () = ${length} as last
      from (select * from ${table} where ${listing.where} ${ordered(listing, length)})
        as ${sql.identifier(getTableName(table))}
    ) as tried where passes or last limit ${listing.limit}`);
  const ids = rows.filter(({ passes }) => passes).map(({ id }) => id);
  const gaveUpAt = ids.length < listing.limit ? rows.find(({ last }) => last)?.id : undefined;
  return { ids, gaveUpAt };
}

/** Every `id` that the query selects, unless there are more than a few. */
export async function allIfFew(db: Db, query: SQL): Promise<string[] | undefined> {
  // If it saw the limit, the planner would hope to reach it sooner without an index.
  const { rows } = await db.execute<{ id: string }>(sql`
    with found (id) as materialized (${query}) select id from found limit ${FEW_AT_MOST + 1}`);
  return rows.length > FEW_AT_MOST ? undefined : rows.map(({ id }) => id);
}

/** Selects the listing's first `visible` rows, quickly both for those who see many and few. */
export async function firstVisible(
  db: Db,
  table: Listed,
  listing: Listing,
  visible: SQL | undefined,
) {
  const length = Math.max(WALKED_AT_MOST, listing.limit * FEW_IS_ONE_IN);
  const where = and(listing.where, visible);
  const glanced = await walk(db, table, listing, visible, Math.ceil(length * GLANCE));
  if (!glanced.gaveUpAt) return lookUp(table.id, glanced.ids, where);

  const byWalking = async () => {
    const { ids, gaveUpAt } = await walk(db, table, listing, visible, length);
    return gaveUpAt ? undefined : ids;
  };
  const byIndex = () => allIfFew(db, sql`select id from ${table} where ${visible}`);
  const mayFill = glanced.ids.length >= listing.limit * GLANCE;
  const [likelier, other] = mayFill ? [byWalking, byIndex] : [byIndex, byWalking];
  // The offset hides the order and the limit, which would tempt the planner to walk on.
  const sorted = sql`select id from (select * from ${table} where ${where} offset 0)
    as ${sql.identifier(getTableName(table))} ${ordered(listing, listing.limit)}`;
  return lookUp(table.id, (await likelier()) ?? (await other()) ?? sorted, where);
}

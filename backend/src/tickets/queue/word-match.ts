/**
 * PostgreSQL cannot tell a rare word from a common one, and each needs its own plan: a common word
 * is met soonest by walking the list in order, and a rare one through the index.
 */
import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { tickets } from '../tickets.tables';

const WALKED_AT_MOST = 6000;

interface Listing {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** Selects every ticket that matches the tsquery. */
export const hasWords = (query: string) =>
  sql`tickets.id = any(array(select ticket_id from ticket_search where words @@ ${query}::tsquery))`;

/** As `hasWords`, but only sure to select the first `limit` matches of this listing. */
export async function firstWithWords(db: Db, query: string, listing: Listing): Promise<SQL> {
  const start = db
    .select({ id: tickets.id })
    .from(tickets)
    .where(listing.where)
    .orderBy(...listing.orderBy)
    .limit(WALKED_AT_MOST)
    .as('start');
  const met = await db
    .select()
    .from(start)
    .where(sql`(select words @@ ${query}::tsquery from ticket_search where ticket_id = start.id)`)
    .limit(listing.limit);
  const isComplete = met.length === listing.limit || (await db.$count(start)) < WALKED_AT_MOST;
  const ids = met.map(({ id }) => id);
  return isComplete ? inArray(tickets.id, ids) : hasWords(query);
}

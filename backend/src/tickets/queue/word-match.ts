/**
 * PostgreSQL cannot tell a rare word from a common one, and each needs its own plan. A common word
 * is met soonest by walking the list in order, a rare one through the index, and one in between,
 * or common only long ago, through the index a month at a time.
 */
import { and, gte, lt, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Actor } from '../../platform/access/policy';
import type { Db } from '../../platform/database/database';
import { lookUp } from '../../platform/search/lookup';
import { keysSeenBy, monthKey } from '../rules/search-keys';
import { tickets } from '../tickets.tables';

export const WALKED_AT_MOST = 2500;
export const RARE_AT_MOST = 2000;

export interface Listing {
  actor: Actor;
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  /** Set if the order is by age. */
  first?: 'newest' | 'oldest';
}

/** Each tsquery is a condition of its own, which lets the index skip what an earlier one rules out. */
function indexed(...queries: (string | undefined)[]): SQL {
  const conditions = queries.map((query) => (query ? sql`words @@ ${query}::tsquery` : undefined));
  return sql`select ticket_id from ticket_search where ${and(...conditions)}`;
}

/** The ids of the tickets that match the tsquery, leaving out most that the actor cannot see. */
export const idsWithWords = (actor: Actor, query: string) => indexed(keysSeenBy(actor), query);

/** Selects tickets of the listing that match the tsquery: at least the first `limit` of them. */
export async function firstWithWords(db: Db, query: string, listing: Listing): Promise<SQL> {
  return lookUp(tickets.id, await candidates(db, query, listing), listing.where);
}

async function candidates(db: Db, query: string, listing: Listing): Promise<string[] | SQL> {
  const { ids, stoppedAt } = await walk(db, query, listing);
  if (!stoppedAt) return ids;
  if (!listing.first) return idsWithWords(listing.actor, query);
  // The index expands a prefix anew for every month, so a rare one is better asked for once.
  const few = query.includes(':*') ? await allIfFew(db, query, listing.actor) : undefined;
  return few ?? monthByMonth(db, query, listing, ids, stoppedAt);
}

function listed(db: Db, { orderBy }: Listing, where: SQL | undefined, limit: number) {
  return db
    .select({ id: tickets.id, createdAt: tickets.createdAt })
    .from(tickets)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

/** `stoppedAt` is the age of the last ticket tried, if the walk gave up. */
async function walk(db: Db, query: string, listing: Listing) {
  const rows = await db
    .select({
      id: sql<string>`id`,
      matches: sql<boolean>`matches`,
      createdAt: sql`created_at`.mapWith(tickets.createdAt),
      isLast: sql<boolean>`is_last`,
    })
    .from(
      sql`(select *, row_number() over () = ${WALKED_AT_MOST} as is_last,
        (select words @@ ${query}::tsquery from ticket_search where ticket_id = start.id) as matches
      from ${listed(db, listing, listing.where, WALKED_AT_MOST)} as start) as tried`,
    )
    .where(sql`matches or is_last`)
    .limit(listing.limit);
  const ids = rows.filter(({ matches }) => matches).map(({ id }) => id);
  const last = rows.find(({ isLast }) => isLast);
  return { ids, stoppedAt: ids.length < listing.limit ? last?.createdAt : undefined };
}

async function allIfFew(db: Db, query: string, actor: Actor): Promise<string[] | undefined> {
  // If it saw the limit, the planner would hope to reach it sooner without the index.
  const { rows } = await db.execute<{ ticket_id: string }>(sql`
    with matching as materialized (${idsWithWords(actor, query)})
    select * from matching limit ${RARE_AT_MOST + 1}`);
  return rows.length > RARE_AT_MOST ? undefined : rows.map((row) => row.ticket_id);
}

async function monthByMonth(db: Db, query: string, listing: Listing, met: string[], from: Date) {
  const { actor, where, limit, first } = listing;
  const ids = new Set(met);
  for (let time: Date | undefined = from; time && ids.size < limit;) {
    const month = DateTime.fromJSDate(time, { zone: 'utc' }).startOf('month');
    const beyond: SQL =
      first === 'newest'
        ? lt(tickets.createdAt, month.toJSDate())
        : gte(tickets.createdAt, month.plus({ months: 1 }).toJSDate());
    const inMonth = indexed(monthKey(actor.orgId, time), keysSeenBy(actor), query);
    const [matches, [next]] = await Promise.all([
      listed(db, listing, lookUp(tickets.id, inMonth, where), limit),
      listed(db, listing, and(where, beyond), 1),
    ]);
    for (const { id } of matches) ids.add(id);
    time = next?.createdAt;
  }
  return [...ids];
}

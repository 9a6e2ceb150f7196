/**
 * PostgreSQL cannot tell a rare word from a common one, and each needs its own plan. A common word
 * is met soonest by walking the list in order, a rare one through the index, and one in between,
 * or common only long ago, through the index a month at a time.
 */
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { visibleTo, type Actor } from '../../platform/access/policy';
import type { Db } from '../../platform/database/database';
import { lookUp } from '../../platform/search/lookup';
import { allIfFew, walk, type Listing } from '../../platform/search/walk';
import { keysSeenBy, monthKey } from '../rules/search-keys';
import { tickets } from '../tickets.tables';

/** With this many met on the walk, two months will probably fill the page. */
const PROMISING = 5;

export interface TicketSearch extends Listing {
  actor: Actor;
  /** A tsquery. */
  words: string;
  /** Set if the order is by age. */
  first?: 'newest' | 'oldest';
}

/** Each tsquery is a condition of its own, which lets the index skip what an earlier one rules out. */
function indexed(...queries: (string | undefined)[]): SQL {
  const conditions = queries.map((query) => (query ? sql`words @@ ${query}::tsquery` : undefined));
  return sql`select ticket_id from ticket_search where ${and(...conditions)}`;
}

/** The ids of the tickets that match the tsquery, leaving out most that the actor cannot see. */
export const idsWithWords = (actor: Actor, words: string) => indexed(keysSeenBy(actor), words);

const among = (ids: string[] | SQL, { actor, where }: TicketSearch) =>
  lookUp(tickets.id, ids, and(where, visibleTo(actor, tickets)));

/** Selects matching tickets that the actor may see: at least the listing's first `limit`. */
export async function firstWithWords(db: Db, search: TicketSearch): Promise<SQL> {
  const { actor, words, first } = search;
  const matches = sql`(select words @@ ${words}::tsquery from ticket_search where ticket_id = tickets.id)`;
  const { ids, gaveUpAt } = await walk(
    db,
    tickets,
    search,
    and(visibleTo(actor, tickets), matches),
  );
  if (!gaveUpAt) return among(ids, search);
  if (!first) return among(idsWithWords(actor, words), search);
  return among(await monthByMonth(db, search, ids, gaveUpAt), search);
}

async function monthByMonth(db: Db, search: TicketSearch, met: string[], fromId: string) {
  const { actor, words, where, orderBy, limit, first } = search;
  const firstOf = (those: SQL | undefined, count: number) =>
    db
      .select({ id: tickets.id, createdAt: tickets.createdAt })
      .from(tickets)
      .where(those)
      .orderBy(...orderBy)
      .limit(count);

  const ids = new Set(met);
  let [next] = await firstOf(eq(tickets.id, fromId), 1);
  // Asking once is better if there are few matches: the index expands a prefix anew for every
  // month, and an agent may see little in any of them.
  const mayAskOnce = words.includes(':*') || actor.departments !== 'all';
  const askAfter = met.length < PROMISING ? 0 : 2;
  for (let months = 0; next && ids.size < limit; months++) {
    const few =
      mayAskOnce && months === askAfter && (await allIfFew(db, idsWithWords(actor, words)));
    if (few) return few;
    const month = DateTime.fromJSDate(next.createdAt, { zone: 'utc' }).startOf('month');
    const beyond =
      first === 'newest'
        ? lt(tickets.createdAt, month.toJSDate())
        : gte(tickets.createdAt, month.plus({ months: 1 }).toJSDate());
    const inMonth = indexed(monthKey(actor.orgId, next.createdAt), keysSeenBy(actor), words);
    const [matches, following] = await Promise.all([
      firstOf(among(inMonth, search), limit),
      firstOf(and(where, beyond), 1),
    ]);
    for (const { id } of matches) ids.add(id);
    [next] = following;
  }
  return [...ids];
}

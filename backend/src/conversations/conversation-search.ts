import { Injectable } from '@nestjs/common';
import { and, desc, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { Database, only, type Db } from '../platform/database/database';
import { lookUp } from '../platform/search/lookup';
import { matchesQuery, matchesSearch, wholeWordsQuery } from '../platform/search/tokens';
import { walk, type Listing } from '../platform/search/walk';
import { excerptAround } from './conversation-rules';
import { conversations, messages } from './conversations.tables';

const SAMPLE_BYTES = 2_000_000;
/** Testing one conversation takes about as long as reading this many matches from the index. */
const MATCHES_PER_STEP = 4;
/** Reading this many rows takes a fraction of the time that listing a common prefix's does. */
const TESTED_AT_MOST = 2000;

/** Tests each row in turn; `is true` keeps the planner from using the GIN index for it. */
const rowMatches = (column: SQLWrapper, text: string) =>
  sql`(${matchesSearch(column, text)}) is true`;

const testedInTurn = (text: string) =>
  or(
    sql`(select ${rowMatches(sql`c.search`, text)} from customers c
      where c.id = conversations.customer_id)`,
    sql`(select true from messages m where m.conversation_id = conversations.id
      and ${rowMatches(sql`m.search`, text)} limit 1)`,
  );

/** Rows of every organisation, as in the index. */
type Estimate = { matches: number; withWholeWords: number };

/** The same pages are sampled each time, so they stay cached. */
const estimated = (table: 'messages' | 'customers', text: string) => sql`(
  select (
    select json_build_object(
      'matches', count(*) filter (where ${matchesSearch(sql`search`, text)}) / share,
      'withWholeWords', count(*) filter (where ${matchesQuery(sql`search`, wholeWordsQuery(text))}) / share)
    from ${sql.identifier(table)} tablesample system (100 * share) repeatable (0))
  from least(1, ${SAMPLE_BYTES}::float / (1 + pg_relation_size(${table}::regclass))) as share)`;

/** The index skips through a whole word's rows but lists all of a prefix's, which may be millions. */
function indexMatches(column: SQLWrapper, text: string, { withWholeWords }: Estimate) {
  const wholeWords = wholeWordsQuery(text);
  return wholeWords && withWholeWords <= TESTED_AT_MOST
    ? sql`${matchesQuery(column, wholeWords)} and ${rowMatches(column, text)}`
    : matchesSearch(column, text);
}

/** Finds conversations by their messages and their customer. */
@Injectable()
export class ConversationSearch {
  constructor(private readonly database: Database) {}

  /**
   * Selects the listing's conversations that hold the text: at least its first `limit`. Walking the
   * list fills a page with a common word at once, but may never meet one that is common elsewhere.
   * So it walks for as long as the index would take, and then asks the index.
   */
  async containing(orgId: string, text: string, listing: Listing): Promise<SQL | undefined> {
    const { db } = this.database;
    const { rows } = await db.execute<{ inMessages: Estimate; inCustomers: Estimate }>(sql`select
      ${estimated('messages', text)} as "inMessages", ${estimated('customers', text)} as "inCustomers"`);
    const { inMessages, inCustomers } = only(rows);
    const steps = Math.floor((inMessages.matches + inCustomers.matches) / MATCHES_PER_STEP);
    const walked = steps > 0 && (await walk(db, conversations, listing, testedInTurn(text), steps));
    if (walked && !walked.gaveUpAt) return lookUp(conversations.id, walked.ids, listing.where);
    const indexedIds = sql`
      select m.conversation_id from messages m
        where m.org_id = ${orgId} and ${indexMatches(sql`m.search`, text, inMessages)}
      union
      select own.id from customers c join conversations own on own.customer_id = c.id
        where c.org_id = ${orgId} and ${indexMatches(sql`c.search`, text, inCustomers)}`;
    return and(listing.where, sql`conversations.id = any(array(${indexedIds}))`);
  }

  /**
   * Runs a query that may hold `containing`. With PostgreSQL's usual 4 MB, a common prefix's matches
   * overflow into whole pages, and a million rows are read to be tested again.
   */
  read<Rows>(text: string | undefined, query: (db: Db) => Promise<Rows>): Promise<Rows> {
    if (!text) return query(this.database.db);
    return this.database.transaction(async (tx) => {
      await tx.execute(sql`set local work_mem = '64MB'`);
      return query(tx);
    });
  }

  /** The latest matching message of each of these conversations that has one. */
  async hitsIn(rows: { id: string }[], text: string) {
    const { conversationId, seq, body } = messages;
    const ids = rows.map(({ id }) => id);
    const hits = await this.database.db
      .selectDistinctOn([conversationId], { conversationId, seq, body })
      .from(messages)
      .where(and(inArray(conversationId, ids), rowMatches(messages.search, text)))
      .orderBy(conversationId, desc(seq));
    return new Map(
      hits.map((hit) => [
        hit.conversationId,
        { seq: hit.seq, excerpt: excerptAround(hit.body, text) },
      ]),
    );
  }
}

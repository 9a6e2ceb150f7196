import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customers } from '../customers/customers.tables';
import { Database, type Db } from '../platform/database/database';
import { matchesSearch } from '../platform/search/tokens';
import { excerptAround } from './conversation-rules';
import { messages } from './conversations.tables';

const SAMPLE_SIZE = 25_000;
const COMMON_FROM = 50;

/** Tests each row in turn; `is true` keeps the planner from using the GIN index for it. */
const rowMatches = (column: SQLWrapper, text: string) =>
  sql`(${matchesSearch(column, text)}) is true`;

/** Finds conversations by their messages and their customer. */
@Injectable()
export class ConversationSearch {
  constructor(private readonly database: Database) {}

  /**
   * A rare word is looked up in the index. A common one would bring a million rows from there,
   * while walking the conversations in order fills a page at once. The planner cannot tell the
   * two apart for a prefix, so the newest rows decide.
   */
  async containing(orgId: string, text: string): Promise<SQL | undefined> {
    const common = await Promise.all(
      [messages, customers].map((table) => this.isCommon(table, orgId, text)),
    );
    if (common.includes(true)) {
      return or(
        sql`(select ${rowMatches(sql`c.search`, text)} from customers c
          where c.id = conversations.customer_id)`,
        sql`(select true from messages m where m.conversation_id = conversations.id
          and ${rowMatches(sql`m.search`, text)} limit 1)`,
      );
    }
    return sql`conversations.id = any(array(
      select m.conversation_id from messages m
        where m.org_id = ${orgId} and ${matchesSearch(sql`m.search`, text)}
      union
      select own.id from customers c join conversations own on own.customer_id = c.id
        where c.org_id = ${orgId} and ${matchesSearch(sql`c.search`, text)}))`;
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

  private async isCommon(table: typeof messages | typeof customers, orgId: string, text: string) {
    const { db } = this.database;
    const newest = db
      .select({ orgId: table.orgId, search: table.search })
      .from(table)
      .orderBy(desc(table.id))
      .limit(SAMPLE_SIZE)
      .as('newest');
    const matches = await db
      .select({ orgId: newest.orgId })
      .from(newest)
      .where(and(eq(newest.orgId, orgId), matchesSearch(newest.search, text)))
      .limit(COMMON_FROM);
    return matches.length === COMMON_FROM;
  }
}

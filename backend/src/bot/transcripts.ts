import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { conversations, messages } from '../conversations/conversations.tables';
import { customers } from '../customers/customers.tables';
import { Database } from '../platform/database/database';

const LATEST_MESSAGES = 200;

export interface TranscriptLine {
  seq: number;
  from: 'customer' | 'agent' | 'bot';
  text: string;
}

export interface Transcript {
  customerId: string;
  /** The customer's details on record, and those that the bot collected. */
  known: string[];
  lines: TranscriptLine[];
}

/** The only way in which conversations reach learning and drafting. Private notes are left out. */
@Injectable()
export class Transcripts {
  constructor(private readonly database: Database) {}

  async of(conversationIds: string[]): Promise<Map<string, Transcript>> {
    if (conversationIds.length === 0) return new Map();
    const lines = sql<TranscriptLine[] | null>`(
      select json_agg(
        json_build_object('seq', ${messages.seq}, 'from', ${messages.sender}, 'text', ${messages.body})
        order by ${messages.seq})
      from ${messages}
      where ${and(
        eq(messages.conversationId, conversations.id),
        gt(messages.seq, sql`${conversations.lastSeq} - ${LATEST_MESSAGES}`),
        eq(messages.private, false),
        ne(messages.sender, 'system'),
        ne(messages.body, ''),
        sql`${messages.extras} -> 'deleted' is null`,
      )})`;
    const { name, phone, email, company } = customers;
    const { id, customerId, handoff } = conversations;
    const rows = await this.database.db
      .select({ id, customerId, handoff, lines, details: { name, phone, email, company } })
      .from(conversations)
      .innerJoin(customers, eq(customers.id, customerId))
      .where(inArray(id, conversationIds));
    return new Map(
      rows.map((row) => [
        row.id,
        {
          customerId: row.customerId,
          known: [row.details, row.handoff?.details ?? {}]
            .flatMap((details) => Object.values<string | null>(details))
            .filter((detail) => detail !== null),
          lines: row.lines ?? [],
        },
      ]),
    );
  }
}

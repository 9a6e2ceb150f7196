import { type CustomerLanguage, customerLanguageOf } from '@contact-center/contract/languages';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { replyLanguage } from '../bot/dialogue/language';
import { Transcripts } from '../bot/transcripts';
import { ConversationStore } from '../conversations/conversation-store';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { TicketStore } from '../tickets/ticket-store';
import { ticketEvents } from '../tickets/tickets.tables';
import type { Line } from './engine/exchanges';

const LATEST_LINES = 40;

/** A conversation or ticket to reply to, without its notes. */
export interface Subject {
  id: string;
  customerName: string | null;
  language: CustomerLanguage;
  lines: Line[];
}

function subjectOf(
  id: string,
  customerName: string | null,
  tag: string | null,
  lines: Line[],
): Subject {
  const latest = lines.findLast(({ from }) => from === 'customer')?.text ?? '';
  const language = replyLanguage(latest, customerLanguageOf(tag));
  return { id, customerName, language, lines: lines.slice(-LATEST_LINES) };
}

@Injectable()
export class Subjects {
  constructor(
    private readonly database: Database,
    private readonly conversations: ConversationStore,
    private readonly tickets: TicketStore,
    private readonly transcripts: Transcripts,
  ) {}

  async conversation(actor: Actor, id: string): Promise<Subject> {
    const { customerName, language } = await this.conversations.findFor(
      this.database.db,
      actor,
      id,
    );
    const transcript = (await this.transcripts.of([id])).get(id);
    return subjectOf(id, customerName, language, transcript?.lines ?? []);
  }

  async ticket(actor: Actor, id: string): Promise<Subject> {
    const { db } = this.database;
    const ticket = await this.tickets.findFor(db, actor, id);
    const events = await db
      .select({ actorKind: ticketEvents.actorKind, text: ticketEvents.text })
      .from(ticketEvents)
      .where(
        and(
          eq(ticketEvents.ticketId, id),
          eq(ticketEvents.public, true),
          inArray(ticketEvents.kind, ['created', 'comment']),
        ),
      )
      .orderBy(desc(ticketEvents.position))
      .limit(LATEST_LINES);
    const senders: Record<string, Line['from']> = { customer: 'customer', employee: 'agent' };
    const lines = events
      .reverse()
      .map(({ actorKind, text }) => ({ from: senders[actorKind] ?? 'bot', text }));
    return subjectOf(id, ticket.customerName, ticket.language, [
      { from: 'customer', text: ticket.title },
      ...lines,
    ]);
  }
}

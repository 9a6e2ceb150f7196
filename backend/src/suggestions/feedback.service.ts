import { SUGGESTION_SOURCES, type SuggestionStats } from '@contact-center/contract/suggestions';
import { Injectable } from '@nestjs/common';
import { and, count, eq, gte, inArray, isNull, lt, or, sql, type Placeholder } from 'drizzle-orm';
import { MessageAwaitsDelivery } from '../conversations/conversations.events';
import type { Actor } from '../platform/access/policy';
import { Clock, DAY, HOUR } from '../platform/clock';
import { Database, perConnection, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { Every } from '../platform/jobs/timers';
import { TicketCommented } from '../tickets/tickets.events';
import type { Candidate, Tally } from './engine/choose';
import { outcomeOf, toOffered } from './engine/outcome';
import { suggestionOffers as offers, suggestionTallies as tallies } from './suggestions.tables';

const openOffer = (subjectId: string | Placeholder, employeeId: string | Placeholder) =>
  and(eq(offers.subjectId, subjectId), eq(offers.employeeId, employeeId), isNull(offers.outcome));

const findOpenOffer = perConnection((db) =>
  db
    .select()
    .from(offers)
    .where(openOffer(sql.placeholder('subjectId'), sql.placeholder('employeeId')))
    .prepare('open_offer'),
);

/** Learns from what agents send: no client has to report whether a suggestion was used. */
@Injectable()
export class Feedback {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async offer(
    { id: employeeId, orgId }: Actor,
    subjectId: string,
    chosen: Candidate[],
  ): Promise<void> {
    const { db } = this.database;
    if (chosen.length === 0)
      return void (await db.delete(offers).where(openOffer(subjectId, employeeId)));
    const offer = { items: chosen.map(toOffered), offeredAt: this.clock.now() };
    await db
      .insert(offers)
      .values({ orgId, employeeId, subjectId, ...offer })
      .onConflictDoUpdate({
        target: [offers.subjectId, offers.employeeId],
        targetWhere: sql`outcome is null`,
        set: offer,
      });
  }

  async talliesOf(orgId: string, keys: string[]): Promise<Map<string, Tally>> {
    if (keys.length === 0) return new Map();
    const rows = await this.database.db
      .select()
      .from(tallies)
      .where(and(eq(tallies.orgId, orgId), inArray(tallies.key, keys)));
    return new Map(rows.map((row) => [row.key, row]));
  }

  async stats(orgId: string, days = 30): Promise<SuggestionStats> {
    const rows = await this.database.db
      .select({ outcome: offers.outcome, source: offers.takenSource, replies: count() })
      .from(offers)
      .where(and(eq(offers.orgId, orgId), gte(offers.offeredAt, this.clock.ago(days * DAY))))
      .groupBy(offers.outcome, offers.takenSource);
    const total = (field: 'outcome' | 'source', value: string) =>
      rows.reduce((sum, row) => sum + (row[field] === value ? row.replies : 0), 0);
    const [used, edited, ignored] = [
      total('outcome', 'used'),
      total('outcome', 'edited'),
      total('outcome', 'ignored'),
    ];
    const all = used + edited + ignored;
    const takenBySource = Object.fromEntries(
      SUGGESTION_SOURCES.map((source) => [source, total('source', source)]),
    ) as SuggestionStats['takenBySource'];
    return { used, edited, ignored, rate: all ? (used + edited) / all : null, takenBySource };
  }

  @OnEvent(MessageAwaitsDelivery)
  async onMessage(tx: Tx, { message }: MessageAwaitsDelivery): Promise<void> {
    if (message.sender !== 'agent' || !message.authorId || !message.body) return;
    await this.judge(tx, message.conversationId, message.authorId, message.body);
  }

  @OnEvent(TicketCommented)
  async onComment(tx: Tx, { ticket, actor, event }: TicketCommented): Promise<void> {
    if (actor.kind === 'employee' && event.public)
      await this.judge(tx, ticket.id, actor.id, event.text);
  }

  @Every(HOUR)
  async dropOld(): Promise<void> {
    const neverAnswered = and(isNull(offers.outcome), lt(offers.offeredAt, this.clock.ago(DAY)));
    await this.database.db
      .delete(offers)
      .where(or(neverAnswered, lt(offers.offeredAt, this.clock.ago(90 * DAY))));
  }

  private async judge(tx: Tx, subjectId: string, employeeId: string, reply: string): Promise<void> {
    const [offer] = await findOpenOffer(tx).execute({ subjectId, employeeId });
    if (!offer) return;
    const { outcome, taken } = outcomeOf(offer.items, reply);
    await tx
      .update(offers)
      .set({ outcome, takenSource: taken?.source, items: [] })
      .where(eq(offers.id, offer.id));
    // In key order, so that two replies cannot deadlock.
    const keys = [...new Set(offer.items.map(({ key }) => key))].sort();
    await tx
      .insert(tallies)
      .values(
        keys.map((key) => ({
          orgId: offer.orgId,
          key,
          offered: 1,
          taken: Number(key === taken?.key),
        })),
      )
      .onConflictDoUpdate({
        target: [tallies.orgId, tallies.key],
        set: {
          offered: sql`${tallies.offered} + 1`,
          taken: sql`${tallies.taken} + excluded.taken`,
        },
      });
  }
}

import type { TicketContext, TicketLink, TicketRelation } from '@contact-center/contract/tickets';
import { MAX_TICKET_FOLLOWERS, MAX_TICKET_TAGS } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { canSee, visibleTo, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { found, invalidField } from '../platform/errors';
import { ChatLinks } from './customer/chat-links';
import { PublicReplies } from './customer/public-replies';
import { diffTickets, union } from '@contact-center/contract/ticket-diff';
import { eventsFor, movedTo, statusAfterCustomerReply, type EventDraft } from './rules/ticket-life';
import { TicketEditor } from './ticket-editor';
import { TicketStore } from './ticket-store';
import { asEmployee } from './tickets.events';
import { ticketEvents, ticketLinks, tickets, type TicketRow } from './tickets.tables';
import { referenceColumns } from './tickets.views';

const MAX_LINKS = 100;

const linkEvent = (
  kind: 'link' | 'unlink',
  relation: TicketRelation,
  { id, number }: TicketRow,
): EventDraft => ({
  kind,
  text: `${kind === 'unlink' ? 'no longer ' : ''}${relation.replaceAll('_', ' ')} #${number}`,
  details: { link: { id, number, relation } },
});

/** Merges and links between tickets. */
@Injectable()
export class TicketRelations {
  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly editor: TicketEditor,
    private readonly replies: PublicReplies,
    private readonly chats: ChatLinks,
    private readonly clock: Clock,
  ) {}

  async context(actor: Actor, id: string): Promise<TicketContext> {
    const { db } = this.database;
    const ticket = await this.store.findFor(db, actor, id);
    const related = await db.select().from(ticketLinks).where(eq(ticketLinks.ticketId, id));
    const named = [ticket.mergedIntoId, ticket.followUpOfId, ...related.map((row) => row.otherId)];
    const { mergedIntoId, followUpOfId } = tickets;
    const rows = await db
      .select({ ...referenceColumns, mergedIntoId, followUpOfId })
      .from(tickets)
      .where(
        and(
          visibleTo(actor, tickets),
          or(
            inArray(
              tickets.id,
              named.filter((id) => id !== null),
            ),
            eq(mergedIntoId, id),
            eq(followUpOfId, id),
          ),
        ),
      )
      .limit(5 * MAX_LINKS);
    const links = rows.map(({ mergedIntoId, followUpOfId, ...other }): TicketLink => {
      if (other.id === ticket.mergedIntoId) return { ...other, relation: 'merged_into' };
      if (other.id === ticket.followUpOfId) return { ...other, relation: 'follow_up_of' };
      if (mergedIntoId === id) return { ...other, relation: 'merged_from' };
      return { ...other, relation: followUpOfId === id ? 'followed_up_by' : 'related' };
    });
    return {
      links: links.sort((a, b) => a.number - b.number),
      replyRoute: await this.replies.describeRoute(db, ticket),
      customerUrl: ticket.customerId && this.replies.pageUrl(ticket),
    };
  }

  setLinked(actor: Actor, id: string, otherId: string, linked: boolean): Promise<void> {
    return this.database.transaction(async (tx) => {
      const [ticket, other] = await this.lockBoth(tx, actor, id, otherId);
      if (id === otherId) {
        throw invalidField('ticketId', 'link_to_itself', 'A ticket cannot be linked to itself');
      }
      if (linked && (await tx.$count(ticketLinks, eq(ticketLinks.ticketId, id))) >= MAX_LINKS) {
        throw invalidField('ticketId', 'too_many_links', `At most ${MAX_LINKS} links are allowed`);
      }
      const pair = [id, otherId];
      const changed = await (
        linked
          ? tx
              .insert(ticketLinks)
              .values([
                { ticketId: id, otherId },
                { ticketId: otherId, otherId: id },
              ])
              .onConflictDoNothing()
          : tx
              .delete(ticketLinks)
              .where(and(inArray(ticketLinks.ticketId, pair), inArray(ticketLinks.otherId, pair)))
      ).returning();
      if (changed.length === 0) return;
      const kind = linked ? 'link' : 'unlink';
      await this.store.save(tx, ticket, {}, asEmployee(actor), [linkEvent(kind, 'related', other)]);
      await this.store.save(tx, other, {}, asEmployee(actor), [linkEvent(kind, 'related', ticket)]);
    });
  }

  /** Closes the source, and returns the ticket that now has its history. */
  merge(actor: Actor, id: string, intoId: string): Promise<TicketRow> {
    return this.database.transaction(async (tx) => {
      const [source, named] = await this.lockBoth(tx, actor, id, intoId);
      const target = await this.store.survivorOf(tx, named);
      mustBeMergeable(source, named, target);
      found(canSee(actor, target) || undefined, 'Ticket');

      await tx
        .update(ticketEvents)
        .set({
          ticketId: target.id,
          customerId: sql`coalesce(customer_id, ${source.customerId})`,
          text: sql`case when kind = 'created' and text = '' and not details ? 'fromNumber'
            then ${[source.title, source.description].join('\n\n').trim()} else text end`,
          details: sql`jsonb_build_object('fromNumber', ${source.number}::int) || details`,
        })
        .where(eq(ticketEvents.ticketId, source.id));
      const now = this.clock.now();
      await this.apply(tx, actor, target, inherited(source, target, now), 'merged_from', source);
      const closing = { ...movedTo(source, 'closed', now), mergedIntoId: target.id };
      await this.apply(tx, actor, source, closing, 'merged_into', target);
      await this.store.reindex(tx, target);
      await this.chats.redirect(tx, source.id, source.customerId, target);
      return target;
    });
  }

  private async apply(
    tx: Tx,
    actor: Actor,
    ticket: TicketRow,
    values: Partial<TicketRow>,
    relation: TicketRelation,
    other: TicketRow,
  ): Promise<void> {
    const after = await this.editor.timed(tx, ticket, { ...ticket, ...values }, this.clock.now());
    await this.store.save(
      tx,
      ticket,
      { ...after, version: ticket.version + 1 },
      asEmployee(actor),
      [linkEvent('link', relation, other), ...eventsFor(diffTickets(ticket, after))],
    );
  }

  /** In the order of their ids, so that two opposite merges cannot deadlock. */
  private async lockBoth(tx: Tx, actor: Actor, a: string, b: string) {
    const first = await this.store.lockFor(tx, actor, a < b ? a : b);
    const second = await this.store.lockFor(tx, actor, a < b ? b : a);
    return a < b ? ([first, second] as const) : ([second, first] as const);
  }
}

function mustBeMergeable(source: TicketRow, named: TicketRow, target: TicketRow): void {
  const refuse = (code: string, message: string) => invalidField('intoId', code, message);
  if (source.id === named.id) {
    throw refuse('merge_into_itself', 'A ticket cannot be merged into itself');
  }
  if (source.id === target.id) {
    throw refuse('merge_circle', 'That ticket was merged into this one, so this would be a circle');
  }
  if (source.mergedIntoId) throw refuse('already_merged', 'This ticket has already been merged');
  if (source.status === 'closed' || target.status === 'closed') {
    throw refuse('merge_closed', 'A closed ticket cannot take part in a merge');
  }
}

/** The target keeps what it has, and takes from the source what it lacks. */
function inherited(source: TicketRow, target: TicketRow, now: Date): Partial<TicketRow> {
  const { customerId, customerName, customerEmail, conversationId, replyTo, language } = source;
  const sameCustomer = !target.customerId || target.customerId === customerId;
  const hasOwnRoute = target.conversationId ?? target.replyTo;
  const { wroteOnChannelId, wroteAt } = source;
  return {
    ...(source.awaitsReply && movedTo(target, statusAfterCustomerReply(target.status), now)),
    ...(sameCustomer && { customerId, customerName, customerEmail }),
    ...(sameCustomer && !hasOwnRoute && { conversationId, replyTo, language }),
    ...(sameCustomer && !target.wroteAt && { wroteOnChannelId, wroteAt }),
    awaitsReply: source.awaitsReply || target.awaitsReply,
    tags: union(target.tags, source.tags).slice(0, MAX_TICKET_TAGS),
    followerIds: union(target.followerIds, source.followerIds).slice(0, MAX_TICKET_FOLLOWERS),
    mentionedIds: union(target.mentionedIds, source.mentionedIds),
    fields: { ...source.fields, ...target.fields },
  };
}

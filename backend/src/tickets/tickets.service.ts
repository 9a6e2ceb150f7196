import type { NewTicketComment } from '@contact-center/contract/ticket-events';
import type { TicketChanges } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock';
import { only, type Tx } from '../platform/database/database';
import { conflict, invalid, Refusal } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Files } from '../platform/files/files.service';
import { PublicReplies } from './customer/public-replies';
import { diffTickets, union } from '@contact-center/contract/ticket-diff';
import { dropsWords } from './rules/search-words';
import { eventsFor } from './rules/ticket-life';
import { breachesAt } from './sla/sla-clocks';
import { TicketEditor } from './ticket-editor';
import { TicketOpener, type ImportedTicket, type TicketInput } from './ticket-opener';
import { findRepeatedEvent } from './ticket-statements';
import { TicketStore } from './ticket-store';
import { TicketChanged, TicketCommented, type TicketActor } from './tickets.events';
import type { TicketEventRow, TicketRow } from './tickets.tables';

const CLOSED_IS_FINAL = 'This ticket is closed, and a closed ticket cannot change';

/**
 * What people, rules, macros and the bot do to tickets, within the caller's transaction. Callers
 * have checked access and locked the ticket. A refusal is thrown before anything is written.
 */
@Injectable()
export class TicketsService {
  constructor(
    private readonly store: TicketStore,
    private readonly editor: TicketEditor,
    private readonly opener: TicketOpener,
    private readonly replies: PublicReplies,
    private readonly files: Files,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async create(tx: Tx, orgId: string, actor: TicketActor, input: TicketInput): Promise<TicketRow> {
    return (
      (await this.opener.alreadyOpened(tx, orgId, input.clientId)) ??
      this.opener.open(tx, await this.opener.prepare(tx, orgId, input), actor, input)
    );
  }

  createMany(tx: Tx, orgId: string, actor: TicketActor, inputs: ImportedTicket[]): Promise<void> {
    return this.opener.import(tx, orgId, actor, inputs);
  }

  /** Changes `ticket` itself, and returns it. */
  async change(tx: Tx, ticket: TicketRow, actor: TicketActor, input: TicketChanges) {
    if (input.version !== undefined && input.version !== ticket.version) {
      const message = 'Someone changed this ticket after you opened it';
      throw conflict('stale_version', message, { version: ticket.version });
    }
    const now = this.clock.now();
    const edited = await this.editor.edited(tx, ticket, input, now);
    const changes = diffTickets(ticket, edited);
    if (changes.length === 0) return ticket;
    if (ticket.status === 'closed') {
      const fields = Object.fromEntries(changes.map(({ field }) => [field, CLOSED_IS_FINAL]));
      throw new Refusal(422, { code: 'ticket_closed', message: CLOSED_IS_FINAL, fields });
    }
    const after = await this.editor.timed(tx, ticket, edited, now);
    const version = ticket.version + 1;
    await this.store.save(tx, ticket, { ...after, version }, actor, eventsFor(changes));
    if (changes.some(dropsWords)) await this.store.reindex(tx, ticket);
    await this.events.emit(tx, new TicketChanged(ticket, actor, changes));
    return ticket;
  }

  /** An internal note, or with `public` a reply to the customer. */
  async comment(tx: Tx, ticket: TicketRow, actor: TicketActor, input: NewTicketComment) {
    const { clientId = null, text, public: isPublic = false } = input;
    const stored = await this.alreadyStored(tx, ticket, clientId);
    if (stored) return stored;
    if (isPublic && ticket.status === 'closed') {
      throw invalid(
        'ticket_closed',
        'This ticket is closed; open a new one to write to the customer',
      );
    }
    const mentionIds = union(input.mentionIds);
    await this.editor.colleagues(tx, ticket.orgId, 'mentionIds', mentionIds);
    const now = this.clock.now();
    const answers = isPublic && actor.kind === 'employee';
    const changes = {
      ...breachesAt(ticket, now),
      mentionedIds: union(ticket.mentionedIds, mentionIds),
      ...(answers && { firstRespondedAt: ticket.firstRespondedAt ?? now, awaitsReply: false }),
    };
    const draft = {
      kind: 'comment' as const,
      clientId,
      text,
      attachments: await this.files.attach(tx, ticket.orgId, actor.id ?? '', input.attachmentIds),
      details: mentionIds.length > 0 ? { mentionIds } : {},
    };
    const event = isPublic
      ? await this.replies.send(tx, ticket, changes, actor, draft)
      : only(await this.store.save(tx, ticket, changes, actor, [draft]));
    await this.events.emit(tx, new TicketCommented(ticket, actor, event));
    return event;
  }

  /** Shows on the timeline that a rule acted, when it changed nothing on the ticket itself. */
  async recordRule(tx: Tx, ticket: TicketRow, rule: TicketActor, text = ''): Promise<void> {
    await this.store.save(tx, ticket, {}, rule, [{ kind: 'rule', text }]);
  }

  async alreadyStored(
    tx: Tx,
    ticket: TicketRow,
    clientId: string | null,
  ): Promise<TicketEventRow | undefined> {
    if (!clientId) return undefined;
    const [stored] = await findRepeatedEvent(tx).execute({ orgId: ticket.orgId, clientId });
    if (!stored || stored.ticketId === ticket.id) return stored;
    throw conflict('client_id_taken', 'This client id was used on another ticket');
  }
}

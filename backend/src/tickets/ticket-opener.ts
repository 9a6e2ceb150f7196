import { storableText } from '@contact-center/contract/text';
import {
  MAX_TICKET_TEXT,
  type NewTicket,
  type TicketSource,
} from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { ConversationStore } from '../conversations/conversation-store';
import { Clock } from '../platform/clock';
import type { Db, Tx } from '../platform/database/database';
import { invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Files, type StoredFile } from '../platform/files/files.service';
import { PublicReplies } from './customer/public-replies';
import { blankTicket } from './rules/ticket-life';
import { TicketEditor } from './ticket-editor';
import { TicketNumbers } from './ticket-numbers';
import { findRepeatedTicket } from './ticket-statements';
import { TicketStore } from './ticket-store';
import { TicketCreated, type TicketActor } from './tickets.events';
import type { TicketRow } from './tickets.tables';

export interface TicketInput extends NewTicket {
  source?: TicketSource;
  replyTo?: string | null;
  language?: string | null;
  followUpOfId?: string;
  /** Files that are attached already, as a customer's are. */
  files?: StoredFile[];
  /** From a machine's mail: it is not acknowledged. */
  automatic?: boolean;
}

export interface ImportedTicket extends NewTicket {
  externalId?: string | null;
  createdAt?: Date;
  resolvedAt?: Date | null;
}

/** Opens tickets in two steps, so that a number is only taken for one that will be stored. */
@Injectable()
export class TicketOpener {
  constructor(
    private readonly store: TicketStore,
    private readonly numbers: TicketNumbers,
    private readonly editor: TicketEditor,
    private readonly replies: PublicReplies,
    private readonly conversations: ConversationStore,
    private readonly files: Files,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async alreadyOpened(db: Db, orgId: string, clientId?: string): Promise<TicketRow | undefined> {
    if (!clientId) return undefined;
    return (await findRepeatedTicket(db).execute({ orgId, clientId }))[0];
  }

  async prepare(db: Db, orgId: string, input: TicketInput): Promise<TicketRow> {
    const now = this.clock.now();
    const conversation = await this.conversationOf(db, orgId, input);
    const {
      customerId = conversation?.customerId,
      departmentId = conversation?.departmentId,
      source = conversation ? 'conversation' : 'agent',
    } = input;
    const blank = { ...blankTicket(orgId, now), source };
    // A long mail stays whole on the timeline; the description must remain editable.
    const description =
      input.description && storableText(input.description.slice(0, MAX_TICKET_TEXT));
    const changes = {
      ...input,
      description,
      customerId: customerId ?? conversation?.customerId,
      departmentId,
    };
    return {
      ...(await this.editor.timed(
        db,
        null,
        await this.editor.edited(db, blank, changes, now),
        now,
      )),
      number: await this.numbers.next(db, orgId),
      clientId: input.clientId ?? null,
      conversationId: conversation?.id ?? null,
      followUpOfId: input.followUpOfId ?? null,
      replyTo: input.replyTo ?? null,
      language: input.language ?? conversation?.language ?? null,
    };
  }

  async open(tx: Tx, prepared: TicketRow, actor: TicketActor, input: TicketInput) {
    const byCustomer = actor.kind === 'customer';
    const { automatic = false, attachmentIds } = input;
    const ticket = { ...prepared, awaitsReply: byCustomer && !automatic };
    await this.store.insert(tx, ticket, actor, {
      kind: 'created',
      // An agent's description is internal; a customer's is their first message.
      public: byCustomer,
      text: byCustomer ? input.description : '',
      details: automatic ? { automatic } : {},
      attachments:
        input.files ?? (await this.files.attach(tx, ticket.orgId, actor.id ?? '', attachmentIds)),
    });
    if (!automatic) await this.replies.acknowledge(tx, ticket);
    await this.events.emit(tx, new TicketCreated(ticket, actor, automatic));
    return ticket;
  }

  /** History from another tool: no acknowledgement, notification, rule, SLA or alert. */
  async import(tx: Tx, orgId: string, actor: TicketActor, inputs: ImportedTicket[]): Promise<void> {
    const now = this.clock.now();
    const rows: TicketRow[] = [];
    for (const input of inputs) {
      const { createdAt = now, resolvedAt, externalId = null } = input;
      // The importer found these in the organisation, so they are not looked up row by row.
      const { assigneeId = null, departmentId = null, customerId = null } = input;
      const blank = blankTicket(orgId, createdAt);
      Object.assign(blank, { source: 'import', externalId, assigneeId, departmentId, customerId });
      const row = await this.editor.edited(tx, blank, input, resolvedAt ?? createdAt);
      if (row.dueAt && row.dueAt < now) row.sentAlerts = ['overdue'];
      rows.push(row);
    }
    await this.store.insertQuietly(tx, orgId, rows, actor);
  }

  private async conversationOf(db: Db, orgId: string, { conversationId, customerId }: TicketInput) {
    if (!conversationId) return undefined;
    const conversation = await this.conversations.find(db, conversationId);
    if (conversation?.orgId !== orgId) {
      throw invalidField('conversationId', 'unknown_conversation', 'There is no such conversation');
    }
    if (customerId && customerId !== conversation.customerId) {
      throw invalidField('customerId', 'other_customer', "The conversation is another customer's");
    }
    return conversation;
  }
}

import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import { ConversationChanged, CustomerWrote } from '../../conversations/conversations.events';
import { conversations, messages, type MessageRow } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import type { Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { findLastWriter } from '../ticket-statements';
import { TicketStore } from '../ticket-store';
import { TicketChanged, TicketCreated } from '../tickets.events';
import type { TicketRow } from '../tickets.tables';
import { CustomerReplies } from './customer-replies';
import { asLinked } from './public-replies';

/** Keeps a chat and the ticket that last wrote in it in step. */
@Injectable()
export class ChatLinks {
  constructor(
    private readonly store: TicketStore,
    private readonly replies: CustomerReplies,
    private readonly conversations: ConversationStore,
    private readonly log: MessageLog,
  ) {}

  @OnEvent(TicketCreated)
  async noteInConversation(tx: Tx, { ticket }: TicketCreated): Promise<void> {
    if (!ticket.conversationId) return;
    const params = { ticketId: ticket.id, number: String(ticket.number) };
    const text = `Ticket #${ticket.number} was opened`;
    await this.log.record(tx, ticket.conversationId, { kind: 'ticket_opened', params }, text);
  }

  @OnEvent(ConversationChanged)
  async linkNewConversation(tx: Tx, { before, after }: ConversationChanged): Promise<void> {
    if (before) return;
    const { customerId, channelId } = after;
    const [ticket] = await findLastWriter(tx).execute({ customerId, channelId });
    const current = ticket && (await this.conversations.find(tx, after.id));
    if (current) await this.conversations.change(tx, current, { ticket: asLinked(ticket) });
  }

  @OnEvent(CustomerWrote)
  async copyToTicket(tx: Tx, { conversation, messages }: CustomerWrote): Promise<void> {
    const { id, customerId, customerName, channelType, closedAt } = conversation;
    // What a closed conversation took without reopening was its rating.
    const answers = messages.filter(({ sentAt }) => !closedAt || sentAt < closedAt);
    const [first] = answers;
    const linked =
      first && conversation.ticket && (await this.store.lock(tx, conversation.ticket.id));
    if (!linked) return;

    let ticket = await this.replies.currentOf(tx, linked, customerId, (next) =>
      this.store.lock(tx, next),
    );
    if (ticket.status === 'closed' && !(await this.answersTicket(tx, first))) {
      return void (await this.relink(tx, id, null));
    }
    for (const { body, attachments, extras } of answers) {
      ticket = await this.replies.receive(tx, ticket, {
        ...{ customerId, name: customerName, conversationId: id },
        text: body,
        keepFiles: () => attachments,
        details: { via: channelType, automatic: extras.automatic },
      });
    }
    if (ticket.id !== linked.id) await this.relink(tx, id, ticket);
  }

  @OnEvent(TicketChanged)
  async followChange(tx: Tx, { ticket, changes }: TicketChanged): Promise<void> {
    const formerCustomer = changes.find(({ field }) => field === 'customerId')?.from;
    if (typeof formerCustomer === 'string')
      await this.redirect(tx, ticket.id, formerCustomer, null);
    else if (ticket.wroteAt && changes.some(({ field }) => field === 'assigneeId')) {
      await this.redirect(tx, ticket.id, ticket.customerId, ticket);
    }
  }

  /** Makes the customer's conversations that name one ticket name another, or none. */
  async redirect(tx: Tx, fromId: string, customerId: string | null, to: TicketRow | null) {
    if (!customerId) return;
    const naming = and(eq(conversations.customerId, customerId), sql`ticket->>'id' = ${fromId}`);
    for (const conversation of await this.conversations.lockAll(tx, naming)) {
      await this.conversations.change(tx, conversation, { ticket: to && asLinked(to) });
    }
  }

  private async relink(tx: Tx, conversationId: string, ticket: TicketRow | null) {
    const conversation = await this.conversations.find(tx, conversationId);
    if (conversation) {
      await this.conversations.change(tx, conversation, { ticket: ticket && asLinked(ticket) });
    }
  }

  /** False when someone in the chat has written since the ticket did. */
  private async answersTicket(tx: Tx, { conversationId, seq }: MessageRow): Promise<boolean> {
    const [last] = await this.log
      .select(
        tx,
        and(
          eq(messages.conversationId, conversationId),
          lt(messages.seq, seq),
          eq(messages.private, false),
          ne(messages.sender, 'customer'),
          sql`(sender <> 'system' or extras ? 'ticketId')`,
        ),
      )
      .orderBy(desc(messages.seq))
      .limit(1);
    return last?.extras.ticketId !== undefined;
  }
}

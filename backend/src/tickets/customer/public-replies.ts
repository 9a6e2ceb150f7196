import type { LinkedTicket } from '@contact-center/contract/conversations';
import type { DeliveryState } from '@contact-center/contract/messages';
import type { ReplyRoute } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { DELIVERY_FOLLOWS } from '../../conversations/conversation-rules';
import { ConversationStore } from '../../conversations/conversation-store';
import { MessageChanged } from '../../conversations/conversations.events';
import { messages, type ConversationRow } from '../../conversations/conversations.tables';
import { MailDelivery, MailRequested } from '../../conversations/customer-mail.events';
import { MessageLog } from '../../conversations/message-log';
import { identities } from '../../customers/customers.tables';
import { Clock } from '../../platform/clock';
import { Settings } from '../../platform/config/settings';
import { only, type Db, type Tx } from '../../platform/database/database';
import { invalid } from '../../platform/errors';
import { Events, OnEvent } from '../../platform/events/events';
import type { EventDraft } from '../rules/ticket-life';
import { TicketSetups } from '../setup/ticket-setup.cache';
import { TicketStore } from '../ticket-store';
import { SYSTEM, type TicketActor } from '../tickets.events';
import { ticketEvents, type TicketEventRow, type TicketRow } from '../tickets.tables';
import { linkLine, receivedLine } from './acknowledgement';
import { pageToken } from './page-token';

type Route =
  | { via: 'conversation'; conversation: ConversationRow }
  | { via: 'email'; address: string; channelId?: string }
  | { via: 'none' };

const UNREACHABLE = 'The ticket has no conversation, and no customer with an e-mail address';

export const asLinked = ({ id, number, assigneeName }: TicketRow): LinkedTicket => ({
  id,
  number,
  assigneeName,
});

/** The one way by which a ticket's words reach its customer. */
@Injectable()
export class PublicReplies {
  constructor(
    private readonly store: TicketStore,
    private readonly setups: TicketSetups,
    private readonly conversations: ConversationStore,
    private readonly log: MessageLog,
    private readonly events: Events,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  pageUrl(ticket: TicketRow): string {
    return `${this.settings.publicUrl}/t/${pageToken(ticket)}`;
  }

  async describeRoute(db: Db, ticket: TicketRow): Promise<ReplyRoute> {
    const route = await this.routeOf(db, ticket);
    if (route.via === 'email') return { via: 'email', address: route.address };
    if (route.via === 'none') return route;
    return { via: 'conversation', channelType: route.conversation.channelType };
  }

  async acknowledge(tx: Tx, ticket: TicketRow): Promise<void> {
    const { settings } = await this.setups.of(tx, ticket.orgId);
    if (!settings.acknowledge || ticket.status === 'closed') return;
    const route = await this.routeOf(tx, ticket);
    if (route.via === 'none') return;
    const text = receivedLine(ticket.language, ticket.number);
    await this.send(tx, ticket, {}, SYSTEM, { kind: 'acknowledgement', text }, route);
  }

  /** Stores the reply with `changes`, and sends it. With no way to the customer it has failed. */
  async send(
    tx: Tx,
    ticket: TicketRow,
    changes: Partial<TicketRow>,
    actor: TicketActor,
    draft: EventDraft,
    knownRoute?: Route,
  ): Promise<TicketEventRow> {
    const route = knownRoute ?? (await this.routeOf(tx, ticket));
    const reply: EventDraft = {
      ...draft,
      public: true,
      deliveryState: route.via === 'none' ? 'failed' : 'sending',
      deliveryError: route.via === 'none' ? UNREACHABLE : null,
      details: { ...draft.details, via: channelOf(route) },
    };
    const wrote = this.wrote(ticket, route, reply);
    const event = only(await this.store.save(tx, ticket, { ...changes, ...wrote }, actor, [reply]));
    return this.dispatch(tx, ticket, event, route);
  }

  async retry(tx: Tx, ticket: TicketRow, event: TicketEventRow): Promise<TicketEventRow> {
    if (event.deliveryState !== 'failed' && event.deliveryState !== 'unknown') return event;
    if (event.customerId && event.customerId !== ticket.customerId) {
      throw invalid('other_customer', 'This reply was written to another customer');
    }
    const route = await this.routeOf(tx, ticket);
    if (route.via === 'none') throw invalid('unreachable', UNREACHABLE);
    const again = only(
      await tx
        .update(ticketEvents)
        .set({
          deliveryState: 'sending',
          deliveryError: null,
          customerId: ticket.customerId,
          details: { ...event.details, via: channelOf(route) },
        })
        .where(eq(ticketEvents.id, event.id))
        .returning(),
    );
    await this.store.save(tx, ticket, this.wrote(ticket, route, event), SYSTEM, []);
    this.store.announce(tx, ticket, [again]);
    return this.dispatch(tx, ticket, again, route, true);
  }

  @OnEvent(MessageChanged)
  async followMessage(tx: Tx, { message }: MessageChanged): Promise<void> {
    if (!message.extras.ticketId || !message.clientId) return;
    await this.setDelivery(tx, message.clientId, message.deliveryState, message.deliveryError);
  }

  @OnEvent(MailDelivery)
  async followMail(tx: Tx, { thread, ref, state, error }: MailDelivery): Promise<void> {
    if (thread.kind === 'ticket') await this.setDelivery(tx, ref, state, error);
  }

  private async routeOf(db: Db, ticket: TicketRow): Promise<Route> {
    if (ticket.replyTo) return { via: 'email', address: ticket.replyTo };
    const linked =
      ticket.conversationId && (await this.conversations.find(db, ticket.conversationId));
    if (!linked) {
      return ticket.customerEmail
        ? { via: 'email', address: ticket.customerEmail }
        : { via: 'none' };
    }
    if (linked.channelType === 'email') {
      // The ticket's own mail thread, so that the answer lands on the ticket alone.
      const [sender] = await db
        .select()
        .from(identities)
        .where(eq(identities.id, linked.identityId));
      if (sender) return { via: 'email', address: sender.externalId, channelId: linked.channelId };
    }
    const [latest = linked] = linked.closedAt
      ? await this.conversations.latestOf(db, linked.identityId)
      : [];
    return { via: 'conversation', conversation: latest };
  }

  private wrote(ticket: TicketRow, route: Route, reply: EventDraft): Partial<TicketRow> {
    return route.via === 'conversation' && invitesAnswer(ticket, reply)
      ? { wroteOnChannelId: route.conversation.channelId, wroteAt: this.clock.now() }
      : {};
  }

  private async dispatch(
    tx: Tx,
    ticket: TicketRow,
    event: TicketEventRow,
    route: Route,
    again = false,
  ) {
    if (route.via === 'none') return event;
    const withLink = `${event.text}\n\n${linkLine(ticket.language, this.pageUrl(ticket))}`;
    const byPerson = event.actorKind === 'employee';
    if (route.via === 'email') {
      // What a stranger typed into the widget is not mailed to the address that they typed.
      const isUnproven = !byPerson && ticket.source === 'widget';
      const mail = new MailRequested({
        orgId: ticket.orgId,
        thread: { kind: 'ticket', id: ticket.id },
        ref: event.id,
        to: route.address,
        channelId: route.channelId,
        subject: isUnproven
          ? receivedLine(ticket.language, ticket.number)
          : `[#${ticket.number}] ${ticket.title}`,
        text: withLink,
        fileIds: event.attachments.map(({ id }) => id),
        automatic: !byPerson,
      });
      await this.events.emit(tx, mail);
    } else {
      const { id } = route.conversation;
      const sameMessage = and(eq(messages.conversationId, id), eq(messages.clientId, event.id));
      if (!again || (await this.log.setDelivery(tx, sameMessage, 'sending')).length === 0) {
        const { conversation, message } = await this.log.append(tx, id, {
          sender: byPerson ? 'agent' : 'system',
          authorId: byPerson ? event.actorId : null,
          authorName: byPerson ? event.actorName : null,
          clientId: event.id,
          body: event.kind === 'acknowledgement' ? withLink : event.text,
          attachments: event.attachments,
          extras: { ticketId: ticket.id },
        });
        await this.followMessage(tx, new MessageChanged(conversation, message));
        if (invitesAnswer(ticket, event) && conversation.ticket?.id !== ticket.id) {
          await this.conversations.change(tx, conversation, { ticket: asLinked(ticket) });
        }
      }
    }
    // A channel may have reported its outcome within this transaction.
    return Object.assign(event, await this.store.findEvent(tx, eq(ticketEvents.id, event.id)));
  }

  private async setDelivery(tx: Tx, id: string, state: DeliveryState, error: string | null) {
    const [event] = await tx
      .update(ticketEvents)
      .set({ deliveryState: state, deliveryError: error })
      .where(
        and(eq(ticketEvents.id, id), inArray(ticketEvents.deliveryState, DELIVERY_FOLLOWS[state])),
      )
      .returning();
    const ticket = event && (await this.store.find(tx, event.ticketId));
    if (ticket) this.store.announce(tx, ticket, [event]);
  }
}

function channelOf(route: Route): string | undefined {
  if (route.via === 'conversation') return route.conversation.channelType;
  return route.via === 'email' ? 'email' : undefined;
}

/** The rest of a live chat is no answer to the acknowledgement that an agent's ticket sent. */
const invitesAnswer = (ticket: TicketRow, { kind }: EventDraft) =>
  kind === 'comment' || ticket.source === 'bot';

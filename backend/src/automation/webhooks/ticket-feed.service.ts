import type { WebhookEvent } from '@contact-center/contract/integrations';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { Files } from '../../platform/files/files.service';
import { TicketChanged, TicketCommented, TicketCreated } from '../../tickets/tickets.events';
import type { TicketRow } from '../../tickets/tickets.tables';
import { toTicket, toTicketEvent } from '../../tickets/tickets.views';
import { WebhookOutbox } from './webhook-outbox.service';

/** Tickets' events, for the webhooks that subscribe to them. */
@Injectable()
export class TicketFeed {
  constructor(
    private readonly outbox: WebhookOutbox,
    private readonly files: Files,
  ) {}

  @OnEvent(TicketCreated)
  onCreated(tx: Tx, { ticket }: TicketCreated): Promise<void> {
    return this.add(tx, 'ticket.created', ticket, () => ({}));
  }

  @OnEvent(TicketChanged)
  onChanged(tx: Tx, { ticket, changes }: TicketChanged): Promise<void> {
    return this.add(tx, 'ticket.updated', ticket, () => ({ changes }));
  }

  @OnEvent(TicketCommented)
  async onCommented(tx: Tx, { ticket, event }: TicketCommented): Promise<void> {
    if (!event.public) return;
    const more = () => ({ comment: toTicketEvent(event, this.files) });
    await this.add(tx, 'ticket.commented', ticket, more);
  }

  private add(tx: Tx, event: WebhookEvent, ticket: TicketRow, more: () => object): Promise<void> {
    const data = () => ({ ticket: toTicket(ticket), ...more() });
    return this.outbox.add(tx, { event, about: ticket, data });
  }
}

import type { NotificationContent } from '@contact-center/contract/notifications';
import { Injectable } from '@nestjs/common';
import { Notifications } from '../notifications/notifications.service';
import type { Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { TicketAlerted, TicketChanged, TicketCommented, TicketCreated } from './tickets.events';
import type { TicketActor } from './tickets.events';
import type { TicketRow } from './tickets.tables';

const watchersOf = ({ assigneeId, followerIds }: TicketRow) => [assigneeId, ...followerIds];
const named = ({ number, title }: TicketRow) => ({ number, title });

/** Decides who hears of what happens to a ticket. Nobody is told of their own doing. */
@Injectable()
export class TicketNotices {
  constructor(private readonly notifications: Notifications) {}

  @OnEvent(TicketCreated)
  async created(tx: Tx, { ticket, actor }: TicketCreated): Promise<void> {
    const kind =
      actor.kind === 'customer' && ticket.followUpOfId ? 'ticket_reply' : 'ticket_assigned';
    await this.tell(tx, ticket, actor, [ticket.assigneeId], { kind, params: named(ticket) });
  }

  @OnEvent(TicketChanged)
  async changed(tx: Tx, { ticket, actor, changes }: TicketChanged): Promise<void> {
    const has = (name: string) => changes.some(({ field }) => field === name);
    if (has('assigneeId')) {
      const params = named(ticket);
      await this.tell(tx, ticket, actor, [ticket.assigneeId], { kind: 'ticket_assigned', params });
    }
    // A customer's reply has its own notice, and closing by itself is no news.
    if (has('status') && actor.kind !== 'customer' && actor.kind !== 'system') {
      const params = { ...named(ticket), status: ticket.status };
      await this.tell(tx, ticket, actor, watchersOf(ticket), { kind: 'ticket_status', params });
    }
  }

  @OnEvent(TicketCommented)
  async commented(tx: Tx, { ticket, actor, event }: TicketCommented): Promise<void> {
    const { automatic, mentionIds = [] } = event.details;
    if (automatic) return;
    if (actor.kind === 'customer') {
      const params = named(ticket);
      return this.tell(tx, ticket, actor, watchersOf(ticket), { kind: 'ticket_reply', params });
    }
    const params = { ...named(ticket), by: actor.name ?? '' };
    const others = watchersOf(ticket).filter((id) => !id || !mentionIds.includes(id));
    await this.tell(tx, ticket, actor, mentionIds, { kind: 'ticket_mention', params });
    await this.tell(tx, ticket, actor, others, { kind: 'ticket_comment', params });
  }

  /** A breach escalates to the supervisors, and so does any alert on a ticket that nobody holds. */
  @OnEvent(TicketAlerted)
  async alerted(tx: Tx, { ticket, alert }: TicketAlerted): Promise<void> {
    const isBreach = alert.endsWith('breach');
    const supervisors =
      isBreach || !ticket.assigneeId
        ? await this.notifications.supervisorsOf(tx, ticket.orgId, ticket.departmentId)
        : [];
    const slaKind = isBreach ? 'ticket_sla_breach' : 'ticket_sla_warning';
    await this.tell(tx, ticket, null, [...watchersOf(ticket), ...supervisors], {
      kind: alert === 'overdue' ? 'ticket_overdue' : slaKind,
      params: named(ticket),
    });
  }

  private tell(
    tx: Tx,
    { id, orgId, customerId }: TicketRow,
    actor: TicketActor | null,
    people: (string | null)[],
    content: NotificationContent,
  ): Promise<void> {
    const to = people.filter((person): person is string => person !== null && person !== actor?.id);
    return this.notifications.send(tx, {
      ...content,
      orgId,
      to,
      customerId,
      path: `/tickets/${id}`,
    });
  }
}

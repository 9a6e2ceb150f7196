import type { Action } from '@contact-center/contract/automation';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { Notifications } from '../notifications/notifications.service';
import { Actors } from '../organization/actors.service';
import { canSee } from '../platform/access/policy';
import { Clock, HOUR } from '../platform/clock';
import type { Tx } from '../platform/database/database';
import { invalid } from '../platform/errors';
import { PublicReplies } from '../tickets/customer/public-replies';
import { TicketsService } from '../tickets/tickets.service';
import { ticketEvents, type TicketRow } from '../tickets/tickets.tables';
import { toTicket } from '../tickets/tickets.views';
import { ticketRules, type RuleRow } from './automation.tables';
import { changesOf } from './rules/changes';
import { TicketActions } from './ticket-actions.service';
import { WebhookOutbox } from './webhooks/webhook-outbox.service';

export type ActingRule = Pick<RuleRow, 'id' | 'name' | 'actions'>;

const POSSIBLE_WHEN_CLOSED = ['note', 'notify', 'webhook'];

/** Carries out a rule that matched. Throws the ticket's refusal, if it refuses the changes. */
@Injectable()
export class RuleActions {
  constructor(
    private readonly shared: TicketActions,
    private readonly tickets: TicketsService,
    private readonly replies: PublicReplies,
    private readonly actors: Actors,
    private readonly notifications: Notifications,
    private readonly webhooks: WebhookOutbox,
    private readonly clock: Clock,
  ) {}

  /** `byMachine`: what set the rule off was a machine's message. */
  async perform(tx: Tx, rule: ActingRule, ticket: TicketRow, byMachine = false): Promise<void> {
    const actor = { kind: 'rule' as const, id: rule.id, name: rule.name };
    const actions: Action[] = [];
    for (const action of rule.actions) {
      const { type } = action;
      if (ticket.status === 'closed' && !POSSIBLE_WHEN_CLOSED.includes(type)) continue;
      if (type === 'reply' && (byMachine || !(await this.mayReply(tx, rule, ticket)))) continue;
      actions.push(
        type === 'round_robin' ? await this.nextInTurn(tx, rule, ticket, action) : action,
      );
    }
    const { revision } = ticket;
    await this.shared.perform(tx, ticket, actor, actions);

    const outward = actions.filter(({ type }) => type === 'notify' || type === 'webhook');
    for (const { type, target, value = '' } of outward) {
      if (!target) continue;
      if (type === 'notify') await this.notify(tx, ticket, target, value);
      else {
        const data = () => ({ rule: { id: rule.id, name: rule.name }, ticket: toTicket(ticket) });
        await this.webhooks.add(tx, { event: 'rule.matched', about: ticket, data }, target);
      }
    }
    if (outward.length > 0 && ticket.revision === revision) {
      await this.tickets.recordRule(tx, ticket, actor);
    }
  }

  private async mayReply(tx: Tx, rule: ActingRule, ticket: TicketRow): Promise<boolean> {
    if ((await this.replies.describeRoute(tx, ticket)).via === 'none') return false;
    const recentReplies = and(
      eq(ticketEvents.ticketId, ticket.id),
      eq(ticketEvents.actorId, rule.id),
      eq(ticketEvents.public, true),
      gt(ticketEvents.at, this.clock.ago(HOUR)),
    );
    return (await tx.$count(ticketEvents, recentReplies)) === 0;
  }

  private async nextInTurn(tx: Tx, rule: ActingRule, ticket: TicketRow, { target }: Action) {
    const { departmentId: own = ticket.departmentId } = changesOf(rule.actions);
    const departmentId = target ?? own;
    const members = (await this.actors.active(tx, ticket.orgId))
      .filter((actor) => !departmentId || actor.departmentId === departmentId)
      .sort((a, b) => a.id.localeCompare(b.id));
    const agents = members.filter(({ role }) => role === 'agent');
    const team = agents.length > 0 ? agents : members;
    if (team.length === 0) throw invalid('nobody_to_assign', 'The department has nobody to assign');

    // Waiting for the counter would make all new tickets commit one after another.
    const unlocked = tx
      .select({ id: ticketRules.id })
      .from(ticketRules)
      .where(eq(ticketRules.id, rule.id))
      .for('no key update', { skipLocked: true });
    const [{ turn } = { turn: ticket.number }] = await tx
      .update(ticketRules)
      .set({ turn: sql`turn + 1` })
      .where(inArray(ticketRules.id, unlocked))
      .returning({ turn: ticketRules.turn });
    return { type: 'assign' as const, target: team[turn % team.length]?.id };
  }

  private async notify(tx: Tx, ticket: TicketRow, target: string, text: string): Promise<void> {
    const { id, orgId, departmentId, customerId, number, title } = ticket;
    const named = async () => {
      if (target === 'supervisors')
        return this.notifications.supervisorsOf(tx, orgId, departmentId);
      if (target === 'followers') return ticket.followerIds;
      return target === 'assignee' ? (ticket.assigneeId ? [ticket.assigneeId] : []) : [target];
    };
    const recipients = await this.actors.active(tx, orgId, await named());
    await this.notifications.send(tx, {
      ...{ orgId, customerId, path: `/tickets/${id}` },
      to: recipients.filter((actor) => canSee(actor, ticket)).map((actor) => actor.id),
      kind: 'ticket_rule',
      params: { number, title, text: excerpt(await this.shared.fill(tx, text, ticket), 200) },
    });
  }
}

import type { SlaPolicy } from '@contact-center/contract/ticket-sla';
import {
  MAX_TICKET_FOLLOWERS,
  MAX_TICKET_TAGS,
  type TicketChanges,
} from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { departments } from '../organization/organization.tables';
import { ownRecord } from '../platform/access/policy';
import type { Db } from '../platform/database/database';
import { invalidField } from '../platform/errors';
import { BusinessCalendar } from '../routing/calendar/business-calendar';
import { RoutingSettingsService } from '../routing/routing-settings.service';
import { mustBeResolvable, withFieldValues } from './rules/field-values';
import { union } from '@contact-center/contract/ticket-diff';
import { movedTo } from './rules/ticket-life';
import { TicketSetups } from './setup/ticket-setup.cache';
import { breachesAt, policyFor, resolutionClockAt, targetsFor } from './sla/sla-clocks';
import { stopsResolutionClock } from './sla/sla-clocks';
import { findCustomer, findEmployees } from './ticket-statements';
import type { TicketRow } from './tickets.tables';

const AROUND_THE_CLOCK = new BusinessCalendar(null);

/** Works out what a ticket would be after a change, or refuses the change. It writes nothing. */
@Injectable()
export class TicketEditor {
  constructor(
    private readonly setups: TicketSetups,
    private readonly routing: RoutingSettingsService,
  ) {}

  async edited(db: Db, before: TicketRow, changes: TicketChanges, now: Date): Promise<TicketRow> {
    const { fields } = await this.setups.of(db, before.orgId);
    const { title = before.title, description = before.description, dueAt } = changes;
    const after: TicketRow = {
      ...before,
      ...breachesAt(before, now),
      ...movedTo(before, changes.status ?? before.status, now),
      ...(await this.assignee(db, before, changes.assigneeId)),
      ...(await this.customer(db, before, changes.customerId)),
      title,
      description,
      priority: changes.priority ?? before.priority,
      departmentId: await this.department(db, before, changes.departmentId),
      followerIds: await this.followers(db, before, changes.followerIds),
      tags: tagsAfter(before, changes),
      fields: withFieldValues(fields, before.fields, changes.fields),
      dueAt: dueAt === undefined ? before.dueAt : dueAt === null ? null : new Date(dueAt),
    };
    if (after.dueAt?.getTime() !== before.dueAt?.getTime()) {
      after.sentAlerts = after.sentAlerts.filter((alert) => alert !== 'overdue');
    }
    const resolves = after.status === 'resolved' && before.status !== 'resolved';
    const isHistory = before.source === 'import' && !before.number;
    if (resolves && !isHistory) mustBeResolvable(fields, after.fields);
    return after;
  }

  /** `before` is null for a new ticket. Imported tickets' clocks ran elsewhere, so they have none. */
  async timed(db: Db, before: TicketRow | null, after: TicketRow, now: Date): Promise<TicketRow> {
    const isUnmoved =
      before?.priority === after.priority &&
      before.departmentId === after.departmentId &&
      stopsResolutionClock(before.status) === stopsResolutionClock(after.status) &&
      (before.status === 'resolved') === (after.status === 'resolved');
    if (isUnmoved || after.source === 'import') return after;

    const { policies } = await this.setups.of(db, after.orgId);
    const calendarOf = (ticket: TicketRow) =>
      this.calendarOf(db, ticket, policyFor(policies, ticket));
    // Time so far counts on the calendar under which it passed.
    const stopped = resolutionClockAt(
      { ...after, status: 'pending' },
      await calendarOf(before ?? after),
      now,
    );
    const calendar = await calendarOf(after);
    const policy = policyFor(policies, after);
    const running = { ...after, ...stopped, slaRunningSince: now };
    return {
      ...running,
      ...targetsFor(running, policy, calendar),
      ...resolutionClockAt(running, calendar, now),
    };
  }

  calendarOf(db: Db, { orgId, departmentId }: TicketRow, policy: SlaPolicy | undefined) {
    return policy?.aroundTheClock
      ? AROUND_THE_CLOCK
      : this.routing.calendarFor(orgId, departmentId, db);
  }

  /** Refuses unless all of these are active employees. */
  async colleagues(db: Db, orgId: string, field: string, ids: string[]) {
    const known = ids.length > 0 ? await findEmployees(db).execute({ orgId, ids }) : [];
    return ids.map((id) => {
      const employee = known.find((employee) => employee.id === id);
      if (!employee) throw invalidField(field, 'unknown_employee', 'There is no such employee');
      if (employee.active) return employee;
      throw invalidField(field, 'employee_disabled', `${employee.name}'s account is disabled`);
    });
  }

  private async assignee(db: Db, before: TicketRow, assigneeId = before.assigneeId) {
    if (assigneeId === before.assigneeId) return {};
    const ids = assigneeId ? [assigneeId] : [];
    const [assignee] = await this.colleagues(db, before.orgId, 'assigneeId', ids);
    return { assigneeId, assigneeName: assignee?.name ?? null };
  }

  private async followers(db: Db, before: TicketRow, wanted = before.followerIds) {
    const followerIds = union(wanted);
    if (followerIds.length > MAX_TICKET_FOLLOWERS) {
      const message = `A ticket may have at most ${MAX_TICKET_FOLLOWERS} followers`;
      throw invalidField('followerIds', 'too_many_followers', message);
    }
    const added = followerIds.filter((id) => !before.followerIds.includes(id));
    await this.colleagues(db, before.orgId, 'followerIds', added);
    return followerIds;
  }

  private async department(db: Db, before: TicketRow, id = before.departmentId) {
    if (!id || id === before.departmentId) return id;
    if (await db.$count(departments, ownRecord(departments, before.orgId, id))) return id;
    throw invalidField('departmentId', 'unknown_department', 'There is no such department');
  }

  /** Every way to reach the former customer goes with them, and so does their link. */
  private async customer(db: Db, before: TicketRow, id = before.customerId) {
    if (id === before.customerId) return {};
    const [customer] = id ? await findCustomer(db).execute({ orgId: before.orgId, id }) : [];
    if (id && !customer) {
      throw invalidField('customerId', 'unknown_customer', 'There is no such customer');
    }
    return {
      customerId: id,
      customerName: customer?.name ?? null,
      customerEmail: customer?.email ?? null,
      pageKey: randomUUID(),
      conversationId: null,
      replyTo: null,
      wroteOnChannelId: null,
    };
  }
}

function tagsAfter(before: TicketRow, { tags = before.tags, addTags, removeTags }: TicketChanges) {
  const kept = union(tags, addTags).filter((tag) => !removeTags?.includes(tag));
  if (kept.length <= MAX_TICKET_TAGS) return kept;
  throw invalidField('tags', 'too_many_tags', `A ticket may have at most ${MAX_TICKET_TAGS} tags`);
}

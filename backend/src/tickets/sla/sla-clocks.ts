import type { TicketAlert } from '@contact-center/contract/ticket-events';
import type { SlaPolicy } from '@contact-center/contract/ticket-sla';
import {
  isSettled,
  type SlaClock,
  type Ticket,
  type TicketPriority,
  type TicketStatus,
} from '@contact-center/contract/tickets';
import type { BusinessCalendar } from '../../routing/calendar/business-calendar';

const DAY_MS = 86_400_000;

export interface SlaTargets {
  firstResponseWarnAt: Date | null;
  firstResponseDueAt: Date | null;
  resolutionWarnAt: Date | null;
  resolutionDueAt: Date | null;
}

/** The part of a ticket that its clocks read and write. */
export interface TimedTicket extends SlaTargets {
  status: TicketStatus;
  createdAt: Date;
  dueAt: Date | null;
  firstRespondedAt: Date | null;
  resolvedAt: Date | null;
  /** Business minutes that the resolution clock had counted when it last stopped. */
  slaSpentMinutes: number;
  slaRunningSince: Date | null;
  firstResponseBreached: boolean;
  resolutionBreached: boolean;
  sentAlerts: TicketAlert[];
}

export const stopsResolutionClock = (status: TicketStatus) =>
  status === 'pending' || isSettled(status);

const awaitsFirstResponse = (ticket: TimedTicket) =>
  !ticket.firstRespondedAt && !isSettled(ticket.status);

/** The most specific policy wins, and a department is more specific than a priority. */
export function policyFor(
  policies: SlaPolicy[],
  { departmentId, priority }: { departmentId: string | null; priority: TicketPriority },
): SlaPolicy | undefined {
  const rank = (policy: SlaPolicy) => (policy.departmentId ? 2 : 0) + (policy.priority ? 1 : 0);
  return policies
    .filter((policy) => (policy.departmentId ?? departmentId) === departmentId)
    .filter((policy) => (policy.priority ?? priority) === priority)
    .sort((a, b) => rank(b) - rank(a))[0];
}

/** Read before a change, so that a late answer counts as late even if no alert went out yet. */
export function breachesAt(ticket: TimedTicket, now: Date) {
  const passed = (dueAt: Date | null) => dueAt !== null && dueAt <= now;
  return {
    firstResponseBreached:
      ticket.firstResponseBreached ||
      (awaitsFirstResponse(ticket) && passed(ticket.firstResponseDueAt)),
    resolutionBreached:
      ticket.resolutionBreached ||
      (ticket.slaRunningSince !== null && passed(ticket.resolutionDueAt)),
  };
}

/** Stops or restarts the resolution clock, as the ticket's status now demands. */
export function resolutionClockAt(ticket: TimedTicket, calendar: BusinessCalendar, now: Date) {
  const { slaSpentMinutes, slaRunningSince } = ticket;
  if (!stopsResolutionClock(ticket.status)) {
    return { slaSpentMinutes, slaRunningSince: slaRunningSince ?? now };
  }
  const lastRun = slaRunningSince ? Math.max(0, calendar.minutesBetween(slaRunningSince, now)) : 0;
  return { slaSpentMinutes: slaSpentMinutes + lastRun, slaRunningSince: null };
}

/** A clock that has stopped or was breached keeps the times that it was judged by. */
export function targetsFor(
  ticket: TimedTicket,
  policy: SlaPolicy | undefined,
  calendar: BusinessCalendar,
): SlaTargets {
  const times = (target: number | null | undefined, from: Date, spent: number) =>
    policy && target
      ? ([
          calendar.addMinutes(from, (target * policy.warningPercent) / 100 - spent),
          calendar.addMinutes(from, target - spent),
        ] as const)
      : ([null, null] as const);

  const [firstResponseWarnAt, firstResponseDueAt] =
    awaitsFirstResponse(ticket) && !ticket.firstResponseBreached
      ? times(policy?.firstResponseMinutes, ticket.createdAt, 0)
      : [ticket.firstResponseWarnAt, ticket.firstResponseDueAt];
  const [resolutionWarnAt, resolutionDueAt] =
    ticket.slaRunningSince && !ticket.resolutionBreached
      ? times(policy?.resolutionMinutes, ticket.slaRunningSince, ticket.slaSpentMinutes)
      : [ticket.resolutionWarnAt, ticket.resolutionDueAt];
  return { firstResponseWarnAt, firstResponseDueAt, resolutionWarnAt, resolutionDueAt };
}

/** The alerts that have not gone out, each with its time, earliest first. */
export function comingAlerts(ticket: TimedTicket): { alert: TicketAlert; at: Date }[] {
  const responding = awaitsFirstResponse(ticket);
  const resolving = ticket.slaRunningSince !== null;
  const candidates: [TicketAlert, boolean, Date | null][] = [
    ['first_response_warning', responding, ticket.firstResponseWarnAt],
    [
      'first_response_breach',
      responding || ticket.firstResponseBreached,
      ticket.firstResponseDueAt,
    ],
    ['resolution_warning', resolving, ticket.resolutionWarnAt],
    ['resolution_breach', resolving || ticket.resolutionBreached, ticket.resolutionDueAt],
    ['overdue', !isSettled(ticket.status), ticket.dueAt],
  ];
  return candidates
    .flatMap(([alert, applies, at]) =>
      applies && at && !ticket.sentAlerts.includes(alert) ? [{ alert, at }] : [],
    )
    .sort((a, b) => +a.at - +b.at);
}

export function closesAt(ticket: TimedTicket, autoCloseDays: number): Date | null {
  return ticket.status === 'resolved' && ticket.resolvedAt
    ? new Date(+ticket.resolvedAt + autoCloseDays * DAY_MS)
    : null;
}

function earliest(times: (Date | null | false | undefined)[]): Date | null {
  return times.reduce<Date | null>(
    (first, time) => (time && (!first || time < first) ? time : first),
    null,
  );
}

/** What lists sort by, and when the ticket next needs the server's attention. */
export function nextTimes(ticket: TimedTicket, autoCloseDays: number) {
  return {
    deadlineAt: earliest([
      !isSettled(ticket.status) && ticket.dueAt,
      awaitsFirstResponse(ticket) && ticket.firstResponseDueAt,
      ticket.slaRunningSince && ticket.resolutionDueAt,
    ]),
    timerAt: earliest([comingAlerts(ticket)[0]?.at, closesAt(ticket, autoCloseDays)]),
  };
}

function clock(dueAt: Date | null, breached: boolean, state: SlaClock['state']): SlaClock | null {
  if (!dueAt) return null;
  return {
    state: breached ? 'breached' : state,
    dueAt: state === 'running' ? dueAt.toISOString() : null,
  };
}

export function slaOf(ticket: TimedTicket): Ticket['sla'] {
  const stopped = isSettled(ticket.status) ? 'met' : 'paused';
  return {
    firstResponse: clock(
      ticket.firstResponseDueAt,
      ticket.firstResponseBreached,
      awaitsFirstResponse(ticket) ? 'running' : 'met',
    ),
    resolution: clock(
      ticket.resolutionDueAt,
      ticket.resolutionBreached,
      ticket.slaRunningSince ? 'running' : stopped,
    ),
  };
}

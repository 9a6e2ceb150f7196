import type { SlaPolicy } from '@contact-center/contract/ticket-sla';
import type { BusinessCalendar } from '../../routing/calendar/business-calendar';
import { breachesAt, comingAlerts, targetsFor, type TimedTicket } from './sla-clocks';

const TARGETS = [
  'firstResponseMinutes',
  'resolutionMinutes',
  'warningPercent',
  'aroundTheClock',
] as const;

export const sameTargets = (a: SlaPolicy | undefined, b: SlaPolicy | undefined) =>
  TARGETS.every((name) => a?.[name] === b?.[name]);

/**
 * Judges an unsettled ticket's unfinished clocks by another policy, so that correcting a mistyped
 * policy also undoes its breaches. Times that this moves into the past raise no alert: one edit
 * would otherwise send one for the whole backlog.
 */
export function timedAnew(
  ticket: TimedTicket,
  policy: SlaPolicy | undefined,
  calendar: BusinessCalendar,
  now: Date,
): Partial<TimedTicket> {
  const isAnswered = ticket.firstRespondedAt !== null;
  const unjudged: TimedTicket = {
    ...ticket,
    slaRunningSince: ticket.slaRunningSince ?? now,
    firstResponseBreached: isAnswered && ticket.firstResponseBreached,
    resolutionBreached: false,
    sentAlerts: ticket.sentAlerts.filter(
      (alert) => alert === 'overdue' || (isAnswered && alert.startsWith('first_response')),
    ),
  };
  const targets = targetsFor(unjudged, policy, calendar);
  const judged = { ...unjudged, ...targets };
  const passed = (one: TimedTicket) =>
    comingAlerts(one).flatMap(({ alert, at }) => (at <= now ? alert : []));
  const owed = passed(ticket);
  return {
    ...targets,
    ...breachesAt(judged, now),
    sentAlerts: [...judged.sentAlerts, ...passed(judged).filter((alert) => !owed.includes(alert))],
  };
}

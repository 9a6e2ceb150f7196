import {
  BACKLOG_AGE_DAYS,
  type TicketFigures,
  type TicketReport,
} from '@contact-center/contract/reports';
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { tickets, UNSETTLED } from '../tickets/tickets.tables';
import {
  breakDown,
  countIf,
  localDay,
  medianSeconds,
  SCORES,
  share,
  tally,
  within,
} from './measures';
import { inScope, shownPeriod, type ReportScope } from './scope';

const { createdAt, resolvedAt, firstRespondedAt, rating, reopenCount } = tickets;
const { firstResponseDueAt, firstResponseBreached, resolutionDueAt, resolutionBreached } = tickets;

// These count the clocks that a ticket itself shows as met and as breached.
const MET = sql`${countIf(sql`${firstResponseDueAt} is not null and not ${firstResponseBreached}
    and (${firstRespondedAt} is not null or not ${UNSETTLED})`)}
  + ${countIf(sql`${resolutionDueAt} is not null and not ${resolutionBreached} and not ${UNSETTLED}`)}`;
const MISSED = sql`${countIf(sql`${firstResponseBreached}`)} + ${countIf(sql`${resolutionBreached}`)}`;

export async function ticketReport(db: Db, scope: ReportScope): Promise<TicketReport> {
  const { period, now } = scope;
  const those = (where: SQL | undefined) =>
    sql`from ${tickets} where ${and(inScope(scope, tickets), isNull(tickets.mergedIntoId), where)}`;
  const created = those(within(period, createdAt));
  const ageInDays = sql`date_part('epoch', ${now}::timestamptz - ${createdAt}) / 86400`;

  const [opened, resolved, backlog, figures] = await Promise.all([
    tally(db, created, { day: localDay(period, createdAt), score: rating }),
    tally(db, those(within(period, resolvedAt)), { day: localDay(period, resolvedAt) }),
    tally(db, those(UNSETTLED), {
      band: sql`width_bucket(${ageInDays}, ${sql.param(BACKLOG_AGE_DAYS)}::float8[])`,
    }),
    breakDown<TicketFigures>(db, created, tickets, {
      count: sql`count(*)::int`,
      firstResponseSeconds: medianSeconds(createdAt, firstRespondedAt),
      resolutionSeconds: medianSeconds(createdAt, resolvedAt),
      averageRating: sql`avg(${rating})::float8`,
      slaMetRate: share(MET, sql`${MET} + ${MISSED}`),
      reopenRate: share(
        countIf(sql`${reopenCount} > 0`),
        countIf(sql`${reopenCount} > 0 or ${resolvedAt} is not null`),
      ),
    }),
  ]);
  return {
    ...figures,
    period: shownPeriod(scope),
    ratings: SCORES.map((score) => opened('score', score)),
    byDay: period.days.map((day) => ({
      day,
      created: opened('day', day),
      resolved: resolved('day', day),
    })),
    backlogByAge: [0, ...BACKLOG_AGE_DAYS].map((_, band) => backlog('band', band)),
  };
}

import { and, eq } from 'drizzle-orm';
import { visibleTo, type Actor } from '../platform/access/policy';
import type { Period } from './period';

export interface ReportScope {
  actor: Actor;
  now: Date;
  period: Period;
  departmentId?: string;
}

/** A report counts only what its reader could open. */
export const inScope = (
  { actor, departmentId }: ReportScope,
  table: Parameters<typeof visibleTo>[1],
) => and(visibleTo(actor, table), departmentId ? eq(table.departmentId, departmentId) : undefined);

export const shownPeriod = ({ period: { from, to, timeZone } }: ReportScope) => ({
  ...{ from, to, timeZone },
});

/** The one access policy. Lists use `visibleTo`; single records and sockets use `canSee`. */
import type { Role } from '@contact-center/contract/organization';
import { and, arrayContains, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The employee on whose behalf something is done. */
export interface Actor {
  id: string;
  orgId: string;
  name: string;
  role: Role;
  departmentId: string | null;
  /** The departments whose records they see. */
  departments: 'all' | string[];
  /** True only if the organisation's switch is on too. */
  imEnabled: boolean;
  voiceEnabled: boolean;
}

/** What decides who sees a conversation or a ticket. */
export interface RecordScope {
  orgId: string;
  departmentId: string | null;
  assigneeId: string | null;
  /** Those who were mentioned in it or follow it. */
  participantIds: string[];
}

export function scopeOf({ orgId, departmentId, assigneeId, participantIds }: RecordScope) {
  return { orgId, departmentId, assigneeId, participantIds };
}

export function canSee(actor: Actor, record: RecordScope): boolean {
  return (
    record.orgId === actor.orgId &&
    (actor.departments === 'all' ||
      record.departmentId === null ||
      actor.departments.includes(record.departmentId) ||
      record.assigneeId === actor.id ||
      record.participantIds.includes(actor.id))
  );
}

export function visibleTo(
  actor: Actor,
  table: Record<keyof RecordScope, PgColumn>,
): SQL | undefined {
  return and(
    eq(table.orgId, actor.orgId),
    actor.departments === 'all'
      ? undefined
      : or(
          isNull(table.departmentId),
          inArray(table.departmentId, actor.departments),
          eq(table.assigneeId, actor.id),
          // The first half lets a partial index serve the second.
          and(
            sql`${table.participantIds} <> '{}'`,
            arrayContains(table.participantIds, [actor.id]),
          ),
        ),
  );
}

/** The organisation's record with this id, for records that all its employees see. */
export const ownRecord = (table: { id: PgColumn; orgId: PgColumn }, orgId: string, id: string) =>
  and(eq(table.id, id), eq(table.orgId, orgId));

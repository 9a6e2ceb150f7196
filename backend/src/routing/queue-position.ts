import { and, eq, isNull, sql } from 'drizzle-orm';
import { conversations, type ConversationRow } from '../conversations/conversations.tables';
import type { Db } from '../platform/database/database';

/** One department's queue, or with null the queue of those that have none. */
export const inQueueOf = (orgId: string, departmentId: string | null) =>
  and(
    eq(conversations.orgId, orgId),
    eq(conversations.state, 'queued'),
    eq(conversations.snoozed, false),
    departmentId
      ? eq(conversations.departmentId, departmentId)
      : isNull(conversations.departmentId),
  );

/** 1 is next. */
export async function queuePosition(db: Db, queued: ConversationRow): Promise<number> {
  const { orgId, departmentId, stateSince, id } = queued;
  const isAhead = sql`(${conversations.stateSince}, ${conversations.id}) < (${stateSince}, ${id})`;
  return 1 + (await db.$count(conversations, and(inQueueOf(orgId, departmentId), isAhead)));
}

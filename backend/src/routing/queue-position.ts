import { and, eq, isNull, sql } from 'drizzle-orm';
import { conversations, type ConversationRow } from '../conversations/conversations.tables';
import type { Db } from '../platform/database/database';

/** One department's conversations in this state, or with null those that have none. */
export const atDesk = (
  { orgId, departmentId }: Pick<ConversationRow, 'orgId' | 'departmentId'>,
  state: ConversationRow['state'],
) =>
  and(
    eq(conversations.orgId, orgId),
    eq(conversations.state, state),
    eq(conversations.snoozed, false),
    departmentId
      ? eq(conversations.departmentId, departmentId)
      : isNull(conversations.departmentId),
  );

/** 1 is next. */
export async function queuePosition(db: Db, queued: ConversationRow): Promise<number> {
  const { stateSince, id } = queued;
  const isAhead = sql`(${conversations.stateSince}, ${conversations.id}) < (${stateSince}, ${id})`;
  return 1 + (await db.$count(conversations, and(atDesk(queued, 'queued'), isAhead)));
}

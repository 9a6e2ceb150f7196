import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';
import { invalid } from '../platform/errors';

export async function mustHaveRoom(
  db: Db,
  table: PgTable & { orgId: PgColumn },
  orgId: string,
  max: number,
  where?: SQL,
): Promise<void> {
  if ((await db.$count(table, and(eq(table.orgId, orgId), where))) < max) return;
  throw invalid('no_room', `You can have at most ${max} of these; delete one first`, { max });
}

import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';
import { invalid } from '../platform/errors';

export async function mustHaveRoom(
  db: Db,
  table: PgTable & { orgId: PgColumn },
  orgId: string,
  max: number,
): Promise<void> {
  if ((await db.$count(table, eq(table.orgId, orgId))) < max) return;
  throw invalid('no_room', `You can have at most ${max} of these; delete one first`, { max });
}

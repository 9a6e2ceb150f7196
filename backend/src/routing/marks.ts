import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { routingMarks, type RoutingMarks } from './routing.tables';

export async function marksOf(db: Db, conversationId: string): Promise<RoutingMarks | undefined> {
  const own = eq(routingMarks.conversationId, conversationId);
  return (await db.select().from(routingMarks).where(own))[0];
}

export async function mark(db: Db, conversationId: string, marks: Partial<RoutingMarks>) {
  await db
    .insert(routingMarks)
    .values({ ...marks, conversationId })
    .onConflictDoUpdate({ target: routingMarks.conversationId, set: marks });
}

import { SUGGESTION_OUTCOMES, SUGGESTION_SOURCES } from '@contact-center/contract/suggestions';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../platform/database/columns';
import type { Offered } from './engine/outcome';

/** What an agent was last offered for a conversation or ticket. It holds no readable text. */
export const suggestionOffers = pgTable(
  'suggestion_offers',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    employeeId: uuid().notNull(),
    subjectId: uuid().notNull(),
    /** Emptied once the agent has replied. */
    items: jsonb().$type<Offered[]>().notNull(),
    outcome: text({ enum: SUGGESTION_OUTCOMES }),
    takenSource: text({ enum: SUGGESTION_SOURCES }),
    offeredAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('suggestion_offers_open')
      .on(table.subjectId, table.employeeId)
      .where(sql`outcome is null`),
    index('suggestion_offers_time').on(table.orgId, table.offeredAt),
  ],
);

/** How often each suggestion was offered and taken. */
export const suggestionTallies = pgTable(
  'suggestion_tallies',
  {
    orgId: uuid().notNull(),
    key: text().notNull(),
    offered: integer().notNull(),
    taken: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.key] })],
);

import { CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { departmentReference, orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

export const channels = pgTable(
  'channels',
  {
    id: primaryId(),
    orgId: orgReference(),
    type: text({ enum: CHANNEL_TYPES }).notNull(),
    name: text().notNull(),
    enabled: boolean().notNull().default(true),
    botEnabled: boolean().notNull(),
    departmentId: departmentReference(),
    settings: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    createdAt: instant().notNull(),
  },
  (table) => [index('channels_org').on(table.orgId)],
);

export type ChannelRow = typeof channels.$inferSelect;

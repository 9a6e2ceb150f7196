import { CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { identities } from '../customers/customers.tables';
import { departmentReference, orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';
import type { ReplyContext } from './adapter/events';

export const channels = pgTable(
  'channels',
  {
    id: primaryId(),
    orgId: orgReference(),
    type: text({ enum: CHANNEL_TYPES }).notNull(),
    name: text().notNull(),
    enabled: boolean().notNull().default(true),
    botEnabled: boolean().notNull(),
    simulated: boolean().notNull().default(false),
    departmentId: departmentReference(),
    settings: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    /** The secret settings, as sealed JSON. */
    secrets: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('channels_org').on(table.orgId)],
);

export const channelReference = () =>
  uuid()
    .notNull()
    .references(() => channels.id, { onDelete: 'cascade' });

const identityReference = () =>
  uuid()
    .notNull()
    .references(() => identities.id, { onDelete: 'cascade' });

export const channelHealth = pgTable('channel_health', {
  channelId: channelReference().primaryKey(),
  lastMessageAt: instant(),
  lastError: text(),
  lastErrorAt: instant(),
  down: boolean().notNull().default(false),
  notifiedAt: instant(),
});

export const channelMemory = pgTable(
  'channel_memory',
  { channelId: channelReference(), key: text().notNull(), sealed: text().notNull() },
  (table) => [primaryKey({ columns: [table.channelId, table.key] })],
);

/** What it takes to reach one identity, on channels where its id is not enough. */
export const channelContacts = pgTable('channel_contacts', {
  identityId: identityReference().primaryKey(),
  /** The id they last wrote from, if they have several. */
  address: text(),
  replyContext: jsonb().$type<ReplyContext>().notNull().default({}),
  blockedAt: instant(),
});

/** Further ids of an identity, such as the user id that comes with a phone number. */
export const channelAliases = pgTable(
  'channel_aliases',
  { channelId: channelReference(), alias: text().notNull(), identityId: identityReference() },
  (table) => [
    primaryKey({ columns: [table.channelId, table.alias] }),
    index('channel_aliases_identity').on(table.identityId),
  ],
);

/** Proved webhook requests with messages for an account that no channel has yet. */
export const heldWebhooks = pgTable(
  'held_webhooks',
  {
    id: primaryId(),
    /** The channel at whose address it arrived. */
    channelId: channelReference(),
    accountId: text().notNull(),
    sealedRequest: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('held_webhooks_account').on(table.channelId, table.accountId, table.id)],
);

export type ChannelRow = typeof channels.$inferSelect;

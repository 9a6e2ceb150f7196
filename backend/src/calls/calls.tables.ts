import { CALL_FAILURES, CALL_STATES, type OwnCall } from '@contact-center/contract/calls';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { customers } from '../customers/customers.tables';
import { departmentReference, orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';

export const lines = pgTable(
  'lines',
  {
    id: primaryId(),
    orgId: orgReference(),
    label: text().notNull(),
    number: text().notNull(),
    region: text().notNull().default(''),
    active: boolean().notNull().default(true),
    sealedTrunk: text(),
    employeeIds: uuid().array().notNull().default([]),
  },
  (table) => [
    uniqueIndex('lines_number').on(table.orgId, table.number),
    // The dialled number is all that tells whose an incoming call is.
    uniqueIndex('lines_trunk_number')
      .on(table.number)
      .where(sql`sealed_trunk is not null`),
  ],
);

export const callSettings = pgTable('call_settings', {
  orgId: orgReference().primaryKey(),
  dialCountries: text().array().notNull(),
});

export const calls = pgTable(
  'calls',
  {
    id: primaryId(),
    orgId: orgReference(),
    lineId: uuid()
      .notNull()
      .references(() => lines.id),
    clientId: uuid(),
    employeeId: uuid(),
    departmentId: departmentReference(),
    transferToId: uuid(),
    /** Everyone who has talked on it. */
    participantIds: uuid().array().notNull().default([]),
    /** Those whom it has rung in vain. */
    triedIds: uuid().array().notNull().default([]),
    customerId: uuid().references(() => customers.id, { onDelete: 'set null' }),
    direction: text({ enum: ['in', 'out'] }).notNull(),
    remoteNumber: text().notNull(),
    state: text({ enum: CALL_STATES }).notNull(),
    failure: text({ enum: CALL_FAILURES }),
    muted: boolean().notNull().default(false),
    held: boolean().notNull().default(false),
    simulated: boolean().notNull(),
    media: jsonb().$type<NonNullable<OwnCall['media']>>(),
    startedAt: instant().notNull(),
    connectedAt: instant(),
    endedAt: instant(),
    durationSec: integer().notNull().default(0),
    /** When the ringing, or the wrap-up, that is under way runs out. */
    deadline: instant(),
    wrapUpNote: text().notNull().default(''),
    version: integer().notNull().default(1),
  },
  (table) => [
    uniqueIndex('calls_client_id').on(table.orgId, table.clientId),
    uniqueIndex('calls_one_per_agent')
      .on(table.employeeId)
      .where(sql`ended_at is null`),
    index('calls_history').on(table.orgId, table.startedAt, table.id),
    index('calls_employee').on(table.employeeId, table.endedAt),
    index('calls_transferred')
      .on(table.orgId, table.startedAt)
      .where(sql`cardinality(participant_ids) > 1`),
    index('calls_department').on(table.departmentId, table.orgId),
    index('calls_participants').using('gin', table.participantIds),
    index('calls_customer').on(table.customerId),
    index('calls_under_way')
      .on(table.orgId)
      .where(sql`ended_at is null or deadline is not null`),
  ],
);

export type LineRow = typeof lines.$inferSelect;
export type CallRow = typeof calls.$inferSelect & {
  customerName: string | null;
  employeeName: string | null;
};

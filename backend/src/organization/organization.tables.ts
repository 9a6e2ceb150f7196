import {
  AGENT_STATUSES,
  CHOSEN_STATUSES,
  ROLES,
  VERIFICATION_STATUSES,
} from '@contact-center/contract/organization';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../platform/database/columns';

export const organizations = pgTable(
  'organizations',
  {
    id: primaryId(),
    name: text().notNull(),
    code: text().notNull(),
    country: text().notNull(),
    timeZone: text().notNull(),
    imEnabled: boolean().notNull().default(true),
    voiceEnabled: boolean().notNull().default(true),
    verificationStatus: text({ enum: VERIFICATION_STATUSES }).notNull().default('unverified'),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('organizations_code').on(table.code)],
);

/** Every tenant's row carries this. Busy tables leave out the key, which locks the parent row. */
export const orgReference = () =>
  uuid()
    .notNull()
    .references(() => organizations.id);

export const departments = pgTable(
  'departments',
  {
    id: primaryId(),
    orgId: orgReference(),
    name: text().notNull(),
    parentId: uuid().references((): AnyPgColumn => departments.id),
  },
  (table) => [index('departments_org').on(table.orgId)],
);

/** What belongs to a deleted department passes to the whole organisation. */
export const departmentReference = () =>
  uuid().references(() => departments.id, { onDelete: 'set null' });

export const employees = pgTable(
  'employees',
  {
    id: primaryId(),
    orgId: orgReference(),
    departmentId: uuid().references(() => departments.id),
    name: text().notNull(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull().default('agent'),
    imEnabled: boolean().notNull().default(true),
    voiceEnabled: boolean().notNull().default(true),
    defaultLineId: uuid(),
    agentStatus: text({ enum: AGENT_STATUSES }).notNull().default('offline'),
    /** What `agentStatus` returns to after a call. */
    chosenStatus: text({ enum: ['offline', ...CHOSEN_STATUSES] })
      .notNull()
      .default('offline'),
    /** Kept fresh, to the minute, while their app is connected or calling the API. */
    lastSeenAt: instant(),
    active: boolean().notNull().default(true),
  },
  (table) => [uniqueIndex('employees_email').on(table.orgId, table.email)],
);

export type OrganizationRow = typeof organizations.$inferSelect;
export type EmployeeRow = typeof employees.$inferSelect;

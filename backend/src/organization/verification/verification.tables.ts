import { VERIFICATION_STATUSES } from '@contact-center/contract/organization';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { employees, orgReference } from '../organization.tables';

export const verifications = pgTable('verifications', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
  orgId: orgReference(),
  status: text({ enum: VERIFICATION_STATUSES }).notNull(),
  realName: text().notNull(),
  sealedIdNumber: text().notNull(),
  reason: text(),
  submittedAt: instant().notNull(),
});

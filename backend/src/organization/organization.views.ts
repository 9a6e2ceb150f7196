import type { Employee, Organization } from '@contact-center/contract/organization';
import type { EmployeeRow, OrganizationRow } from './organization.tables';

export function toOrganization(row: OrganizationRow): Organization {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function toEmployee({ chosenStatus, lastSeenAt, ...row }: EmployeeRow): Employee {
  return { ...row, authUserId: row.id };
}

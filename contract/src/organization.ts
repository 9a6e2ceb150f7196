import { SearchQuery, type Timestamp } from './api';
import { Email, Flag, Nullable, OneOf, Optional, Rule, Text, Uuid } from './fields';
import type {} from './socket';

export const ROLES = ['agent', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(role: Role, atLeast: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(atLeast);
}

export const VERIFICATION_STATUSES = ['unverified', 'pending', 'verified', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const CHOSEN_STATUSES = ['available', 'busy', 'away'] as const;
export const AGENT_STATUSES = ['offline', ...CHOSEN_STATUSES, 'on_call', 'wrap_up'] as const;
export type ChosenStatus = (typeof CHOSEN_STATUSES)[number];
export type AgentStatus = (typeof AGENT_STATUSES)[number];

export interface Organization {
  id: string;
  name: string;
  code: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  timeZone: string;
  imEnabled: boolean;
  voiceEnabled: boolean;
  verificationStatus: VerificationStatus;
  createdAt: Timestamp;
}

export interface Department {
  id: string;
  orgId: string;
  name: string;
  parentId: string | null;
}

export interface Employee {
  id: string;
  orgId: string;
  departmentId: string | null;
  authUserId: string;
  name: string;
  email: string;
  role: Role;
  imEnabled: boolean;
  voiceEnabled: boolean;
  defaultLineId: string | null;
  agentStatus: AgentStatus;
  active: boolean;
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const TimeZone = (): PropertyDecorator => (target, key) => {
  Text({ max: 64 })(target, key);
  Rule('timeZone', 'Choose a time zone like Europe/Berlin', isTimeZone)(target, key);
};

export const CountryCode = (options: { list?: number } = {}) =>
  Text({
    ...options,
    max: 2,
    normalize: (text) => text.toUpperCase(),
    format: { pattern: /^[A-Z]{2}$/, code: 'country', message: 'Use a two-letter country code' },
  });

export const CompanyCode = () =>
  Text({
    max: 40,
    normalize: (text) => text.toLowerCase(),
    format: {
      pattern: /^[a-z0-9][a-z0-9_-]*$/,
      code: 'companyCode',
      message: 'Use only letters, digits and dashes',
    },
  });

export class NewOrganization {
  @Text({ max: 120 }) name!: string;
  @CompanyCode() code!: string;
  @CountryCode() country!: string;
  @TimeZone() timeZone!: string;
  @Text({ max: 120 }) adminName!: string;
  @Email() adminEmail!: string;
}

export class OrganizationChanges {
  @Optional() @Text({ max: 120 }) name?: string;
  @Optional() @CountryCode() country?: string;
  @Optional() @TimeZone() timeZone?: string;
  @Optional() @Flag() imEnabled?: boolean;
  @Optional() @Flag() voiceEnabled?: boolean;
}

export class NewDepartment {
  @Text({ max: 80 }) name!: string;
  @Nullable() @Uuid() parentId?: string | null;
}

export class DepartmentChanges {
  @Optional() @Text({ max: 80 }) name?: string;
  @Nullable() @Uuid() parentId?: string | null;
}

export class NewEmployee {
  @Text({ max: 120 }) name!: string;
  @Email() email!: string;
  @Nullable() @Uuid() departmentId?: string | null;
}

export class EmployeeChanges {
  @Optional() @Text({ max: 120 }) name?: string;
  @Optional() @OneOf(ROLES) role?: Role;
  @Nullable() @Uuid() departmentId?: string | null;
  @Optional() @Flag() imEnabled?: boolean;
  @Optional() @Flag() voiceEnabled?: boolean;
  @Optional() @Flag() active?: boolean;
}

export class EmployeeQuery extends SearchQuery {
  @Optional() @Uuid() departmentId?: string;
}

export class StatusChoice {
  @OneOf(CHOSEN_STATUSES) status!: ChosenStatus;
}

declare module './socket' {
  interface ServerEvents {
    'agent.status': { employeeId: string; departmentId: string | null; status: AgentStatus };
  }
}

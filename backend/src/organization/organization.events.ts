import type { EmployeeRow, OrganizationRow } from './organization.tables';

export class OrganizationCreated {
  constructor(
    readonly organization: OrganizationRow,
    readonly admin: EmployeeRow,
  ) {}
}

export class OrganizationChanged {
  constructor(
    readonly before: OrganizationRow,
    readonly after: OrganizationRow,
  ) {}
}

export class EmployeeChanged {
  constructor(
    readonly before: EmployeeRow,
    readonly after: EmployeeRow,
  ) {}
}

export class EmployeeDisabled {
  constructor(readonly employee: EmployeeRow) {}
}

export class AgentStatusChanged {
  constructor(readonly employee: EmployeeRow) {}
}

/** Emitted before the department goes, while records still name it. */
export class DepartmentRemoving {
  constructor(
    readonly orgId: string,
    readonly departmentId: string,
  ) {}
}

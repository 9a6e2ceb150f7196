import type { Call, OwnCall } from '@contact-center/contract/calls';
import { getTableColumns, sql } from 'drizzle-orm';
import { calls, type CallRow } from './calls.tables';

export const callFields = {
  ...getTableColumns(calls),
  customerName: sql<
    string | null
  >`(select name from customers where customers.id = calls.customer_id)`,
  employeeName: sql<
    string | null
  >`(select name from employees where employees.id = calls.employee_id)`,
};

export function toCall(row: CallRow): Call {
  const { clientId, departmentId, participantIds, triedIds, media, endedAt, deadline, ...shown } =
    row;
  return {
    ...shown,
    startedAt: row.startedAt.toISOString(),
    connectedAt: row.connectedAt?.toISOString() ?? null,
    wrapUpUntil: (endedAt && deadline?.toISOString()) ?? null,
  };
}

/** The media description holds the keys to the audio, so only the call's agent gets it. */
export function toOwnCall(row: CallRow, employeeId: string): OwnCall {
  return { ...toCall(row), media: row.employeeId === employeeId ? row.media : null };
}

import { createHash } from 'node:crypto';
import { Email, Instant, Optional, Text } from '@contact-center/contract/fields';
import {
  FIELD_VALUE_PROBLEMS,
  readFieldValue,
  type TicketField,
} from '@contact-center/contract/ticket-fields';
import type { TicketPriority, TicketStatus } from '@contact-center/contract/tickets';
import { MAX_TICKET_TEXT, MAX_TICKET_TITLE, TicketTags } from '@contact-center/contract/tickets';
import {
  validateInput,
  type FieldProblem,
  type Validated,
} from '@contact-center/contract/validate';
import type { Cells } from '../../imports/columns';
import { groupBy } from '../../notifications/group-by';
import type { ImportedTicket } from '../../tickets/ticket-opener';
import { keyOfField } from './columns';

/** Statuses and priorities were checked as their cells were read. */
class TicketCells {
  @Text({ max: MAX_TICKET_TITLE }) title!: string;
  @Optional() @Text({ max: MAX_TICKET_TEXT, allowEmpty: true }) description?: string;
  @Optional() @TicketTags() tags?: string[];
  @Optional() @Instant() dueAt?: string;
  @Optional() @Text({ max: 200 }) externalId?: string;
  @Optional() @Text({ max: 120 }) name?: string;
  @Optional() @Email() email?: string;
}

export interface TicketLine {
  ticket: ImportedTicket & { externalId: string };
  customer: { name?: string; email?: string };
}

export interface Directory {
  employees: { id: string; name: string; email: string; active: boolean }[];
  departments: { id: string; name: string }[];
  fields: TicketField[];
  now: Date;
}

const fold = (text: string) => text.toLowerCase().replace(/\s+/g, ' ');

const problem = (code: string, message: string): FieldProblem => ({ code, message });

/** Makes the check of one row. People and departments go by e-mail or name. */
export function ticketLineChecker({ employees, departments, fields, now }: Directory) {
  const byName = <Named extends { name: string }>(all: Named[]) =>
    groupBy(all, ({ name }) => fold(name));
  const known = {
    assignee: new Map([...byName(employees), ...groupBy(employees, ({ email }) => email)]),
    department: byName(departments),
  };

  return (cells: Cells): Validated<TicketLine> => {
    const checked = validateInput(TicketCells, cells);
    const problems = { ...checked.problems };

    const find = <Found>(key: keyof typeof known, among: Map<string, Found[]>) => {
      if (cells[key] === undefined) return undefined;
      const [first, another] = among.get(fold(String(cells[key]))) ?? [];
      if (!first)
        problems[key] = problem(
          'unknownName',
          `There is no such ${key} here. Add them first, or leave the column out`,
        );
      if (another) problems[key] = problem('sharedName', 'Several have this name');
      return first;
    };
    const assignee = find('assignee', known.assignee);
    const department = find('department', known.department);

    const values: Record<string, unknown> = {};
    for (const field of fields) {
      values[field.id] = readFieldValue(field, cells[keyOfField(field)]);
      if (values[field.id] !== undefined) continue;
      problems[keyOfField(field)] = problem('fieldValue', FIELD_VALUE_PROBLEMS[field.type]);
    }

    const [createdAt, resolvedAt] = (['createdAt', 'resolvedAt'] as const).map((key) => {
      const time = cells[key] === undefined ? undefined : new Date(String(cells[key]));
      if (time && time > now) problems[key] = problem('future', 'This lies in the future');
      return time;
    });
    // A bare date stands for midnight, which on the day of creation comes before it.
    const opened = createdAt ?? resolvedAt;
    const resolved = opened && resolvedAt && resolvedAt < opened ? opened : resolvedAt;

    if (!checked.value || Object.keys(problems).length > 0) return { problems };
    const { name, email, externalId = fingerprint(cells) } = checked.value;
    const { status, priority } = cells as { status?: TicketStatus; priority?: TicketPriority };
    const { title, description, tags, dueAt } = checked.value;
    return {
      value: {
        customer: { name, email },
        ticket: {
          title,
          description,
          priority,
          tags,
          dueAt,
          // Some tools save a column of whole numbers as 101.0.
          externalId: externalId.replace(/(?<=^\d+)\.0$/, ''),
          status: status ?? (resolved ? 'resolved' : 'open'),
          assigneeId: assignee?.active ? assignee.id : null,
          departmentId: department?.id ?? null,
          fields: values,
          createdAt: opened,
          resolvedAt: resolved,
        },
      },
    };
  };
}

/** Lets a second import recognise a row that has no id. */
const fingerprint = (cells: Cells) =>
  createHash('sha256').update(JSON.stringify(cells)).digest('base64url');

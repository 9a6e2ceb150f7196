import { MAX_TICKET_FIELDS } from '@contact-center/contract/ticket-fields';
import type { NewTicketField, TicketField } from '@contact-center/contract/ticket-fields';
import type { TicketFieldChanges } from '@contact-center/contract/ticket-fields';
import { DEFAULT_WARNING_PERCENT, type SlaPolicy } from '@contact-center/contract/ticket-sla';
import type { SlaPolicyInput, TicketSettingsChanges } from '@contact-center/contract/ticket-sla';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { departments } from '../../organization/organization.tables';
import { ownRecord } from '../../platform/access/policy';
import { newId } from '../../platform/database/columns';
import { Database, type Tx } from '../../platform/database/database';
import { found, invalid, invalidField } from '../../platform/errors';
import { Jobs } from '../../platform/jobs/jobs';
import { RetimeTickets } from '../sla/sla-retimer';
import { union } from '@contact-center/contract/ticket-diff';
import { HAS_FIELDS, tickets } from '../tickets.tables';
import { TicketSetups, type TicketSetup } from './ticket-setup.cache';
import { slaPolicies, ticketFields, ticketSettings } from './ticket-setup.tables';

const withId = <Item extends { id: string }>(items: Item[], id: string, what: string) =>
  found(
    items.find((item) => item.id === id),
    what,
  );

/** Admins' changes to custom fields, SLA policies and ticket settings. */
@Injectable()
export class TicketSetupService {
  constructor(
    private readonly database: Database,
    private readonly setups: TicketSetups,
    private readonly jobs: Jobs,
  ) {}

  read(orgId: string): Promise<TicketSetup> {
    return this.setups.of(this.database.db, orgId);
  }

  addField(orgId: string, input: NewTicketField): Promise<TicketField> {
    return this.editing(orgId, (tx, { fields }) => {
      if (fields.length >= MAX_TICKET_FIELDS) {
        throw invalid('too_many_fields', `At most ${MAX_TICKET_FIELDS} custom fields are allowed`);
      }
      const blank = { id: newId(), choices: [], requiredToResolve: false };
      return this.saveField(tx, orgId, fields, { ...blank, ...input });
    });
  }

  changeField(orgId: string, id: string, changes: TicketFieldChanges): Promise<TicketField> {
    return this.editing(orgId, (tx, { fields }) =>
      this.saveField(tx, orgId, fields, { ...withId(fields, id, 'Field'), ...changes }),
    );
  }

  removeField(orgId: string, id: string): Promise<void> {
    return this.editing(orgId, async (tx, { fields }) => {
      withId(fields, id, 'Field');
      await tx.delete(ticketFields).where(eq(ticketFields.id, id));
      await tx
        .update(tickets)
        .set({ fields: sql`fields - ${id}::text` })
        .where(and(eq(tickets.orgId, orgId), HAS_FIELDS, sql`fields ? ${id}`));
    });
  }

  savePolicy(orgId: string, id: string | null, input: SlaPolicyInput) {
    return this.editing(orgId, async (tx, { policies }) => {
      const policy = {
        id: id ? withId(policies, id, 'Policy').id : newId(),
        ...{ orgId, departmentId: null, priority: null },
        ...{ firstResponseMinutes: null, resolutionMinutes: null },
        ...{ warningPercent: DEFAULT_WARNING_PERCENT, aroundTheClock: false },
        ...input,
      };
      const { departmentId, priority } = policy;
      if (!policy.firstResponseMinutes && !policy.resolutionMinutes) {
        throw invalidField('resolutionMinutes', 'no_target', 'Set at least one of the two targets');
      }
      if (
        departmentId &&
        !(await tx.$count(departments, ownRecord(departments, orgId, departmentId)))
      ) {
        throw invalidField('departmentId', 'unknown_department', 'There is no such department');
      }
      const twin = policies.find(
        (other) =>
          other.id !== id && other.departmentId === departmentId && other.priority === priority,
      );
      if (twin) {
        const message = `“${twin.name}” already covers this department and priority`;
        throw invalidField('priority', 'policy_exists', message);
      }
      await tx
        .insert(slaPolicies)
        .values(policy)
        .onConflictDoUpdate({ target: slaPolicies.id, set: policy });
      await this.retime(tx, orgId, policies);
      return policy;
    });
  }

  removePolicy(orgId: string, id: string): Promise<void> {
    return this.editing(orgId, async (tx, { policies }) => {
      await tx.delete(slaPolicies).where(eq(slaPolicies.id, withId(policies, id, 'Policy').id));
      await this.retime(tx, orgId, policies);
    });
  }

  changeSettings(orgId: string, changes: TicketSettingsChanges) {
    return this.editing(orgId, async (tx, before) => {
      const settings = { ...before.settings, ...changes };
      await tx
        .insert(ticketSettings)
        .values({ orgId, ...settings })
        .onConflictDoUpdate({ target: ticketSettings.orgId, set: settings });
      // A timer that fires early only sets itself again, so only a shorter wait needs this.
      if (settings.autoCloseDays < before.settings.autoCloseDays) {
        const closing = sql`resolved_at + ${settings.autoCloseDays} * interval '24 hours'`;
        await tx
          .update(tickets)
          .set({ timerAt: sql`least(timer_at, ${closing})` })
          .where(and(eq(tickets.orgId, orgId), eq(tickets.status, 'resolved')));
      }
      return settings;
    });
  }

  private async saveField(tx: Tx, orgId: string, fields: TicketField[], input: TicketField) {
    const field = { ...input, orgId, choices: input.type === 'choice' ? union(input.choices) : [] };
    if (field.type === 'choice' && field.choices.length === 0) {
      throw invalidField('choices', 'no_choices', 'Add at least one choice');
    }
    const label = field.label.toLowerCase();
    if (fields.some((other) => other.id !== field.id && other.label.toLowerCase() === label)) {
      throw invalidField('label', 'label_taken', 'Another field has this name');
    }
    await tx
      .insert(ticketFields)
      .values(field)
      .onConflictDoUpdate({ target: ticketFields.id, set: field });
    return field;
  }

  private retime(tx: Tx, orgId: string, formerPolicies: SlaPolicy[]): Promise<void> {
    return this.jobs.enqueue(tx, RetimeTickets, { orgId, formerPolicies, afterNumber: 0 });
  }

  private editing<Result>(orgId: string, edit: (tx: Tx, setup: TicketSetup) => Promise<Result>) {
    return this.database.transaction(async (tx) => {
      this.setups.changed(tx);
      return edit(tx, await this.setups.lock(tx, orgId));
    });
  }
}

import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Actors } from '../organization/actors.service';
import { departments } from '../organization/organization.tables';
import type { Db } from '../platform/database/database';
import { invalidInput } from '../platform/http/input.pipe';
import { TicketSetups } from '../tickets/setup/ticket-setup.cache';
import type { Problems, References } from './rules/checks';
import { webhooks } from './webhooks/webhooks.tables';

@Injectable()
export class ReferenceCheck {
  constructor(
    private readonly actors: Actors,
    private readonly setups: TicketSetups,
  ) {}

  /** Refuses with whatever `problemsOf` finds, given what the organisation has. */
  async pass(db: Db, orgId: string, problemsOf: (known: References) => Problems) {
    const idsIn = async (table: typeof departments | typeof webhooks) =>
      (await db.select({ id: table.id }).from(table).where(eq(table.orgId, orgId))).map(
        ({ id }) => id,
      );
    const known: References = {
      employeeIds: (await this.actors.active(db, orgId)).map(({ id }) => id),
      departmentIds: await idsIn(departments),
      webhookIds: await idsIn(webhooks),
      fields: (await this.setups.of(db, orgId)).fields,
    };
    const problems = problemsOf(known);
    if (Object.keys(problems).length > 0) throw invalidInput(problems);
    return known;
  }
}

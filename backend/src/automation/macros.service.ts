import type { Page } from '@contact-center/contract/api';
import { MAX_MACROS } from '@contact-center/contract/automation';
import type { Macro, MacroInput, MacroRun } from '@contact-center/contract/automation';
import type { Ticket } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Database, only } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { found } from '../platform/errors';
import { TicketStore } from '../tickets/ticket-store';
import { asEmployee } from '../tickets/tickets.events';
import { TicketsService } from '../tickets/tickets.service';
import { toTicket } from '../tickets/tickets.views';
import { macros } from './automation.tables';
import { mustHaveRoom } from './limits';
import { ReferenceCheck } from './references.service';
import { macroProblems } from './rules/checks';
import { TicketActions } from './ticket-actions.service';

const MACRO = { id: macros.id, name: macros.name, actions: macros.actions };

@Injectable()
export class MacrosService {
  constructor(
    private readonly database: Database,
    private readonly references: ReferenceCheck,
    private readonly store: TicketStore,
    private readonly tickets: TicketsService,
    private readonly actions: TicketActions,
  ) {}

  async list({ orgId }: Actor): Promise<Page<Macro>> {
    const own = eq(macros.orgId, orgId);
    return wholeList(
      await this.database.db.select(MACRO).from(macros).where(own).orderBy(macros.name),
    );
  }

  async create({ orgId }: Actor, input: MacroInput): Promise<Macro> {
    const { db } = this.database;
    await mustHaveRoom(db, macros, orgId, MAX_MACROS);
    await this.references.pass(db, orgId, (known) => macroProblems(input, known));
    return only(
      await db
        .insert(macros)
        .values({ ...input, orgId })
        .returning(MACRO),
    );
  }

  async replace({ orgId }: Actor, id: string, input: MacroInput): Promise<Macro> {
    const { db } = this.database;
    await this.references.pass(db, orgId, (known) => macroProblems(input, known));
    const [macro] = await db
      .update(macros)
      .set(input)
      .where(ownRecord(macros, orgId, id))
      .returning(MACRO);
    return found(macro, 'Macro');
  }

  async remove({ orgId }: Actor, id: string): Promise<void> {
    const [macro] = await this.database.db
      .delete(macros)
      .where(ownRecord(macros, orgId, id))
      .returning();
    found(macro, 'Macro');
  }

  run(actor: Actor, id: string, { ticketId, clientId }: MacroRun): Promise<Ticket> {
    return this.database.transaction(async (tx) => {
      const [row] = await tx
        .select()
        .from(macros)
        .where(ownRecord(macros, actor.orgId, id));
      const { name, actions } = found(row, 'Macro');
      const ticket = await this.store.lockFor(tx, actor, ticketId);
      if (!(await this.tickets.alreadyStored(tx, ticket, clientId ?? null))) {
        await this.actions.perform(tx, ticket, asEmployee(actor, name), actions, clientId);
      }
      return toTicket(ticket);
    });
  }
}

import type { Page } from '@contact-center/contract/api';
import { isLive, type Call, type CallQuery, type OwnCall } from '@contact-center/contract/calls';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, or } from 'drizzle-orm';
import { CustomerErased, CustomerExported, CustomersMerged } from '../customers/customers.events';
import { visibleTo, type Actor } from '../platform/access/policy';
import { Database, type Tx } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { OnEvent } from '../platform/events/events';
import { firstVisible } from '../platform/search/walk';
import { CallStore, isUnderWay } from './call-store';
import { calls, type CallRow } from './calls.tables';
import { toCall, toOwnCall } from './calls.views';

@Injectable()
export class CallHistory {
  constructor(
    private readonly database: Database,
    private readonly store: CallStore,
  ) {}

  async list(actor: Actor, query: CallQuery): Promise<Page<Call>> {
    const { after, orderBy, limit, page } = paging<CallRow>(query, {
      by: [calls.startedAt, calls.id],
      direction: 'desc',
      of: ({ startedAt, id }) => [startedAt, id],
    });
    const { orgId, departmentId, employeeId: assigneeId, participantIds } = calls;
    const visible = visibleTo(actor, { orgId, departmentId, assigneeId, participantIds });
    const { state } = query;
    const where = and(
      eq(orgId, actor.orgId),
      query.customerId ? eq(calls.customerId, query.customerId) : undefined,
      state && eq(calls.state, state),
      // Lets the small index of calls under way serve.
      state && isLive({ state }) ? isNull(calls.endedAt) : undefined,
      after,
    );
    const { db } = this.database;
    const matching =
      actor.departments === 'all'
        ? and(where, visible)
        : await firstVisible(db, calls, { where, orderBy, limit }, visible);
    return page(
      await this.store
        .select(db, matching)
        .orderBy(...orderBy)
        .limit(limit),
      toCall,
    );
  }

  /** The calls that they are in, are being rung by, or are wrapping up. */
  async current(actor: Actor): Promise<OwnCall[]> {
    const theirs = or(eq(calls.employeeId, actor.id), eq(calls.transferToId, actor.id));
    const rows = await this.store.select(
      this.database.db,
      and(eq(calls.orgId, actor.orgId), isUnderWay, theirs),
    );
    return rows.map((row) => toOwnCall(row, actor.id));
  }

  @OnEvent(CustomersMerged)
  async merge(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    await tx.update(calls).set({ customerId: intoId }).where(eq(calls.customerId, fromId));
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, event: CustomerExported): Promise<void> {
    event.sections.calls = (
      await this.store.select(tx, eq(calls.customerId, event.customerId))
    ).map(toCall);
  }

  /** The row stays for the agents' counts, with nothing of the customer in it. */
  @OnEvent(CustomerErased)
  async erase(tx: Tx, { customerId }: CustomerErased): Promise<void> {
    await tx
      .update(calls)
      .set({ remoteNumber: '', wrapUpNote: '' })
      .where(eq(calls.customerId, customerId));
  }
}

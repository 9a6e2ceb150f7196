import { SMS_REASONS } from '@contact-center/contract/sms';
import { Injectable } from '@nestjs/common';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Db, Tx } from '../platform/database/database';
import { Realtime } from '../platform/realtime/realtime';
import { smsMessages, smsOptOuts } from './sms.tables';

const ANNOUNCE_MS = 300;

/** A literal, so that the partial index is used. */
export const isQueued = eq(smsMessages.status, sql`'queued'`);

/** STOP blocks all but what an agent writes to one person. */
const isBlocked = sql`(${smsMessages.kind} <> 'single' and exists (select from ${smsOptOuts}
  where ${smsOptOuts.orgId} = ${smsMessages.orgId} and ${smsOptOuts.number} = ${smsMessages.toNumber}))`;
export const isAllowed = not(isBlocked);

/** Changes statuses, and tells the app in a few events however many change. */
@Injectable()
export class SmsStatuses {
  private readonly changed = new Map<string, Set<string>>();

  constructor(private readonly realtime: Realtime) {}

  /** Gives how many it changed. */
  async set(db: Db | Tx, where: SQL | undefined, values: PgUpdateSetSource<typeof smsMessages>) {
    const { orgId, batchId } = smsMessages;
    const rows = await db
      .update(smsMessages)
      .set(values)
      .where(where)
      .returning({ orgId, batchId });
    if ('afterCommit' in db) db.afterCommit(() => this.announce(rows));
    else this.announce(rows);
    return rows.length;
  }

  failQueued(db: Db, where: SQL | undefined, error: string) {
    return this.set(db, and(isQueued, where), { status: 'failed', error });
  }

  failBlocked(db: Db, where: SQL | undefined) {
    return this.failQueued(db, and(where, isBlocked), SMS_REASONS.optedOut);
  }

  announce(rows: { orgId: string; batchId: string }[]): void {
    if (rows.length > 0 && this.changed.size === 0) {
      setTimeout(() => this.flush(), ANNOUNCE_MS).unref();
    }
    for (const { orgId, batchId } of rows) {
      this.changed.set(orgId, (this.changed.get(orgId) ?? new Set<string>()).add(batchId));
    }
  }

  private flush(): void {
    for (const [orgId, batchIds] of this.changed) {
      this.realtime.sendNow({ orgId }, 'sms.updated', { batchIds: [...batchIds] });
    }
    this.changed.clear();
  }
}

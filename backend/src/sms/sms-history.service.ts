import type { PageQuery } from '@contact-center/contract/api';
import type { SmsBatch, SmsMessage, SmsMessageQuery } from '@contact-center/contract/sms';
import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNull, notExists, or, sql } from 'drizzle-orm';
import { CustomerErased, CustomerExported, CustomersMerged } from '../customers/customers.events';
import { ownRecord } from '../platform/access/policy';
import { Database, type Db, type Tx } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { found } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { customerOf } from './lookups';
import { smsBatches, smsMessages as sms, type SmsBatchRow, type SmsMessageRow } from './sms.tables';

function toMessage(row: SmsMessageRow): SmsMessage {
  const { id, orgId, batchId, templateId, customerId, toNumber, toName, renderedBody } = row;
  return {
    ...{ id, orgId, batchId, templateId, customerId, toNumber, toName, renderedBody },
    status: row.status,
    error: row.error,
    simulated: row.channelId === null,
    sentAt: row.sentAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

const idOf = ({ id }: { id: string }) => [id];

@Injectable()
export class SmsHistory {
  constructor(private readonly database: Database) {}

  async batches(orgId: string, query: PageQuery) {
    const pages = paging(query, {
      by: [smsBatches.id],
      direction: 'desc',
      of: idOf,
    });
    const rows = await this.database.db
      .select()
      .from(smsBatches)
      .where(and(eq(smsBatches.orgId, orgId), pages.after))
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    return pages.page(await this.withCounts(rows), (batch) => batch);
  }

  async batch(orgId: string, id: string): Promise<SmsBatch> {
    const rows = await this.database.db
      .select()
      .from(smsBatches)
      .where(ownRecord(smsBatches, orgId, id));
    return found((await this.withCounts(rows))[0], 'Batch');
  }

  /** A batch is listed in its own order, anything else newest first. */
  async messages(orgId: string, query: SmsMessageQuery) {
    const { db } = this.database;
    const { batchId, customerId, status } = query;
    const direction = batchId ? 'asc' : 'desc';
    const pages = paging(query, { by: [sms.id], direction, of: idOf });
    const matches = and(
      customerId ? await this.sentTo(db, orgId, customerId) : eq(sms.orgId, orgId),
      batchId ? eq(sms.batchId, batchId) : undefined,
      status && eq(sms.status, status),
      pages.after,
    );
    const rows = await db
      .select()
      .from(sms)
      .where(matches)
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    return pages.page(rows, toMessage);
  }

  @OnEvent(CustomersMerged)
  async merge(tx: Tx, { orgId, fromId, intoId }: CustomersMerged): Promise<void> {
    await tx
      .update(sms)
      .set({ customerId: intoId })
      .where(await this.sentTo(tx, orgId, fromId));
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, { orgId, customerId, sections }: CustomerExported): Promise<void> {
    const theirs = await this.sentTo(tx, orgId, customerId);
    sections.sms = (await tx.select().from(sms).where(theirs).orderBy(sms.id)).map(toMessage);
  }

  @OnEvent(CustomerErased)
  async erase(tx: Tx, { orgId, customerId }: CustomerErased): Promise<void> {
    const theirs = await this.sentTo(tx, orgId, customerId);
    const erased = await tx.delete(sms).where(theirs).returning({ batchId: sms.batchId });
    const isEmpty = notExists(
      tx
        .select({ one: sql`1` })
        .from(sms)
        .where(eq(sms.batchId, smsBatches.id)),
    );
    const batchIds = erased.map(({ batchId }) => batchId);
    await tx.delete(smsBatches).where(and(inArray(smsBatches.id, batchIds), isEmpty));
  }

  /** A batch names numbers, not customers, so the customer's number counts too. */
  private async sentTo(db: Db, orgId: string, customerId: string) {
    const phone = (await customerOf(db, orgId, customerId))?.phone;
    const byNumber = phone ? and(eq(sms.toNumber, phone), isNull(sms.customerId)) : undefined;
    return and(eq(sms.orgId, orgId), or(eq(sms.customerId, customerId), byNumber));
  }

  private async withCounts(rows: SmsBatchRow[]): Promise<SmsBatch[]> {
    const tallies = await this.database.db
      .select({ batchId: sms.batchId, status: sms.status, count: count() })
      .from(sms)
      .where(inArray(sms.batchId, rows.flatMap(idOf)))
      .groupBy(sms.batchId, sms.status);
    return rows.map(({ id, kind, templateName, body, senderName, simulated, createdAt }) => {
      const counts = { queued: 0, sent: 0, delivered: 0, failed: 0 };
      for (const tally of tallies) if (tally.batchId === id) counts[tally.status] = tally.count;
      const total = Object.values(counts).reduce((sum, one) => sum + one);
      const batch = { id, kind, templateName, body, senderName, simulated, total, counts };
      return { ...batch, createdAt: createdAt.toISOString() };
    });
  }
}

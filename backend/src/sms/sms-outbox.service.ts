import { createHash } from 'node:crypto';
import { SMS_REASONS } from '@contact-center/contract/sms';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import { ChannelDirectory } from '../channels/channel-directory';
import { Clock } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { lockName, type Db, type Tx } from '../platform/database/database';
import { conflict } from '../platform/errors';
import { ClusterBus } from '../platform/events/cluster-bus';
import { Jobs } from '../platform/jobs/jobs';
import { SimulateSms } from './simulated-carrier';
import { SmsQueued } from './sms-dispatcher';
import type { PlannedSms } from './sms-rules';
import { SmsStatuses } from './sms-statuses.service';
import { smsBatches, smsMessages, type SmsBatchRow } from './sms.tables';

export interface SmsRequest extends Pick<SmsBatchRow, 'orgId' | 'kind'> {
  requestId?: string;
  /** What was asked for. */
  content?: object;
}

interface BatchValues extends Pick<SmsBatchRow, 'body' | 'senderName'> {
  template?: { id: string; name: string };
}

const hashOf = ({ content = {} }: SmsRequest) =>
  createHash('sha256').update(JSON.stringify(content)).digest('base64');

/** Stores SMS as queued, and wakes whatever carries them. */
@Injectable()
export class SmsOutbox {
  constructor(
    private readonly directory: ChannelDirectory,
    private readonly statuses: SmsStatuses,
    private readonly jobs: Jobs,
    private readonly bus: ClusterBus,
    private readonly clock: Clock,
  ) {}

  /** The organisation's oldest working SMS channel; with none, the simulated carrier serves. */
  async channelOf(db: Db, orgId: string) {
    return (await this.directory.live({ type: 'sms', orgId }, db))[0];
  }

  /** The batch that this request has already made. Concurrent copies wait for each other. */
  async earlier(tx: Tx, request: SmsRequest): Promise<SmsBatchRow | undefined> {
    const { orgId, kind, requestId } = request;
    if (!requestId) return undefined;
    await lockName(tx, `sms ${orgId} ${requestId}`);
    const isSame = and(eq(smsBatches.kind, kind), eq(smsBatches.requestId, requestId));
    const [batch] = await tx
      .select()
      .from(smsBatches)
      .where(and(eq(smsBatches.orgId, orgId), isSame));
    if (batch && batch.requestHash !== hashOf(request)) {
      throw conflict('sms_already_sent', 'This request already sent a different SMS; see History');
    }
    return batch;
  }

  /** Queues a batch's failed SMS again, except those that were never meant to go. */
  async requeueFailed(tx: Tx, orgId: string, batchId: string): Promise<void> {
    const channelId = (await this.channelOf(tx, orgId))?.id;
    if (!channelId) throw conflict('no_sms_channel', 'No SMS channel is switched on');
    const mayGo = and(
      eq(smsMessages.orgId, orgId),
      eq(smsMessages.batchId, batchId),
      eq(smsMessages.status, 'failed'),
      isNotNull(smsMessages.channelId),
      notInArray(smsMessages.error, [SMS_REASONS.empty, SMS_REASONS.dailyCap]),
    );
    await this.statuses.set(tx, mayGo, {
      ...{ status: 'queued', error: null, channelId, notBefore: this.clock.now() },
      ...{ attempts: 0, submittedAt: null, sentAt: null },
    });
    tx.afterCommit(() => this.bus.publish(SmsQueued, { channelId }));
  }

  async add(tx: Tx, request: SmsRequest, values: BatchValues, planned: PlannedSms[]) {
    const { orgId, kind, requestId } = request;
    const { template, body, senderName } = values;
    const channelId = (await this.channelOf(tx, orgId))?.id;
    const [batchId, createdAt] = [newId(), this.clock.now()];
    await tx.insert(smsBatches).values({
      ...{ id: batchId, orgId, kind, requestId, requestHash: hashOf(request), createdAt },
      ...{ templateName: template?.name, body, senderName, simulated: !channelId },
    });
    // One JSON value: building a statement of 1,000 rows takes longer than running it.
    const rows = JSON.stringify(planned.map((sms) => ({ id: newId(), ...sms })));
    await tx.execute(sql`
      insert into ${smsMessages} (id, org_id, batch_id, kind, template_id, channel_id, created_at,
        customer_id, to_number, to_name, rendered_body, error, status)
      select id, ${orgId}, ${batchId}, ${kind}, ${template?.id ?? null}, ${channelId ?? null},
        ${createdAt}, "customerId", "toNumber", "toName", "renderedBody", error,
        case when error is null then 'queued' else 'failed' end
      from json_to_recordset(${rows}) as planned(id uuid, "customerId" uuid, "toNumber" text,
        "toName" text, "renderedBody" text, error text)`);
    if (channelId) tx.afterCommit(() => this.bus.publish(SmsQueued, { channelId }));
    else await this.jobs.enqueue(tx, SimulateSms, { batchId });
    tx.afterCommit(() => this.statuses.announce([{ orgId, batchId }]));
    return batchId;
  }
}

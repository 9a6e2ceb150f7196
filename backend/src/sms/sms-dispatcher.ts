import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import { storableText } from '@contact-center/contract/text';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  and,
  arrayContains,
  eq,
  isNotNull,
  isNull,
  lt,
  lte,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import { filter, firstValueFrom, merge, timer } from 'rxjs';
import { ChannelError } from '../channels/adapter/channel-error';
import { channels } from '../channels/channels.tables';
import type { CarrierLink } from '../channels/sms/carrier-link';
import { SmsReceiptArrived } from '../channels/sms/sms-channel.events';
import { SmsAdapter } from '../channels/sms/sms.adapter';
import { Clock, DAY, MINUTE, SECOND } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { ClusterBus, Topic } from '../platform/events/cluster-bus';
import { OnEvent } from '../platform/events/events';
import { Every } from '../platform/jobs/timers';
import { isAllowed, isQueued, SmsStatuses } from './sms-statuses.service';
import { smsMessages as sms, type SmsMessageRow } from './sms.tables';

export const SmsQueued = new Topic<{ channelId: string }>('sms.queued');

const POLL_MS = 2 * SECOND;
const MAX_ATTEMPTS = 10;

/** Sends queued SMS, in the one process that holds their channel's link. */
@Injectable()
export class SmsDispatcher implements OnModuleInit {
  private readonly logger = new Logger(SmsDispatcher.name);

  constructor(
    private readonly database: Database,
    private readonly adapter: SmsAdapter,
    private readonly statuses: SmsStatuses,
    private readonly bus: ClusterBus,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.adapter.opened.subscribe((link) => void this.serve(link));
  }

  @OnEvent(SmsReceiptArrived)
  async applyReceipt(tx: Tx, event: SmsReceiptArrived): Promise<void> {
    const { messageId, failure } = event.receipt;
    const awaitsIt = and(
      eq(sms.status, sql`'sent'`),
      eq(sms.channelId, event.channelId),
      arrayContains(sms.awaitedIds, [messageId]),
    );
    const changes = failure
      ? { status: 'failed' as const, error: describeDelivery('unreachable', storableText(failure)) }
      : {
          awaitedIds: sql`array_remove(${sms.awaitedIds}, ${messageId})`,
          status: sql`case when ${sms.awaitedIds} <@ array[${messageId}] then 'delivered' else 'sent' end`,
        };
    event.taken = (await this.statuses.set(tx, awaitsIt, changes)) > 0;
  }

  /** Nothing waits for ever on a link that is switched off or stays down. */
  @Every(MINUTE)
  async failStranded(): Promise<void> {
    const { db } = this.database;
    const enabled = db.select({ id: channels.id }).from(channels).where(eq(channels.enabled, true));
    const isOff = and(isNotNull(sms.channelId), notInArray(sms.channelId, enabled));
    await this.statuses.failQueued(db, isOff, describeDelivery('channelOff'));
    const isStale = lt(sql`coalesce(${sms.notBefore}, ${sms.createdAt})`, this.clock.ago(DAY));
    await this.statuses.failQueued(db, isStale, describeDelivery('unavailable'));
  }

  private async serve(link: CarrierLink): Promise<void> {
    const wakes = this.bus
      .on(SmsQueued)
      .pipe(filter(({ channelId }) => channelId === link.channelId));
    while (link.isOpen) {
      const woken = firstValueFrom(merge(wakes, link.closed, timer(POLL_MS)));
      const count = await this.sendSome(link).catch((error: unknown) => {
        this.logger.error(describeError(error));
      });
      if (!count) await woken;
    }
  }

  /** Single and after-hangup SMS go ahead of a batch. */
  private async sendSome(link: CarrierLink): Promise<number> {
    const { db } = this.database;
    const isDue = or(isNull(sms.notBefore), lte(sms.notBefore, this.clock.now()));
    const due = await db
      .select()
      .from(sms)
      .where(and(isQueued, eq(sms.channelId, link.channelId), isDue))
      .orderBy(eq(sms.kind, 'bulk'), sms.id)
      .limit(link.appetite);
    const outcomes = await Promise.allSettled(due.map((message) => this.send(link, message)));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    return due.length;
  }

  private async send(link: CarrierLink, message: SmsMessageRow): Promise<void> {
    const { db } = this.database;
    const isIt = eq(sms.id, message.id);
    // A process died while this was on its way. Repeating it could double it.
    if (message.submittedAt) {
      return void (await this.statuses.failQueued(db, isIt, describeDelivery('timedOut')));
    }
    await link.dispatch({
      to: message.toNumber,
      text: message.renderedBody,
      claim: async () => {
        const { rowCount } = await db
          .update(sms)
          .set({ submittedAt: this.clock.now() })
          .where(and(isIt, isQueued, isNull(sms.submittedAt), isAllowed));
        if (!rowCount) await this.statuses.failBlocked(db, isIt);
        return rowCount === 1;
      },
      sent: async (awaitedIds) => {
        const sent = { status: 'sent', error: null, awaitedIds, sentAt: this.clock.now() } as const;
        await this.statuses.set(db, isIt, sent);
      },
      failed: async (error) => {
        if (!(error instanceof ChannelError)) throw error;
        const attempts = message.attempts + 1;
        const notBefore = this.clock.in(2 ** attempts * SECOND);
        await (error.kind === 'retry' && attempts < MAX_ATTEMPTS
          ? db.update(sms).set({ attempts, notBefore, submittedAt: null }).where(isIt)
          : this.statuses.failQueued(db, isIt, error.message));
      },
    });
  }
}

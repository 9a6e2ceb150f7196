import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { and, eq, gt, lt, notExists, sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { MessageAwaitsDelivery } from '../../conversations/conversations.events';
import { conversations, messages } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import { Clock, SECOND } from '../../platform/clock';
import { Database, type Tx } from '../../platform/database/database';
import { describeError } from '../../platform/errors';
import { ClusterBus, Topic } from '../../platform/events/cluster-bus';
import { OnEvent } from '../../platform/events/events';
import { Jobs, OnJob } from '../../platform/jobs/jobs';
import { Lanes } from '../../platform/jobs/lanes';
import { Every } from '../../platform/jobs/timers';
import { ChannelDirectory } from '../channel-directory';
import { ChannelLinks } from '../channel-links';
import { ChannelRegistry } from '../channel-registry';
import { Recipients } from '../recipients';
import { Courier, type Step } from './courier';
import { Deliver, type Destination } from './deliver.job';
import { messageParts } from './outbound.tables';
import { isWaiting, PartQueue } from './part-queue';

const CUSTOMERS_AT_ONCE = 24;
const WORKER_PATIENCE_MS = 2 * SECOND;
const WORKERS_PER_CHANNEL = 2;
const SWEEP_MS = 5 * SECOND;

const DeliverOverLink = new Topic<Destination>('channel.deliver');

/**
 * Gets `sending` messages to their providers. Each channel has a lane of its own, outside the
 * shared job workers, so that a slow provider delays no other. The stored message is the durable
 * record: what a dead process had in its lanes, the sweep finds again.
 */
@Injectable()
export class Delivery implements OnModuleDestroy {
  private readonly logger = new Logger(Delivery.name);
  private readonly lanes = new Lanes(CUSTOMERS_AT_ONCE);
  private readonly runs = new Map<string, { done: Promise<void>; again: boolean }>();
  private stopping = false;

  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly links: ChannelLinks,
    private readonly recipients: Recipients,
    private readonly queue: PartQueue,
    private readonly courier: Courier,
    private readonly log: MessageLog,
    private readonly jobs: Jobs,
    private readonly bus: ClusterBus,
    private readonly clock: Clock,
  ) {
    bus.on(DeliverOverLink).subscribe((destination) => {
      if (links.holds(destination.channelId)) void this.start(destination);
    });
  }

  @OnEvent(MessageAwaitsDelivery)
  async accept(tx: Tx, { conversation, message }: MessageAwaitsDelivery): Promise<void> {
    const { channelId, identityId, channelType: type } = conversation;
    if (
      this.registry.hasProvider({ type }) &&
      !(await this.recipients.isSimulated(tx, conversation))
    ) {
      await this.queue.restart(tx, message.id);
      await this.jobs.enqueue(tx, Deliver, { channelId, identityId });
      return;
    }
    // Stored is sent. The emitter announces and returns this same object, so it must say so too.
    await this.log.setDelivery(tx, message.id, 'sent');
    message.deliveryState = 'sent';
  }

  @OnJob(Deliver)
  async deliver(destination: Destination): Promise<void> {
    const isBusy = this.lanes.of(destination.channelId).load >= WORKERS_PER_CHANNEL;
    const done = this.start(destination);
    if (!isBusy) await Promise.race([done, sleep(WORKER_PATIENCE_MS, undefined, { ref: false })]);
  }

  @Every(SWEEP_MS)
  async resumeStranded(): Promise<void> {
    const { db } = this.database;
    const backingOff = and(
      eq(messageParts.messageId, messages.id),
      gt(messageParts.notBefore, this.clock.now()),
    );
    const stranded = await db
      .selectDistinct({ channelId: conversations.channelId, identityId: conversations.identityId })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(
        and(
          isWaiting,
          lt(messages.sentAt, this.clock.ago(SWEEP_MS)),
          sql`${messages.extras} ->> 'held' is null`,
          notExists(db.select().from(messageParts).where(backingOff)),
        ),
      );
    for (const one of stranded) if (!this.runs.has(one.identityId)) void this.start(one);
  }

  /** A call that is cut off leaves its message `unknown`, so those under way get time to end. */
  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    const runs = [...this.runs.values()].map(({ done }) => done);
    await Promise.race([Promise.all(runs), sleep(5 * SECOND, undefined, { ref: false })]);
  }

  private start(destination: Destination): Promise<void> {
    const { channelId, identityId } = destination;
    const current = this.runs.get(identityId);
    if (current) {
      current.again = true;
      return current.done;
    }
    const run = { again: false, done: Promise.resolve() };
    this.runs.set(identityId, run);
    const drain = async () => {
      try {
        for (let step: Step = 'next'; !this.stopping && (step === 'next' || run.again);) {
          run.again = false;
          step = await this.step(destination);
          if (!(step instanceof Date)) continue;
          const options = { runAt: step, key: `deliver ${identityId}` };
          await this.jobs.enqueue(this.database.db, Deliver, destination, options);
        }
      } catch (error) {
        this.logger.error(describeError(error));
      }
      this.runs.delete(identityId);
    };
    return (run.done = this.lanes.of(channelId).run(drain));
  }

  private async step(destination: Destination): Promise<Step> {
    const { channelId, identityId } = destination;
    const channel = await this.directory.find(channelId);
    const adapter = channel && this.registry.of(channel);
    if (!channel || !adapter) return 'rest';
    if (!adapter.send && channel.enabled && !this.links.holds(channelId)) {
      this.bus.publish(DeliverOverLink, destination);
      return 'rest';
    }
    const pace = () => this.lanes.of(channelId).pace(adapter.capabilities.sendsPerSecond);
    return this.courier.sendNext({ channel, adapter, identityId }, pace);
  }
}

import type { ConnectionTest } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import { Clock, DAY, HOUR } from '../platform/clock';
import type { Db } from '../platform/database/database';
import { Database } from '../platform/database/database';
import { invalid } from '../platform/errors';
import { Job, Jobs, OnJob } from '../platform/jobs/jobs';
import { ChannelDirectory } from './channel-directory';
import { ChannelHealth } from './channel-health';
import { ChannelRegistry } from './channel-registry';
import type { ChannelRow } from './channels.tables';

const Maintain = new Job<{ channelId: string }>('channel.maintain');

/** Keeps subscriptions and tokens alive, and finds a dead credential before a customer does. */
@Injectable()
export class ChannelUpkeep {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly health: ChannelHealth,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async schedule(db: Db, channel: ChannelRow, delay = 0): Promise<void> {
    if (!channel.enabled || channel.simulated || !this.registry.of(channel)?.webhook) return;
    const options = { runAt: this.clock.in(delay), key: `maintain ${channel.id}` };
    await this.jobs.enqueue(db, Maintain, { channelId: channel.id }, options);
  }

  async test(channel: ChannelRow): Promise<ConnectionTest> {
    const adapter = this.registry.of(channel);
    if (!adapter?.test || channel.simulated) {
      throw invalid('nothing_to_test', 'This channel has no connection to test');
    }
    try {
      const context = this.directory.contextOf(channel);
      const account = await adapter.test(context);
      if (channel.enabled) await adapter.maintain?.(context);
      await this.health.worked(channel.id);
      return { ok: true, account };
    } catch (thrown) {
      return { ok: false, error: (await this.health.failed(channel, thrown)).message };
    }
  }

  @OnJob(Maintain)
  async maintain({ channelId }: (typeof Maintain)['payload']): Promise<void> {
    const channel = await this.directory.fresh(channelId);
    if (!channel?.enabled || !this.registry.of(channel)?.test) return;
    const { ok } = await this.test(channel);
    await this.schedule(this.database.db, channel, ok ? DAY : HOUR);
  }
}

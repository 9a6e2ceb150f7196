import type { ChannelType } from '@contact-center/contract/channel-types';
import { Injectable } from '@nestjs/common';
import { and, eq, not } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Clock, SECOND } from '../platform/clock';
import { Installation } from '../platform/config/installation';
import { Database, type Db } from '../platform/database/database';
import { ClusterBus } from '../platform/events/cluster-bus';
import { OutboundHttp } from '../platform/outbound/outbound-http';
import { Secrets } from '../platform/secrets';
import type { ChannelContext } from './adapter/adapter';
import { ChannelMemories } from './channel-memory';
import { ChannelRegistry } from './channel-registry';
import type { SettingValues } from './channel-settings';
import { ChannelSaved } from './channels.events';
import { channels, type ChannelRow } from './channels.tables';

/** Finds channels without a query for each message, and equips their adapters. */
@Injectable()
export class ChannelDirectory {
  private readonly cache = new LRUCache<string, ChannelRow>({ max: 5000, ttl: 2 * SECOND });
  private readonly opened = new WeakMap<ChannelRow, SettingValues>();
  private saves = 0;

  constructor(
    private readonly database: Database,
    private readonly registry: ChannelRegistry,
    private readonly memories: ChannelMemories,
    private readonly secrets: Secrets,
    private readonly http: OutboundHttp,
    private readonly installation: Installation,
    private readonly clock: Clock,
    bus: ClusterBus,
  ) {
    bus.on(ChannelSaved).subscribe(({ channelId }) => {
      this.saves++;
      this.cache.delete(channelId);
    });
  }

  /** Inside a transaction, pass it as `db`. */
  async find(id: string, db?: Db): Promise<ChannelRow | undefined> {
    return this.cache.get(id) ?? this.fresh(id, db);
  }

  async fresh(id: string, db: Db = this.database.db): Promise<ChannelRow | undefined> {
    const savesBefore = this.saves;
    const [row] = await db.select().from(channels).where(eq(channels.id, id));
    if (row && savesBefore === this.saves) this.cache.set(id, row);
    return row;
  }

  /** The channels that are switched on and have credentials, oldest first. */
  live({ type, orgId }: { type?: ChannelType; orgId?: string }, db: Db = this.database.db) {
    const matches = and(
      eq(channels.enabled, true),
      not(channels.simulated),
      type && eq(channels.type, type),
      orgId === undefined ? undefined : eq(channels.orgId, orgId),
    );
    return db.select().from(channels).where(matches).orderBy(channels.id);
  }

  /** With the secrets decrypted. */
  settingsOf<Settings = SettingValues>(channel: ChannelRow): Settings {
    let settings = this.opened.get(channel);
    if (!settings) {
      const secret = JSON.parse(
        channel.secrets ? this.secrets.open(channel.secrets) : '{}',
      ) as object;
      this.opened.set(channel, (settings = { ...channel.settings, ...secret }));
    }
    return settings as Settings;
  }

  webhookUrl(channel: ChannelRow): string {
    return `${this.installation.settings.publicUrl}/api/webhooks/${channel.id}`;
  }

  contextOf<Settings = object>(channel: ChannelRow): ChannelContext<Settings> {
    const defaults = this.registry.of(channel)?.endpoints ?? {};
    return {
      channelId: channel.id,
      orgId: channel.orgId,
      settings: this.settingsOf<Settings>(channel),
      memory: this.memories.of(channel.id),
      webhookUrl: this.webhookUrl(channel),
      endpoint: (name) =>
        (this.installation.environment[name] || defaults[name] || '').replace(/\/+$/, ''),
      fetch: this.http.provider.fetch,
      guardedFetch: this.http.guarded.fetch,
      now: () => this.clock.now(),
    };
  }
}

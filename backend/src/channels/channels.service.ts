import type { Channel, ChannelChanges, NewChannel } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import { eq, type SQL } from 'drizzle-orm';
import { identities } from '../customers/customers.tables';
import { DepartmentsService } from '../organization/departments.service';
import { OrganizationCreated } from '../organization/organization.events';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, hasChanges, only, type Db, type Tx } from '../platform/database/database';
import { conflict, found } from '../platform/errors';
import { ClusterBus } from '../platform/events/cluster-bus';
import { OnEvent } from '../platform/events/events';
import { Secrets } from '../platform/secrets';
import type { ChannelAdapter } from './adapter/adapter';
import { ChannelDirectory } from './channel-directory';
import { ChannelHealth } from './channel-health';
import { ChannelRegistry } from './channel-registry';
import {
  changeSettings,
  checkSettings,
  generateSecrets,
  savedSecrets,
  settingsIn,
  type SettingValues,
} from './channel-settings';
import { ChannelUpkeep } from './channel-upkeep';
import { ChannelSaved } from './channels.events';
import { channelHealth, channels, type ChannelRow } from './channels.tables';

/** What an admin does with channels. */
@Injectable()
export class ChannelsService {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly health: ChannelHealth,
    private readonly upkeep: ChannelUpkeep,
    private readonly departments: DepartmentsService,
    private readonly secrets: Secrets,
    private readonly bus: ClusterBus,
    private readonly clock: Clock,
  ) {}

  list(actor: Actor): Promise<Channel[]> {
    return this.show(this.database.db, actor, eq(channels.orgId, actor.orgId));
  }

  async get(actor: Actor, id: string, db: Db = this.database.db): Promise<Channel> {
    return found((await this.show(db, actor, ownRecord(channels, actor.orgId, id)))[0], 'Channel');
  }

  find(id: string): Promise<ChannelRow | undefined> {
    return this.directory.find(id);
  }

  async findFor(actor: Actor, id: string): Promise<ChannelRow> {
    const channel = await this.directory.fresh(id);
    return found(channel?.orgId === actor.orgId ? channel : undefined, 'Channel');
  }

  create(actor: Actor, input: NewChannel, body: SettingValues = {}): Promise<Channel> {
    return this.database.transaction(async (tx) => {
      const { id, generated } = await this.insert(tx, actor.orgId, input, body);
      return { ...(await this.get(actor, id, tx)), generated };
    });
  }

  /** Settings that `body` leaves out keep their values. */
  update(actor: Actor, id: string, changes: ChannelChanges, body: SettingValues): Promise<Channel> {
    return this.change(actor, id, changes, (adapter, stored) => {
      const given = settingsIn(adapter, body);
      const connects = hasChanges(given) || body.simulated === false;
      return connects ? this.configure(adapter, changeSettings(adapter, stored, given)) : undefined;
    });
  }

  /** For an admin who did not keep the generated secrets, or fears for them. */
  regenerate(actor: Actor, id: string): Promise<Channel> {
    return this.change(actor, id, {}, (adapter, stored) => {
      const replaced = Object.keys(adapter.setup.generated ?? {});
      const kept = Object.entries(stored).filter(([name]) => !replaced.includes(name));
      return this.configure(adapter, Object.fromEntries(kept));
    });
  }

  remove(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const channel = await this.lock(tx, actor, id);
      const [used] = await tx
        .select()
        .from(identities)
        .where(eq(identities.channelId, id))
        .limit(1);
      if (used)
        throw conflict('channel_in_use', 'This channel has conversations; switch it off instead');
      await tx.delete(channels).where(eq(channels.id, id));
      this.announce(tx, channel);
    });
  }

  @OnEvent(OrganizationCreated)
  async addWebChat(tx: Tx, { organization }: OrganizationCreated): Promise<void> {
    await this.insert(tx, organization.id, { type: 'web', name: 'Web chat' }, {});
  }

  private async insert(tx: Tx, orgId: string, input: NewChannel, body: SettingValues) {
    await this.departments.mustExist(tx, orgId, input.departmentId);
    const adapter = this.registry.of(input);
    const { columns, generated } =
      (adapter && !input.simulated && this.configure(adapter, settingsIn(adapter, body))) || {};
    const botEnabled = input.botEnabled ?? !adapter?.capabilities.botOffByDefault;
    const values = { ...input, ...columns, orgId, botEnabled, createdAt: this.clock.now() };
    const channel = only(await tx.insert(channels).values(values).returning());
    await this.upkeep.schedule(tx, channel);
    this.announce(tx, channel);
    return { id: channel.id, generated };
  }

  private change(
    actor: Actor,
    id: string,
    changes: ChannelChanges,
    settle: (adapter: ChannelAdapter, stored: SettingValues) => Configured | undefined,
  ): Promise<Channel> {
    return this.database.transaction(async (tx) => {
      const before = await this.lock(tx, actor, id);
      await this.departments.mustExist(tx, actor.orgId, changes.departmentId);
      const adapter = this.registry.of(before);
      const configured = adapter && settle(adapter, this.directory.settingsOf(before));
      const set = { ...changes, ...configured?.columns };
      if (hasChanges(set)) {
        const after = only(
          await tx.update(channels).set(set).where(eq(channels.id, id)).returning(),
        );
        if (configured) await this.health.forgetErrors(tx, id);
        if (configured || changes.enabled) await this.upkeep.schedule(tx, after);
        this.announce(tx, after);
      }
      return { ...(await this.get(actor, id, tx)), generated: configured?.generated };
    });
  }

  private configure(adapter: ChannelAdapter, values: SettingValues): Configured {
    const generated = generateSecrets(adapter, values);
    const { open, secret } = checkSettings(adapter, { ...values, ...generated.values });
    const secrets = this.secrets.seal(JSON.stringify(secret));
    return { columns: { settings: open, secrets, simulated: false }, generated: generated.shown };
  }

  private async lock(tx: Tx, { orgId }: Actor, id: string): Promise<ChannelRow> {
    const own = ownRecord(channels, orgId, id);
    return found((await tx.select().from(channels).where(own).for('no key update'))[0], 'Channel');
  }

  private announce(tx: Tx, { id }: ChannelRow): void {
    tx.afterCommit(() => this.bus.publish(ChannelSaved, { channelId: id }));
  }

  private async show(db: Db, actor: Actor, where: SQL | undefined): Promise<Channel[]> {
    const rows = await db
      .select({ channel: channels, health: channelHealth })
      .from(channels)
      .leftJoin(channelHealth, eq(channelHealth.channelId, channels.id))
      .where(where)
      .orderBy(channels.id);
    return rows.map(({ channel, health }) => {
      const { secrets, settings, createdAt, ...facts } = channel;
      const shared = { ...facts, createdAt: createdAt.toISOString() };
      if (actor.role !== 'admin')
        return { ...shared, settings: {}, savedSecrets: [], webhookUrl: null, health: null };
      const adapter = this.registry.of(channel);
      const hasWebhook = !channel.simulated && adapter?.webhook;
      return {
        ...shared,
        settings,
        savedSecrets: adapter ? savedSecrets(adapter, this.directory.settingsOf(channel)) : [],
        webhookUrl: hasWebhook ? this.directory.webhookUrl(channel) : null,
        health: {
          lastMessageAt: health?.lastMessageAt?.toISOString() ?? null,
          lastError: health?.lastError ?? null,
          lastErrorAt: health?.lastErrorAt?.toISOString() ?? null,
          down: health?.down ?? false,
        },
      };
    });
  }
}

interface Configured {
  columns: Pick<ChannelRow, 'settings' | 'secrets' | 'simulated'>;
  generated: Record<string, string>;
}

import { Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE, SECOND } from '../platform/clock';
import { describeError } from '../platform/errors';
import { ClusterBus, Resync } from '../platform/events/cluster-bus';
import { Leases } from '../platform/jobs/leases';
import type { Connection } from './adapter/adapter';
import { ChannelDirectory } from './channel-directory';
import { ChannelHealth } from './channel-health';
import { ChannelRegistry } from './channel-registry';
import { ChannelSaved } from './channels.events';
import type { ChannelRow } from './channels.tables';
import { ChannelIntake } from './inbound/channel-intake';

const LONGEST_PAUSE = MINUTE;
/** Repeated logins with a wrong password get accounts locked. */
const PAUSE_AFTER_REFUSAL = 10 * MINUTE;

interface Link {
  channel: ChannelRow;
  /** Set while this process holds the channel's lease. */
  held?: { stopper: AbortController; ended: Promise<void> };
  connection?: Connection;
}

/** Keeps each long-lived connection open, in one server process at a time. */
@Injectable()
export class ChannelLinks implements OnApplicationBootstrap {
  private readonly logger = new Logger(ChannelLinks.name);
  private readonly links = new Map<string, Link>();
  private reconciling = Promise.resolve();

  constructor(
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly intake: ChannelIntake,
    private readonly health: ChannelHealth,
    private readonly leases: Leases,
    private readonly bus: ClusterBus,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const reconcileSoon = () =>
      (this.reconciling = this.reconciling.then(() => this.reconcile()).catch(this.log));
    this.bus.on(ChannelSaved).subscribe(() => void reconcileSoon());
    this.bus.on(Resync).subscribe(() => void reconcileSoon());
    await reconcileSoon();
  }

  /** Whether this process is the channel's owner, connected or not. */
  holds(channelId: string): boolean {
    return this.links.get(channelId)?.held !== undefined;
  }

  connectionOf(channelId: string): Connection | undefined {
    return this.links.get(channelId)?.connection;
  }

  private readonly log = (error: unknown) => this.logger.error(describeError(error));

  private async reconcile(): Promise<void> {
    const types = this.registry.all().flatMap((adapter) => (adapter.connect ? [adapter.type] : []));
    const wanted = new Map<string, ChannelRow>();
    for (const type of types) {
      for (const channel of await this.directory.live({ type })) wanted.set(channel.id, channel);
    }
    const settingsOf = (channel?: ChannelRow) => channel && this.directory.settingsOf(channel);
    for (const [id, { channel }] of this.links) {
      if (isDeepStrictEqual(settingsOf(channel), settingsOf(wanted.get(id)))) continue;
      await this.leases.withdraw(`channel ${id}`);
      this.links.delete(id);
    }
    for (const [id, channel] of wanted) if (!this.links.has(id)) this.seek({ channel });
  }

  private seek(link: Link): void {
    this.links.set(link.channel.id, link);
    this.leases.seek(`channel ${link.channel.id}`, {
      start: () => {
        const stopper = new AbortController();
        link.held = { stopper, ended: this.keepOpen(link, stopper.signal) };
      },
      stop: async () => {
        const { held } = link;
        link.held = undefined;
        held?.stopper.abort();
        // One that is still connecting closes itself, and is not waited for.
        if (link.connection) await held?.ended;
      },
    });
  }

  private async keepOpen(link: Link, signal: AbortSignal): Promise<void> {
    for (let pause = SECOND; !signal.aborted; pause = Math.min(pause * 2, LONGEST_PAUSE)) {
      const openedAt = performance.now();
      const thrown = await this.runOnce(link, signal).catch((error: unknown) => error);
      if (signal.aborted) return;
      if (performance.now() - openedAt > LONGEST_PAUSE) pause = SECOND;
      const error = await this.health.failed(link.channel, thrown).catch(this.log);
      const wait = error?.kind === 'account' ? PAUSE_AFTER_REFUSAL : pause;
      await sleep(wait, undefined, { signal }).catch(() => undefined);
    }
  }

  /** Resolves to what ended the connection. */
  private async runOnce(link: Link, signal: AbortSignal): Promise<unknown> {
    const { channel } = link;
    let lost: (error: unknown) => void = () => undefined;
    const ended = new Promise((resolve) => (lost = resolve));
    const connection = await this.registry
      .of(channel)
      ?.connect?.(this.directory.contextOf(channel), {
        receive: async (events) =>
          this.intake.receive((await this.directory.find(channel.id)) ?? channel, events),
        lost,
      });
    signal.addEventListener('abort', lost);
    try {
      if (signal.aborted) return undefined;
      link.connection = connection;
      await this.health.worked(channel.id);
      return await ended;
    } finally {
      signal.removeEventListener('abort', lost);
      if (link.connection === connection) link.connection = undefined;
      await connection?.close();
    }
  }
}

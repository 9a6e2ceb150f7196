import { Injectable } from '@nestjs/common';
import { Clock, SECOND } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { Job, Jobs, OnJob } from '../../platform/jobs/jobs';
import { ChannelError } from '../adapter/channel-error';
import type { ChangeEvent, ChannelEvent, MessageEvent, StatusEvent } from '../adapter/events';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import type { ChannelRow } from '../channels.tables';
import { Receipts } from '../outbound/receipts.service';
import { Recipients } from '../recipients';
import { Echoes } from './echoes';
import { InboundMessages } from './inbound-messages';
import { MessageChanges } from './message-changes';
import { Senders } from './senders';
import { storableEvent } from './storable-event';

/** An event that came before the message it concerns. */
const ApplyLater = new Job<{ channelId: string; event: ChangeEvent | MessageEvent; tries: number }>(
  'channel.apply-later',
);
const PAUSES = [1, 5, 30, 300].map((seconds) => seconds * SECOND);

/** Messages in the order of writing, then what may refer to them. */
function inOrder(events: ChannelEvent[]): ChannelEvent[] {
  const place = (event: ChannelEvent) => {
    if (event.kind === 'identity') return 0;
    return ('sentAt' in event ? event.sentAt?.getTime() : undefined) ?? Number.MAX_SAFE_INTEGER;
  };
  return events.toSorted((left, right) => place(left) - place(right));
}

/** Stores what adapters have read. Acknowledge to the provider only after `receive` resolves. */
@Injectable()
export class ChannelIntake {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly health: ChannelHealth,
    private readonly inbound: InboundMessages,
    private readonly echoes: Echoes,
    private readonly changes: MessageChanges,
    private readonly receipts: Receipts,
    private readonly senders: Senders,
    private readonly recipients: Recipients,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  /** If one event fails the others are still stored, and the provider's repeat finds only copies. */
  async receive(channel: ChannelRow, events: ChannelEvent[]): Promise<void> {
    const errors: unknown[] = [];
    for (const event of inOrder(events)) {
      await this.apply(channel, storableEvent(event)).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  @OnJob(ApplyLater)
  async applyLater({ channelId, event, tries }: (typeof ApplyLater)['payload']): Promise<void> {
    const channel = await this.directory.find(channelId);
    if (channel) await this.applyOrPostpone(channel, event, tries);
  }

  private async apply(channel: ChannelRow, event: ChannelEvent): Promise<unknown> {
    switch (event.kind) {
      case 'message':
        await this.inbound.fromCustomer(channel, event);
        return this.health.sawMessage(channel.id);
      case 'auto_reply':
        return this.inbound.fromMachine(channel, event);
      case 'echo':
      case 'edit':
      case 'delete':
      case 'reaction':
        return this.applyOrPostpone(channel, event, 0);
      case 'status':
      case 'bounce':
        return this.applyStatus(channel, event);
      case 'identity':
        return this.database.transaction((tx) =>
          this.senders.rename(tx, channel.id, event.previousId, event.senderId),
        );
      case 'blocked':
      case 'unblocked': {
        const { db } = this.database;
        const identity = await this.senders.find(db, channel.id, [event.senderId]);
        const blockedAt = event.kind === 'blocked' ? this.clock.now() : null;
        return identity && this.recipients.remember(db, identity.id, { blockedAt });
      }
      case 'revoked':
        return this.health.failed(channel, new ChannelError('account', 'credentials'));
      case 'other':
        return undefined;
    }
  }

  private async applyOrPostpone(
    channel: ChannelRow,
    event: ChangeEvent | MessageEvent,
    tries: number,
  ): Promise<void> {
    const pause = PAUSES[tries];
    const isApplied =
      'targetId' in event
        ? await this.changes.apply(channel.id, event)
        : await this.echoes.apply(channel, event, pause === undefined);
    if (isApplied || pause === undefined) return;
    // A date would come back from the job as text.
    const later = {
      channelId: channel.id,
      event: { ...event, sentAt: undefined },
      tries: tries + 1,
    };
    await this.jobs.enqueue(this.database.db, ApplyLater, later, { runAt: this.clock.in(pause) });
  }

  private applyStatus(channel: ChannelRow, event: StatusEvent): Promise<void> {
    const { upTo, state, senderId } = event;
    return this.database.transaction(async (tx) => {
      await this.receipts.apply(tx, channel.id, event);
      if (!upTo || (state !== 'delivered' && state !== 'read')) return;
      const identity = await this.senders.find(tx, channel.id, [senderId]);
      if (identity) await this.receipts.applyUpTo(tx, identity.id, state, upTo);
    });
  }
}

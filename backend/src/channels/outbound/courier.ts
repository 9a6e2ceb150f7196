import { storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, inArray } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { messages } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import { Clock, MINUTE, SECOND } from '../../platform/clock';
import { Database, type Tx } from '../../platform/database/database';
import type { ChannelAdapter, TakeReplies } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { OutboundPart, SendResult } from '../adapter/outbound';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import { ChannelLinks } from '../channel-links';
import type { ChannelRow } from '../channels.tables';
import { MessageEdits } from '../message-edits';
import { ofIdentity, Recipients } from '../recipients';
import { CLAIM_MS, isWaiting, PartQueue, type ClaimedPart } from './part-queue';
import { Receipts } from './receipts.service';

/** With the back-off below, a message is tried for about half an hour. */
const MAX_ATTEMPTS = 14;
const backOff = (attempts: number) => Math.min(2 ** attempts * SECOND, 5 * MINUTE);
const POLL_MS = 100;

export interface Route {
  channel: ChannelRow;
  adapter: ChannelAdapter;
  identityId: string;
}

/** `next`: go on at once. A time: look again then. `rest`: wait for a new message. */
export type Step = 'next' | 'rest' | Date;

/** Takes the next part to the provider, and records what became of it. */
@Injectable()
export class Courier {
  constructor(
    private readonly database: Database,
    private readonly queue: PartQueue,
    private readonly receipts: Receipts,
    private readonly recipients: Recipients,
    private readonly directory: ChannelDirectory,
    private readonly links: ChannelLinks,
    private readonly health: ChannelHealth,
    private readonly log: MessageLog,
    private readonly edits: MessageEdits,
    private readonly clock: Clock,
  ) {}

  async sendNext(route: Route, beforeCall: () => Promise<void>): Promise<Step> {
    const { channel, adapter, identityId } = route;
    const rules = adapter.capabilities;
    const claim = await this.queue.claim(channel, rules, identityId, rules.partsPerAnswer ?? 1);
    const [part, ...following] = claim.parts;
    if (!part) return claim.lookAgainAt ?? 'rest';

    const ids = claim.parts.map(({ id }) => id);
    const heartbeat = setInterval(() => void this.queue.renew(ids).catch(() => {}), CLAIM_MS / 4);
    try {
      let result: SendResult;
      try {
        await beforeCall();
        result = await this.call(route, { ...part, following });
      } catch (thrown) {
        const error = await this.health.failed(channel, thrown);
        return await this.database.transaction(async (tx) => {
          await this.queue.release(tx, claim.parts);
          return this.afterFailure(tx, route, part, error);
        });
      }
      const count = 1 + (result.followingSent ?? 0);
      await this.database.transaction(async (tx) => {
        await this.markSent(tx, route, claim.parts.slice(0, count), result);
        await this.queue.release(tx, claim.parts.slice(count));
      });
      await this.health.worked(channel.id);
      return 'next';
    } finally {
      clearInterval(heartbeat);
    }
  }

  /** For a provider that takes replies in the answer to its own request. */
  async take(route: Route, limit: Parameters<TakeReplies>[0]): Promise<OutboundPart[]> {
    const { channel, adapter, identityId } = route;
    const deadline = performance.now() + limit.waitMs;
    for (; performance.now() < deadline; await sleep(POLL_MS)) {
      const { parts } = await this.queue.claim(
        channel,
        adapter.capabilities,
        identityId,
        limit.parts,
      );
      if (parts.length === 0) continue;
      await this.database.transaction((tx) => this.markSent(tx, route, parts, { providerIds: [] }));
      return parts;
    }
    return [];
  }

  private call({ channel, adapter }: Route, part: OutboundPart): Promise<SendResult> {
    const sending =
      this.links.connectionOf(channel.id)?.send?.(part) ??
      adapter.send?.(part, this.directory.contextOf(channel));
    return sending ?? Promise.reject(new ChannelError('retry', 'unavailable'));
  }

  private async markSent(tx: Tx, route: Route, parts: ClaimedPart[], result: SendResult) {
    for (const [index, { id }] of parts.entries()) {
      await this.receipts.markSent(tx, route.channel.id, id, index === 0 ? result.providerIds : []);
    }
    const held = parts.filter(({ wasHeld }) => wasHeld).map(({ messageId }) => messageId);
    if (held.length > 0) {
      await this.edits.apply(tx, inArray(messages.id, held), () => ({
        extras: { held: undefined },
      }));
    }
    const [first] = parts;
    if (first && result.replyContext) {
      await this.recipients.replaceContext(
        tx,
        route.identityId,
        first.to.context,
        result.replyContext,
      );
    }
  }

  private async afterFailure(tx: Tx, route: Route, part: ClaimedPart, error: ChannelError) {
    const { kind, message, retryAfterMs } = error;
    if (kind === 'hold') {
      if (retryAfterMs) return this.clock.in(retryAfterMs);
      await this.edits.apply(tx, and(ofIdentity(tx, route.identityId), isWaiting), ({ extras }) =>
        extras.held ? null : { extras: { held: message } },
      );
      return 'rest';
    }
    const mayRepeat =
      kind === 'retry' || (kind === 'unknown' && route.adapter.capabilities.idempotent);
    if (mayRepeat && part.attempts + 1 < MAX_ATTEMPTS) {
      const notBefore = this.clock.in(retryAfterMs ?? backOff(part.attempts));
      await this.queue.postpone(tx, part, notBefore);
      return notBefore;
    }
    // A receipt may have settled it meanwhile.
    if (await this.queue.isSent(tx, part)) return 'next';
    const state = kind === 'unknown' ? 'unknown' : 'failed';
    await this.log.setDelivery(tx, part.messageId, state, storableText(message));
    return 'next';
  }
}

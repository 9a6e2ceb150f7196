import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import { Injectable } from '@nestjs/common';
import { and, eq, exists, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { messages, type MessageRow } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import { Clock, SECOND } from '../../platform/clock';
import { Database, lockName, type Db, type Tx } from '../../platform/database/database';
import type { Capabilities } from '../adapter/capabilities';
import type { OutboundPart, Recipient } from '../adapter/outbound';
import type { ChannelRow } from '../channels.tables';
import { ofIdentity, Recipients } from '../recipients';
import { messageParts, receipts } from './outbound.tables';
import { PartContents } from './part-contents';
import { replyWindow } from './reply-window';

export const CLAIM_MS = 10 * SECOND;
const claimExpiry = sql`now() + ${CLAIM_MS} * interval '1 millisecond'`;

/** A literal, so that the partial index serves. */
export const isWaiting = and(
  sql`${messages.deliveryState} = 'sending'`,
  eq(messages.private, false),
);

export interface ClaimedPart extends OutboundPart {
  attempts: number;
  wasHeld: boolean;
}

/** Either parts that this process now must settle, or when to look again; neither means done. */
export interface Claim {
  parts: ClaimedPart[];
  lookAgainAt?: Date;
}

/** Hands out an identity's unsent parts, in order and to one sender at a time. */
@Injectable()
export class PartQueue {
  constructor(
    private readonly database: Database,
    private readonly log: MessageLog,
    private readonly recipients: Recipients,
    private readonly contents: PartContents,
    private readonly clock: Clock,
  ) {}

  claim(channel: ChannelRow, rules: Capabilities, identityId: string, most: number) {
    return this.database.transaction(async (tx): Promise<Claim> => {
      await lockName(tx, `delivery ${identityId}`);
      for (;;) {
        const waiting = await this.log
          .select(tx, and(ofIdentity(tx, identityId), isWaiting))
          .orderBy(messages.conversationId, messages.seq)
          .limit(most);
        const [message] = waiting;
        if (!message) return { parts: [] };
        const to = await this.recipients.load(tx, identityId, rules);
        const unsent = [];
        for (const one of waiting) unsent.push(...(await this.unsentParts(tx, one, rules, to)));
        const next = unsent[0]?.part.messageId === message.id ? unsent[0] : undefined;
        const end = (state: 'sent' | 'failed' | 'unknown', error?: string) =>
          this.log.setDelivery(tx, message.id, state, error);

        const { blocked } = replyWindow(rules.window, to, message.sender, this.clock.now());
        const obstacle = !channel.enabled ? 'channelOff' : message.extras.template ? null : blocked;
        if (!next) await end('sent');
        else if (next.isClaimed) return { parts: [], lookAgainAt: this.clock.in(SECOND) };
        // Its sender died in mid-call.
        else if (next.claimedUntil) await end('unknown', describeDelivery('timedOut'));
        else if (obstacle) await end('failed', describeDelivery(obstacle));
        else if (next.notBefore && next.notBefore > this.clock.now()) {
          return { parts: [], lookAgainAt: next.notBefore };
        } else {
          const parts = unsent.slice(0, most).map(({ part }) => part);
          await this.setClaims(tx, parts, claimExpiry);
          return { parts };
        }
      }
    });
  }

  async renew(ids: string[]): Promise<void> {
    await this.database.db
      .update(messageParts)
      .set({ claimedUntil: claimExpiry })
      .where(and(inArray(messageParts.id, ids), sql`claimed_until is not null`));
  }

  async release(tx: Tx, parts: OutboundPart[]): Promise<void> {
    if (parts.length > 0) await this.setClaims(tx, parts, null);
  }

  async isSent(tx: Tx, { id }: OutboundPart): Promise<boolean> {
    const unsent = and(eq(messageParts.id, id), isNull(messageParts.sentAt));
    return (await tx.$count(messageParts, unsent)) === 0;
  }

  async postpone(tx: Tx, { id, attempts }: ClaimedPart, notBefore: Date): Promise<void> {
    const set = { attempts: attempts + 1, notBefore };
    await tx.update(messageParts).set(set).where(eq(messageParts.id, id));
  }

  /** For a Retry: the parts that failed start again, and those that arrived are not repeated. */
  async restart(tx: Tx, messageId: string): Promise<void> {
    const own = eq(messageParts.messageId, messageId);
    const failure = and(eq(receipts.partId, messageParts.id), eq(receipts.state, 'failed'));
    await tx
      .delete(messageParts)
      .where(and(own, exists(tx.select().from(receipts).where(failure))));
    await tx
      .update(messageParts)
      .set({ attempts: 0, notBefore: null, claimedUntil: null })
      .where(and(own, isNull(messageParts.sentAt)));
  }

  private async setClaims(db: Db, parts: OutboundPart[], claimedUntil: typeof claimExpiry | null) {
    const ids = parts.map(({ id }) => id);
    await db.update(messageParts).set({ claimedUntil }).where(inArray(messageParts.id, ids));
  }

  private async unsentParts(tx: Tx, message: MessageRow, rules: Capabilities, to: Recipient) {
    const { id: messageId, conversationId, authorName, extras } = message;
    const contents = this.contents.of(message, rules);
    if (contents.length === 0) return [];
    await tx
      .insert(messageParts)
      .values(contents.map((_, position) => ({ messageId, position })))
      .onConflictDoNothing();
    const rows = await tx
      .select({ ...getTableColumns(messageParts), isClaimed: sql<boolean>`claimed_until > now()` })
      .from(messageParts)
      .where(and(eq(messageParts.messageId, messageId), isNull(messageParts.sentAt)))
      .orderBy(messageParts.position);
    const quotedMessageId = extras.quote?.messageId;
    const [quoted] = quotedMessageId
      ? await this.log.select(tx, eq(messages.id, quotedMessageId))
      : [];
    const sender = message.sender as OutboundPart['sender'];
    const shared = { messageId, conversationId, to, sender, authorName, extras };
    return rows.flatMap(({ id, position, attempts, ...timing }) => {
      const content = contents[position];
      const wasHeld = extras.held !== undefined;
      const quotedId = (position === 0 && quoted?.providerId) || undefined;
      if (!content) return [];
      return [{ ...timing, part: { id, attempts, wasHeld, quotedId, ...shared, ...content } }];
    });
  }
}

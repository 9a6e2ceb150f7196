import { UUID_PATTERN } from '@contact-center/contract/fields';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import { messages } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import { Clock, HOUR } from '../../platform/clock';
import { Database, only, type Db, type Tx } from '../../platform/database/database';
import { Every } from '../../platform/jobs/timers';
import type { StatusEvent } from '../adapter/events';
import { ofIdentity } from '../recipients';
import { messageParts, receipts, type ReceiptRow } from './outbound.tables';
import { RECEIPT_ORDER, stateOfMessage } from './receipt-rules';

const rank = (column: string) =>
  sql.raw(`array_position('{${RECEIPT_ORDER.join()}}'::text[], ${column})`);
const isNewer = sql`${rank('excluded.state')} > ${rank('message_receipts.state')}`;

/** Joins what was sent to what providers report, in whichever order the two arrive. */
@Injectable()
export class Receipts {
  constructor(
    private readonly database: Database,
    private readonly log: MessageLog,
    private readonly clock: Clock,
  ) {}

  async markSent(tx: Tx, channelId: string, partId: string, providerIds: string[]): Promise<void> {
    for (const providerId of providerIds) {
      await this.note(tx, { channelId, providerId, partId, state: 'sent', error: null });
    }
    await this.settlePart(tx, partId);
  }

  async apply(tx: Tx, channelId: string, event: StatusEvent): Promise<void> {
    const { targetId: providerId, state, error = null } = event;
    if (!providerId) return;
    const namedPart = await this.ownPart(tx, channelId, event.partId);
    const { partId } = await this.note(tx, {
      channelId,
      providerId,
      partId: namedPart,
      state,
      error,
    });
    if (partId) await this.settlePart(tx, partId);
  }

  /** For a receipt that covers everything sent to this customer until a time. */
  async applyUpTo(tx: Tx, identityId: string, state: 'delivered' | 'read', upTo: Date) {
    const covered = and(
      ofIdentity(tx, identityId),
      inArray(messages.sender, ['agent', 'bot', 'system']),
      inArray(messages.deliveryState, ['sent', 'delivered']),
      lte(messages.sentAt, upTo),
    );
    await this.log.setDelivery(tx, covered, state);
  }

  /** The message that a provider's id names, whichever side sent it. */
  async messageIdOf(db: Db, channelId: string, providerId: string): Promise<string | undefined> {
    const [message] = await db
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.channelId, channelId), eq(messages.providerId, providerId)))
      .unionAll(
        db
          .select({ id: messageParts.messageId })
          .from(receipts)
          .innerJoin(messageParts, eq(messageParts.id, receipts.partId))
          .where(and(eq(receipts.channelId, channelId), eq(receipts.providerId, providerId))),
      );
    return message?.id;
  }

  @Every(HOUR)
  async dropUnmatched(): Promise<void> {
    const old = lt(receipts.createdAt, this.clock.ago(HOUR));
    await this.database.db.delete(receipts).where(and(isNull(receipts.partId), old));
  }

  private async note(tx: Tx, receipt: Omit<ReceiptRow, 'createdAt'>): Promise<ReceiptRow> {
    const rows = await tx
      .insert(receipts)
      .values({ ...receipt, createdAt: this.clock.now() })
      .onConflictDoUpdate({
        target: [receipts.channelId, receipts.providerId],
        set: {
          partId: sql`coalesce(excluded.part_id, ${receipts.partId})`,
          state: sql`case when ${isNewer} then excluded.state else ${receipts.state} end`,
          error: sql`coalesce(${receipts.error}, excluded.error)`,
        },
      })
      .returning();
    return only(rows);
  }

  private async ownPart(tx: Tx, channelId: string, id = ''): Promise<string | null> {
    if (!UUID_PATTERN.test(id)) return null;
    const [part] = await tx
      .select({ id: messageParts.id })
      .from(messageParts)
      .innerJoin(messages, eq(messages.id, messageParts.messageId))
      .where(and(eq(messageParts.id, id), eq(messages.channelId, channelId)));
    return part?.id ?? null;
  }

  private async settlePart(tx: Tx, partId: string): Promise<void> {
    const [part] = await tx
      .update(messageParts)
      .set({ sentAt: sql`coalesce(sent_at, ${this.clock.now()})`, claimedUntil: null })
      .where(eq(messageParts.id, partId))
      .returning({ messageId: messageParts.messageId });
    if (!part) return;
    const isMessage = eq(messages.id, part.messageId);
    // The lock makes receipts for different parts see each other.
    await tx.select({ id: messages.id }).from(messages).where(isMessage).for('no key update');
    const parts = await tx
      .select({
        isSent: sql<boolean>`${messageParts.sentAt} is not null`,
        state: receipts.state,
        error: receipts.error,
      })
      .from(messageParts)
      .leftJoin(receipts, eq(receipts.partId, messageParts.id))
      .where(eq(messageParts.messageId, part.messageId));
    const outcome = stateOfMessage(parts);
    if (outcome) await this.log.setDelivery(tx, part.messageId, outcome.state, outcome.error);
  }
}

import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, inArray, like } from 'drizzle-orm';
import {
  conversations,
  messages,
  type ConversationRow,
} from '../conversations/conversations.tables';
import { customers, identities } from '../customers/customers.tables';
import { only, type Db } from '../platform/database/database';
import type { Capabilities } from './adapter/capabilities';
import type { ReplyContext } from './adapter/events';
import type { Recipient } from './adapter/outbound';
import { channelContacts } from './channels.tables';
import { messageParts } from './outbound/outbound.tables';
import type { Reach } from './outbound/reply-window';

/** The simulator's customers, to whom nothing is ever sent. */
export const SIMULATED_PREFIX = 'simulated:';
/** A provider's retries can put older messages after the newest one. */
const RECENT_MESSAGES = 20;

/** The messages of all of an identity's conversations. */
export const ofIdentity = (db: Db, identityId: string) =>
  inArray(
    messages.conversationId,
    db
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.identityId, identityId)),
  );

/** How, and whether, an identity can be reached. */
@Injectable()
export class Recipients {
  async isSimulated(db: Db, { simulated, identityId }: ConversationRow): Promise<boolean> {
    const isPretended = like(identities.externalId, `${SIMULATED_PREFIX}%`);
    return (
      simulated ||
      (await db.$count(identities, and(eq(identities.id, identityId), isPretended))) > 0
    );
  }

  async remember(
    db: Db,
    identityId: string,
    set: Omit<typeof channelContacts.$inferInsert, 'identityId'>,
  ): Promise<void> {
    await db
      .insert(channelContacts)
      .values({ identityId, ...set })
      .onConflictDoUpdate({ target: channelContacts.identityId, set });
  }

  /** Leaves alone a context that a newer message has brought meanwhile. */
  async replaceContext(db: Db, identityId: string, used: ReplyContext, next: ReplyContext) {
    await db
      .insert(channelContacts)
      .values({ identityId, replyContext: next })
      .onConflictDoUpdate({
        target: channelContacts.identityId,
        set: { replyContext: next },
        setWhere: eq(channelContacts.replyContext, used),
      });
  }

  async load(db: Db, identityId: string, { window }: Capabilities): Promise<Recipient & Reach> {
    const { externalId, name, contact } = only(
      await db
        .select({
          externalId: identities.externalId,
          name: customers.name,
          contact: channelContacts,
        })
        .from(identities)
        .innerJoin(customers, eq(customers.id, identities.customerId))
        .leftJoin(channelContacts, eq(channelContacts.identityId, identities.id))
        .where(eq(identities.id, identityId)),
    );
    const lastInboundAt = await this.lastInboundAt(db, identityId);
    const blockedAt = contact?.blockedAt;
    return {
      id: contact?.address ?? externalId,
      name,
      context: contact?.replyContext ?? {},
      lastInboundAt,
      hasBlocked: blockedAt != null && (!lastInboundAt || blockedAt >= lastInboundAt),
      sendsUsed:
        window?.sends && lastInboundAt ? await this.sendsSince(db, identityId, lastInboundAt) : 0,
    };
  }

  private async lastInboundAt(db: Db, identityId: string): Promise<Date | null> {
    const recent = await db
      .select({ sentAt: messages.sentAt, extras: messages.extras })
      .from(messages)
      .where(and(ofIdentity(db, identityId), eq(messages.sender, 'customer')))
      .orderBy(desc(messages.sentAt))
      .limit(RECENT_MESSAGES);
    const times = recent.map(({ sentAt, extras }) =>
      new Date(extras.writtenAt ?? sentAt).getTime(),
    );
    return times.length > 0 ? new Date(Math.max(...times)) : null;
  }

  private sendsSince(db: Db, identityId: string, since: Date): Promise<number> {
    const own = db.select({ id: messages.id }).from(messages).where(ofIdentity(db, identityId));
    return db.$count(
      messageParts,
      and(inArray(messageParts.messageId, own), gte(messageParts.sentAt, since)),
    );
  }
}

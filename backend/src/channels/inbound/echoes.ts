import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { messages } from '../../conversations/conversations.tables';
import { Database } from '../../platform/database/database';
import type { MessageEvent } from '../adapter/events';
import type { ChannelRow } from '../channels.tables';
import { messageParts } from '../outbound/outbound.tables';
import { Receipts } from '../outbound/receipts.service';
import { ofIdentity } from '../recipients';
import { InboundMessages } from './inbound-messages';
import { Senders } from './senders';

/** Tells the echoes of our own sends from replies typed in the provider's app. */
@Injectable()
export class Echoes {
  constructor(
    private readonly database: Database,
    private readonly senders: Senders,
    private readonly receipts: Receipts,
    private readonly inbound: InboundMessages,
  ) {}

  /** Gives false while a send to this customer is under way, whose id is not known yet. */
  async apply(channel: ChannelRow, event: MessageEvent, isLastTry: boolean): Promise<boolean> {
    const { db } = this.database;
    const { providerId } = event;
    const identity = await this.senders.find(db, channel.id, [event.senderId]);
    // Read first: a send that ends after this has stored its id by the time of the next query.
    const unsettled = identity ? await this.unsettledParts(identity.id) : [];
    if (providerId && (await this.receipts.messageIdOf(db, channel.id, providerId))) return true;
    if (!isLastTry && unsettled.some(({ isClaimed }) => isClaimed)) return false;

    const timedOut = unsettled.find(
      ({ state, body }) => state === 'unknown' && body === event.text,
    );
    if (timedOut && providerId) {
      await this.database.transaction((tx) =>
        this.receipts.markSent(tx, channel.id, timedOut.id, [providerId]),
      );
    } else {
      await this.inbound.fromProviderApp(channel, event);
    }
    return true;
  }

  private unsettledParts(identityId: string) {
    const { db } = this.database;
    return db
      .select({
        id: messageParts.id,
        isClaimed: sql<boolean>`${messageParts.claimedUntil} > now()`,
        state: messages.deliveryState,
        body: messages.body,
      })
      .from(messageParts)
      .innerJoin(messages, eq(messages.id, messageParts.messageId))
      .where(
        and(
          ofIdentity(db, identityId),
          inArray(messages.deliveryState, ['sending', 'unknown']),
          isNull(messageParts.sentAt),
        ),
      );
  }
}

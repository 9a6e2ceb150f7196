import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { CustomerWrote } from '../conversations/conversations.events';
import { identities } from '../customers/customers.tables';
import { spellingsOf } from '../customers/phone-numbers';
import { only, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { keywordOf } from './sms-rules';
import { smsOptOuts } from './sms.tables';

/** STOP and START. They are kept by number, and outlive the erasure of a customer. */
@Injectable()
export class OptOuts {
  @OnEvent(CustomerWrote)
  async follow(tx: Tx, { conversation, messages }: CustomerWrote): Promise<void> {
    if (conversation.channelType !== 'sms') return;
    const keyword = messages.map(({ body }) => keywordOf(body)).findLast(Boolean);
    if (!keyword) return;
    const { orgId, externalId } = only(
      await tx.select().from(identities).where(eq(identities.id, conversation.identityId)),
    );
    const numbers = spellingsOf(externalId);
    await (keyword === 'stop'
      ? tx
          .insert(smsOptOuts)
          .values(numbers.map((number) => ({ orgId, number })))
          .onConflictDoNothing()
      : tx
          .delete(smsOptOuts)
          .where(and(eq(smsOptOuts.orgId, orgId), inArray(smsOptOuts.number, numbers))));
  }
}

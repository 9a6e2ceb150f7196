import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, ne, or } from 'drizzle-orm';
import { conversations } from '../../conversations/conversations.tables';
import { CustomerErased } from '../../customers/customers.events';
import { customers, identities } from '../../customers/customers.tables';
import { Clock, HOUR } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { ChannelError } from '../adapter/channel-error';
import { mails, type MailRow } from './email.tables';
import { MAX_REFERENCES } from './thread-rules';

const AUTOMATIC_PER_HOUR = 10;

/** Looks up the mails that threads are made of. */
@Injectable()
export class MailLedger {
  constructor(private readonly clock: Clock) {}

  /** The organisation's mails with these ids, in the order of the ids. */
  async withIds(db: Db, orgId: string, messageIds: string[]): Promise<MailRow[]> {
    if (messageIds.length === 0) return [];
    const rows = await db
      .select()
      .from(mails)
      .where(and(eq(mails.orgId, orgId), inArray(mails.messageId, messageIds)))
      .orderBy(desc(mails.id));
    return messageIds.flatMap((id) => rows.filter(({ messageId }) => messageId === id));
  }

  /** The thread's latest mails with this person, oldest first. */
  async thread(db: Db, threadId: string, correspondent: string): Promise<MailRow[]> {
    const rows = await db
      .select()
      .from(mails)
      .where(and(eq(mails.threadId, threadId), eq(mails.correspondent, correspondent)))
      .orderBy(desc(mails.id))
      .limit(MAX_REFERENCES);
    return rows.reverse();
  }

  /** Stops a loop with a machine that does not say it is one. */
  async checkAutomaticCap(db: Db, mail: Pick<MailRow, 'id' | 'orgId' | 'correspondent'>) {
    const recent = and(
      eq(mails.orgId, mail.orgId),
      eq(mails.correspondent, mail.correspondent),
      gt(mails.createdAt, this.clock.ago(HOUR)),
      eq(mails.automatic, true),
      or(isNull(mails.state), inArray(mails.state, ['sending', 'sent', 'unknown'])),
      ne(mails.id, mail.id),
    );
    if ((await db.$count(mails, recent)) < AUTOMATIC_PER_HOUR) return;
    const detail = `${AUTOMATIC_PER_HOUR} automatic e-mails an hour to one address`;
    throw new ChannelError('permanent', 'rateLimited', detail);
  }

  @OnEvent(CustomerErased)
  async erase(tx: Tx, { orgId, customerId }: CustomerErased): Promise<void> {
    const addresses = tx
      .select({ address: customers.email })
      .from(customers)
      .where(eq(customers.id, customerId))
      .union(
        tx
          .select({ address: identities.externalId })
          .from(identities)
          .where(eq(identities.customerId, customerId)),
      );
    const threads = tx
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.customerId, customerId));
    const isTheirs = or(inArray(mails.correspondent, addresses), inArray(mails.threadId, threads));
    await tx.delete(mails).where(and(eq(mails.orgId, orgId), isTheirs));
  }
}

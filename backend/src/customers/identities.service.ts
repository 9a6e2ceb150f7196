import { excerpt, storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, type Placeholder } from 'drizzle-orm';
import { Clock } from '../platform/clock';
import { lockName, only, type Tx } from '../platform/database/database';
import { contactSearch } from './contact-search';
import { customers, identities, type IdentityRow } from './customers.tables';

/** Someone who writes on a channel. The profile is used only when they are new. */
export interface Contact {
  externalId: string;
  name: string;
  phone?: string;
  email?: string;
}

export const isIdentity = (channelId: string | Placeholder, externalId: string | Placeholder) =>
  and(eq(identities.channelId, channelId), eq(identities.externalId, externalId));

/** Whoever opens or reopens a conversation holds this, so that an identity has only one open. */
export const lockIdentity = (tx: Tx, channelId: string, externalId: string) =>
  lockName(tx, `identity ${channelId} ${externalId}`);

@Injectable()
export class Identities {
  constructor(private readonly clock: Clock) {}

  /** Finds or creates the identity, and holds it against concurrent messages until the commit. */
  async lock(
    tx: Tx,
    channel: { id: string; orgId: string },
    contact: Contact,
  ): Promise<IdentityRow & { isNew: boolean }> {
    const { id: channelId, orgId } = channel;
    const { externalId, phone, email } = contact;
    await lockIdentity(tx, channelId, externalId);
    const [known] = await tx.select().from(identities).where(isIdentity(channelId, externalId));
    if (known) return { ...known, isNew: false };

    const name = excerpt(storableText(contact.name), 120);
    const search = contactSearch({ name, email, phone });
    const { customerId } = only(
      await tx
        .insert(customers)
        .values({ orgId, name, phone, email, search, createdAt: this.clock.now() })
        .returning({ customerId: customers.id }),
    );
    const values = { orgId, customerId, channelId, externalId };
    return { ...only(await tx.insert(identities).values(values).returning()), isNew: true };
  }
}

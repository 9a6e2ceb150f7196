import { excerpt, storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { Clock } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { lockName, perConnection, placeholders, type Tx } from '../platform/database/database';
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

const findIdentity = perConnection((db) =>
  db
    .select()
    .from(identities)
    .where(isIdentity(sql.placeholder('channelId'), sql.placeholder('externalId')))
    .prepare('identity'),
);

const addCustomerWithIdentity = perConnection((db) => {
  const profile = placeholders('orgId', 'name', 'phone', 'email', 'search', 'createdAt');
  const customer = db.insert(customers).values({ ...profile, id: sql.placeholder('customerId') });
  return db
    .with(db.$with('customer').as(customer))
    .insert(identities)
    .values(placeholders('id', 'orgId', 'customerId', 'channelId', 'externalId'))
    .prepare('add_customer_with_identity');
});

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
    const [known] = await findIdentity(tx).execute({ channelId, externalId });
    if (known) return { ...known, isNew: false };

    const name = excerpt(storableText(contact.name), 120);
    const identity = { customerId: newId(), id: newId(), orgId, channelId, externalId };
    await addCustomerWithIdentity(tx).execute({
      ...{ ...identity, name, phone, email },
      search: contactSearch({ name, email, phone }),
      createdAt: this.clock.now(),
    });
    return { ...identity, isNew: true };
  }
}

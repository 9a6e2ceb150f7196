import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { identities, type IdentityRow } from '../../customers/customers.tables';
import type { Contact } from '../../customers/identities.service';
import { MINUTE } from '../../platform/clock';
import { Database, type Db, type Tx } from '../../platform/database/database';
import type { MessageEvent } from '../adapter/events';
import { channelAliases } from '../channels.tables';
import { Recipients } from '../recipients';

export const unnamed = (senderId: string) => `Customer ${senderId.slice(-4).toUpperCase()}`;

export interface Sender {
  contact: Contact;
  /** Present while their ids are yet to be stored with the identity. */
  link?: (tx: Tx, identityId: string) => Promise<void>;
}

/** Finds the one identity behind the several ids that a provider may give a person. */
@Injectable()
export class Senders {
  private readonly linked = new LRUCache<string, string>({
    max: 50_000,
    ttl: MINUTE,
    ttlAutopurge: true,
  });

  constructor(
    private readonly database: Database,
    private readonly recipients: Recipients,
  ) {}

  async of(channelId: string, { senderId, aliases, profile = {} }: MessageEvent): Promise<Sender> {
    const { phone, email } = profile;
    const details = { name: profile.name || phone || email || unnamed(senderId), phone, email };
    const ids = [senderId, ...(aliases ?? [])];
    const key = `${channelId} ${ids.join(' ')}`;
    const known = aliases ? this.linked.get(key) : senderId;
    if (known) return { contact: { ...details, externalId: known } };

    const externalId = (await this.find(this.database.db, channelId, ids))?.externalId ?? senderId;
    const link = async (tx: Tx, identityId: string) => {
      await this.addAliases(tx, { channelId, id: identityId, externalId }, ids);
      await this.recipients.remember(tx, identityId, { address: senderId });
      tx.afterCommit(() => this.linked.set(key, externalId));
    };
    return { contact: { ...details, externalId }, link };
  }

  async find(db: Db, channelId: string, ids: string[]): Promise<IdentityRow | undefined> {
    const [own] = await db
      .select()
      .from(identities)
      .where(and(eq(identities.channelId, channelId), inArray(identities.externalId, ids)))
      .orderBy(identities.id);
    if (own) return own;
    const [aliased] = await db
      .select({ identity: identities })
      .from(channelAliases)
      .innerJoin(identities, eq(identities.id, channelAliases.identityId))
      .where(and(eq(channelAliases.channelId, channelId), inArray(channelAliases.alias, ids)));
    return aliased?.identity;
  }

  /** The old id is forgotten, since a phone number passes to someone else. */
  async rename(tx: Tx, channelId: string, previousId: string, newId: string): Promise<void> {
    const identity = await this.find(tx, channelId, [previousId]);
    if (!identity || (await this.find(tx, channelId, [newId]))) return;
    if (identity.externalId === previousId) {
      await tx.update(identities).set({ externalId: newId }).where(eq(identities.id, identity.id));
    } else {
      await this.addAliases(tx, identity, [newId]);
    }
    await tx
      .delete(channelAliases)
      .where(and(eq(channelAliases.channelId, channelId), eq(channelAliases.alias, previousId)));
    await this.recipients.remember(tx, identity.id, { address: newId });
    tx.afterCommit(() => this.linked.clear());
  }

  private async addAliases(
    tx: Tx,
    { channelId, id, externalId }: Pick<IdentityRow, 'channelId' | 'id' | 'externalId'>,
    ids: string[],
  ): Promise<void> {
    const rows = ids
      .filter((alias) => alias !== externalId)
      .map((alias) => ({ channelId, alias, identityId: id }));
    if (rows.length > 0) await tx.insert(channelAliases).values(rows).onConflictDoNothing();
  }
}

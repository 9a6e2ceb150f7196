import type { LeftMessage, VisitorProfile } from '@contact-center/contract/visitor-chat';
import type { NewLeftMessage, VisitorDetails } from '@contact-center/contract/widget';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { TicketRequested } from '../../conversations/ticket-requests.events';
import { contactSearch } from '../../customers/contact-search';
import { CustomerExported, CustomerRenamed } from '../../customers/customers.events';
import { customers, identities, type IdentityRow } from '../../customers/customers.tables';
import { Identities } from '../../customers/identities.service';
import { Database, only, type Tx } from '../../platform/database/database';
import { found } from '../../platform/errors';
import { Events, OnEvent } from '../../platform/events/events';
import { standInName, type Visitor } from './visitor-access';
import { toProfile } from './visitor.views';
import { visitors, type VisitorRow } from './visitors.tables';

/** What visitors type about themselves. It fills gaps in their own record, and matches nobody. */
@Injectable()
export class VisitorProfiles {
  constructor(
    private readonly database: Database,
    private readonly identities: Identities,
    private readonly events: Events,
  ) {}

  introduce(visitor: Visitor, details: VisitorDetails): Promise<VisitorProfile> {
    return this.database.transaction(async (tx) => {
      const { row } = await this.lock(tx, visitor, details);
      return toProfile(visitor, row);
    });
  }

  leaveMessage(visitor: Visitor, input: NewLeftMessage): Promise<LeftMessage> {
    const { orgId, departmentId } = visitor.channel;
    const { clientId, body, email: replyTo, language } = input;
    return this.database.transaction(async (tx) => {
      const { customerId } = (await this.lock(tx, visitor, input)).identity;
      const { ticketNumber } = await this.events.emit(
        tx,
        new TicketRequested({ orgId, departmentId, customerId, clientId, body, replyTo, language }),
      );
      return { ticketNumber: found(ticketNumber, 'Ticket') };
    });
  }

  /** Holds the visitor until the commit, and notes any details given. */
  async lock(
    tx: Tx,
    { channel, contact }: Visitor,
    { name, email }: VisitorDetails = {},
  ): Promise<{ identity: IdentityRow; row: VisitorRow }> {
    const identity = await this.identities.lock(tx, channel, contact);
    const rows = await tx
      .insert(visitors)
      .values({ identityId: identity.id, name, email })
      .onConflictDoUpdate({
        target: visitors.identityId,
        set: {
          name: sql`coalesce(excluded.name, visitors.name)`,
          email: sql`coalesce(excluded.email, visitors.email)`,
          emailConfirmed: sql`visitors.email_confirmed
            and coalesce(excluded.email, visitors.email) = visitors.email`,
        },
      })
      .returning();
    if (name || email) await this.fillRecord(tx, identity, { name, email });
    return { identity, row: only(rows) };
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, { customerId, sections }: CustomerExported): Promise<void> {
    const { name, email, emailConfirmed } = visitors;
    sections.chatDetails = await tx
      .select({ name, email, emailConfirmed })
      .from(visitors)
      .innerJoin(identities, eq(identities.id, visitors.identityId))
      .where(eq(identities.customerId, customerId));
  }

  private async fillRecord(tx: Tx, identity: IdentityRow, details: VisitorDetails): Promise<void> {
    const own = eq(customers.id, identity.customerId);
    const record = only(await tx.select().from(customers).where(own).for('no key update'));
    const name = (record.name === standInName(identity.externalId) && details.name) || undefined;
    const email = (!record.email && details.email) || undefined;
    if (!name && !email) return;
    const search = contactSearch({
      ...record,
      name: name ?? record.name,
      email: email ?? record.email,
    });
    await tx.update(customers).set({ name, email, search }).where(own);
    if (name) await this.events.emit(tx, new CustomerRenamed(record.orgId, record.id));
  }
}

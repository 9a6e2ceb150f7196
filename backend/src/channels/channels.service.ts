import type { Channel, NewChannel } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DepartmentsService } from '../organization/departments.service';
import { OrganizationCreated } from '../organization/organization.events';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, only, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { channels, type ChannelRow } from './channels.tables';

const toChannel = (row: ChannelRow): Channel => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class ChannelsService {
  constructor(
    private readonly database: Database,
    private readonly departments: DepartmentsService,
    private readonly clock: Clock,
  ) {}

  async list(actor: Actor): Promise<Channel[]> {
    const own = eq(channels.orgId, actor.orgId);
    const rows = await this.database.db.select().from(channels).where(own).orderBy(channels.id);
    return rows.map(toChannel);
  }

  async find(id: string): Promise<ChannelRow | undefined> {
    return (await this.database.db.select().from(channels).where(eq(channels.id, id)))[0];
  }

  create(actor: Actor, input: NewChannel): Promise<Channel> {
    return this.database.transaction(async (tx) =>
      toChannel(await this.insert(tx, actor.orgId, input)),
    );
  }

  @OnEvent(OrganizationCreated)
  async addWebChat(tx: Tx, { organization }: OrganizationCreated): Promise<void> {
    await this.insert(tx, organization.id, { type: 'web', name: 'Web chat' });
  }

  private async insert(tx: Tx, orgId: string, input: NewChannel): Promise<ChannelRow> {
    await this.departments.mustExist(tx, orgId, input.departmentId);
    const botEnabled = input.botEnabled ?? !['email', 'sms'].includes(input.type);
    const values = { ...input, orgId, botEnabled, createdAt: this.clock.now() };
    return only(await tx.insert(channels).values(values).returning());
  }
}

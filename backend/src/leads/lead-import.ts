import { NewLead } from '@contact-center/contract/leads';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  checkContactRow,
  CONTACT_COLUMNS,
  contactKeys,
  importedContact,
  storedContactKeys,
} from '../customers/contact-csv';
import type { Column } from '../imports/columns';
import { ImportRegistry } from '../imports/importer';
import { insertMany } from '../imports/insert-many';
import { OrganizationsService } from '../organization/organizations.service';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { LeadSettingsService } from './lead-settings.service';
import { leads } from './leads.tables';

export const LEAD_COLUMNS = [
  ...CONTACT_COLUMNS,
  { key: 'source', label: 'Source', aliases: ['lead source', '来源'] },
  {
    key: 'stage',
    label: 'Stage',
    aliases: ['status', '阶段', '状态'],
    choices: { new: ['新线索'], contacted: ['已联系'], qualified: ['已确认'], lost: ['已流失'] },
  },
] as const satisfies Column[];

@Injectable()
export class LeadImport implements OnModuleInit {
  constructor(
    private readonly registry: ImportRegistry,
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly settings: LeadSettingsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.registry.register<NewLead>({
      kind: 'leads',
      role: 'supervisor',
      open: async (actor) => {
        const { country } = await this.organizations.get(this.database.db, actor.orgId);
        return {
          columns: LEAD_COLUMNS,
          check: (cells) => checkContactRow(NewLead, cells, country),
          keysOf: contactKeys,
          storedKeys: (db, rows) => storedContactKeys(db, leads, actor.orgId, rows),
          write: (tx, rows) => this.write(tx, actor, rows),
        };
      },
    });
  }

  private async write(tx: Tx, actor: Actor, inputs: NewLead[]): Promise<void> {
    const owners = await this.settings.nextOwners(tx, actor.orgId, inputs.length);
    const now = this.clock.now();
    const rows = inputs.map((input, index) => ({
      source: input.source ?? '',
      stage: input.stage ?? 'new',
      updatedAt: now,
      ...importedContact(actor.orgId, owners[index] ?? actor.id, input, now),
    }));
    await insertMany(tx, leads, rows);
  }
}

import { NewCustomer } from '@contact-center/contract/customers';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ImportRegistry } from '../imports/importer';
import { insertMany } from '../imports/insert-many';
import { OrganizationsService } from '../organization/organizations.service';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import {
  checkContactRow,
  CONTACT_COLUMNS,
  contactKeys,
  importedContact,
  storedContactKeys,
} from './contact-csv';
import { needsPhoneOrEmail } from './contact-details.service';
import { customers } from './customers.tables';

@Injectable()
export class CustomerImport implements OnModuleInit {
  constructor(
    private readonly registry: ImportRegistry,
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const unreachable = { problems: { phone: needsPhoneOrEmail().body } };
    this.registry.register<NewCustomer>({
      kind: 'customers',
      role: 'supervisor',
      open: async ({ id: ownerId, orgId }) => {
        const { country } = await this.organizations.get(this.database.db, orgId);
        const toRow = (input: NewCustomer) =>
          importedContact(orgId, ownerId, input, this.clock.now());
        return {
          columns: CONTACT_COLUMNS,
          check: (cells) =>
            cells.phone || cells.email ? checkContactRow(NewCustomer, cells, country) : unreachable,
          keysOf: contactKeys,
          storedKeys: (db, rows) => storedContactKeys(db, customers, orgId, rows),
          write: (tx, rows) => insertMany(tx, customers, rows.map(toRow)),
        };
      },
    });
  }
}

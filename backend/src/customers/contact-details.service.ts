import type { ContactDetails } from '@contact-center/contract/customers';
import { Injectable } from '@nestjs/common';
import { employees } from '../organization/organization.tables';
import { OrganizationsService } from '../organization/organizations.service';
import { ownRecord } from '../platform/access/policy';
import type { Db } from '../platform/database/database';
import { invalidField } from '../platform/errors';
import { readPhone } from './phone-numbers';

export const BAD_PHONE = { code: 'bad_phone', message: 'Enter a phone number like +14155550123' };

export const needsPhoneOrEmail = () =>
  invalidField('phone', 'needs_contact', 'Add a phone or an e-mail first');

/** The checks on a customer's or lead's details that need the database. */
@Injectable()
export class ContactChecks {
  constructor(private readonly organizations: OrganizationsService) {}

  /** The details as they are stored. Fields that were left out stay out. */
  async tidy<Details extends ContactDetails>(
    db: Db,
    orgId: string,
    details: Details,
  ): Promise<Details> {
    const { phone, tags, ownerId } = details;
    const tidied = { ...details };
    if (tags) tidied.tags = [...new Set(tags)];
    if (phone) {
      tidied.phone = readPhone(phone, (await this.organizations.get(db, orgId)).country);
      if (!tidied.phone) throw invalidField('phone', BAD_PHONE.code, BAD_PHONE.message);
    }
    if (ownerId && !(await db.$count(employees, ownRecord(employees, orgId, ownerId)))) {
      throw invalidField('ownerId', 'unknown_employee', 'There is no such employee');
    }
    return tidied;
  }
}

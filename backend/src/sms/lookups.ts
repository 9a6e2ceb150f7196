import { eq } from 'drizzle-orm';
import { customers, type CustomerRow } from '../customers/customers.tables';
import { organizations } from '../organization/organization.tables';
import { ownRecord } from '../platform/access/policy';
import { only, type Db } from '../platform/database/database';

export async function localeOf(db: Db, orgId: string) {
  const { id, country, timeZone } = organizations;
  return only(await db.select({ country, timeZone }).from(organizations).where(eq(id, orgId)));
}

export async function customerOf(
  db: Db,
  orgId: string,
  id: string,
): Promise<CustomerRow | undefined> {
  return (
    await db
      .select()
      .from(customers)
      .where(ownRecord(customers, orgId, id))
  )[0];
}

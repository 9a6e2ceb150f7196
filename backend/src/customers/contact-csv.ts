import type { Contact, NewCustomer } from '@contact-center/contract/customers';
import type { InputClass } from '@contact-center/contract/field-schema';
import { validateInput, type Validated } from '@contact-center/contract/validate';
import type { Cells, Column, ExportColumn } from '../imports/columns';
import { newId } from '../platform/database/columns';
import type { Db } from '../platform/database/database';
import { BAD_PHONE } from './contact-details.service';
import { contactSearch, sharesDetails, type ContactTable, type Reachable } from './contact-search';
import { readPhone, spellingsOf } from './phone-numbers';

export const CONTACT_COLUMNS = [
  {
    key: 'name',
    label: 'Name',
    required: true,
    aliases: ['full name', 'contact', 'customer', '姓名', '名称', '客户'],
  },
  {
    key: 'phone',
    label: 'Phone',
    type: 'phone',
    aliases: ['phone number', 'mobile', 'tel', 'telephone', '电话', '手机', '手机号'],
  },
  { key: 'email', label: 'E-mail', aliases: ['email address', 'mail', '邮箱', '电子邮件'] },
  { key: 'company', label: 'Company', aliases: ['organization', 'organisation', '公司'] },
  { key: 'tags', label: 'Tags', type: 'list', aliases: ['tag', 'labels', '标签'] },
] as const satisfies Column[];

/** The import's own headings, so that an export imports again. */
export function exportColumns<Item extends Contact>(
  columns: readonly (Column & { key: keyof Item })[],
): ExportColumn<Item>[] {
  return [
    ...columns.map((column) => ({
      ...column,
      value: (item: Item) => item[column.key] as string | string[] | null,
    })),
    { label: 'Created', type: 'instant', value: ({ createdAt }) => new Date(createdAt) },
  ];
}

export function checkContactRow<Row extends NewCustomer>(
  input: InputClass<Row>,
  cells: Cells,
  country: string,
): Validated<Row> {
  const checked = validateInput(input, cells);
  if (!checked.value?.phone) return checked;
  const phone = readPhone(checked.value.phone, country);
  return phone ? { value: { ...checked.value, phone } } : { problems: { phone: BAD_PHONE } };
}

export const contactKeys = ({ phone, email }: Reachable) => [
  ...(phone ? spellingsOf(phone) : []),
  ...(email ? [email] : []),
];

export async function storedContactKeys(
  db: Db,
  table: ContactTable,
  orgId: string,
  rows: Reachable[],
) {
  const stored = await db
    .select({ phone: table.phone, email: table.email })
    .from(table)
    .where(sharesDetails(table, orgId, rows));
  return (stored as Reachable[]).flatMap(contactKeys);
}

/** A new contact with every column named, as `insertMany` wants. */
export function importedContact(
  orgId: string,
  ownerId: string,
  input: NewCustomer,
  createdAt: Date,
) {
  const { name, phone = null, email = null, company = null, tags = [] } = input;
  return {
    id: newId(),
    orgId,
    ownerId,
    name,
    phone,
    email,
    company,
    tags,
    search: contactSearch(input),
    createdAt,
  };
}

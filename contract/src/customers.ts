import { SearchQuery, type Timestamp } from './api';
import { Email, Nullable, Optional, Text, Uuid } from './fields';

export interface Contact {
  id: string;
  orgId: string;
  name: string;
  phone: string | null;
  email: string | null;
  company: string | null;
  tags: string[];
  ownerId: string | null;
  createdAt: Timestamp;
}

export interface Customer extends Contact {
  fromLeadId: string | null;
}

/** What customers and leads have in common, besides a name. */
export class ContactDetails {
  /** In any typed form; one without a country code is read by the organisation's country. */
  @Nullable() @Text({ max: 40 }) phone?: string | null;
  @Nullable() @Email() email?: string | null;
  @Nullable() @Text({ max: 120 }) company?: string | null;
  @Optional() @Text({ max: 254, list: 100 }) tags?: string[];
  @Nullable() @Uuid() ownerId?: string | null;
}

/** Needs a phone or an e-mail. */
export class NewCustomer extends ContactDetails {
  @Text({ max: 120 }) name!: string;
}

export class CustomerChanges extends ContactDetails {
  @Optional() @Text({ max: 120 }) name?: string;
}

export class CustomerQuery extends SearchQuery {}

export class CustomerMerge {
  @Uuid() intoId!: string;
}

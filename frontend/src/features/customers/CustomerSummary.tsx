import type { Customer } from '@contact-center/contract/customers';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useRecord } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { Fact, Section } from '@/components/Layout';
import { Pending } from '@/components/States';
import { CustomerEditor } from './CustomerEditor';
import { CustomerMatches } from './CustomerMerge';
import { useT } from './i18n';

const DETAILS = ['name', 'phone', 'email', 'company'] as const;

/** The customer's details beside a conversation, with editing and the offer of a match. */
export function CustomerSummary({ customerId }: { customerId: string }) {
  const t = useT();
  const record = useRecord<Customer>(`/customers/${customerId}`);
  const [isEditing, setEditing] = useState(false);
  const customer = record.data;
  if (!customer) return <Pending query={record} />;
  return (
    <Section
      title={t('customer')}
      action={
        <IconButton icon={Pencil} label={t('editCustomer')} onPress={() => setEditing(true)} />
      }
    >
      <CustomerMatches customer={customer} />
      {DETAILS.filter((detail) => customer[detail]).map((detail) => (
        <Fact key={detail} label={t(detail)}>
          {customer[detail]}
        </Fact>
      ))}
      {customer.tags.length > 0 && <Fact label={t('tags')}>{customer.tags.join(', ')}</Fact>}
      {isEditing && <CustomerEditor customer={customer} onClose={() => setEditing(false)} />}
    </Section>
  );
}

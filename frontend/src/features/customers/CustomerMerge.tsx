import { CustomerMerge, type Customer } from '@contact-center/contract/customers';
import { useState } from 'react';
import { api } from '@/api/client';
import { showDone } from '@/api/errors';
import { refresh, useList, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { FormSheet, useField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { ContactRow } from './ContactParts';
import { CustomerPicker } from './CustomerPicker';
import { useT } from './i18n';

interface MergeProps {
  customer: Customer;
  onMerged?: (into: Customer) => void;
}

export function MergeSheet(props: MergeProps & { intoId?: string; onClose: () => void }) {
  const { customer, intoId, onMerged, onClose } = props;
  const t = useT();
  const form = useForm(CustomerMerge, { intoId }, async (values) => {
    const into = await api.post<Customer>(`/customers/${customer.id}/merge`, values);
    onClose();
    onMerged?.(into);
    void refresh();
    showDone(t('merged'));
  });
  const { value = null, ...field } = useField<string | null, CustomerMerge>({
    form,
    name: 'intoId',
  });
  const chosen = useRecord<Customer>(value && `/customers/${value}`).data;
  return (
    <FormSheet form={form} title={t('mergeWith')} submitLabel={t('merge')} onClose={onClose}>
      <ContactRow contact={customer} />
      <CustomerPicker label={t('mergeInto')} value={value} {...field} />
      {chosen && <ContactRow contact={chosen} />}
      <Text variant="small">{t('mergeHint', { name: customer.name })}</Text>
    </FormSheet>
  );
}

/** Offers customers who have the same phone or e-mail; only the agent's choice merges them. */
export function CustomerMatches({ customer, onMerged }: MergeProps) {
  const t = useT();
  const { id, phone, email } = customer;
  const matches = useList<Customer>(phone || email ? `/customers/${id}/matches` : null).items;
  const [intoId, setIntoId] = useState<string>();
  return (
    <>
      {matches?.slice(0, 3).map((match) => (
        <Notice
          key={match.id}
          text={t('mayBe', { name: match.name })}
          action={<Button kind="plain" label={t('review')} onPress={() => setIntoId(match.id)} />}
        />
      ))}
      {intoId && (
        <MergeSheet {...{ customer, intoId, onMerged }} onClose={() => setIntoId(undefined)} />
      )}
    </>
  );
}

import { NewCustomer, type Customer } from '@contact-center/contract/customers';
import { api } from '@/api/client';
import { refresh, setRecord } from '@/api/queries';
import { FormSheet } from '@/components/form/Fields';
import { editedFields, useForm } from '@/components/form/useForm';
import { contactDefaults, ContactFields } from './ContactParts';
import { useT } from './i18n';

interface CustomerEditorProps {
  /** Without one, it adds a customer. */
  customer?: Customer;
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerEditor({ customer, onSaved, onClose }: CustomerEditorProps) {
  const t = useT();
  const form = useForm(NewCustomer, contactDefaults(customer), async (values, opened) => {
    const saved = await (customer
      ? api.patch<Customer>(`/customers/${customer.id}`, editedFields(values, opened))
      : api.post<Customer>('/customers', values));
    setRecord(`/customers/${saved.id}`, saved);
    void refresh('/customers');
    onClose();
    onSaved?.(saved);
  });
  return (
    <FormSheet form={form} title={t(customer ? 'editCustomer' : 'addCustomer')} onClose={onClose}>
      <ContactFields form={form} phoneHint={customer ? undefined : t('phoneOrEmail')} />
    </FormSheet>
  );
}

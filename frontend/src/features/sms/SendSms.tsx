import type { Customer } from '@contact-center/contract/customers';
import { NewSms } from '@contact-center/contract/sms';
import { impactAsync } from 'expo-haptics';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { api, newId } from '@/api/client';
import { showDone, showError } from '@/api/errors';
import { useOnline } from '@/api/online';
import { refresh, useRecord } from '@/api/queries';
import { FormSheet, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import type { MenuItem } from '@/components/Menu';
import { useT } from './i18n';
import { OfflineNotice, SimulatedNotice, useSmsLength } from './parts';

function SendSmsSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const t = useT();
  const lengthOf = useSmsLength();
  const [clientId] = useState(newId);
  const defaults = { clientId, customerId: customer.id, number: customer.phone ?? '', body: '' };
  const form = useForm(NewSms, defaults, async (values) => {
    await api.post('/sms/messages', values);
    void impactAsync();
    void refresh('/sms');
    onClose();
    showDone(t('queuedCount', { count: 1 }));
  });
  return (
    <FormSheet
      form={form}
      title={t('smsTo', { name: customer.name })}
      submitLabel={t('send')}
      onClose={onClose}
    >
      <SimulatedNotice />
      <OfflineNotice />
      <TextField form={form} name="number" kind="phone" label={t('number')} />
      <TextField
        form={form}
        name="body"
        multiline
        label={t('text')}
        hint={lengthOf(form.watch('body'))}
      />
    </FormSheet>
  );
}

/** A free-text SMS to a customer: put `action` in a menu or on a button, and render `sheet`. */
export function useSendSms(customerId: string) {
  const t = useT();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const customer = useRecord<Customer>(isOpen ? `/customers/${customerId}` : null).data;
  const action: MenuItem = {
    label: t('sendSms'),
    icon: MessageSquareText,
    onPress: () => (isOnline ? setOpen(true) : showError(t('offline'))),
  };
  const sheet = isOpen && customer && (
    <SendSmsSheet customer={customer} onClose={() => setOpen(false)} />
  );
  return { action, sheet };
}

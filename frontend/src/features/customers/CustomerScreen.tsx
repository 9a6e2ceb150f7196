import type { Customer } from '@contact-center/contract/customers';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { api, download } from '@/api/client';
import { forgetEverything, useAction, useRecord } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Row } from '@/components/Layout';
import { Menu } from '@/components/Menu';
import { Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { CustomerCalls } from '@/features/calls/CustomerCalls';
import { useCallAction } from '@/features/calls/useCallAction';
import { WriteFirstButton } from '@/features/channels/writing/WriteFirst';
import { CustomerSms } from '@/features/sms/history/CustomerSms';
import { useSendSms } from '@/features/sms/SendSms';
import { ContactFacts } from './ContactParts';
import { CustomerEditor } from './CustomerEditor';
import { CustomerHistory } from './CustomerHistory';
import { CustomerMatches, MergeSheet } from './CustomerMerge';
import { useT } from './i18n';

const showInstead = ({ id }: Customer) => router.replace(`/customers/${id}`);

function CustomerActions({ customer }: { customer: Customer }) {
  const t = useT();
  const isAdmin = useMe().role === 'admin';
  const [open, setOpen] = useState<'edit' | 'merge' | 'erase'>();
  const close = () => setOpen(undefined);
  const path = `/customers/${customer.id}`;
  const exportData = useAction(() => download(`${path}/export`, 'customer.json'));
  const erase = useAction(() => api.delete(path), {
    done: t('erased'),
    onDone: () => {
      close();
      router.dismissTo('/customers');
      forgetEverything();
    },
  });
  return (
    <>
      <IconButton icon={Pencil} label={t('editCustomer')} onPress={() => setOpen('edit')} />
      <Menu
        items={[
          { label: t('mergeWith'), icon: Merge, onPress: () => setOpen('merge') },
          customer.fromLeadId !== null && {
            label: t('openLead'),
            icon: Target,
            onPress: () => router.push(`/leads/${customer.fromLeadId}`),
          },
          isAdmin && { label: t('exportData'), icon: Download, onPress: exportData.run },
          isAdmin && {
            label: t('eraseCustomer'),
            icon: Trash,
            danger: true,
            onPress: () => setOpen('erase'),
          },
        ]}
      />
      {open === 'edit' && <CustomerEditor customer={customer} onClose={close} />}
      {open === 'merge' && (
        <MergeSheet customer={customer} onMerged={showInstead} onClose={close} />
      )}
      {open === 'erase' && (
        <Confirm
          title={t('eraseTitle', { name: customer.name })}
          message={t('eraseHint')}
          action={t('erase')}
          busy={erase.busy}
          onConfirm={erase.run}
          onClose={close}
        />
      )}
    </>
  );
}

function CustomerPage({ customer }: { customer: Customer }) {
  const t = useT();
  const { id: customerId, phone } = customer;
  const sms = useSendSms(customerId);
  const call = useCallAction({ customerId });
  const newTicket = () => router.push({ pathname: '/tickets/new', params: { customerId } });
  return (
    <>
      <CustomerMatches customer={customer} onMerged={showInstead} />
      <ContactFacts contact={customer} />
      <Row wrap>
        <WriteFirstButton customer={customer} />
        {call && <Button {...call} />}
        {phone && <Button {...sms.action} />}
        <Button icon={Ticket} label={t('newTicket')} onPress={newTicket} />
      </Row>
      <CustomerHistory customerId={customerId} />
      <CustomerCalls customerId={customerId} />
      <CustomerSms customerId={customerId} />
      {sms.sheet}
    </>
  );
}

export function CustomerScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord<Customer>(`/customers/${id}`);
  const customer = record.data;
  return (
    <Screen
      title={customer?.name ?? t('customer')}
      back="/customers"
      actions={customer && <CustomerActions customer={customer} />}
    >
      {customer ? <CustomerPage customer={customer} /> : <Pending query={record} />}
    </Screen>
  );
}

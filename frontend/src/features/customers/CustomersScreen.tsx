import type { Customer } from '@contact-center/contract/customers';
import { hasRole } from '@contact-center/contract/organization';
import { router, useLocalSearchParams } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useList } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Menu } from '@/components/Menu';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField, useSettled } from '@/components/SearchField';
import { Empty } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { useCsvExport, useCsvImport } from '@/features/imports/ExportButton';
import { useT as useLeadsT } from '@/features/leads/i18n';
import { LeadEditor } from '@/features/leads/LeadEditor';
import { LeadList } from '@/features/leads/LeadList';
import { LeadSettingsSheet } from '@/features/leads/LeadSettingsSheet';
import { useCommonT } from '@/i18n/common';
import { ContactRow } from './ContactParts';
import { CustomerEditor } from './CustomerEditor';
import { useT } from './i18n';

const openCustomer = ({ id }: Customer) => router.push(`/customers/${id}`);

function CustomerList({ q, onAdd }: { q?: string; onAdd: () => void }) {
  const t = useT();
  const common = useCommonT();
  const empty = q ? (
    <Empty title={common('noMatches')} />
  ) : (
    <Empty icon={Users} title={t('noCustomers')} hint={t('noCustomersHint')}>
      <Button kind="primary" label={t('addCustomer')} onPress={onAdd} />
    </Empty>
  );
  return (
    <PagedList
      list={useList<Customer>('/customers', { q })}
      renderItem={(customer) => (
        <ContactRow contact={customer} onPress={() => openCustomer(customer)} />
      )}
      empty={empty}
    />
  );
}

export function CustomersScreen() {
  const t = useT();
  const leadsT = useLeadsT();
  const { role } = useMe();
  const isLeads = useLocalSearchParams<{ tab?: string }>().tab === 'leads';
  const tab = isLeads ? 'leads' : 'customers';
  const [search, setSearch] = useState('');
  const q = useSettled(search.trim()) || undefined;
  const [open, setOpen] = useState<'customers' | 'leads' | 'settings'>();
  const close = () => setOpen(undefined);
  const add = () => setOpen(tab);
  const query = q ? `?q=${encodeURIComponent(q)}` : '';
  const exportCsv = useCsvExport({ path: `/${tab}/export${query}`, fileName: `${tab}.csv` });
  const importCsv = useCsvImport(tab);

  const actions = (
    <>
      {isLeads && (
        <IconButton
          icon={ChartBar}
          label={leadsT('stats')}
          onPress={() => router.push('/leads/stats')}
        />
      )}
      {hasRole(role, 'supervisor') && (
        <Menu
          items={[
            importCsv,
            exportCsv,
            isLeads &&
              role === 'admin' && {
                label: leadsT('settings'),
                icon: Settings,
                onPress: () => setOpen('settings'),
              },
          ]}
        />
      )}
      <IconButton
        kind="primary"
        icon={Plus}
        label={isLeads ? leadsT('addLead') : t('addCustomer')}
        onPress={add}
      />
    </>
  );
  return (
    <Screen title={t('customers')} scroll={false} actions={actions}>
      <Tabs
        tabs={(['customers', 'leads'] as const).map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
      <SearchField value={search} onChange={setSearch} label={t('searchHint')} />
      {isLeads ? <LeadList q={q} onAdd={add} /> : <CustomerList q={q} onAdd={add} />}
      {open === 'customers' && <CustomerEditor onSaved={openCustomer} onClose={close} />}
      {open === 'leads' && <LeadEditor onClose={close} />}
      {open === 'settings' && <LeadSettingsSheet onClose={close} />}
    </Screen>
  );
}

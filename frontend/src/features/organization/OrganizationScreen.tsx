import { router, useLocalSearchParams } from 'expo-router';
import { RoleGate, Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { LineList } from '@/features/calls/LineList';
import { ChannelList } from '@/features/channels/ChannelList';
import { AuditTab } from './audit/AuditTab';
import { useT } from './i18n';
import { PeopleTab } from './PeopleTab';
import { SettingsTab } from './SettingsTab';

const TABS = ['people', 'channels', 'settings', 'audit'] as const;

export function OrganizationScreen() {
  const t = useT();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((one) => one === params.tab) ?? 'people';
  return (
    <RoleGate atLeast="admin">
      <Screen title={t('organization')} back="/me" inTopBar scroll={tab !== 'audit'}>
        <Tabs
          tabs={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
        {tab === 'people' && <PeopleTab />}
        {tab === 'channels' && <LineList />}
        {tab === 'channels' && <ChannelList />}
        {tab === 'settings' && <SettingsTab />}
        {tab === 'audit' && <AuditTab />}
      </Screen>
    </RoleGate>
  );
}

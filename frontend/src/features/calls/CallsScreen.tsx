import type { Call } from '@contact-center/contract/calls';
import { useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import Incoming from 'lucide-react-native/icons/phone-incoming';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { refresh, useList } from '@/api/queries';
import { useMe } from '@/api/session';
import { IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { AvailabilityControl } from '@/features/routing/AvailabilityControl';
import { useServerEvent } from '@/realtime/hooks';
import { space, useIsWide } from '@/theme';
import { CallRow } from './CallRow';
import { Dialer } from './Dialer';
import { useT } from './i18n';
import { useLines } from './lines/useLines';
import { SimulateSheet } from './SimulateSheet';

export function CallsScreen() {
  const { opened } = useLocalSearchParams<{ opened?: string }>();
  return <Calls key={opened} />;
}

function Calls() {
  const t = useT();
  const isWide = useIsWide();
  const isAdmin = useMe().role === 'admin';
  const [tab, setTab] = useState<'dialer' | 'history'>('dialer');
  const [isSimulating, setSimulating] = useState(false);
  const simulatedLines =
    useLines().items?.filter(({ active, simulated }) => active && simulated) ?? [];
  const calls = useList<Call>('/calls');
  useServerEvent('call.ended', () => void refresh('/calls'));

  const dialer = (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: space.lg }}
    >
      <Dialer />
    </ScrollView>
  );
  const history = (
    <PagedList
      list={calls}
      renderItem={(call) => <CallRow call={call} opensCustomer />}
      empty={<Empty icon={Phone} title={t('noCalls')} hint={t('noCallsHint')} />}
    />
  );
  const actions = (
    <>
      {isAdmin && simulatedLines.length > 0 && (
        <IconButton icon={Incoming} label={t('simulateCall')} onPress={() => setSimulating(true)} />
      )}
      <AvailabilityControl />
    </>
  );
  return (
    <Screen title={t('calls')} scroll={false} actions={actions}>
      {isWide ? (
        <Row grow gap="lg" align="stretch">
          <Column style={{ width: 340 }}>{dialer}</Column>
          <Column grow>{history}</Column>
        </Row>
      ) : (
        <>
          <Tabs
            value={tab}
            onChange={setTab}
            tabs={[
              { value: 'dialer', label: t('dialer') },
              { value: 'history', label: t('history') },
            ]}
          />
          {tab === 'dialer' ? dialer : history}
        </>
      )}
      {isSimulating && (
        <SimulateSheet lines={simulatedLines} onClose={() => setSimulating(false)} />
      )}
    </Screen>
  );
}

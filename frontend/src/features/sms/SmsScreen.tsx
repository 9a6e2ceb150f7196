import { useLocalSearchParams, router } from 'expo-router';
import { useMe } from '@/api/session';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { AfterHangupTab } from './AfterHangupTab';
import { HistoryTab } from './history/HistoryTab';
import { useT } from './i18n';
import { SendTab } from './send/SendTab';
import { useBatchDraft } from './send/useBatchDraft';
import { TemplatesTab } from './templates/TemplatesTab';

const TABS = ['send', 'history', 'templates', 'afterHangup'] as const;

export function SmsScreen() {
  const t = useT();
  const tabs = useMe().role === 'admin' ? TABS : TABS.slice(0, -1);
  const asked = useLocalSearchParams().tab;
  const tab = tabs.find((one) => one === asked) ?? 'send';
  const show = (next: (typeof TABS)[number]) => router.setParams({ tab: next });
  // Held here, so that a look at another tab loses nothing.
  const draft = useBatchDraft();
  return (
    <Screen title={t('title')} back="/me" inTopBar scroll={false}>
      <Column grow>
        <Tabs
          tabs={tabs.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={show}
        />
        {tab === 'send' && <SendTab draft={draft} onShow={show} />}
        {tab === 'history' && <HistoryTab onSend={() => show('send')} />}
        {tab === 'templates' && <TemplatesTab />}
        {tab === 'afterHangup' && <AfterHangupTab />}
      </Column>
    </Screen>
  );
}

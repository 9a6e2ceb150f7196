import type { BotAnswer, MissedGroup } from '@contact-center/contract/bot';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useList } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { Menu } from '@/components/Menu';
import { RoleGate, Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { useCsvExport, useCsvImport } from '@/features/imports/ExportButton';
import { space } from '@/theme';
import { AnswerList } from './AnswerList';
import { AnswerSheet } from './AnswerSheet';
import { BotSettingsTab } from './BotSettingsTab';
import { useT } from './i18n';
import { MissedList } from './MissedList';
import { SuggestionRate } from './SuggestionRate';
import { TestConsole } from './TestConsole';

const TABS = ['answers', 'missed', 'test', 'suggestions', 'settings'] as const;
const PAGES = {
  answers: null,
  missed: null,
  test: TestConsole,
  suggestions: SuggestionRate,
  settings: BotSettingsTab,
};

function Bot() {
  const t = useT();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'answers';
  const Page = PAGES[tab];
  const [editing, setEditing] = useState<{ answer?: BotAnswer }>();
  const missed = useList<MissedGroup>('/bot/missed', undefined, { cache: false });
  const csv = [
    useCsvImport('bot-answers'),
    useCsvExport({ path: '/bot/answers/export', fileName: 'bot-answers.csv' }),
  ];
  const actions = (
    <>
      <Menu items={csv} />
      <IconButton
        kind="primary"
        icon={Plus}
        label={t('addAnswer')}
        onPress={() => setEditing({})}
      />
    </>
  );
  return (
    <Screen title={t('title')} back="/me" inTopBar scroll={false} actions={actions}>
      <Tabs
        tabs={TABS.map((value) => ({
          value,
          label: t(value),
          count: value === 'missed' ? missed.items?.length : undefined,
        }))}
        value={tab}
        onChange={(next) => {
          router.setParams({ tab: next });
          if (next === 'missed') void missed.reload();
        }}
      />
      {tab === 'answers' && <AnswerList onEdit={(answer) => setEditing({ answer })} />}
      {tab === 'missed' && <MissedList list={missed} />}
      {Page && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: space.lg, paddingBottom: space.xl }}
        >
          <Page />
        </ScrollView>
      )}
      {editing && <AnswerSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

export const BotScreen = () => (
  <RoleGate atLeast="admin">
    <Bot />
  </RoleGate>
);

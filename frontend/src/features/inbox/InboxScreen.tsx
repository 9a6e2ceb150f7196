import { INBOX_VIEWS } from '@contact-center/contract/conversations';
import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { Column } from '@/components/Layout';
import { Panes, Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { AvailabilityControl } from '@/features/routing/AvailabilityControl';
import { useIsWide } from '@/theme';
import { useInboxT } from './i18n';
import { useInboxChoice } from './inbox-choice';
import { InboxPane } from './InboxPane';

/** A link such as `/inbox?view=queue` chooses the tab once. */
function useLinkedView(): void {
  const linked = useLocalSearchParams<{ view?: string }>().view;
  useEffect(() => {
    const view = INBOX_VIEWS.find((name) => name === linked);
    if (!view) return;
    useInboxChoice.setState({ view, filter: {}, search: '' });
    router.setParams({ view: undefined });
  }, [linked]);
}

export function InboxScreen() {
  const t = useInboxT();
  useLinkedView();
  if (useIsWide()) {
    return (
      <Panes list={<InboxPane />}>
        <Column grow justify="center">
          <Empty icon={MessagesSquare} title={t('choose')} />
        </Column>
      </Panes>
    );
  }
  return (
    <Screen
      title={t('inbox')}
      scroll={false}
      actions={
        <>
          <AvailabilityControl />
          <NotificationBell />
        </>
      }
    >
      <InboxPane />
    </Screen>
  );
}

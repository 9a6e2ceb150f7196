import type { Health } from '@contact-center/contract/api';
import type { Me } from '@contact-center/contract/auth';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOnline } from '@/api/online';
import { refresh, useRecord } from '@/api/queries';
import { useSession } from '@/api/session';
import { Text } from '@/components/Text';
import { whenLoaded } from '@/components/whenLoaded';
import { NotificationListener } from '@/features/notifications/NotificationListener';
import { useLiveTickets } from '@/features/tickets/useLiveTickets';
import { useCommonT } from '@/i18n/common';
import { useResync, useServerEvent } from '@/realtime/hooks';
import { useLiveSync } from '@/sync/useLiveSync';
import { makeStyles, space, useIsWide } from '@/theme';
import { BottomTabs, TopBar } from './Bars';
import { useT } from './i18n';

export { openKeptConversations } from '@/sync/live-sync';

// On the web this brings every other screen with it, so they open at once, and offline too.
const CallLayer = whenLoaded(async () => (await import('@/features/calls/CallLayer')).CallLayer);

const ConversationPreview = whenLoaded(
  async () => (await import('@/features/conversation/ConversationPreview')).ConversationPreview,
);

/** Keeps the signed-in employee, and everything on screen, as the server has it. */
function useFreshData(): void {
  const { data: me } = useRecord<Me>('/me', undefined, { cache: false });
  useEffect(() => void (me && useSession.setState({ me })), [me]);
  useResync(() => void refresh());
  useServerEvent('agent.status', ({ employeeId, status }) => {
    const { me } = useSession.getState();
    if (me?.id === employeeId) useSession.setState({ me: { ...me, agentStatus: status } });
  });
}

export function SignedInLayout() {
  const t = useT();
  const common = useCommonT();
  const styles = useStyles();
  const isWide = useIsWide();
  const isOnline = useOnline();
  const isDemo = useRecord<Health>('/health').data?.demo;
  useLiveSync();
  useLiveTickets();
  useFreshData();
  return (
    <SafeAreaView style={styles.page}>
      {isDemo && (
        <Text variant="tiny" tone="bot" style={[styles.strip, styles.demo]}>
          {t('sample')}
        </Text>
      )}
      {isWide && <TopBar />}
      {!isOnline && (
        <Text variant="small" tone="attention" role="alert" style={[styles.strip, styles.offline]}>
          {common('offline')}
        </Text>
      )}
      <CallLayer />
      <View style={styles.page}>
        <View role="main" style={styles.page}>
          <Stack screenOptions={{ headerShown: false, contentStyle: styles.page }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </View>
        {!isWide && <BottomTabs />}
        <ConversationPreview />
      </View>
      <NotificationListener />
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  strip: { textAlign: 'center', padding: space.xs, flexShrink: 0 },
  demo: { backgroundColor: colors.botFill },
  offline: { backgroundColor: colors.attentionFill },
}));

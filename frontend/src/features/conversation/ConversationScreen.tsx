import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, ScrollView, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { Header, Panes } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { InboxPane } from '@/features/inbox/InboxPane';
import { useCommonT } from '@/i18n/common';
import { useIsPainted } from '@/platform/after-paint';
import { AboveKeyboard } from '@/platform/Root';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached, useConversationSync } from '@/sync/useLiveSync';
import { makeStyles, space, TOUCH_TARGET, useIsWide } from '@/theme';
import { ConversationMenu } from './actions/ConversationMenu';
import { Composer } from './composer/Composer';
import { ContextPane } from './context/ContextPane';
import { useT } from './i18n';
import { PendingBubble } from './thread/MessageBubble';
import { Thread } from './thread/Thread';
import { usePresence } from './usePresence';

const NO_MESSAGES: Message[] = [];

function watchAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

function OpenConversation({
  conversation,
  hitSeq,
}: {
  conversation: Conversation;
  hitSeq?: number;
}) {
  const t = useT();
  const channelName = useChannelName();
  const styles = useStyles();
  const isWide = useIsWide();
  const { id, customerName, channelType, state, assigneeName: name } = conversation;
  const messages = useCached(({ threads }) => threads[id]?.messages ?? NO_MESSAGES);
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const isFocused = useIsFocused();
  const isWatching = isFocused && isInFront;
  // The menu brings other features' data, which can wait until the thread is drawn.
  const isDrawn = useIsPainted();
  const { viewers, typists } = usePresence(id, customerName, isWatching);
  const [showsDetails, setShowsDetails] = useState(false);
  const presence = [
    ...typists.map((typist) => t('typing', { name: typist })),
    ...(viewers.length > 0 ? [t('viewing', { names: viewers.join(', ') })] : []),
  ];
  return (
    <View style={styles.surface}>
      <View style={styles.header}>
        <Header
          title={customerName}
          subtitle={`${channelName(channelType)} · ${t(`state_${state}`, { name })}`}
          back={isWide ? undefined : '/inbox'}
          actions={
            <>
              {!isWide && (
                <IconButton
                  icon={Info}
                  label={t('details')}
                  onPress={() => setShowsDetails(true)}
                />
              )}
              {isDrawn ? (
                <ConversationMenu conversation={conversation} />
              ) : (
                <View style={styles.menuPlace} />
              )}
            </>
          }
        />
      </View>
      <AboveKeyboard>
        <Thread key={hitSeq} {...{ conversation, messages, hitSeq, isWatching }} />
        <Text variant="tiny" numberOfLines={1} aria-live="polite" style={styles.presence}>
          {presence.join(' · ')}
        </Text>
        <Composer conversation={conversation} />
      </AboveKeyboard>
      {showsDetails && isFocused && (
        <Sheet title={t('details')} onClose={() => setShowsDetails(false)}>
          <ContextPane conversation={conversation} />
        </Sheet>
      )}
    </View>
  );
}

function NotOpen({ id }: { id: string }) {
  const t = useT();
  const common = useCommonT();
  const styles = useStyles();
  const sync = useConversationSync();
  const error = useCached(({ errors }) => errors[id]);
  const unsent = useOutboxItems<MessageWrite>(MESSAGE_KIND, id);
  const isGone = useCached(({ gone }) => gone[id]);
  return (
    <View style={styles.surface}>
      <View style={styles.header}>
        <Header title={t('conversation')} back={useIsWide() ? undefined : '/inbox'} />
      </View>
      {isGone ? (
        <Empty icon={EyeOff} title={t('gone')}>
          <Button label={common('toInbox')} onPress={() => router.dismissTo('/inbox')} />
        </Empty>
      ) : (
        <Pending query={{ error, reload: () => sync.threads.refresh(id) }} />
      )}
      <ScrollView>
        {unsent.map((item) => (
          <PendingBubble key={item.id} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}

export function ConversationScreen() {
  const styles = useStyles();
  const sync = useConversationSync();
  const { id, seq } = useLocalSearchParams<{ id: string; seq?: string }>();
  const conversation = useCached(({ conversations }) => conversations[id]);
  useEffect(() => sync.showThread(id, Date.now()), [sync, id]);

  const middle = conversation ? (
    <OpenConversation key={id} conversation={conversation} hitSeq={Number(seq) || undefined} />
  ) : (
    <NotOpen id={id} />
  );
  if (!useIsWide()) return middle;
  const side = conversation && (
    <ScrollView key={id} contentContainerStyle={styles.side}>
      <ContextPane conversation={conversation} />
    </ScrollView>
  );
  return (
    <Panes list={<InboxPane openId={id} />} side={side}>
      {middle}
    </Panes>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  menuPlace: { width: TOUCH_TARGET },
  presence: { minHeight: 18, flexShrink: 0, paddingHorizontal: space.md },
  side: { padding: space.lg },
}));

import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AppState, ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Panes } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { InboxPane } from '@/features/inbox/InboxPane';
import { endPreview } from '@/features/inbox/opening';
import { useCommonT } from '@/i18n/common';
import { useIsPainted } from '@/platform/after-paint';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached, useConversationSync } from '@/sync/useLiveSync';
import { space, useIsWide } from '@/theme';
import { ConversationMenu } from './actions/ConversationMenu';
import { ContextPane } from './context/ContextPane';
import { ConversationFrame, ConversationSurface } from './ConversationFrame';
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
  const isWide = useIsWide();
  const { id, customerName } = conversation;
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
    <ConversationFrame
      conversation={conversation}
      menu={(isDrawn || isWide) && <ConversationMenu conversation={conversation} />}
      presence={presence.join(' · ')}
      onDetails={() => setShowsDetails(true)}
    >
      <Thread key={hitSeq} {...{ conversation, messages, hitSeq, isWatching }} />
      {showsDetails && isFocused && (
        <Sheet title={t('details')} onClose={() => setShowsDetails(false)}>
          <ContextPane conversation={conversation} />
        </Sheet>
      )}
    </ConversationFrame>
  );
}

function NotOpen({ id }: { id: string }) {
  const t = useT();
  const common = useCommonT();
  const sync = useConversationSync();
  const error = useCached(({ errors }) => errors[id]);
  const unsent = useOutboxItems<MessageWrite>(MESSAGE_KIND, id);
  const isGone = useCached(({ gone }) => gone[id]);
  return (
    <ConversationSurface title={t('conversation')}>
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
    </ConversationSurface>
  );
}

export function ConversationScreen() {
  const sync = useConversationSync();
  const { id, seq } = useLocalSearchParams<{ id: string; seq?: string }>();
  const conversation = useCached(({ conversations }) => conversations[id]);
  useLayoutEffect(endPreview, []);
  useEffect(() => sync.showThread(id, Date.now()), [sync, id]);

  const middle = conversation ? (
    <OpenConversation key={id} conversation={conversation} hitSeq={Number(seq) || undefined} />
  ) : (
    <NotOpen id={id} />
  );
  if (!useIsWide()) return middle;
  const side = conversation && (
    <ScrollView key={id} contentContainerStyle={{ padding: space.lg }}>
      <ContextPane conversation={conversation} />
    </ScrollView>
  );
  return (
    <Panes list={<InboxPane openId={id} />} side={side}>
      {middle}
    </Panes>
  );
}

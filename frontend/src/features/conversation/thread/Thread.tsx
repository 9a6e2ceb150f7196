import { DEFAULT_PAGE_SIZE } from '@contact-center/contract/api';
import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '@/components/Button';
import { Pending } from '@/components/States';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached, useConversationSync } from '@/sync/useLiveSync';
import { makeStyles, space } from '@/theme';
import { useT } from '../i18n';
import { DayLine, EventLine, UnreadLine } from './Lines';
import { MessageBubble, PendingBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { timelineOf, type TimelineRow } from './timeline';
import { useReading } from './useReading';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};
const CONTEXT_BEFORE_HIT = 20;

const isFarFromEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > layoutMeasurement.height * 1.5;

interface ThreadProps {
  conversation: Conversation;
  messages: Message[];
  /** The message to open at, as found by a search. */
  hitSeq?: number;
  isWatching: boolean;
}

export function Thread({ conversation, messages, hitSeq, isWatching }: ThreadProps) {
  const t = useT();
  const styles = useStyles();
  const sync = useConversationSync();
  const { id, customerName, lastSeq } = conversation;
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [menuFor, setMenuFor] = useState<Message>();
  const [isScrolledBack, setScrolledBack] = useState(false);
  const error = useCached((state) => state.errors[id]);
  const pending = useOutboxItems<MessageWrite>(MESSAGE_KIND, id);
  const unreadAfter = useReading(
    conversation,
    messages.at(-1)?.seq ?? 0,
    isWatching && !isScrolledBack,
  );
  const rows = useMemo(
    () => timelineOf(messages, pending, unreadAfter),
    [messages, pending, unreadAfter],
  );

  const firstSeq = messages[0]?.seq ?? 0;
  const lacksHit = hitSeq !== undefined && hitSeq < firstSeq;
  useEffect(() => {
    if (lacksHit) void sync.threads.loadBackTo(id, hitSeq - CONTEXT_BEFORE_HIT);
  }, [sync, id, hitSeq, lacksHit]);

  const toEnd = () => list.current?.scrollToEnd({ animated: false });
  const newestUnsent = pending.at(-1)?.id;
  useEffect(() => void (newestUnsent && toEnd()), [newestUnsent]);

  if ((rows.length === 0 && lastSeq > 0) || (lacksHit && !error)) {
    return (
      <View style={styles.fill}>
        <Pending query={{ error, reload: () => sync.threads.refresh(id) }} />
      </View>
    );
  }
  const hitIndex = messages.findIndex(({ seq }) => seq === hitSeq);
  const renderRow = ({ item: row }: { item: TimelineRow }) => {
    if (row.kind === 'pending') return <PendingBubble item={row.item} />;
    const { message } = row;
    return (
      <>
        {row.startsDay && <DayLine time={message.sentAt} />}
        {row.startsUnread && <UnreadLine />}
        <View style={message.seq === hitSeq && styles.hit}>
          {row.kind === 'event' ? (
            <EventLine message={message} />
          ) : (
            <MessageBubble message={message} customerName={customerName} onMenu={setMenuFor} />
          )}
        </View>
      </>
    );
  };
  return (
    <View role="log" aria-label={t('messages')} style={styles.fill}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        initialScrollIndex={hitIndex === -1 ? undefined : Math.max(0, hitIndex - 1)}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={() =>
          void (firstSeq > 1 && sync.threads.loadBackTo(id, firstSeq - DEFAULT_PAGE_SIZE))
        }
        onScroll={({ nativeEvent }) => setScrolledBack(isFarFromEnd(nativeEvent))}
        // The keyboard, a suggestion or a growing draft must not cover the last message.
        onLayout={() => void (hitSeq === undefined && !isScrolledBack && toEnd())}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          kind="primary"
          icon={ArrowDown}
          label={t('toLatest')}
          onPress={toEnd}
          style={styles.toLatest}
        />
      )}
      {menuFor && <MessageMenu message={menuFor} onClose={() => setMenuFor(undefined)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  content: { paddingBottom: space.sm },
  hit: { borderLeftWidth: 4, borderColor: colors.attention, backgroundColor: colors.page },
  toLatest: { position: 'absolute', right: space.md, bottom: space.md },
}));

import { IsRestoringProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { memo, useDeferredValue, useEffect } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from '@/api/session';
import { endPreview, usePreviewed } from '@/features/inbox/opening';
import { Offstage } from '@/platform/Offstage';
import { useOutboxItems } from '@/sync/app-outbox';
import type { CacheState } from '@/sync/conversations/cache';
import { likelyNext } from '@/sync/conversations/conversation-sync';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached } from '@/sync/useLiveSync';
import { space, useIsWide } from '@/theme';
import { ConversationFrame } from './ConversationFrame';
import { ThreadRow } from './thread/ThreadRow';
import { lastScreenful, timelineOf } from './thread/timeline';

/** The least that the header and the composer take of the window. */
const FRAME_HEIGHT = 140;

const Preview = memo(function Preview({ id }: { id: string }) {
  const conversation = useCached(({ conversations }) => conversations[id]);
  const messages = useCached(({ threads }) => threads[id]?.messages);
  const pending = useOutboxItems<MessageWrite>(MESSAGE_KIND, id);
  if (!conversation || !messages?.length) return null;
  const { customerName, unreadCount, readSeq } = conversation;
  const rows = lastScreenful(
    timelineOf(messages, pending, unreadCount > 0 ? readSeq : null),
    Dimensions.get('window').height - FRAME_HEIGHT,
  );
  return (
    <View aria-hidden style={styles.cover}>
      {/* Stored answers are shown, and the server is left to the screen itself. */}
      <IsRestoringProvider value>
        <ConversationFrame conversation={conversation} onDetails={() => undefined}>
          <View style={styles.thread}>
            {rows.map((row) => (
              <ThreadRow key={row.key} row={row} customerName={customerName} />
            ))}
          </View>
        </ConversationFrame>
      </IsRestoringProvider>
    </View>
  );
});

/** Files, and an e-mail's composer, would fetch as soon as they are drawn. */
const fetchesNothing = ({ conversations, threads }: CacheState, id: string) =>
  conversations[id]?.channelType !== 'email' &&
  threads[id]?.messages.every(({ attachments }) => attachments.length === 0);

/** The conversations to draw in spare time, before a tap. The open one changes with every key. */
function useDrawnAhead(path: string): string[] {
  const meId = useMe().id;
  const hasPreviews = !useIsWide() && Platform.OS === 'web';
  const chosen = (state: CacheState) =>
    likelyNext(state, meId).filter((id) => path !== `/inbox/${id}` && fetchesNothing(state, id));
  const ids = useCached(useShallow((state) => (hasPreviews ? chosen(state).sort() : [])));
  return useDeferredValue(ids, []);
}

/** A tapped conversation as its screen will show it, over the Inbox until that screen is up. */
export function ConversationPreview() {
  const tapped = usePreviewed();
  const path = usePathname();
  const ahead = useDrawnAhead(path);
  useEffect(() => {
    if (path !== `/inbox/${usePreviewed.getState()}`) endPreview();
  }, [path]);
  return [...new Set(tapped ? [...ahead, tapped] : ahead)].map((id) => (
    <Offstage key={id} isShown={id === tapped}>
      <Preview id={id} />
    </Offstage>
  ));
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  thread: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', paddingBottom: space.sm },
});

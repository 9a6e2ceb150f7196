import { IsRestoringProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { endPreview, usePreviewed } from '@/features/inbox/opening';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached } from '@/sync/useLiveSync';
import { space } from '@/theme';
import { ConversationFrame } from './ConversationFrame';
import { ThreadRow } from './thread/ThreadRow';
import { lastScreenful, timelineOf } from './thread/timeline';

/** The least that the header and the composer take of the window. */
const FRAME_HEIGHT = 140;

function Preview({ id }: { id: string }) {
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
}

/** A tapped conversation as its screen will show it, over the Inbox until that screen is up. */
export function ConversationPreview() {
  const id = usePreviewed();
  const path = usePathname();
  useEffect(() => {
    if (path !== `/inbox/${usePreviewed.getState()}`) endPreview();
  }, [path]);
  return id && <Preview id={id} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  thread: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', paddingBottom: space.sm },
});

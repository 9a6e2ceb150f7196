import { DEFAULT_PAGE_SIZE } from '@contact-center/contract/api';
import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Pending } from '@/components/States';
import { LongList, type LongListHandle } from '@/platform/LongList';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND, type MessageWrite } from '@/sync/conversations/message-writes';
import { useCached, useConversationSync } from '@/sync/useLiveSync';
import { makeStyles, space } from '@/theme';
import { useT } from '../i18n';
import { MessageMenu } from './MessageMenu';
import { ThreadRow } from './ThreadRow';
import { timelineOf } from './timeline';
import { useReading } from './useReading';

const CONTEXT_BEFORE_HIT = 20;
const ROW_HEIGHT = 84;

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
  const list = useRef<LongListHandle>(null);
  const [menuFor, setMenuFor] = useState<Message>();
  // Not known at first for a thread that opens at a hit.
  const [isScrolledBack, setScrolledBack] = useState(hitSeq === undefined ? false : undefined);
  const error = useCached((state) => state.errors[id]);
  const pending = useOutboxItems<MessageWrite>(MESSAGE_KIND, id);
  const unreadAfter = useReading(
    conversation,
    messages.at(-1)?.seq ?? 0,
    isWatching && isScrolledBack === false,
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

  const toEnd = () => list.current?.toEnd();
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
  return (
    <View role="log" aria-label={t('messages')} style={styles.fill}>
      <LongList
        isChat
        ref={list}
        items={rows}
        renderItem={(row) => <ThreadRow {...{ row, customerName, hitSeq }} onMenu={setMenuFor} />}
        keyOf={(row) => row.key}
        kindOf={(row) => row.kind}
        rowHeight={ROW_HEIGHT}
        endPadding={space.sm}
        startIndex={hitIndex === -1 ? undefined : Math.max(0, hitIndex - 1)}
        onStartReached={() =>
          void (firstSeq > 1 && sync.threads.loadBackTo(id, firstSeq - DEFAULT_PAGE_SIZE))
        }
        onAwayFromEnd={setScrolledBack}
      />
      {isScrolledBack && (
        <IconButton
          kind="secondary"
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
  // It floats over bubbles of every colour.
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderWidth: 1,
    borderColor: colors.muted,
  },
}));

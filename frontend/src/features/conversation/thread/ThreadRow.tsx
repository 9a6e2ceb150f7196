import type { Message } from '@contact-center/contract/messages';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { DayLine, EventLine, UnreadLine } from './Lines';
import { MessageBubble, PendingBubble } from './MessageBubble';
import type { TimelineRow } from './timeline';

interface ThreadRowProps {
  row: TimelineRow;
  customerName: string;
  hitSeq?: number;
  onMenu?: (message: Message) => void;
}

export const ThreadRow = memo(function ThreadRow({ row, hitSeq, ...bubble }: ThreadRowProps) {
  const styles = useStyles();
  if (row.kind === 'pending') return <PendingBubble item={row.item} />;
  const { message } = row;
  const content =
    row.kind === 'event' ? (
      <EventLine message={message} />
    ) : (
      <MessageBubble message={message} {...bubble} />
    );
  return (
    <>
      {row.startsDay && <DayLine time={message.sentAt} />}
      {row.startsUnread && <UnreadLine />}
      {message.seq === hitSeq ? <View style={styles.hit}>{content}</View> : content}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  hit: { borderLeftWidth: 4, borderColor: colors.attention, backgroundColor: colors.page },
}));

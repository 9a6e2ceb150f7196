import type { FoundConversation } from '@contact-center/contract/conversations';
import User from 'lucide-react-native/icons/user';
import moment from 'moment';
import { memo, type ReactNode } from 'react';
import { useMe } from '@/api/session';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Badge, Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { formatDuration, useNow } from '@/i18n/time';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND } from '@/sync/conversations/message-writes';
import { useDraft } from '@/sync/drafts';
import { personColor } from '@/theme';
import { ConversationChips } from './ConversationChips';
import { useInboxT } from './i18n';

function WaitingTime({ since }: { since: string }) {
  const time = formatDuration(useNow(5000) - Date.parse(since));
  return (
    <Text variant="tiny" tone="attention">
      {useInboxT()('waiting', { time })}
    </Text>
  );
}

function shortTime(time: string): string {
  const at = moment(time);
  return at.format(at.isSame(moment(), 'day') ? 'LT' : 'l');
}

interface ConversationRowProps {
  conversation: FoundConversation;
  selected?: boolean;
  actions?: ReactNode;
  onPress: (id: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  onPress,
  ...card
}: ConversationRowProps) {
  const t = useInboxT();
  const me = useMe();
  const { id, state, assigneeId, assigneeName, lastMessage, waitingSince, unreadCount, hit } =
    conversation;
  const hasDraft = useDraft(id).text !== '';
  const hasFailed = useOutboxItems(MESSAGE_KIND, id).some((item) => item.state === 'failed');
  const { sender, excerpt: text = '' } = lastMessage ?? {};
  const lastLine = sender === 'agent' || sender === 'bot' ? t(`by_${sender}`, { text }) : text;
  // The bot's parting words are the same for everyone; the question tells queued rows apart.
  const question = state === 'queued' && sender === 'bot' ? conversation.handoff?.question : null;
  return (
    <RowCard
      {...card}
      onPress={() => onPress(id)}
      testID="conversation-row"
      title={conversation.customerName}
      stripe={assigneeId ? personColor(assigneeId) : 'transparent'}
      leading={<ChannelIcon type={conversation.channelType} />}
      trailing={
        waitingSince && state !== 'bot' ? (
          <WaitingTime since={waitingSince} />
        ) : (
          <Text variant="tiny">{shortTime(conversation.lastMessageAt)}</Text>
        )
      }
    >
      <Row>
        <Text
          variant="small"
          tone={unreadCount > 0 ? 'text' : 'muted'}
          grow
          numberOfLines={hit ? 2 : 1}
        >
          {hit?.excerpt ?? question ?? lastLine}
        </Text>
        <Badge count={unreadCount} label={t('unread', { count: unreadCount })} />
      </Row>
      <Row wrap gap="xs">
        {hasFailed && <Chip tone="danger" label={t('notSent')} />}
        {hasDraft && !card.selected && <Chip label={t('draft')} />}
        {assigneeName && assigneeId !== me.id ? <Chip icon={User} label={assigneeName} /> : null}
        <ConversationChips conversation={conversation} />
      </Row>
    </RowCard>
  );
});

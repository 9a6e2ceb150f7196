import type { Conversation } from '@contact-center/contract/conversations';
import type { Ticket } from '@contact-center/contract/tickets';
import { router } from 'expo-router';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { ChannelIcon, useChannelName } from '@/components/ChannelIcon';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { useTickets } from '@/features/tickets/ticket-data';
import { StatusChip } from '@/features/tickets/TicketChips';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';

const PAGE_SIZE = 20;

function PastConversation({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const channelName = useChannelName();
  const { id, channelType, state, lastMessage, lastMessageAt } = conversation;
  return (
    <RowCard
      title={t('chatOn', { channel: channelName(channelType) })}
      subtitle={lastMessage?.excerpt}
      leading={<ChannelIcon type={channelType} size={28} />}
      onPress={() => router.push(`/inbox/${id}`)}
    >
      <Row>
        <Chip label={t(`state_${state}`)} />
        <Text variant="tiny">{formatTime(lastMessageAt)}</Text>
      </Row>
    </RowCard>
  );
}

function PastTicket({ ticket: { id, number, title, status, updatedAt } }: { ticket: Ticket }) {
  return (
    <RowCard
      title={`#${number} ${title}`}
      leading={<Icon icon={TicketIcon} size={28} tone="muted" />}
      onPress={() => router.push(`/tickets/${id}`)}
    >
      <Row>
        <StatusChip status={status} />
        <Text variant="tiny">{formatTime(updatedAt)}</Text>
      </Row>
    </RowCard>
  );
}

/** Conversations and tickets in one list, the latest first. */
export function CustomerHistory({ customerId }: { customerId: string }) {
  const t = useT();
  const conversations = useList<Conversation>('/conversations', { customerId, limit: PAGE_SIZE });
  const tickets = useTickets({ customerId, limit: PAGE_SIZE });
  const lists = [conversations, tickets];
  const waiting = lists.find(({ items }) => !items);
  const entries = [
    ...(conversations.items ?? []).map((one) => ({
      at: one.lastMessageAt,
      row: <PastConversation key={one.id} conversation={one} />,
    })),
    ...(tickets.items ?? []).map((one) => ({
      at: one.updatedAt,
      row: <PastTicket key={one.id} ticket={one} />,
    })),
  ].sort((a, b) => b.at.localeCompare(a.at));

  return (
    <Section title={t('history')}>
      {entries.map(({ row }) => row)}
      {waiting && <Pending query={waiting} />}
      {!waiting && entries.length === 0 && <Text variant="small">{t('noHistory')}</Text>}
      {lists.some(({ loadMore }) => loadMore) && (
        <Button
          kind="plain"
          label={t('earlier')}
          onPress={() => lists.forEach((list) => void list.loadMore?.())}
        />
      )}
    </Section>
  );
}

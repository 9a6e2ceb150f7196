import type { Conversation } from '@contact-center/contract/conversations';
import { useChannels, useDepartments } from '@/api/directory';
import { useList } from '@/api/queries';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Column, Divider, Fact, Row, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { useOpenRecord } from '@/components/Screen';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { CustomerSummary } from '@/features/customers/CustomerSummary';
import { ConversationChips } from '@/features/inbox/ConversationChips';
import { useInboxT } from '@/features/inbox/i18n';
import { RatingSection } from '@/features/routing/RatingSection';
import { ConversationTickets } from '@/features/tickets/LinkedTickets';
import { formatDate, formatTime } from '@/i18n/time';
import { useT } from '../i18n';

const DETAILS = ['name', 'email', 'phone', 'orderNumber'] as const;
const isDetail = (key: string): key is (typeof DETAILS)[number] =>
  DETAILS.some((one) => one === key);

function AboutConversation({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const inboxT = useInboxT();
  const { handoff, assigneeName, createdAt } = conversation;
  const channel = useChannels().find(({ id }) => id === conversation.channelId);
  const department = useDepartments().find(({ id }) => id === conversation.departmentId);
  return (
    <Section title={t('conversation')}>
      <Row wrap gap="xs">
        <ConversationChips conversation={conversation} />
      </Row>
      {handoff && <Fact label={t('handoff')}>{inboxT(handoff.reason)}</Fact>}
      {handoff?.question ? <Fact label={t('question')}>{handoff.question}</Fact> : null}
      {Object.entries(handoff?.details ?? {}).map(([key, value]) => (
        <Fact key={key} label={isDetail(key) ? t(key) : key}>
          {value}
        </Fact>
      ))}
      <Fact label={inboxT('assignee')}>{assigneeName}</Fact>
      {department && <Fact label={t('department')}>{department.name}</Fact>}
      <Fact label={inboxT('channel')}>{channel?.name}</Fact>
      <Fact label={t('started')}>{formatTime(createdAt)}</Fact>
    </Section>
  );
}

function OtherConversations({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const open = useOpenRecord('/inbox');
  const list = useList<Conversation>('/conversations', {
    customerId: conversation.customerId,
    limit: 20,
  });
  const others = list.items?.filter(({ id }) => id !== conversation.id);
  return (
    <Section title={t('otherConversations')}>
      {!others && <Pending query={list} />}
      {others?.length === 0 && <Text variant="small">{t('noOtherConversations')}</Text>}
      {others?.map(({ id, channelType, createdAt, lastMessage }) => (
        <RowCard
          key={id}
          leading={<ChannelIcon type={channelType} size={28} />}
          title={formatDate(createdAt)}
          subtitle={lastMessage?.excerpt}
          onPress={() => open(id, { seq: undefined })}
        />
      ))}
    </Section>
  );
}

export function ContextPane({ conversation }: { conversation: Conversation }) {
  return (
    <Column gap="lg">
      <CustomerSummary customerId={conversation.customerId} />
      <Divider />
      <AboutConversation conversation={conversation} />
      <RatingSection conversation={conversation} />
      <Divider />
      <ConversationTickets conversation={conversation} />
      <OtherConversations conversation={conversation} />
    </Column>
  );
}

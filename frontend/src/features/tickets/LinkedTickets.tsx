/** What the Conversation screen and the customer's page show of tickets. */
import type { Conversation } from '@contact-center/contract/conversations';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Layout';
import type { MenuItem } from '@/components/Menu';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { useT } from './i18n';
import { useTickets } from './ticket-data';
import { Reference } from './TicketReferences';

const openForm = (params: Record<string, string>) =>
  router.push({ pathname: '/tickets/new', params });

export function useCreateTicketAction(conversation: Conversation): MenuItem {
  const onPress = () => openForm({ conversationId: conversation.id });
  return { label: useT()('createTicket'), icon: TicketIcon, onPress };
}

/** With a conversation, its own tickets are marked, and a new one is linked to it. */
export function CustomerTickets({
  customerId,
  conversationId,
}: {
  customerId: string;
  conversationId?: string;
}) {
  const t = useT();
  const list = useTickets({ customerId, limit: 10 });
  const create = () => openForm(conversationId ? { conversationId } : { customerId });
  return (
    <Section
      title={t('tickets')}
      action={<IconButton kind="secondary" icon={Plus} label={t('newTicket')} onPress={create} />}
    >
      {list.items?.map((ticket) => (
        <Reference
          key={ticket.id}
          ticket={ticket}
          caption={
            conversationId && ticket.conversationId === conversationId
              ? t('fromThisChat', { number: ticket.number })
              : undefined
          }
        />
      )) ?? <Pending query={list} />}
      {list.items?.length === 0 && <Text variant="small">{t('noTickets')}</Text>}
      {list.loadMore && (
        <Button kind="plain" label={t('earlier')} onPress={() => void list.loadMore?.()} />
      )}
    </Section>
  );
}

export function ConversationTickets({ conversation }: { conversation: Conversation }) {
  return <CustomerTickets customerId={conversation.customerId} conversationId={conversation.id} />;
}

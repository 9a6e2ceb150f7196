/** What the Conversation screen shows of tickets. */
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

const openForm = ({ id }: Conversation) => router.push(`/tickets/new?conversationId=${id}`);

export function useCreateTicketAction(conversation: Conversation): MenuItem {
  return { label: useT()('createTicket'), icon: TicketIcon, onPress: () => openForm(conversation) };
}

/** The customer's tickets, with this conversation's own marked. */
export function ConversationTickets({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const list = useTickets({ customerId: conversation.customerId, limit: 10 });
  const add = (
    <IconButton
      kind="secondary"
      icon={Plus}
      label={t('newTicket')}
      onPress={() => openForm(conversation)}
    />
  );
  return (
    <Section title={t('tickets')} action={add}>
      {list.items?.map(({ conversationId, ...ticket }) => (
        <Reference
          key={ticket.id}
          ticket={ticket}
          caption={
            conversationId === conversation.id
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

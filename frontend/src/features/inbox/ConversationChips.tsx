import type { Conversation } from '@contact-center/contract/conversations';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import { Chip } from '@/components/Chip';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { useInboxT } from './i18n';

/** What sets a conversation apart, for a wrapping row. */
export function ConversationChips({ conversation }: { conversation: Conversation }) {
  const t = useInboxT();
  const common = useCommonT();
  const { state, handoff, priority, ticket, labels, snoozed, snoozedUntil } = conversation;
  const ticketName =
    ticket &&
    [t('ticket', { number: ticket.number }), ticket.assigneeName].filter(Boolean).join(' · ');
  return (
    <>
      {state === 'queued' && handoff && <Chip tone="attention" label={t(handoff.reason)} />}
      {priority !== 'normal' && (
        <Chip icon={Flag} tone={priority === 'low' ? 'neutral' : 'danger'} label={t(priority)} />
      )}
      {ticketName ? <Chip icon={Ticket} label={ticketName} /> : null}
      {snoozed && (
        <Chip icon={AlarmClock} label={snoozedUntil ? formatTime(snoozedUntil) : t('snoozed')} />
      )}
      {conversation.blocked && <Chip tone="danger" label={t('blocked')} />}
      {conversation.simulated && <Chip tone="bot" label={common('simulated')} />}
      {labels.map((label) => (
        <Chip key={label} icon={Tag} label={label} />
      ))}
    </>
  );
}

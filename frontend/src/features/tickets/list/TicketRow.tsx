import type { Ticket } from '@contact-center/contract/tickets';
import Reply from 'lucide-react-native/icons/reply';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { personColor } from '@/theme';
import { useT } from '../i18n';
import { DeadlineChip, PriorityChip, StatusChip } from '../TicketChips';

interface TicketRowProps {
  ticket: Ticket;
  isOpen?: boolean;
  /** Undefined unless tickets are being selected. */
  isTicked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function TicketRow({ ticket, isOpen, isTicked, ...presses }: TicketRowProps) {
  const t = useT();
  const people = [ticket.customerName, ticket.assigneeName ?? t('unassigned')];
  const tick = isTicked ? (
    <Icon icon={SquareCheck} label={t('isSelected')} />
  ) : (
    <Icon icon={Square} />
  );
  return (
    <RowCard
      testID="ticket-row"
      title={ticket.title}
      subtitle={[...people, formatTime(ticket.updatedAt)].filter(Boolean).join(' · ')}
      leading={isTicked !== undefined && tick}
      trailing={<Text variant="small">#{ticket.number}</Text>}
      stripe={ticket.assigneeId ? personColor(ticket.assigneeId) : undefined}
      selected={isTicked ?? isOpen}
      {...presses}
    >
      <Row wrap gap="xs">
        <StatusChip status={ticket.status} />
        <PriorityChip priority={ticket.priority} />
        <DeadlineChip ticket={ticket} />
        {ticket.awaitsReply && <Chip icon={Reply} tone="attention" label={t('customerReplied')} />}
      </Row>
    </RowCard>
  );
}

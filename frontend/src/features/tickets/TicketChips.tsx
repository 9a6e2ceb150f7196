import type { Ticket, TicketPriority, TicketStatus } from '@contact-center/contract/tickets';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { Chip, type Tone } from '@/components/Chip';
import { formatDuration, useNow } from '@/i18n/time';
import { useT } from './i18n';

const SOON_MS = 60 * 60_000;

const STATUS_TONES: Partial<Record<TicketStatus, Tone>> = {
  pending: 'attention',
  resolved: 'success',
};

export function StatusChip({ status }: { status: TicketStatus }) {
  return <Chip label={useT()(status)} tone={STATUS_TONES[status]} />;
}

/** Nothing for a normal ticket, so that the others stand out. */
export function PriorityChip({ priority }: { priority: TicketPriority }) {
  const t = useT();
  if (priority === 'normal') return null;
  const tone = ({ low: 'neutral', high: 'attention', urgent: 'danger' } as const)[priority];
  return <Chip icon={Flag} label={t(priority)} tone={tone} />;
}

export function Countdown({ to, words }: { to: string; words: 'replyIn' | 'resolveIn' | 'dueIn' }) {
  const t = useT();
  const left = Date.parse(to) - useNow(10_000);
  const time = formatDuration(Math.abs(left));
  if (left <= 0) return <Chip icon={Clock} tone="danger" label={t('lateBy', { time })} />;
  return (
    <Chip icon={Clock} tone={left < SOON_MS ? 'attention' : 'neutral'} label={t(words, { time })} />
  );
}

export function DeadlineChip({ ticket: { deadlineAt, sla } }: { ticket: Ticket }) {
  if (!deadlineAt) return null;
  if (deadlineAt === sla.firstResponse?.dueAt) return <Countdown to={deadlineAt} words="replyIn" />;
  return (
    <Countdown
      to={deadlineAt}
      words={deadlineAt === sla.resolution?.dueAt ? 'resolveIn' : 'dueIn'}
    />
  );
}

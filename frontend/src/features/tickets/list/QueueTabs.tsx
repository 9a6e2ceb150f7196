import { MAX_TICKET_COUNT, TICKET_VIEWS } from '@contact-center/contract/ticket-views';
import type { SavedTicketFilter, TicketCounts } from '@contact-center/contract/ticket-views';
import { useRecord } from '@/api/queries';
import { ToggleChip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { Tabs } from '@/components/Tabs';
import { useIsWide } from '@/theme';
import { useT } from '../i18n';
import { useQueue } from './queue-state';

const VIEWS = ['all', ...TICKET_VIEWS.filter((view) => view !== 'all')] as const;

const choose = (tab: string) => useQueue.setState({ tab });

/** Tabs to swipe on a phone; on a wide screen they wrap, since a mouse cannot scroll sideways. */
export function QueueTabs({ savedFilters }: { savedFilters: SavedTicketFilter[] }) {
  const t = useT();
  const chosen = useQueue(({ tab }) => tab);
  const counts = useRecord<TicketCounts>('/tickets/counts').data;
  const tabs = [
    ...VIEWS.map((value) => ({ value, label: t(value), count: counts?.views[value] })),
    ...savedFilters.map(({ id, name }) => ({ value: id, label: name, count: counts?.filters[id] })),
  ];
  if (!useIsWide()) return <Tabs value={chosen} onChange={choose} tabs={tabs} />;
  return (
    <Row wrap gap="xs" style={{ rowGap: 0 }}>
      {tabs.map(({ value, label, count = 0 }) => (
        <ToggleChip
          key={value}
          label={`${label} ${count < MAX_TICKET_COUNT ? count || '' : '999+'}`.trim()}
          selected={value === chosen}
          onPress={() => choose(value)}
        />
      ))}
    </Row>
  );
}

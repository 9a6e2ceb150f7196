import type { Page } from '@contact-center/contract/api';
import { hasRole } from '@contact-center/contract/organization';
import { TICKET_VIEWS, ticketQueryString } from '@contact-center/contract/ticket-views';
import type { SavedTicketFilter } from '@contact-center/contract/ticket-views';
import { MAX_BULK_TICKETS, type Ticket } from '@contact-center/contract/tickets';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import TicketIcon from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction, useRecord } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Menu } from '@/components/Menu';
import { PagedList } from '@/components/PagedList';
import { Header, useOpenRecord } from '@/components/Screen';
import { SearchField, useSettled } from '@/components/SearchField';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { useCsvExport, useCsvImport } from '@/features/imports/ExportButton';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useTickets } from '../ticket-data';
import { BulkSheet } from './BulkSheet';
import { FilterSheet } from './FilterSheet';
import { useQueue, WHOLE_QUEUE, withoutBlanks } from './queue-state';
import { QueueTabs } from './QueueTabs';
import { SaveFilterSheet } from './SaveFilterSheet';
import { TicketRow } from './TicketRow';
import { UnsentTickets } from './UnsentTickets';

const newTicket = () => router.push('/tickets/new');

export function TicketQueue({ openId }: { openId?: string }) {
  const t = useT();
  const common = useCommonT();
  const me = useMe();
  const open = useOpenRecord('/tickets');
  const { tab, narrowing, search } = useQueue();
  const [sheet, setSheet] = useState<'filter' | 'save' | 'bulk'>();
  const [ticked, setTicked] = useState<Ticket[]>();

  const savedFilters = useRecord<Page<SavedTicketFilter>>('/ticket-filters').data?.items ?? [];
  const saved = savedFilters.find(({ id }) => id === tab);
  const view = TICKET_VIEWS.find((view) => view === tab);
  const q = useSettled(search.trim());
  const filter = { ...saved?.filter, ...withoutBlanks({ view, ...narrowing, q }) };
  const list = useTickets(filter);
  const narrowedBy = Object.keys(narrowing).length;

  const csvExport = useCsvExport({
    path: `/ticket-export?${ticketQueryString(filter)}`,
    fileName: 'tickets.csv',
  });
  const csvImport = useCsvImport('tickets');
  const deleting = useAction(() => api.delete(`/ticket-filters/${tab}`), {
    refresh: ['/ticket-filters'],
    onDone: () => useQueue.setState(WHOLE_QUEUE),
  });
  const toggle = (ticket: Ticket) => {
    const others = ticked?.filter(({ id }) => id !== ticket.id) ?? [];
    const wasTicked = others.length < (ticked?.length ?? 0);
    setTicked(wasTicked ? others : [...others, ticket].slice(0, MAX_BULK_TICKETS));
  };
  const closeSheet = () => setSheet(undefined);
  const isAdmin = me.role === 'admin';
  const mayDelete = saved && (saved.ownerId === me.id || hasRole(me.role, 'supervisor'));

  const actions = (
    <>
      <Button kind="primary" icon={Plus} label={t('newTicket')} onPress={newTicket} />
      <Menu
        items={[
          { label: t('select'), icon: ListChecks, onPress: () => setTicked([]) },
          csvExport,
          isAdmin && csvImport,
          isAdmin && {
            label: t('settings'),
            icon: Timer,
            onPress: () => router.push('/ticket-settings'),
          },
          mayDelete && {
            label: t('deleteFilter'),
            icon: Trash,
            danger: true,
            onPress: () => deleting.run(),
          },
        ]}
      />
    </>
  );
  const empty =
    tab === 'all' && !q && !narrowedBy ? (
      <Empty icon={TicketIcon} title={t('noTickets')} hint={t('noTicketsHint')}>
        <Button kind="primary" label={t('createTicket')} onPress={newTicket} />
      </Empty>
    ) : (
      <Empty icon={TicketIcon} title={q || narrowedBy ? common('noMatches') : t('emptyView')}>
        <Button label={t('showAll')} onPress={() => useQueue.setState(WHOLE_QUEUE)} />
      </Empty>
    );

  return (
    <Column grow gap="sm">
      <Header title={t('tickets')} actions={actions} />
      <Row>
        <Column grow>
          <SearchField
            label={t('searchTickets')}
            value={search}
            onChange={(search) => useQueue.setState({ search })}
          />
        </Column>
        <IconButton
          kind={narrowedBy ? 'primary' : 'secondary'}
          icon={Sliders}
          label={t('filters')}
          onPress={() => setSheet('filter')}
        />
      </Row>
      <QueueTabs savedFilters={savedFilters} />
      {narrowedBy > 0 && (
        <Row gap="none">
          <Text variant="small" grow>
            {t('activeFilters', { count: narrowedBy })}
          </Text>
          <Button kind="plain" label={t('saveFilter')} onPress={() => setSheet('save')} />
          <Button
            kind="plain"
            label={t('clearFilters')}
            onPress={() => useQueue.setState({ narrowing: {} })}
          />
        </Row>
      )}
      <PagedList
        list={list}
        empty={empty}
        header={<UnsentTickets />}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            isOpen={ticket.id === openId}
            isTicked={ticked?.some(({ id }) => id === ticket.id)}
            onPress={() => (ticked ? toggle(ticket) : open(ticket.id))}
            onLongPress={() => toggle(ticket)}
          />
        )}
      />
      {ticked && (
        <Row gap="xs" style={{ paddingBottom: 8 }}>
          <IconButton icon={X} label={common('cancel')} onPress={() => setTicked(undefined)} />
          <Text variant="label" grow>
            {t('selected', { count: ticked.length })}
          </Text>
          <Button
            kind="plain"
            label={t('selectAll')}
            onPress={() => setTicked(list.items?.slice(0, MAX_BULK_TICKETS) ?? [])}
          />
          <Button
            kind="primary"
            label={common('edit')}
            disabled={!ticked.length}
            onPress={() => setSheet('bulk')}
          />
        </Row>
      )}
      {sheet === 'filter' && <FilterSheet onClose={closeSheet} />}
      {sheet === 'save' && <SaveFilterSheet filter={filter} onClose={closeSheet} />}
      {sheet === 'bulk' && ticked && (
        <BulkSheet
          tickets={ticked}
          onClose={closeSheet}
          onDone={() => {
            closeSheet();
            setTicked(undefined);
          }}
        />
      )}
    </Column>
  );
}

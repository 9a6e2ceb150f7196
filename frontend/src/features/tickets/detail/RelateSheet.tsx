import type { Ticket } from '@contact-center/contract/tickets';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Confirm } from '@/components/Confirm';
import { useOpenRecord } from '@/components/Screen';
import { SearchField, useSettled } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { TicketRow } from '../list/TicketRow';
import { ticketPath, useTickets } from '../ticket-data';

interface RelateProps {
  ticket: Ticket;
  how: 'merge' | 'link';
  onClose: () => void;
}

/** Picks the ticket to merge into, or to link. */
export function RelateSheet({ ticket, how, onClose }: RelateProps) {
  const t = useT();
  const common = useCommonT();
  const open = useOpenRecord('/tickets');
  const [search, setSearch] = useState('');
  const [target, setTarget] = useState<Ticket>();
  const list = useTickets({
    q: useSettled(search.trim()),
    limit: 10,
    status: how === 'merge' ? ['open', 'in_progress', 'pending', 'resolved'] : undefined,
  });
  const path = ticketPath(ticket.id);
  const link = useAction((ticketId: string) => api.post(`${path}/links`, { ticketId }), {
    refresh: [path],
    onDone: onClose,
  });
  const merge = useAction((intoId: string) => api.post<Ticket>(`${path}/merge`, { intoId }), {
    refresh: ['/tickets'],
    onDone: ({ id }) => {
      onClose();
      open(id);
    },
  });

  if (target) {
    const customersDiffer =
      ticket.customerId && target.customerId && ticket.customerId !== target.customerId;
    const warning = customersDiffer
      ? `\n\n${t('mergeOtherCustomer', { name: target.customerName })}`
      : '';
    return (
      <Confirm
        kind="primary"
        title={t('mergeConfirm', { from: ticket.number, into: target.number })}
        message={t('mergeHint') + warning}
        action={t('mergeAction')}
        busy={merge.busy}
        onConfirm={() => merge.run(target.id)}
        onClose={() => setTarget(undefined)}
      />
    );
  }
  const others = list.items?.filter(({ id }) => id !== ticket.id);
  return (
    <Sheet title={t(how)} onClose={onClose}>
      <SearchField label={t('searchTickets')} value={search} onChange={setSearch} />
      {others?.map((other) => (
        <TicketRow
          key={other.id}
          ticket={other}
          onPress={() => (how === 'merge' ? setTarget(other) : link.run(other.id))}
        />
      )) ?? <Pending query={list} />}
      {others?.length === 0 && <Empty title={common('noMatches')} />}
    </Sheet>
  );
}

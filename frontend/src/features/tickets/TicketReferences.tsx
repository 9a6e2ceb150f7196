import type {
  SimilarTickets,
  SimilarTicketsQuery,
  TicketReference,
} from '@contact-center/contract/tickets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '@/api/queries';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/theme';
import { useT } from './i18n';
import { StatusChip } from './TicketChips';

interface ReferenceProps {
  ticket: TicketReference;
  /** In place of the number. */
  caption?: string;
  action?: ReactNode;
}

export function Reference({ ticket, caption = `#${ticket.number}`, action }: ReferenceProps) {
  return (
    <Row gap="none">
      <Touchable
        role="link"
        onPress={() => router.push(`/tickets/${ticket.id}`)}
        style={{ flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' }}
      >
        <Row>
          <Column grow gap="none">
            <Text variant="label" numberOfLines={2}>
              {ticket.title}
            </Text>
            <Text variant="small">{caption}</Text>
          </Column>
          <StatusChip status={ticket.status} />
        </Row>
      </Touchable>
      {action}
    </Row>
  );
}

export function Similar({ query }: { query: SimilarTicketsQuery }) {
  const t = useT();
  const path = query.title.trim() ? '/tickets/similar' : null;
  const { data } = useRecord<SimilarTickets>(path, query, { cache: false });
  const groups = [
    { title: t('duplicates'), tickets: data?.duplicates },
    { title: t('similarResolved'), tickets: data?.resolved },
  ];
  return groups.map(({ title, tickets }) =>
    tickets?.length ? (
      <Column key={title} gap="xs">
        <Text variant="overline">{title}</Text>
        {tickets.map((ticket) => (
          <Reference key={ticket.id} ticket={ticket} />
        ))}
      </Column>
    ) : null,
  );
}

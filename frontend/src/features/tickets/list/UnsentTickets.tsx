import type { NewTicket } from '@contact-center/contract/tickets';
import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { useCommonT } from '@/i18n/common';
import { useOutboxItems } from '@/sync/app-outbox';
import { SendState } from '@/sync/SendState';
import { space } from '@/theme';
import { NEW_TICKET } from '../ticket-writes';

export function UnsentTickets() {
  const common = useCommonT();
  const items = useOutboxItems<NewTicket>(NEW_TICKET);
  if (items.length === 0) return null;
  return (
    <Column gap="sm" style={{ paddingBottom: space.sm }}>
      {items.map((item) => (
        <RowCard key={item.id} title={item.payload.title} subtitle={item.payload.description}>
          <SendState item={item} />
          {item.state === 'failed' && (
            <Button
              label={common('edit')}
              onPress={() => router.push(`/tickets/new?unsent=${item.id}`)}
            />
          )}
        </RowCard>
      ))}
    </Column>
  );
}

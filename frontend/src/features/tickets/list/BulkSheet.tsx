import {
  BulkTicketChanges,
  type BulkTicketResult,
  type Ticket,
} from '@contact-center/contract/tickets';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { Button } from '@/components/Button';
import { FormSheet, ListField, SelectField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { refusalText } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useTicketOptions } from '../options';

interface BulkSheetProps {
  tickets: Ticket[];
  onClose: () => void;
  onDone: () => void;
}

export function BulkSheet({ tickets, onClose, onDone }: BulkSheetProps) {
  const t = useT();
  const common = useCommonT();
  const options = useTicketOptions();
  const [results, setResults] = useState<BulkTicketResult[]>();
  const form = useForm(BulkTicketChanges, { ids: tickets.map(({ id }) => id) }, async (values) => {
    setResults((await api.post<{ results: BulkTicketResult[] }>('/tickets/bulk', values)).results);
    void refresh('/tickets');
  });

  if (results) {
    const count = results.filter(({ error }) => !error).length;
    const refusedFirst = [...results].sort((a, b) => Number(!a.error) - Number(!b.error));
    return (
      <Sheet
        title={t('bulkDone', { count })}
        onClose={onDone}
        footer={<Button kind="primary" label={common('done')} onPress={onDone} />}
      >
        {refusedFirst.map(({ id, error }) => {
          const ticket = tickets.find((ticket) => ticket.id === id);
          return (
            <Column key={id} gap="none">
              <Text numberOfLines={1}>{`#${ticket?.number} ${ticket?.title}`}</Text>
              <Text variant="small" tone={error ? 'danger' : 'success'}>
                {error ? refusalText(error) : t('changed')}
              </Text>
            </Column>
          );
        })}
      </Sheet>
    );
  }
  return (
    <FormSheet form={form} title={t('selected', { count: tickets.length })} onClose={onClose}>
      <SelectField
        form={form}
        name="assigneeId"
        label={t('assigneeId')}
        options={options.colleagues}
      />
      <SelectField form={form} name="status" label={t('status')} options={options.statuses} />
      <SelectField form={form} name="priority" label={t('priority')} options={options.priorities} />
      <ListField form={form} name="addTags" label={t('addTags')} kind="literal" />
      <ListField form={form} name="removeTags" label={t('removeTags')} kind="literal" />
    </FormSheet>
  );
}

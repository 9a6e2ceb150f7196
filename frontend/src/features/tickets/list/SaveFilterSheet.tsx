import { NewSavedTicketFilter } from '@contact-center/contract/ticket-views';
import type { SavedTicketFilter, TicketFilter } from '@contact-center/contract/ticket-views';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { FormSheet, TextField, ToggleField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useT } from '../i18n';
import { useQueue, WHOLE_QUEUE } from './queue-state';

export function SaveFilterSheet({
  filter,
  onClose,
}: {
  filter: TicketFilter;
  onClose: () => void;
}) {
  const t = useT();
  const form = useForm(
    NewSavedTicketFilter,
    { name: '', shared: false, filter },
    async (values) => {
      const { id } = await api.post<SavedTicketFilter>('/ticket-filters', values);
      await refresh('/ticket-filters', '/tickets/counts');
      useQueue.setState({ ...WHOLE_QUEUE, tab: id });
      onClose();
    },
  );
  return (
    <FormSheet form={form} title={t('saveFilter')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoFocus />
      <ToggleField form={form} name="shared" label={t('shareFilter')} />
    </FormSheet>
  );
}

import { Transfer } from '@contact-center/contract/conversation-actions';
import { api } from '@/api/client';
import { asOptions, useDepartments, useEmployees } from '@/api/directory';
import { showDone } from '@/api/errors';
import { FormSheet, SelectField, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useConversationSync } from '@/sync/useLiveSync';
import { useT } from '../i18n';
import { letRepliesGo } from './useConversationWrite';

interface TransferSheetProps {
  title: string;
  conversationIds: string[];
  onDone?: () => void;
  onClose: () => void;
}

export default function TransferSheet({
  title,
  conversationIds,
  onDone,
  onClose,
}: TransferSheetProps) {
  const t = useT();
  const sync = useConversationSync();
  const people = useEmployees()
    .filter(({ active, imEnabled }) => active && imEnabled)
    .map(({ id, name, agentStatus }) => ({
      value: id,
      label: `${name} (${t(`status_${agentStatus}`)})`,
    }));
  const form = useForm(Transfer, { assigneeId: '', departmentId: '', note: '' }, async (values) => {
    await letRepliesGo(conversationIds);
    await (conversationIds.length === 1
      ? api.post(`/conversations/${conversationIds[0]}/transfer`, values)
      : api.post('/conversations/transfer', { ...values, conversationIds }));
    // Refetched rather than taken from the answer, as they may have left this person's sight.
    void sync.catchUp();
    showDone(t('transferred'));
    onClose();
    onDone?.();
  });
  return (
    <FormSheet form={form} title={title} submitLabel={title} onClose={onClose}>
      <SelectField
        form={form}
        name="assigneeId"
        label={t('person')}
        options={[{ value: '', label: t('anyone') }, ...people]}
      />
      <SelectField
        form={form}
        name="departmentId"
        label={t('department')}
        options={[{ value: '', label: t('sameDepartment') }, ...asOptions(useDepartments())]}
      />
      <TextField form={form} name="note" multiline label={t('transferNote')} />
    </FormSheet>
  );
}

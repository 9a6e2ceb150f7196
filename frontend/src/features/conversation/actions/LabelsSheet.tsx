import { ConversationDetails } from '@contact-center/contract/conversation-actions';
import { CONVERSATION_PRIORITIES, type Conversation } from '@contact-center/contract/conversations';
import { api } from '@/api/client';
import { refresh, useList } from '@/api/queries';
import { ToggleChip } from '@/components/Chip';
import { FormSheet, ListField, SelectField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Row } from '@/components/Layout';
import { useInboxT } from '@/features/inbox/i18n';
import { useConversationSync } from '@/sync/useLiveSync';
import { useT } from '../i18n';

const LABELS = '/conversations/labels';

export function LabelsSheet({
  conversation,
  onClose,
}: {
  conversation: Conversation;
  onClose: () => void;
}) {
  const t = useT();
  const inboxT = useInboxT();
  const sync = useConversationSync();
  const known = useList<string>(LABELS).items ?? [];
  const { id, labels, priority } = conversation;
  const form = useForm(ConversationDetails, { labels, priority }, async (values) => {
    sync.receiveConversation(await api.patch<Conversation>(`/conversations/${id}`, values));
    void refresh(LABELS);
    onClose();
  });
  const chosen = form.watch('labels') ?? [];
  const toggle = (label: string) =>
    form.setValue(
      'labels',
      chosen.includes(label) ? chosen.filter((other) => other !== label) : [...chosen, label],
      { shouldDirty: true },
    );
  return (
    <FormSheet form={form} title={t('labelsAndPriority')} onClose={onClose}>
      <SelectField
        form={form}
        name="priority"
        label={t('priority')}
        options={CONVERSATION_PRIORITIES.map((value) => ({ value, label: inboxT(value) }))}
      />
      <ListField form={form} name="labels" kind="literal" label={t('labels')} />
      <Row wrap>
        {known.map((label) => (
          <ToggleChip
            key={label}
            label={label}
            selected={chosen.includes(label)}
            onPress={() => toggle(label)}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

import { LeadSettings } from '@contact-center/contract/leads';
import { api } from '@/api/client';
import { setRecord, useRecord } from '@/api/queries';
import { FormSheet, ListField, ToggleField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { Pending } from '@/components/States';
import { useT } from './i18n';

const PATH = '/leads/settings';

function SettingsForm({ settings, onClose }: { settings: LeadSettings; onClose: () => void }) {
  const t = useT();
  const form = useForm(LeadSettings, settings, async (values) => {
    setRecord(PATH, await api.put<LeadSettings>(PATH, values));
    onClose();
  });
  return (
    <FormSheet form={form} title={t('settings')} onClose={onClose}>
      <ListField
        form={form}
        name="sources"
        multiline
        label={t('sources')}
        hint={t('sourcesHint')}
      />
      <ToggleField
        form={form}
        name="autoAssign"
        label={t('autoAssign')}
        hint={t('autoAssignHint')}
      />
    </FormSheet>
  );
}

export function LeadSettingsSheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const record = useRecord<LeadSettings>(PATH, undefined, { cache: false });
  if (record.data) return <SettingsForm settings={record.data} onClose={onClose} />;
  return (
    <Sheet title={t('settings')} onClose={onClose}>
      <Pending query={record} />
    </Sheet>
  );
}

import {
  CHOSEN_STAGES,
  NewLead,
  type Lead,
  type LeadSettings,
} from '@contact-center/contract/leads';
import { api } from '@/api/client';
import { refresh, setRecord, useRecord } from '@/api/queries';
import { FormSheet, SelectField } from '@/components/form/Fields';
import { editedFields, useForm } from '@/components/form/useForm';
import { contactDefaults, ContactFields } from '@/features/customers/ContactParts';
import { useT } from './i18n';

export function LeadEditor({ lead, onClose }: { lead?: Lead; onClose: () => void }) {
  const t = useT();
  const { source = '', stage = 'new' } = lead ?? {};
  const known = useRecord<LeadSettings>('/leads/settings').data?.sources ?? [];
  const defaults = {
    ...contactDefaults(lead),
    source,
    stage: stage === 'converted' ? undefined : stage,
  };
  const form = useForm(NewLead, defaults, async (values, opened) => {
    const saved = await (lead
      ? api.patch<Lead>(`/leads/${lead.id}`, editedFields(values, opened))
      : api.post<Lead>('/leads', values));
    setRecord(`/leads/${saved.id}`, saved);
    void refresh('/leads');
    onClose();
  });
  const sources = [...new Set(['', ...known, source])].map((value) => ({
    value,
    label: value || t('noSource'),
  }));
  const stages = CHOSEN_STAGES.map((value) => ({ value, label: t(value) }));
  return (
    <FormSheet form={form} title={t(lead ? 'editLead' : 'addLead')} onClose={onClose}>
      <ContactFields form={form} />
      <SelectField form={form} name="source" label={t('source')} options={sources} />
      {stage !== 'converted' && (
        <SelectField form={form} name="stage" label={t('stage')} options={stages} />
      )}
    </FormSheet>
  );
}

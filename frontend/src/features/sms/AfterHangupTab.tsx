import { HANGUP_TRIGGERS, HangupSmsChanges } from '@contact-center/contract/sms';
import type { HangupSmsConfig, SmsTemplate } from '@contact-center/contract/sms';
import { api } from '@/api/client';
import { showDone } from '@/api/errors';
import { setRecord, useRecord, useWholeList } from '@/api/queries';
import { SelectField, TextField, ToggleField } from '@/components/form/Fields';
import { SaveSettings } from '@/components/form/SaveSettings';
import { useForm } from '@/components/form/useForm';
import { Card } from '@/components/Layout';
import { Pending } from '@/components/States';
import { commonT } from '@/i18n/common';
import { useT } from './i18n';
import { ScrollingTab, SimulatedNotice } from './parts';

const PATH = '/sms/after-hangup';

function AfterHangupForm({ config }: { config: HangupSmsConfig }) {
  const t = useT();
  const templates = useWholeList<SmsTemplate>('/sms/templates').items ?? [];
  const approved = templates.filter((template) => template.approved);
  const form = useForm(HangupSmsChanges, config, async (values) => {
    setRecord(PATH, await api.patch<HangupSmsConfig>(PATH, values));
    showDone(commonT('saved'));
  });
  return (
    <Card gap="lg">
      <ToggleField form={form} name="enabled" label={t('hangupEnabled')} hint={t('hangupHint')} />
      <SelectField
        form={form}
        name="templateId"
        label={t('template')}
        hint={t('onlyApproved')}
        options={[
          { value: null, label: commonT('none') },
          ...approved.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <SelectField
        form={form}
        name="trigger"
        label={t('trigger')}
        options={HANGUP_TRIGGERS.map((value) => ({ value, label: t(value) }))}
      />
      <TextField
        form={form}
        name="dailyCap"
        kind="number"
        label={t('dailyCap')}
        hint={t('dailyCapHint')}
      />
      <SaveSettings form={form} name="after-hangup" />
    </Card>
  );
}

export function AfterHangupTab() {
  const config = useRecord<HangupSmsConfig>(PATH, undefined, { cache: false });
  return (
    <ScrollingTab>
      <SimulatedNotice />
      {config.data ? <AfterHangupForm config={config.data} /> : <Pending query={config} />}
    </ScrollingTab>
  );
}

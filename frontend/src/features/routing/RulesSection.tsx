import { RoutingRules, type RoutingSettings } from '@contact-center/contract/routing';
import { useState } from 'react';
import { FormSheet, TextField, ToggleField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Divider } from '@/components/Layout';
import { formatDuration } from '@/i18n/time';
import { useT } from './i18n';
import { Line, saveRouting, SettingsSection } from './SettingsSection';

const LIMITS = ['silentMinutes', 'longWaitMinutes', 'botIdleMinutes'] as const;
const MESSAGES = ['tellPosition', 'askRating', 'awayReply'] as const;

function RulesSheet({ settings, onClose }: { settings: RoutingSettings; onClose: () => void }) {
  const t = useT();
  const { departmentId } = settings;
  const form = useForm(RoutingRules, settings.rules, (rules) =>
    saveRouting({ departmentId, rules }).then(onClose),
  );
  const number = { form, kind: 'number' } as const;
  return (
    <FormSheet form={form} title={t('rules')} onClose={onClose}>
      <ToggleField
        form={form}
        name="autoAssign"
        label={t('autoAssign')}
        hint={t('autoAssignHint')}
      />
      <TextField {...number} name="capacity" label={t('capacity')} />
      <TextField
        {...number}
        name="goneMinutes"
        label={t('inMinutes', { label: t('goneMinutes') })}
        hint={t('goneHint')}
      />
      {LIMITS.map((name) => (
        <TextField
          key={name}
          {...number}
          name={name}
          label={t('inMinutes', { label: t(name) })}
          placeholder={t('never')}
        />
      ))}
      <Divider />
      <ToggleField
        form={form}
        name="tellPosition"
        label={t('tellPosition')}
        hint={t('tellPositionHint')}
      />
      <ToggleField form={form} name="askRating" label={t('askRating')} />
      <ToggleField form={form} name="awayReply" label={t('awayReply')} />
      <TextField
        form={form}
        name="awayText"
        label={t('awayText')}
        hint={t('awayTextHint')}
        multiline
      />
    </FormSheet>
  );
}

export function RulesSection({ settings }: { settings: RoutingSettings }) {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const { departmentId, ownRules, rules } = settings;
  const minutes = (count?: number | null) => (count ? formatDuration(count * 60_000) : t('never'));
  return (
    <SettingsSection
      part="rules"
      departmentId={departmentId}
      isOwn={ownRules}
      onEdit={() => setEditing(true)}
    >
      <Line label={t('autoAssign')} value={t(rules.autoAssign ? 'on' : 'off')} />
      {rules.autoAssign && <Line label={t('capacity')} value={String(rules.capacity)} />}
      {(['goneMinutes', ...LIMITS] as const).map((name) => (
        <Line key={name} label={t(name)} value={minutes(rules[name])} />
      ))}
      <Divider />
      {MESSAGES.map((name) => (
        <Line key={name} label={t(name)} value={t(rules[name] ? 'on' : 'off')} />
      ))}
      {isEditing && <RulesSheet settings={settings} onClose={() => setEditing(false)} />}
    </SettingsSection>
  );
}

import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { Channel } from '@contact-center/contract/channels';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/api/client';
import { useChannelName } from '@/components/ChannelIcon';
import {
  FormSheet,
  ListField,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/form/Fields';
import { useForm, type Form } from '@/components/form/useForm';
import { Divider, Section } from '@/components/Layout';
import { afterSaving } from './channel-data';
import { useT, useWording } from './i18n';
import {
  DIGITS,
  isShown,
  removalOf,
  settingsInput,
  toSave,
  type Setting,
  type SettingValues,
} from './settings-input';
import { Steps } from './Steps';

interface SettingFieldProps {
  form: Form<SettingValues>;
  setting: Setting;
  /** Whether it is a secret that the server holds. */
  isSaved: boolean;
}

function keyboardFor({ schema, secret }: Setting) {
  if (secret) return 'secret';
  if (schema.type === 'integer' || schema.pattern === DIGITS.pattern.source) return 'number';
  return schema.format === 'email' ? 'email' : schema.format === 'uri' ? 'url' : 'literal';
}

function SettingField({ form, setting, isSaved }: SettingFieldProps) {
  const t = useT();
  const word = useWording();
  const { name, schema, choices, when } = setting;
  const label = word(setting.label);
  const field = { form, name, label, hint: setting.hint && word(setting.hint) };
  if (schema.type === 'boolean') return <ToggleField {...field} />;
  if (schema.type === 'array') return <ListField {...field} multiline kind="literal" />;
  if (schema.enum) {
    const options = schema.enum.map((value) => {
      const wording = choices?.[value];
      return { value, label: wording ? word(wording) : String(value) };
    });
    return <SelectField {...field} options={options} />;
  }
  return (
    <>
      <TextField
        {...field}
        label={schema.optional && !when ? t('optional', { label }) : label}
        kind={keyboardFor(setting)}
        placeholder={isSaved ? t('keepSecret') : undefined}
      />
      {isSaved && schema.nullable && (
        <ToggleField form={form} name={removalOf(name)} label={t('removeSecret', { label })} />
      )}
    </>
  );
}

interface ChannelFormProps {
  guide: ChannelTypeGuide;
  /** Left out for a new one. */
  channel?: Channel;
  onClose: () => void;
}

/** The form of every type, drawn from what its adapter declares. */
export function ChannelForm({ guide, channel, onClose }: ChannelFormProps) {
  const t = useT();
  const typeName = useChannelName()(guide.type);
  const { type, settings, before } = guide;
  const hasSecrets = channel !== undefined && !channel.simulated;
  const input = useMemo(() => settingsInput(settings, hasSecrets), [settings, hasSecrets]);
  const stored = (channel?.settings ?? {}) as SettingValues;
  const defaults = Object.fromEntries(
    settings.map(({ name, initial }) => [name, stored[name] ?? initial]),
  );

  const form = useForm(input, { ...defaults, name: channel?.name ?? typeName }, async (values) => {
    const body = { ...toSave(settings, values, stored), name: values.name };
    const saved = await (channel
      ? api.patch<Channel>(`/channels/${channel.id}`, { ...body, simulated: false })
      : api.post<Channel>('/channels', { ...body, type }));
    await afterSaving(saved);
    onClose();
    if (!channel) router.push(`/channels/${saved.id}`);
  });
  const values = useWatch({ control: form.control });

  return (
    <FormSheet
      form={form}
      title={hasSecrets ? t('editSettings') : t('connectType', { type: typeName })}
      submitLabel={hasSecrets ? undefined : t('connect')}
      onClose={onClose}
    >
      {!hasSecrets && before.length > 0 && (
        <>
          <Section title={t('before')}>
            <Steps steps={before} />
          </Section>
          <Divider />
        </>
      )}
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      {settings
        .filter((setting) => isShown(setting, values))
        .map((setting) => (
          <SettingField
            key={setting.name}
            {...{ form, setting }}
            isSaved={channel?.savedSecrets.includes(setting.name) ?? false}
          />
        ))}
    </FormSheet>
  );
}

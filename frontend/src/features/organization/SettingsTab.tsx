import { OrganizationChanges } from '@contact-center/contract/organization';
import { api } from '@/api/client';
import { showDone } from '@/api/errors';
import { refresh } from '@/api/queries';
import { useMe } from '@/api/session';
import { SelectField, TextField, ToggleField } from '@/components/form/Fields';
import { SaveSettings } from '@/components/form/SaveSettings';
import { editedFields, useForm } from '@/components/form/useForm';
import { Card, Fact } from '@/components/Layout';
import { useLanguage } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { countryOptions, timeZoneOptions } from '@/i18n/places';
import { useT } from './i18n';

export function SettingsTab() {
  const t = useT();
  const common = useCommonT();
  const countries = countryOptions(useLanguage());
  const { code, name, country, timeZone, imEnabled, voiceEnabled } = useMe().organization;
  const current = { name, country, timeZone, imEnabled, voiceEnabled };
  const form = useForm(OrganizationChanges, current, async (values, opened) => {
    await api.patch('/organization', editedFields(values, opened));
    await refresh('/me');
    showDone(common('saved'));
  });
  return (
    <Card gap="lg">
      <Fact label={t('companyCode')}>{code}</Fact>
      <TextField form={form} name="name" label={t('companyName')} />
      <SelectField
        form={form}
        name="country"
        label={t('country')}
        hint={t('countryHint')}
        options={countries}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('timeZone')}
        options={timeZoneOptions(timeZone)}
      />
      <ToggleField form={form} name="imEnabled" label={t('imForAll')} hint={t('imHint')} />
      <ToggleField form={form} name="voiceEnabled" label={t('voiceForAll')} />
      <SaveSettings form={form} name="organization" />
    </Card>
  );
}

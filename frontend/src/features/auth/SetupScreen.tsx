import { SetupInput, type SignedIn } from '@contact-center/contract/auth';
import { getLocales } from 'expo-localization';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api } from '@/api/client';
import { beginSession } from '@/api/session';
import { SelectField, Submit, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useLanguage } from '@/i18n';
import { countryOptions, deviceTimeZone, timeZoneOptions } from '@/i18n/places';
import { AuthCard } from './AuthCard';
import { useT } from './i18n';

export function SetupScreen() {
  const t = useT();
  const language = useLanguage();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [isDone, setDone] = useState(false);
  const defaults = {
    setupToken: token,
    country: getLocales()[0]?.regionCode ?? undefined,
    timeZone: deviceTimeZone(),
  };
  const form = useForm(SetupInput, defaults, async (input) => {
    await beginSession(await api.post<SignedIn>('/setup', input));
    setDone(true);
  });
  if (isDone || !token) return <Redirect href="/" />;
  return (
    <AuthCard title={t('setup')} hint={t('setupHint')}>
      <TextField form={form} name="name" label={t('companyName')} />
      <TextField
        form={form}
        name="code"
        label={t('companyCode')}
        hint={t('companyCodeHint')}
        kind="literal"
      />
      <SelectField
        form={form}
        name="country"
        label={t('country')}
        options={countryOptions(language)}
      />
      <SelectField form={form} name="timeZone" label={t('timeZone')} options={timeZoneOptions()} />
      <TextField form={form} name="adminName" label={t('yourName')} autoComplete="name" />
      <TextField form={form} name="adminEmail" label={t('yourEmail')} kind="email" />
      <Submit form={form} label={t('create')} />
    </AuthCard>
  );
}

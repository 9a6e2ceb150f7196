import { CallSettings, type Line } from '@contact-center/contract/calls';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useRecord } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormSheet, MultiSelectField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { countryOptions } from '@/i18n/places';
import { useT } from './i18n';
import { LineSheet } from './lines/LineSheet';
import { useLines } from './lines/useLines';

export function LineList() {
  const t = useT();
  const common = useCommonT();
  const { country } = useMe().organization;
  const lines = useLines();
  const { data: settings } = useRecord<CallSettings>('/call-settings');
  const [open, setOpen] = useState<Line | 'new' | 'countries'>();
  const countries = countryOptions(useLanguage());
  const nameOf = (code: string) => countries.find(({ value }) => value === code)?.label ?? code;
  const close = () => setOpen(undefined);
  const stateOf = (line: Line) =>
    !line.active ? (
      <Chip label={t('inactive')} />
    ) : (
      line.simulated && <Chip tone="attention" label={common('simulated')} />
    );
  return (
    <Section
      title={t('lines')}
      action={<Button icon={Plus} label={t('addLine')} onPress={() => setOpen('new')} />}
    >
      {!lines.items && <Pending query={lines} />}
      {lines.items?.length === 0 && <Text tone="muted">{t('noLines')}</Text>}
      {lines.items?.map((line) => (
        <RowCard
          key={line.id}
          title={line.label}
          subtitle={[line.number, line.region].filter(Boolean).join(' · ')}
          trailing={stateOf(line)}
          onPress={() => setOpen(line)}
        />
      ))}
      {settings && (
        <RowCard
          title={t('countries')}
          subtitle={[country, ...settings.dialCountries].map(nameOf).join(' · ')}
          onPress={() => setOpen('countries')}
        />
      )}
      {open === 'countries'
        ? settings && <CountriesSheet settings={settings} onClose={close} />
        : open && <LineSheet line={open === 'new' ? undefined : open} onClose={close} />}
    </Section>
  );
}

function CountriesSheet({ settings, onClose }: { settings: CallSettings; onClose: () => void }) {
  const t = useT();
  const { country } = useMe().organization;
  const options = countryOptions(useLanguage());
  const home = options.find(({ value }) => value === country);
  const form = useForm(CallSettings, settings, async (values) => {
    await api.put('/call-settings', values);
    await refresh('/call-settings');
    onClose();
  });
  return (
    <FormSheet form={form} title={t('countries')} onClose={onClose}>
      <MultiSelectField
        form={form}
        name="dialCountries"
        label={t('countriesHint', { country: home?.label ?? country })}
        options={options.filter((option) => option !== home)}
      />
    </FormSheet>
  );
}

import type { Page } from '@contact-center/contract/api';
import type { TicketField } from '@contact-center/contract/ticket-fields';
import { TicketSettingsChanges } from '@contact-center/contract/ticket-sla';
import type { SlaPolicy, TicketSettings } from '@contact-center/contract/ticket-sla';
import { useState } from 'react';
import { api } from '@/api/client';
import { useDepartments } from '@/api/directory';
import { showDone } from '@/api/errors';
import { setRecord, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField, ToggleField } from '@/components/form/Fields';
import { SaveSettings } from '@/components/form/SaveSettings';
import { useForm } from '@/components/form/useForm';
import { Card, Row, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { RoleGate, Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { formatDuration } from '@/i18n/time';
import { useT } from '../i18n';
import { useTicketFields } from '../ticket-data';
import { FieldSheet, PolicySheet } from './SettingSheets';

function Policies() {
  const t = useT();
  const departments = useDepartments();
  const query = useRecord<Page<SlaPolicy>>('/sla-policies');
  const [edited, setEdited] = useState<Partial<SlaPolicy>>();
  const target = (clock: 'firstResponse' | 'resolution', minutes: number | null) =>
    minutes !== null && <Chip label={`${t(clock)} ${formatDuration(minutes * 60_000)}`} />;
  const scopeOf = ({ departmentId, priority }: SlaPolicy) =>
    [
      `${t('departmentId')}: ${departments.find(({ id }) => id === departmentId)?.name ?? t('any')}`,
      `${t('priority')}: ${t(priority ?? 'any')}`,
    ].join(' · ');
  return (
    <Section
      title={t('policies')}
      hint={t('policiesHint')}
      action={<Button label={t('addPolicy')} onPress={() => setEdited({})} />}
    >
      {query.data?.items.map((policy) => (
        <RowCard
          key={policy.id}
          title={policy.name}
          subtitle={scopeOf(policy)}
          onPress={() => setEdited(policy)}
        >
          <Row wrap gap="xs">
            {target('firstResponse', policy.firstResponseMinutes)}
            {target('resolution', policy.resolutionMinutes)}
            {policy.aroundTheClock && <Chip label={t('aroundTheClock')} />}
          </Row>
        </RowCard>
      )) ?? <Pending query={query} />}
      {edited && <PolicySheet policy={edited} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}

function Fields() {
  const t = useT();
  const [edited, setEdited] = useState<Partial<TicketField>>();
  return (
    <Section
      title={t('fields')}
      hint={t('fieldsHint')}
      action={<Button label={t('addField')} onPress={() => setEdited({})} />}
    >
      {useTicketFields().map((field) => (
        <RowCard
          key={field.id}
          title={field.label}
          subtitle={[t(field.type), field.choices.join(', ')].filter(Boolean).join(' · ')}
          trailing={
            field.requiredToResolve && <Chip tone="attention" label={t('requiredToResolve')} />
          }
          onPress={() => setEdited(field)}
        />
      ))}
      {edited && <FieldSheet field={edited} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}

function GeneralForm({ settings }: { settings: TicketSettings }) {
  const t = useT();
  const common = useCommonT();
  const form = useForm(TicketSettingsChanges, settings, async (values) => {
    setRecord('/ticket-settings', await api.patch('/ticket-settings', values));
    showDone(common('saved'));
  });
  return (
    <Card>
      <TextField form={form} name="autoCloseDays" kind="number" label={t('autoCloseDays')} />
      <ToggleField form={form} name="acknowledge" label={t('acknowledge')} />
      <SaveSettings form={form} name="tickets" />
    </Card>
  );
}

function General() {
  const query = useRecord<TicketSettings>('/ticket-settings', undefined, { cache: false });
  return (
    <Section title={useT()('general')}>
      {query.data ? <GeneralForm settings={query.data} /> : <Pending query={query} />}
    </Section>
  );
}

export function TicketSettingsScreen() {
  return (
    <Screen title={useT()('settings')} back="/tickets">
      <RoleGate atLeast="admin">
        <Policies />
        <Fields />
        <General />
      </RoleGate>
    </Screen>
  );
}

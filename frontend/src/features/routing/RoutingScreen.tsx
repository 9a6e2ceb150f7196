import type { RoutingSettings } from '@contact-center/contract/routing';
import { useState } from 'react';
import { api } from '@/api/client';
import { asOptions, useChannels, useDepartments } from '@/api/directory';
import { useAction, useRecord } from '@/api/queries';
import { Select } from '@/components/form/Select';
import { Card, Section } from '@/components/Layout';
import { RoleGate, Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { HoursSection } from './HoursSection';
import { useT } from './i18n';
import { RulesSection } from './RulesSection';

function ChannelRoutes() {
  const t = useT();
  const channels = useChannels().filter(({ type }) => type !== 'voice');
  const options = [{ value: null, label: t('anyDepartment') }, ...asOptions(useDepartments())];
  const route = useAction(
    ({ id, departmentId }: { id: string; departmentId: string | null }) =>
      api.patch(`/channels/${id}`, { departmentId }),
    { refresh: ['/channels'], done: useCommonT()('saved') },
  );
  return (
    <Section title={t('channels')} hint={t('channelsHint')}>
      <Card>
        {channels.map(({ id, name, departmentId }) => (
          <Select
            key={id}
            label={name}
            options={options}
            value={departmentId}
            onChange={(chosen) => route.run({ id, departmentId: chosen })}
          />
        ))}
      </Card>
    </Section>
  );
}

function Routing() {
  const t = useT();
  const departments = asOptions(useDepartments());
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const query = useRecord<RoutingSettings>('/routing', departmentId ? { departmentId } : undefined);
  return (
    <Screen title={t('title')} back="/me">
      {departments.length > 0 && (
        <Select
          label={t('settingsFor')}
          options={[{ value: null, label: t('organization') }, ...departments]}
          value={departmentId}
          onChange={setDepartmentId}
        />
      )}
      {query.data ? (
        <>
          <HoursSection settings={query.data} />
          <RulesSection settings={query.data} />
        </>
      ) : (
        <Pending query={query} />
      )}
      {departments.length > 0 && !departmentId && <ChannelRoutes />}
    </Screen>
  );
}

export function RoutingScreen() {
  return (
    <RoleGate atLeast="admin">
      <Routing />
    </RoleGate>
  );
}

import type { RoutingChanges } from '@contact-center/contract/routing';
import type { PropsWithChildren } from 'react';
import { api } from '@/api/client';
import { refresh, useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Card, Row, Section } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from './i18n';

export async function saveRouting(changes: RoutingChanges): Promise<void> {
  await api.patch('/routing', changes);
  await refresh('/routing');
}

export function Line({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="lg" justify="space-between" align="flex-start">
      <Text tone="muted">{label}</Text>
      <Text style={{ textAlign: 'right', flexShrink: 0, maxWidth: '65%' }}>{value}</Text>
    </Row>
  );
}

interface SettingsSectionProps {
  part: 'hours' | 'rules';
  departmentId: string | null;
  isOwn: boolean;
  onEdit: () => void;
}

/** Hours or rules, which a department either has of its own or takes from the level above. */
export function SettingsSection(props: PropsWithChildren<SettingsSectionProps>) {
  const { part, departmentId, isOwn, onEdit, children } = props;
  const t = useT();
  const follow = useAction(() => saveRouting({ departmentId, [part]: null }));
  return (
    <Section
      title={t(part)}
      hint={departmentId && !isOwn ? t('inherited') : undefined}
      action={<Button label={t(part === 'hours' ? 'editHours' : 'editRules')} onPress={onEdit} />}
    >
      <Card>
        {children}
        {departmentId && isOwn ? (
          <Button label={t('followAbove')} busy={follow.busy} onPress={follow.run} />
        ) : null}
      </Card>
    </Section>
  );
}

import type { AuditEntry } from '@contact-center/contract/audit';
import { useList } from '@/api/queries';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';

export function AuditTab() {
  const t = useT();
  return (
    <PagedList
      list={useList<AuditEntry>('/audit-log', undefined, { cache: false })}
      empty={<Empty title={t('nothingLogged')} />}
      renderItem={({ action, actorName, subject, detail, address, at }) => (
        <RowCard
          title={t(action, { name: actorName })}
          trailing={<Text variant="tiny">{formatTime(at)}</Text>}
        >
          {detail ? (
            <Text variant="small" tone="text">
              {detail}
            </Text>
          ) : null}
          <Text variant="small" selectable>
            {[subject, address].filter(Boolean).join(' · ')}
          </Text>
        </RowCard>
      )}
    />
  );
}

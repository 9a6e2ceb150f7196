import type { AuditEntry } from '@contact-center/contract/audit';
import { ROLES } from '@contact-center/contract/organization';
import { useList } from '@/api/queries';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { defineTexts } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { en } from './en';
import { readEntry } from './read-entry';
import { zh } from './zh';

const { useT } = defineTexts('audit', en, zh);

function AuditRow({ entry }: { entry: AuditEntry }) {
  const t = useT();
  const common = useCommonT();
  const { action, actorName, subject, address, at } = entry;
  const { what, id, name, fields } = readEntry(entry);
  const wordFor = (value: string) => {
    const role = ROLES.find((one) => one === value);
    if (role) return common(role);
    return value === 'true' || value === 'false' ? t(value) : value;
  };
  const set = fields.map(({ key, value }) => {
    if (!key) return t('otherSettings');
    return value ? t('setTo', { field: t(key), value: wordFor(value) }) : t(key);
  });
  const summary = [name, [...new Set(set)].join(t('separator'))].filter(Boolean).join(' · ');
  const trace = [address && t('from', { address }), !name && id && t('record', { id })];
  return (
    <RowCard
      title={t(action, { name: actorName, what: what ? t(what) : subject })}
      titleLines={2}
      trailing={<Text variant="tiny">{formatTime(at)}</Text>}
    >
      {summary ? (
        <Text variant="small" tone="text">
          {summary}
        </Text>
      ) : null}
      <Text variant="small" selectable>
        {trace.filter(Boolean).join(' · ')}
      </Text>
    </RowCard>
  );
}

export function AuditTab() {
  const t = useT();
  return (
    <PagedList
      list={useList<AuditEntry>('/audit-log', undefined, { cache: false })}
      empty={<Empty title={t('nothingLogged')} />}
      renderItem={(entry) => <AuditRow entry={entry} />}
    />
  );
}

import { LEAD_STAGES, STATS_DAYS, type LeadStats } from '@contact-center/contract/leads';
import { useState } from 'react';
import { useRecord } from '@/api/queries';
import { Bars } from '@/components/Bars';
import { Card, Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { useT } from './i18n';

const percent = (share: number | null) =>
  share === null ? '—' : `${Math.round(share * 1000) / 10}%`;

function Figures({ stats: { conversionRate, total, byStage, bySource } }: { stats: LeadStats }) {
  const t = useT();
  return (
    <>
      <Card gap="xs" role="group" aria-label={t('conversionRate')}>
        <Text variant="overline">{t('conversionRate')}</Text>
        <Text variant="name" style={{ fontSize: 36, lineHeight: 44 }}>
          {percent(conversionRate)}
        </Text>
        <Text variant="small">{t('rateOf', { converted: byStage.converted, total })}</Text>
      </Card>
      <Section title={t('byStage')}>
        <Card>
          <Bars
            full={total}
            bars={LEAD_STAGES.map((stage) => ({ label: t(stage), value: byStage[stage] }))}
          />
        </Card>
      </Section>
      <Section title={t('bySource')}>
        <Card>
          <Bars
            full={total}
            bars={bySource.map(({ source, count }) => ({
              label: source || t('noSource'),
              value: count,
            }))}
          />
        </Card>
      </Section>
    </>
  );
}

export function LeadStatsScreen() {
  const t = useT();
  const [days, setDays] = useState('30');
  const record = useRecord<LeadStats>('/leads/stats', { days });
  const periods = STATS_DAYS.map((days) => ({ value: String(days), label: t('days', { days }) }));
  return (
    <Screen title={t('stats')} back="/customers?tab=leads">
      <Tabs tabs={periods} value={days} onChange={setDays} />
      {record.data ? <Figures stats={record.data} /> : <Pending query={record} />}
    </Screen>
  );
}

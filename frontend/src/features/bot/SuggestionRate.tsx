import {
  SUGGESTION_OUTCOMES,
  SUGGESTION_SOURCES,
  type SuggestionStats,
} from '@contact-center/contract/suggestions';
import { useState } from 'react';
import { useRecord } from '@/api/queries';
import { Bars } from '@/components/Bars';
import { ToggleChip } from '@/components/Chip';
import { Card, Row, Section } from '@/components/Layout';
import { Empty, Pending } from '@/components/States';
import { useT as useSuggestionsT } from '@/features/suggestions/i18n';
import { useT } from './i18n';

export function SuggestionRate() {
  const t = useT();
  const sourceName = useSuggestionsT();
  const [days, setDays] = useState(30);
  const query = useRecord<SuggestionStats>('/suggestions/stats', { days });
  const stats = query.data;
  return (
    <>
      <Row>
        {[7, 30, 90].map((count) => (
          <ToggleChip
            key={count}
            label={t('days', { count })}
            selected={count === days}
            onPress={() => setDays(count)}
          />
        ))}
      </Row>
      {!stats ? (
        <Pending query={query} />
      ) : stats.rate === null ? (
        <Empty title={t('noRate')} hint={t('rateHint')} />
      ) : (
        <>
          <Section
            title={t('rate', { rate: `${Math.round(stats.rate * 100)}%` })}
            hint={t('rateHint')}
          >
            <Card>
              <Bars
                bars={SUGGESTION_OUTCOMES.map((outcome) => ({
                  label: t(outcome),
                  value: stats[outcome],
                }))}
              />
            </Card>
          </Section>
          <Section title={t('bySource')}>
            <Card>
              <Bars
                bars={SUGGESTION_SOURCES.map((source) => ({
                  label: sourceName(source),
                  value: stats.takenBySource[source],
                }))}
              />
            </Card>
          </Section>
        </>
      )}
    </>
  );
}

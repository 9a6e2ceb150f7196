import type { ImportCounts, RowProblem } from '@contact-center/contract/imports';
import type { PropsWithChildren } from 'react';
import { Chip } from '@/components/Chip';
import { Card, Column, Row, Section } from '@/components/Layout';
import { Text } from '@/components/Text';
import { refusalText } from '@/i18n';
import { useT } from './i18n';

export const OUTCOME_TONES = { added: 'success', duplicates: 'neutral', failed: 'danger' } as const;

export function Counts({ counts }: { counts: ImportCounts }) {
  const t = useT();
  return (
    <Row wrap>
      {(['added', 'duplicates', 'failed'] as const)
        .filter((outcome) => outcome === 'added' || counts[outcome] > 0)
        .map((outcome) => (
          <Chip
            key={outcome}
            tone={OUTCOME_TONES[outcome]}
            label={t(`${outcome}Count`, { count: counts[outcome] })}
          />
        ))}
    </Row>
  );
}

export function Problems({ problems, children }: PropsWithChildren<{ problems: RowProblem[] }>) {
  const t = useT();
  if (problems.length === 0) return null;
  return (
    <Section title={t('problems')}>
      {children}
      <Card>
        {problems.map((problem, index) => (
          <Column key={index} gap="none">
            <Text variant="label">
              {[t('row', { row: problem.row }), problem.column, problem.value]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="small" tone="danger">
              {refusalText(problem)}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

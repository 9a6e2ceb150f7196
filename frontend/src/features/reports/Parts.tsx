import type { Breakdown, ServiceFigures } from '@contact-center/contract/reports';
import moment from 'moment';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Bars } from '@/components/Bars';
import { Button } from '@/components/Button';
import { Card, Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space, useIsWide } from '@/theme';
import { ColumnChart } from './ColumnChart';
import { formatFigure, sum, type Figure } from './figures';
import { useT } from './i18n';

const MOST_DAY_COLUMNS = 45;
const FIRST_ROWS = 10;

export function Tiles({ tiles }: { tiles: { label: string; text: string }[] }) {
  return (
    <Row wrap align="stretch">
      {tiles.map(({ label, text }) => (
        <Card key={label} role="group" aria-label={label} gap="xs" style={styles.tile}>
          <Text variant="overline">{label}</Text>
          <Text variant="title" role="none" aria-level={undefined}>
            {text}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

/** Its children stand two abreast on a wide screen. */
export function Panels({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="md" align="stretch">
      {children}
    </Row>
  );
}

export function Panel({
  title,
  full,
  children,
}: PropsWithChildren<{ title: string; full?: boolean }>) {
  const isHalf = useIsWide() && !full;
  return (
    <Card role="group" aria-label={title} style={isHalf ? styles.half : styles.full}>
      <Text variant="heading">{title}</Text>
      {children}
    </Card>
  );
}

/** A long period is summed by week. */
export function DaysPanel(props: { series: string[]; days: { day: string; values: number[] }[] }) {
  const { series, days } = props;
  const t = useT();
  const step = days.length > MOST_DAY_COLUMNS ? 7 : 1;
  const short = (day?: string) => moment(day).format(moment.locale() === 'en' ? 'MMM D' : 'M月D日');
  const points = Array.from({ length: Math.ceil(days.length / step) }, (_, index) => {
    const span = days.slice(index * step, (index + 1) * step);
    return {
      label: [...new Set([span[0], span.at(-1)])].map((one) => short(one?.day)).join('–'),
      values: series.map((_, place) => sum(span.map(({ values }) => values[place] ?? 0))),
    };
  });
  return (
    <Panel title={t(step > 1 ? 'byWeek' : 'byDay')}>
      <ColumnChart series={series} points={points} />
    </Panel>
  );
}

export function RatingsPanel({ ratings }: { ratings: number[] }) {
  const t = useT();
  const bars = ratings.map((value, index) => ({ label: `${index + 1} ★`, value })).reverse();
  return (
    <Panel title={t('ratings')}>
      <Bars bars={sum(ratings) > 0 ? bars : []} />
    </Panel>
  );
}

interface BreakdownProps {
  title: string;
  unnamed: string;
  rows: Breakdown<ServiceFigures>;
  figures: Figure[];
}

/** A table on a wide screen; on a phone, each figure carries its own label. */
function BreakdownPanel({ title, unnamed, rows, figures }: BreakdownProps) {
  const t = useT();
  const isWide = useIsWide();
  const [showsAll, setShowsAll] = useState(false);
  const Line = isWide ? Row : Column;
  return (
    <Panel title={title} full>
      {(showsAll ? rows : rows.slice(0, FIRST_ROWS)).map((row, index) => (
        <Column key={row.id ?? ''} gap="sm">
          {index > 0 && <Divider />}
          <Line gap="xs" align={isWide ? 'flex-end' : 'stretch'}>
            <Text variant="name" style={isWide && styles.name}>
              {row.name ?? unnamed}
            </Text>
            <Row wrap gap="sm" grow={isWide}>
              {figures.map((figure) => (
                <Column key={figure} gap="none" style={isWide ? styles.cell : styles.fact}>
                  {(!isWide || index === 0) && (
                    <Text variant="tiny" tone="muted">
                      {t(figure)}
                    </Text>
                  )}
                  <Text>{formatFigure(row, figure)}</Text>
                </Column>
              ))}
            </Row>
          </Line>
        </Column>
      ))}
      {rows.length > FIRST_ROWS && !showsAll && (
        <Button label={t('showAll', { count: rows.length })} onPress={() => setShowsAll(true)} />
      )}
    </Panel>
  );
}

export function Breakdowns(props: {
  report: Record<'byAgent' | 'byDepartment', BreakdownProps['rows']>;
  figures: Figure[];
}) {
  const {
    report: { byAgent, byDepartment },
    figures,
  } = props;
  const t = useT();
  if (byAgent.length === 0) return null;
  return (
    <>
      <BreakdownPanel
        title={t('byAgent')}
        unnamed={t('noAgent')}
        rows={byAgent}
        figures={figures}
      />
      <BreakdownPanel
        title={t('byDepartment')}
        unnamed={t('noDepartment')}
        rows={byDepartment}
        figures={figures}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130, padding: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  full: { width: '100%' },
  name: { width: '25%' },
  cell: { flex: 1 },
  fact: { width: '30%' },
});

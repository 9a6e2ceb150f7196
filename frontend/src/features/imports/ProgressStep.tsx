import type { ImportProgress } from '@contact-center/contract/imports';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { refresh, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Notice, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { refusalText } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { useColors } from '@/theme';
import { ExportButton } from './ExportButton';
import { useT } from './i18n';
import { Counts, Problems } from './Outcome';

const POLL_MS = 600;

export function ProgressStep({ id, onDone }: { id: string; onDone: () => void }) {
  const t = useT();
  const common = useCommonT();
  const colors = useColors();
  const query = useRecord<ImportProgress>(`/imports/${id}`, undefined, { cache: false });
  const { data: progress, reload } = query;
  const isRunning = progress?.state === 'running';
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => void reload({ cancelRefetch: false }), POLL_MS);
    return () => clearInterval(timer);
  }, [isRunning, reload]);
  // The lists behind this screen are still mounted.
  useEffect(() => () => void refresh(), []);

  if (!progress) return <Pending query={query} />;
  const { added, duplicates, failed, totalRows: total, stoppedBy } = progress;
  const done = added + duplicates + failed;
  return (
    <>
      <Card>
        <Text variant="heading" aria-live="polite">
          {t(isRunning ? 'running' : stoppedBy ? 'stopped' : 'done')}
        </Text>
        {stoppedBy && <Notice tone="danger" text={refusalText(stoppedBy)} />}
        <View style={styles.bar}>
          <ProgressBar
            aria-label={t('running')}
            progress={done / total}
            color={colors.accent}
            style={styles.bar}
          />
        </View>
        <Text variant="small">{t('progress', { done, total })}</Text>
        <Counts counts={progress} />
        {isRunning ? (
          <Text variant="small">{t('runningHint')}</Text>
        ) : (
          <Button kind="primary" label={common('done')} onPress={onDone} />
        )}
      </Card>
      <Problems problems={progress.problems}>
        {!isRunning && (
          <ExportButton
            label={t('downloadFailed')}
            path={`/imports/${id}/failed-rows`}
            fileName="failed-rows.csv"
          />
        )}
      </Problems>
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });

import { View } from 'react-native';
import { useCommonT } from '@/i18n/common';
import { makeStyles } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Labelled horizontal bars. `text` replaces the number shown; `full` is a whole bar's value. */
export function Bars({
  bars,
  full,
}: {
  bars: { label: string; value: number; text?: string }[];
  full?: number;
}) {
  const t = useCommonT();
  const styles = useStyles();
  const largest = full ?? Math.max(...bars.map(({ value }) => value));
  if (bars.length === 0) return <Text variant="small">{t('noData')}</Text>;
  return (
    <Column>
      {bars.map(({ label, value, text }, index) => (
        <Column key={index} gap="xs">
          <Row>
            <Text variant="small" tone="text" grow>
              {label}
            </Text>
            <Text variant="label">{text ?? value.toLocaleString()}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * value) / (largest || 1)}%` }]} />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.fill },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));

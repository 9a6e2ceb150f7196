import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme';

export interface Point {
  label: string;
  /** One for each series. */
  values: number[];
}

const HEIGHT = 140;

/** One or two series. Touching or pointing at a column reads it out above the chart. */
export function ColumnChart({ series, points }: { series: string[]; points: Point[] }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState<string>();
  const largest = Math.max(1, ...points.flatMap(({ values }) => values));
  const shown =
    points.find(({ label }) => label === chosen) ??
    points.find(({ values }) => values.includes(largest)) ??
    points.at(-1);
  const fills = [styles.first, styles.second];
  const ticks = [...new Set([0, points.length >> 1, points.length - 1])];
  const spoken = points.map(({ label, values }) => `${label}: ${values.join(', ')}`).join('; ');
  return (
    <Column gap="sm">
      <Row wrap gap="md">
        <Text variant="label">{shown?.label}</Text>
        {series.map((name, index) => (
          <Row key={name} gap="xs">
            <View style={[styles.key, fills[index]]} />
            <Text variant="small">{`${name} ${shown?.values[index]?.toLocaleString() ?? ''}`}</Text>
          </Row>
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${series.join(', ')}. ${spoken}`}
        style={styles.plot}
      >
        {points.map((point) => (
          <Pressable
            key={point.label}
            accessible={false}
            tabIndex={-1}
            onPress={() => setChosen(point.label)}
            onHoverIn={() => setChosen(point.label)}
            style={[styles.slot, point === shown && styles.chosen]}
          >
            {point.values.map((value, index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  value > 0 && fills[index],
                  { height: Math.ceil((HEIGHT * value) / largest) },
                ]}
              />
            ))}
          </Pressable>
        ))}
      </View>
      <Row justify={ticks.length > 1 ? 'space-between' : 'center'}>
        {ticks.map((index) => (
          <Text key={index} variant="tiny" tone="muted">
            {points[index]?.label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  slot: {
    flex: 1,
    height: HEIGHT + 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 1,
  },
  chosen: { backgroundColor: colors.fill },
  bar: { flex: 1, maxWidth: 32, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  key: { width: 10, height: 10, borderRadius: 2 },
  first: { backgroundColor: colors.accent },
  second: { backgroundColor: colors.successFill, borderWidth: 1, borderColor: colors.success },
}));

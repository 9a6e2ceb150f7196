import { ScrollView } from 'react-native';
import { makeStyles, space, TOUCH_TARGET } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs within a screen. */
export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <Text variant="label" tone={tab.value === value ? 'text' : 'muted'}>
            {tab.label}
          </Text>
          {tab.count ? (
            <Text variant="tiny" style={styles.count}>
              {tab.count > 999 ? '999+' : tab.count}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.line },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  count: {
    backgroundColor: colors.selected,
    color: colors.text,
    borderRadius: 8,
    paddingHorizontal: 5,
    overflow: 'hidden',
  },
}));

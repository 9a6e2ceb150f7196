import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '@/theme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONES = {
  neutral: { fill: 'fill', ink: 'text' },
  attention: { fill: 'attentionFill', ink: 'attention' },
  danger: { fill: 'dangerFill', ink: 'danger' },
  success: { fill: 'successFill', ink: 'success' },
  bot: { fill: 'botFill', ink: 'bot' },
} as const;
export type Tone = keyof typeof TONES;

/** A state or a tag, in words. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon icon={icon} size={12} tone={ink} />}
      <Text variant="tiny" tone={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

interface ToggleChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconShape;
}

/** A filter or a choice that is on or off. */
export function ToggleChip({ label, selected, onPress, icon }: ToggleChipProps) {
  const colors = useColors();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable role="checkbox" aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.toggle, { backgroundColor: selected ? colors.accent : colors.fill }]}>
        {icon && <Icon icon={icon} size={16} tone={ink} />}
        <Text variant="label" tone={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A count that asks for attention; nothing at zero. */
export function Badge({ count, label }: { count: number; label?: string }) {
  const colors = useColors();
  if (count <= 0) return null;
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.danger }]}
      {...(label && { role: 'img', 'aria-label': label })}
    >
      <Text variant="tiny" tone="surface">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const inline = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  flexShrink: 1,
} as const;
const styles = StyleSheet.create({
  chip: {
    ...inline,
    borderRadius: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', maxWidth: '100%' },
  toggle: { ...inline, borderRadius: radius.control, paddingHorizontal: space.md, minHeight: 36 },
  badge: {
    minWidth: 18,
    borderRadius: 9,
    paddingHorizontal: 5,
    paddingVertical: 1.5,
    alignItems: 'center',
  },
});

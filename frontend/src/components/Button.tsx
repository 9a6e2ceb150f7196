import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { font, radius, TOUCH_TARGET, useColors } from '@/theme';
import { Icon, type IconShape } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'fill', ink: 'text' },
  danger: { fill: 'dangerFill', ink: 'danger' },
  plain: { fill: undefined, ink: 'text' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill && colors[fill]}
      // Paper would tint a hovered button with its ink, which leaves red on pink too faint.
      rippleColor={kind === 'danger' ? colors.surface : undefined}
      textColor={colors[ink]}
      icon={icon && (() => <Icon icon={icon} size={18} tone={disabled || busy ? 'muted' : ink} />)}
      disabled={disabled || busy}
      loading={busy}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, icon && fill && styles.afterIcon]}
    >
      {label}
    </PaperButton>
  );
}

/** `label` is read out, not shown. */
export function IconButton({
  label,
  onPress,
  kind = 'plain',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps & { icon: IconShape }) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.square, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={icon} tone={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
  label: { fontFamily: font.medium, fontSize: 14, marginHorizontal: 16 },
  afterIcon: { marginLeft: 24 },
  square: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

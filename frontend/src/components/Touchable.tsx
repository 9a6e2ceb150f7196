import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** A button of any look, which shows that it was pressed. */
export function Touchable({ style, ...rest }: PressableProps & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, rest.disabled ? styles.disabled : pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 }, pressed: { opacity: 0.65 } });

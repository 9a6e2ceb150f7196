import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A button of any look, which shows that it was pressed. */
export function Touchable({ style, ...rest }: PressableProps & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, { opacity: rest.disabled ? 0.45 : pressed ? 0.65 : 1 }]}
      {...rest}
    />
  );
}

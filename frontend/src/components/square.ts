import type { ViewStyle } from 'react-native';

/** The rounded square around a person's initials or a channel's icon. */
export const square = (size: number, backgroundColor: string): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 4,
  backgroundColor,
  alignItems: 'center',
  justifyContent: 'center',
});

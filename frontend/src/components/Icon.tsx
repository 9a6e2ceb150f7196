import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useColors, type Colors } from '@/theme';

/** Import each by itself, as `import Phone from 'lucide-react-native/icons/phone'`. */
export type IconShape = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconShape;
  size?: number;
  tone?: keyof Colors;
  /** Only for an icon that says something no text beside it does. */
  label?: string;
}

export function Icon({ icon: Shape, size = 20, tone = 'text', label }: IconProps) {
  const color = useColors()[tone];
  return (
    <View {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Shape size={size} color={color} strokeWidth={1.75} />
    </View>
  );
}

import { View } from 'react-native';
import { useColors } from '@/theme';
import { square } from './square';
import { Text } from './Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const backgroundColor = useColors().text;
  return (
    <View aria-hidden style={square(size, backgroundColor)}>
      <Text
        variant="name"
        tone="surface"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.36) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

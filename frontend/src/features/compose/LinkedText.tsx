import { openBrowserAsync } from 'expo-web-browser';
import { tokenize } from 'linkifyjs';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '@/components/Text';

const UNDERLINED = { textDecorationLine: 'underline' } as const;
/** Every address has a dot or a colon inside it, and most messages have none. */
const MAY_HAVE_LINK = /[.:]\S/;

/** Someone's words, always as text; only web addresses become links. */
export function LinkedText({ text, ...rest }: TextProps & { text: string }) {
  if (!MAY_HAVE_LINK.test(text)) return <Text {...rest}>{text}</Text>;
  return (
    <Text {...rest}>
      {tokenize(text).map((token, index) => {
        const href = token.t === 'url' ? token.toHref('https') : '';
        if (!/^https?:\/\//i.test(href)) return token.toString();
        return (
          <NativeText
            key={index}
            role="link"
            style={UNDERLINED}
            onPress={() => void openBrowserAsync(href)}
          >
            {token.toString()}
          </NativeText>
        );
      })}
    </Text>
  );
}

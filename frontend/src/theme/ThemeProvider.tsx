import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { FontDisplay, useFonts } from 'expo-font';
import { useMemo, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { DARK, font, useColors, type Colors } from '.';

const FILES = {
  Inter_400Regular,
  Inter_500Medium,
  HankenGrotesk_600SemiBold,
  HankenGrotesk_700Bold,
};
const FONTS = Object.fromEntries(
  Object.entries(FILES).map(([name, uri]) => [
    name,
    Platform.OS === 'web' ? { uri, display: FontDisplay.SWAP } : uri,
  ]),
);

function paperTheme(colors: Colors) {
  const base = colors === DARK ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: 2,
    fonts: configureFonts({
      config: { fontFamily: font.body, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.line,
      outlineVariant: colors.line,
      error: colors.danger,
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const theme = useMemo(() => paperTheme(colors), [colors]);
  const [loaded, failure] = useFonts(FONTS);
  // A browser swaps the fonts in when they come; a phone would keep the wrong ones.
  if (Platform.OS !== 'web' && !loaded && !failure) return null;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

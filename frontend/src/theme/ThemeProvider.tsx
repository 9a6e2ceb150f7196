import { useFonts } from 'expo-font';
import { useMemo, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { DARK, font, useColors, type Colors } from '.';
import { FONT_FILES } from './font-files';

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
  const [loaded, failure] = useFonts(FONT_FILES);
  // A browser swaps the fonts in when they come; a phone would keep the wrong ones.
  if (Platform.OS !== 'web' && !loaded && !failure) return null;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

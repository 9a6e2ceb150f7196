/// <reference lib="dom.iterable" />
import hanken600 from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-600-normal.woff2';
import hanken700 from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-700-normal.woff2';
import inter400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import inter500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';

// Latin subsets, a fifth of the full files' download. Other scripts use the system's fonts.
const FONT_FILES = {
  Inter_400Regular: [inter400, '400'],
  Inter_500Medium: [inter500, '500'],
  HankenGrotesk_600SemiBold: [hanken600, '600'],
  HankenGrotesk_700Bold: [hanken700, '700'],
} as const;

for (const [family, [url, weight]] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${url}")`, { weight, display: 'swap' });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser swaps the fonts in when they come, and keeps the system's if they do not. */
export const useFontsReady = () => true;

import hanken600 from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-600-normal.woff2';
import hanken700 from '@fontsource/hanken-grotesk/files/hanken-grotesk-latin-700-normal.woff2';
import inter400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import inter500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import { FontDisplay } from 'expo-font';

const swapped = (uri: string) => ({ uri, display: FontDisplay.SWAP });

// Latin subsets, a fifth of the full files' download. Other scripts use the system's fonts.
export const FONT_FILES = {
  Inter_400Regular: swapped(inter400),
  Inter_500Medium: swapped(inter500),
  HankenGrotesk_600SemiBold: swapped(hanken600),
  HankenGrotesk_700Bold: swapped(hanken700),
};

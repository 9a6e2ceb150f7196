import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { useFonts } from 'expo-font';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  HankenGrotesk_600SemiBold,
  HankenGrotesk_700Bold,
};

/** Whether text may be drawn: a phone would keep the wrong fonts if it were drawn too early. */
export function useFontsReady(): boolean {
  const [loaded, failure] = useFonts(FONT_FILES);
  return loaded || failure !== null;
}

import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

export async function askForMicrophone(): Promise<boolean> {
  const { requestRecordingPermissionsAsync } = await import('expo-audio');
  return (await requestRecordingPermissionsAsync()).granted;
}

/** A page cannot open the browser's settings. */
export const openAppSettings = Platform.OS === 'web' ? undefined : openSettings;

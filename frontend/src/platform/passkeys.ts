import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

/** Expo Go lacks the native module, and browsers offer passkeys only on secure pages. */
export const passkeysWork = () =>
  Platform.OS === 'web'
    ? 'PublicKeyCredential' in window
    : Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;

/** Each gives the authenticator's answer, or null if the user backed out. */
export async function createPasskey(options: object): Promise<object | null> {
  const { create } = await import('react-native-passkeys');
  return create(options as Parameters<typeof create>[0]).catch(() => null);
}

export async function provePasskey(options: object): Promise<object | null> {
  const { get } = await import('react-native-passkeys');
  return get(options as Parameters<typeof get>[0]).catch(() => null);
}

import type { Me, SignedIn } from '@contact-center/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n';
import { tokenStore } from '@/platform/token-store';

interface Session {
  serverUrl: string;
  token: string | null;
  /** Outlives the token, so that screens being taken down still have it. */
  me: Me | null;
  language: Language | null;
}

const configuredUrl = () =>
  Platform.OS === 'web'
    ? window.location.origin
    : String(Constants.expoConfig?.extra?.serverUrl ?? '');

export const useSession = create<Session>()(
  persist((): Session => ({ serverUrl: configuredUrl(), token: null, me: null, language: null }), {
    name: 'session',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, me, ...kept }) => ({ ...kept, me: token ? me : null }),
  }),
);

export async function restoreSession(): Promise<void> {
  const token = await tokenStore.read();
  await useSession.persist.rehydrate();
  const { me, language } = useSession.getState();
  useSession.setState({ token: me && token });
  if (language) await i18next.changeLanguage(language);
}

export async function beginSession({ token, me }: SignedIn): Promise<void> {
  await tokenStore.write(token);
  useSession.setState({ token, me });
}

export function endSession(): void {
  useSession.setState({ token: null });
  void tokenStore.clear();
}

export function chooseLanguage(language: Language): void {
  useSession.setState({ language });
  void i18next.changeLanguage(language);
}

/** For screens behind sign-in. */
export function useMe(): Me {
  const me = useSession((session) => session.me);
  if (!me) throw new Error('useMe is for signed-in screens');
  return me;
}

/** A link that the server gave relative to itself, such as an attachment's. */
export const serverLink = (path: string) => useSession.getState().serverUrl + path;

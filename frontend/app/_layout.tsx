import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { queryClient } from '@/api/queries';
import { useSession } from '@/api/session';
import { startApi } from '@/api/start';
import { Toasts } from '@/components/Toasts';
import { LazySignedInLayout } from '@/features/navigation/LazySignedInLayout';
import { LanguageProvider } from '@/i18n';
import { Root } from '@/platform/Root';
import { ThemeProvider } from '@/theme/ThemeProvider';

// A navigator that mounts after its parent puts its first screen in the address bar for a moment.
const started = startApi().then(async () => {
  if (useSession.getState().token) await LazySignedInLayout.preload();
});

export default function RootLayout() {
  const [isReady, setReady] = useState(false);
  const accountId = useSession(({ token, me }) => token && me?.id);
  useEffect(() => void started.finally(() => setReady(true)), []);
  if (!isReady) return null;
  return (
    <Root>
      <LanguageProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <StatusBar />
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="index" />
              <Stack.Protected guard={Boolean(accountId)}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
            </Stack>
            <Toasts />
          </ThemeProvider>
        </QueryClientProvider>
      </LanguageProvider>
    </Root>
  );
}

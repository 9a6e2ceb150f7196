import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { setOnline } from '@/api/online';
import { beginSession, chooseLanguage, endSession } from '@/api/session';
import { FAKE_TOKEN, FakeApi } from './fake-api';

/** Gives each test of the file a new fake API and a signed-out app. */
export function withFakeApi(): () => FakeApi {
  let server: FakeApi;
  beforeEach(() => {
    jest.useFakeTimers();
    server = new FakeApi();
    endSession();
    setOnline(true);
    chooseLanguage('en');
  });
  afterEach(() => server.restore());
  return () => server;
}

interface AppOptions {
  /** Screens behind sign-in, by their path, such as `inbox`. */
  screens: Record<string, ComponentType>;
  path?: string;
  /** Starts signed in, as this server's employee. */
  signedInTo?: FakeApi;
}

/** Renders the real root layout and Sign-in around the given screens. */
export async function renderApp({ screens, path = '/', signedInTo }: AppOptions): Promise<void> {
  if (signedInTo) await beginSession({ token: FAKE_TOKEN, me: signedInTo.me });
  const signedIn = Object.entries(screens).map(([name, screen]) => [`(app)/${name}`, screen]);
  renderRouter(
    {
      _layout: require('../../app/_layout'),
      index: require('../../app/index'),
      'sign-in': require('../../app/sign-in'),
      '(app)/_layout': () => <Stack screenOptions={{ headerShown: false }} />,
      ...Object.fromEntries(signedIn),
    },
    { initialUrl: path },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { listCache } from '@/api/list-cache';
import { refresh, useList } from '@/api/queries';
import { chooseLanguage } from '@/api/session';
import { provePasskey } from '@/platform/passkeys';
import { tokenStore } from '@/platform/token-store';
import { FAKE_CODE, FAKE_TOKEN } from '@/testing/fake-api';
import { renderApp, withFakeApi } from '@/testing/render-app';

jest.mock('@/platform/passkeys', () => ({ passkeysWork: () => true, provePasskey: jest.fn() }));

const DISABLED = 'Account disabled, contact your admin';
const server = withFakeApi();

function Inbox() {
  const { items } = useList<string>('/conversations');
  return <Text>{`Inbox: ${items?.join() ?? ''}`}</Text>;
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function askForCode() {
  type('Company code', ' Test ');
  type('E-mail', 'Agent@Example.com');
  press('E-mail me a code');
  await screen.findByLabelText('Code');
}

async function enterCode(code: string) {
  await askForCode();
  type('Code', code);
  press('Sign in');
}

beforeEach(async () => {
  server().on('GET /conversations', () => [200, { items: ['first chat'], nextCursor: null }]);
  await renderApp({ screens: { inbox: Inbox } });
  await screen.findByLabelText('Company code');
});

test('the code opens the Inbox, and the token is kept and sent with later calls', async () => {
  await enterCode('000 000');

  await screen.findByText('Inbox: first chat');
  const [proof] = server().requestsTo('POST /auth/code/verify');
  expect(JSON.parse(proof.data)).toEqual({
    companyCode: 'test',
    email: 'agent@example.com',
    code: FAKE_CODE,
  });
  expect(await tokenStore.read()).toBe(FAKE_TOKEN);
});

test('invalid fields get their errors, and nothing is sent', async () => {
  type('E-mail', 'agent@');
  press('E-mail me a code');

  await screen.findByText('This is required');
  expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
  expect(server().requestsTo('POST /auth/code')).toEqual([]);
});

test('a wrong code is refused, and the right one then works', async () => {
  await enterCode('123456');
  await screen.findByText('That is not the code we sent');
  expect(await tokenStore.read()).toBeNull();

  type('Code', FAKE_CODE);
  press('Sign in');
  await screen.findByText('Inbox: first chat');
});

test('two quick taps spend the one-use code once', async () => {
  await askForCode();
  type('Code', FAKE_CODE);
  const button = screen.getByRole('button', { name: 'Sign in' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Inbox: first chat');
  expect(server().requestsTo('POST /auth/code/verify')).toHaveLength(1);
});

test('a disabled account is told so after its code, and stays signed out', async () => {
  server().disabled = true;
  await enterCode(FAKE_CODE);

  await screen.findByText(DISABLED);
  expect(await tokenStore.read()).toBeNull();
});

test('a passkey opens the Inbox with nothing typed', async () => {
  jest.mocked(provePasskey).mockResolvedValue({ id: 'credential' });
  press('Use a passkey');

  await screen.findByText('Inbox: first chat');
  const [proof] = server().requestsTo('POST /auth/passkey/verify');
  expect(JSON.parse(proof.data).credential).toEqual({ id: 'credential' });
});

test('a disabled account is told so after its passkey', async () => {
  server().disabled = true;
  jest.mocked(provePasskey).mockResolvedValue({ id: 'credential' });
  press('Use a passkey');

  await screen.findByText(DISABLED);
  expect(await tokenStore.read()).toBeNull();
});

test('a typed server address is where requests go', async () => {
  type('Server address', ' support.example.com/ ');
  await askForCode();

  const [request] = server().requestsTo('POST /auth/code');
  expect(request.baseURL).toBe('https://support.example.com/api');
});

test('an unreachable server is named, and what was typed stays', async () => {
  server().unreachable = true;
  type('Company code', 'test');
  type('E-mail', 'agent@example.com');
  press('E-mail me a code');

  await screen.findByText(/^The server cannot be reached/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('agent@example.com');
});

test('a 401 returns to Sign-in and clears the token and the stored lists', async () => {
  await enterCode(FAKE_CODE);
  await screen.findByText('Inbox: first chat');
  expect(listCache.getState().entries).toHaveLength(1);

  server().revoked = true;
  await act(async () => void refresh());

  await screen.findByLabelText('Company code');
  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  expect(listCache.getState().entries).toEqual([]);
  await waitFor(async () => expect(await tokenStore.read()).toBeNull());
});

test('the server’s refusals appear in Chinese too', async () => {
  server().disabled = true;
  await askForCode();
  act(() => chooseLanguage('zh'));
  type('验证码', FAKE_CODE);
  press('登录');

  await screen.findByText(/停用/);
  expect(screen.queryByText(DISABLED)).toBeNull();
});

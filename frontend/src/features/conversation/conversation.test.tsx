import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { setOnline } from '@/api/online';
import { endSession } from '@/api/session';
import { InboxScreen } from '@/features/inbox/InboxScreen';
import { ScriptedEmitter } from '@/realtime/testing/scripted-emitter';
import { startLiveSync } from '@/sync/live-sync';
import { FAKE_ME, FAKE_TOKEN } from '@/testing/fake-api';
import { renderApp, withFakeApi } from '@/testing/render-app';
import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// FlashList draws what it has measured, and nothing is measured here.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const server = withFakeApi();
const AT = '2027-01-06T09:00:00.000Z';
const page = (items) => [200, { items, nextCursor: null }] as const;
const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const conversationWith = (changes): any => ({
  ...{ id: 'c1', channelType: 'web', customerId: 'u1', customerName: 'Mei', priority: 'normal' },
  ...{ state: 'active', assigneeId: FAKE_ME.id, assigneeName: FAKE_ME.name, labels: [] },
  ...{ version: 1, lastSeq: 1, readSeq: 1, unreadCount: 0, lastMessageAt: AT, stateSince: AT },
  ...changes,
});
const messageWith = (seq, changes = {}): any => ({
  ...{ id: `m${seq}`, conversationId: 'c1', seq, version: 1, sender: 'customer', sentAt: AT },
  ...{ body: `Line ${seq}`, attachments: [], deliveryState: 'sent', ...changes },
});

async function launch(path, conversation, messages = [messageWith(1)]) {
  const stored = { conversation, messages };
  server().on('GET /conversations', () => page([stored.conversation]));
  server().on('GET /conversations/c1', () => [200, stored.conversation]);
  server().on('GET /conversations/c1/messages', () => page(stored.messages));
  const screens = { 'inbox/index': InboxScreen, 'inbox/[id]': ConversationScreen };
  await renderApp({ screens, path, signedInTo: server() });
  const emitter = new ScriptedEmitter();
  await act(async () => void startLiveSync(FAKE_ME.id, FAKE_TOKEN, emitter.transport));
  await pass();
  act(() => emitter.accept());
  await pass(50);
  return { emitter, stored };
}

afterEach(() => act(async () => endSession()));

it('moves a row from Bot to Queue on an event, and ignores an older copy', async () => {
  const withBot = conversationWith({ state: 'bot', assigneeId: null, assigneeName: null });
  const { emitter, stored } = await launch('/inbox?view=bot', withBot);
  expect(await screen.findByText('Mei')).toBeTruthy();

  stored.conversation = {
    ...withBot,
    version: 2,
    state: 'queued',
    handoff: { reason: 'asked_for_person', question: 'Is it waterproof?' },
    lastMessage: { sender: 'bot', excerpt: 'I will get a colleague' },
  };
  void emitter.replay([
    { event: 'conversation.updated', data: stored.conversation },
    { after: 10, event: 'conversation.updated', data: withBot },
  ]);
  await pass(20);
  expect(screen.getByText('No conversations yet')).toBeTruthy();
  fireEvent.press(screen.getByRole('tab', { name: /Queue/ }));
  expect(await screen.findByText('Asked for a person')).toBeTruthy();
  expect(screen.getByText('Is it waterproof?')).toBeTruthy();
});

it('fetches a message whose event was lost, and shows the thread in order', async () => {
  const { emitter, stored } = await launch('/inbox/c1', conversationWith({}));
  stored.conversation = conversationWith({ version: 3, lastSeq: 3 });
  stored.messages = [1, 2, 3].map((seq) => messageWith(seq));
  act(() => emitter.emit('message.new', { ...messageWith(3), conversation: stored.conversation }));
  await pass(200);
  expect(screen.getAllByText(/^Line/).map(({ children }) => children.join(''))).toEqual([
    'Line 1',
    'Line 2',
    'Line 3',
  ]);
});

it('holds a reply while offline, and sends it before closing', async () => {
  const { stored } = await launch('/inbox/c1', conversationWith({}));
  const calls = [];
  server().on('POST /conversations/c1/messages', ({ clientId, body }) => {
    calls.push(body);
    return calls.length === 1 ? [503] : [201, messageWith(2, { clientId, body, sender: 'agent' })];
  });
  server().on('POST /conversations/c1/close', () => {
    calls.push('close');
    return [200, { ...stored.conversation, version: 2, state: 'closed' }];
  });
  act(() => setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Goodbye');
  press('Send');
  expect(await screen.findByText('Sending')).toBeTruthy();
  expect([calls, screen.getByLabelText('Reply').props.value]).toEqual([[], '']);
  expect(impactAsync).toHaveBeenCalled();

  act(() => setOnline(true));
  press('More actions');
  press('Close conversation');
  await pass(2000);
  expect(calls).toEqual(['Goodbye', 'Goodbye', 'close']);
});

it('keeps a refused reply in sight after its conversation has gone to another team', async () => {
  const { emitter } = await launch('/inbox/c1', conversationWith({}));
  const refusal = { code: 'not_found', message: 'Conversation not found' };
  server().on('POST /conversations/c1/messages', () => [404, refusal]);
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Too late');
  press('Send');
  await pass();
  server().on('GET /conversations', () => page([]));
  server().on('GET /conversations/c1', () => [404, refusal]);
  act(() => emitter.emit('conversation.removed', { id: 'c1' }));
  press('Back');
  expect(await screen.findByText('A message was not sent')).toBeTruthy();

  press('Show');
  expect(await screen.findByText('Too late')).toBeTruthy();
  expect(screen.getByText('Failed: Conversation not found')).toBeTruthy();
  press('Discard');
  expect(screen.queryByText('Too late')).toBeNull();
});

it('keeps an over-long draft and says how much is too much', async () => {
  await launch('/inbox/c1', conversationWith({}));
  fireEvent.changeText(screen.getByLabelText('Reply'), 'x'.repeat(10_005));
  expect(screen.getByText('Shorten this by 5 characters to send it')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Reply'), '');
});

it('disables the composer, with the reason, when IM is off', async () => {
  server().me = { ...FAKE_ME, imEnabled: false };
  await launch('/inbox/c1', conversationWith({ state: 'queued', assigneeId: null }));
  expect(screen.getByText(/IM is switched off for you/)).toBeTruthy();
  expect(screen.getByLabelText('Reply')).toBeDisabled();
  expect(screen.queryByText('Accept')).toBeNull();
});

it('shows what channels add to messages, where the unread ones start, and who types', async () => {
  const { emitter } = await launch('/inbox/c1', conversationWith({ lastSeq: 4, unreadCount: 2 }), [
    messageWith(1, { deleted: true, body: 'Taken back' }),
    messageWith(2, { edited: true, location: { latitude: 1, longitude: 2, label: 'Depot' } }),
    messageWith(3, { unsupported: 'poll', media: { pending: 0, failed: 1 } }),
    messageWith(4, {
      sender: 'agent',
      reaction: '👍',
      deliveryState: 'failed',
      deliveryError: 'The message bounced',
    }),
  ]);
  const texts = [
    /was deleted/,
    /Edited/,
    /Depot/,
    /\(poll\)/,
    /not be fetched: 1/,
    /👍/,
    /bounced/,
    'Retry',
    'New messages',
  ];
  for (const text of texts) expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('Taken back')).toBeNull();
  expect(server().requestsTo('POST /conversations/c1/read')[0].data).toBe('{"seq":4}');

  act(() => emitter.emit('conversation.typing', { conversationId: 'c1' }));
  expect(screen.getByText('Mei is typing…')).toBeTruthy();
  await pass(7000);
  expect(screen.queryByText('Mei is typing…')).toBeNull();
});

it('opens a link in the browser, signals typing, and refuses a file over 25 MB', async () => {
  const { emitter } = await launch('/inbox/c1', conversationWith({}), [
    messageWith(1, { body: 'See shop.example.com/orders' }),
  ]);
  fireEvent.press(screen.getByRole('link', { name: 'shop.example.com/orders' }));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example.com/orders');

  fireEvent.changeText(screen.getByLabelText('Reply'), 'One moment');
  expect(emitter.received.at(-1).data).toEqual({ conversationId: 'c1', state: 'replying' });

  const assets = [{ uri: 'file:///film.mp4', name: 'film.mp4', size: 26 * 2 ** 20 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as any);
  press('Attach');
  press(/^File/);
  expect(await screen.findByText('film.mp4 is larger than 25 MB')).toBeTruthy();
  expect(screen.getByLabelText('Reply').props.value).toBe('One moment');
});

import fc from 'fast-check';
import { ChatClient } from './chat-client';

type Fate = 'arrives' | 'request lost' | 'answer lost' | 'server error';

/** Stores each client id once, as the server does, behind a network that follows `fates`. */
function standInServer(fates: Fate[]) {
  const stored = [];
  const answer = (url: string, sent) => {
    if (url.endsWith('/visitors')) return { token: 'token' };
    if (url.endsWith('/chat')) return { profile: null, conversation: { id: 'c', state: 'bot' } };
    if (url.includes('/messages?')) {
      const after = Number(/after=(\d+)/.exec(url)?.[1] ?? 0);
      return { items: stored.slice(after), nextCursor: null };
    }
    if (!sent) return {};
    const known = stored.find(({ clientId }) => clientId === sent.clientId);
    const seq = stored.length + 1;
    return known ?? stored[stored.push({ ...sent, id: seq, seq, conversationId: 'c' }) - 1];
  };
  globalThis.fetch = async (url: string, { body }) => {
    const fate = fates.shift();
    if (fate === 'request lost') throw new Error(fate);
    const text = JSON.stringify(answer(url, body && JSON.parse(body)));
    if (fate === 'answer lost') throw new Error(fate);
    return { status: fate === 'server error' ? 503 : 200, text: async () => text };
  };
  return stored;
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = class {
    close() {}
  };
});

it('delivers every message once and in order, through losses and restarts', () => {
  const fates = fc.array(
    fc.constantFrom('arrives', 'request lost', 'answer lost', 'server error'),
    {
      maxLength: 30,
      size: 'max',
    },
  );
  const steps = fc.array(fc.constantFrom('send', 'send', 'wait', 'restart'), {
    maxLength: 15,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(fates, steps, async (network: Fate[], script) => {
      const stored = standInServer([...network]);
      const kept = new Map();
      const storage = {
        getItem: (key) => kept.get(key),
        setItem: (key, value) => void kept.set(key, value),
      };
      const start = async () => {
        const started = new ChatClient({ server: 'http://stand-in', channelId: 'web', storage });
        await started.start();
        return started;
      };

      let client = await start();
      const written = [];
      for (const step of script) {
        if (step === 'send') {
          client.type(written[written.push(`Message ${written.length}`) - 1]);
          client.send();
        }
        await jest.advanceTimersByTimeAsync(step === 'wait' ? 1000 : 0);
        if (step === 'restart') {
          client.stop();
          client = await start();
        }
      }
      await jest.advanceTimersByTimeAsync(network.length * 15_000 + 5000);
      client.stop();

      expect(stored.map(({ body }) => body)).toEqual(written);
      expect(client.state.messages.map(({ body }) => body)).toEqual(written);
      expect(client.state).toMatchObject({ outgoing: [], online: true });
    }),
  );
});

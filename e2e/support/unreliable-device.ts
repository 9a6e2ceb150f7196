import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { NEVER } from 'rxjs';
import { WebSocket } from 'ws';
import { Connection, type SocketTransport } from '../../frontend/src/realtime/connection';
import { settleFromThreads } from '../../frontend/src/sync/conversations/acknowledgements';
import { ConversationSync } from '../../frontend/src/sync/conversations/conversation-sync';
import { messageWrites } from '../../frontend/src/sync/conversations/message-writes';
import { keepSaving, restoreCache } from '../../frontend/src/sync/conversations/persistence';
import { causeOf } from '../../frontend/src/sync/failures';
import { Outbox } from '../../frontend/src/sync/outbox';
import type { KeyValueStorage } from '../../frontend/src/sync/outbox-types';
import type { Person } from './company';

export type Fault = 'none' | 'lose' | 'lose the answer' | 'repeat' | 'delay';

/** One run of the app's own socket, outbox and catch-up, on a network that suffers these faults. */
export async function launchDevice(
  person: Person,
  storage: KeyValueStorage,
  nextFault: () => Fault,
) {
  let isDead = false;
  const forever = new Promise<never>(() => {});
  const disk = Object.fromEntries(
    ['getAllKeys', 'getItem', 'setItem', 'removeItem'].map((name) => [
      name,
      (...args) => (isDead ? forever : storage[name](...args)),
    ]),
  ) as unknown as KeyValueStorage;

  async function request(path: string, init: RequestInit & { json?: object } = {}) {
    if (isDead) return forever;
    const send = () =>
      fetch(`${person.server.url}/api${path}`, {
        body: JSON.stringify(init.json),
        ...init,
        headers: {
          authorization: `Bearer ${person.token}`,
          'content-type': init.json ? 'application/json' : 'text/plain',
        },
      });
    const fault = nextFault();
    if (fault === 'lose') throw { status: 0 };
    const [response] = await Promise.all(fault === 'repeat' ? [send(), send()] : [send()]);
    const body = await response.json();
    if (fault === 'delay') await sleep(40);
    if (isDead) return forever;
    if (fault === 'lose the answer') throw { status: 0 };
    if (!response.ok) throw { status: response.status };
    return body;
  }
  const get = (path: string, query: object = {}) =>
    request(`/conversations${path}?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}`);

  let socket: WebSocket;
  const transport: SocketTransport = ({ onOpen, onText, onClose }) =>
    (socket = new WebSocket(`${person.server.url.replace('http', 'ws')}/api/socket`)
      .on('error', () => {})
      .on('open', onOpen)
      .on('close', onClose)
      .on('message', (bytes) => {
        const text = String(bytes);
        const fault = JSON.parse(text).event === 'ready' ? 'none' : nextFault();
        if (fault === 'none' || fault === 'repeat') onText(text);
        if (fault === 'delay' || fault === 'repeat') setTimeout(() => onText(text), 30);
      }));

  const sync = new ConversationSync(
    {
      list: (query) => get('', { ...query, limit: 2 }),
      counts: (filter) => get('/counts', filter),
      find: (id) => get(`/${id}`),
      messages: (id, query) => get(`/${id}/messages`, query),
    },
    person.id,
  );
  const outbox = new Outbox({
    storage: disk,
    upload: ({ name }) => request(`/files?name=${name}`, { method: 'POST', body: 'bytes' }),
    forgetFile: async () => {},
    describeFailure: (error: any) => ({ cause: causeOf(error.status), message: null }),
    newId: randomUUID,
    now: Date.now,
    pause: () => sleep(2),
  });
  const queue = outbox.register(
    messageWrites(
      (id, json) => request(`/conversations/${id}/messages`, { method: 'POST', json }),
      (message) => sync.receiveMessage(message),
    ),
  );
  const connection = new Connection();
  await Promise.all([restoreCache(sync.cache, disk, person.id), outbox.open(person.id)]);
  const running = sync.follow(connection, NEVER);
  running.add(keepSaving(sync.cache, disk, person.id));
  running.add(settleFromThreads(outbox, sync.cache));
  connection.start(transport, person.token);
  outbox.setOnline(true);

  return {
    sync,
    outbox,
    queue,
    dropSocket: () => socket.terminate(),
    /** As a phone's system does it: whatever was under way never ends. */
    kill() {
      isDead = true;
      running.unsubscribe();
      connection.stop();
    },
  };
}

import { Outbox } from './outbox';
import { memoryStorage } from './testing/memory-storage';

const photo = { id: 'f1', name: 'a.png', contentType: 'image/png', size: 3 };
const transient = { cause: 'transient', message: null };
const settle = () => new Promise((resolve) => setTimeout(resolve));
let nextId = 0;

async function launch({ storage = memoryStorage(), account = 'ana', online = true } = {}) {
  const send = jest.fn().mockResolvedValue({});
  const upload = jest.fn(async (file) => ({ ...file, id: `stored-${file.id}`, url: '/f' }));
  const forgetFile = jest.fn().mockResolvedValue(undefined);
  const outbox = new Outbox({
    storage,
    upload,
    forgetFile,
    describeFailure: (error) => error as any,
    newId: () => `id-${++nextId}`,
    now: () => 1000,
    pause: async () => {},
  });
  const queue = outbox.register({ name: 'text', send });
  await outbox.open(account);
  outbox.setOnline(online);
  const items = () => outbox.store.getState().items;
  const sent = () => send.mock.calls.map(([payload]) => payload);
  return { outbox, storage, queue, send, upload, forgetFile, items, sent };
}

it('waits offline without using a try, then sends in order', async () => {
  const app = await launch({ online: false });
  await app.queue('a', 'one');
  await app.queue('a', 'two');
  await settle();
  expect(app.items().map((item) => [item.state, item.tries])).toEqual([
    ['sending', 0],
    ['sending', 0],
  ]);
  app.send.mockRejectedValueOnce(transient);
  app.outbox.setOnline(true);
  await settle();
  expect(app.sent()).toEqual(['one', 'one', 'two']);
  expect(app.storage.values.size).toBe(0);
});

it('fails after three tries, and Retry keeps the client id', async () => {
  const app = await launch();
  app.send.mockRejectedValue(transient);
  const id = await app.queue('a', 'one');
  await settle();
  expect(app.send).toHaveBeenCalledTimes(3);
  expect(app.items()[0].state).toBe('failed');
  app.send.mockResolvedValue({});
  app.outbox.retry(id);
  await settle();
  expect(app.send.mock.calls.map(([, write]) => write.clientId)).toEqual([id, id, id, id]);
  expect(app.items()).toEqual([]);
});

it("fails a refused write at once with the server's reason, and lets the next one go", async () => {
  const app = await launch();
  app.send.mockRejectedValueOnce({ cause: 'refused', message: 'Closed' });
  await app.queue('a', 'one');
  await app.queue('a', 'two');
  await settle();
  expect(app.sent()).toEqual(['one', 'two']);
  expect(app.items()).toMatchObject([{ payload: 'one', state: 'failed', error: 'Closed' }]);
});

it('does not hold one lane up for another', async () => {
  const app = await launch();
  app.send.mockReturnValueOnce(new Promise(() => {}));
  await app.queue('a', 'stuck');
  await app.queue('a', 'behind');
  await app.queue('b', 'free');
  await settle();
  expect(app.sent()).toEqual(['stuck', 'free']);
});

it('keeps items over a restart for the same person only', async () => {
  const { queue, storage } = await launch({ online: false });
  await queue('a', 'one');
  await queue('a', 'two');
  const other = await launch({ storage, account: 'ben' });
  const same = await launch({ storage });
  await settle();
  expect([other.items(), other.sent()]).toEqual([[], []]);
  expect(same.sent()).toEqual(['one', 'two']);
});

it("never sends one person's message after another has signed in during its upload", async () => {
  const app = await launch();
  let finishUpload;
  app.upload.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await app.queue('a', 'mine', [photo]);
  await app.outbox.open('ben');
  finishUpload({ id: 'stored' });
  await settle();
  expect(app.sent()).toEqual([]);
  expect(app.storage.values.size).toBe(1);
});

it('uploads a file once across tries, then frees it', async () => {
  const app = await launch();
  app.send.mockRejectedValueOnce(transient);
  await app.queue('a', 'see', [photo]);
  await settle();
  expect(app.upload).toHaveBeenCalledTimes(1);
  expect(app.send.mock.calls[1][1].attachments).toMatchObject([{ id: 'stored-f1' }]);
  expect(app.forgetFile.mock.calls[0][0]).toEqual(photo);
});

it('refuses a write that the device cannot store, so that the draft is kept', async () => {
  const app = await launch();
  app.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(app.queue('a', 'one')).rejects.toThrow('Disk full');
  expect(app.items()).toEqual([]);
});

import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ClusterBus } from '../platform/events/cluster-bus';
import { useServer } from '../testing/test-server';
import { AgentTyping } from './conversations.events';
import { messages } from './conversations.tables';
import { MessageLog } from './message-log';
import { setScene } from './testing/scene';
import { Thread } from './thread.service';

const server = useServer();
const scene = () => setScene(server);

describe('writing', () => {
  it('sends a file alone, and quotes anything but a note to the customer', async () => {
    const { ana, question, id } = await scene();
    const { body: file } = await ana
      .request('post', '/files?name=label.txt')
      .type('text/plain')
      .send('x');
    expect(
      await ana.reply(id, '', { attachmentIds: [file.id], quoteId: question.id }),
    ).toMatchObject({
      attachments: [{ name: 'label.txt' }],
      quote: { excerpt: 'My parcel is late' },
    });
    const note = await ana.reply(id, 'Rude', { private: true });
    await expect(ana.reply(id, 'See', { quoteId: note.id })).rejects.toThrow('private_quote');
  });

  it('refuses empty and over-long texts, and keeps markup and broken Unicode as text', async () => {
    const { ana, id } = await scene();
    await expect(ana.reply(id, ' \n')).rejects.toThrow('Write a message or attach a file');
    await expect(ana.reply(id, 'x'.repeat(10_001))).rejects.toThrow('at most 10000');
    expect((await ana.reply(id, '<b>a\0\ud800</b>')).body).toBe('<b>a\ufffd</b>');
  });

  it('delivers a failed reply again on Retry', async () => {
    const { ana, id, path } = await scene();
    const reply = await ana.reply(id, 'Hello');
    await server.database.transaction((tx) =>
      server.app.get(MessageLog).setDelivery(tx, eq(messages.id, reply.id), 'failed', 'Bounced'),
    );
    expect(await ana.post(`${path}/messages/${reply.id}/retry`)).toMatchObject({
      seq: reply.seq,
      deliveryState: 'sent',
      deliveryError: null,
    });
  });

  it("takes an edited message's old words out of the Inbox's row", async () => {
    const { ana, question, path } = await scene();
    await server.database.transaction((tx) =>
      server.app.get(MessageLog).change(tx, eq(messages.id, question.id), { body: 'It came' }),
    );
    expect((await ana.get(path)).lastMessage.excerpt).toBe('It came');
  });

  it('answers a repeat with the stored message, even after closing', async () => {
    const { ana, id, path } = await scene();
    const clientId = randomUUID();
    const copies = await Promise.all([1, 2, 3].map(() => ana.reply(id, 'Done', { clientId })));
    await ana.post(`${path}/close`);
    copies.push(await ana.reply(id, 'Done', { clientId }));
    expect(new Set(copies.map((message) => message.id)).size).toBe(1);
  });

  it("shows the customer a reply being typed but not a note, and the agent the customer's reading", async () => {
    const { ana, id } = await scene();
    const typing = jest.fn();
    server.app.get(ClusterBus).on(AgentTyping).subscribe(typing);
    const socket = await ana.connect();
    for (const state of ['noting', 'replying']) {
      socket.send('conversation.presence', { conversationId: id, state });
      await socket.next('conversation.presence', (signal) => signal.state === state);
    }
    expect(typing).toHaveBeenCalledTimes(1);

    const reply = await ana.reply(id, 'On its way');
    await server.app.get(Thread).markReadByCustomer(id, reply.seq);
    const read = await socket.next(
      'message.updated',
      (message) => message.deliveryState === 'read',
    );
    expect(read.version).toBeGreaterThan(reply.version);
  });
});

describe('saved replies', () => {
  it("shares a supervisor's, and keeps an agent's to themselves", async () => {
    const { admin, ana, ben } = await scene();
    const shared = await admin.post('/saved-replies', { shortcut: '/Hi', body: 'Hello {name}' });
    const own = await ana.post('/saved-replies', { shortcut: 'bye', body: 'Bye' });

    expect((await ana.list('/saved-replies')).map(({ shortcut }) => shortcut)).toEqual([
      'bye',
      'hi',
    ]);
    expect(await ben.list('/saved-replies')).toEqual([shared]);
    await ana.request('patch', `/saved-replies/${shared.id}`, { body: 'x' }).expect(403);
    await ben.request('delete', `/saved-replies/${own.id}`).expect(404);
    await admin.request('post', '/saved-replies', { shortcut: 'hi', body: 'Again' }).expect(422);
  });
});

describe("the customer's record", () => {
  it('is followed through a new name, and erased with its files and from the devices', async () => {
    const { admin, ana, id, path } = await scene();
    const socket = await ana.connect();
    const { body: file } = await ana
      .request('post', '/files?name=a.txt')
      .type('text/plain')
      .send('x');
    await ana.reply(id, '', { attachmentIds: [file.id] });
    const customer = `/customers/${(await ana.get(path)).customerId}`;

    await ana.patch(customer, { name: 'Mei' });
    await socket.next('conversation.updated', ({ customerName }) => customerName === 'Mei');
    await admin.delete(customer);
    expect(await socket.next('conversation.removed')).toEqual({ id });
    expect((await fetch(server.url + file.url)).status).toBe(404);
  });
});

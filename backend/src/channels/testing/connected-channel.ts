import { eventually } from '../../testing/eventually';
import { useServer, type TestServer } from '../../testing/test-server';
import type { WebhookRequest } from '../adapter/adapter';
import { NO_PROVIDERS } from '../no-providers';
import { STAND_INS } from './providers';
import { type CustomerMessage, nextNumber, type StandIn } from './stand-in';

/** A server whose providers of these types are stand-ins. Meta's types share one address. */
export function useProviders(...types: string[]) {
  const providers: Record<string, any> = Object.fromEntries(
    types.map((type) => [type, STAND_INS[type]()]),
  );
  const all: StandIn[] = Object.values(providers);
  beforeAll(() => Promise.all(all.map((provider) => provider.start())));
  beforeEach(() => all.forEach((provider) => provider.reset()));
  const server = useServer({
    environment: () => Object.assign({ ...NO_PROVIDERS }, ...all.map((one) => one.endpoints())),
  });
  for (const provider of all) provider.now = () => server.clock.now().getTime();
  afterAll(() => Promise.all(all.map((provider) => provider.stop())));
  return { server, providers, connect: (type: string) => connect(server, type, providers[type]) };
}

async function postWebhook(server: TestServer, channelId: string, request: WebhookRequest) {
  const response = await fetch(`${server.url}/api/webhooks/${channelId}?${request.query}`, {
    method: 'POST',
    headers: request.headers as Record<string, string>,
    body: request.body,
  });
  return { status: response.status, text: await response.text() };
}

/** A fresh company with one channel of this type, and one customer who can write on it. */
async function connect(server: TestServer, type: string, provider: StandIn) {
  const company = await server.company();
  const { admin } = company;
  const channel = await admin.post('/channels', { type, name: type, ...provider.settings });
  await server.settle();
  const customer = nextNumber();
  const post = (request: WebhookRequest) => postWebhook(server, channel.id, request);

  async function hook(payload: unknown) {
    const answer = await post(provider.sign(payload));
    expect(answer.status).toBe(200);
    return answer;
  }
  const says = (text: string, more: Partial<CustomerMessage> = {}) =>
    hook(provider.payload({ from: customer, id: nextNumber(), text, photo: false, ...more }));

  /** The admin takes the customer's conversation. */
  async function accept() {
    const [{ id }] = await admin.list('/conversations?view=queue');
    await admin.post(`/conversations/${id}/accept`);
    const thread = async () =>
      (await admin.list(`/conversations/${id}/messages`)).filter((message) => !message.private);
    const becomes = (sent: { id: string }, expected: object) =>
      eventually(async () => {
        const message = (await thread()).find((one) => one.id === sent.id);
        expect(message).toMatchObject(expected);
        return message;
      });
    const reply = (body: string, more?: object) => admin.reply(id, body, more);
    const window = () => admin.get(`/conversations/${id}/reply-window`);
    const retry = (sent: { id: string }) =>
      admin.post(`/conversations/${id}/messages/${sent.id}/retry`);
    return { id, thread, becomes, reply, retry, window };
  }

  const health = async () => (await admin.get(`/channels/${channel.id}`)).health;
  const chat = async () => says('Hello').then(accept);
  return { ...company, channel, customer, post, hook, says, accept, chat, health };
}

import { HOUR } from '../../platform/clock';
import { eventually } from '../../testing/eventually';
import { TestServer, useServer } from '../../testing/test-server';
import { useReceiver } from '../../testing/webhook-receiver';
import { signatureHeaders } from './signature';

const receiver = useReceiver();
const server = useServer({ environment: { ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32' } });

async function subscribed(events: string[], on: TestServer = server) {
  const company = await on.company();
  const input = { name: 'CRM', url: receiver.url, events };
  const webhook = await company.admin.post('/outgoing-webhooks', input);
  return { ...company, webhook, path: `/outgoing-webhooks/${webhook.id}` };
}

it("signs as Standard Webhooks' own example does", () => {
  const headers = signatureHeaders(
    'whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw',
    'msg_p5jXN8AQM9LWM0D4loKWxJek',
    new Date(1614265330_000),
    '{"test": 2432232314}',
  );
  expect(headers['webhook-signature']).toBe('v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE=');
});

it('announces messages both ways, signed, and never a note', async () => {
  const { admin, visitor, webhook } = await subscribed(['message.created', 'conversation.updated']);
  await (await visitor()).say('Question');
  const [{ id }] = await admin.list('/conversations?view=queue');
  await admin.post(`/conversations/${id}/accept`);
  await admin.reply(id, 'Answer');
  await admin.reply(id, 'Secret note', { private: true });
  await admin.post(`/conversations/${id}/release`);
  await eventually(() =>
    expect(
      receiver.calls
        .map(({ json: { data } }) => data.message?.body ?? data.conversation.state)
        .sort(),
    ).toEqual(['Answer', 'Question', 'active', 'queued']),
  );
  for (const { headers, body } of receiver.calls) {
    const sentAt = new Date(Number(headers['webhook-timestamp']) * 1000);
    const id = String(headers['webhook-id']);
    expect(headers).toMatchObject(signatureHeaders(webhook.secret, id, sentAt, body));
    expect(body).not.toContain('Secret');
  }
  expect(JSON.stringify(await admin.get('/outgoing-webhooks'))).not.toContain('whsec');
});

it('retries under one id, gives up after eight attempts, and resends on request', async () => {
  const { admin, visitor, path } = await subscribed(['conversation.created']);
  const delivery = async () => (await admin.list(`${path}/deliveries`))[0];
  receiver.status = 503;
  await (await visitor()).say('Hello');
  await eventually(async () => {
    await server.advance(16 * HOUR);
    expect(await delivery()).toMatchObject({ state: 'failed', error: 'The receiver answered 503' });
  });
  expect(receiver.calls).toHaveLength(8);
  receiver.status = 200;
  await admin.post(`${path}/resend`);
  await eventually(async () => expect((await delivery()).state).toBe('delivered'));
  expect(new Set(receiver.calls.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
});

describe('by default', () => {
  const guarded = useServer();

  it('refuses to call a private address', async () => {
    const { admin, path } = await subscribed([], guarded);
    expect((await admin.post(`${path}/ping`)).error).toMatch(/private address/);
    expect(receiver.calls).toEqual([]);
  });
});

import { HOUR, MINUTE } from '../../platform/clock';
import { eventually } from '../../testing/eventually';
import { TestServer } from '../../testing/test-server';
import { useProviders } from '../testing/connected-channel';
import { nextNumber } from '../testing/stand-in';

const { server, providers, connect } = useProviders('whatsapp', 'telegram', 'wechat', 'x', 'line');
const { whatsapp, telegram, wechat, x, line } = providers;
const SENT = { deliveryState: 'sent' };

function stall(provider: any): () => void {
  let release: () => void;
  provider.stall = new Promise<void>((resolve) => (release = resolve));
  provider.calls = [];
  return release;
}

it('sends a web reply as it is stored', async () => {
  const { admin, visitor } = await server.company();
  const { conversationId } = await (await visitor()).say('Hello');
  await admin.post(`/conversations/${conversationId}/accept`);
  expect(await admin.reply(conversationId, 'Hi')).toMatchObject(SENT);
});

it("quotes the customer's message in the provider's own way", async () => {
  for (const type of ['whatsapp', 'telegram']) {
    const { says, accept } = await connect(type);
    await says('Which size?', { id: '41' });
    const { reply, becomes, thread } = await accept();
    await becomes(await reply('Large', { quoteId: (await thread())[0].id }), SENT);
  }
  expect(whatsapp.delivered[0].call.body.context).toEqual({ message_id: '41' });
  expect(telegram.delivered[0].call.body.reply_parameters.message_id).toBe(41);
});

it('keeps the order through an outage, on two servers', async () => {
  const second = new TestServer({ environment: server.environment });
  await second.start();
  const { customer, chat } = await connect('telegram');
  const { reply, becomes } = await chat();
  telegram.faults = ['outage', 'rateLimit'];
  const texts = ['1', '2', '3', '4', '5', '6', '7', '8'];
  let last;
  for (const text of texts) last = await reply(text);
  await becomes(last, SENT).finally(() => second.stop());
  expect(telegram.textsTo(customer)).toEqual(texts);
});

it('gives up after a long outage, with the reason, and goes on to the next', async () => {
  const { chat } = await connect('telegram');
  const { reply, becomes, thread } = await chat();
  telegram.faults = Array(14).fill('outage');
  const [first, second] = [await reply('first'), await reply('second')];
  await eventually(async () => {
    await server.advance(5 * MINUTE);
    expect((await thread())[1].deliveryState).toBe('failed');
  });
  await becomes(first, { deliveryError: expect.stringMatching(/could not be reached/) });
  await becomes(second, SENT);
});

it('repeats only the parts that did not arrive', async () => {
  const { customer, chat } = await connect('telegram');
  const { reply, becomes, retry } = await chat();
  telegram.faults = [undefined, 'unreachable'];
  const long = await reply('a'.repeat(4096) + 'b'.repeat(4096) + 'c');
  await becomes(long, { deliveryState: 'failed', deliveryError: expect.stringMatching(/blocked/) });
  await retry(long);
  await becomes(long, SENT);
  expect(telegram.textsTo(customer).map((text) => text[0])).toEqual(['a', 'b', 'c']);
});

it('does not repeat a send that timed out, and lets its receipt settle it', async () => {
  const { hook, chat } = await connect('whatsapp');
  const { reply, becomes } = await chat();
  whatsapp.faults = ['hangUp'];
  const message = await reply('Refunded');
  await becomes(message, { deliveryState: 'unknown' });
  await server.advance(HOUR);
  expect(whatsapp.delivered).toHaveLength(1);

  const [{ id, call }] = whatsapp.delivered;
  const { biz_opaque_callback_data } = call.body;
  await hook(
    whatsapp.envelope({ statuses: [{ id, status: 'delivered', biz_opaque_callback_data }] }),
  );
  await becomes(message, { deliveryState: 'delivered', deliveryError: null });
});

it('marks as unknown what a dead server was sending', async () => {
  const { chat } = await connect('telegram');
  const { reply, becomes } = await chat();
  telegram.faults = ['outage'];
  const message = await reply('Refunded');
  const abandon = `update message_parts set claimed_until = now() - interval '1 second'
    where message_id = $1 and attempts = 1`;
  await eventually(async () =>
    expect((await server.database.pool.query(abandon, [message.id])).rowCount).toBe(1),
  );
  await becomes(message, { deliveryState: 'unknown' });
  expect(telegram.delivered).toEqual([]);
});

it('takes receipts in any order, ahead of the send too, and a late failure', async () => {
  const { hook, chat } = await connect('whatsapp');
  const { reply, becomes, retry } = await chat();
  const report = (id: string, status: string, errors?: object[]) =>
    hook(whatsapp.envelope({ statuses: [{ id, status, errors }] }));

  const release = stall(whatsapp);
  const early = await reply('one');
  await report(String(Number(nextNumber()) + 1), 'read');
  release();
  await becomes(early, { deliveryState: 'read' });
  await report(whatsapp.delivered[0].id, 'delivered');
  await becomes(early, { deliveryState: 'read' });

  const late = await becomes(await reply('two'), SENT);
  await report(whatsapp.delivered[1].id, 'failed', [{ code: 131047 }]);
  await becomes(late, { deliveryState: 'failed', deliveryError: expect.stringMatching(/run out/) });
  await retry(late);
  await becomes(late, SENT);
  expect(whatsapp.delivered).toHaveLength(3);
});

it('shows no echo of its own send, even one that is ahead of the answer', async () => {
  const { customer, hook, chat } = await connect('x');
  const { reply, becomes, thread } = await chat();
  const release = stall(x);
  const message = await reply('On it');
  await eventually(() => expect(x.calls).toHaveLength(1));
  const id = String(Number(nextNumber()) + 1);
  const echo = x.payload({ from: x.settings.userId, id, text: 'On it' });
  echo.direct_message_events[0].message_create.target.recipient_id = customer;
  await hook(echo);
  release();
  await becomes(message, SENT);
  await server.advance(MINUTE);
  expect(await thread()).toHaveLength(2);
});

it('lets no stalled provider delay another channel', async () => {
  const slow = await connect('telegram');
  for (let count = 0; count < 40; count++) await slow.says('Hi', { from: nextNumber() });
  const release = stall(telegram);
  for (const { id } of await slow.admin.list('/conversations?view=queue')) {
    await slow.admin.post(`/conversations/${id}/accept`);
    await slow.admin.reply(id, 'Hello');
  }
  const { reply, becomes } = await (await connect('whatsapp')).chat();
  await becomes(await reply('Hi'), SENT);
  expect(telegram.delivered).toEqual([]);
  release();
  await eventually(() => expect(telegram.delivered).toHaveLength(40));
});

it("counts WeChat's five sends, and starts again when the customer writes", async () => {
  const { says, chat } = await connect('wechat');
  const { reply, becomes, window } = await chat();
  await becomes(await reply('好'.repeat(2000)), SENT);
  expect(await window()).toMatchObject({ sendsLeft: 1, blocked: null });
  await reply('five');
  await becomes(await reply('six'), { deliveryError: expect.stringMatching(/no more replies/) });
  expect([wechat.delivered.length, (await window()).blocked]).toEqual([5, 'sendsUsedUp']);
  await says('More');
  expect(await window()).toMatchObject({ sendsLeft: 5, blocked: null });
});

it('fails a reply to someone who has blocked the account, which LINE would swallow', async () => {
  const { customer, hook, chat } = await connect('line');
  const { reply, becomes, window } = await chat();
  await hook({ events: [{ type: 'unfollow', source: { type: 'user', userId: customer } }] });
  await becomes(await reply('Hi'), { deliveryState: 'failed' });
  expect([line.delivered, (await window()).blocked]).toEqual([[], 'unreachable']);
});

it('notifies admins once of a dead credential, and clears it on recovery', async () => {
  const { admin, chat, health } = await connect('telegram');
  const { reply, becomes } = await chat();
  telegram.revoked = true;
  await reply('one');
  await becomes(await reply('two'), { deliveryError: expect.stringMatching(/credentials/) });
  expect(await health()).toMatchObject({ down: true, lastMessageAt: expect.any(String) });
  const alerts = (await admin.list('/notifications')).filter(({ kind }) => kind === 'channel_down');
  expect(alerts).toHaveLength(1);

  telegram.revoked = false;
  await reply('three');
  await eventually(async () => expect((await health()).down).toBe(false));
});

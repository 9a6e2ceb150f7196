import { SMS_REASONS } from '@contact-center/contract/sms';
import { startSmppPeer, ucs2, type SmppPeer } from '../channels/sms/testing/smpp-peer';
import { afterTakeover } from '../channels/testing/takeover';
import { eventually } from '../testing/eventually';
import { useServer } from '../testing/test-server';
import { approvedTemplate, numbers } from './testing/fixtures';

const server = useServer({ environment: { ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32' } });
const ANA = '+14155550000';
let peer: SmppPeer;
let admin, channelId: string, templateId: string;

beforeEach(async () => {
  peer = await startSmppPeer();
  ({ admin } = await server.company());
  const settings = { type: 'sms', name: 'Texts', ...peer.settings, perSecond: 200 };
  ({ id: channelId } = await admin.post('/channels', settings));
  templateId = await approvedTemplate(admin);
  await eventually(() => expect(peer.binds()).not.toEqual([]));
});
afterEach(async () => {
  await admin.patch(`/channels/${channelId}`, { enabled: false });
  await peer.stop();
});

const send = async (recipients: object[]) =>
  (await admin.post('/sms/batches', { templateId, recipients })).batchId;
const ended = (batchId: string) =>
  eventually(async () => {
    const items = await admin.list(`/sms/messages?batchId=${batchId}&limit=100`);
    expect(items.filter(({ status }) => status === 'queued' || status === 'sent')).toEqual([]);
    return items;
  });
async function texts(text: string) {
  const before = peer.answers().length;
  await peer.deliver(ANA, { short_message: ucs2(text) }, { data_coding: 8 });
  await eventually(() => expect(peer.answers().length).toBeGreaterThan(before));
  await server.settle();
}

it('carries a conversation both ways, with receipts', async () => {
  await texts('你好');
  const [{ id, customerName }] = await admin.list('/conversations?view=queue');
  expect(customerName).toBe(ANA);
  await admin.post(`/conversations/${id}/accept`);
  await admin.reply(id, '好'.repeat(100));
  await eventually(async () => {
    const thread = (await admin.list(`/conversations/${id}/messages`)).filter(
      (one) => !one.private,
    );
    expect(thread).toMatchObject([{ body: '你好' }, { deliveryState: 'delivered' }]);
  });
  expect(peer.submits()).toHaveLength(2);
});

it('gives each SMS of a batch the carrier’s verdict', async () => {
  await peer.behave({ statuses: [0x0b] });
  const [refused, long] = await ended(
    await send([{ number: ANA }, { number: '+14155550001', name: '好'.repeat(99) }]),
  );
  expect([refused.status, long.status].sort()).toEqual(['delivered', 'failed']);
  expect(long.simulated).toBe(false);

  await peer.behave({ receipt: 'UNDELIV' });
  expect(await ended(await send(numbers(1)))).toMatchObject([
    { status: 'failed', error: expect.stringContaining('UNDELIV') },
  ]);
});

it('blocks batches between STOP and START, but not a single SMS', async () => {
  await texts('Please stop by');
  await texts(' Stop. ');
  expect(await ended(await send(numbers(2)))).toMatchObject([
    { status: 'failed', error: SMS_REASONS.optedOut },
    { status: 'delivered' },
  ]);
  const single = await admin.post('/sms/messages', { number: ANA, body: 'Noted' });
  expect(await ended(single.batchId)).toMatchObject([{ status: 'delivered' }]);
  await texts('START');
  expect(await ended(await send(numbers(1)))).toMatchObject([{ status: 'delivered' }]);
});

it('sends each SMS once across a restart in mid-batch', async () => {
  await admin.patch(`/channels/${channelId}`, { perSecond: 30 });
  await eventually(() => expect(peer.binds().length).toBeGreaterThan(1));
  await peer.behave({ receipt: '' });
  const batchId = await send(numbers(60));
  await eventually(() => expect(peer.submits()).not.toEqual([]));
  await server.stop();
  await server.start();
  admin = await server.signIn(admin.id);
  await eventually(async () =>
    expect((await admin.get(`/sms/batches/${batchId}`)).counts.sent).toBe(60),
  );
  const destinations = peer.submits().map(({ destination_addr }) => `+${destination_addr}`);
  expect(destinations.sort()).toEqual(numbers(60).map(({ number }) => number));
});

it('binds from one server, and from another once that one stops', async () => {
  await afterTakeover(server, channelId, async () => {
    admin = await server.signIn(admin.id);
    await eventually(() => expect(peer.binds()).toHaveLength(2));
    await texts('Hello');
    expect(await admin.list('/conversations?view=queue')).toMatchObject([{ unreadCount: 1 }]);
    expect(await ended(await send(numbers(1)))).toMatchObject([{ status: 'delivered' }]);
    expect([peer.binds().length, peer.submits().length]).toEqual([2, 1]);
  });
});

it('does not repeat an SMS that a lost link or a dead server left in doubt', async () => {
  await peer.behave({ statuses: ['drop'] });
  const inDoubt = { status: 'failed', error: expect.stringContaining('may or may not') };
  const batchId = await send(numbers(1));
  expect(await ended(batchId)).toMatchObject([inDoubt]);
  await server.database.pool.query(
    `update sms_messages set status = 'queued' where batch_id = $1`,
    [batchId],
  );
  expect(await ended(await send(numbers(1)))).toMatchObject([{ status: 'delivered' }]);
  expect(await ended(batchId)).toMatchObject([inDoubt]);
  expect(peer.submits()).toHaveLength(2);

  await admin.post(`/sms/batches/${batchId}/retry`);
  expect(await ended(batchId)).toMatchObject([{ status: 'delivered', error: null }]);
});

it('fails what still waits when the channel is switched off', async () => {
  await admin.patch(`/channels/${channelId}`, { password: 'wrong' });
  await eventually(() => expect(peer.binds().at(-1).status).not.toBe(0));
  const batchId = await send(numbers(1));
  await admin.patch(`/channels/${channelId}`, { enabled: false });
  await server.advance(60_000);
  expect(await ended(batchId)).toMatchObject([{ error: 'This channel is switched off' }]);
  await admin.request('post', `/sms/batches/${batchId}/retry`).expect(409);
});

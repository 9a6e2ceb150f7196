import { eventually } from '../../../testing/eventually';
import { contextFor } from '../../testing/adapter-fixtures';
import { smsSetup } from '../sms-setup';
import { startSmppPeer, ucs2, type SmppPeer } from '../testing/smpp-peer';
import { SmppLink } from './smpp-link';
import { SmppSession } from './smpp-session';

const ANA = '+14155550123';
let peer: SmppPeer;
let links: SmppLink[];
beforeEach(async () => ([peer, links] = [await startSmppPeer(), []]));
afterEach(async () => {
  await Promise.all(links.map((link) => link.close()));
  await peer.stop();
});

const newContext = (changes = {}): any =>
  contextFor({ setup: smsSetup } as any, { settings: { ...peer.settings, ...changes } } as any);

async function open(context = newContext(), { timing, store }: any = {}) {
  const seen = { texts: [], receipts: [], losses: [] };
  const link = new SmppLink(
    SmppSession.dial(context.settings, '127.0.0.1'),
    context,
    {
      text: async (text) => void seen.texts.push((await store?.()) ?? text),
      receipt: async (receipt) => void seen.receipts.push(receipt),
      lost: (error) => seen.losses.push(error),
      failed: () => undefined,
    },
    timing,
  );
  links.push(link);
  await link.open();
  return { ...seen, link, send: (text: string) => link.sender.send(ANA, text) };
}
const answered = (count: number) => eventually(() => expect(peer.answers()).toHaveLength(count));

describe('sending over SMPP', () => {
  it('binds as 3.4, sends GSM text and matches its receipt', async () => {
    await peer.behave({ notation: 'd' });
    const { send, receipts } = await open(newContext({ receiptIds: 'decimal' }));
    const [messageId] = await send('@€');
    await answered(1);
    expect(peer.binds()).toMatchObject([{ version: 0x34 }]);
    expect(peer.submits()).toMatchObject([
      {
        source_addr: '14155550100',
        destination_addr: '14155550123',
        dest_addr_ton: 1,
        data_coding: 0,
        registered_delivery: 1,
        short_message: '001b65',
      },
    ]);
    expect(receipts).toEqual([{ kind: 'receipt', messageId, recipient: ANA }]);
  });

  it('cuts a long UCS-2 text in the way that the carrier wants', async () => {
    const [head, tail] = ['好'.repeat(66), '😀好好好'].map((part) => ucs2(part).toString('hex'));
    for (const longMessages of ['header', 'sar', 'payload']) {
      await (await open(newContext({ longMessages }))).send(`${'好'.repeat(66)}😀好好好`);
    }
    await eventually(() => expect(peer.submits()).toHaveLength(5));
    const reference = peer.submits()[0].short_message.slice(6, 8);
    expect(peer.submits()).toMatchObject([
      { data_coding: 8, esm_class: 0x40, short_message: `050003${reference}0201${head}` },
      { data_coding: 8, esm_class: 0x40, short_message: `050003${reference}0202${tail}` },
      { short_message: head, sar_total_segments: '02', sar_segment_seqnum: '01' },
      { short_message: tail, sar_total_segments: '02', sar_segment_seqnum: '02' },
      { short_message: '', message_payload: head + tail },
    ]);
  });

  it('repeats only the part that was throttled', async () => {
    await peer.behave({ statuses: [0, 0x58] });
    expect(await (await open()).send('a'.repeat(200))).toHaveLength(2);
    await answered(2);
    const positions = peer.submits().map(({ short_message }) => short_message.slice(10, 12));
    expect(positions).toEqual(['01', '02', '02']);
  });

  it.each([
    [[0x0b], { kind: 'permanent', reason: 'unreachable' }],
    [[0x08], { kind: 'retry' }],
    [[0, 0x08], { kind: 'unknown' }],
    [['drop'], { kind: 'unknown' }],
  ])('tells what to do after %j', async (statuses: any, error) => {
    await peer.behave({ statuses });
    await expect((await open()).send('a'.repeat(200))).rejects.toMatchObject(error);
  });

  it('gives up a link that no longer answers', async () => {
    const { losses, send } = await open(newContext(), {
      timing: { answerMs: 1500, keepAliveMs: 20 },
    });
    await peer.behave({ deaf: 1 });
    await eventually(() => expect(losses).toHaveLength(1));
    await expect(send('Hi')).rejects.toMatchObject({ kind: 'retry' });
  });

  it('reports dead credentials without repeating a secret', async () => {
    const error = await open(newContext({ password: 'hunter2' })).catch((error) => error);
    expect(error).toMatchObject({ kind: 'account', reason: 'credentials' });
    expect(error.message).not.toContain('hunter2');
  });

  it('tries again when the carrier refuses the connection', async () => {
    const stopped = await startSmppPeer();
    await stopped.stop();
    const opening = open(newContext({ port: stopped.settings.port }));
    await expect(opening).rejects.toMatchObject({ kind: 'retry', reason: 'unavailable' });
  });
});

describe('receiving over SMPP', () => {
  const part = (header: number[], bytes: Buffer) =>
    peer.deliver(
      ANA,
      { short_message: Buffer.from([...header, ...bytes]) },
      { esm_class: 0x40, data_coding: 8 },
    );

  it('joins parts in any order, across a rebind and a character cut in two', async () => {
    const context = newContext();
    const bytes = ucs2('好😀!');
    await open(context);
    await part([6, 8, 4, 1, 2, 2, 2], bytes.subarray(4));
    await answered(1);
    const { texts } = await open(context);
    await part([6, 8, 4, 1, 2, 2, 1], bytes.subarray(0, 4));
    await answered(2);
    expect(texts).toMatchObject([{ from: ANA, text: '好😀!' }]);
  });

  it('shows what came of a text whose other part never does', async () => {
    const context = newContext();
    await open(context);
    await part([5, 0, 3, 9, 2, 1], ucs2('Half'));
    await answered(1);
    const { texts } = await open({ ...context, now: () => new Date(Date.now() + 3600_000) });
    await eventually(() => expect(texts).toMatchObject([{ text: 'Half[…]' }]));
  });

  it('keeps a repeated word, and knows a copy sent after a lost link', async () => {
    const context = newContext();
    await peer.behave({ deaf: 1 });
    const first = await open(context);
    await peer.deliver(ANA, { short_message: 'Yes' });
    await peer.deliver(ANA, { message_payload: 'Yes' });
    await answered(2);
    expect(first.texts[0].id).not.toBe(first.texts[1].id);

    await peer.dropLink();
    const second = await open(context);
    await peer.deliver(ANA, { short_message: 'Yes' });
    await answered(3);
    expect(second.texts).toEqual([first.texts[1]]);
  });

  it('asks for a text again if it could not be stored', async () => {
    await open(newContext(), { store: () => Promise.reject(new Error('The database is away')) });
    await peer.deliver(ANA, { short_message: 'Hi' });
    await eventually(() => expect(peer.answers()).toMatchObject([{ status: 0x64 }]));
  });
});

import { bodyOf, contextFor, CUSTOMER, partOf } from '../testing/adapter-fixtures';
import { lineAdapter as adapter } from './line.adapter';
import { parseLine } from './line.parser';
import { LineStandIn } from './testing/line.stand-in';

const provider = new LineStandIn();
beforeAll(() => provider.start());
afterAll(() => provider.stop());
beforeEach(() => provider.reset());

it("accepts LINE's published signature example", () => {
  const body = Buffer.from('{"destination":"U8e742f61d673b39c7fff3cecb7536ef0","events":[]}');
  const headers = { 'x-line-signature': 'GhRKmvmHys4Pi8DxkF4+EayaH0OqtJtaZxgTD9fMDLs=' };
  const settings = { channelSecret: '8c570fa6dd201bb328f1c1eac23a96d8', accessToken: '' };
  const request = { body, headers, query: new URLSearchParams() };
  expect(parseLine(adapter.webhook.verify(request, settings))).toEqual([]);
});

it.each([
  [{ message: { type: 'sticker' } }, { attachments: [], extras: { unsupported: 'sticker' } }],
  [{ message: { type: 'file', id: '4', fileName: 'a.pdf' } }, { attachments: [{ name: 'a.pdf' }] }],
  [
    { type: 'postback', postback: { data: 'b\nBills' } },
    { text: 'Bills', extras: { buttonId: 'b' } },
  ],
  [
    { type: 'unsend', unsend: { messageId: '4' } },
    { kind: 'delete', targetId: '4' },
  ],
  [{ type: 'unfollow' }, { kind: 'blocked' }],
  [{ mode: 'standby' }, { standby: true }],
])('reads %j', (event, expected) => {
  const events = [{ type: 'message', source: { type: 'user', userId: 'U1' }, ...event }];
  expect(parseLine(bodyOf({ events }))).toMatchObject([expected]);
});

it("keeps no group's reply token, so that an answer stays private", () => {
  const events = [{ type: 'message', replyToken: 't', source: { type: 'group', userId: 'U1' } }];
  expect(parseLine(bodyOf({ events }))[0]).toHaveProperty('replyContext', {});
});

it('replies while the token works, and pushes after', async () => {
  provider.replyTokens.set('fresh', CUSTOMER);
  const context = contextFor(adapter, provider);
  await adapter.send(partOf({}, { replyToken: 'fresh' }), context);
  await adapter.send(partOf({}, { replyToken: 'fresh' }), context);
  expect(provider.delivered.map(({ call }) => call.path.split('/').at(-1))).toEqual([
    'reply',
    'push',
  ]);
});

it('repeats an unanswered push without doubling it', async () => {
  const [part, context] = [partOf(), contextFor(adapter, provider)];
  provider.faults = ['hangUp'];
  await expect(adapter.send(part, context)).rejects.toMatchObject({ kind: 'retry' });
  const { providerIds } = await adapter.send(part, context);
  expect(provider.delivered.map(({ id }) => id)).toEqual(providerIds);
});

it('tells the monthly limit from the rate limit', async () => {
  provider.monthlyLimitReached = true;
  const sending = adapter.send(partOf(), contextFor(adapter, provider));
  await expect(sending).rejects.toMatchObject({ kind: 'account', reason: 'quotaUsedUp' });
});

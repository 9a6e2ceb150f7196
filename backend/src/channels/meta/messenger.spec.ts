import { facebookAdapter } from '../facebook/facebook.adapter';
import { instagramAdapter } from '../instagram/instagram.adapter';
import { bodyOf, contextFor, partOf } from '../testing/adapter-fixtures';
import { parseMessenger } from './messenger-parser';
import { MessengerStandIn } from './testing/meta.stand-in';

const page = new MessengerStandIn('page');
const instagram = new MessengerStandIn('instagram');
const HOUR = 3_600_000;
const attached = (...attachments: object[]) => ({ message: { mid: 'm', attachments } });
const url = 'https://cdn.example/1';

beforeAll(() => Promise.all([page.start(), instagram.start()]));
afterAll(() => Promise.all([page.stop(), instagram.stop()]));

it.each([
  [
    attached({ type: 'image', payload: { url } }, { type: 'sticker', payload: { url } }),
    { attachments: [{ ref: url }] },
  ],
  [
    attached({ type: 'share', payload: { url } }, { type: 'ig_post', payload: { url } }),
    { text: url, attachments: [] },
  ],
  [attached({ type: 'reel', payload: 'odd' }), { extras: { unsupported: 'reel' } }],
  [{ message: { text: 'Nice', reply_to: { story: { url } } } }, { text: 'Nice', attachments: [] }],
  [{ message: { mid: 'm', is_deleted: true } }, { kind: 'delete', targetId: 'm' }],
  [
    { recipient: { id: '9' }, message: { is_echo: true, text: 'Hi' } },
    { kind: 'echo', senderId: '9' },
  ],
  [
    { message: { mid: 'm', is_echo: true, metadata: 'contact-center:p1' } },
    { kind: 'status', state: 'sent', partId: 'p1', targetId: 'm' },
  ],
  [{ postback: { title: 'Start', payload: 'go' } }, { text: 'Start', extras: { buttonId: 'go' } }],
  [{ read: { watermark: 1700000000000 } }, { state: 'read', upTo: new Date(1700000000000) }],
  [{ delivery: { mids: ['a'], watermark: 1 } }, { state: 'delivered', targetId: 'a' }],
  [{ reaction: { mid: 'm', action: 'unreact', emoji: '❤' } }, { kind: 'reaction', text: '' }],
  [{ message_edit: { mid: 'm', text: 'New' } }, { kind: 'edit', text: 'New' }],
  [{ referral: { ref: 'ad' } }, { kind: 'other', text: 'referral' }],
])('reads %j', (event, expected) => {
  expect(parseMessenger(bodyOf(page.envelope('5', event)))).toMatchObject([expected]);
});

it("tags a person's late reply, and never the bot's", async () => {
  const to = { ...partOf().to, lastInboundAt: new Date(Date.now() - 30 * HOUR) };
  for (const part of [partOf(), partOf({ to }), partOf({ to, sender: 'bot' })]) {
    await facebookAdapter.send(part, contextFor(facebookAdapter, page));
  }
  expect(page.delivered.map(({ call }) => call.body.tag)).toEqual([
    undefined,
    'HUMAN_AGENT',
    undefined,
  ]);
});

it("fetches media only from Meta's hosts", async () => {
  const context = {
    ...contextFor(facebookAdapter, page),
    fetch: jest.fn(),
    guardedFetch: jest.fn(),
  };
  const fetching = facebookAdapter.fetchMedia('https://fbcdn.net.example/a.png', context);
  await expect(fetching).rejects.toMatchObject({ kind: 'permanent' });
  expect([...context.fetch.mock.calls, ...context.guardedFetch.mock.calls]).toEqual([]);
});

it("renews Instagram's token, and sends with the new one", async () => {
  const context = contextFor(instagramAdapter, instagram);
  await instagramAdapter.maintain(context);
  await instagramAdapter.maintain({ ...context, now: () => new Date(Date.now() + 72 * HOUR) });
  await instagramAdapter.send(partOf(), context);
  expect(instagram.delivered[0].call.headers.authorization).toBe('Bearer meta-access-token-2');
});

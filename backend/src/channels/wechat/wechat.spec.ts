import { buffer } from 'node:stream/consumers';
import { contextFor, partOf } from '../testing/adapter-fixtures';
import { PHOTO } from '../testing/stand-in';
import { WeChatStandIn, weChatXml } from './testing/wechat.stand-in';
import { decryptMessage } from './wechat-crypto';
import { weChatAdapter as adapter } from './wechat.adapter';
import { parseWeChat } from './wechat.parser';

const provider = new WeChatStandIn();
const { settings } = provider;
beforeAll(() => provider.start());
afterAll(() => provider.stop());

it("decrypts WeChat's published example, for its own app only", () => {
  const sealed =
    'jn1L23DB+6ELqJ+6bruv21Y6MD7KeIfP82D6gU39rmkgczbWwt5+3bnyg5K55bgVtVzd832WzZGMhkP72vVOfg==';
  expect(decryptMessage(sealed, settings.encodingAesKey, settings.appId)?.toString()).toBe(
    '我是中文abcd123',
  );
  expect(decryptMessage(sealed, settings.encodingAesKey, 'wxother')).toBeNull();
});

it('answers a signed handshake, and refuses a plain body under the same signature', () => {
  const query = provider.signedQuery();
  query.set('echostr', '42');
  expect(adapter.webhook.handshake(query, settings)?.body).toBe('42');
  expect(adapter.webhook.handshake(query, { ...settings, token: 'other' })).toBeNull();
  const body = Buffer.from(weChatXml({ FromUserName: 'o1', MsgType: 'text', Content: 'Hi' }));
  expect(adapter.webhook.verify({ query, body, headers: {} }, settings)).toBeNull();
});

it.each([
  [
    { MsgType: 'text', Content: '007', MsgId: '6038700799783131223' },
    { text: '007', providerId: 'o1:6038700799783131223' },
  ],
  [
    { MsgType: 'location', Location_X: 23.1, Location_Y: 113.3 },
    { extras: { location: { latitude: 23.1, longitude: 113.3 } } },
  ],
  [
    { MsgType: 'voice', MediaId: 'v', Recognition: '你好' },
    { text: '你好', attachments: [{ ref: 'v' }] },
  ],
  [{ MsgType: 'link', Title: 'A', Url: 'https://a.example' }, { text: 'A\nhttps://a.example' }],
  [{ MsgType: 'event', Event: 'CLICK' }, { kind: 'other' }],
])('reads %j', (members, event) => {
  const body = Buffer.from(weChatXml({ FromUserName: 'o1', ...members }));
  expect(parseWeChat(body)).toMatchObject([event]);
});

it('shares one token, and replaces it when WeChat refuses it', async () => {
  const context = contextFor(adapter, provider);
  await Promise.all([1, 2, 3].map(() => adapter.send(partOf(), context)));
  provider.accessToken = 'renewed';
  await adapter.send(partOf(), context);
  expect(provider.delivered).toHaveLength(4);
  expect(provider.calls.filter(({ path }) => path.endsWith('stable_token'))).toHaveLength(2);
});

it("follows a video's address, and stores no error as a file", async () => {
  const context = contextFor(adapter, provider);
  expect(await buffer((await adapter.fetchMedia('video-1', context)).content)).toEqual(PHOTO);
  await expect(adapter.fetchMedia('gone', context)).rejects.toMatchObject({ kind: 'permanent' });
});

import { bodyOf, contextFor, partOf } from '../testing/adapter-fixtures';
import { hmac } from '../testing/stand-in';
import { XStandIn } from './testing/x.stand-in';
import { xAdapter as adapter } from './x.adapter';
import { parseX } from './x.parser';

const provider = new XStandIn();
const dm = (from: string, to: string, data: object) => ({
  direct_message_events: [
    {
      id: '1',
      message_create: { sender_id: from, target: { recipient_id: to }, message_data: data },
    },
  ],
});
const activity = (type: string, payload: object) => ({
  data: { event_type: type, event_uuid: 'u', filter: { user_id: '1' }, payload },
});
const variants = [
  { content_type: 'video/mp4', bitrate: 1, url: 'small' },
  { content_type: 'application/x-mpegURL', url: 'playlist' },
  { content_type: 'video/mp4', bitrate: 9, url: 'large' },
];

beforeAll(() => provider.start());
afterAll(() => provider.stop());

it.each([
  [
    activity('dm.received', {
      ...dm('2', '1', {
        text: 'a &amp;lt; b https://t.co/x',
        entities: { urls: [{ url: 'https://t.co/x', expanded_url: 'https://a.example' }] },
      }),
      users: { 2: { data: { name: 'Ana' } } },
    }),
    { senderId: '2', text: 'a &lt; b https://a.example', profile: { name: 'Ana' } },
  ],
  [
    { for_user_id: '1', ...dm('1', '2', { text: 'Hi' }) },
    { kind: 'echo', senderId: '2' },
  ],
  [
    dm('2', '1', { attachment: { media: { id_str: '5', video_info: { variants } } } }),
    { attachments: [{ ref: '1 5 large' }] },
  ],
  [activity('chat.received', { sender_id: '2' }), { extras: { unsupported: 'encrypted chat' } }],
  [
    { direct_message_mark_read_events: [{ sender_id: '2', last_read_event_id: '8' }] },
    { kind: 'status', state: 'read', targetId: '8' },
  ],
  [activity('oauth.revoke', {}), { kind: 'revoked' }],
])('reads %j', (body, event) => {
  expect(parseX(bodyOf(body))).toMatchObject([event]);
});

it('signs a challenge, but nothing that could be a body', () => {
  const ask = (token: string) =>
    adapter.webhook.handshake(new URLSearchParams({ crc_token: token }), provider.settings);
  expect(JSON.parse(ask('abc').body)).toEqual({
    response_token: `sha256=${hmac('x-consumer-secret', 'abc', 'base64')}`,
  });
  expect(ask('{"for_user_id":"1"}')).toBeNull();
});

it('keeps each rotated refresh token, and spends it once', async () => {
  const context = contextFor(adapter, provider);
  for (let round = 0; round < 3; round++) {
    provider.accessToken = 'expired';
    await Promise.all([1, 2].map(() => adapter.send(partOf(), context)));
  }
  expect(provider.delivered).toHaveLength(6);
});

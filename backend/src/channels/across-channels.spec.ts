/** What every one of the twelve channels must do, seen from the customer's end. */
import { CHAT_CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { eventually } from '../testing/eventually';
import { useServer } from '../testing/test-server';
import { startDovecot } from './email/testing/dovecot';
import { mailSettings } from './email/testing/mail-settings';
import { mailOf } from './email/testing/mails';
import { startSmtp } from './email/testing/smtp-stand-in';
import { startSmppPeer, ucs2 } from './sms/testing/smpp-peer';
import { useProviders } from './testing/connected-channel';
import { PHOTO } from './testing/stand-in';

interface Customer {
  admin: any;
  says(text: string): Promise<unknown>;
  /** All that has reached them: texts, links and files' names. */
  received(): string | Promise<string>;
}

async function holdsTheContract(server, { admin, says, received }: Customer) {
  const gets = (text: string | RegExp) =>
    eventually(async () => expect(await received()).toMatch(text));
  const [question, answer] = ['When do you ship my order?', 'We ship within two days.'];
  await admin.post('/bot/answers', { title: 'Shipping', questions: [question], answer });
  await server.settle();

  await says(question);
  await gets(answer);
  await says('I want to talk to a human');
  const { id } = await eventually(async () => {
    const [queued] = await admin.list('/conversations?view=queue');
    return admin.post(`/conversations/${queued.id}/accept`);
  });

  const { body: file } = await admin
    .request('post', '/files?name=label.png')
    .type('image/png')
    .send(PHOTO)
    .expect(201);
  await admin.reply(id, 'A private note', { private: true });
  const reply = await admin.reply(id, 'Your label', { attachmentIds: [file.id] });
  const thread = await eventually(async () => {
    const messages = await admin.list(`/conversations/${id}/messages`);
    expect(messages.find((one) => one.id === reply.id).deliveryState).toMatch(/^(sent|delivered)$/);
    return messages;
  });
  await gets('Your label');
  await gets(new RegExp(`label\\.png|${file.id}`));
  expect(await received()).not.toContain('private note');
  expect(thread.filter(({ sender }) => sender === 'customer')).toHaveLength(2);
}

// WhatsApp and Facebook share one base address, so each needs a server of its own.
const WEBHOOK_GROUPS = [
  ['instagram', 'whatsapp', 'telegram', 'line', 'wechat', 'x', 'kakao'],
  ['facebook'],
];

describe.each(WEBHOOK_GROUPS.map((types) => ({ types })))(
  'from the bot to a person',
  ({ types }) => {
    const { server, providers, connect } = useProviders(...types);

    it.each(types)('works on %s', async (type) => {
      const received = () =>
        providers[type].delivered.map(({ file, text }) => `${file} ${text}`).join('\n');
      await holdsTheContract(server, { ...(await connect(type)), received });
      expect(providers[type].delivered.at(-1).text).toBe('Your label');
    });
  },
);

describe('from the bot to a person, without a webhook', () => {
  const server = useServer({ environment: { ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32' } });
  const stops: (() => unknown)[] = [];
  afterEach(async () => {
    for (const stop of stops.splice(0).reverse()) await stop();
  });

  async function open(type: string, settings: object = {}) {
    const company = await server.company();
    const { id } = await company.admin.post('/channels', {
      type,
      name: type,
      botEnabled: true,
      ...settings,
    });
    stops.push(() => company.admin.patch(`/channels/${id}`, { enabled: false }));
    return { ...company, channelId: id };
  }

  async function visitorOn(type: string): Promise<Customer> {
    const { admin, visitor, channelId } = await open(type);
    const { say, list } = await visitor(channelId);
    return {
      admin,
      says: say,
      received: async () => JSON.stringify(await list('/widget/messages')),
    };
  }

  const CUSTOMERS: Record<string, () => Promise<Customer>> = {
    web: () => visitorOn('web'),
    app: () => visitorOn('app'),
    async email() {
      const [dovecot, smtp] = await Promise.all([startDovecot(), startSmtp()]);
      stops.push(() => Promise.all([dovecot.stop(), smtp.stop()]));
      const To = 'shop@example.com';
      const { admin } = await open('email', mailSettings(To, dovecot.port, smtp.port));
      const received = () => smtp.received.map(({ source }) => String(source)).join('\n');
      return { admin, received, says: (text) => dovecot.deliver(To, mailOf({ To }, text)) };
    },
    async sms() {
      const peer = await startSmppPeer();
      stops.push(() => peer.stop());
      const { admin } = await open('sms', peer.settings);
      await eventually(() => expect(peer.binds()).not.toEqual([]));
      const received = () =>
        peer
          .submits()
          .map(({ short_message, esm_class }) =>
            Buffer.from(short_message, 'hex').toString('latin1', esm_class & 0x40 ? 6 : 0),
          )
          .join('');
      return {
        admin,
        received,
        says: (text) =>
          peer.deliver('+14155550000', { short_message: ucs2(text) }, { data_coding: 8 }),
      };
    },
  };

  it.each(Object.keys(CUSTOMERS))('works on %s', async (type) => {
    await holdsTheContract(server, await CUSTOMERS[type]());
  });

  it('leaves no channel out', () => {
    expect([...WEBHOOK_GROUPS.flat(), ...Object.keys(CUSTOMERS)].sort()).toEqual(
      [...CHAT_CHANNEL_TYPES].sort(),
    );
  });
});

import { bodyOf, contextFor, partOf } from '../testing/adapter-fixtures';
import { WhatsAppStandIn } from './testing/whatsapp.stand-in';
import { whatsAppAdapter as adapter } from './whatsapp.adapter';
import { parseWhatsApp } from './whatsapp.parser';

const provider = new WhatsAppStandIn();
const parse = (value: object) => parseWhatsApp(bodyOf(provider.envelope(value)));
const parseMessage = (message: object) =>
  parse({ messages: [{ from: '1555', id: 'm', ...message }] });

beforeAll(() => provider.start());
afterAll(() => provider.stop());
beforeEach(() => provider.reset());

describe('reading WhatsApp', () => {
  it.each([
    [
      { type: 'document', document: { id: '9', filename: 'a.pdf', caption: 'Bill' } },
      { text: 'Bill', attachments: [{ ref: '9', name: 'a.pdf' }] },
    ],
    [
      { type: 'location', location: { latitude: 0, longitude: -46.6, name: 'Shop' } },
      { attachments: [], extras: { location: { latitude: 0, longitude: -46.6, label: 'Shop' } } },
    ],
    [
      { type: 'interactive', interactive: { list_reply: { id: 'b', title: 'Billing' } } },
      { text: 'Billing', extras: { buttonId: 'b' } },
    ],
    [{ type: 'text', text: { body: 'Yes' }, context: { id: 'q' } }, { quotedId: 'q' }],
    [{ type: 'hologram' }, { kind: 'message', extras: { unsupported: 'hologram' } }],
    [{ reaction: { message_id: 'q' } }, { kind: 'reaction', targetId: 'q', text: '' }],
    [
      { edit: { original_message_id: 'q', message: { type: 'text', text: { body: 'New' } } } },
      { kind: 'edit', targetId: 'q', text: 'New' },
    ],
    [{ revoke: { original_message_id: 'q' } }, { kind: 'delete', targetId: 'q' }],
    [{ system: { wa_id: '1666' } }, { kind: 'identity', previousId: '1555', senderId: '1666' }],
  ])('reads %j', (message, event) => {
    expect(parseMessage(message)).toMatchObject([event]);
  });

  it('walks the whole batch, and gives each sender their own name and ids', () => {
    const events = parse({
      contacts: [
        { user_id: 'US.1', profile: { username: 'ana' } },
        { wa_id: '1666', user_id: 'US.2', profile: { name: 'Bo' } },
      ],
      messages: [{ from: '1666', type: 'text' }, null, { from_user_id: 'US.1', type: 'text' }],
      statuses: [{ id: 's', status: 'failed', errors: [{ code: 131047 }] }],
    });
    expect(events).toMatchObject([
      { senderId: '1666', aliases: ['US.2'], profile: { name: 'Bo', phone: '+1666' } },
      { kind: 'other' },
      { senderId: 'US.1', profile: { name: 'ana', phone: undefined } },
      { state: 'failed', error: 'The time for replying on this channel has run out (131047)' },
    ]);
  });

  it("answers Meta's handshake only with our token", () => {
    const ask = (token: string) =>
      adapter.webhook.handshake(
        new URLSearchParams({
          'hub.mode': 'subscribe',
          'hub.verify_token': token,
          'hub.challenge': '7',
        }),
        contextFor(adapter, provider).settings,
      );
    expect([ask('meta-verify-token')?.body, ask('other')]).toEqual(['7', null]);
  });
});

describe('sending on WhatsApp', () => {
  it('addresses a user id as the recipient', async () => {
    await adapter.send(
      partOf({ to: { ...partOf().to, id: 'US.1' } }),
      contextFor(adapter, provider),
    );
    expect(provider.delivered[0].call.body.recipient).toBe('US.1');
  });

  it('lists the approved templates that take only text, from every page', async () => {
    expect(await adapter.listTemplates(contextFor(adapter, provider))).toMatchObject([
      { text: 'Order {{1}}\n\nHello {{2}}, it arrives on {{3}}.', valueCount: 3 },
      { text: 'Hello {{1}}, may we continue?', valueCount: 1 },
    ]);
  });

  it("puts a template's values into their own components", async () => {
    const send = (name: string, values: string[]) =>
      adapter.send(
        partOf({ extras: { template: { name, language: 'en', values } } }),
        contextFor(adapter, provider),
      );
    await send('order_update', ['42', 'Ana', 'Monday']);
    await send('follow_up', ['Ana']);
    expect(provider.delivered.map(({ call }) => call.body.template.components)).toMatchObject([
      [
        { type: 'header', parameters: [{ text: '42' }] },
        { type: 'body', parameters: [{ text: 'Ana' }, { text: 'Monday' }] },
      ],
      [{ type: 'body', parameters: [{ text: 'Ana', parameter_name: 'first_name' }] }],
    ]);
    await expect(send('draft', [])).rejects.toMatchObject({ reason: 'templateRefused' });
  });
});

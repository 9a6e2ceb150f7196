import { graphRefusal, MetaStandIn } from '../../meta/testing/meta.stand-in';
import { type Answer, type Call, type CustomerMessage, PHOTO } from '../../testing/stand-in';

const TEMPLATES = [
  {
    name: 'order_update',
    language: 'en',
    status: 'APPROVED',
    components: [
      { type: 'HEADER', format: 'TEXT', text: 'Order {{1}}' },
      { type: 'BODY', text: 'Hello {{1}}, it arrives on {{2}}.' },
    ],
  },
  {
    name: 'follow_up',
    language: 'en',
    status: 'APPROVED',
    components: [{ type: 'BODY', text: 'Hello {{first_name}}, may we continue?' }],
  },
  { name: 'draft', language: 'en', status: 'PENDING', components: [{ type: 'BODY', text: 'Hi' }] },
  {
    name: 'poster',
    language: 'en',
    status: 'APPROVED',
    components: [
      { type: 'HEADER', format: 'IMAGE' },
      { type: 'BODY', text: 'Sale' },
    ],
  },
];

export class WhatsAppStandIn extends MetaStandIn {
  constructor() {
    super();
    Object.assign(this.settings, { phoneNumberId: '106540', businessAccountId: '102290' });
  }

  envelope(value: object, phoneNumberId = this.settings.phoneNumberId) {
    const change = {
      field: 'messages',
      value: { metadata: { phone_number_id: phoneNumberId }, ...value },
    };
    return { object: 'whatsapp_business_account', entry: [{ id: '102290', changes: [change] }] };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    const content = photo
      ? { type: 'image', image: { id: 'media-1', mime_type: 'image/png' } }
      : { type: 'text', text: { body: text } };
    return this.envelope({
      contacts: [{ wa_id: from, profile: { name: 'Ana Lima' } }],
      messages: [{ from, id, timestamp: String(Math.floor(this.now() / 1000)), ...content }],
    });
  }

  protected refusal(fault: string): Answer {
    return graphRefusal({ outage: 131016, rateLimit: 130429 }[fault] ?? 131026);
  }

  protected answer(call: Call): Answer | undefined {
    if (!this.isAuthorised(call)) return graphRefusal(190);
    switch (call.path.replace('/v25.0', '')) {
      case '/media-1':
        return { json: { url: `${this.url}/lookaside` } };
      case '/lookaside':
        return { bytes: PHOTO };
      case '/106540':
        return { json: { verified_name: 'Example Shop', display_phone_number: '+1 555-0100' } };
      case '/106540/media':
        return { json: { id: this.upload(call.body.file) } };
      case '/106540/messages':
        return this.send(call);
      case '/102290/subscribed_apps':
        return { json: { success: true } };
      case '/102290/message_templates':
        return call.query.has('after')
          ? { json: { data: TEMPLATES.slice(1) } }
          : { json: { data: [TEMPLATES[0]], paging: { next: 'more', cursors: { after: '1' } } } };
    }
  }

  private send(call: Call): Answer {
    const { body } = call;
    const text = body.text?.body ?? body.interactive?.body.text ?? body.template?.name ?? '';
    const buttons = (body.interactive?.action.buttons ?? []).map(({ reply }: any) => reply.title);
    const isInvalid =
      body.messaging_product !== 'whatsapp' ||
      text.length > (buttons.length > 0 ? 1024 : 4096) ||
      buttons.length > 3 ||
      buttons.some((title: string) => title.length > 20) ||
      /\D/.test(body.to ?? '');
    if (isInvalid) return graphRefusal(100);
    const file = this.uploads.get(body[body.type].id);
    return this.deliver([{ to: body.to ?? body.recipient, text, buttons, file, call }], (id) => ({
      json: { messages: [{ id }] },
    }));
  }
}

import {
  type Answer,
  type Call,
  type CustomerMessage,
  hmac,
  jsonRequest,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

export const graphRefusal = (code: number, subcode?: number): Answer => ({
  status: 400,
  json: { error: { code, error_subcode: subcode, message: `Error ${code}` } },
});

export abstract class MetaStandIn extends StandIn {
  settings: Record<string, string> = {
    accessToken: 'meta-access-token',
    appSecret: 'meta-app-secret',
    verifyToken: 'meta-verify-token',
  };

  endpoints(): Record<string, string> {
    return { META_GRAPH_URL: `${this.url}/v25.0` };
  }

  /** Meta writes non-ASCII as escapes, so a re-serialised body would fail the signature. */
  sign(payload: unknown) {
    const escaped = JSON.stringify(payload).replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    return jsonRequest(escaped, (body) => ({
      'x-hub-signature-256': `sha256=${hmac(this.settings.appSecret, body, 'hex')}`,
    }));
  }

  protected isAuthorised({ headers }: Call): boolean {
    return !this.revoked && headers.authorization?.startsWith('Bearer meta-access-token') === true;
  }
}

export class MessengerStandIn extends MetaStandIn {
  readonly accountId = '1784100';

  constructor(private readonly object: 'page' | 'instagram') {
    super();
    this.settings[object === 'page' ? 'pageId' : 'accountId'] = this.accountId;
  }

  override endpoints(): Record<string, string> {
    const own = { INSTAGRAM_GRAPH_URL: `${this.url}/v25.0` };
    return { ...super.endpoints(), ...(this.object === 'instagram' && own) };
  }

  envelope(from: string, ...events: object[]) {
    const parties = { sender: { id: from }, recipient: { id: this.accountId } };
    const messaging = events.map((event) => ({ ...parties, timestamp: this.now(), ...event }));
    return { object: this.object, entry: [{ id: this.accountId, messaging }] };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    const attachments = [{ type: 'image', payload: { url: `${this.url}/cdn/photo.png` } }];
    return this.envelope(from, { message: { mid: id, ...(photo ? { attachments } : { text }) } });
  }

  protected refusal(fault: string): Answer {
    return graphRefusal({ outage: 2, rateLimit: 613 }[fault] ?? 551);
  }

  protected answer(call: Call): Answer | undefined {
    const { path, body } = call;
    if (path === '/cdn/photo.png') return { bytes: PHOTO };
    if (!this.isAuthorised(call)) return graphRefusal(190);
    if (path === '/refresh_access_token') return { json: { access_token: 'meta-access-token-2' } };
    if (path.endsWith('/subscribed_apps')) return { json: { success: true } };
    if (path === '/v25.0/me/message_attachments') {
      return { json: { attachment_id: this.upload(body.filedata) } };
    }
    if (path === '/v25.0/me/messages') return this.send(call);
    if (path === '/v25.0/me' || path === `/v25.0/${this.accountId}`) {
      return { json: { id: this.accountId, name: 'Example Shop', username: 'exampleshop' } };
    }
    return { json: { first_name: 'Ana', last_name: 'Lima', name: 'Ana Lima' } };
  }

  private send(call: Call): Answer {
    const { text = '', attachment, quick_replies: replies = [] } = call.body.message;
    const isTooLong = this.object === 'page' ? text.length > 2000 : Buffer.byteLength(text) > 1000;
    const buttons = replies.map(({ title }: any) => title);
    if (isTooLong || buttons.length > 13 || Boolean(text) === Boolean(attachment)) {
      return graphRefusal(100);
    }
    const file = attachment?.payload.url ?? this.uploads.get(attachment?.payload.attachment_id);
    return this.deliver([{ to: call.body.recipient.id, text, buttons, file, call }], (id) => ({
      json: { message_id: id },
    }));
  }
}

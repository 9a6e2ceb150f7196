import {
  type Answer,
  type Call,
  type CustomerMessage,
  hmac,
  jsonRequest,
  nextNumber,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

const refuse = (status: number, detail: string): Answer => ({ status, json: { detail } });

export class XStandIn extends StandIn {
  settings = {
    userId: '4337869213',
    consumerSecret: 'x-consumer-secret',
    clientId: 'x-client',
    refreshToken: 'x-refresh-token',
  };
  accessToken = '';
  private refreshToken = this.settings.refreshToken;

  endpoints() {
    return { X_API_URL: this.url };
  }

  override reset(): void {
    super.reset();
    this.refreshToken = this.settings.refreshToken;
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    const link = 'https://t.co/abc';
    const media = { id_str: '77', url: link, media_url_https: 'https://ton.x.com/dm/1/77/a.png' };
    const created = {
      sender_id: from,
      target: { recipient_id: this.settings.userId },
      message_data: photo ? { text: ` ${link}`, attachment: { type: 'media', media } } : { text },
    };
    return {
      for_user_id: this.settings.userId,
      direct_message_events: [
        { type: 'message_create', id, created_timestamp: `${this.now()}`, message_create: created },
      ],
      users: { [from]: { name: 'Ana Lima' } },
    };
  }

  sign(payload: unknown) {
    return jsonRequest(payload, (body) => ({
      'x-twitter-webhooks-signature': `sha256=${hmac(this.settings.consumerSecret, body, 'base64')}`,
    }));
  }

  protected refusal(fault: string): Answer {
    const reset = { 'x-rate-limit-reset': String(Math.ceil(this.now() / 1000) + 1) };
    return { ...refuse({ outage: 503, rateLimit: 429 }[fault] ?? 403, fault), headers: reset };
  }

  protected answer(call: Call): Answer | undefined {
    const { path, headers, body } = call;
    if (path === '/2/oauth2/token') {
      if (this.revoked || body.refresh_token !== this.refreshToken) {
        return { status: 400, json: { error: 'invalid_request' } };
      }
      [this.accessToken, this.refreshToken] = [nextNumber(), nextNumber()];
      const tokens = { access_token: this.accessToken, refresh_token: this.refreshToken };
      return { json: { ...tokens, expires_in: 7200 } };
    }
    if (this.revoked || headers.authorization !== `Bearer ${this.accessToken}`) {
      return refuse(401, 'Unauthorized');
    }
    if (path === '/2/users/me') return { json: { data: { id: '4337869213', username: 'shop' } } };
    if (path === '/2/media/upload') return { json: { data: { id: this.upload(body.media) } } };
    if (/^\/2\/dm_conversations\/media\/\d+\/77\/a\.png$/.test(path)) return { bytes: PHOTO };

    const to = /^\/2\/dm_conversations\/with\/(\d+)\/messages$/.exec(path)?.[1];
    const { text = '', attachments } = body;
    if (!to || text.length > 10_000) return refuse(400, 'Invalid Request');
    const file = this.uploads.get(attachments?.[0].media_id);
    return this.deliver([{ to, text, buttons: [], file, call }], (id) => ({
      status: 201,
      json: { data: { dm_event_id: id } },
    }));
  }
}

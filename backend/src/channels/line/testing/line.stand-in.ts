import {
  type Answer,
  type Call,
  type CustomerMessage,
  hmac,
  jsonRequest,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

const refuse = (status: number, message: string): Answer => ({ status, json: { message } });

export class LineStandIn extends StandIn {
  settings = { channelSecret: 'line-channel-secret', accessToken: 'line-access-token' };
  readonly replyTokens = new Map<string, string>();
  monthlyLimitReached = false;

  endpoints() {
    return { LINE_API_URL: this.url, LINE_DATA_URL: `${this.url}/data` };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    this.replyTokens.set(`reply-${id}`, from);
    const content = photo
      ? { type: 'image', contentProvider: { type: 'line' } }
      : { type: 'text', text };
    const event = {
      type: 'message',
      mode: 'active',
      webhookEventId: `event-${id}`,
      timestamp: this.now(),
      replyToken: `reply-${id}`,
      source: { type: 'user', userId: from },
      message: { id, ...content },
    };
    return { destination: 'Ubot', events: [event] };
  }

  sign(payload: unknown) {
    return jsonRequest(payload, (body) => ({
      'x-line-signature': hmac(this.settings.channelSecret, body, 'base64'),
    }));
  }

  protected refusal(fault: string): Answer {
    if (fault === 'outage') return refuse(500, 'Internal server error');
    if (fault === 'rateLimit') return refuse(429, 'The API rate limit has been exceeded.');
    return refuse(403, 'Failed to send messages');
  }

  protected answer(call: Call): Answer | undefined {
    const { path, headers, body } = call;
    if (this.revoked || headers.authorization !== `Bearer ${this.settings.accessToken}`) {
      return refuse(401, 'Authentication failed');
    }
    if (path === '/v2/bot/info') return { json: { displayName: 'Example Shop' } };
    if (path.startsWith('/v2/bot/profile/')) return { json: { displayName: 'Ana Lima' } };
    if (/^\/data\/v2\/bot\/message\/\d+\/content$/.test(path)) return { bytes: PHOTO };
    if (path === '/v2/bot/message/reply') {
      const to = this.replyTokens.get(body.replyToken);
      this.replyTokens.delete(body.replyToken);
      return to ? this.send(to, call) : refuse(400, 'Invalid reply token');
    }
    if (path !== '/v2/bot/message/push') return undefined;
    if (this.monthlyLimitReached) return refuse(429, 'You have reached your monthly limit.');
    const key = headers['x-line-retry-key'];
    const earlier = this.delivered.find(
      (sent) => key && sent.call.headers['x-line-retry-key'] === key,
    );
    return earlier
      ? { status: 409, json: { sentMessages: [{ id: earlier.id }] } }
      : this.send(body.to, call);
  }

  private send(to: string, call: Call): Answer {
    const [{ text = '', quickReply, originalContentUrl: file }] = call.body.messages;
    const buttons = (quickReply?.items ?? []).map(({ action }: any) => action.label);
    if (text.length > 5000 || buttons.length > 13) return refuse(400, 'The body has 1 error(s)');
    return this.deliver([{ to, text, buttons, file, call }], (id) => ({
      json: { sentMessages: [{ id }] },
    }));
  }
}

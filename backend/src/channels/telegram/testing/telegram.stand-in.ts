import {
  type Answer,
  type Call,
  type CustomerMessage,
  jsonRequest,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

const result = (value: unknown): Answer => ({ json: { ok: true, result: value } });
const refuse = (status: number, description: string, parameters?: object): Answer => ({
  status,
  json: { ok: false, error_code: status, description, parameters },
});

export class TelegramStandIn extends StandIn {
  settings = { botToken: '123456:telegram-token', webhookSecret: 'telegram-webhook-secret' };

  endpoints() {
    return { TELEGRAM_API_URL: this.url };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    const sizes = [90, 1280, 320].map((width) => ({ file_id: `p${width}`, width, height: width }));
    const message = {
      message_id: Number(id),
      date: Math.floor(this.now() / 1000),
      chat: { id: Number(from), type: 'private' },
      from: { id: Number(from), first_name: 'Ana', last_name: 'Lima' },
      ...(photo ? { photo: sizes } : { text }),
    };
    return { update_id: Number(id), message };
  }

  sign(payload: unknown) {
    const secret = this.settings.webhookSecret;
    return jsonRequest(payload, () => ({ 'x-telegram-bot-api-secret-token': secret }));
  }

  protected refusal(fault: string): Answer {
    if (fault === 'outage') return refuse(500, 'Internal Server Error');
    if (fault === 'rateLimit') return refuse(429, 'Too Many Requests', { retry_after: 1 });
    return refuse(403, 'Forbidden: bot was blocked by the user');
  }

  protected answer(call: Call): Answer | undefined {
    const [, method] = call.path.split(`/bot${this.settings.botToken}/`);
    if (!method || this.revoked) return refuse(401, 'Unauthorized');
    if (method === 'getMe') return result({ username: 'example_bot' });
    if (method === 'setWebhook') {
      return /^[\w-]{1,256}$/.test(call.body.secret_token)
        ? result(true)
        : refuse(400, 'Bad secret');
    }
    if (method === 'getFile') {
      return call.body.file_id === 'p1280'
        ? result({ file_path: 'photos/1.png' })
        : refuse(400, 'Bad Request: file is too big');
    }
    if (method === 'photos/1.png') return { bytes: PHOTO };

    const { chat_id: to, text = '', reply_markup: markup, photo, document } = call.body;
    const keys = markup?.inline_keyboard.flat() ?? [];
    if (text.length > 4096 || keys.some((key: any) => Buffer.byteLength(key.callback_data) > 64)) {
      return refuse(400, 'Bad Request: too long');
    }
    const buttons = keys.map((key: any) => key.text);
    return this.deliver([{ to, text, buttons, file: (photo ?? document)?.name, call }], (id) =>
      result({ message_id: Number(id), chat: { id: Number(to) } }),
    );
  }
}

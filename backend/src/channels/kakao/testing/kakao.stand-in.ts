import {
  type Answer,
  type Call,
  type CustomerMessage,
  jsonRequest,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

const SUCCESS: Answer = { json: { status: 'SUCCESS' } };
const fail = (status: number, message: string) => ({ status, json: { status: 'FAIL', message } });

export class KakaoStandIn extends StandIn {
  settings: Record<string, string> = {
    botId: 'bot1',
    skillSecret: 'kakao-skill-secret',
    restApiKey: 'kakao-rest-key',
  };
  offersCallback = true;
  isFriend = true;
  private readonly callbacks = new Map<string, string>();

  endpoints() {
    return { KAKAO_API_URL: this.url };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    const url = `${this.url}/photo.png`;
    this.callbacks.set(`/callback/${id}`, from);
    const userRequest = {
      user: { id: from, type: 'botUserKey', properties: { isFriend: this.isFriend } },
      utterance: photo ? url : text,
      params: photo ? { media: { type: 'image', url } } : {},
      ...(this.offersCallback && { callbackUrl: `${this.url}/callback/${id}` }),
    };
    return { requestId: id, bot: { id: 'bot1!' }, action: { clientExtra: null }, userRequest };
  }

  sign({ requestId, ...payload }: any) {
    const headers = { 'x-skill-secret': this.settings.skillSecret, 'x-request-id': requestId };
    return jsonRequest(payload, () => headers);
  }

  protected refusal(fault: string): Answer {
    return fail({ outage: 500, rateLimit: 429 }[fault] ?? 400, fault);
  }

  protected answer(call: Call): Answer | undefined {
    const { path, headers, body } = call;
    if (path === '/photo.png') return { bytes: PHOTO };
    if (path === '/v2/bots/bot1/talk') {
      if (this.revoked || headers.authorization !== 'KakaoAK kakao-rest-key') {
        return fail(401, 'Unauthorized');
      }
      const message = { to: body.user[0].id, text: body.event.data.text, buttons: [], call };
      return this.deliver([message], () => SUCCESS);
    }
    const to = this.callbacks.get(path);
    const { outputs, quickReplies = [] } = body.template;
    if (!to || this.revoked) return fail(200, 'Invalid callback token');
    if (outputs.length > 3 || outputs.some((one: any) => one.simpleText?.text.length > 1000)) {
      return fail(200, 'Invalid skill json format');
    }
    const messages = outputs.map(({ simpleText, simpleImage }: any) => ({
      to,
      text: simpleText?.text ?? '',
      file: simpleImage?.imageUrl,
      buttons: quickReplies.map(({ label }: any) => label),
      call,
    }));
    return this.deliver(messages, () => {
      this.callbacks.delete(path);
      return SUCCESS;
    });
  }
}

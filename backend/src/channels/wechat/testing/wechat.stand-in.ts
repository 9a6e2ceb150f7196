import { createCipheriv, createHash, randomBytes } from 'node:crypto';
import {
  type Answer,
  type Call,
  type CustomerMessage,
  nextNumber,
  PHOTO,
  StandIn,
} from '../../testing/stand-in';

const errcode = (code: number): Answer => ({ json: { errcode: code, errmsg: `error ${code}` } });

export function weChatXml(members: Record<string, unknown>): string {
  const elements = Object.entries(members).map(
    ([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`,
  );
  return `<xml>${elements.join('\n')}</xml>`;
}

export class WeChatStandIn extends StandIn {
  settings = {
    appId: 'wxb11529c136998cb6',
    appSecret: 'wechat-app-secret',
    token: 'wechattoken',
    encodingAesKey: 'abcdefghijklmnopqrstuvwxyz0123456789ABCDEFG',
  };
  accessToken = nextNumber();

  endpoints() {
    return { WECHAT_API_URL: this.url };
  }

  payload({ from, id, text, photo }: Required<CustomerMessage>) {
    return {
      ToUserName: 'gh_shop',
      FromUserName: from,
      CreateTime: Math.floor(this.now() / 1000),
      MsgId: id,
      ...(photo ? { MsgType: 'image', MediaId: 'media-1' } : { MsgType: 'text', Content: text }),
    };
  }

  signedQuery(...extra: string[]): URLSearchParams {
    const [timestamp, nonce] = ['1700000000', '4242'];
    const sha1 = (pieces: string[]) =>
      createHash('sha1')
        .update([this.settings.token, timestamp, nonce, ...pieces].sort().join(''))
        .digest('hex');
    return new URLSearchParams({
      timestamp,
      nonce,
      signature: sha1([]),
      msg_signature: sha1(extra),
    });
  }

  sign(members: Record<string, unknown>) {
    const xml = Buffer.from(weChatXml(members));
    const header = randomBytes(20);
    header.writeUInt32BE(xml.length, 16);
    const plain = Buffer.concat([header, xml, Buffer.from(this.settings.appId)]);
    const padding = 32 - (plain.length % 32);
    const key = Buffer.from(`${this.settings.encodingAesKey}=`, 'base64');
    const sealed = createCipheriv('aes-256-cbc', key, key.subarray(0, 16))
      .setAutoPadding(false)
      .update(Buffer.concat([plain, Buffer.alloc(padding, padding)]))
      .toString('base64');
    const body = Buffer.from(weChatXml({ ToUserName: 'gh_shop', Encrypt: sealed }));
    return { query: this.signedQuery(sealed), headers: { 'content-type': 'text/xml' }, body };
  }

  protected refusal(fault: string): Answer {
    return errcode({ outage: -1, rateLimit: 45011 }[fault] ?? 48002);
  }

  protected answer(call: Call): Answer | undefined {
    const { path, query, body } = call;
    if (path === '/cgi-bin/stable_token') {
      return this.revoked || body.secret !== this.settings.appSecret
        ? errcode(40125)
        : { json: { access_token: this.accessToken, expires_in: 7200 } };
    }
    if (this.revoked || query.get('access_token') !== this.accessToken) return errcode(42001);
    if (path === '/cgi-bin/media/upload') return { json: { media_id: this.upload(body.media) } };
    if (path === '/cgi-bin/media/get') {
      if (query.get('media_id') === 'video-1')
        return { json: { video_url: `${this.url}/cgi-bin/video?${query}` } };
      return query.get('media_id') === 'media-1' ? { bytes: PHOTO } : errcode(40007);
    }
    if (path === '/cgi-bin/video') return { bytes: PHOTO };

    const text = body.text?.content ?? body.msgmenu?.head_content ?? '';
    if (Buffer.byteLength(text) > 2048) return errcode(45002);
    const buttons = (body.msgmenu?.list ?? []).map(({ content }: any) => content);
    const file = this.uploads.get(body.image?.media_id);
    return this.deliver([{ to: body.touser, text, buttons, file, call }], () => errcode(0));
  }
}

import type { ChannelSetup, Webhook } from '../adapter/adapter';
import { Credential } from '../adapter/setting-fields';
import { hmacSha256, proofMatches } from '../adapter/signatures';

export class MetaSettings {
  @Credential() accessToken!: string;
  @Credential() appSecret!: string;
  @Credential() verifyToken!: string;
}

export const META_GENERATED: ChannelSetup<MetaSettings>['generated'] = {
  verifyToken: { label: { en: 'Verify token', zh: '验证口令' } },
};

export const APP_SECRET_FIELD = {
  label: { en: 'App secret', zh: '应用密钥' },
  hint: { en: 'In the app: Settings, Basic', zh: '位于应用的“设置 - 基本”' },
  secret: true,
};

export function metaWebhook<Settings extends MetaSettings>(
  accountId: (settings: Settings) => string,
): Webhook<Settings> {
  return {
    accountId,
    handshake(query, { verifyToken }) {
      const challenge = query.get('hub.challenge');
      const isOurs = proofMatches(query.get('hub.verify_token'), verifyToken);
      return isOurs && challenge && query.get('hub.mode') === 'subscribe'
        ? { contentType: 'text/plain', body: challenge }
        : null;
    },
    verify({ headers, body }, { appSecret }) {
      const expected = `sha256=${hmacSha256(appSecret, body, 'hex')}`;
      return proofMatches(headers['x-hub-signature-256'], expected) ? body : null;
    },
  };
}

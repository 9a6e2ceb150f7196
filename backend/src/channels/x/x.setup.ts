import { Nullable } from '@contact-center/contract/fields';
import type { ChannelSetup } from '../adapter/adapter';
import { Credential, NumericId } from '../adapter/setting-fields';

export class XSettings {
  @NumericId() userId!: string;
  @Credential() consumerSecret!: string;
  @Credential() clientId!: string;
  @Nullable() @Credential() clientSecret?: string | null;
  @Credential() refreshToken!: string;
}

export const xSetup: ChannelSetup<XSettings> = {
  input: XSettings,
  summary: { en: 'Direct messages to your X account', zh: 'X 账号收到的私信' },
  before: [
    {
      en: 'At developer.x.com, create an app with OAuth 2.0 and access to direct messages.',
      zh: '在 developer.x.com 创建应用，启用 OAuth 2.0 和私信权限。',
    },
    {
      en: 'Authorise your account with dm.read, dm.write, tweet.read, users.read, media.write and offline.access.',
      zh: '以 dm.read、dm.write、tweet.read、users.read、media.write 和 offline.access 授权账号。',
    },
  ],
  after: [
    {
      en: 'Register the webhook address in the app, and subscribe your account to dm.received, dm.sent and dm.read.',
      zh: '在应用中注册回调地址，并为账号订阅 dm.received、dm.sent 和 dm.read。',
    },
  ],
  fields: {
    userId: { label: { en: "The account's user ID", zh: '账号的用户编号' } },
    consumerSecret: { label: { en: 'Consumer secret', zh: 'Consumer 密钥' }, secret: true },
    clientId: { label: { en: 'OAuth 2.0 client ID', zh: 'OAuth 2.0 客户端编号' } },
    clientSecret: {
      label: { en: 'OAuth 2.0 client secret', zh: 'OAuth 2.0 客户端密钥' },
      secret: true,
    },
    refreshToken: {
      label: { en: 'Refresh token', zh: '刷新令牌' },
      hint: { en: 'It works once, so use it nowhere else', zh: '仅可使用一次，请勿在别处使用' },
      secret: true,
    },
  },
};

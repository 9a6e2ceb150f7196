import { OneOf } from '@contact-center/contract/fields';
import type { ChannelSetup } from '../adapter/adapter';
import { NumericId } from '../adapter/setting-fields';
import { META_GENERATED, MetaSettings } from '../meta/meta-webhook';

export class InstagramSettings extends MetaSettings {
  @NumericId() accountId!: string;
  @OneOf(['instagram', 'page']) login: 'instagram' | 'page' = 'instagram';
}

export const instagramSetup: ChannelSetup<InstagramSettings> = {
  input: InstagramSettings,
  summary: { en: 'Direct messages to your professional account', zh: '专业账户收到的私信' },
  before: [
    {
      en: 'At developers.facebook.com, create an app and add Instagram to it.',
      zh: '在 developers.facebook.com 创建应用，并添加 Instagram。',
    },
    {
      en: 'Add your professional account and generate a token that may manage messages.',
      zh: '添加专业账户，并生成可管理消息的口令。',
    },
  ],
  after: [
    {
      en: 'In the Instagram settings, under Webhooks, paste the webhook address and the verify token.',
      zh: '在 Instagram 设置的 Webhooks 中，粘贴回调地址和验证口令。',
    },
  ],
  fields: {
    login: {
      label: { en: 'The token comes from', zh: '口令来源' },
      initial: 'instagram',
      choices: {
        instagram: { en: 'Instagram Login', zh: 'Instagram 登录' },
        page: { en: 'A linked Facebook Page', zh: '关联的 Facebook 主页' },
      },
    },
    accountId: { label: { en: 'Instagram account ID', zh: 'Instagram 账户编号' } },
    accessToken: { label: { en: 'Access token', zh: '访问令牌' }, secret: true },
    appSecret: {
      label: { en: 'App secret', zh: '应用密钥' },
      hint: {
        en: 'With Instagram Login, the Instagram app secret',
        zh: '使用 Instagram 登录时，填写 Instagram 应用密钥',
      },
      secret: true,
    },
  },
  generated: META_GENERATED,
};

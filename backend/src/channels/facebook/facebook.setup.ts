import type { ChannelSetup } from '../adapter/adapter';
import { NumericId } from '../adapter/setting-fields';
import { APP_SECRET_FIELD, META_GENERATED, MetaSettings } from '../meta/meta-webhook';

export class FacebookSettings extends MetaSettings {
  @NumericId() pageId!: string;
}

export const facebookSetup: ChannelSetup<FacebookSettings> = {
  input: FacebookSettings,
  summary: {
    en: 'Messenger chats with your Facebook Page',
    zh: 'Facebook 公共主页的 Messenger 消息',
  },
  before: [
    {
      en: 'At developers.facebook.com, create an app and add Messenger to it.',
      zh: '在 developers.facebook.com 创建应用，并添加 Messenger。',
    },
    {
      en: 'Connect your Page and generate a Page token with the pages_messaging permission.',
      zh: '关联公共主页，并生成具有 pages_messaging 权限的主页口令。',
    },
  ],
  after: [
    {
      en: 'In the Messenger settings, under Webhooks, paste the webhook address and the verify token.',
      zh: '在 Messenger 设置的 Webhooks 中，粘贴回调地址和验证口令。',
    },
    {
      en: 'To reply after 24 hours, ask Meta for the Human Agent permission.',
      zh: '如需在 24 小时后回复，请向 Meta 申请 Human Agent 权限。',
    },
  ],
  fields: {
    pageId: { label: { en: 'Page ID', zh: '主页编号' } },
    accessToken: { label: { en: 'Page access token', zh: '主页访问令牌' }, secret: true },
    appSecret: APP_SECRET_FIELD,
  },
  generated: META_GENERATED,
};

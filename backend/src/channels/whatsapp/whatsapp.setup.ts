import type { ChannelSetup } from '../adapter/adapter';
import { NumericId } from '../adapter/setting-fields';
import { APP_SECRET_FIELD, META_GENERATED, MetaSettings } from '../meta/meta-webhook';

export class WhatsAppSettings extends MetaSettings {
  @NumericId() phoneNumberId!: string;
  @NumericId() businessAccountId!: string;
}

export const whatsAppSetup: ChannelSetup<WhatsAppSettings> = {
  input: WhatsAppSettings,
  summary: {
    en: "Your business number, through Meta's Cloud API",
    zh: '通过 Meta Cloud API 接入企业号码',
  },
  before: [
    {
      en: 'At developers.facebook.com, create a business app and add WhatsApp to it.',
      zh: '在 developers.facebook.com 创建商务应用，并添加 WhatsApp。',
    },
    {
      en: 'In Business settings, add a system user and generate a token that never expires.',
      zh: '在业务设置中添加系统用户，并生成永久有效的口令。',
    },
  ],
  after: [
    {
      en: 'Under WhatsApp, Configuration, paste the webhook address and the verify token.',
      zh: '在“WhatsApp - 配置”中粘贴回调地址和验证口令。',
    },
    {
      en: 'Subscribe to the fields messages, smb_message_echoes and user_id_update.',
      zh: '订阅 messages、smb_message_echoes 和 user_id_update 字段。',
    },
  ],
  fields: {
    phoneNumberId: {
      label: { en: 'Phone number ID', zh: '电话号码编号' },
      hint: { en: 'Under API Setup; not the number itself', zh: '位于“API 设置”，并非号码本身' },
    },
    businessAccountId: {
      label: { en: 'WhatsApp Business Account ID', zh: 'WhatsApp Business 账户编号' },
    },
    accessToken: { label: { en: 'Access token', zh: '访问令牌' }, secret: true },
    appSecret: APP_SECRET_FIELD,
  },
  generated: META_GENERATED,
};

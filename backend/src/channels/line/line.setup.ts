import type { ChannelSetup } from '../adapter/adapter';
import { Credential } from '../adapter/setting-fields';

export class LineSettings {
  @Credential() channelSecret!: string;
  @Credential() accessToken!: string;
}

export const lineSetup: ChannelSetup<LineSettings> = {
  input: LineSettings,
  summary: { en: 'Chats with your LINE Official Account', zh: 'LINE 官方账号的聊天消息' },
  before: [
    {
      en: 'Enable the Messaging API for your Official Account, then open it at developers.line.biz.',
      zh: '为官方账号启用 Messaging API，然后在 developers.line.biz 中打开。',
    },
    {
      en: 'On the Messaging API tab, issue a long-lived channel access token.',
      zh: '在 Messaging API 页签中签发长期有效的访问令牌。',
    },
  ],
  after: [
    {
      en: 'On the Messaging API tab, paste the webhook address and switch on Use webhook.',
      zh: '在 Messaging API 页签中粘贴回调地址，并开启 Use webhook。',
    },
    {
      en: 'Switch on Webhook redelivery, or messages sent while this server is down are lost.',
      zh: '请开启 Webhook redelivery，否则服务器停机期间的消息会丢失。',
    },
  ],
  fields: {
    channelSecret: {
      label: { en: 'Channel secret', zh: '频道密钥' },
      hint: { en: 'On the Basic settings tab', zh: '位于 Basic settings 页签' },
      secret: true,
    },
    accessToken: { label: { en: 'Channel access token', zh: '频道访问令牌' }, secret: true },
  },
};

import { Text } from '@contact-center/contract/fields';
import type { ChannelSetup } from '../adapter/adapter';
import { Credential } from '../adapter/setting-fields';

const TOKEN_FORMAT = {
  pattern: /^\d+:[\w-]+$/,
  code: 'botToken',
  message: 'A bot token looks like 123456:ABC-DEF',
};

export class TelegramSettings {
  @Text({ max: 200, format: TOKEN_FORMAT }) botToken!: string;
  @Credential() webhookSecret!: string;
}

export const telegramSetup: ChannelSetup<TelegramSettings> = {
  input: TelegramSettings,
  summary: { en: 'Private chats with your Telegram bot', zh: 'Telegram 机器人的私聊消息' },
  before: [
    {
      en: 'In Telegram, send /newbot to @BotFather and copy the token that it gives you.',
      zh: '在 Telegram 中向 @BotFather 发送 /newbot，并复制得到的令牌。',
    },
  ],
  after: [
    {
      en: 'The webhook address is registered with Telegram for you. Write to your bot to try it.',
      zh: '回调地址会自动注册到 Telegram。向机器人发送消息即可试用。',
    },
  ],
  fields: { botToken: { label: { en: 'Bot token', zh: '机器人令牌' }, secret: true } },
  generated: { webhookSecret: {} },
};

export const CHAT_CHANNEL_TYPES = [
  'web',
  'app',
  'wechat',
  'whatsapp',
  'email',
  'sms',
  'facebook',
  'line',
  'telegram',
  'instagram',
  'kakao',
  'x',
] as const;
export type ChatChannelType = (typeof CHAT_CHANNEL_TYPES)[number];

/** `voice` stands for the phone lines: it carries calls, not chats. */
export const CHANNEL_TYPES = [...CHAT_CHANNEL_TYPES, 'voice'] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];

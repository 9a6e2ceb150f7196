import { Nullable, Text } from '@contact-center/contract/fields';
import type { ChannelSetup } from '../adapter/adapter';
import { Credential } from '../adapter/setting-fields';

export const SECRET_HEADER = 'x-skill-secret';
export const EVENT_NAME = 'agent_reply';
const WAITING_TEXT = '메시지를 받았습니다. 곧 답변드리겠습니다.';

export class KakaoSettings {
  @Credential() botId!: string;
  @Credential() skillSecret!: string;
  @Nullable() @Credential() restApiKey?: string | null;
  /** Kakao needs some answer to every message. */
  @Text({ max: 500 }) waitingText: string = WAITING_TEXT;
}

export const kakaoSetup: ChannelSetup<KakaoSettings> = {
  input: KakaoSettings,
  summary: {
    en: "Chats with your KakaoTalk channel's chatbot",
    zh: 'KakaoTalk 频道机器人的聊天消息',
  },
  before: [
    {
      en: 'At chatbot.kakao.com, create a bot and connect it to your KakaoTalk channel.',
      zh: '在 chatbot.kakao.com 创建机器人，并关联 KakaoTalk 频道。',
    },
  ],
  after: [
    {
      en: `Create a skill with the webhook address, and add the header ${SECRET_HEADER} with the skill secret.`,
      zh: `用回调地址创建技能，并添加请求头 ${SECRET_HEADER}，值为技能密钥。`,
    },
    {
      en: 'Attach the skill to the fallback block, switch its callback on, and deploy the bot.',
      zh: '将技能绑定到兜底模块，开启回调，然后发布机器人。',
    },
    {
      en: `For the Event API, add a block with the event ${EVENT_NAME} that says {{#current.event.data.text}}.`,
      zh: `如使用 Event API，请添加事件名为 ${EVENT_NAME} 的模块，内容为 {{#current.event.data.text}}。`,
    },
  ],
  fields: {
    botId: { label: { en: 'Bot ID', zh: '机器人编号' } },
    restApiKey: {
      label: { en: 'REST API key', zh: 'REST API 密钥' },
      hint: {
        en: "For the paid Event API. Without it, a late reply waits for the customer's next message.",
        zh: '用于付费的 Event API。不填写时，较晚的回复会等到客户再次发言时送达。',
      },
      secret: true,
    },
    waitingText: {
      label: { en: 'Text while no reply is ready', zh: '暂无回复时的提示语' },
      initial: WAITING_TEXT,
    },
  },
  generated: { skillSecret: { label: { en: 'Skill secret', zh: '技能密钥' } } },
};

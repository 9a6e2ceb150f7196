import { Text } from '@contact-center/contract/fields';
import type { ChannelSetup } from '../adapter/adapter';
import { Credential } from '../adapter/setting-fields';

const KEY_FORMAT = {
  pattern: /^[A-Za-z0-9]{43}$/,
  code: 'aesKey',
  message: 'The key has 43 letters and digits',
};

export class WeChatSettings {
  @Credential() appId!: string;
  @Credential() appSecret!: string;
  @Credential() token!: string;
  /** Required, because plain mode signs no body: one seen address would let anyone write. */
  @Text({ max: 43, format: KEY_FORMAT }) encodingAesKey!: string;
}

export const weChatSetup: ChannelSetup<WeChatSettings> = {
  input: WeChatSettings,
  summary: { en: 'Chats with your WeChat Official Account', zh: '微信公众号的客服消息' },
  before: [
    {
      en: 'At mp.weixin.qq.com, open Basic Configuration. The account must be verified.',
      zh: '在 mp.weixin.qq.com 打开“基本配置”。公众号须已认证。',
    },
    {
      en: "Add this server's IP address to the allow list, and generate an EncodingAESKey.",
      zh: '将本服务器的 IP 加入白名单，并生成消息加解密密钥。',
    },
  ],
  after: [
    {
      en: 'In Server Configuration, paste the webhook address and the token, choose safe mode, and enable it.',
      zh: '在“服务器配置”中粘贴回调地址和令牌，选择安全模式并启用。',
    },
  ],
  fields: {
    appId: { label: { en: 'AppID', zh: '开发者 ID (AppID)' } },
    appSecret: { label: { en: 'AppSecret', zh: '开发者密码 (AppSecret)' }, secret: true },
    encodingAesKey: {
      label: { en: 'EncodingAESKey', zh: '消息加解密密钥' },
      hint: { en: 'Only safe mode proves who wrote a message', zh: '只有安全模式能验证消息内容' },
      secret: true,
    },
  },
  generated: { token: { label: { en: 'Token', zh: '令牌 (Token)' } } },
};

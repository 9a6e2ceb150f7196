import { MAX_FILE_BYTES } from '@contact-center/contract/files';
import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';
import {
  AppChannelSettings,
  DEFAULT_WIDGET_COLOR,
  WebChannelSettings,
} from '@contact-center/contract/widget';
import type { ChannelAdapter } from '../adapter/adapter';
import type { Capabilities } from '../adapter/capabilities';

const capabilities: Capabilities = {
  text: { limit: MAX_MESSAGE_LENGTH, unit: 'utf16' },
  files: [{ types: /./, maxBytes: MAX_FILE_BYTES }],
  filesWithText: true,
  buttons: { count: 20, labelLength: 200 },
  receipts: ['read'],
};

const signedInOnly = {
  label: { en: 'Only signed-in customers', zh: '仅限已登录的客户' },
  hint: {
    en: 'Your own server vouches for each one with the identity secret.',
    zh: '由您的服务器使用身份密钥为每位客户签名。',
  },
};

const generated = {
  identitySecret: { label: { en: 'Identity secret', zh: '身份密钥' }, secret: true },
};

const webAdapter: ChannelAdapter<WebChannelSettings> = {
  type: 'web',
  capabilities,
  setup: {
    input: WebChannelSettings,
    summary: {
      en: 'A chat on your website, and a page that you can link to.',
      zh: '网站上的聊天窗口，以及可分享链接的聊天页面。',
    },
    before: [],
    after: [],
    generated,
    fields: {
      color: { label: { en: 'Colour', zh: '颜色' }, initial: DEFAULT_WIDGET_COLOR },
      greeting: {
        label: { en: 'Greeting', zh: '欢迎语' },
        hint: {
          en: 'Leave it empty to greet each visitor in their own language.',
          zh: '留空则按访客的语言显示默认欢迎语。',
        },
      },
      contactForm: { label: { en: 'Ask for name and e-mail', zh: '询问姓名和邮箱' } },
      allowedOrigins: {
        label: { en: 'Allowed sites', zh: '允许的网站' },
        hint: {
          en: 'Such as shop.example.com or *.example.com. With none, any site may show the chat.',
          zh: '例如 shop.example.com 或 *.example.com。留空则任何网站都可使用。',
        },
      },
      signedInOnly,
    },
  },
};

const appAdapter: ChannelAdapter<AppChannelSettings> = {
  type: 'app',
  capabilities,
  setup: {
    input: AppChannelSettings,
    summary: { en: 'A chat inside your own mobile app.', zh: '嵌入您自己的手机应用的聊天。' },
    before: [],
    after: [],
    generated,
    fields: { signedInOnly },
  },
};

export const VISITOR_ADAPTERS = [webAdapter, appAdapter];

export const isVisitorChannel = (type: string) =>
  VISITOR_ADAPTERS.some((adapter) => adapter.type === type);

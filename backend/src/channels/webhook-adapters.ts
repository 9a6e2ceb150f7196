import type { ChannelAdapter } from './adapter/adapter';
import { facebookAdapter } from './facebook/facebook.adapter';
import { instagramAdapter } from './instagram/instagram.adapter';
import { kakaoAdapter } from './kakao/kakao.adapter';
import { lineAdapter } from './line/line.adapter';
import { telegramAdapter } from './telegram/telegram.adapter';
import { weChatAdapter } from './wechat/wechat.adapter';
import { whatsAppAdapter } from './whatsapp/whatsapp.adapter';
import { xAdapter } from './x/x.adapter';

/** The adapters that need no service of the server. A new provider is one more line here. */
export const WEBHOOK_ADAPTERS: ChannelAdapter[] = [
  weChatAdapter,
  whatsAppAdapter,
  facebookAdapter,
  lineAdapter,
  telegramAdapter,
  instagramAdapter,
  kakaoAdapter,
  xAdapter,
];

import { KakaoStandIn } from '../kakao/testing/kakao.stand-in';
import { LineStandIn } from '../line/testing/line.stand-in';
import { MessengerStandIn } from '../meta/testing/meta.stand-in';
import { TelegramStandIn } from '../telegram/testing/telegram.stand-in';
import { WeChatStandIn } from '../wechat/testing/wechat.stand-in';
import { WhatsAppStandIn } from '../whatsapp/testing/whatsapp.stand-in';
import { XStandIn } from '../x/testing/x.stand-in';
import type { StandIn } from './stand-in';

export const STAND_INS: Record<string, () => StandIn> = {
  wechat: () => new WeChatStandIn(),
  whatsapp: () => new WhatsAppStandIn(),
  facebook: () => new MessengerStandIn('page'),
  instagram: () => new MessengerStandIn('instagram'),
  telegram: () => new TelegramStandIn(),
  line: () => new LineStandIn(),
  kakao: () => new KakaoStandIn(),
  x: () => new XStandIn(),
};

import type { ChannelType } from '@contact-center/contract/channel-types';
import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { defineTexts } from '@/i18n';
import type { IconShape } from './Icon';
import { square } from './square';

const brands = {
  whatsapp: 'WhatsApp',
  facebook: 'Messenger',
  line: 'LINE',
  telegram: 'Telegram',
  instagram: 'Instagram',
  kakao: 'KakaoTalk',
  x: 'X',
};

/** `useChannelName()('wechat')` */
export const { useT: useChannelName } = defineTexts(
  'channelTypes',
  {
    ...brands,
    web: 'Web chat',
    app: 'In-app chat',
    wechat: 'WeChat',
    email: 'E-mail',
    sms: 'SMS',
    voice: 'Voice',
  },
  {
    ...brands,
    web: '网页聊天',
    app: '应用内聊天',
    wechat: '微信',
    email: '邮件',
    sms: '短信',
    voice: '语音',
  },
);

const LOOKS: Record<ChannelType, [IconShape, color: string]> = {
  web: [Globe, '#56625D'],
  app: [Smartphone, '#56625D'],
  wechat: [MessagesSquare, '#13843F'],
  whatsapp: [PhoneCall, '#128C5E'],
  email: [Mail, '#7A5C37'],
  sms: [MessageSquareText, '#52677D'],
  facebook: [Zap, '#1764D8'],
  line: [MessageCircleMore, '#2C8A1E'],
  telegram: [Send, '#1B7FB5'],
  instagram: [Camera, '#B8337F'],
  kakao: [MessageCircle, '#8A7100'],
  x: [AtSign, '#3A3F44'],
  voice: [Phone, '#56625D'],
};

export function ChannelIcon({ type, size = 36 }: { type: ChannelType; size?: number }) {
  const [Shape, backgroundColor] = LOOKS[type];
  return (
    <View role="img" aria-label={useChannelName()(type)} style={square(size, backgroundColor)}>
      <Shape size={size * 0.55} color="#FFFFFF" strokeWidth={1.75} />
    </View>
  );
}

import type { ChatChannelType } from '@contact-center/contract/channel-types';
import type { SimulatedChat } from '@contact-center/contract/simulator';
import { randomUUID } from 'node:crypto';
import type { Sample } from './sample';

interface SampleChat {
  type: ChatChannelType;
  channel: string;
  name: string;
  says: string[];
  /** The sample agent takes the conversation and answers this. */
  answer?: string;
}

const CHATS: SampleChat[] = [
  {
    type: 'whatsapp',
    channel: 'WhatsApp support',
    name: 'Marina Sample',
    says: ['Hi! My tent arrived without its poles.', 'The order number is 10482.'],
    answer: 'Sorry about that, Marina. A set of poles leaves our warehouse today.',
  },
  {
    type: 'wechat',
    channel: 'WeChat account',
    name: '示例客户 李明',
    says: ['你好，请问这款登山包可以寄到上海吗？'],
    answer: '可以的，寄到上海大约需要七天。',
  },
  {
    type: 'telegram',
    channel: 'Telegram bot',
    name: 'Omar Sample',
    says: ['I was charged twice for one jacket.', 'I want to talk to a person.'],
  },
  {
    type: 'line',
    channel: 'LINE account',
    name: 'サンプル 花子',
    says: ['ブーツのサイズを交換できますか？'],
  },
  {
    type: 'instagram',
    channel: 'Instagram messages',
    name: 'Lucía Sample',
    says: ['Is the green sleeping bag from your last post back in stock?'],
  },
];

export const sample: Sample = {
  order: 45,
  async add({ as }) {
    for (const { type, channel, name, says, answer } of CHATS) {
      const { id } = await as.admin('POST', '/channels', { type, name: channel, simulated: true });
      const customer = { channelId: id, personId: randomUUID(), name };
      let chat: SimulatedChat | undefined;
      for (const body of says) {
        const message = { ...customer, clientId: randomUUID(), body };
        chat = await as.admin<SimulatedChat>('POST', '/simulator/messages', message);
      }
      if (!answer) continue;
      const path = `/conversations/${chat?.conversation?.id}`;
      await as.agent('POST', `${path}/accept`);
      await as.agent('POST', `${path}/messages`, { clientId: randomUUID(), body: answer });
    }
  },
};

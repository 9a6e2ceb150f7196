import { newId } from '../../platform/database/columns';
import type { Sample } from './sample';

const SAVED_REPLIES = {
  hello: 'Hi {first_name}, this is {agent} from {organization}. How can I help?',
  checking: 'Thanks, {first_name}. Give me a moment to look into this.',
  'order-number': 'Could you send me your order number? It is at the top of your confirmation.',
  bye: 'Glad I could help, {first_name}. Write to us any time.',
};

/** Lines take turns, starting with the customer's. */
const CHATS = [
  {
    name: 'Sample Customer Noor',
    lines: [
      'My tent arrived with a bent pole. We leave on Friday!',
      'I am sorry about that. Which of the poles is it?',
      'The long ridge pole, from order 48213.',
    ],
    details: { labels: ['damaged'], priority: 'high' },
    note: '@Sample Supervisor may I send a spare by express?',
  },
  {
    name: '示例客户 陈静',
    lines: [
      '你好，冲锋衣尺码小了，可以换大一号吗？',
      '可以的，我把换货单发到您的邮箱。',
      '收到了，谢谢！',
    ],
    details: { labels: ['exchange'] },
  },
  {
    name: 'Sample Customer Theo',
    lines: [
      'Will the green rucksack be back in stock?',
      'I have asked our buyer and will write tomorrow.',
    ],
    ending: 'snooze',
  },
  {
    name: 'Sample Customer Ines',
    lines: [
      'I was charged twice for order 47790.',
      'You are right. I have refunded the second charge.',
    ],
    details: { labels: ['billing'] },
    ending: 'close',
  },
  { name: 'Sample Customer Kofi', lines: ['Can you ship a stove to a post office for pick-up?'] },
];

export const sample: Sample = {
  // Before the bot has answers, so that these start in the queue.
  order: 15,
  async add(company) {
    const { as, people, webChannelId } = company;
    for (const [shortcut, body] of Object.entries(SAVED_REPLIES)) {
      await as.supervisor('POST', '/saved-replies', { shortcut, body });
    }
    for (const { name, lines, details, note, ending } of CHATS) {
      const { token } = await company.withToken()<{ token: string }>('POST', '/widget/visitors', {
        channelId: webChannelId,
      });
      const say = (body = '') =>
        company.withToken(token)<{ conversationId: string }>('POST', '/widget/messages', {
          clientId: newId(),
          body,
        });
      const path = `/conversations/${(await say(lines[0])).conversationId}`;
      const write = (message: object) =>
        as.agent('POST', `${path}/messages`, { clientId: newId(), ...message });
      const { customerId } = await as.agent<{ customerId: string }>('GET', path);
      await as.agent('PATCH', `/customers/${customerId}`, { name });
      if (lines.length > 1) await as.agent('POST', `${path}/accept`);
      for (const [index, body] of lines.slice(1).entries()) {
        await (index % 2 === 0 ? write({ body }) : say(body));
      }
      if (note) await write({ body: note, private: true, mentionIds: [people.supervisor.id] });
      if (details) await as.agent('PATCH', path, details);
      if (ending) await as.agent('POST', `${path}/${ending}`, {});
    }
  },
};

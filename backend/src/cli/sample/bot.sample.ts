import type { NewBotAnswer } from '@contact-center/contract/bot';
import { randomUUID } from 'node:crypto';
import type { Sample } from './sample';

const answersFor = (billingId: string): NewBotAnswer[] => [
  {
    title: 'Delivery times',
    questions: [
      'How long does delivery take?',
      'When will my order arrive?',
      'Do you ship abroad?',
      'How much is shipping?',
      '多久能发货？',
      '¿Cuánto tarda el envío?',
    ],
    answer:
      'Orders arrive in 2 to 4 business days at home, and in about a week abroad. Delivery is free from $60.',
    translations: [
      {
        language: 'zh',
        title: '配送时间',
        answer: '国内 2 至 4 个工作日送达，海外约一周。满 60 美元免运费。',
      },
      {
        language: 'es',
        title: 'Plazos de entrega',
        answer: 'Los pedidos llegan en 2 a 4 días laborables, o en una semana al extranjero.',
      },
    ],
  },
  {
    title: 'Returns and refunds',
    questions: [
      'How do I get a refund?',
      'I want my money back',
      'Can I return boots that do not fit?',
      'What is your return policy?',
      '怎么申请退款？',
    ],
    answer:
      'Send unused gear back within 30 days with the label in the box. We refund you within 5 days of its arrival.',
    translations: [
      {
        language: 'zh',
        title: '退货退款',
        answer: '未使用的商品可在 30 天内退回，我们收到后 5 天内退款。',
      },
    ],
  },
  {
    title: 'Opening hours',
    questions: [
      'What are your opening hours?',
      'When is the shop open?',
      'Are you open on Sunday?',
      'What time do you close?',
    ],
    answer: 'The shop is open from 9 to 6, Monday to Saturday.',
  },
  {
    title: 'Passwords',
    questions: ['I forgot my password', 'I cannot log in'],
    answer: 'Choose "Forgot password" on the sign-in page, and we will e-mail you a link.',
  },
  {
    title: 'Wrong charge',
    questions: [
      'I was charged twice',
      'There is a payment I do not recognise',
      'The amount on my card is wrong',
    ],
    answer: 'Our billing team will look into that.',
    action: { type: 'handoff', collect: ['email', 'orderNumber'], departmentId: billingId },
  },
  {
    title: 'Repairs',
    questions: [
      'Can you repair my tent?',
      'The zip on my jacket is broken',
      'Is this covered by the warranty?',
    ],
    answer: 'We repair our own gear free of charge for two years.',
    action: { type: 'ticket', collect: ['orderNumber'] },
  },
  {
    title: 'Group orders',
    questions: [
      'Do you sell wholesale?',
      'We need a quote for our club',
      'Is there a discount on bulk orders?',
    ],
    answer: 'Yes, from ten items.',
    action: { type: 'lead', collect: ['name', 'email'] },
  },
];

/** The bot answers the first two, and misses the others. */
const QUESTIONS = [
  'how long does shipping take?',
  '请问怎么退款',
  'Do you offer gift wrapping?',
  'is gift wrapping available',
  'Can I hire a kayak for the weekend?',
];

export const sample: Sample = {
  // After the conversations of other samples, which expect to start in the queue.
  order: 90,
  async add(company) {
    const { as, departments, webChannelId } = company;
    const ids: string[] = [];
    for (const answer of answersFor(departments.billing)) {
      ids.push((await as.admin('POST', '/bot/answers', answer)).id);
    }
    await as.admin('PATCH', `/bot/answers/${ids[0]}`, { followUpIds: [ids[1]] });
    for (const body of QUESTIONS) {
      const visitor = await company.withToken()<{ token: string }>('POST', '/widget/visitors', {
        channelId: webChannelId,
      });
      await company.withToken(visitor.token)('POST', '/widget/messages', {
        clientId: randomUUID(),
        body,
      });
    }
  },
};

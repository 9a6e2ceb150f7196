import { DEFAULT_ROUTING_RULES } from '@contact-center/contract/routing';
import type { VisitorMessage, VisitorToken } from '@contact-center/contract/visitor-chat';
import { randomUUID } from 'node:crypto';
import type { Sample } from './sample';

const WEEK_IN_MINUTES = 7 * 24 * 60;

const RATED_CHATS = [
  {
    name: 'Priya Sample',
    question: 'Can I change the delivery address of order 10417?',
    answer: 'Done. It now goes to your office.',
    rating: { buttonId: 'rating:5', body: 'Excellent' },
    comment: 'Sorted in two minutes.',
  },
  {
    name: 'Jonas Sample',
    question: 'My refund for the stove has not arrived.',
    answer: 'It left us on Monday, and banks take up to five days.',
    rating: { buttonId: 'rating:3', body: 'Okay' },
    comment: 'Friendly, but I am still waiting.',
  },
];

export const sample: Sample = {
  order: 46,
  async add(company) {
    const { as, departments, webChannelId: channelId } = company;
    // Nobody answers the sample's customers, so the usual limits would soon empty Mine and Bot.
    const patient = { goneMinutes: WEEK_IN_MINUTES, silentMinutes: null, botIdleMinutes: null };
    await as.admin('PATCH', '/routing', { rules: { ...DEFAULT_ROUTING_RULES, ...patient } });

    const shifts = [1, 2, 3, 4, 5].flatMap((weekday) => [
      { weekday, opens: '09:00', closes: '12:30' },
      { weekday, opens: '13:30', closes: '18:00' },
    ]);
    const holidays = [{ date: '2027-12-25', name: 'Christmas Day', yearly: true }];
    await as.admin('PATCH', '/routing', {
      departmentId: departments.billing,
      hours: { schedule: { timeZone: 'Europe/London', shifts, holidays } },
    });

    for (const { name, question, answer, rating, comment } of RATED_CHATS) {
      const admitted = await company.withToken()<VisitorToken>('POST', '/widget/visitors', {
        channelId,
      });
      const visitor = company.withToken(admitted.token);
      const say = (message: object) =>
        visitor<VisitorMessage>('POST', '/widget/messages', { clientId: randomUUID(), ...message });
      await visitor('PUT', '/widget/profile', { name });
      const path = `/conversations/${(await say({ body: question })).conversationId}`;
      await as.admin('POST', `${path}/take-over`);
      await as.admin('POST', `${path}/messages`, { clientId: randomUUID(), body: answer });
      await as.admin('POST', `${path}/close`);
      await say(rating);
      await say({ buttonId: 'rating:comment', body: comment });
    }
  },
};

import type { TestServer } from '../../testing/test-server';
import { SHOP_ANSWERS } from './shop-answers';

/** A company whose bot knows the shop's answers, which `answers` holds by title. */
export async function shopWithBot(server: TestServer) {
  const company = await server.company();
  const answers = {} as Record<string, any>;
  for (const answer of SHOP_ANSWERS) {
    answers[answer.title] = await company.admin.post('/bot/answers', answer);
  }
  return { ...company, answers };
}

/** A visitor's conversation after these messages, each of which the bot had its turn on. */
export async function chat(server: TestServer, company, ...bodies: string[]) {
  const visitor = await company.visitor();
  const talk = {
    id: '',
    visitor,
    async say(body: string, more = {}) {
      talk.id = (await visitor.say(body, more)).conversationId;
      await server.settle();
    },
    conversation: () => company.admin.get(`/conversations/${talk.id}`),
    botSaid: async () =>
      (await visitor.list('/widget/messages')).filter(({ sender }) => sender === 'bot'),
  };
  for (const body of bodies) await talk.say(body);
  return talk;
}

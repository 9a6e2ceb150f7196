import { bodyOf } from '../testing/adapter-fixtures';
import { telegramAdapter } from './telegram.adapter';
import { parseTelegram } from './telegram.parser';

const chat = { id: 7, type: 'private' };
const message = (content: object) => ({ message_id: 3, chat, from: { id: 7 }, ...content });
const parse = (update: object) => parseTelegram(bodyOf({ update_id: 1, ...update }));

it.each([
  [
    { message: message({ animation: { file_id: 'a' }, document: { file_id: 'd' } }) },
    { providerId: '7:3', attachments: [{ ref: 'a' }] },
  ],
  [
    { message: message({ venue: { title: 'Shop' }, location: { latitude: 1, longitude: 2 } }) },
    { extras: { location: { latitude: 1, longitude: 2, label: 'Shop' } } },
  ],
  [{ message: message({ text: 'Yes', reply_to_message: { message_id: 2 } }) }, { quotedId: '7:2' }],
  [{ message: message({ poll: {} }) }, { kind: 'message', extras: { unsupported: 'poll' } }],
  [{ message: message({ chat: { id: -5, type: 'group' }, text: 'Hi' }) }, { kind: 'other' }],
  [{ edited_message: message({ text: 'New' }) }, { kind: 'edit', targetId: '7:3', text: 'New' }],
  [
    { message_reaction: message({ new_reaction: [{ emoji: '👍' }] }) },
    { kind: 'reaction', targetId: '7:3', text: '👍' },
  ],
  [
    { business_message: message({ business_connection_id: 'b', from: { id: 1 }, text: 'Hi' }) },
    { kind: 'echo', senderId: '7', providerId: 'b:7:3' },
  ],
  [{ my_chat_member: { chat, new_chat_member: { status: 'kicked' } } }, { kind: 'blocked' }],
])('reads %j', (update, event) => {
  expect(parse(update)).toMatchObject([event]);
});

it("reads a tap as the button's label, and stops the button spinning", async () => {
  const keyboard = { inline_keyboard: [[{ text: 'Billing', callback_data: 'b' }]] };
  const events = parse({
    callback_query: { id: '99', data: 'b', message: message({ reply_markup: keyboard }) },
  });
  expect(events).toMatchObject([{ senderId: '7', text: 'Billing', extras: { buttonId: 'b' } }]);
  const reply = await telegramAdapter.webhook.acknowledge(events, undefined, undefined);
  expect(JSON.parse(reply.body)).toEqual({
    method: 'answerCallbackQuery',
    callback_query_id: '99',
  });
});

import type { WebhookRequest } from '../adapter/adapter';
import { visible } from '../adapter/content';
import { about, type ChannelEvent } from '../adapter/events';
import { at, readJson, textAt } from '../adapter/payload';

const PHOTO_LINK = /^https?:\/\/talk\.kakaocdn\.net\/\S+$/;

/** A trailing `!` marks the bot's development channel. */
export const plainBotId = (id: string) => id.replace(/!$/, '');

export function parseKakao(body: Buffer, headers?: WebhookRequest['headers']): ChannelEvent[] {
  const skill = readJson(body);
  const request = at(skill, 'userRequest');
  const senderId = textAt(request, 'user', 'id');
  if (!senderId) return [{ ...about('', 'request without a user'), kind: 'other' }];

  const utterance = textAt(request, 'utterance') ?? '';
  const photo = textAt(request, 'params', 'media', 'url') ?? PHOTO_LINK.exec(utterance)?.[0];
  const botId = textAt(skill, 'bot', 'id');
  const callbackUrl = textAt(request, 'callbackUrl');
  const content = {
    text: utterance === photo ? '' : utterance,
    attachments: photo ? [{ ref: photo }] : [],
    extras: { buttonId: textAt(skill, 'action', 'clientExtra', 'buttonId') },
  };
  return [
    {
      kind: 'message',
      senderId,
      accountId: botId && plainBotId(botId),
      providerId: textAt(headers, 'x-request-id'),
      replyContext: {
        ...(callbackUrl ? { callbackUrl } : { answerInRequest: 'yes' }),
        ...(at(request, 'user', 'properties', 'isFriend') === true && { isFriend: 'yes' }),
      },
      ...visible(content, textAt(skill, 'flow', 'trigger', 'type')),
    },
  ];
}

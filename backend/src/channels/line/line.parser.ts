import {
  type Content,
  locationContent,
  placeholder,
  plainContent,
  visible,
} from '../adapter/content';
import { about, type ChannelEvent } from '../adapter/events';
import { at, joinPresent, listAt, numberAt, readJson, textAt, timeAt } from '../adapter/payload';

function contentOf(message: unknown): Content {
  const type = textAt(message, 'type');
  switch (type) {
    case 'text':
      return plainContent(textAt(message, 'text'));
    case 'image':
    case 'video':
    case 'audio':
    case 'file': {
      const ref = textAt(message, 'contentProvider', 'originalContentUrl') ?? textAt(message, 'id');
      return { text: '', attachments: ref ? [{ ref, name: textAt(message, 'fileName') }] : [] };
    }
    case 'location': {
      const label = joinPresent(', ', textAt(message, 'title'), textAt(message, 'address'));
      return locationContent(numberAt(message, 'latitude'), numberAt(message, 'longitude'), label);
    }
    default:
      return placeholder(type, textAt(message, 'text'));
  }
}

/** A button's postback holds its id and its label, since LINE hands back only this one text. */
export const postbackData = (id: string, label: string) => `${id}\n${label}`;

function tapContent(data = ''): Content {
  const [buttonId, label] = data.split('\n');
  return visible(plainContent(label ?? buttonId, { buttonId }), 'postback');
}

function eventOf(event: unknown): ChannelEvent {
  const type = textAt(event, 'type');
  const senderId = textAt(event, 'source', 'userId');
  const message = at(event, 'message');
  const other: ChannelEvent = { ...about(senderId, type), kind: 'other' };
  const unsent = textAt(event, 'unsend', 'messageId');
  if (unsent) return { ...about(senderId), kind: 'delete', targetId: unsent };
  if (!senderId) return other;

  switch (type) {
    case 'follow':
    case 'unfollow':
      return { ...about(senderId), kind: type === 'follow' ? 'unblocked' : 'blocked' };
    case 'messageEdited': {
      const targetId = textAt(message, 'id');
      const text = textAt(message, 'text');
      return targetId ? { ...about(senderId, text), kind: 'edit', targetId } : other;
    }
    case 'message':
    case 'postback': {
      // A group's token would show the answer to the whole group.
      const isPrivate = textAt(event, 'source', 'type') === 'user';
      const replyToken = isPrivate ? textAt(event, 'replyToken') : undefined;
      return {
        kind: 'message',
        senderId,
        providerId: textAt(message, 'id') ?? textAt(event, 'webhookEventId'),
        sentAt: timeAt(event, 'timestamp'),
        quotedId: textAt(message, 'quotedMessageId'),
        replyContext: replyToken ? { replyToken } : {},
        standby: !isPrivate || textAt(event, 'mode') === 'standby',
        ...(type === 'postback'
          ? tapContent(textAt(event, 'postback', 'data'))
          : visible(contentOf(message), textAt(message, 'type'))),
      };
    }
    default:
      return other;
  }
}

export function parseLine(body: Buffer): ChannelEvent[] {
  return listAt(readJson(body), 'events').map(eventOf);
}

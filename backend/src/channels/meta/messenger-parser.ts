import { type Content, locationContent, plainContent, visible } from '../adapter/content';
import { about, type ChannelEvent, type StatusEvent } from '../adapter/events';
import {
  at,
  joinPresent,
  keysOf,
  listAt,
  numberAt,
  readJson,
  textAt,
  timeAt,
} from '../adapter/payload';

/** Marks our own sends, whose echoes may arrive before the send call returns. */
export const OUR_METADATA = 'contact-center:';

const FILE_TYPES = new Set([
  ...['image', 'video', 'audio', 'file', 'sticker', 'animated_image_share'],
  ...['story_mention', 'ig_story', 'unsupported_type'],
]);
const ENVELOPE = ['sender', 'recipient', 'timestamp'];

const urlOf = (item: unknown) => textAt(item, 'payload', 'url') ?? textAt(item, 'url');

function fileUrlOf(item: unknown): string | undefined {
  const url = urlOf(item) ?? textAt(item, 'payload', 'story_media_url');
  return FILE_TYPES.has(textAt(item, 'type') ?? '') ? url : undefined;
}

/** While Meta renames a type, it sends the one item under both names. */
const NEW_NAMES = new Map([
  ['image', 'sticker'],
  ['share', 'ig_post'],
]);

function distinct(items: unknown[]): unknown[] {
  const types = new Set(items.map((item) => textAt(item, 'type')));
  return items.filter((item) => !types.has(NEW_NAMES.get(textAt(item, 'type') ?? '') ?? ''));
}

function contentOf(message: unknown): Content {
  const content = plainContent(textAt(message, 'text'), {
    buttonId: textAt(message, 'quick_reply', 'payload'),
  });
  for (const item of distinct(listAt(message, 'attachments'))) {
    const type = textAt(item, 'type');
    const fileUrl = fileUrlOf(item);
    const title = textAt(item, 'payload', 'title') ?? textAt(item, 'title');
    const url = urlOf(item);
    if (fileUrl) {
      content.attachments.push({ ref: fileUrl });
    } else if (type === 'location') {
      const point = at(item, 'payload', 'coordinates');
      const { extras } = locationContent(numberAt(point, 'lat'), numberAt(point, 'long'), title);
      content.extras = { ...content.extras, ...extras };
    } else if (type === 'fallback' && content.text) {
      // The preview of a link that the text already holds.
    } else if (url?.startsWith('http')) {
      content.text = joinPresent('\n', content.text, title, url);
    } else {
      content.text ||= title ?? '';
      content.extras = { ...content.extras, unsupported: type ?? 'unknown' };
    }
  }
  return visible(content, at(message, 'is_unsupported') ? 'unsupported' : undefined);
}

function messageEvent(event: unknown, message: unknown, standby: boolean): ChannelEvent {
  const isEcho = at(message, 'is_echo') === true;
  const senderId = textAt(event, isEcho ? 'recipient' : 'sender', 'id');
  const providerId = textAt(message, 'mid');
  if (!senderId) return { ...about(''), kind: 'other', text: 'message without a sender' };
  if (at(message, 'is_deleted') === true && providerId) {
    return { ...about(senderId), kind: 'delete', targetId: providerId };
  }
  const metadata = textAt(message, 'metadata');
  if (isEcho && metadata?.startsWith(OUR_METADATA)) {
    const partId = metadata.slice(OUR_METADATA.length);
    return { ...about(senderId), kind: 'status', state: 'sent', targetId: providerId, partId };
  }
  return {
    kind: isEcho ? 'echo' : 'message',
    senderId,
    providerId,
    sentAt: timeAt(event, 'timestamp'),
    quotedId: textAt(message, 'reply_to', 'mid'),
    standby,
    ...contentOf(message),
  };
}

function receipts(senderId: string, receipt: unknown, state: StatusEvent['state']): StatusEvent[] {
  const status = { ...about(senderId), kind: 'status', state } as const;
  const ids = [...listAt(receipt, 'mids'), at(receipt, 'mid')].flatMap((id) => textAt(id) ?? []);
  return ids.length > 0
    ? ids.map((targetId) => ({ ...status, targetId }))
    : [{ ...status, upTo: timeAt(receipt, 'watermark') }];
}

function eventsOf(event: unknown, standby: boolean): ChannelEvent[] {
  const senderId = textAt(event, 'sender', 'id') ?? '';
  const message = at(event, 'message');
  if (message) return [messageEvent(event, message, standby)];
  if (at(event, 'delivery')) return receipts(senderId, at(event, 'delivery'), 'delivered');
  if (at(event, 'read')) return receipts(senderId, at(event, 'read'), 'read');

  const postback = at(event, 'postback');
  if (postback && senderId) {
    const buttonId = textAt(postback, 'payload');
    const time = textAt(event, 'timestamp');
    return [
      {
        kind: 'message',
        senderId,
        providerId: textAt(postback, 'mid') ?? (time && `postback:${senderId}:${time}`),
        sentAt: timeAt(event, 'timestamp'),
        standby,
        ...visible(plainContent(textAt(postback, 'title') ?? buttonId, { buttonId }), 'postback'),
      },
    ];
  }
  const reactedTo = textAt(event, 'reaction', 'mid');
  if (reactedTo) {
    const isRemoved = textAt(event, 'reaction', 'action') === 'unreact';
    const emoji = textAt(event, 'reaction', 'emoji') ?? textAt(event, 'reaction', 'reaction');
    return [{ ...about(senderId, isRemoved ? '' : emoji), kind: 'reaction', targetId: reactedTo }];
  }
  const edited = textAt(event, 'message_edit', 'mid');
  if (edited) {
    const text = textAt(event, 'message_edit', 'text');
    return [{ ...about(senderId, text), kind: 'edit', targetId: edited }];
  }
  const name = keysOf(event).find((key) => !ENVELOPE.includes(key));
  return [{ ...about(senderId, name), kind: 'other' }];
}

/** Facebook and Instagram share this format. */
export function parseMessenger(body: Buffer): ChannelEvent[] {
  return listAt(readJson(body), 'entry').flatMap((entry) => {
    const changes = listAt(entry, 'changes').map((change) => at(change, 'value'));
    const chats = changes.filter((value) => at(value, 'sender'));
    return [
      ...[...listAt(entry, 'messaging'), ...chats].flatMap((event) => eventsOf(event, false)),
      ...listAt(entry, 'standby').flatMap((event) => eventsOf(event, true)),
    ].map((event) => ({ ...event, accountId: textAt(entry, 'id') }));
  });
}

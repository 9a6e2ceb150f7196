import { type Content, locationContent, plainContent, visible } from '../adapter/content';
import { about, type ChannelEvent, type InboundFile, type Profile } from '../adapter/events';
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

export const TAP_PREFIX = 'tap:';

/** An animation also sets `document`, so the first match is the only file. */
const FILE_MEMBERS = ['animation', 'document', 'audio', 'voice', 'video', 'video_note', 'sticker'];
const ENVELOPE = /^(message_id|message_thread_id|from|chat|date|edit_date|business_.*|forward_.*)$/;

/** A message's id is unique only within its chat, and a business account's chats count apart. */
export function messageKey(message: unknown, id = textAt(message, 'message_id')) {
  const scope = textAt(message, 'business_connection_id');
  return id && joinPresent(':', scope, textAt(message, 'chat', 'id'), id);
}

function fileOf(message: unknown): InboundFile[] {
  const area = (size: unknown) => (numberAt(size, 'width') ?? 0) * (numberAt(size, 'height') ?? 0);
  const photo = listAt(message, 'photo')
    .toSorted((left, right) => area(left) - area(right))
    .at(-1);
  const file = photo ?? FILE_MEMBERS.map((member) => at(message, member)).find(Boolean);
  const ref = textAt(file, 'file_id');
  const contentType = photo ? 'image/jpeg' : textAt(file, 'mime_type');
  return ref ? [{ ref, name: textAt(file, 'file_name'), contentType }] : [];
}

const nameOf = (person: unknown) =>
  joinPresent(' ', textAt(person, 'first_name'), textAt(person, 'last_name'));

function profileOf(person: unknown): Profile {
  const name = nameOf(person) || textAt(person, 'username');
  return { name, language: textAt(person, 'language_code') };
}

function contentOf(message: unknown): Content {
  const venue = at(message, 'venue');
  const point = at(message, 'location') ?? at(venue, 'location');
  if (point) {
    const label = joinPresent(', ', textAt(venue, 'title'), textAt(venue, 'address'));
    return locationContent(numberAt(point, 'latitude'), numberAt(point, 'longitude'), label);
  }
  const card = at(message, 'contact');
  const text =
    textAt(message, 'text') ??
    textAt(message, 'caption') ??
    joinPresent(' ', nameOf(card), textAt(card, 'phone_number'));
  const kind = keysOf(message).find((key) => !ENVELOPE.test(key));
  return visible({ text, attachments: fileOf(message) }, kind);
}

function messageEvent(message: unknown, senderId: string): ChannelEvent {
  const businessConnectionId = textAt(message, 'business_connection_id');
  const isEcho = businessConnectionId && textAt(message, 'from', 'id') !== senderId;
  return {
    kind: isEcho ? 'echo' : 'message',
    senderId,
    providerId: messageKey(message),
    sentAt: timeAt(message, 'date'),
    quotedId: messageKey(message, textAt(message, 'reply_to_message', 'message_id') ?? ''),
    profile: profileOf((isEcho ? undefined : at(message, 'from')) ?? at(message, 'chat')),
    replyContext: businessConnectionId ? { businessConnectionId } : undefined,
    ...contentOf(message),
  };
}

function tapEvent(tap: unknown, senderId: string): ChannelEvent {
  const buttonId = textAt(tap, 'data');
  const button = listAt(tap, 'message', 'reply_markup', 'inline_keyboard')
    .flat()
    .find((candidate) => textAt(candidate, 'callback_data') === buttonId);
  const id = textAt(tap, 'id');
  return {
    kind: 'message',
    senderId,
    providerId: id && TAP_PREFIX + id,
    profile: profileOf(at(tap, 'from')),
    ...visible(plainContent(textAt(button, 'text') ?? buttonId, { buttonId }), 'callback_query'),
  };
}

function eventsOf(name: string, item: unknown, senderId: string): ChannelEvent[] | undefined {
  const targetId = messageKey(item);
  switch (name) {
    case 'message':
    case 'business_message':
      return [messageEvent(item, senderId)];
    case 'callback_query':
      return [tapEvent(item, senderId)];
    case 'edited_message':
    case 'edited_business_message':
      if (!targetId) return undefined;
      return [{ ...about(senderId, contentOf(item).text), kind: 'edit', targetId }];
    case 'message_reaction': {
      if (!targetId) return undefined;
      const emoji = listAt(item, 'new_reaction').map((reaction) => textAt(reaction, 'emoji'));
      return [{ ...about(senderId, joinPresent('', ...emoji)), kind: 'reaction', targetId }];
    }
    case 'deleted_business_messages':
      return listAt(item, 'message_ids')
        .flatMap((id) => messageKey(item, textAt(id)) ?? [])
        .map((key) => ({ ...about(senderId), kind: 'delete', targetId: key }));
    case 'my_chat_member': {
      const isBlocked = textAt(item, 'new_chat_member', 'status') === 'kicked';
      return [{ ...about(senderId), kind: isBlocked ? 'blocked' : 'unblocked' }];
    }
  }
  return undefined;
}

export function parseTelegram(body: Buffer): ChannelEvent[] {
  const update = readJson(body);
  const name = keysOf(update).find((key) => typeof at(update, key) === 'object');
  if (!name) return [];
  const item = at(update, name);
  const chat = at(item, 'chat') ?? at(item, 'message', 'chat');
  const senderId = textAt(chat, 'id') ?? textAt(item, 'from', 'id');
  const isPrivate = (textAt(chat, 'type') ?? 'private') === 'private';
  const events = senderId && isPrivate ? eventsOf(name, item, senderId) : undefined;
  return events ?? [{ ...about(senderId, name), kind: 'other' }];
}

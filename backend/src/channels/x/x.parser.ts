import { type Content, locationContent, placeholder, visible } from '../adapter/content';
import { about, type ChannelEvent } from '../adapter/events';
import { at, keysOf, listAt, numberAt, readJson, textAt, timeAt } from '../adapter/payload';

const ESCAPES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

/** A video's own `media_url_https` is only a still. */
function mediaUrl(media: unknown): string | undefined {
  const best = listAt(media, 'video_info', 'variants')
    .filter((variant) => textAt(variant, 'content_type') !== 'application/x-mpegURL')
    .sort((left, right) => (numberAt(right, 'bitrate') ?? 0) - (numberAt(left, 'bitrate') ?? 0))[0];
  return textAt(best, 'url') ?? textAt(media, 'media_url_https') ?? textAt(media, 'media_url');
}

function contentOf(data: unknown, eventId = ''): Content {
  const media = at(data, 'attachment', 'media');
  const links = new Map(
    listAt(data, 'entities', 'urls').map((url) => [
      textAt(url, 'url'),
      textAt(url, 'expanded_url'),
    ]),
  ).set(textAt(media, 'url'), '');
  const text = (textAt(data, 'text') ?? '')
    .replace(/&(amp|lt|gt);/g, (escape) => ESCAPES[escape] ?? escape)
    .replace(/https?:\/\/t\.co\/\w+/g, (link) => links.get(link) ?? link)
    .trim();

  const point = at(
    data,
    'attachment',
    'location',
    'shared_coordinate',
    'coordinates',
    'coordinates',
  );
  if (point) return { ...locationContent(numberAt(point, 1), numberAt(point, 0), undefined), text };
  const url = mediaUrl(media);
  const mediaId = textAt(media, 'id_str') ?? textAt(media, 'id') ?? '';
  // The download needs the message's id and the media's besides the address.
  const attachments = url ? [{ ref: [eventId, mediaId, url].join(' ') }] : [];
  const extras = { buttonId: textAt(data, 'quick_reply_response', 'metadata') };
  return visible({ text, attachments, extras }, textAt(data, 'attachment', 'type'));
}

function messageEvent(event: unknown, users: unknown, isOurs: (id?: string) => boolean) {
  const created = at(event, 'message_create');
  const author = textAt(created, 'sender_id');
  const senderId = isOurs(author) ? textAt(created, 'target', 'recipient_id') : author;
  if (!senderId) return { ...about('', textAt(event, 'type')), kind: 'other' } as const;
  const user = at(users, senderId, 'data') ?? at(users, senderId);
  const providerId = textAt(event, 'id');
  return {
    kind: isOurs(author) ? 'echo' : 'message',
    senderId,
    providerId,
    sentAt: timeAt(event, 'created_timestamp'),
    profile: {
      name: textAt(user, 'name') ?? textAt(user, 'screen_name') ?? textAt(user, 'username'),
    },
    ...contentOf(at(created, 'message_data'), providerId),
  } satisfies ChannelEvent;
}

/** X Chat is encrypted end to end, so only its arrival can be shown. */
function encryptedEvent(activity: unknown): ChannelEvent[] {
  const senderId = textAt(activity, 'payload', 'sender_id');
  if (textAt(activity, 'event_type') !== 'chat.received' || !senderId) return [];
  const providerId = textAt(activity, 'payload', 'id') ?? textAt(activity, 'event_uuid');
  return [{ kind: 'message', senderId, providerId, ...placeholder('encrypted chat') }];
}

/** Reads both the Account Activity envelope and the X Activity one, which wraps it in `data`. */
export function parseX(body: Buffer): ChannelEvent[] {
  const root = readJson(body);
  const activity = at(root, 'data');
  const type = textAt(activity, 'event_type');
  const payload = at(activity, 'payload') ?? root;
  const revoked = at(root, 'user_event', 'revoke');
  const accountId =
    textAt(root, 'for_user_id') ??
    textAt(activity, 'filter', 'user_id') ??
    textAt(revoked, 'source', 'user_id');
  const isOurs = (id?: string) => type === 'dm.sent' || (id !== undefined && id === accountId);

  const events: ChannelEvent[] = [
    ...listAt(payload, 'direct_message_events').map((event) =>
      messageEvent(event, at(payload, 'users'), isOurs),
    ),
    ...listAt(payload, 'direct_message_mark_read_events').map((event): ChannelEvent => {
      const reader = textAt(event, 'sender_id');
      if (isOurs(reader)) return { ...about(reader, 'read by us'), kind: 'other' };
      const targetId = textAt(event, 'last_read_event_id');
      return { ...about(reader), kind: 'status', state: 'read', targetId };
    }),
    ...encryptedEvent(activity),
  ];
  if (revoked || type === 'oauth.revoke') events.push({ ...about(''), kind: 'revoked' });
  if (events.length === 0) {
    const name = type ?? keysOf(root).find((key) => key.endsWith('_events'));
    events.push({ ...about('', name), kind: 'other' });
  }
  return events.map((event) => ({ ...event, accountId }));
}

import { storableText } from '@contact-center/contract/text';
import { createHash } from 'node:crypto';
import type { ChannelEvent } from '../adapter/events';

/** Well within what one entry of an index can hold. */
const MAX_ID_LENGTH = 600;
const ID_MEMBER = /^((sender|provider|quoted|target|previous)Id|aliases)$/;

function storable(value: unknown, member: string): unknown {
  if (typeof value === 'string') {
    const isLongId = value.length > MAX_ID_LENGTH && ID_MEMBER.test(member);
    return isLongId ? createHash('sha256').update(value).digest('hex') : storableText(value);
  }
  if (Array.isArray(value)) return value.map((item) => storable(item, member));
  const isPlain = typeof value === 'object' && value !== null;
  if (!isPlain || Buffer.isBuffer(value) || 'getTime' in value) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, storable(item, key)]));
}

/** An event that PostgreSQL refused would come back for ever, and hold up those behind it. */
export const storableEvent = (event: ChannelEvent) => storable(event, '') as ChannelEvent;

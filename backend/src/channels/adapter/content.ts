import type { MessageEvent } from './events';

/** What a message says, apart from who sent it and when. */
export type Content = Pick<MessageEvent, 'text' | 'attachments' | 'extras'>;

export function plainContent(text: string | undefined, extras?: Content['extras']): Content {
  return { text: text ?? '', attachments: [], extras };
}

export function placeholder(kind: string | undefined, text?: string): Content {
  return plainContent(text, { unsupported: kind ?? 'unknown' });
}

export function locationContent(
  latitude: number | undefined,
  longitude: number | undefined,
  label: string | undefined,
): Content {
  if (latitude === undefined || longitude === undefined) return placeholder('location', label);
  return plainContent('', { location: { latitude, longitude, label: label || undefined } });
}

/** A message that would show nothing becomes a placeholder, so that an agent sees it came. */
export function visible(content: Content, kind: string | undefined): Content {
  const { text, attachments, extras } = content;
  const shows = text || attachments.length > 0 || extras?.location || extras?.unsupported;
  return shows ? content : placeholder(kind);
}

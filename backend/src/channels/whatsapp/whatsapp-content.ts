import {
  type Content,
  locationContent,
  placeholder,
  plainContent,
  visible,
} from '../adapter/content';
import { at, joinPresent, listAt, numberAt, textAt } from '../adapter/payload';

const MEDIA_TYPES = ['image', 'video', 'audio', 'voice', 'document', 'sticker'];

function mediaContent(media: unknown): Content {
  const ref = textAt(media, 'id');
  const name = textAt(media, 'filename');
  const contentType = textAt(media, 'mime_type')?.split(';')[0];
  return {
    text: textAt(media, 'caption') ?? '',
    attachments: ref ? [{ ref, name, contentType }] : [],
  };
}

function cardText(card: unknown): string {
  return joinPresent(
    ' ',
    textAt(card, 'name', 'formatted_name'),
    ...listAt(card, 'phones').map((phone) => textAt(phone, 'phone')),
    ...listAt(card, 'emails').map((email) => textAt(email, 'email')),
  );
}

function interactiveContent(answer: unknown): Content {
  const choice = at(answer, 'button_reply') ?? at(answer, 'list_reply');
  if (choice) return plainContent(textAt(choice, 'title'), { buttonId: textAt(choice, 'id') });
  const form = at(answer, 'nfm_reply');
  const text = joinPresent('\n', textAt(form, 'body'), textAt(form, 'response_json'));
  return visible(plainContent(text), textAt(answer, 'type'));
}

function orderText(order: unknown): string {
  const lines = listAt(order, 'product_items').map((item) =>
    joinPresent(' × ', textAt(item, 'quantity'), textAt(item, 'product_retailer_id')),
  );
  return joinPresent('\n', textAt(order, 'text'), ...lines);
}

function contentOfType(type: string, value: unknown): Content {
  if (MEDIA_TYPES.includes(type)) return mediaContent(value);
  switch (type) {
    case 'text':
      return plainContent(textAt(value, 'body'));
    case 'location': {
      const label = joinPresent(', ', textAt(value, 'name'), textAt(value, 'address'));
      return locationContent(numberAt(value, 'latitude'), numberAt(value, 'longitude'), label);
    }
    case 'contacts':
      return plainContent(joinPresent('\n', ...listAt(value).map(cardText)));
    case 'interactive':
      return interactiveContent(value);
    case 'button':
      return plainContent(textAt(value, 'text'), { buttonId: textAt(value, 'payload') });
    case 'order':
      return placeholder(type, orderText(value));
    default:
      return placeholder(type);
  }
}

export function whatsAppContent(message: unknown): Content {
  const type = textAt(message, 'type') ?? (at(message, 'text') ? 'text' : 'unknown');
  return visible(contentOfType(type, at(message, type)), type);
}

import { XMLParser } from 'fast-xml-parser';
import {
  type Content,
  locationContent,
  placeholder,
  plainContent,
  visible,
} from '../adapter/content';
import { about, type ChannelEvent } from '../adapter/events';
import { at, joinPresent, numberAt, textAt, timeAt, UnreadableBody } from '../adapter/payload';

// Values stay text, or a customer's "007" would become 7.
const xml = new XMLParser({ parseTagValue: false, htmlEntities: true });

function readXml(body: Buffer): unknown {
  let root: unknown;
  try {
    root = at(xml.parse(new TextDecoder().decode(body)), 'xml');
  } catch {
    root = undefined;
  }
  if (root === undefined) throw new UnreadableBody('The body is not XML with an <xml> root');
  return root;
}

function contentOf(message: unknown, type: string | undefined): Content {
  const text = (name: string) => textAt(message, name);
  switch (type) {
    case 'text':
      return plainContent(text('Content'), { buttonId: text('bizmsgmenuid') });
    case 'image':
    case 'voice':
    case 'video':
    case 'shortvideo': {
      const ref = text('MediaId') ?? text('PicUrl');
      return { text: text('Recognition') ?? '', attachments: ref ? [{ ref }] : [] };
    }
    case 'location': {
      const latitude = numberAt(message, 'Location_X');
      return locationContent(latitude, numberAt(message, 'Location_Y'), text('Label'));
    }
    case 'link':
      return plainContent(joinPresent('\n', text('Title'), text('Description'), text('Url')));
    default:
      return placeholder(type, text('Title'));
  }
}

export function parseWeChat(body: Buffer): ChannelEvent[] {
  const message = readXml(body);
  const senderId = textAt(message, 'FromUserName');
  const type = textAt(message, 'MsgType');
  if (!senderId)
    return [{ ...about('', at(message, 'Encrypt') ? 'encrypted' : type), kind: 'other' }];
  if (type === 'event') {
    const name = textAt(message, 'Event');
    if (name === 'unsubscribe') return [{ ...about(senderId), kind: 'blocked' }];
    if (name === 'subscribe') return [{ ...about(senderId), kind: 'unblocked' }];
    return [{ ...about(senderId, name), kind: 'other' }];
  }
  const id = textAt(message, 'MsgId');
  return [
    {
      kind: 'message',
      senderId,
      // Two people's messages can share a MsgId.
      providerId: id && `${senderId}:${id}`,
      sentAt: timeAt(message, 'CreateTime'),
      ...visible(contentOf(message, type), type),
    },
  ];
}

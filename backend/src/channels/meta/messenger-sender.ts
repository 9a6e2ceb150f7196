import type { Capabilities } from '../adapter/capabilities';
import type { OutboundFile, OutboundPart, SendResult } from '../adapter/outbound';
import { textAt } from '../adapter/payload';
import type { Graph } from './graph';
import { OUR_METADATA } from './messenger-parser';

const STANDARD_HOURS = 24;

export const MESSENGER_RULES = {
  buttons: { count: 13, labelLength: 20 },
  window: { hours: STANDARD_HOURS, agentHours: 7 * 24 },
} satisfies Partial<Capabilities>;

export function attachmentType(file: OutboundFile): string {
  return /^(image|audio|video)\//.exec(file.contentType)?.[1] ?? 'file';
}

interface MessengerRoute {
  graph: Graph;
  now: Date;
  /** Facebook hands a message's `metadata` back in its echo; Instagram documents none. */
  takesMetadata?: boolean;
  /** Gives the `payload` by which a message names the file. */
  attach(file: OutboundFile): Promise<object>;
}

export async function sendByMessenger(
  part: OutboundPart,
  route: MessengerRoute,
): Promise<SendResult> {
  const [file] = part.files;
  const quickReplies = part.buttons.map(({ id, label }) => ({
    content_type: 'text',
    title: label,
    payload: id,
  }));
  const content = file
    ? { attachment: { type: attachmentType(file), payload: await route.attach(file) } }
    : { text: part.text, ...(quickReplies.length > 0 && { quick_replies: quickReplies }) };

  const hoursSilent = (route.now.getTime() - (part.to.lastInboundAt?.getTime() ?? 0)) / 3_600_000;
  const purpose =
    part.sender === 'agent' && hoursSilent >= STANDARD_HOURS
      ? { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' }
      : { messaging_type: 'RESPONSE' };
  const answer = await route.graph('me/messages', {
    delivers: true,
    json: {
      recipient: { id: part.to.id },
      ...purpose,
      message: { ...content, ...(route.takesMetadata && { metadata: OUR_METADATA + part.id }) },
    },
  });
  return { providerIds: [textAt(answer, 'message_id') ?? []].flat() };
}

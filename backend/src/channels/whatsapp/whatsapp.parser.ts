import { about, type ChannelEvent, type StatusEvent } from '../adapter/events';
import { at, listAt, readJson, textAt, timeAt } from '../adapter/payload';
import { graphError } from '../meta/graph-errors';
import { whatsAppContent } from './whatsapp-content';
import { isPhoneId, phoneOf, spellings } from './whatsapp-ids';

const STATES = new Map<string | undefined, StatusEvent['state']>([
  ['sent', 'sent'],
  ['delivered', 'delivered'],
  ['read', 'read'],
  ['played', 'read'],
  ['failed', 'failed'],
]);

const present = (...ids: (string | undefined)[]) => [...new Set(ids.filter((id) => id != null))];
const contactIds = (contact: unknown) =>
  present(textAt(contact, 'wa_id'), textAt(contact, 'user_id'));

/** Finds the `contacts[]` item of any of a person's ids. */
function contactFinder(contacts: unknown[]) {
  const byId = new Map(contacts.flatMap((one) => contactIds(one).map((id) => [id, one] as const)));
  return (ids: string[]): unknown =>
    ids.length === 0 && contacts.length === 1
      ? contacts[0]
      : ids.map((id) => byId.get(id)).find(Boolean);
}

function changeEvent(message: unknown, senderId: string): ChannelEvent | undefined {
  const reactedTo = textAt(message, 'reaction', 'message_id');
  if (reactedTo) {
    const emoji = textAt(message, 'reaction', 'emoji');
    return { ...about(senderId, emoji), kind: 'reaction', targetId: reactedTo };
  }
  const edited = textAt(message, 'edit', 'original_message_id');
  if (edited) {
    const { text } = whatsAppContent(at(message, 'edit', 'message'));
    return { ...about(senderId, text), kind: 'edit', targetId: edited };
  }
  const revoked = textAt(message, 'revoke', 'original_message_id');
  if (revoked) return { ...about(senderId), kind: 'delete', targetId: revoked };

  const system = at(message, 'system');
  if (!system) return undefined;
  const newId = textAt(system, 'wa_id') ?? textAt(system, 'new_wa_id') ?? textAt(system, 'user_id');
  return newId && newId !== senderId
    ? { ...about(newId), kind: 'identity', previousId: senderId }
    : { ...about(senderId, textAt(system, 'type')), kind: 'other' };
}

function messageEvent(
  message: unknown,
  kind: 'message' | 'echo',
  findContact: (ids: string[]) => unknown,
): ChannelEvent {
  const side = kind === 'echo' ? 'to' : 'from';
  const ownIds = present(textAt(message, side), textAt(message, `${side}_user_id`));
  const contact = findContact(ownIds);
  const ids = present(...ownIds, ...contactIds(contact));
  const [senderId, ...aliases] = present(...ids.flatMap(spellings));
  if (!senderId) return { ...about('', 'message without a sender'), kind: 'other' };
  const phone = ids.find(isPhoneId);
  return (
    changeEvent(message, senderId) ?? {
      kind,
      senderId,
      aliases,
      providerId: textAt(message, 'id'),
      sentAt: timeAt(message, 'timestamp'),
      quotedId: textAt(message, 'context', 'id'),
      profile: {
        name: textAt(contact, 'profile', 'name') ?? textAt(contact, 'profile', 'username'),
        phone: phone && phoneOf(phone),
      },
      ...whatsAppContent(message),
    }
  );
}

function statusEvent(status: unknown): ChannelEvent {
  const senderId = textAt(status, 'recipient_id') ?? textAt(status, 'recipient_user_id');
  const state = STATES.get(textAt(status, 'status'));
  if (!state) return { ...about(senderId, textAt(status, 'status')), kind: 'other' };
  return {
    ...about(senderId),
    kind: 'status',
    state,
    targetId: textAt(status, 'id'),
    partId: textAt(status, 'biz_opaque_callback_data'),
    error: state === 'failed' ? graphError(at(status, 'errors', 0)).message : undefined,
  };
}

function identityEvents(update: unknown): ChannelEvent[] {
  const previousId = textAt(update, 'user_id', 'previous');
  const current = textAt(update, 'user_id', 'current');
  return previousId && current ? [{ ...about(current), kind: 'identity', previousId }] : [];
}

function eventsOf(change: unknown): ChannelEvent[] {
  const value = at(change, 'value');
  const findContact = contactFinder(listAt(value, 'contacts'));
  const events = [
    ...listAt(value, 'messages').map((item) => messageEvent(item, 'message', findContact)),
    ...listAt(value, 'message_echoes').map((item) => messageEvent(item, 'echo', findContact)),
    ...listAt(value, 'statuses').map(statusEvent),
    ...[value, ...listAt(value, 'user_id_update')].flatMap(identityEvents),
  ];
  if (events.length === 0) events.push({ ...about('', textAt(change, 'field')), kind: 'other' });
  const accountId = textAt(value, 'metadata', 'phone_number_id');
  return events.map((event) => ({ ...event, accountId }));
}

export function parseWhatsApp(body: Buffer): ChannelEvent[] {
  return listAt(readJson(body), 'entry').flatMap((entry) =>
    listAt(entry, 'changes').flatMap(eventsOf),
  );
}

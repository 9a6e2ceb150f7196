import type { Message } from '@contact-center/contract/messages';
import type { VisitorMessage, VisitorProfile } from '@contact-center/contract/visitor-chat';
import type { Visitor } from './visitor-access';
import type { VisitorRow } from './visitors.tables';

/** Names each field, so that nothing added to a message reaches visitors by accident. */
export function toVisitorMessage(message: Message): VisitorMessage {
  return {
    id: message.id,
    conversationId: message.conversationId,
    seq: message.seq,
    clientId: message.sender === 'customer' ? message.clientId : null,
    sender: message.sender,
    authorName: message.sender === 'customer' ? null : message.authorName,
    body: message.body,
    attachments: message.attachments,
    buttons: message.buttons?.map(({ id, label }) => ({ id, label })) ?? [],
    quote: message.quote?.excerpt ?? null,
    sentAt: message.sentAt,
  };
}

export function toProfile({ contact, signedIn }: Visitor, row?: VisitorRow): VisitorProfile {
  return {
    name: row?.name ?? (signedIn ? contact.name : null),
    email: row?.email ?? contact.email ?? null,
    emailConfirmed: row?.emailConfirmed ?? false,
    signedIn,
  };
}

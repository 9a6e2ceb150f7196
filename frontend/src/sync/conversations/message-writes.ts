import type { AgentMessage, Message } from '@contact-center/contract/messages';
import type { WriteKind } from '../outbox-types';

export const MESSAGE_KIND = 'message';

export interface MessageWrite {
  conversationId: string;
  message: Omit<AgentMessage, 'clientId' | 'attachmentIds'>;
  /** To draw the quote until the server's copy comes. */
  quoteExcerpt?: string;
}

export const messageWrites = (
  post: (conversationId: string, message: AgentMessage) => Promise<Message>,
  onStored: (message: Message) => void,
): WriteKind<MessageWrite> => ({
  name: MESSAGE_KIND,
  async send({ conversationId, message }, { clientId, attachments }) {
    const attachmentIds = attachments.map(({ id }) => id);
    onStored(await post(conversationId, { ...message, clientId, attachmentIds }));
  },
});

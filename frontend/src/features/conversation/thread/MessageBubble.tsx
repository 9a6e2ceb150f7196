import type { Message } from '@contact-center/contract/messages';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PendingFiles } from '@/features/attachments/PendingFiles';
import { useDeliveryReason } from '@/features/channels/i18n/delivery';
import type { MessageWrite } from '@/sync/conversations/message-writes';
import type { OutboxItem } from '@/sync/outbox-types';
import { SendState } from '@/sync/SendState';
import { useConversationSync } from '@/sync/useLiveSync';
import { TOUCH_TARGET } from '@/theme';
import { useT } from '../i18n';
import { Bubble, INKS, Quote, type Voice } from './Bubble';
import { MessageContent } from './MessageContent';

function voiceOf(message: Message): Voice {
  if (message.private) return 'note';
  return message.sender === 'system' ? 'bot' : message.sender;
}

/** Why a stored message has not reached the customer, and Retry where that can help. */
function DeliveryTrouble({ message }: { message: Message }) {
  const t = useT();
  const reasonOf = useDeliveryReason();
  const sync = useConversationSync();
  const { id, conversationId, deliveryState, deliveryError, held } = message;
  const retry = useAction(
    () => api.post<Message>(`/conversations/${conversationId}/messages/${id}/retry`),
    {
      onDone: (stored) => sync.receiveMessage(stored),
    },
  );
  const isHeld = deliveryState === 'sending';
  const reason = isHeld ? held : deliveryError;
  return (
    <>
      {reason ? (
        <Text variant="small" tone={isHeld ? 'attention' : 'danger'}>
          {reasonOf(reason)}
        </Text>
      ) : null}
      {!isHeld && <Button label={t('retry')} busy={retry.busy} onPress={retry.run} />}
    </>
  );
}

interface MessageBubbleProps {
  message: Message;
  customerName: string;
  /** Left out where the message is only to be looked at. */
  onMenu?: (message: Message) => void;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  customerName,
  onMenu,
}: MessageBubbleProps) {
  const t = useT();
  const voice = voiceOf(message);
  const { sender, authorName, deliveryState, template } = message;
  const name = {
    customer: customerName,
    agent: authorName ?? '',
    bot: t('bot'),
    system: t('automatic'),
  }[sender];
  const isOutgoing = voice === 'agent' || voice === 'bot';
  const hasTrouble =
    deliveryState === 'failed' ||
    deliveryState === 'unknown' ||
    (deliveryState === 'sending' && message.held);
  const facts = [
    message.echo && t('echo'),
    message.automatic && sender === 'customer' && t('automatic'),
    message.ticketId && t('viaTicket'),
    template && t('template', { name: template.name }),
    message.edited && t('edited'),
    moment(Date.parse(message.sentAt)).format('LT'),
    isOutgoing && t(deliveryState),
  ];
  const openMenu = onMenu && (() => onMenu(message));
  const dots = (
    <Text aria-hidden variant="label" tone="muted" style={styles.dots}>
      ···
    </Text>
  );
  return (
    <Bubble
      voice={voice}
      sender={voice === 'note' ? t('noteBy', { name }) : name}
      onLongPress={openMenu}
      below={hasTrouble ? <DeliveryTrouble message={message} /> : null}
      menu={
        openMenu ? (
          <Touchable aria-label={t('messageActions')} onPress={openMenu}>
            {dots}
          </Touchable>
        ) : (
          dots
        )
      }
    >
      <MessageContent message={message} voice={voice} />
      <Text variant="tiny" tone={INKS[voice].faint} style={styles.facts}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Bubble>
  );
});

export function PendingBubble({ item }: { item: OutboxItem<MessageWrite> }) {
  const t = useT();
  const { name } = useMe();
  const { message, quoteExcerpt } = item.payload;
  const voice = message.private ? 'note' : 'agent';
  return (
    <Bubble
      voice={voice}
      sender={message.private ? t('noteBy', { name }) : name}
      below={<SendState item={item} />}
    >
      {quoteExcerpt ? <Quote text={quoteExcerpt} ink={INKS[voice].faint} /> : null}
      <PendingFiles files={item.files} />
      {message.body ? (
        <Text selectable tone={INKS[voice].body}>
          {message.body}
        </Text>
      ) : null}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  dots: { width: TOUCH_TARGET, lineHeight: TOUCH_TARGET, flexShrink: 0, textAlign: 'center' },
  facts: { alignSelf: 'flex-end' },
});

import type { ChannelType } from '@contact-center/contract/channel-types';
import type { TicketEvent } from '@contact-center/contract/ticket-events';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type PropsWithChildren } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { AttachmentList } from '@/features/attachments/AttachmentList';
import { PendingFiles } from '@/features/attachments/PendingFiles';
import { useDeliveryReason } from '@/features/channels/i18n/delivery';
import { LinkedText } from '@/features/compose/LinkedText';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import type { OutboxItem } from '@/sync/outbox-types';
import { SendState } from '@/sync/SendState';
import { makeStyles, radius, space } from '@/theme';
import { useT } from '../i18n';
import { ticketPath } from '../ticket-data';
import type { QueuedComment } from '../ticket-writes';

type Look = 'note' | 'reply' | 'customer' | 'description';

export function useActorName() {
  const t = useT();
  return ({ actorKind, actorName: name, macro }: TicketEvent): string => {
    if (actorKind === 'rule') return t('byRule', { name });
    if (actorKind === 'bot' || actorKind === 'system') return t(actorKind);
    return macro ? t('byMacro', { name, macro }) : (name ?? t('customerId'));
  };
}

/** A note and a reply differ in colour, side, icon and words, so that nobody mistakes one. */
export function Bubble({
  look,
  heading,
  text,
  children,
}: PropsWithChildren<{ look: Look; heading: string; text: string }>) {
  const styles = useStyles();
  const ink = look === 'reply' ? 'onAccent' : 'text';
  const headingInk = ({ note: 'attention', reply: 'onAccent' } as const)[look as 'note' | 'reply'];
  return (
    <Column gap="xs" align={look === 'reply' ? 'flex-end' : 'flex-start'} testID={`ticket-${look}`}>
      <Column gap="xs" style={[styles.bubble, styles[look]]}>
        <Row gap="xs">
          {headingInk && <Icon icon={look === 'note' ? Lock : Send} size={12} tone={headingInk} />}
          <Text variant="overline" tone={headingInk}>
            {heading}
          </Text>
        </Row>
        {text ? <LinkedText selectable tone={ink} text={text} /> : null}
      </Column>
      {children}
    </Column>
  );
}

function Failure({ event }: { event: TicketEvent }) {
  const t = useT();
  const common = useCommonT();
  const reason = useDeliveryReason();
  const path = `${ticketPath(event.ticketId)}/events`;
  const retry = useAction(() => api.post(`${path}/${event.id}/retry`), { refresh: [path] });
  const { deliveryState, deliveryError } = event;
  if (deliveryState !== 'failed' && deliveryState !== 'unknown') return null;
  return (
    <Row>
      <Text variant="small" tone="danger">
        {[t(deliveryState), deliveryError && reason(deliveryError)].filter(Boolean).join(': ')}
      </Text>
      <Button label={common('retry')} busy={retry.busy} onPress={() => retry.run()} />
    </Row>
  );
}

export function CommentCard({ event, text = event.text }: { event: TicketEvent; text?: string }) {
  const t = useT();
  const channelName = useChannelName();
  const who = useActorName()(event);
  const [isQuoteShown, setQuoteShown] = useState(false);
  const { kind, actorKind, via, deliveryState, fromNumber, quoted } = event;

  const lookOf = (): Look => {
    if (actorKind === 'customer') return 'customer';
    if (kind === 'created') return 'description';
    return event.public ? 'reply' : 'note';
  };
  const look = lookOf();
  const hasFailed = deliveryState === 'failed' || deliveryState === 'unknown';
  const facts = [
    formatTime(event.at),
    kind === 'created' && t('opened'),
    via && (via === 'page' ? t('page') : channelName(via as ChannelType)),
    event.automatic && t('automatic'),
    fromNumber && t('fromNumber', { number: fromNumber }),
    deliveryState && !hasFailed && t(deliveryState),
  ];
  const heading =
    kind === 'acknowledgement' ? t(kind) : look === 'customer' ? who : `${t(look)} · ${who}`;
  return (
    <Bubble look={look} heading={heading} text={isQuoteShown ? `${text}\n\n${quoted}` : text}>
      <AttachmentList attachments={event.attachments} />
      {quoted && !isQuoteShown ? (
        <Button kind="plain" label={t('showQuoted')} onPress={() => setQuoteShown(true)} />
      ) : null}
      <Text variant="tiny">{facts.filter(Boolean).join(' · ')}</Text>
      <Failure event={event} />
    </Bubble>
  );
}

export function UnsentComment({ item }: { item: OutboxItem<QueuedComment> }) {
  const look = item.payload.public ? 'reply' : 'note';
  return (
    <Bubble look={look} heading={useT()(look)} text={item.payload.text}>
      <PendingFiles files={item.files} />
      <SendState item={item} />
    </Bubble>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: { borderRadius: radius.card, padding: space.md },
  note: { alignSelf: 'stretch', backgroundColor: colors.attentionFill },
  description: { alignSelf: 'stretch', borderWidth: 1, borderColor: colors.line },
  customer: { maxWidth: '85%', backgroundColor: colors.customerBubble },
  reply: { maxWidth: '85%', backgroundColor: colors.accent },
}));

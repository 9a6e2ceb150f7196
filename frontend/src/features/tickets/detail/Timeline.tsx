import type { TicketEvent } from '@contact-center/contract/ticket-events';
import type { Ticket } from '@contact-center/contract/tickets';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { useOutboxItems } from '@/sync/app-outbox';
import { space } from '@/theme';
import { useT } from '../i18n';
import { ticketPath } from '../ticket-data';
import { NEW_COMMENT, type QueuedComment } from '../ticket-writes';
import { useChangeWords } from '../useChangeWords';
import { Bubble, CommentCard, UnsentComment, useActorName } from './CommentCard';

const NEAR_END = 80;
const CENTRED = { textAlign: 'center' } as const;

function EventLine({ event }: { event: TicketEvent }) {
  const t = useT();
  const word = useChangeWords();
  const who = useActorName()(event);
  const { kind, changes, link, alert, rating, fromNumber } = event;
  const lines = (): string[] => {
    if (changes) return changes.map(word);
    if (link) return [t(kind === 'unlink' ? 'unlinked' : link.relation, { number: link.number })];
    if (alert) return [t(alert)];
    if (rating) return [t('rated', { rating })];
    return [event.text || t(kind === 'rule' ? 'ruleActed' : 'opened')];
  };
  const facts = [who, formatTime(event.at), fromNumber && t('fromNumber', { number: fromNumber })];
  const tone = alert && (alert.endsWith('warning') ? 'attention' : 'danger');
  return (
    <Column gap="none" align="center">
      {lines().map((line) => (
        <Text key={line} variant="small" tone={tone ?? 'text'} style={CENTRED}>
          {line}
        </Text>
      ))}
      <Text variant="tiny">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

function Entry({ event, ticket }: { event: TicketEvent; ticket: Ticket }) {
  const { kind, fromNumber, attachments } = event;
  // An agent's description can be edited, so it is shown as it stands now.
  const isDescription = kind === 'created' && !event.public && !fromNumber;
  const text = isDescription ? ticket.description : event.text;
  const hasWords =
    kind === 'created'
      ? text || attachments.length > 0
      : kind === 'comment' || kind === 'acknowledgement';
  return hasWords ? <CommentCard event={event} text={text} /> : <EventLine event={event} />;
}

export function Timeline({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const list = useList<TicketEvent>(`${ticketPath(ticket.id)}/events`, { latest: true });
  const events = [...(list.items ?? [])].sort((a, b) => a.position - b.position);
  const unsent = useOutboxItems<QueuedComment>(NEW_COMMENT, ticket.id).filter(
    ({ id }) => !events.some(({ clientId }) => clientId === id),
  );
  const scroller = useRef<ScrollView>(null);
  const followsEnd = useRef(true);
  const lastOffset = useRef(0);
  const keepAtEnd = () => followsEnd.current && scroller.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    if (unsent.length > 0) scroller.current?.scrollToEnd({ animated: false });
  }, [unsent.length]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.lg, gap: space.md }}
      onContentSizeChange={keepAtEnd}
      onLayout={keepAtEnd}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd =
          contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
        if (isNearEnd || contentOffset.y < lastOffset.current) followsEnd.current = isNearEnd;
        lastOffset.current = contentOffset.y;
      }}
    >
      {list.loadMore && (
        <Button kind="plain" label={t('earlier')} onPress={() => void list.loadMore?.()} />
      )}
      {!list.items && ticket.description ? (
        <Bubble look="description" heading={t('description')} text={ticket.description} />
      ) : null}
      {!list.items && <Pending query={list} />}
      {events.map((event) => (
        <Entry key={event.id} event={event} ticket={ticket} />
      ))}
      {unsent.map((item) => (
        <UnsentComment key={item.id} item={item} />
      ))}
    </ScrollView>
  );
}

import { excerpt } from '@contact-center/contract/text';
import type { SlaClock, Ticket, TicketContext } from '@contact-center/contract/tickets';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { ScrollView } from 'react-native';
import { api } from '@/api/client';
import { useDepartments, useEmployees } from '@/api/directory';
import { useAction, useRecord } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Divider, Fact, Row } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { space } from '@/theme';
import { useT } from '../i18n';
import { ticketPath, useTicketFields } from '../ticket-data';
import { Countdown } from '../TicketChips';
import { Reference, Similar } from '../TicketReferences';

const DESCRIPTION_SHOWN = 600;
const CLOCK_TONES = {
  running: 'neutral',
  paused: 'neutral',
  met: 'success',
  breached: 'danger',
} as const;

export const useTicketContext = (id: string) =>
  useRecord<TicketContext>(`${ticketPath(id)}/context`).data;

function Clock({ name, clock }: { name: 'firstResponse' | 'resolution'; clock: SlaClock | null }) {
  const t = useT();
  if (!clock) return null;
  return (
    <Fact label={t(name)}>
      {clock.dueAt ? (
        <Row wrap>
          <Countdown to={clock.dueAt} words={name === 'resolution' ? 'resolveIn' : 'replyIn'} />
          <Text variant="small">{formatTime(clock.dueAt)}</Text>
        </Row>
      ) : (
        clock.state !== 'running' && <Chip label={t(clock.state)} tone={CLOCK_TONES[clock.state]} />
      )}
    </Fact>
  );
}

function Links({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const path = ticketPath(ticket.id);
  const links = useTicketContext(ticket.id)?.links ?? [];
  const unlink = useAction((id: string) => api.delete(`${path}/links/${id}`), { refresh: [path] });
  if (links.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="overline">{t('links')}</Text>
      {links.map(({ relation, ...other }) => (
        <Reference
          key={other.id}
          ticket={other}
          caption={t(relation, { number: other.number })}
          action={
            relation === 'related' && (
              <IconButton
                icon={X}
                label={t('unlink', { number: other.number })}
                onPress={() => unlink.run(other.id)}
              />
            )
          }
        />
      ))}
    </Column>
  );
}

export function Details({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const fields = useTicketFields();
  const { id, title, customerId, conversationId, sla, dueAt, tags, rating } = ticket;
  const department = useDepartments().find(({ id }) => id === ticket.departmentId);
  const followers = useEmployees().filter(({ id }) => ticket.followerIds.includes(id));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg, gap: space.lg }}>
      {customerId && (
        <Column gap="none">
          <LinkRow
            icon={User}
            label={ticket.customerName ?? t('customerId')}
            onPress={() => router.push(`/customers/${customerId}`)}
          />
          {conversationId && (
            <LinkRow
              icon={MessageCircle}
              label={t('openConversation')}
              onPress={() => router.push(`/inbox/${conversationId}`)}
            />
          )}
          <Divider />
        </Column>
      )}
      <Clock name="firstResponse" clock={sla.firstResponse} />
      <Clock name="resolution" clock={sla.resolution} />
      {dueAt && <Fact label={t('dueAt')}>{formatTime(dueAt)}</Fact>}
      <Fact label={t('departmentId')}>{department?.name}</Fact>
      {tags.length > 0 && (
        <Fact label={t('tags')}>
          <Row wrap gap="xs">
            {tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </Row>
        </Fact>
      )}
      {followers.length > 0 && (
        <Fact label={t('followerIds')}>{followers.map(({ name }) => name).join(', ')}</Fact>
      )}
      {fields.map(({ id, label, type }) => (
        <Fact key={id} label={label}>
          {type === 'checkbox' ? t(ticket.fields[id] ? 'yes' : 'no') : ticket.fields[id]}
        </Fact>
      ))}
      {ticket.description ? (
        <Fact label={t('description')}>{excerpt(ticket.description, DESCRIPTION_SHOWN)}</Fact>
      ) : null}
      {rating !== null && <Fact label={t('rating')}>{t('rated', { rating })}</Fact>}
      <Fact label={t('createdAt')}>{formatTime(ticket.createdAt)}</Fact>
      <Links ticket={ticket} />
      <Similar query={{ title, customerId: customerId ?? undefined, exceptId: id }} />
    </ScrollView>
  );
}

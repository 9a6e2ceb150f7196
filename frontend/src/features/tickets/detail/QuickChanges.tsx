import { missingToResolve } from '@contact-center/contract/ticket-fields';
import {
  nextStatuses,
  type Ticket,
  type TicketChanges,
  type TicketStatus,
} from '@contact-center/contract/tickets';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { refresh, useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Confirm } from '@/components/Confirm';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MenuSheet } from '@/components/Menu';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { ResolveSheet } from '../form/EditTicketSheet';
import { useT } from '../i18n';
import { useTicketOptions } from '../options';
import { changeTicket, ticketPath, useTicketFields } from '../ticket-data';

type Choice = 'status' | 'priority' | 'assigneeId';

/** Status, priority and assignee, each two taps away. */
export function QuickChanges({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const styles = useStyles();
  const me = useMe();
  const { priorities, colleagues } = useTicketOptions();
  const lacksFields = missingToResolve(useTicketFields(), ticket.fields).length > 0;
  const [sheet, setSheet] = useState<Choice | 'resolve' | 'close'>();
  const close = () => setSheet(undefined);
  const { run, busy } = useAction((changes: TicketChanges) =>
    changeTicket(ticket.id, { ...changes, version: ticket.version }).catch((error: unknown) => {
      void refresh(ticketPath(ticket.id));
      throw error;
    }),
  );
  const moveTo = (status: TicketStatus) => {
    if (status === 'closed') setSheet('close');
    else if (status === 'resolved' && lacksFields) setSheet('resolve');
    else run({ status });
  };
  const assignees = [
    { value: me.id, label: t('assignToMe') },
    { value: null, label: t('unassigned') },
    ...colleagues.filter(({ value }) => value !== me.id),
  ];
  const menus = {
    status: nextStatuses(ticket.status).map((status) => ({
      label: t(status),
      onPress: () => moveTo(status),
    })),
    priority: priorities.map(({ value, label }) => ({
      label,
      current: value === ticket.priority,
      onPress: () => run({ priority: value }),
    })),
    assigneeId: assignees.map(({ value, label }) => ({
      label,
      current: value === ticket.assigneeId,
      onPress: () => run({ assigneeId: value }),
    })),
  };
  const values: [Choice, string][] = [
    ['status', t(ticket.status)],
    ['priority', t(ticket.priority)],
    ['assigneeId', ticket.assigneeName ?? t('unassigned')],
  ];
  const isClosed = ticket.status === 'closed';

  return (
    <Row gap="xs" align="stretch">
      {values.map(([choice, value]) => (
        <Touchable
          key={choice}
          aria-label={`${t(choice)}: ${value}`}
          disabled={busy || isClosed}
          onPress={() => setSheet(choice)}
          style={styles.choice}
        >
          <Column grow gap="none">
            <Text variant="tiny">{t(choice)}</Text>
            <Text variant="label" numberOfLines={1}>
              {value}
            </Text>
          </Column>
          {!isClosed && <Icon icon={ChevronDown} size={14} tone="muted" />}
        </Touchable>
      ))}
      {sheet === 'resolve' && <ResolveSheet ticket={ticket} onClose={close} />}
      {sheet === 'close' && (
        <Confirm
          title={t('closeConfirm')}
          message={t('closeHint')}
          action={t('closeTicket')}
          onClose={close}
          onConfirm={() => {
            close();
            run({ status: 'closed' });
          }}
        />
      )}
      {sheet && sheet !== 'resolve' && sheet !== 'close' && (
        <MenuSheet title={t(sheet)} items={menus[sheet]} onClose={close} />
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));

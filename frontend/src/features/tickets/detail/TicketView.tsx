import type { Ticket } from '@contact-center/contract/tickets';
import { setStringAsync } from 'expo-clipboard';
import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { api } from '@/api/client';
import { showDone, showError } from '@/api/errors';
import { useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Column, Divider, Row } from '@/components/Layout';
import { Menu } from '@/components/Menu';
import { Header, useOpenRecord } from '@/components/Screen';
import { Notice } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { MacroButton } from '@/features/automation/MacroButton';
import { useCommonT } from '@/i18n/common';
import { space, useIsWide } from '@/theme';
import { EditTicketSheet } from '../form/EditTicketSheet';
import { useT } from '../i18n';
import { showTicket, ticketPath } from '../ticket-data';
import { DeadlineChip } from '../TicketChips';
import { Composer } from './Composer';
import { Details, useTicketContext } from './Details';
import { QuickChanges } from './QuickChanges';
import { RelateSheet } from './RelateSheet';
import { Timeline } from './Timeline';

function Actions({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const common = useCommonT();
  const [sheet, setSheet] = useState<'edit' | 'merge' | 'link'>();
  const customerUrl = useTicketContext(ticket.id)?.customerUrl;
  const follows = ticket.followerIds.includes(useMe().id);
  const path = `${ticketPath(ticket.id)}/follow`;
  const follow = useAction(() => (follows ? api.delete<Ticket>(path) : api.put<Ticket>(path)), {
    onDone: showTicket,
  });
  const copy = (url: string) =>
    void setStringAsync(url).then(() => showDone(common('copied')), showError);
  const isOpen = ticket.status !== 'closed';
  const close = () => setSheet(undefined);
  return (
    <>
      {isOpen && (
        <IconButton icon={Pencil} label={t('editTicket')} onPress={() => setSheet('edit')} />
      )}
      <MacroButton ticket={ticket} />
      <Menu
        label={t('ticketActions')}
        items={[
          isOpen && {
            label: t(follows ? 'unfollow' : 'follow'),
            icon: Bell,
            onPress: () => follow.run(),
          },
          { label: t('link'), icon: Link, onPress: () => setSheet('link') },
          isOpen && { label: t('merge'), icon: GitMerge, onPress: () => setSheet('merge') },
          customerUrl
            ? { label: t('copyCustomerLink'), icon: Copy, onPress: () => copy(customerUrl) }
            : null,
        ]}
      />
      {sheet === 'edit' && <EditTicketSheet ticket={ticket} onClose={close} />}
      {sheet && sheet !== 'edit' && <RelateSheet ticket={ticket} how={sheet} onClose={close} />}
    </>
  );
}

function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

/** On a phone the details are a tab; a wide screen has them in its side pane. */
export function TicketView({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const isWide = useIsWide();
  const open = useOpenRecord('/tickets');
  const [tab, setTab] = useState<'timeline' | 'details'>('timeline');
  const route = useTicketContext(ticket.id)?.replyRoute;
  const { mergedIntoId } = ticket;
  // Hidden rather than removed, since a sheet that it opened may be what has the keyboard.
  const summary = { display: useIsKeyboardOpen() ? 'none' : 'flex' } as const;
  return (
    <Column grow gap="none">
      <Column
        gap="xs"
        style={{ paddingHorizontal: space.lg, paddingBottom: isWide ? space.md : 0 }}
      >
        <Header
          title={`#${ticket.number}`}
          subtitle={ticket.customerName ?? undefined}
          back={isWide ? undefined : '/tickets'}
          actions={<Actions ticket={ticket} />}
        />
        <Column gap="xs" style={summary}>
          <Row wrap justify="space-between" style={{ marginBottom: space.xs }}>
            <Text
              variant="heading"
              selectable
              numberOfLines={tab === 'details' || isWide ? undefined : 2}
            >
              {ticket.title}
            </Text>
            <DeadlineChip ticket={ticket} />
          </Row>
          <QuickChanges ticket={ticket} />
          {mergedIntoId && (
            <Notice
              tone="neutral"
              text={t('mergedNotice')}
              action={<Button label={t('openIt')} onPress={() => open(mergedIntoId)} />}
            />
          )}
          {!isWide && (
            <Tabs
              value={tab}
              onChange={setTab}
              tabs={(['timeline', 'details'] as const).map((value) => ({ value, label: t(value) }))}
            />
          )}
        </Column>
      </Column>
      {isWide && <Divider />}
      {isWide || tab === 'timeline' ? (
        <>
          <Timeline ticket={ticket} />
          {!mergedIntoId && <Composer ticket={ticket} route={route} />}
        </>
      ) : (
        <Details ticket={ticket} />
      )}
    </Column>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { Column } from '@/components/Layout';
import { Panes, Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { AboveKeyboard } from '@/platform/Root';
import { useColors, useIsWide } from '@/theme';
import { Details } from './detail/Details';
import { TicketView } from './detail/TicketView';
import { useT } from './i18n';
import { TicketQueue } from './list/TicketQueue';
import { useTicket } from './ticket-data';

export function TicketScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicket(id);
  const ticket = query.data;
  const backgroundColor = useColors().surface;
  const view = ticket ? <TicketView key={id} ticket={ticket} /> : <Pending query={query} />;

  if (useIsWide()) {
    return (
      <Panes list={<TicketQueue openId={id} />} side={ticket && <Details ticket={ticket} />}>
        {view}
      </Panes>
    );
  }
  return ticket ? (
    <AboveKeyboard>
      <Column grow style={{ backgroundColor }}>
        {view}
      </Column>
    </AboveKeyboard>
  ) : (
    <Screen title={t('tickets')} back="/tickets">
      {view}
    </Screen>
  );
}

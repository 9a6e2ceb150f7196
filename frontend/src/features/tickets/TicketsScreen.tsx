import TicketIcon from 'lucide-react-native/icons/ticket';
import { Column } from '@/components/Layout';
import { Panes } from '@/components/Screen';
import { Empty } from '@/components/States';
import { useColors, useIsWide, usePagePadding } from '@/theme';
import { useT } from './i18n';
import { TicketQueue } from './list/TicketQueue';

export function TicketsScreen() {
  const t = useT();
  const page = { paddingHorizontal: usePagePadding(), backgroundColor: useColors().page };
  return useIsWide() ? (
    <Panes list={<TicketQueue />}>
      <Column grow justify="center">
        <Empty icon={TicketIcon} title={t('pickTicket')} />
      </Column>
    </Panes>
  ) : (
    <Column grow style={page}>
      <TicketQueue />
    </Column>
  );
}

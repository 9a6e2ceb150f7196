import {
  BACKLOG_AGE_DAYS,
  type ConversationReport,
  type TicketReport,
} from '@contact-center/contract/reports';
import { Bars } from '@/components/Bars';
import { useChannelName } from '@/components/ChannelIcon';
import { Empty } from '@/components/States';
import { useInboxT } from '@/features/inbox/i18n';
import { ColumnChart } from './ColumnChart';
import { formatFigure, formatRate, SERVICE_FIGURES, sum, TICKET_FIGURES } from './figures';
import { useT } from './i18n';
import { Breakdowns, DaysPanel, Panel, Panels, RatingsPanel, Tiles } from './Parts';

export function Conversations({ report }: { report: ConversationReport }) {
  const t = useT();
  const channelName = useChannelName();
  const reasonName = useInboxT();
  const { total, byDay, byHour, byChannel, handoffs } = report;
  const series = [t('conversations')];
  if (total.count === 0) return <Empty title={t('empty')} hint={t('emptyHint')} />;
  return (
    <>
      <Tiles
        tiles={[
          ...SERVICE_FIGURES.map((name) => ({ label: t(name), text: formatFigure(total, name) })),
          { label: t('botResolution'), text: formatRate(report.botResolutionRate) },
        ]}
      />
      <Panels>
        <DaysPanel
          series={series}
          days={byDay.map(({ day, count }) => ({ day, values: [count] }))}
        />
        <Panel title={t('byHour')}>
          <ColumnChart
            series={series}
            points={byHour.map((count, hour) => ({ label: `${hour}:00`, values: [count] }))}
          />
        </Panel>
        <Panel title={t('byChannel')}>
          <Bars
            bars={byChannel.map(({ type, count }) => ({ label: channelName(type), value: count }))}
          />
        </Panel>
        <Panel title={t('handoffs')}>
          <Bars
            bars={handoffs.map(({ reason, count }) => ({
              label: reasonName(reason),
              value: count,
            }))}
          />
        </Panel>
        <RatingsPanel ratings={report.ratings} />
        <Breakdowns report={report} figures={SERVICE_FIGURES} />
      </Panels>
    </>
  );
}

export function Tickets({ report }: { report: TicketReport }) {
  const t = useT();
  const { total, byDay, backlogByAge } = report;
  const backlog = sum(backlogByAge);
  const ages = backlogByAge.map((value, band) => {
    const [from, to] = [BACKLOG_AGE_DAYS[band - 1], BACKLOG_AGE_DAYS[band]];
    return { label: t(from ? (to ? 'between' : 'over') : 'under', { from, to }), value };
  });
  if (total.count + backlog + sum(byDay.map(({ resolved }) => resolved)) === 0) {
    return <Empty title={t('empty')} hint={t('emptyHint')} />;
  }
  return (
    <>
      <Tiles
        tiles={[
          ...TICKET_FIGURES.map((name) => ({ label: t(name), text: formatFigure(total, name) })),
          { label: t('backlog'), text: backlog.toLocaleString() },
        ]}
      />
      <Panels>
        <DaysPanel
          series={[t('created'), t('resolved')]}
          days={byDay.map(({ day, created, resolved }) => ({ day, values: [created, resolved] }))}
        />
        <Panel title={t('backlogByAge')}>
          <Bars bars={ages} />
        </Panel>
        <RatingsPanel ratings={report.ratings} />
        <Breakdowns report={report} figures={TICKET_FIGURES} />
      </Panels>
    </>
  );
}

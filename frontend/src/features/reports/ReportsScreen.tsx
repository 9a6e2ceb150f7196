import {
  DEFAULT_REPORT_DAYS,
  ReportQuery,
  type ConversationReport,
  type TicketReport,
} from '@contact-center/contract/reports';
import { useState } from 'react';
import { asOptions, useDepartments } from '@/api/directory';
import { useRecord } from '@/api/queries';
import { ToggleChip } from '@/components/Chip';
import { FormSheet, TextField } from '@/components/form/Fields';
import { Select } from '@/components/form/Select';
import { useForm } from '@/components/form/useForm';
import { Column, Row } from '@/components/Layout';
import { RoleGate, Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { formatDate } from '@/i18n/time';
import { useIsWide } from '@/theme';
import { useT } from './i18n';
import { Conversations, Tickets } from './Reports';

const SUBJECTS = ['conversations', 'tickets'] as const;
const PRESETS = [1, 7, 30, 90];

function DatesSheet(props: {
  initial: ReportQuery;
  onChoose: (period: ReportQuery) => void;
  onClose: () => void;
}) {
  const { initial, onChoose, onClose } = props;
  const t = useT();
  const form = useForm(ReportQuery, initial, ({ from, to }) => {
    onChoose({ from, to });
    onClose();
  });
  return (
    <FormSheet form={form} title={t('otherDates')} submitLabel={t('show')} onClose={onClose}>
      {(['from', 'to'] as const).map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          kind="literal"
          label={t(name)}
          placeholder="2027-01-31"
        />
      ))}
    </FormSheet>
  );
}

function Report() {
  const t = useT();
  const isWide = useIsWide();
  const departments = useDepartments();
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>('conversations');
  const [period, setPeriod] = useState<ReportQuery>({ days: DEFAULT_REPORT_DAYS });
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [isPicking, setPicking] = useState(false);
  const query = useRecord<ConversationReport | TicketReport>(`/reports/${subject}`, {
    ...period,
    departmentId,
  });
  const report = query.data;
  const { from = period.from, to = period.to, timeZone } = report?.period ?? {};
  const Filters = isWide ? Row : Column;
  return (
    <Screen
      wide
      title={t('reports')}
      subtitle={report && `${formatDate(from)} – ${formatDate(to)}`}
      back="/me"
      inTopBar
    >
      <Tabs
        tabs={SUBJECTS.map((value) => ({ value, label: t(value) }))}
        value={subject}
        onChange={setSubject}
      />
      <Filters align={isWide ? 'flex-end' : 'stretch'}>
        <Row wrap gap="xs" grow={isWide}>
          {PRESETS.map((days) => (
            <ToggleChip
              key={days}
              label={days === 1 ? t('today') : t('days', { count: days })}
              selected={period.days === days}
              onPress={() => setPeriod({ days })}
            />
          ))}
          <ToggleChip
            label={t('otherDates')}
            selected={!period.days}
            onPress={() => setPicking(true)}
          />
        </Row>
        {departments.length > 0 && (
          <Column style={isWide && { width: 280 }}>
            <Select
              label={t('department')}
              options={[{ value: null, label: t('allDepartments') }, ...asOptions(departments)]}
              value={departmentId}
              onChange={setDepartmentId}
            />
          </Column>
        )}
      </Filters>
      {report ? (
        <>
          {'byHour' in report ? <Conversations report={report} /> : <Tickets report={report} />}
          <Text variant="small">{t('method', { timeZone })}</Text>
        </>
      ) : (
        <Pending query={query} />
      )}
      {isPicking && (
        <DatesSheet initial={{ from, to }} onChoose={setPeriod} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}

export function ReportsScreen() {
  return (
    <RoleGate atLeast="supervisor">
      <Report />
    </RoleGate>
  );
}

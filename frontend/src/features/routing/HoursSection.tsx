import { BusinessHours } from '@contact-center/contract/calendars';
import type { RoutingSettings } from '@contact-center/contract/routing';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormSheet, SelectField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Divider, Row, Section } from '@/components/Layout';
import { Text } from '@/components/Text';
import { timeZoneOptions } from '@/i18n/places';
import { formatDate } from '@/i18n/time';
import { HolidaysField, ShiftsField } from './HoursFields';
import { useT } from './i18n';
import { Line, saveRouting, SettingsSection } from './SettingsSection';
import { OFFICE_HOURS, runsOvernight, toShifts, WEEKDAYS } from './shift-patterns';

function HoursSheet({ settings, onClose }: { settings: RoutingSettings; onClose: () => void }) {
  const t = useT();
  const { departmentId } = settings;
  const { timeZone } = useMe().organization;
  const initial = settings.schedule ?? { timeZone, shifts: toShifts([OFFICE_HOURS]), holidays: [] };
  const zones = useMemo(() => timeZoneOptions(initial.timeZone), [initial.timeZone]);
  const save = (schedule: BusinessHours | null) =>
    saveRouting({ departmentId, hours: { schedule } }).then(onClose);
  const form = useForm(BusinessHours, initial, save);
  const openAlways = useAction(() => save(null));
  return (
    <FormSheet
      form={form}
      title={t('hours')}
      onClose={onClose}
      actions={
        settings.schedule && (
          <Button label={t('alwaysOpen')} busy={openAlways.busy} onPress={openAlways.run} />
        )
      }
    >
      <SelectField form={form} name="timeZone" label={t('timeZone')} options={zones} />
      <Text variant="small">{t('shiftsHint')}</Text>
      <ShiftsField form={form} />
      <Section title={t('holidays')}>
        <HolidaysField form={form} />
      </Section>
    </FormSheet>
  );
}

function Week({ schedule: { shifts, holidays, timeZone } }: { schedule: BusinessHours }) {
  const t = useT();
  const hoursOn = (day: number) =>
    shifts
      .filter(({ weekday }) => weekday === day)
      .map(
        (shift) =>
          `${shift.opens}–${shift.closes}${runsOvernight(shift) ? ` (${t('nextDay')})` : ''}`,
      )
      .sort()
      .join(', ');
  return (
    <>
      {WEEKDAYS.map((day) => (
        <Line key={day} label={moment.weekdays(day % 7)} value={hoursOn(day) || t('closed')} />
      ))}
      <Divider />
      <Line label={t('timeZone')} value={timeZone} />
      {holidays.map(({ date, name, yearly }, index) => (
        <Line
          key={index}
          label={name || t('closed')}
          value={formatDate(date) + (yearly ? ` · ${t('yearly')}` : '')}
        />
      ))}
    </>
  );
}

export function HoursSection({ settings }: { settings: RoutingSettings }) {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const { departmentId, ownHours, schedule, closedUntil } = settings;
  const state = closedUntil
    ? t('closedUntil', { time: moment(closedUntil).format('llll') })
    : t(schedule ? 'openNow' : 'alwaysOpen');
  return (
    <SettingsSection
      part="hours"
      departmentId={departmentId}
      isOwn={ownHours}
      onEdit={() => setEditing(true)}
    >
      <Row>
        <Chip label={state} tone={closedUntil ? 'attention' : 'success'} />
      </Row>
      {schedule && <Week schedule={schedule} />}
      <Text variant="small">{t(schedule ? 'hoursHint' : 'alwaysOpenHint')}</Text>
      {isEditing && <HoursSheet settings={settings} onClose={() => setEditing(false)} />}
    </SettingsSection>
  );
}

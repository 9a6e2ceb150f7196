import { Holiday, type Shift, type BusinessHours } from '@contact-center/contract/calendars';
import { validateInput, type Validated } from '@contact-center/contract/validate';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { ToggleChip } from '@/components/Chip';
import { useField } from '@/components/form/Fields';
import { Input, Toggle } from '@/components/form/Inputs';
import type { Form } from '@/components/form/useForm';
import { Card, Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { refusalText } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';
import {
  checkTimes,
  OFFICE_HOURS,
  runsOvernight,
  toPatterns,
  toShifts,
  WEEKDAYS,
} from './shift-patterns';

interface EntriesProps<Entry> {
  entries: Entry[];
  onChange: (entries: Entry[]) => void;
  check: (entry: Entry) => Validated<object>;
  /** The form's complaint about the list; each entry then shows its own faults. */
  error: string | undefined;
  titleOf: (number: number) => string;
  add: { label: string; entry: Entry };
  children: (
    entry: Entry,
    change: (changes: Partial<Entry>) => void,
    errorOf: (field: string) => string | undefined,
  ) => ReactNode;
}

function Entries<Entry extends object>(props: EntriesProps<Entry>) {
  const { entries, onChange, check, error, titleOf, add, children } = props;
  const common = useCommonT();
  return (
    <Column>
      {entries.map((entry, index) => {
        const title = titleOf(index + 1);
        const problems = error ? check(entry).problems : undefined;
        return (
          <Card key={index} role="group" aria-label={title} gap="sm">
            <Row>
              <Text variant="name" grow>
                {title}
              </Text>
              <IconButton
                icon={Trash}
                label={common('remove', { name: title })}
                onPress={() => onChange(entries.filter((other) => other !== entry))}
              />
            </Row>
            {children(
              entry,
              (changes) =>
                onChange(entries.map((one) => (one === entry ? { ...one, ...changes } : one))),
              (field) => problems?.[field] && refusalText(problems[field]),
            )}
          </Card>
        );
      })}
      {error && entries.every((entry) => check(entry).value) ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      <Button
        icon={Plus}
        label={add.label}
        onPress={() => onChange([...entries, { ...add.entry }])}
      />
    </Column>
  );
}

export function ShiftsField({ form }: { form: Form<BusinessHours> }) {
  const t = useT();
  const { value, onChange, error } = useField<Shift[], BusinessHours>({ form, name: 'shifts' });
  const [patterns, setPatterns] = useState(() => toPatterns(value));
  return (
    <Entries
      entries={patterns}
      onChange={(changed) => {
        setPatterns(changed);
        onChange(toShifts(changed));
      }}
      check={checkTimes}
      error={error}
      titleOf={(number) => t('shift', { number })}
      add={{ label: t('addShift'), entry: OFFICE_HOURS }}
    >
      {({ weekdays, ...times }, change, errorOf) => (
        <>
          <Row wrap gap="xs">
            {WEEKDAYS.map((day) => (
              <ToggleChip
                key={day}
                label={moment.weekdaysShort(day % 7)}
                selected={weekdays.includes(day)}
                onPress={() =>
                  change({
                    weekdays: WEEKDAYS.filter((one) => weekdays.includes(one) !== (one === day)),
                  })
                }
              />
            ))}
          </Row>
          <Row align="flex-start">
            {(['opens', 'closes'] as const).map((edge) => (
              <Column key={edge} grow>
                <Input
                  kind="literal"
                  label={t(edge)}
                  value={times[edge]}
                  hint={edge === 'closes' && runsOvernight(times) ? t('nextDay') : undefined}
                  error={errorOf(edge)}
                  onChangeText={(text) => change({ [edge]: text })}
                />
              </Column>
            ))}
          </Row>
        </>
      )}
    </Entries>
  );
}

export function HolidaysField({ form }: { form: Form<BusinessHours> }) {
  const t = useT();
  const { value, ...field } = useField<Holiday[], BusinessHours>({ form, name: 'holidays' });
  return (
    <Entries<Holiday>
      {...field}
      entries={value}
      check={(holiday) => validateInput(Holiday, holiday)}
      titleOf={(number) => t('holiday', { number })}
      add={{ label: t('addHoliday'), entry: { date: '' } }}
    >
      {({ date, name = '', yearly = false }, change, errorOf) => (
        <>
          <Row align="flex-start">
            <Column grow>
              <Input
                kind="literal"
                label={t('date')}
                placeholder={moment().format('YYYY-12-25')}
                value={date}
                error={errorOf('date')}
                onChangeText={(text) => change({ date: text })}
              />
            </Column>
            <Column grow>
              <Input
                label={t('holidayName')}
                value={name}
                error={errorOf('name')}
                onChangeText={(text) => change({ name: text })}
              />
            </Column>
          </Row>
          <Toggle label={t('yearly')} value={yearly} onChange={(on) => change({ yearly: on })} />
        </>
      )}
    </Entries>
  );
}

import { Snooze } from '@contact-center/contract/conversation-actions';
import moment from 'moment';
import { FormSheet, TimeField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Column } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { useT } from '../i18n';
import { useConversationWrite } from './useConversationWrite';

const MORNING = { hour: 9, minute: 0, second: 0, millisecond: 0 };

export function SnoozeSheet({
  id,
  onDone,
  onClose,
}: {
  id: string;
  onDone: () => void;
  onClose: () => void;
}) {
  const t = useT();
  const write = useConversationWrite(id, () => {
    onClose();
    onDone();
  });
  const snooze = (until?: string) => write.run({ verb: 'snooze', body: { until } });
  const form = useForm(Snooze, { until: '' }, ({ until }) => snooze(until));
  const presets = [
    ['untilReply', undefined],
    ['forHour', moment().add(1, 'hour')],
    ['untilTomorrow', moment().add(1, 'day').set(MORNING)],
    ['untilNextWeek', moment().add(1, 'week').startOf('isoWeek').set(MORNING)],
  ] as const;
  return (
    <FormSheet form={form} title={t('snooze')} submitLabel={t('snooze')} onClose={onClose}>
      <Text variant="small">{t('snoozeHint')}</Text>
      <Column gap="none">
        {presets.map(([name, until]) => (
          <LinkRow
            key={name}
            label={t(name)}
            hint={until && formatTime(until)}
            onPress={() => snooze(until?.toISOString())}
          />
        ))}
      </Column>
      <TimeField form={form} name="until" label={t('untilTime')} />
    </FormSheet>
  );
}

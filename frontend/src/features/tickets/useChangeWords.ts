import { excerpt } from '@contact-center/contract/text';
import type {
  ChangedValue,
  FieldChange,
  TrackedTicketField,
} from '@contact-center/contract/ticket-events';
import type { TicketPriority, TicketStatus } from '@contact-center/contract/tickets';
import { useDepartments, useEmployees } from '@/api/directory';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';
import { useTicketFields } from './ticket-data';

/** Words a change, such as "Priority: Normal → High". */
export function useChangeWords(): (change: FieldChange) => string {
  const t = useT();
  const named = [...useEmployees(), ...useDepartments()];
  const fields = useTicketFields();

  const shown = (field: FieldChange['field'], value: ChangedValue): string => {
    if (value === null) return field === 'assigneeId' ? t('unassigned') : '—';
    if (value === true) return t('yes');
    if (field === 'status' || field === 'priority')
      return t(value as TicketStatus | TicketPriority);
    if (field === 'dueAt') return formatTime(String(value));
    const isId = ['assigneeId', 'departmentId', 'followerIds'].includes(field);
    return isId ? (named.find(({ id }) => id === value)?.name ?? '…') : excerpt(String(value), 80);
  };

  const howChanged = ({ field, from, to }: FieldChange): string => {
    if (field === 'customerId') return t('edited');
    if (!Array.isArray(from) || !Array.isArray(to))
      return `${shown(field, from)} → ${shown(field, to)}`;
    const onlyIn = (verb: 'added' | 'removed', list: string[], other: string[]) => {
      const names = list.filter((one) => !other.includes(one)).map((one) => shown(field, one));
      return names.length > 0 ? [t(verb, { names: names.join(', ') })] : [];
    };
    return [...onlyIn('added', to, from), ...onlyIn('removed', from, to)].join('; ');
  };

  return (change) => {
    const label = change.field.startsWith('fields.')
      ? (fields.find(({ id }) => change.field === `fields.${id}`)?.label ?? t('customField'))
      : t(change.field as TrackedTicketField);
    return `${label}: ${howChanged(change)}`;
  };
}

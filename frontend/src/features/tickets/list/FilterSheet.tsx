import { readFieldValue, FIELD_VALUE_PROBLEMS } from '@contact-center/contract/ticket-fields';
import type { TicketField } from '@contact-center/contract/ticket-fields';
import { TICKET_SORTS, writeFieldCondition } from '@contact-center/contract/ticket-views';
import type { FieldOperator, TicketFilter } from '@contact-center/contract/ticket-views';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Input } from '@/components/form/Inputs';
import { MultiSelect, Select } from '@/components/form/Select';
import { Sheet } from '@/components/Sheet';
import { refusalText } from '@/i18n';
import { useT } from '../i18n';
import { useTicketOptions } from '../options';
import { useTicketFields } from '../ticket-data';
import { useQueue, withoutBlanks } from './queue-state';

interface ConditionProps {
  field: TicketField;
  operator: FieldOperator;
  conditions: string[];
  onChange: (conditions: string[]) => void;
}

function Condition({ field, operator, conditions, onChange }: ConditionProps) {
  const t = useT();
  const prefix = writeFieldCondition({ fieldId: field.id, operator, value: '' });
  const value = conditions.find((text) => text.startsWith(prefix))?.slice(prefix.length) ?? '';
  const set = (next: string) =>
    onChange([
      ...conditions.filter((text) => !text.startsWith(prefix)),
      ...(next ? [prefix + next] : []),
    ]);
  const { type, choices } = field;
  const label =
    operator === 'is'
      ? field.label
      : t(operator === 'min' ? 'fieldFrom' : 'fieldTo', { label: field.label });

  if (type === 'choice' || type === 'checkbox') {
    const options =
      type === 'choice'
        ? choices.map((choice) => ({ value: choice, label: choice }))
        : (['yes', 'no'] as const).map((answer) => ({ value: answer, label: t(answer) }));
    const any = { value: '', label: t('any') };
    return <Select label={label} value={value} onChange={set} options={[any, ...options]} />;
  }
  const problem = { code: `bad_field_${type}`, message: FIELD_VALUE_PROBLEMS[type] };
  const hint = readFieldValue(field, value) === undefined ? refusalText(problem) : undefined;
  return <Input label={label} hint={hint} kind="literal" value={value} onChangeText={set} />;
}

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const options = useTicketOptions();
  const fields = useTicketFields();
  const [filter, setFilter] = useState(useQueue.getState().narrowing);
  const set = (changes: TicketFilter) => setFilter({ ...filter, ...changes });
  const apply = (narrowing: TicketFilter) => {
    useQueue.setState({ narrowing: withoutBlanks(narrowing) });
    onClose();
  };
  const any = { value: undefined, label: t('any') };
  const footer = (
    <>
      <Button label={t('clearFilters')} onPress={() => apply({})} />
      <Button kind="primary" label={t('showTickets')} onPress={() => apply(filter)} />
    </>
  );
  return (
    <Sheet title={t('filters')} onClose={onClose} footer={footer}>
      <MultiSelect
        label={t('status')}
        options={options.statuses}
        value={filter.status ?? []}
        onChange={(status) => set({ status })}
      />
      <MultiSelect
        label={t('priority')}
        options={options.priorities}
        value={filter.priority ?? []}
        onChange={(priority) => set({ priority })}
      />
      <Select
        label={t('assigneeId')}
        options={[any, ...options.colleagues]}
        value={filter.assigneeId}
        onChange={(assigneeId) => set({ assigneeId })}
      />
      <Select
        label={t('departmentId')}
        options={[any, ...options.departments]}
        value={filter.departmentId}
        onChange={(departmentId) => set({ departmentId })}
      />
      <Input
        label={t('tag')}
        kind="literal"
        maxLength={40}
        value={filter.tag ?? ''}
        onChangeText={(tag) => set({ tag: tag.trimStart() })}
      />
      {fields.flatMap((field) =>
        (field.type === 'number' || field.type === 'date'
          ? (['min', 'max'] as const)
          : (['is'] as const)
        ).map((operator) => (
          <Condition
            key={field.id + operator}
            {...{ field, operator }}
            conditions={filter.field ?? []}
            onChange={(field) => set({ field })}
          />
        )),
      )}
      <Select
        label={t('sort')}
        options={[
          { value: undefined, label: t('sortDefault') },
          ...TICKET_SORTS.map((value) => ({ value, label: t(value) })),
        ]}
        value={filter.sort}
        onChange={(sort) => set({ sort })}
      />
    </Sheet>
  );
}

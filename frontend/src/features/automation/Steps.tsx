import {
  MAX_STEPS,
  takesValue,
  type Action,
  type ActionType,
  type Condition,
  type RuleInput,
} from '@contact-center/contract/automation';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useFieldArray, useWatch, type FieldPath } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { SelectField, TextField, useField } from '@/components/form/Fields';
import { Select } from '@/components/form/Select';
import type { Form } from '@/components/form/useForm';
import { Card, Column, Row } from '@/components/Layout';
import { useCommonT } from '@/i18n/common';
import { space } from '@/theme';
import { useT } from './i18n';
import type { Question, Vocabulary } from './vocabulary';

interface StepsProps {
  form: Form<RuleInput>;
  words: Vocabulary;
}

export const NEW_ACTION: Action = { type: 'status', target: null, value: '' };
const NEW_CONDITION: Condition = { field: 'title', operator: 'contains', value: '' };

function Answer(props: { form: Form<RuleInput>; name: FieldPath<RuleInput>; to?: Question }) {
  const { to, ...field } = props;
  if (!to) return null;
  const { options, ...input } = to;
  return options ? (
    <SelectField {...field} label={to.label} hint={to.hint} options={options} />
  ) : (
    <TextField {...field} {...input} />
  );
}

interface StepProps extends StepsProps {
  name: `${'conditions' | 'actions'}.${number}.${'field' | 'type'}`;
  label: string;
  options: { value: string; label: string }[];
  /** Another kind of step starts afresh. */
  onKind: (kind: string) => void;
  onRemove?: () => void;
}

function Step({
  form,
  name,
  label,
  options,
  onKind,
  onRemove,
  children,
}: PropsWithChildren<StepProps>) {
  const common = useCommonT();
  const kind = useField<string, RuleInput>({ form, name: name as FieldPath<RuleInput> });
  return (
    <Card role="group" aria-label={label} style={{ padding: space.md }}>
      <Row align="flex-end" gap="xs">
        <Column grow>
          <Select {...kind} label={label} options={options} onChange={onKind} />
        </Column>
        {onRemove && (
          <IconButton icon={X} label={common('remove', { name: label })} onPress={onRemove} />
        )}
      </Row>
      {children}
    </Card>
  );
}

export function Conditions({ form, words }: StepsProps) {
  const t = useT();
  const { fields, append, remove, update } = useFieldArray({
    control: form.control,
    name: 'conditions',
  });
  const conditions = useWatch({ control: form.control, name: 'conditions' });
  const subjectOf = (field: string) => words.subjects.find(({ value }) => value === field);
  return (
    <>
      {fields.map(({ id, ...initial }, index) => {
        const { field, operator } = conditions?.[index] ?? initial;
        const { operators = [], question } = subjectOf(field) ?? {};
        return (
          <Step
            key={id}
            {...{ form, words }}
            name={`conditions.${index}.field`}
            label={t('condition', { number: index + 1 })}
            options={words.subjects}
            onKind={(field) =>
              update(index, { field, operator: subjectOf(field)?.operators[0] ?? 'is', value: '' })
            }
            onRemove={() => remove(index)}
          >
            <SelectField
              form={form}
              name={`conditions.${index}.operator`}
              label={t('operator')}
              options={operators.map((value) => ({ value, label: t(value) }))}
            />
            {takesValue(operator) && (
              <Answer form={form} name={`conditions.${index}.value`} to={question} />
            )}
          </Step>
        );
      })}
      {fields.length < MAX_STEPS && (
        <Button icon={Plus} label={t('addCondition')} onPress={() => append(NEW_CONDITION)} />
      )}
    </>
  );
}

export function Actions({ form, words, types }: StepsProps & { types: readonly ActionType[] }) {
  const t = useT();
  const { fields, append, remove, update } = useFieldArray({
    control: form.control,
    name: 'actions',
  });
  const actions = useWatch({ control: form.control, name: 'actions' });
  return (
    <>
      {fields.map(({ id, ...initial }, index) => {
        const { target, value } = words.questionsOf(actions[index] ?? initial);
        return (
          <Step
            key={id}
            {...{ form, words }}
            name={`actions.${index}.type`}
            label={t('action', { number: index + 1 })}
            options={types.map((type) => ({ value: type, label: t(`do.${type}`) }))}
            onKind={(type) => update(index, { ...NEW_ACTION, type: type as ActionType })}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          >
            <Answer form={form} name={`actions.${index}.target`} to={target} />
            <Answer form={form} name={`actions.${index}.value`} to={value} />
          </Step>
        );
      })}
      {fields.length < MAX_STEPS && (
        <Button icon={Plus} label={t('addAction')} onPress={() => append(NEW_ACTION)} />
      )}
    </>
  );
}

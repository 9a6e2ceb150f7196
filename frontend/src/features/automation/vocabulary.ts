import {
  CONDITION_FIELDS,
  CUSTOM_FIELD_OPERATORS,
  CUSTOM_FIELD_PREFIX,
  ME,
  NOTIFY_GROUPS,
  takesValue,
  type Action,
  type Condition,
  type ConditionField,
  type Operator,
} from '@contact-center/contract/automation';
import type { Webhook } from '@contact-center/contract/integrations';
import { REPLY_VARIABLES } from '@contact-center/contract/saved-replies';
import { excerpt } from '@contact-center/contract/text';
import type { TicketField } from '@contact-center/contract/ticket-fields';
import {
  TICKET_PRIORITIES,
  TICKET_SOURCES,
  TICKET_STATUSES,
} from '@contact-center/contract/tickets';
import { asOptions, useDepartments, useEmployees } from '@/api/directory';
import { useWholeList } from '@/api/queries';
import type { InputProps } from '@/components/form/Inputs';
import type { Option } from '@/components/form/Select';
import { useT as useTicketT } from '@/features/tickets/i18n';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

/** How a step asks for its target or value: a choice if it has options, else a text. */
export type Question = InputProps & { options?: Option<string | null>[] };

interface Subject extends Option<string> {
  operators: readonly Operator[];
  question: Question;
}

const VARIABLES = [...REPLY_VARIABLES, 'number', 'title'].map((name) => `{${name}}`).join(' ');

/** What steps can name in this organisation, for both their forms and their summaries. */
export function useVocabulary(owner: 'rule' | 'macro') {
  const t = useT();
  const ticketWord = useTicketT();
  const common = useCommonT();
  const people = asOptions(useEmployees().filter(({ active }) => active));
  const departments = asOptions(useDepartments());
  const fields = useWholeList<TicketField>('/ticket-fields').items ?? [];
  const webhooks = useWholeList<Webhook>(owner === 'rule' ? '/outgoing-webhooks' : null).items;

  const label = t('value');
  const choices: Partial<Record<ConditionField, Question['options']>> = {
    status: TICKET_STATUSES.map((value) => ({ value, label: ticketWord(value) })),
    priority: TICKET_PRIORITIES.map((value) => ({ value, label: ticketWord(value) })),
    source: TICKET_SOURCES.map((value) => ({ value, label: t(`source.${value}`) })),
    assigneeId: people,
    departmentId: departments,
  };

  function customQuestion({ type, choices: values }: TicketField): Question {
    const none = { value: '', label: common('none') };
    if (type === 'checkbox')
      return { label, options: [{ value: 'yes', label: t('ticked') }, none] };
    if (type === 'choice')
      return { label, options: values.map((value) => ({ value, label: value })) };
    if (type === 'date') return { label, kind: 'literal', placeholder: '2027-01-31' };
    return { label, kind: type };
  }

  const subjects: Subject[] = [
    ...(Object.keys(CONDITION_FIELDS) as ConditionField[]).map((value) => ({
      value,
      label: t(`field.${value}`),
      operators: CONDITION_FIELDS[value],
      question: { label, options: choices[value], hint: choices[value] ? undefined : t('anyWord') },
    })),
    ...fields.map((field) => ({
      value: CUSTOM_FIELD_PREFIX + field.id,
      label: field.label,
      operators: CUSTOM_FIELD_OPERATORS[field.type],
      question: customQuestion(field),
    })),
  ];

  function questionsOf({ type, target }: Action): { target?: Question; value?: Question } {
    const text = { label: t('text'), multiline: true, hint: t('variables', { names: VARIABLES }) };
    const who = (...first: Option<string | null>[]) => ({
      label: t('who'),
      options: [...first, ...people],
    });
    const where = (none: string) => ({
      label: t('field.departmentId'),
      options: [{ value: null, label: none }, ...departments],
    });
    switch (type) {
      case 'status':
      case 'priority':
        return { value: { label: t(`field.${type}`), options: choices[type] } };
      case 'assign': {
        const me = owner === 'macro' ? [{ value: ME, label: t('me') }] : [];
        return { target: who(...me, { value: null, label: t('nobody') }) };
      }
      case 'department':
        return { target: where(common('none')) };
      case 'round_robin':
        return { target: where(t('ownDepartment')) };
      case 'add_tags':
      case 'remove_tags':
        return { value: { label: t('field.tags'), hint: common('commaSeparated') } };
      case 'field': {
        const field = fields.find(({ id }) => id === target);
        const options = fields.map(({ id, label }) => ({ value: id, label }));
        return {
          target: { label: t('customField'), options },
          value: field && customQuestion(field),
        };
      }
      case 'reply':
      case 'note':
        return { value: text };
      case 'notify':
        return {
          target: who(...NOTIFY_GROUPS.map((value) => ({ value, label: t(value) }))),
          value: text,
        };
      case 'webhook':
        return {
          target: {
            label: t('webhook'),
            hint: t('webhookHint'),
            options: asOptions(webhooks ?? []),
          },
        };
    }
  }

  function answerTo(question: Question | undefined, given: string | null = null): string {
    if (!question?.options) return question && given ? `“${excerpt(given, 60)}”` : '';
    return question.options.find(({ value }) => value === given)?.label ?? t('gone');
  }

  function describeCondition({ field, operator, value }: Condition): string {
    const subject = subjects.find((one) => one.value === field);
    const answer = takesValue(operator) ? answerTo(subject?.question, value) : '';
    return `${subject?.label ?? t('gone')} ${t(operator)} ${answer}`.trim();
  }

  function describeAction(action: Action): string {
    const { target, value } = questionsOf(action);
    const answers = [answerTo(target, action.target), answerTo(value, action.value)];
    return `${t(`do.${action.type}`)}: ${answers.filter(Boolean).join(' ')}`;
  }

  return { subjects, questionsOf, describeCondition, describeAction };
}

export type Vocabulary = ReturnType<typeof useVocabulary>;

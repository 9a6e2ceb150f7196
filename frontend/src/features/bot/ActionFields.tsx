import {
  BOT_ACTION_TYPES,
  type BotAction,
  type BotActionType,
  DETAIL_KINDS,
  type NewBotAnswer,
} from '@contact-center/contract/bot';
import { asOptions, useDepartments } from '@/api/directory';
import { useField } from '@/components/form/Fields';
import { MultiSelect, Select } from '@/components/form/Select';
import type { Form } from '@/components/form/useForm';
import { useT } from './i18n';

export function ActionFields({ form }: { form: Form<NewBotAnswer> }) {
  const t = useT();
  const departments = useDepartments();
  const {
    value: action,
    onChange,
    error,
  } = useField<BotAction | null, NewBotAnswer>({ form, name: 'action' });
  const choose = (type: BotActionType | null) =>
    onChange(type && { collect: type === 'lead' ? ['name', 'email'] : [], ...action, type });
  return (
    <>
      <Select<BotActionType | null>
        label={t('action')}
        value={action?.type ?? null}
        options={[
          { value: null, label: t('noAction') },
          ...BOT_ACTION_TYPES.map((value) => ({ value, label: t(`action_${value}`) })),
        ]}
        onChange={choose}
      />
      {action && (
        <MultiSelect
          label={t('collect')}
          error={error}
          value={action.collect}
          options={DETAIL_KINDS.map((value) => ({ value, label: t(`detail_${value}`) }))}
          onChange={(kinds) =>
            onChange({ ...action, collect: DETAIL_KINDS.filter((kind) => kinds.includes(kind)) })
          }
        />
      )}
      {action && action.type !== 'lead' && (
        <Select<string | null>
          label={t('department')}
          value={action.departmentId}
          options={[{ value: null, label: t('channelDepartment') }, ...asOptions(departments)]}
          onChange={(departmentId) => onChange({ ...action, departmentId })}
        />
      )}
    </>
  );
}

import {
  ACTION_TYPES,
  MACRO_ACTION_TYPES,
  MacroInput,
  RULE_ANCHORS,
  RULE_TRIGGERS,
  RuleInput,
  type Macro,
  type TicketRule,
} from '@contact-center/contract/automation';
import { useWatch } from 'react-hook-form';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { FormSheet, SelectField, TextField } from '@/components/form/Fields';
import { useForm, type Form } from '@/components/form/useForm';
import { Section } from '@/components/Layout';
import { useT } from './i18n';
import { RuleTrial } from './RuleTrial';
import { Actions, Conditions, NEW_ACTION } from './Steps';
import { useVocabulary } from './vocabulary';

const NEW_MACRO = { name: '', actions: [NEW_ACTION] };
const NEW_RULE: RuleInput = {
  ...NEW_MACRO,
  trigger: 'created',
  anchor: 'createdAt',
  match: 'all',
  conditions: [],
};

const saving =
  (path: string, id: string | undefined, onSaved: () => void) => async (values: object) => {
    await (id ? api.put(`${path}/${id}`, values) : api.post(path, values));
    await refresh(path);
    onSaved();
  };

export function MacroEditor({ macro, onClose }: { macro?: Macro; onClose: () => void }) {
  const t = useT();
  const words = useVocabulary('macro');
  const form = useForm(MacroInput, macro ?? NEW_MACRO, saving('/macros', macro?.id, onClose));
  // A rule is a macro with more fields, so their actions have the same paths.
  const asRule = form as unknown as Form<RuleInput>;
  return (
    <FormSheet form={form} title={t(macro ? 'editMacro' : 'addMacro')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <Actions form={asRule} words={words} types={MACRO_ACTION_TYPES} />
    </FormSheet>
  );
}

export function RuleEditor({ rule, onClose }: { rule?: TicketRule; onClose: () => void }) {
  const t = useT();
  const words = useVocabulary('rule');
  const form = useForm(RuleInput, rule ?? NEW_RULE, saving('/ticket-rules', rule?.id, onClose));
  const [trigger, conditions = []] = useWatch({
    control: form.control,
    name: ['trigger', 'conditions'],
  });
  return (
    <FormSheet form={form} title={t(rule ? 'editRule' : 'addRule')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <SelectField
        form={form}
        name="trigger"
        label={t('trigger')}
        options={RULE_TRIGGERS.map((value) => ({ value, label: t(`trigger.${value}`) }))}
      />
      {trigger === 'elapsed' && (
        <>
          <TextField
            form={form}
            name="afterMinutes"
            kind="number"
            label={t('afterMinutes')}
            hint={t('afterMinutesHint')}
          />
          <SelectField
            form={form}
            name="anchor"
            label={t('anchor')}
            options={RULE_ANCHORS.map((value) => ({ value, label: t(`anchor.${value}`) }))}
          />
        </>
      )}
      <Section title={t('if')} hint={conditions.length === 0 ? t('always') : undefined}>
        {conditions.length > 1 && (
          <SelectField
            form={form}
            name="match"
            label={t('match')}
            options={(['all', 'any'] as const).map((value) => ({
              value,
              label: t(`match.${value}`),
            }))}
          />
        )}
        <Conditions form={form} words={words} />
      </Section>
      <Section title={t('then')}>
        <Actions form={form} words={words} types={ACTION_TYPES} />
      </Section>
      <RuleTrial form={form} words={words} />
    </FormSheet>
  );
}

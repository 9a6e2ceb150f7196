import type { TicketField, TicketFieldValue } from '@contact-center/contract/ticket-fields';
import type { TicketChanges } from '@contact-center/contract/tickets';
import type { ReactNode } from 'react';
import { ListField, MultiSelectField, SelectField, TextField } from '@/components/form/Fields';
import { TimeField, ToggleField, useField } from '@/components/form/Fields';
import type { Form } from '@/components/form/useForm';
import { CustomerPicker } from '@/features/customers/CustomerPicker';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useTicketOptions } from '../options';
import { useTicketFields } from '../ticket-data';

export type TicketForm = Form<TicketChanges>;

function CustomField({ form, field }: { form: TicketForm; field: TicketField }) {
  const t = useT();
  const common = useCommonT();
  const { label, type, choices, requiredToResolve } = field;
  const hint = requiredToResolve ? t('requiredToResolve') : undefined;
  const props = { form, name: `fields.${field.id}` as const, label, hint };
  if (type === 'checkbox') return <ToggleField {...props} />;
  if (type === 'choice') {
    const options = choices.map((value): { value: TicketFieldValue | null; label: string } => ({
      value,
      label: value,
    }));
    return (
      <SelectField {...props} options={[{ value: null, label: common('none') }, ...options]} />
    );
  }
  // A phone's number pad has no minus sign.
  return (
    <TextField
      {...props}
      kind={type === 'text' ? 'text' : 'literal'}
      placeholder={type === 'date' ? 'YYYY-MM-DD' : undefined}
    />
  );
}

function CustomerField({ form }: { form: TicketForm }) {
  const { value, ...field } = useField<string | null | undefined, TicketChanges>({
    form,
    name: 'customerId',
  });
  return <CustomerPicker label={useT()('customerId')} value={value ?? null} {...field} />;
}

/** What most tickets need. `underTitle` is for hints at duplicates. */
export function MainFields({
  form,
  underTitle,
  hasFixedCustomer,
}: {
  form: TicketForm;
  underTitle?: ReactNode;
  hasFixedCustomer?: boolean;
}) {
  const t = useT();
  const { priorities, colleagues } = useTicketOptions();
  return (
    <>
      <TextField form={form} name="title" label={t('title')} hint={t('titleHint')} />
      {underTitle}
      <TextField form={form} name="description" label={t('description')} multiline />
      <SelectField form={form} name="priority" label={t('priority')} options={priorities} />
      <SelectField
        form={form}
        name="assigneeId"
        label={t('assigneeId')}
        options={[{ value: null, label: t('unassigned') }, ...colleagues]}
      />
      {!hasFixedCustomer && <CustomerField form={form} />}
    </>
  );
}

export function FurtherFields({ form }: { form: TicketForm }) {
  const t = useT();
  const common = useCommonT();
  const { departments, colleagues } = useTicketOptions();
  return (
    <>
      <SelectField
        form={form}
        name="departmentId"
        label={t('departmentId')}
        options={[{ value: null, label: common('none') }, ...departments]}
      />
      <TimeField form={form} name="dueAt" label={t('dueAt')} />
      <ListField form={form} name="tags" label={t('tags')} kind="literal" />
      <MultiSelectField
        form={form}
        name="followerIds"
        label={t('followerIds')}
        options={colleagues}
      />
      <CustomFields form={form} fields={useTicketFields()} />
    </>
  );
}

export function CustomFields({ form, fields }: { form: TicketForm; fields: TicketField[] }) {
  return fields.map((field) => <CustomField key={field.id} form={form} field={field} />);
}

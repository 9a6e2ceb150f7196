import {
  NewTicketField,
  TICKET_FIELD_TYPES,
  type TicketField,
} from '@contact-center/contract/ticket-fields';
import {
  DEFAULT_WARNING_PERCENT,
  SlaPolicyInput,
  type SlaPolicy,
} from '@contact-center/contract/ticket-sla';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/api/client';
import { refresh, useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import {
  FormSheet,
  ListField,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useTicketOptions } from '../options';

interface DeleteProps {
  list: string;
  record: { id?: string; name?: string };
  message?: string;
  onDone: () => void;
}

function DeleteButton({ list, record: { id, name }, message, onDone }: DeleteProps) {
  const t = useT();
  const action = useCommonT()('delete');
  const [isAsking, setAsking] = useState(false);
  const { run, busy } = useAction(() => api.delete(`${list}/${id}`), { refresh: [list], onDone });
  if (!id) return null;
  return (
    <>
      <Button kind="danger" label={action} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('deleteNamed', { name })}
          {...{ message, action, busy }}
          onConfirm={() => run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PolicySheet({
  policy,
  onClose,
}: {
  policy: Partial<SlaPolicy>;
  onClose: () => void;
}) {
  const t = useT();
  const { departments, priorities } = useTicketOptions();
  const defaults = { name: '', warningPercent: DEFAULT_WARNING_PERCENT, ...policy };
  const form = useForm(SlaPolicyInput, defaults, async (values) => {
    await (policy.id
      ? api.put(`/sla-policies/${policy.id}`, values)
      : api.post('/sla-policies', values));
    await refresh('/sla-policies');
    onClose();
  });
  const any = { value: null, label: t('any') };
  return (
    <FormSheet
      form={form}
      title={t('policy')}
      onClose={onClose}
      actions={<DeleteButton list="/sla-policies" record={policy} onDone={onClose} />}
    >
      <TextField form={form} name="name" label={t('name')} />
      <SelectField
        form={form}
        name="departmentId"
        label={t('departmentId')}
        options={[any, ...departments]}
      />
      <SelectField
        form={form}
        name="priority"
        label={t('priority')}
        options={[any, ...priorities]}
      />
      <TextField
        form={form}
        name="firstResponseMinutes"
        kind="number"
        label={t('firstResponseMinutes')}
      />
      <TextField
        form={form}
        name="resolutionMinutes"
        kind="number"
        label={t('resolutionMinutes')}
      />
      <TextField form={form} name="warningPercent" kind="number" label={t('warningPercent')} />
      <ToggleField
        form={form}
        name="aroundTheClock"
        label={t('aroundTheClock')}
        hint={t('aroundTheClockHint')}
      />
    </FormSheet>
  );
}

export function FieldSheet({
  field,
  onClose,
}: {
  field: Partial<TicketField>;
  onClose: () => void;
}) {
  const t = useT();
  const form = useForm(NewTicketField, { label: '', type: 'text', ...field }, async (values) => {
    await (field.id
      ? api.patch(`/ticket-fields/${field.id}`, values)
      : api.post('/ticket-fields', values));
    await refresh('/ticket-fields');
    onClose();
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const record = { id: field.id, name: field.label };
  return (
    <FormSheet
      form={form}
      title={t('field')}
      onClose={onClose}
      actions={
        <DeleteButton
          list="/ticket-fields"
          record={record}
          message={t('deleteFieldHint')}
          onDone={onClose}
        />
      }
    >
      <TextField form={form} name="label" label={t('name')} />
      {!field.id && (
        <SelectField
          form={form}
          name="type"
          label={t('fieldType')}
          options={TICKET_FIELD_TYPES.map((value) => ({ value, label: t(value) }))}
        />
      )}
      {type === 'choice' && <ListField form={form} name="choices" multiline label={t('choices')} />}
      <ToggleField form={form} name="requiredToResolve" label={t('requiredToResolve')} />
    </FormSheet>
  );
}

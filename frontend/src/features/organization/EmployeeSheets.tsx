import {
  EmployeeChanges,
  NewEmployee,
  ROLES,
  type Employee,
} from '@contact-center/contract/organization';
import { useState } from 'react';
import { api } from '@/api/client';
import { useDepartments } from '@/api/directory';
import { showDone } from '@/api/errors';
import { refresh, useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { FormSheet, SelectField, TextField, ToggleField } from '@/components/form/Fields';
import { editedFields, useForm } from '@/components/form/useForm';
import { Text } from '@/components/Text';
import { EmployeeLines } from '@/features/calls/EmployeeLines';
import { useCommonT } from '@/i18n/common';
import { departmentOptions } from './department-tree';
import { useT } from './i18n';

export function InviteSheet({
  departmentId,
  onClose,
}: {
  departmentId: string | null;
  onClose: () => void;
}) {
  const t = useT();
  const departments = departmentOptions(useDepartments(), t('noDepartment'));
  const form = useForm(NewEmployee, { name: '', email: '', departmentId }, async (values) => {
    await api.post('/employees', values);
    await refresh('/employees');
    onClose();
    showDone(t('invited'));
  });
  return (
    <FormSheet form={form} title={t('inviteEmployee')} submitLabel={t('invite')} onClose={onClose}>
      <Text variant="small">{t('inviteHint', { code: useMe().organization.code })}</Text>
      <TextField form={form} name="name" label={t('personName')} />
      <TextField form={form} name="email" kind="email" autoComplete="off" label={t('email')} />
      <SelectField form={form} name="departmentId" label={t('department')} options={departments} />
    </FormSheet>
  );
}

export function EmployeeEditor({ employee, onClose }: { employee: Employee; onClose: () => void }) {
  const t = useT();
  const common = useCommonT();
  const { id, name, role, departmentId, imEnabled, voiceEnabled, active } = employee;
  const [isDisabling, setDisabling] = useState(false);
  const departments = departmentOptions(useDepartments(), t('noDepartment'));
  const roles = ROLES.map((value) => ({ value, label: common(value) }));

  const save = async (changes: EmployeeChanges) => {
    await api.patch(`/employees/${id}`, changes);
    await refresh('/employees', '/me');
    onClose();
  };
  const form = useForm(
    EmployeeChanges,
    { name, role, departmentId, imEnabled, voiceEnabled },
    (values, opened) => save(editedFields(values, opened)),
  );
  const switchActive = useAction(() => save({ active: !active }));
  const action = active ? (
    <Button kind="danger" label={t('disable')} onPress={() => setDisabling(true)} />
  ) : (
    <Button label={t('enable')} busy={switchActive.busy} onPress={switchActive.run} />
  );
  return (
    <FormSheet form={form} title={name} actions={action} onClose={onClose}>
      <TextField form={form} name="name" label={t('personName')} hint={employee.email} />
      <SelectField form={form} name="role" label={t('role')} options={roles} />
      <SelectField form={form} name="departmentId" label={t('department')} options={departments} />
      <ToggleField form={form} name="imEnabled" label={t('im')} hint={t('imHint')} />
      <ToggleField form={form} name="voiceEnabled" label={t('voice')} />
      <EmployeeLines employeeId={id} />
      {isDisabling && (
        <Confirm
          title={t('disableTitle', { name })}
          message={t('disableHint')}
          action={t('disable')}
          busy={switchActive.busy}
          onConfirm={switchActive.run}
          onClose={() => setDisabling(false)}
        />
      )}
    </FormSheet>
  );
}

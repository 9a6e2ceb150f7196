import { NewDepartment, type Department } from '@contact-center/contract/organization';
import { api } from '@/api/client';
import { useDepartments } from '@/api/directory';
import { refresh, useAction } from '@/api/queries';
import { Confirm } from '@/components/Confirm';
import { FormSheet, SelectField, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useCommonT } from '@/i18n/common';
import { departmentOptions } from './department-tree';
import { useT } from './i18n';

interface DepartmentEditorProps {
  /** Without an id, it adds one. */
  department: Partial<Department>;
  onClose: () => void;
}

export function DepartmentEditor({ department, onClose }: DepartmentEditorProps) {
  const t = useT();
  const common = useCommonT();
  const { id, name = '', parentId = null } = department;
  const parents = departmentOptions(useDepartments(), common('none'), id);
  const form = useForm(NewDepartment, { name, parentId }, async (values) => {
    await (id ? api.patch(`/departments/${id}`, values) : api.post('/departments', values));
    await refresh('/departments');
    onClose();
  });
  return (
    <FormSheet form={form} title={t(id ? 'editDepartment' : 'addDepartment')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <SelectField form={form} name="parentId" label={t('parent')} options={parents} />
    </FormSheet>
  );
}

export function DeleteDepartment({
  department,
  onClose,
}: {
  department: Department;
  onClose: () => void;
}) {
  const t = useT();
  const remove = useAction(() => api.delete(`/departments/${department.id}`), {
    refresh: ['/departments'],
    onDone: onClose,
  });
  return (
    <Confirm
      title={t('deleteDepartment', { name: department.name })}
      message={t('deleteHint')}
      action={useCommonT()('delete')}
      busy={remove.busy}
      onConfirm={remove.run}
      onClose={onClose}
    />
  );
}

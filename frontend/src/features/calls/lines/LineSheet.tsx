import { NewLine, type Line } from '@contact-center/contract/calls';
import { useState } from 'react';
import { api } from '@/api/client';
import { asOptions, useEmployees } from '@/api/directory';
import { refresh } from '@/api/queries';
import { FormSheet, MultiSelectField, TextField, ToggleField } from '@/components/form/Fields';
import { Toggle } from '@/components/form/Inputs';
import { useForm } from '@/components/form/useForm';
import { useT } from '../i18n';

export function LineSheet({ line, onClose }: { line?: Line; onClose: () => void }) {
  const t = useT();
  const employees = useEmployees().filter(({ active }) => active);
  const [hasTrunk, setHasTrunk] = useState(Boolean(line?.trunk));
  const form = useForm(NewLine, line ?? { active: true }, async (values) => {
    await (line ? api.patch(`/lines/${line.id}`, values) : api.post('/lines', values));
    await refresh('/lines');
    onClose();
  });
  const switchTrunk = (isOn: boolean) => {
    setHasTrunk(isOn);
    form.setValue('trunk', isOn ? (line?.trunk ?? { host: '' }) : null, { shouldDirty: true });
  };
  return (
    <FormSheet form={form} title={t(line ? 'editLine' : 'addLine')} onClose={onClose}>
      <TextField form={form} name="label" label={t('label')} />
      <TextField
        form={form}
        name="number"
        label={t('number')}
        kind="phone"
        placeholder="+14155550123"
      />
      <TextField form={form} name="region" label={t('region')} />
      <ToggleField form={form} name="active" label={t('active')} />
      <MultiSelectField
        form={form}
        name="employeeIds"
        label={t('agents')}
        hint={t('agentsHint')}
        options={asOptions(employees)}
      />
      <Toggle
        label={t('useTrunk')}
        hint={t(hasTrunk ? 'trunkHint' : 'simulatedHint')}
        value={hasTrunk}
        onChange={switchTrunk}
      />
      {hasTrunk && (
        <>
          <TextField form={form} name="trunk.host" label={t('trunkHost')} kind="literal" />
          <TextField
            form={form}
            name="trunk.port"
            label={t('trunkPort')}
            kind="number"
            placeholder="5060"
          />
          <TextField form={form} name="trunk.username" label={t('trunkUser')} kind="literal" />
          <TextField
            form={form}
            name="trunk.password"
            label={t('trunkPassword')}
            kind="secret"
            hint={line?.trunk ? t('passwordKept') : undefined}
          />
        </>
      )}
    </FormSheet>
  );
}

import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { MultiSelect } from '@/components/form/Select';
import { useT } from './i18n';
import { lineOptions, useLines } from './lines/useLines';

/** Saves at once. */
export function EmployeeLines({ employeeId }: { employeeId: string }) {
  const t = useT();
  const { items: lines = [] } = useLines();
  const assign = useAction(
    (lineIds: string[]) => api.put(`/employees/${employeeId}/lines`, { lineIds }),
    { refresh: ['/lines'] },
  );
  if (lines.length === 0) return null;
  const named = lines
    .filter(({ employeeIds }) => employeeIds.includes(employeeId))
    .map(({ id }) => id);
  return (
    <MultiSelect
      label={t('lines')}
      hint={t('agentsHint')}
      options={lineOptions(lines)}
      value={named}
      onChange={assign.run}
    />
  );
}

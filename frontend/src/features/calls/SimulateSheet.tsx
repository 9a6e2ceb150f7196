import { SimulatedCaller, type Call, type Line } from '@contact-center/contract/calls';
import { api } from '@/api/client';
import { showError } from '@/api/errors';
import { FormSheet, SelectField, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useT } from './i18n';
import { lineOptions } from './lines/useLines';

export function SimulateSheet({ lines, onClose }: { lines: Line[]; onClose: () => void }) {
  const t = useT();
  const form = useForm(SimulatedCaller, { lineId: lines[0]?.id }, async (caller) => {
    const { state } = await api.post<Call>('/calls/simulated', caller);
    onClose();
    if (state === 'missed') showError(t('nobodyRung'));
  });
  return (
    <FormSheet form={form} title={t('simulateCall')} submitLabel={t('ring')} onClose={onClose}>
      <SelectField form={form} name="lineId" label={t('line')} options={lineOptions(lines)} />
      <TextField
        form={form}
        name="number"
        label={t('callerNumber')}
        hint={t('callerHint')}
        kind="phone"
      />
    </FormSheet>
  );
}

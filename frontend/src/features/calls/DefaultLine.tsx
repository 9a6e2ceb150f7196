import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Select } from '@/components/form/Select';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';
import { lineOptions, useOwnLines } from './lines/useLines';

export function DefaultLine() {
  const t = useT();
  const common = useCommonT();
  const lines = useOwnLines() ?? [];
  const choose = useAction((lineId: string | null) => api.put('/me/default-line', { lineId }), {
    refresh: ['/me'],
  });
  const options = [{ value: null, label: common('none') }, ...lineOptions(lines)];
  return (
    <Select
      label={t('defaultLine')}
      options={options}
      value={useMe().defaultLineId}
      onChange={choose.run}
    />
  );
}

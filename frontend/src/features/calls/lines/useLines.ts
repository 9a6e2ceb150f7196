import { mayUseLine, type Line } from '@contact-center/contract/calls';
import { useWholeList } from '@/api/queries';
import { useMe } from '@/api/session';
import { t } from '../i18n';

export const useLines = () => useWholeList<Line>('/lines');

/** The active lines that the user may call from; undefined until they are known. */
export function useOwnLines(): Line[] | undefined {
  const { id } = useMe();
  return useLines().items?.filter((line) => line.active && mayUseLine(line, id));
}

export const lineOptions = (lines: Line[]) =>
  lines.map(({ id, label, simulated }) => ({
    value: id,
    label: simulated ? t('simulatedLine', { label }) : label,
  }));

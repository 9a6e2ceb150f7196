import type { Page } from '@contact-center/contract/api';
import type { MonitorTile } from '@contact-center/contract/calls';
import { useEffect } from 'react';
import { queryClient, useRecord } from '@/api/queries';
import { useServerEvent } from '@/realtime/hooks';

const PATH = '/calls/monitor';
/** No event tells of midnight, or of an agent who has silently gone. */
const REFETCH_MS = 60_000;

export function useTiles() {
  const grid = useRecord<Page<MonitorTile>>(PATH, undefined, { cache: false });
  const { reload } = grid;
  useServerEvent('monitor.tile', (tile) => {
    const isSame = ({ employeeId }: MonitorTile) => employeeId === tile.employeeId;
    const key = [PATH, {}];
    const page = queryClient.getQueryData<Page<MonitorTile>>(key);
    if (page)
      queryClient.setQueryData(key, {
        ...page,
        items: page.items.map((old) => (isSame(old) ? tile : old)),
      });
    // An answer that is on its way may be older than this tile.
    if (!page?.items.some(isSame) || queryClient.isFetching({ queryKey: key })) void reload();
  });
  useEffect(() => {
    const timer = setInterval(() => void reload(), REFETCH_MS);
    return () => clearInterval(timer);
  }, [reload]);
  return grid;
}

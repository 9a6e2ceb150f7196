import type { MonitorTile } from '@contact-center/contract/calls';
import { AGENT_STATUSES } from '@contact-center/contract/organization';
import { memo, useState } from 'react';
import { asOptions, useDepartments } from '@/api/directory';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Select } from '@/components/form/Select';
import { Card, Column, Row } from '@/components/Layout';
import { RoleGate, Screen } from '@/components/Screen';
import { Empty, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { STATUS_LOOKS } from '@/features/routing/AvailabilityControl';
import { useT as useRoutingT } from '@/features/routing/i18n';
import { useCommonT } from '@/i18n/common';
import { formatClock, useNow } from '@/i18n/time';
import { space, useIsWide } from '@/theme';
import { useT } from './i18n';
import { useTiles } from './useTiles';

export function MonitorScreen() {
  return (
    <RoleGate atLeast="supervisor">
      <Grid />
    </RoleGate>
  );
}

function Grid() {
  const t = useT();
  const common = useCommonT();
  const isWide = useIsWide();
  const grid = useTiles();
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const options = [{ value: null, label: common('all') }, ...asOptions(useDepartments())];
  const tiles = grid.data?.items.filter(
    (tile) => !departmentId || tile.departmentId === departmentId,
  );
  return (
    <Screen title={t('monitor')} back="/me" inTopBar wide>
      <Column style={{ maxWidth: 360 }}>
        <Select
          label={t('department')}
          options={options}
          value={departmentId}
          onChange={setDepartmentId}
        />
      </Column>
      {!tiles && <Pending query={grid} />}
      {tiles?.length === 0 && <Empty title={t('nobody')} hint={t('nobodyHint')} />}
      {tiles && <Totals tiles={tiles} />}
      <Row wrap align="stretch" justify={isWide ? undefined : 'space-between'}>
        {tiles?.map((tile) => (
          <Tile key={tile.employeeId} tile={tile} width={isWide ? 236 : '48.5%'} />
        ))}
      </Row>
    </Screen>
  );
}

/** How many agents have each status. */
function Totals({ tiles }: { tiles: MonitorTile[] }) {
  const statusName = useRoutingT();
  return (
    <Row wrap gap="xs" testID="status-totals">
      {AGENT_STATUSES.map((status) => {
        const count = tiles.filter((tile) => tile.status === status).length;
        return (
          count > 0 && (
            <Chip key={status} {...STATUS_LOOKS[status]} label={`${statusName(status)} ${count}`} />
          )
        );
      })}
    </Row>
  );
}

const Tile = memo(function Tile({
  tile,
  width,
}: {
  tile: MonitorTile;
  width: number | `${number}%`;
}) {
  const t = useT();
  const common = useCommonT();
  const statusName = useRoutingT();
  return (
    <Card role="group" aria-label={tile.name} gap="sm" style={{ width, padding: space.md }}>
      <Row>
        <Avatar name={tile.name} size={32} />
        <Text variant="name" grow numberOfLines={2}>
          {tile.name}
        </Text>
      </Row>
      <Row wrap gap="xs">
        <Chip {...STATUS_LOOKS[tile.status]} label={statusName(tile.status)} />
        {tile.callConnectedAt ? <Duration since={tile.callConnectedAt} /> : null}
        {tile.callIsSimulated && <Chip tone="attention" label={common('simulated')} />}
      </Row>
      <Text variant="small">{t('today', { count: tile.callsToday })}</Text>
    </Card>
  );
});

function Duration({ since }: { since: string }) {
  return <Text variant="label">{formatClock((useNow(1000) - Date.parse(since)) / 1000)}</Text>;
}

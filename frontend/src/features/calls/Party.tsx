import type { Call } from '@contact-center/contract/calls';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { partyOf } from './phone';

export function Party({ call, state }: { call: Call; state?: string }) {
  const common = useCommonT();
  return (
    <Column align="center" gap="xs">
      <Text variant="title">{partyOf(call)}</Text>
      {call.customerName ? <Text tone="muted">{call.remoteNumber}</Text> : null}
      {state ? <Text variant="label">{state}</Text> : null}
      {call.simulated && <Chip tone="attention" label={common('simulated')} />}
    </Column>
  );
}

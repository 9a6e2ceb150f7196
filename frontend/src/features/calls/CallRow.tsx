import type { Call } from '@contact-center/contract/calls';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import Incoming from 'lucide-react-native/icons/phone-incoming';
import Missed from 'lucide-react-native/icons/phone-missed';
import Outgoing from 'lucide-react-native/icons/phone-outgoing';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { formatClock, formatTime } from '@/i18n/time';
import { useT } from './i18n';
import { partyOf } from './phone';
import { openDialer } from './useCallAction';

export function CallRow({ call, opensCustomer }: { call: Call; opensCustomer?: boolean }) {
  const t = useT();
  const common = useCommonT();
  const { state, direction, remoteNumber, customerId, failure } = call;
  const wentWrong = state === 'missed' || state === 'failed';
  const facts = [
    formatTime(call.startedAt),
    state === 'ended' && formatClock(call.durationSec),
    call.employeeName,
  ];
  return (
    <RowCard
      title={partyOf(call)}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={
        <Icon
          icon={state === 'missed' ? Missed : direction === 'in' ? Incoming : Outgoing}
          tone={wentWrong ? 'danger' : 'muted'}
          label={t(direction)}
        />
      }
      onPress={
        opensCustomer && customerId ? () => router.push(`/customers/${customerId}`) : undefined
      }
      actions={
        remoteNumber && (
          <IconButton
            icon={Phone}
            label={t('callBack', { name: partyOf(call) })}
            onPress={() => openDialer(remoteNumber, customerId)}
          />
        )
      }
    >
      <Row wrap gap="xs">
        {state !== 'ended' && <Chip tone={wentWrong ? 'danger' : 'success'} label={t(state)} />}
        {failure && <Chip label={t(failure)} />}
        {call.simulated && <Chip tone="attention" label={common('simulated')} />}
      </Row>
      {call.wrapUpNote ? (
        <Text variant="small" tone="text">
          {call.wrapUpNote}
        </Text>
      ) : null}
    </RowCard>
  );
}

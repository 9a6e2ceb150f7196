import type { OwnCall } from '@contact-center/contract/calls';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect } from 'react';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { startRingtone } from '@/platform/ringtone';
import { useT } from './i18n';
import { useLines } from './lines/useLines';
import { Party } from './Party';
import { answer, buzz, hangUp } from './phone';

export function IncomingSheet({ call }: { call: OwnCall }) {
  const t = useT();
  const line = useLines().items?.find(({ id }) => id === call.lineId);
  const take = useAction(() => answer(call));
  const decline = useAction(() => hangUp(call));
  useEffect(buzz, []);
  useEffect(startRingtone, []);
  return (
    <Sheet title={t('incoming')}>
      <Party
        call={call}
        state={call.transferToId ? t('transferFrom', { name: call.employeeName }) : line?.label}
      />
      <Row>
        <Button
          kind="danger"
          icon={PhoneOff}
          label={t('decline')}
          busy={decline.busy}
          onPress={decline.run}
          style={{ flex: 1 }}
        />
        <Button
          kind="primary"
          icon={Phone}
          label={t('answer')}
          busy={take.busy}
          onPress={take.run}
          style={{ flex: 1 }}
        />
      </Row>
    </Sheet>
  );
}

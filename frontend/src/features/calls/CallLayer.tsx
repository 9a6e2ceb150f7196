import { useEffect } from 'react';
import { Confirm } from '@/components/Confirm';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { openAppSettings } from '@/platform/microphone';
import { useResync, useServerEvent } from '@/realtime/hooks';
import { useT } from './i18n';
import { IncomingSheet } from './IncomingSheet';
import { LiveCall } from './LiveCall';
import { catchUp, forgetCalls, isMine, isRingingMe, learn, usePhone } from './phone';
import { WrapUpSheet } from './WrapUpSheet';

/** Shows, on every screen, whichever call most needs the agent. */
export function CallLayer() {
  const { calls, wrappingUpId, isMicrophoneDenied } = usePhone();
  useServerEvent('call.incoming', learn);
  useServerEvent('call.updated', learn);
  useResync(() => void catchUp().catch(() => undefined));
  useEffect(() => {
    catchUp().catch(() => undefined);
    return forgetCalls;
  }, []);

  const ringing = Object.values(calls).find(isRingingMe);
  const live = Object.values(calls).find(isMine);
  const wrappingUp = calls[wrappingUpId ?? ''];
  if (isMicrophoneDenied) return <MicrophonePrompt />;
  if (ringing) return <IncomingSheet key={ringing.id} call={ringing} />;
  if (live) return <LiveCall key={live.id} call={live} />;
  return wrappingUp ? <WrapUpSheet key={wrappingUp.id} call={wrappingUp} /> : null;
}

function MicrophonePrompt() {
  const t = useT();
  const close = () => usePhone.setState({ isMicrophoneDenied: false });
  if (!openAppSettings) {
    return (
      <Sheet title={t('microphoneTitle')} onClose={close}>
        <Text>{t('microphoneBrowser')}</Text>
      </Sheet>
    );
  }
  const open = () => {
    close();
    void openAppSettings?.();
  };
  return (
    <Confirm
      kind="primary"
      title={t('microphoneTitle')}
      message={t('microphoneSettings')}
      action={t('openSettings')}
      onConfirm={open}
      onClose={close}
    />
  );
}

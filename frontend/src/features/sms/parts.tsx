import type { SmsCarrier } from '@contact-center/contract/sms';
import { segmentSms } from '@contact-center/contract/sms-text';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useOnline } from '@/api/online';
import { useRecord } from '@/api/queries';
import { Notice } from '@/components/States';
import { space } from '@/theme';
import { useT } from './i18n';

export function ScrollingTab({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.lg, paddingBottom: space.lg }}
    >
      {children}
    </ScrollView>
  );
}

export function SimulatedNotice() {
  const t = useT();
  const carrier = useRecord<SmsCarrier>('/sms/carrier').data;
  return carrier?.simulated ? <Notice text={t('simulatedCarrier')} /> : null;
}

export function OfflineNotice() {
  const t = useT();
  return useOnline() ? null : <Notice tone="danger" text={t('offline')} />;
}

/** Such as "172 characters · 2 segments". */
export function useSmsLength(): (text: string) => string {
  const t = useT();
  return (text) => {
    const { segments, encoding } = segmentSms(text);
    return [
      t('characters', { count: [...text].length }),
      t('segments', { count: segments.length }),
      ...(encoding === 'ucs2' ? [t('unicode')] : []),
    ].join(' · ');
  };
}

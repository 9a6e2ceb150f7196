import type { SmsMessage } from '@contact-center/contract/sms';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Section } from '@/components/Layout';
import { useT } from '../i18n';
import { SmsRow, useLiveSms } from './SmsRow';

/** The SMS sent to one customer outside conversations; nothing if there are none. */
export function CustomerSms({ customerId }: { customerId: string }) {
  const t = useT();
  const { items, loadMore } = useList<SmsMessage>('/sms/messages', { customerId, limit: 5 });
  useLiveSms('/sms/messages');
  if (!items?.length) return null;
  return (
    <Section title={t('title')}>
      {items.map((sms) => (
        <SmsRow key={sms.id} sms={sms} />
      ))}
      {loadMore && <Button kind="plain" label={t('showMore')} onPress={() => void loadMore()} />}
    </Section>
  );
}

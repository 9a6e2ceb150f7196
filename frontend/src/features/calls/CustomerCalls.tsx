import type { Call } from '@contact-center/contract/calls';
import { useList } from '@/api/queries';
import { Section } from '@/components/Layout';
import { CallRow } from './CallRow';
import { useT } from './i18n';

export function CustomerCalls({ customerId }: { customerId: string }) {
  const t = useT();
  const { items = [] } = useList<Call>('/calls', { customerId });
  if (items.length === 0) return null;
  return (
    <Section title={t('calls')}>
      {items.map((call) => (
        <CallRow key={call.id} call={call} />
      ))}
    </Section>
  );
}

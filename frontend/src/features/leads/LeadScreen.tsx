import type { Page } from '@contact-center/contract/api';
import type { Customer } from '@contact-center/contract/customers';
import type { Lead } from '@contact-center/contract/leads';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction, useRecord } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { Fact } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { ContactFacts, ContactRow } from '@/features/customers/ContactParts';
import { useT } from './i18n';
import { LeadEditor } from './LeadEditor';
import { StageChip } from './StageChip';

const openCustomer = (id: string) => router.push(`/customers/${id}`);

/** Says first if the lead may already be a customer, and offers to link the two. */
function ConvertButton({ leadId }: { leadId: string }) {
  const t = useT();
  const [matches, setMatches] = useState<Customer[]>([]);
  const convert = useAction(
    (customerId: string | null) => api.post<Customer>(`/leads/${leadId}/convert`, { customerId }),
    { refresh: ['/leads', '/customers'], onDone: ({ id }) => openCustomer(id) },
  );
  const choose = (customerId: string | null) => {
    setMatches([]);
    convert.run(customerId);
  };
  const check = useAction(() => api.get<Page<Customer>>(`/leads/${leadId}/matches`), {
    onDone: ({ items }) => (items.length > 0 ? setMatches(items) : choose(null)),
  });
  return (
    <>
      <Button
        kind="primary"
        icon={UserCheck}
        label={t('convert')}
        busy={check.busy || convert.busy}
        onPress={check.run}
      />
      {matches.length > 0 && (
        <Sheet
          title={t('alreadyKnown')}
          onClose={() => setMatches([])}
          footer={<Button label={t('createAnyway')} onPress={() => choose(null)} />}
        >
          <Text>{t('alreadyKnownHint')}</Text>
          {matches.map((match) => (
            <ContactRow key={match.id} contact={match} onPress={() => choose(match.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function LeadScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord<Lead>(`/leads/${id}`);
  const [isEditing, setEditing] = useState(false);
  const lead = record.data;
  const customerId = lead?.convertedCustomerId;
  return (
    <Screen
      title={lead?.name ?? t('lead')}
      subtitle={lead && t('lead')}
      back="/customers?tab=leads"
      actions={
        lead && <IconButton icon={Pencil} label={t('editLead')} onPress={() => setEditing(true)} />
      }
    >
      {lead ? (
        <>
          <ContactFacts contact={lead}>
            <Fact label={t('stage')}>
              <StageChip stage={lead.stage} />
            </Fact>
            <Fact label={t('source')}>{lead.source || null}</Fact>
          </ContactFacts>
          {customerId ? (
            <Button label={t('openCustomer')} onPress={() => openCustomer(customerId)} />
          ) : (
            <ConvertButton leadId={id} />
          )}
          {isEditing && <LeadEditor lead={lead} onClose={() => setEditing(false)} />}
        </>
      ) : (
        <Pending query={record} />
      )}
    </Screen>
  );
}

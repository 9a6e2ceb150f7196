import type { SmsRecipient } from '@contact-center/contract/sms';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card, Column, Row, Section } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { readDeviceContacts } from '@/platform/device-contacts';
import { useT } from '../i18n';
import { keyOf, withRecipients } from './recipients';
import { ContactsSheet, PasteSheet, RecordsSheet } from './sources';

const SOURCES = ['customers', 'leads', 'contacts', 'paste'] as const;
const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface RecipientsCardProps {
  recipients: SmsRecipient[];
  onChange: (recipients: SmsRecipient[]) => void;
}

export function RecipientsCard({ recipients, onChange }: RecipientsCardProps) {
  const t = useT();
  const common = useCommonT();
  const [source, setSource] = useState<(typeof SOURCES)[number]>();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const onClose = () => setSource(undefined);
  const onAdd = (added: SmsRecipient[]) => {
    onChange(withRecipients(recipients, added));
    onClose();
  };
  return (
    <Section
      title={t('recipients')}
      action={
        recipients.length > 0 && (
          <Button kind="plain" label={t('clear')} onPress={() => onChange([])} />
        )
      }
    >
      <Row wrap gap="sm">
        {SOURCES.filter((one) => one !== 'contacts' || readDeviceContacts).map((one) => (
          <Button key={one} icon={Plus} label={t(one)} onPress={() => setSource(one)} />
        ))}
      </Row>
      {recipients.length > 0 && (
        <Card gap="xs">
          {recipients.slice(0, shown).map((recipient) => (
            <Row key={keyOf(recipient)}>
              <Column grow gap="none">
                <Text numberOfLines={1}>{recipient.name || recipient.number}</Text>
                {recipient.name ? <Text variant="small">{recipient.number}</Text> : null}
              </Column>
              <IconButton
                icon={X}
                label={common('remove', { name: recipient.name || recipient.number })}
                onPress={() => onChange(recipients.filter((other) => other !== recipient))}
              />
            </Row>
          ))}
          {recipients.length > shown && (
            <Button
              kind="plain"
              label={t('showMore')}
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </Card>
      )}
      {(source === 'customers' || source === 'leads') && (
        <RecordsSheet {...{ source, onAdd, onClose }} />
      )}
      {source === 'contacts' && <ContactsSheet {...{ onAdd, onClose }} />}
      {source === 'paste' && <PasteSheet {...{ onAdd, onClose }} />}
    </Section>
  );
}

import type { SmsRecipient } from '@contact-center/contract/sms';
import { renderSms, segmentSms, SMS_VARIABLES } from '@contact-center/contract/sms-text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { IconButton } from '@/components/Button';
import { Card, Row, Section } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { useT } from '../i18n';
import { useSmsLength } from '../parts';

export function Preview({ body, recipients }: { body: string; recipients: SmsRecipient[] }) {
  const t = useT();
  const lengthOf = useSmsLength();
  const [turned, setTurned] = useState(0);
  const { texts, segments } = useMemo(() => {
    const all = recipients.map((recipient) => renderSms(body, recipient));
    const total = all.reduce((sum, { text }) => sum + segmentSms(text).segments.length, 0);
    return { texts: all, segments: total };
  }, [body, recipients]);
  const place = turned % (recipients.length || 1);
  const recipient = recipients[place];
  const text = texts[place]?.text ?? body;
  const pager = recipients.length > 1 && (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        onPress={() => setTurned(place + recipients.length - 1)}
      />
      <Text variant="small">{`${place + 1} / ${recipients.length}`}</Text>
      <IconButton icon={ChevronRight} label={t('next')} onPress={() => setTurned(place + 1)} />
    </Row>
  );
  return (
    <Section title={t('preview')} action={pager}>
      <Card gap="sm">
        {recipient && (
          <Text variant="small">{t('to', { name: recipient.name || recipient.number })}</Text>
        )}
        <Text>{text}</Text>
        <Text variant="small">{lengthOf(text)}</Text>
      </Card>
      {recipients.length > 1 && (
        <Text variant="small">{t('allSegments', { count: segments })}</Text>
      )}
    </Section>
  );
}

/** Stays in view above the Send button. */
export function MissingVariables({
  body,
  recipients,
}: {
  body: string;
  recipients: SmsRecipient[];
}) {
  const t = useT();
  const missing = recipients.flatMap((recipient) => renderSms(body, recipient).missing);
  const warnings = SMS_VARIABLES.flatMap((name) => {
    const count = missing.filter((one) => one === name).length;
    return count > 0 ? [t('missing', { count, variable: `{${name}}` })] : [];
  });
  return warnings.length > 0 && <Notice text={warnings.join('\n')} />;
}

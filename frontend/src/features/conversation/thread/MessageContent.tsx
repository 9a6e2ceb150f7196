import type { Message } from '@contact-center/contract/messages';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { AttachmentList } from '@/features/attachments/AttachmentList';
import { LinkedText } from '@/features/compose/LinkedText';
import { EmailBody } from '@/features/email/EmailBody';
import { useT } from '../i18n';
import { INKS, Quote, type Voice } from './Bubble';

const mapLink = (latitude: number, longitude: number) =>
  `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`;

/** Everything that a message may carry, and a placeholder for what cannot be shown. */
export function MessageContent({ message, voice }: { message: Message; voice: Voice }) {
  const t = useT();
  const { body: ink, faint } = INKS[voice];
  const { quote, location, media, unsupported, buttons, reaction } = message;
  const remark = (text: string) => (
    <Text variant="small" tone={faint} style={{ fontStyle: 'italic' }}>
      {text}
    </Text>
  );
  if (message.deleted) return remark(t('deleted'));
  return (
    <>
      {quote?.excerpt ? <Quote text={quote.excerpt} ink={faint} /> : null}
      <EmailBody key={message.id} email={message.email} inks={INKS[voice]}>
        <AttachmentList attachments={message.attachments} />
        {message.body ? <LinkedText tone={ink} text={message.body} /> : null}
      </EmailBody>
      {location && (
        <LinkedText
          tone={ink}
          text={`${location.label ?? t('location')}\n${mapLink(location.latitude, location.longitude)}`}
        />
      )}
      {unsupported ? remark(t('unsupported', { kind: unsupported })) : null}
      {media?.pending ? remark(t('mediaPending', { count: media.pending })) : null}
      {media?.failed ? remark(t('mediaFailed', { count: media.failed })) : null}
      {buttons?.length || reaction ? (
        <Row wrap gap="xs">
          {buttons?.map(({ id, label }) => (
            <Chip key={id} label={label} />
          ))}
          {reaction ? <Chip label={t('reacted', { emoji: reaction })} /> : null}
        </Row>
      ) : null}
    </>
  );
}

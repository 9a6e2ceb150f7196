import type { Conversation } from '@contact-center/contract/conversations';
import { EmailOptions, type Message } from '@contact-center/contract/messages';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useList } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { FormSheet, ListField, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

interface EmailSheetProps {
  current: EmailOptions;
  onSave: (options: EmailOptions) => void;
  onClose: () => void;
}

function EmailSheet({ current, onSave, onClose }: EmailSheetProps) {
  const t = useT();
  const common = useCommonT();
  const form = useForm(EmailOptions, current, (options) => {
    onSave(options);
    onClose();
  });
  return (
    <FormSheet form={form} title={t('edit')} submitLabel={common('done')} onClose={onClose}>
      <TextField form={form} name="subject" label={t('subject')} hint={t('subjectHint')} />
      <ListField form={form} name="cc" kind="email" label={t('cc')} />
    </FormSheet>
  );
}

/** The subject and Cc of the next reply: those of the latest mail, until the agent changes them. */
export function useEmailFields({ id, channelType, lastSeq }: Conversation) {
  const t = useT();
  const isEmail = channelType === 'email';
  const path = isEmail ? `/conversations/${id}/messages` : null;
  const { items = [], reload } = useList<Message>(path, { latest: true, limit: 20 });
  useEffect(() => void (isEmail && reload()), [isEmail, lastSeq, reload]);
  const [changes, setChanges] = useState<Record<string, EmailOptions>>({});
  const [isEditing, setEditing] = useState(false);
  if (!isEmail) return { element: null, options: undefined };

  const mails = items.flatMap(({ email, automatic }) => (email && !automatic ? [email] : []));
  const latestSubject = items.findLast(({ email }) => email?.subject)?.email?.subject ?? '';
  const options = { cc: mails.at(-1)?.cc ?? [], ...changes[id] };
  const { subject = latestSubject, cc } = options;
  const save = (typed: EmailOptions) => {
    const changed = {
      cc: typed.cc ?? [],
      ...(typed.subject !== latestSubject && { subject: typed.subject }),
    };
    setChanges({ ...changes, [id]: changed });
  };
  const element = (
    <Row gap="none">
      <Column grow gap="none">
        <Text variant="label" numberOfLines={1}>
          {subject || t('noSubject')}
        </Text>
        {cc.length > 0 && <Text variant="small">{t('ccLine', { addresses: cc.join(', ') })}</Text>}
      </Column>
      <IconButton icon={Pencil} label={t('edit')} onPress={() => setEditing(true)} />
      {isEditing && (
        <EmailSheet current={{ subject, cc }} onSave={save} onClose={() => setEditing(false)} />
      )}
    </Row>
  );
  return { element, options };
}

import { TemplateMessage, type TemplateChoice } from '@contact-center/contract/channels';
import type { Conversation } from '@contact-center/contract/conversations';
import { useState } from 'react';
import { api, newId } from '@/api/client';
import { FormSheet, useField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { useWritingT } from '../i18n/writing';
import { TemplateFields } from './TemplateFields';

interface TemplateSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function TemplateSheet({ conversation: { id, channelId }, onClose }: TemplateSheetProps) {
  const t = useWritingT();
  const [clientId] = useState(newId);
  const form = useForm(TemplateMessage, { clientId }, async (message) => {
    await api.post(`/conversations/${id}/template-messages`, message);
    onClose();
  });
  const field = useField<TemplateChoice | undefined, TemplateMessage>({ form, name: 'template' });
  return (
    <FormSheet form={form} title={t('sendTemplate')} submitLabel={t('send')} onClose={onClose}>
      <TemplateFields channelId={channelId} {...field} />
    </FormSheet>
  );
}

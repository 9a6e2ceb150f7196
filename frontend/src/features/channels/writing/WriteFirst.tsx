import {
  FirstMessage,
  type TemplateChoice,
  type WritableChannel,
} from '@contact-center/contract/channels';
import type { Conversation } from '@contact-center/contract/conversations';
import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { api, newId } from '@/api/client';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { FormSheet, ListField, TextField, useField } from '@/components/form/Fields';
import { Select } from '@/components/form/Select';
import { useForm } from '@/components/form/useForm';
import { useCommonT } from '@/i18n/common';
import { useWritingT } from '../i18n/writing';
import { TemplateFields } from './TemplateFields';

interface Addressee {
  id: string;
  name: string;
}

interface FirstMessageSheetProps {
  customer: Addressee;
  channels: WritableChannel[];
  onClose: () => void;
}

function FirstMessageSheet({ customer, channels, onClose }: FirstMessageSheetProps) {
  const t = useWritingT();
  const common = useCommonT();
  const [clientId] = useState(newId);
  const defaults = { clientId, customerId: customer.id, channelId: channels[0]?.id };
  const form = useForm(FirstMessage, defaults, async (message) => {
    const { id } = await api.post<Conversation>('/conversations', message);
    onClose();
    router.push(`/inbox/${id}`);
  });
  const choice = useField<string, FirstMessage>({ form, name: 'channelId' });
  const template = useField<TemplateChoice | undefined, FirstMessage>({ form, name: 'template' });
  const channel = channels.find(({ id }) => id === choice.value);
  const options = channels.map(({ id, name, address }) => ({
    value: id,
    label: `${name} · ${address}`,
  }));
  const choose = (channelId: string) => {
    template.onChange(undefined);
    choice.onChange(channelId);
  };
  return (
    <FormSheet
      form={form}
      title={t('writeTo', { name: customer.name })}
      submitLabel={t('send')}
      onClose={onClose}
    >
      <Select
        {...choice}
        label={t('channel')}
        hint={channel?.simulated ? common('simulated') : undefined}
        options={options}
        onChange={choose}
      />
      {channel?.takesSubject && (
        <>
          <TextField form={form} name="subject" label={t('subject')} />
          <ListField form={form} name="cc" label={t('cc')} kind="email" />
        </>
      )}
      {channel?.needsTemplate ? (
        <TemplateFields channelId={channel.id} {...template} />
      ) : (
        <TextField form={form} name="body" label={t('message')} multiline />
      )}
    </FormSheet>
  );
}

/** Starts a conversation with a customer. It shows only if some channel can reach them. */
export function WriteFirstButton({ customer }: { customer: Addressee }) {
  const t = useWritingT();
  const channels = useList<WritableChannel>(`/customers/${customer.id}/writable-channels`).items;
  const [isOpen, setOpen] = useState(false);
  if (!channels?.length) return null;
  return (
    <>
      <Button icon={SquarePen} label={t('writeFirst')} onPress={() => setOpen(true)} />
      {isOpen && <FirstMessageSheet {...{ customer, channels }} onClose={() => setOpen(false)} />}
    </>
  );
}

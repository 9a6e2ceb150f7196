import type { Page } from '@contact-center/contract/api';
import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import {
  MAX_TICKET_TEXT,
  MAX_TICKET_TITLE,
  NewTicket,
  type Ticket,
} from '@contact-center/contract/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api, newId } from '@/api/client';
import { ApiError, showDone } from '@/api/errors';
import { useOnline } from '@/api/online';
import { setRecord, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { FormFailure } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Card, Column, Row } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { useSettled } from '@/components/SearchField';
import { Loading, Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { AttachButton } from '@/features/attachments/AttachButton';
import { PendingFiles } from '@/features/attachments/PendingFiles';
import { useCommonT } from '@/i18n/common';
import { fileVault } from '@/platform/file-vault';
import { outbox, useOutboxItems } from '@/sync/app-outbox';
import { changeDraft, draftOf, useDraft } from '@/sync/drafts';
import { uploadFile } from '@/sync/upload';
import { useT } from '../i18n';
import { refreshLists, ticketPath } from '../ticket-data';
import { NEW_TICKET, queueTicket } from '../ticket-writes';
import { Similar } from '../TicketReferences';
import { FurtherFields, MainFields, type TicketForm } from './TicketFields';

type Params = Partial<
  Record<'title' | 'description' | 'customerId' | 'conversationId' | 'unsent', string>
>;

/** The customer's side of the conversation's last messages. */
function usePrefill(conversationId: string | undefined) {
  const path = conversationId ? `/conversations/${conversationId}` : null;
  const conversation = useRecord<Conversation>(path, undefined, { cache: false });
  const latest = { latest: true, limit: 20 };
  const thread = useRecord<Page<Message>>(path && `${path}/messages`, latest, { cache: false });
  const said = (thread.data?.items ?? [])
    .filter(({ sender, body }) => sender === 'customer' && body)
    .map(({ body }) => body);
  const longest = [...said].sort((a, b) => b.length - a.length)[0];
  return {
    isLoading: path !== null && [conversation, thread].some(({ data, error }) => !data && !error),
    customerName: conversation.data?.customerName,
    values: {
      title: excerpt(longest ?? '', 80),
      description: said.join('\n').slice(0, MAX_TICKET_TEXT),
      customerId: conversation.data?.customerId,
      departmentId: conversation.data?.departmentId,
    },
  };
}

interface FormProps {
  defaults: Partial<NewTicket>;
  draftKey: string;
  unsentId?: string;
  customerName?: string;
}

function NewTicketForm({ defaults, draftKey, unsentId, customerName }: FormProps) {
  const t = useT();
  const common = useCommonT();
  const [clientId] = useState(() => defaults.clientId ?? unsentId ?? newId());
  const { files } = useDraft(draftKey);
  const unsent = useOutboxItems(NEW_TICKET).find(({ id }) => id === unsentId);
  const [kept] = useState(() => JSON.parse(draftOf(draftKey).text || '{}') as Partial<NewTicket>);
  const forgetDraft = () => changeDraft(draftKey, { text: '', files: [] });

  const create = async (ticket: NewTicket): Promise<Ticket | undefined> => {
    try {
      if (!useOnline.getState() && !unsent) return undefined;
      const uploaded = await Promise.all(
        [...(unsent?.files ?? []), ...files].map((file) => uploadFile(file)),
      );
      return await api.post<Ticket>('/tickets', {
        ...ticket,
        attachmentIds: uploaded.map(({ id }) => id),
      });
    } catch (error) {
      if (error instanceof ApiError && error.status === 0 && !unsent) return undefined;
      throw error;
    }
  };

  const form = useForm(NewTicket, { ...defaults, ...kept }, async (values) => {
    const ticket = await create({ ...values, clientId });
    if (!ticket) {
      await queueTicket(NEW_TICKET, { ...values, clientId }, files);
      forgetDraft();
      showDone(t('queuedTicket'));
      return goBack('/tickets');
    }
    forgetDraft();
    if (unsent) outbox.remove(unsent.id);
    for (const { id } of files) void fileVault.forget(id);
    setRecord(ticketPath(ticket.id), ticket);
    void refreshLists();
    router.replace(`/tickets/${ticket.id}`);
  });

  // Leaving the screen keeps what was typed, until the ticket is created or discarded.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && changeDraft(draftKey, { text: JSON.stringify(values) }),
      }),
    [subscribe, draftKey],
  );
  const [title = '', customerId] = useWatch({
    control: form.control,
    name: ['title', 'customerId'],
  });
  const similarTo = {
    title: useSettled(title.slice(0, MAX_TICKET_TITLE), 400),
    customerId: customerId ?? undefined,
  };
  const fields = form as unknown as TicketForm;
  const setFiles = (next: typeof files) => changeDraft(draftKey, { files: next });
  const discard = () => {
    forgetDraft();
    goBack('/tickets');
  };

  return (
    <Screen
      title={t('newTicket')}
      back="/tickets"
      actions={
        <Button kind="primary" label={t('createTicket')} busy={form.busy} onPress={form.submit} />
      }
    >
      <FormFailure form={form} />
      {customerName ? (
        <Notice tone="neutral" text={t('linkedToChat', { name: customerName })} />
      ) : null}
      <Card>
        <MainFields
          form={fields}
          hasFixedCustomer={Boolean(defaults.conversationId)}
          underTitle={<Similar query={similarTo} />}
        />
        <Column gap="xs">
          <Row>
            <Text variant="label" grow>
              {t('attachments')}
            </Text>
            <AttachButton files={files} onChange={setFiles} />
          </Row>
          <PendingFiles files={unsent?.files ?? []} />
          <PendingFiles files={files} onChange={setFiles} />
        </Column>
      </Card>
      <Card>
        <FurtherFields form={fields} />
      </Card>
      <Button label={common('discard')} onPress={discard} />
    </Screen>
  );
}

export function NewTicketScreen() {
  const { title, description, customerId, conversationId, unsent } = useLocalSearchParams<Params>();
  const prefill = usePrefill(conversationId);
  const refused = useOutboxItems<NewTicket>(NEW_TICKET).find(({ id }) => id === unsent)?.payload;
  if (prefill.isLoading) return <Loading />;
  const defaults = refused ?? {
    title: title ?? prefill.values.title,
    description: description ?? prefill.values.description,
    customerId: customerId ?? prefill.values.customerId,
    departmentId: prefill.values.departmentId,
    priority: 'normal',
    conversationId,
  };
  const draftKey = ['ticket:new', unsent, conversationId, customerId, title].join(':');
  return (
    <NewTicketForm
      key={draftKey}
      {...{ defaults, draftKey }}
      unsentId={unsent}
      customerName={prefill.customerName}
    />
  );
}

import { hasRole } from '@contact-center/contract/organization';
import {
  NewSavedReply,
  REPLY_VARIABLES,
  type SavedReply,
} from '@contact-center/contract/saved-replies';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useAction, useList } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Confirm } from '@/components/Confirm';
import { FormSheet, TextField, ToggleField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

const PATH = '/saved-replies';
const VARIABLES = REPLY_VARIABLES.map((name) => `{${name}}`).join(' ');

function ReplySheet({
  reply,
  mayShare,
  onClose,
}: {
  reply?: SavedReply;
  mayShare: boolean;
  onClose: () => void;
}) {
  const t = useT();
  const common = useCommonT();
  const [isDeleting, setDeleting] = useState(false);
  const { shortcut = '', body = '', shared = mayShare } = reply ?? {};
  const form = useForm(NewSavedReply, { shortcut, body, shared }, async (values) => {
    await (reply ? api.patch(`${PATH}/${reply.id}`, values) : api.post(PATH, values));
    await refresh(PATH);
    onClose();
  });
  const remove = useAction(() => api.delete(`${PATH}/${reply?.id}`), {
    refresh: [PATH],
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(reply ? 'edit' : 'add')}
      onClose={onClose}
      actions={
        reply && <Button kind="danger" label={common('delete')} onPress={() => setDeleting(true)} />
      }
    >
      <TextField
        form={form}
        name="shortcut"
        kind="literal"
        label={t('shortcut')}
        hint={t('shortcutHint')}
      />
      <TextField
        form={form}
        name="body"
        multiline
        label={t('body')}
        hint={t('bodyHint', { variables: VARIABLES })}
      />
      {mayShare && <ToggleField form={form} name="shared" label={t('share')} />}
      {isDeleting && (
        <Confirm
          title={t('deleteTitle', { shortcut })}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}

export function SavedRepliesScreen() {
  const t = useT();
  const mayShare = hasRole(useMe().role, 'supervisor');
  const list = useList<SavedReply>(PATH);
  const [editing, setEditing] = useState<{ reply?: SavedReply }>();
  const add = () => setEditing({});
  return (
    <Screen
      title={t('title')}
      back="/me"
      scroll={false}
      actions={<IconButton kind="primary" icon={Plus} label={t('add')} onPress={add} />}
    >
      <PagedList
        list={list}
        renderItem={(reply) => (
          <RowCard
            title={`/${reply.shortcut}`}
            subtitle={reply.body}
            trailing={reply.shared && <Chip label={t('shared')} />}
            onPress={mayShare || !reply.shared ? () => setEditing({ reply }) : undefined}
          />
        )}
        empty={
          <Empty icon={MessageSquareQuote} title={t('empty')} hint={t('emptyHint')}>
            <Button kind="primary" label={t('add')} onPress={add} />
          </Empty>
        }
      />
      {editing && (
        <ReplySheet {...editing} mayShare={mayShare} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}

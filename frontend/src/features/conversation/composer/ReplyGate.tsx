import type { Conversation } from '@contact-center/contract/conversations';
import { hasRole } from '@contact-center/contract/organization';
import { useState } from 'react';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useInboxChoice } from '@/features/inbox/inbox-choice';
import { changeDraft, draftOf } from '@/sync/drafts';
import { useConversationWrite } from '../actions/useConversationWrite';
import { useT } from '../i18n';

/** For someone who does not hold the conversation: who does, and the way to take it. */
export function ReplyGate({
  conversation,
  onNote,
}: {
  conversation: Conversation;
  onNote?: () => void;
}) {
  const t = useT();
  const me = useMe();
  const { id, state, assigneeName: name, blocked } = conversation;
  const [isAsking, setAsking] = useState(false);
  const write = useConversationWrite(id, () => {
    setAsking(false);
    if (!draftOf(id).text) changeDraft(id, { private: false });
    useInboxChoice.setState({ view: 'mine' });
  });
  const accept = () => write.run({ verb: 'accept' });
  const way = {
    queued: { label: t('accept'), onPress: accept },
    bot: { label: t('takeFromBot'), onPress: accept },
    active: hasRole(me.role, 'supervisor') && {
      label: t('takeOver'),
      onPress: () => setAsking(true),
    },
    closed: !blocked && { label: t('reopen'), onPress: () => write.run({ verb: 'reopen' }) },
  }[state];
  return (
    <Column gap="sm">
      {state === 'active' && <Text variant="small">{t('heldBy', { name })}</Text>}
      <Row wrap>
        {way && (
          <Button
            {...way}
            kind={state === 'queued' ? 'primary' : 'secondary'}
            busy={write.busy}
            style={{ flexGrow: 1 }}
          />
        )}
        {onNote && <Button label={t('addNote')} onPress={onNote} />}
      </Row>
      {isAsking && (
        <Confirm
          kind="primary"
          title={t('takeOverTitle', { name })}
          action={t('takeOver')}
          busy={write.busy}
          onConfirm={() => write.run({ verb: 'take-over' })}
          onClose={() => setAsking(false)}
        />
      )}
    </Column>
  );
}

import type { Conversation } from '@contact-center/contract/conversations';
import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useMe } from '@/api/session';
import { IconButton } from '@/components/Button';
import { ToggleChip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { AttachButton } from '@/features/attachments/AttachButton';
import { PendingFiles } from '@/features/attachments/PendingFiles';
import { ReplyWindowNotice, useReplyWindow } from '@/features/channels/writing/ReplyWindow';
import { MentionPicker, SavedReplyPicker } from '@/features/compose/Completions';
import { useT as useComposeT } from '@/features/compose/i18n';
import { useEmailFields } from '@/features/email/useEmailFields';
import { SuggestionBar } from '@/features/suggestions/SuggestionBar';
import { useIsPainted } from '@/platform/after-paint';
import { changeDraft, useDraft, type Draft } from '@/sync/drafts';
import { makeStyles, space } from '@/theme';
import { useT } from '../i18n';
import { Quote } from '../thread/Bubble';
import { useTypingSignal } from '../usePresence';
import { DraftInput } from './DraftInput';
import { ReplyGate } from './ReplyGate';
import { useSendDraft } from './useSendDraft';

/** What the server calls someone who has given no name; nobody should be greeted by it. */
const UNNAMED = /^(Visitor \w{4}|\+\d+|\S+@\S+)$/;

export function Composer({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const composeT = useComposeT();
  const me = useMe();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const { id, state, assigneeId, customerName } = conversation;
  const draft = useDraft(id);
  const isPainted = useIsPainted();
  const replyWindow = useReplyWindow(conversation);
  const signalTyping = useTypingSignal(id);
  const email = useEmailFields(conversation);
  const sendDraft = useSendDraft(id);

  const imOff = !me.organization.imEnabled ? t('imOffForAll') : !me.imEnabled && t('imOffForYou');
  const isMine = state === 'active' && assigneeId === me.id;
  const isNote = draft.private === true;
  const isReplying = isMine && !isNote && !imOff;
  const mayWrite = isNote || isReplying;
  const excess = draft.text.trim().length - MAX_MESSAGE_LENGTH;
  const hasContent = draft.text.trim() !== '' || draft.files.length > 0;
  const maySend = mayWrite && hasContent && excess <= 0 && !(isReplying && replyWindow?.blocked);
  const quote = isNote || !draft.quote?.private ? draft.quote : undefined;

  const change = (changes: Partial<Draft>) => changeDraft(id, changes);
  const fill = (text: string) => {
    change({ text });
    input.current?.focus();
  };
  const send = () => void (maySend && sendDraft(isNote, email.options));

  if (!imOff && !mayWrite) {
    return (
      <Column style={[styles.composer, styles.gate]}>
        <ReplyGate conversation={conversation} onNote={() => change({ private: true })} />
      </Column>
    );
  }
  return (
    <Column gap="sm" style={styles.composer}>
      {imOff ? (
        <Notice icon={Lock} text={imOff} />
      ) : (
        !isMine && <ReplyGate conversation={conversation} />
      )}
      {isReplying && <SuggestionBar conversation={conversation} draft={draft.text} onFill={fill} />}
      {isReplying && <ReplyWindowNotice conversation={conversation} replyWindow={replyWindow} />}
      {mayWrite && (isPainted || hasContent) && (
        <SavedReplyPicker
          text={draft.text}
          onChange={fill}
          customerName={UNNAMED.test(customerName) ? null : customerName}
        />
      )}
      {isNote && <MentionPicker text={draft.text} onChange={fill} />}
      {isReplying && email.element}
      {quote && (
        <Row>
          <Column grow>
            <Quote text={quote.excerpt} ink="muted" />
          </Column>
          <IconButton
            icon={X}
            label={t('removeQuote')}
            onPress={() => change({ quote: undefined })}
          />
        </Row>
      )}
      <PendingFiles files={draft.files} onChange={(files) => change({ files })} />
      {excess > 0 && <Notice tone="danger" text={t('tooLong', { count: excess })} />}
      <Column gap="xs">
        <DraftInput
          ref={input}
          text={draft.text}
          isNote={isNote}
          disabled={!mayWrite}
          onSend={send}
          onChange={(text) => {
            change({ text });
            signalTyping(isNote);
          }}
        />
        <Row gap="none">
          <AttachButton
            files={draft.files}
            disabled={!mayWrite}
            onChange={(files) => change({ files })}
          />
          <IconButton
            icon={MessageSquareQuote}
            label={composeT('savedReplies')}
            disabled={!mayWrite}
            onPress={() =>
              fill(
                draft.text.endsWith('/')
                  ? draft.text.slice(0, -1)
                  : `${draft.text.replace(/\S$/, '$& ')}/`,
              )
            }
          />
          <Row grow justify="flex-end">
            <ToggleChip
              icon={Lock}
              label={t('note')}
              selected={isNote}
              onPress={() => change({ private: !isNote })}
            />
            <IconButton
              kind="primary"
              icon={SendHorizontal}
              label={t(isNote ? 'saveNote' : 'send')}
              disabled={!maySend}
              onPress={send}
            />
          </Row>
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  gate: { paddingBottom: space.sm },
}));

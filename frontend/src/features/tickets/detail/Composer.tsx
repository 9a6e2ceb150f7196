import { MAX_TICKET_TEXT, type ReplyRoute, type Ticket } from '@contact-center/contract/tickets';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useEmployees } from '@/api/directory';
import { showError } from '@/api/errors';
import { Button } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { ToggleChip } from '@/components/Chip';
import { useInputStyles } from '@/components/form/Inputs';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { AttachButton } from '@/features/attachments/AttachButton';
import { PendingFiles } from '@/features/attachments/PendingFiles';
import { MentionPicker, SavedReplyPicker } from '@/features/compose/Completions';
import { mentionedIn } from '@/features/compose/triggers';
import { TicketSuggestions } from '@/features/suggestions/SuggestionBar';
import { changeDraft, draftOf, useDraft } from '@/sync/drafts';
import { makeStyles, space, useColors } from '@/theme';
import { useT } from '../i18n';
import { queueComment } from '../ticket-writes';
import { useViewers } from './useViewers';

type Mode = 'note' | 'reply';

/** Each mode has its own draft, so that a note can never leave as a reply by a slip of the thumb. */
const draftKey = (ticket: Ticket, mode: Mode) => `ticket:${ticket.id}:${mode}`;

function Viewers({ ticketId, isTyping }: { ticketId: string; isTyping: boolean }) {
  const t = useT();
  const viewers = useViewers(ticketId, isTyping);
  const typists = viewers.filter(({ state }) => state === 'typing');
  if (viewers.length === 0) return null;
  const names = (typists.length > 0 ? typists : viewers).map(({ name }) => name).join(', ');
  return (
    <Text variant="small" tone="attention" role="status">
      {t(typists.length > 0 ? 'typing' : 'viewing', { names })}
    </Text>
  );
}

/** `route` is undefined while it is unknown, as offline. */
export function Composer({ ticket, route }: { ticket: Ticket; route?: ReplyRoute }) {
  const t = useT();
  const styles = useStyles();
  const input = useInputStyles();
  const colors = useColors();
  const channelName = useChannelName();
  const colleagues = useEmployees().filter(({ active }) => active);
  const [mode, setMode] = useState<Mode>(() =>
    draftOf(draftKey(ticket, 'reply')).text ? 'reply' : 'note',
  );
  const key = draftKey(ticket, mode);
  const { text, files } = useDraft(key);
  const isNote = mode === 'note';
  const isBlocked = !isNote && (route?.via === 'none' || ticket.status === 'closed');
  const setText = (text: string) => changeDraft(key, { text });
  const setFiles = (next: typeof files) => changeDraft(key, { files: next });

  const send = () => {
    const draft = draftOf(key);
    const words = draft.text.trim() || draft.files.map(({ name }) => name).join(', ');
    if (!words || isBlocked) return;
    changeDraft(key, { text: '', files: [] });
    const mentionIds = isNote ? mentionedIn(words, colleagues) : [];
    const comment = { ticketId: ticket.id, text: words, public: !isNote, mentionIds };
    queueComment(ticket.id, comment, draft.files).catch((error: unknown) => {
      changeDraft(key, draft);
      showError(error);
    });
  };
  const sendOnShortcut = ({ nativeEvent }: TextInputKeyPressEvent) => {
    const { key, ctrlKey, metaKey } = nativeEvent as typeof nativeEvent & Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey)) send();
  };
  const hint = (): string => {
    if (isNote) return t('noteHint');
    if (ticket.status === 'closed') return t('closedNotice');
    if (!route) return t('replyHintUnknown');
    if (route.via === 'none') return t('unreachable');
    return t('replyHint', {
      way: route.via === 'email' ? route.address : channelName(route.channelType),
    });
  };

  return (
    <Column gap="xs" style={[styles.composer, isNote && styles.note]}>
      <Viewers ticketId={ticket.id} isTyping={text !== ''} />
      <Row>
        <ToggleChip
          icon={Lock}
          label={t('note')}
          selected={isNote}
          onPress={() => setMode('note')}
        />
        <ToggleChip
          icon={Send}
          label={t('reply')}
          selected={!isNote}
          onPress={() => setMode('reply')}
        />
      </Row>
      {!isNote && !isBlocked && (
        <TicketSuggestions
          ticketId={ticket.id}
          version={ticket.updatedAt}
          draft={text}
          onFill={setText}
        />
      )}
      <SavedReplyPicker text={text} onChange={setText} customerName={ticket.customerName} />
      {isNote && <MentionPicker text={text} onChange={setText} />}
      <PendingFiles files={files} onChange={setFiles} />
      <TextInput
        multiline
        aria-label={t(isNote ? 'writeNote' : 'writeReply')}
        placeholder={t(isNote ? 'mentionHint' : 'savedReplyHint')}
        placeholderTextColor={colors.muted}
        maxLength={MAX_TICKET_TEXT}
        value={text}
        onChangeText={setText}
        onKeyPress={sendOnShortcut}
        style={[input.box, input.text, styles.box, text.length > 80 && styles.tall]}
      />
      <Row gap="xs">
        <Text variant="small" tone={isNote ? 'attention' : 'muted'} grow>
          {hint()}
        </Text>
        <AttachButton files={files} onChange={setFiles} />
        <Button
          kind="primary"
          label={t(isNote ? 'addNote' : 'sendReply')}
          disabled={isBlocked || (!text.trim() && files.length === 0)}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  composer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  note: { backgroundColor: colors.attentionFill },
  box: { maxHeight: 160, paddingVertical: space.sm, textAlignVertical: 'top' },
  tall: { minHeight: 112 },
}));

import { renderSavedReply, type SavedReply } from '@contact-center/contract/saved-replies';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useEmployees } from '@/api/directory';
import { useList } from '@/api/queries';
import { useMe } from '@/api/session';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { useT } from './i18n';
import { triggerAtEnd } from './triggers';

const MAX_SHOWN = 30;

interface Choice {
  id: string;
  title: string;
  detail?: string;
  onPress: () => void;
}

function Choices({ label, choices }: { label: string; choices: Choice[] }) {
  const styles = useStyles();
  if (choices.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {choices.slice(0, MAX_SHOWN).map(({ id, title, detail, onPress }) => (
        <Touchable key={id} onPress={onPress} style={styles.choice}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="small" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface PickerProps {
  text: string;
  onChange: (text: string) => void;
}

/** Goes above a text box, and shows while its text ends in "/" and part of a shortcut or reply. */
export function SavedReplyPicker({
  text,
  onChange,
  customerName,
}: PickerProps & { customerName?: string | null }) {
  const t = useT();
  const me = useMe();
  const { items } = useList<SavedReply>('/saved-replies');
  const trigger = triggerAtEnd(text, '/');
  if (!trigger || !items) return null;
  const { query, complete } = trigger;
  const context = { customerName, agentName: me.name, organizationName: me.organization.name };
  const matches = new Set([
    ...items.filter(({ shortcut }) => shortcut.startsWith(query)),
    ...items.filter(({ shortcut, body }) => `${shortcut} ${body}`.toLowerCase().includes(query)),
  ]);
  const choices: Choice[] = [...matches].map(({ id, shortcut, body }) => {
    const reply = renderSavedReply(body, context);
    return { id, title: `/${shortcut}`, detail: reply, onPress: () => onChange(complete(reply)) };
  });
  if (items.length === 0) {
    choices.push({
      id: 'add',
      title: t('addSavedReply'),
      onPress: () => router.push('/saved-replies'),
    });
  }
  return <Choices label={t('savedReplies')} choices={choices} />;
}

/** The same for "@" and part of a name. Read the result with `mentionedIn`. */
export function MentionPicker({ text, onChange }: PickerProps) {
  const t = useT();
  const me = useMe();
  const employees = useEmployees();
  const trigger = triggerAtEnd(text, '@');
  if (!trigger) return null;
  const choices = employees
    .filter(
      ({ id, name, active }) =>
        active && id !== me.id && name.toLowerCase().includes(trigger.query),
    )
    .map(({ id, name }) => ({
      id,
      title: name,
      onPress: () => onChange(trigger.complete(`@${name} `)),
    }));
  return <Choices label={t('colleagues')} choices={choices} />;
}

const useStyles = makeStyles((colors) => ({
  list: {
    maxHeight: 200,
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  choice: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
}));

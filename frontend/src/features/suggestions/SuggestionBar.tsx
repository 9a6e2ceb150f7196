import type { Conversation } from '@contact-center/contract/conversations';
import { BLANK, type Suggestion, type SuggestionPage } from '@contact-center/contract/suggestions';
import { ScrollView } from 'react-native';
import { useRecord } from '@/api/queries';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, radius, space } from '@/theme';
import { useT } from './i18n';
import { WritingTools } from './WritingTools';

interface ComposerProps {
  draft: string;
  /** Replaces the composer's text. Nothing here ever sends. */
  onFill: (text: string) => void;
}

export function SuggestionBar({
  conversation,
  ...composer
}: ComposerProps & { conversation: Conversation }) {
  return (
    <Suggestions
      path={`/conversations/${conversation.id}`}
      version={conversation.lastMessageAt}
      {...composer}
    />
  );
}

/** For a public reply. Pass as `version` whatever changes when the customer writes. */
export function TicketSuggestions({
  ticketId,
  ...rest
}: ComposerProps & { ticketId: string; version?: string | number }) {
  return <Suggestions path={`/tickets/${ticketId}`} {...rest} />;
}

function Suggestions({
  path,
  version,
  draft,
  onFill,
}: ComposerProps & { path: string; version?: string | number }) {
  const t = useT();
  const styles = useStyles();
  const { data } = useRecord<SuggestionPage>(`${path}/suggestions`, { version }, { cache: false });
  const offered = data?.items ?? [];
  // Once the agent has typed, the cards make way: a tap would replace their words.
  const items = !draft.trim() || offered.some(({ text }) => text === draft) ? offered : [];
  const hasBlanks = draft.includes(BLANK);
  if (items.length === 0 && !hasBlanks && !data?.canAssist) return null;
  return (
    <Row justify="flex-end">
      {hasBlanks ? (
        <Text variant="small" tone="attention" role="status" grow>
          {t('fillBlanks', { blank: BLANK })}
        </Text>
      ) : (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('suggestions')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {items.map((item) => (
            <SuggestionCard key={item.text} suggestion={item} onPress={() => onFill(item.text)} />
          ))}
        </ScrollView>
      )}
      {data?.canAssist && <WritingTools path={path} draft={draft} onFill={onFill} />}
    </Row>
  );
}

function SuggestionCard({ suggestion, onPress }: { suggestion: Suggestion; onPress: () => void }) {
  const t = useT();
  const { source, title, text } = suggestion;
  return (
    <Touchable testID="suggestion" onPress={onPress} style={useStyles().card}>
      <Text variant="overline" tone="bot" numberOfLines={1}>
        {title ? `${t(source)} · ${title}` : t(source)}
      </Text>
      <Text variant="small" tone="text" numberOfLines={3}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  cards: { flexGrow: 1, gap: space.sm },
  card: {
    flexGrow: 1,
    width: 156,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.botBorder,
    backgroundColor: colors.botFill,
  },
}));

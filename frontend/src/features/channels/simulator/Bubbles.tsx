import type { QuickReply } from '@contact-center/contract/messages';
import type { SimulatedBubble } from '@contact-center/contract/simulator';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { makeStyles, radius, space } from '@/theme';
import { useT } from '../i18n';

/** Seen from the customer's side, so their own messages are on the right. */
function Bubble({ bubble: { sender, text, fileNames } }: { bubble: SimulatedBubble }) {
  const t = useT();
  const styles = useStyles();
  const isOwn = sender === 'customer';
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Text variant="overline">{t(`sender_${sender}`)}</Text>
      <Column gap="xs" style={[styles.bubble, isOwn && styles.own, sender === 'bot' && styles.bot]}>
        {text ? (
          <Text selectable tone={isOwn ? 'onAccent' : 'text'}>
            {text}
          </Text>
        ) : null}
        {fileNames.map((name, index) => (
          <Chip key={index} icon={Paperclip} label={name} />
        ))}
      </Column>
    </Column>
  );
}

interface BubblesProps {
  bubbles: SimulatedBubble[];
  onChoose: (button: QuickReply) => void;
}

export function Bubbles({ bubbles, onChoose }: BubblesProps) {
  const t = useT();
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={list}
      role="log"
      tabIndex={0}
      style={styles.log}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
    >
      {bubbles.length === 0 && <Empty title={t('sayHello')} hint={t('sayHelloHint')} />}
      {bubbles.map((bubble) => (
        <Bubble key={bubble.id} bubble={bubble} />
      ))}
      <Row wrap>
        {bubbles.at(-1)?.buttons.map((button) => (
          <Button key={button.id} label={button.label} onPress={() => onChoose(button)} />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  log: {
    flex: 1,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: { gap: space.md, padding: space.lg },
  bubble: {
    maxWidth: '85%',
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.customerBubble,
  },
  own: { backgroundColor: colors.accent },
  bot: { backgroundColor: colors.botFill, borderColor: colors.botBorder, borderWidth: 1 },
}));

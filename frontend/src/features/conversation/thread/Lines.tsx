import { HANDOFF_REASONS } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { router } from 'expo-router';
import moment from 'moment';
import { View } from 'react-native';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useInboxT } from '@/features/inbox/i18n';
import { formatDate } from '@/i18n/time';
import { makeStyles, space, TOUCH_TARGET } from '@/theme';
import { useT } from '../i18n';
import { en } from '../i18n/en';

function Rule({ text, isAlert }: { text: string; isAlert?: boolean }) {
  const styles = useStyles();
  const rule = <View style={[styles.rule, isAlert && styles.alert]} />;
  return (
    <Row style={styles.line}>
      {rule}
      <Text variant="tiny" tone={isAlert ? 'danger' : 'muted'}>
        {text}
      </Text>
      {rule}
    </Row>
  );
}

export function DayLine({ time }: { time: string }) {
  const t = useT();
  return <Rule text={moment().isSame(time, 'day') ? t('today') : formatDate(time)} />;
}

export function UnreadLine() {
  return <Rule isAlert text={useT()('newMessages')} />;
}

const isWorded = (key: string): key is keyof typeof en => key in en;

/** What happened to the conversation. A kind with no wording here shows the server's English. */
export function EventLine({ message: { event, body, sentAt } }: { message: Message }) {
  const t = useT();
  const inboxT = useInboxT();
  const styles = useStyles();
  const params = event?.params ?? {};
  const key = `event_${event?.kind}`;
  const reason = HANDOFF_REASONS.find((known) => known === params.reason);
  const text = isWorded(key) ? t(key, { ...params, reason: reason && inboxT(reason) }) : body;
  const line = (
    <Text
      variant="small"
      style={[styles.line, styles.centred, params.ticketId ? styles.link : null]}
    >
      {`${text} · ${moment(sentAt).format('LT')}`}
    </Text>
  );
  if (!params.ticketId) return line;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/tickets/${params.ticketId}`)}
      style={styles.target}
    >
      {line}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  alert: { backgroundColor: colors.danger },
  centred: { textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));

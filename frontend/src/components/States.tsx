import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText } from '@/api/errors';
import { useCommonT } from '@/i18n/common';
import { radius, space, useColors } from '@/theme';
import { Button } from './Button';
import { TONES, type Tone } from './Chip';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Loading() {
  return (
    <ActivityIndicator
      aria-label={useCommonT()('loading')}
      color={useColors().muted}
      style={styles.state}
    />
  );
}

/** Children are the next steps, as buttons. */
export function Empty({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<{ icon?: IconShape; title: string; hint?: string }>) {
  return (
    <Column align="center" style={styles.state}>
      {icon && <Icon icon={icon} size={32} tone="muted" />}
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

interface Query {
  error: unknown;
  reload: () => unknown;
}

/** What stands in for data that has not come: a spinner, or the reason and a way to try again. */
export function Pending({ query: { error, reload } }: { query: Query }) {
  const t = useCommonT();
  if (!error) return <Loading />;
  return (
    <Empty icon={CircleAlert} title={t('loadFailed')} hint={errorText(error)}>
      <Button label={t('retry')} onPress={() => void reload()} />
    </Empty>
  );
}

export function Notice({
  text,
  tone = 'attention',
  icon,
  action,
}: {
  text: string;
  tone?: Tone;
  icon?: IconShape;
  action?: ReactNode;
}) {
  const { fill, ink } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useColors()[fill] }]}
    >
      {icon && <Icon icon={icon} size={18} tone={ink} />}
      <Text variant="small" tone={ink} grow>
        {text}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  state: { padding: space.xxl },
  centred: { textAlign: 'center', maxWidth: 360 },
  notice: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});

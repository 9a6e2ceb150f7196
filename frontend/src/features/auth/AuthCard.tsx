import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card, Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { AboveKeyboard } from '@/platform/Root';
import { makeStyles, radius, space } from '@/theme';

export function AuthCard({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <AboveKeyboard>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Row>
            <Text variant="name" style={styles.brand}>
              Contact Center
            </Text>
            <View style={styles.dot} />
          </Row>
          <Card gap="lg" style={styles.card}>
            <Column gap="xs">
              <Text variant="title">{title}</Text>
              {hint ? <Text tone="muted">{hint}</Text> : null}
            </Column>
            {children}
          </Card>
        </ScrollView>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
  brand: { fontSize: 20, lineHeight: 26 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.botBorder },
  card: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.sheet,
    padding: space.xl,
    boxShadow: '0 8px 24px rgba(0,0,0,0.05)',
  },
}));

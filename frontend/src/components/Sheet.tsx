import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonT } from '@/i18n/common';
import { AboveKeyboard } from '@/platform/Root';
import { makeStyles, radius, space } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Toasts } from './Toasts';

export interface SheetProps {
  title: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?: () => void;
  /** Buttons, which stay in view. */
  footer?: ReactNode;
}

export const useIsDialog = () => useWindowDimensions().width >= 720;

/** A bottom sheet on a phone and a dialog on a wide screen. It shows while it is mounted. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const t = useCommonT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useIsDialog();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard>
        <View
          style={[
            styles.backdrop,
            { paddingTop: insets.top + space.xl },
            isDialog && styles.centred,
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.outside]}
          />
          <View style={[styles.sheet, isDialog ? styles.dialog : { paddingBottom: insets.bottom }]}>
            <Row style={styles.header}>
              <Text variant="heading" grow>
                {title}
              </Text>
              {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />}
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Row wrap justify="flex-end" style={styles.footer}>
                {footer}
              </Row>
            ) : null}
          </View>
        </View>
      </AboveKeyboard>
      <Toasts />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  // A browser focuses it first, and would frame the whole window.
  outside: { outlineStyle: 'solid', outlineWidth: 0 },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: 520, borderRadius: radius.sheet },
  header: { minHeight: 56, paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.xs },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { padding: space.lg, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));

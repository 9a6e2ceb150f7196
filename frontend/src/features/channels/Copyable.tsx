import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Platform } from 'react-native';
import { showDone, showError } from '@/api/errors';
import { IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { makeStyles, radius, space } from '@/theme';
import { useT } from './i18n';

export function Copyable({ label, value }: { label: string; value: string }) {
  const t = useT();
  const common = useCommonT();
  const styles = useStyles();
  const copy = () => void setStringAsync(value).then(() => showDone(common('copied')), showError);
  return (
    <Column gap="xs">
      <Text variant="overline">{label}</Text>
      <Row gap="none" align="flex-start" style={styles.box}>
        <Column grow>
          <Text variant="small" tone="text" selectable style={styles.code}>
            {value}
          </Text>
        </Column>
        <IconButton icon={Copy} label={t('copyValue', { label })} onPress={copy} />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { backgroundColor: colors.fill, borderRadius: radius.control },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    paddingVertical: space.md,
    paddingLeft: space.md,
  },
}));

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { showDone, showError } from '@/api/errors';
import { IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

export function Copyable({ label, value }: { label: string; value: string }) {
  const t = useT();
  const common = useCommonT();
  const copy = () => void setStringAsync(value).then(() => showDone(common('copied')), showError);
  return (
    <Row>
      <Column grow gap="xs">
        <Text variant="overline">{label}</Text>
        <Text selectable>{value}</Text>
      </Column>
      <IconButton kind="secondary" icon={Copy} label={t('copyValue', { label })} onPress={copy} />
    </Row>
  );
}

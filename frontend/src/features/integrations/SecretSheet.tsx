import { setStringAsync } from 'expo-clipboard';
import { showDone, showError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Input } from '@/components/form/Inputs';
import { Sheet } from '@/components/Sheet';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

export function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }) {
  const t = useT();
  const common = useCommonT();
  const copy = () => void setStringAsync(secret).then(() => showDone(common('copied')), showError);
  const footer = (
    <>
      <Button label={common('copy')} onPress={copy} />
      <Button kind="primary" label={common('done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('secret')} footer={footer}>
      <Input kind="literal" label={t('secretHint')} value={secret} multiline selectTextOnFocus />
    </Sheet>
  );
}

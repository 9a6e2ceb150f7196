import { useCommonT } from '@/i18n/common';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete". */
  action: string;
  kind?: 'danger' | 'primary';
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirm({
  title,
  message,
  action,
  kind = 'danger',
  busy,
  onConfirm,
  onClose,
}: ConfirmProps) {
  const t = useCommonT();
  const footer = (
    <>
      <Button label={t('cancel')} onPress={onClose} />
      <Button label={action} kind={kind} busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
    </Sheet>
  );
}

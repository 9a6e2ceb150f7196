import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '@/components/Button';
import { Notice } from '@/components/States';
import { useOutboxItems } from '@/sync/app-outbox';
import { MESSAGE_KIND } from '@/sync/conversations/message-writes';
import { useInboxT } from './i18n';

/** A failed message must be seen even if its conversation has left every list. */
export function UnsentNotice({ onOpen }: { onOpen: (conversationId: string) => void }) {
  const t = useInboxT();
  const failed = useOutboxItems(MESSAGE_KIND).filter(({ state }) => state === 'failed');
  const [first] = failed;
  if (!first) return null;
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      text={t('unsent', { count: failed.length })}
      action={<Button label={t('show')} onPress={() => onOpen(first.lane)} />}
    />
  );
}

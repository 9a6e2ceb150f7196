import type { Message } from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import { showDone, showError } from '@/api/errors';
import { MenuSheet } from '@/components/Menu';
import { useCommonT } from '@/i18n/common';
import { changeDraft } from '@/sync/drafts';
import { useT } from '../i18n';

export function MessageMenu({ message, onClose }: { message: Message; onClose: () => void }) {
  const t = useT();
  const common = useCommonT();
  const { id, conversationId, body, attachments } = message;
  const quote = () =>
    changeDraft(conversationId, {
      quote: {
        id,
        excerpt: excerpt(body || (attachments[0]?.name ?? '')),
        private: message.private,
      },
      ...(message.private && { private: true }),
    });
  const copy = () => void setStringAsync(body).then(() => showDone(common('copied')), showError);
  return (
    <MenuSheet
      title={t('messageActions')}
      onClose={onClose}
      items={[
        { label: t('quote'), icon: Reply, onPress: quote },
        body !== '' && { label: common('copy'), icon: Copy, onPress: copy },
      ]}
    />
  );
}

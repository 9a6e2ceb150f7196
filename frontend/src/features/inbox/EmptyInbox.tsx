import type { InboxCounts, InboxView } from '@contact-center/contract/conversations';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import Bot from 'lucide-react-native/icons/bot';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Inbox from 'lucide-react-native/icons/inbox';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useChannels } from '@/api/directory';
import { serverLink, useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Empty } from '@/components/States';
import { useInboxT } from './i18n';
import { useInboxChoice } from './inbox-choice';

function FirstSteps() {
  const t = useInboxT();
  const isAdmin = useMe().role === 'admin';
  const chat = useChannels().find(({ type, enabled }) => type === 'web' && enabled);
  return (
    <Column gap="sm">
      {chat && (
        <Button
          kind="primary"
          icon={ExternalLink}
          label={t('openChat')}
          onPress={() => void openBrowserAsync(serverLink(`/chat/${chat.id}`))}
        />
      )}
      {isAdmin && <Button icon={Bot} label={t('teachBot')} onPress={() => router.push('/bot')} />}
      {isAdmin && (
        <Button icon={UserPlus} label={t('invite')} onPress={() => router.push('/organization')} />
      )}
    </Column>
  );
}

export function EmptyInbox({ view, counts }: { view: InboxView; counts?: InboxCounts }) {
  const t = useInboxT();
  const isQuiet = counts && Object.values(counts).every((count) => count === 0);
  return (
    <Empty icon={Inbox} title={t('empty')} hint={t(`empty_${view}`)}>
      {view !== 'queue' && counts?.queue ? (
        <Button
          kind="primary"
          label={t('toQueue', { count: counts.queue })}
          onPress={() => useInboxChoice.setState({ view: 'queue' })}
        />
      ) : null}
      {isQuiet && <FirstSteps />}
    </Empty>
  );
}

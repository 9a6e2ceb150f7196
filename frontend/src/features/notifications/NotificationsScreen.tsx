import { wordNotification } from '@contact-center/contract/notification-wording';
import {
  TOPIC_OF,
  type AppNotification,
  type NotificationTopic,
} from '@contact-center/contract/notifications';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Reply from 'lucide-react-native/icons/reply';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useAction, useList } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon, type IconShape } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';
import { PermissionNotice } from './PermissionNotice';
import { markSeen, NOTIFICATIONS, useRecent } from './recent';

const ICONS: Record<NotificationTopic, IconShape> = {
  queue: Inbox,
  assignments: UserCheck,
  mentions: AtSign,
  replies: Reply,
  followed: Ticket,
  deadlines: Timer,
  alerts: TriangleAlert,
};

function NotificationRow({ notification }: { notification: AppNotification }) {
  const t = useT();
  const { id, kind, path, at, seenAt } = notification;
  const { title, body } = wordNotification(notification, useLanguage());
  const open = () => {
    // Offline, it simply stays unseen.
    if (!seenAt) markSeen({ id }).catch(() => undefined);
    router.push(path);
  };
  return (
    <RowCard
      title={title}
      subtitle={body}
      leading={<Icon icon={ICONS[TOPIC_OF[kind]]} tone={seenAt ? 'muted' : 'text'} />}
      onPress={open}
    >
      <Row>
        <Text variant="tiny" grow>
          {formatTime(at)}
        </Text>
        {!seenAt && <Chip tone="attention" label={t('new')} />}
      </Row>
    </RowCard>
  );
}

export function NotificationsScreen() {
  const t = useT();
  const list = useList<AppNotification>(NOTIFICATIONS);
  const markAll = useAction(() => markSeen({}));
  const actions = (
    <>
      {Boolean(useRecent()?.unseen) && (
        <IconButton icon={CheckCheck} label={t('markAll')} onPress={markAll.run} />
      )}
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => router.push('/notifications/settings')}
      />
    </>
  );
  return (
    <Screen title={t('notifications')} back="/me" actions={actions} scroll={false}>
      <PermissionNotice onlyToAsk />
      <PagedList
        list={list}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<Empty icon={Bell} title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

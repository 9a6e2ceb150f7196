import type { Channel } from '@contact-center/contract/channels';
import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { showError } from '@/api/errors';
import { serverLink } from '@/api/session';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Copyable } from '../channels/Copyable';
import { useT } from './i18n';

/** How customers reach a web or app channel; nothing for other types. */
export function WidgetCard({ channel: { id, type } }: { channel: Channel }) {
  const t = useT();
  if (type === 'app') {
    return (
      <Card gap="lg">
        <Text variant="heading">{t('appTitle')}</Text>
        <Text tone="muted">{t('appHint')}</Text>
        <Copyable label={t('server')} value={serverLink('')} />
        <Copyable label={t('channelId')} value={id} />
        <Copyable label={t('client')} value={serverLink('/chat/client/chat-client.mjs')} />
      </Card>
    );
  }
  if (type !== 'web') return null;
  const page = serverLink(`/chat/${id}`);
  return (
    <Card gap="lg">
      <Text variant="heading">{t('webTitle')}</Text>
      <Text tone="muted">{t('embedHint')}</Text>
      <Copyable
        label={t('embedCode')}
        value={`<script async src="${serverLink('/widget.js')}" data-channel="${id}"></script>`}
      />
      <Copyable label={t('chatPage')} value={page} />
      <Button
        icon={ExternalLink}
        label={t('openPage')}
        onPress={() => void openBrowserAsync(page).catch(showError)}
      />
    </Card>
  );
}

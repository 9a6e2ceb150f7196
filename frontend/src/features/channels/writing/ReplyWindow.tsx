import type { ReplyWindow } from '@contact-center/contract/channels';
import type { Conversation } from '@contact-center/contract/conversations';
import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { formatDuration, useNow } from '@/i18n/time';
import { useServerEvent } from '@/realtime/hooks';
import { useDeliveryReason } from '../i18n/delivery';
import { useWritingT } from '../i18n/writing';
import { TemplateSheet } from './TemplateSheet';

const SOON_MS = 3_600_000;

export type LiveWindow = ReplyWindow & { msLeft: number | null };

/** The channel's reply window, kept current. Undefined while unknown, which blocks nothing. */
export function useReplyWindow({ id }: Conversation): LiveWindow | undefined {
  const { data, reload } = useRecord<ReplyWindow>(`/conversations/${id}/reply-window`, undefined, {
    cache: false,
  });
  const isLimited = Boolean(data?.closesAt ?? data?.blocked);
  useServerEvent('message.new', ({ conversationId, sender }) => {
    if (conversationId === id && sender === 'customer' && isLimited) void reload();
  });
  useServerEvent('message.updated', ({ conversationId, deliveryState }) => {
    const matters = deliveryState === 'failed' || data?.sendsLeft != null;
    if (conversationId === id && matters) void reload();
  });
  const now = useNow(15_000);
  if (!data) return undefined;
  const msLeft = data.closesAt === null ? null : Date.parse(data.closesAt) - now;
  const hasRunOut = msLeft !== null && msLeft <= 0;
  return { ...data, msLeft, blocked: data.blocked ?? (hasRunOut ? 'windowClosed' : null) };
}

interface ReplyWindowNoticeProps {
  conversation: Conversation;
  replyWindow: LiveWindow | undefined;
}

/** Above the composer: the time and sends left, or why a reply cannot arrive. */
export function ReplyWindowNotice({ conversation, replyWindow }: ReplyWindowNoticeProps) {
  const t = useWritingT();
  const reason = useDeliveryReason();
  const [isChoosing, setChoosing] = useState(false);
  if (!replyWindow) return null;
  const { blocked, msLeft, sendsLeft, hasTemplates } = replyWindow;

  if (blocked) {
    const offer = (
      <Button kind="primary" label={t('sendTemplate')} onPress={() => setChoosing(true)} />
    );
    return (
      <>
        <Notice text={reason(describeDelivery(blocked))} action={hasTemplates && offer} />
        {isChoosing && (
          <TemplateSheet conversation={conversation} onClose={() => setChoosing(false)} />
        )}
      </>
    );
  }
  if (msLeft === null) return null;
  const tone = msLeft < SOON_MS || sendsLeft === 1 ? 'attention' : 'muted';
  const sends = sendsLeft === null ? '' : ` · ${t('sendsLeft', { count: sendsLeft })}`;
  return (
    <Row gap="xs">
      <Icon icon={Clock} size={14} tone={tone} />
      <Text variant="small" tone={tone}>
        {t('timeLeft', { time: formatDuration(msLeft) }) + sends}
      </Text>
    </Row>
  );
}

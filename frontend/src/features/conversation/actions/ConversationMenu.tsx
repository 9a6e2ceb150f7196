import type { Conversation } from '@contact-center/contract/conversations';
import { hasRole } from '@contact-center/contract/organization';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Menu } from '@/components/Menu';
import { goBack } from '@/components/Screen';
import { useCallAction } from '@/features/calls/useCallAction';
import { useSendSms } from '@/features/sms/SendSms';
import { useCreateTicketAction } from '@/features/tickets/LinkedTickets';
import { useIsWide } from '@/theme';
import { useT } from '../i18n';
import { LabelsSheet } from './LabelsSheet';
import { SnoozeSheet } from './SnoozeSheet';
import TransferSheet from './TransferSheet';
import { useConversationWrite } from './useConversationWrite';

export function ConversationMenu({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const me = useMe();
  const isWide = useIsWide();
  const { id, state, assigneeId, snoozed, blocked, customerId, customerName } = conversation;
  const [sheet, setSheet] = useState<'transfer' | 'snooze' | 'labels' | 'block'>();
  const hide = () => setSheet(undefined);
  // A phone returns to the list once a conversation is off one's hands.
  const leave = () => void (isWide || goBack('/inbox'));
  const giveUp = useConversationWrite(id, leave);
  const change = useConversationWrite(id, hide);
  const createTicket = useCreateTicketAction(conversation);
  const call = useCallAction({ customerId });
  const sms = useSendSms(customerId);

  const isMine = assigneeId === me.id;
  const maySteer = state !== 'closed' && (!assigneeId || isMine || hasRole(me.role, 'supervisor'));
  const isHeld = maySteer && state === 'active';
  const close = () => giveUp.run({ verb: 'close' });
  const items = [
    maySteer && { label: t('close'), icon: Check, onPress: close },
    maySteer && { label: t('transfer'), icon: ArrowRightLeft, onPress: () => setSheet('transfer') },
    createTicket,
    {
      label: t('openCustomer'),
      icon: User,
      onPress: () => router.push(`/customers/${customerId}`),
    },
    call,
    sms.action,
    { label: t('labelsAndPriority'), icon: Tag, onPress: () => setSheet('labels') },
    isHeld &&
      !snoozed && { label: t('snooze'), icon: AlarmClock, onPress: () => setSheet('snooze') },
    isHeld &&
      snoozed && {
        label: t('wake'),
        icon: AlarmClock,
        onPress: () => change.run({ verb: 'wake' }),
      },
    isHeld && { label: t('release'), icon: Undo2, onPress: () => giveUp.run({ verb: 'release' }) },
    maySteer &&
      state !== 'bot' && {
        label: t('returnToBot'),
        icon: Bot,
        onPress: () => giveUp.run({ verb: 'return-to-bot' }),
      },
    blocked
      ? { label: t('unblock'), icon: Ban, onPress: () => change.run({ verb: 'unblock' }) }
      : (maySteer || state === 'closed') && {
          label: t('block'),
          icon: Ban,
          danger: true,
          onPress: () => setSheet('block'),
        },
  ];
  return (
    <>
      {isWide && isHeld && isMine && (
        <Button icon={Check} label={t('closeShort')} busy={giveUp.busy} onPress={close} />
      )}
      <Menu items={items} />
      {sms.sheet}
      {sheet === 'transfer' && (
        <TransferSheet title={t('transfer')} conversationIds={[id]} onDone={leave} onClose={hide} />
      )}
      {sheet === 'snooze' && <SnoozeSheet id={id} onDone={leave} onClose={hide} />}
      {sheet === 'labels' && <LabelsSheet conversation={conversation} onClose={hide} />}
      {sheet === 'block' && (
        <Confirm
          title={t('blockTitle', { name: customerName })}
          message={t('blockHint')}
          action={t('block')}
          busy={change.busy}
          onConfirm={() => change.run({ verb: 'block' })}
          onClose={hide}
        />
      )}
    </>
  );
}

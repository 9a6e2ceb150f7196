import type { Me } from '@contact-center/contract/auth';
import {
  CHOSEN_STATUSES,
  type AgentStatus,
  type ChosenStatus,
} from '@contact-center/contract/organization';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { useMe, useSession } from '@/api/session';
import { TONES, type Tone } from '@/components/Chip';
import { Icon, type IconShape } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MenuSheet } from '@/components/Menu';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET, useColors } from '@/theme';
import { useT } from './i18n';

export const STATUS_LOOKS: Record<AgentStatus, { icon: IconShape; tone: Tone }> = {
  offline: { icon: CircleOff, tone: 'neutral' },
  available: { icon: CircleCheck, tone: 'success' },
  busy: { icon: CircleMinus, tone: 'danger' },
  away: { icon: Clock, tone: 'attention' },
  on_call: { icon: Phone, tone: 'bot' },
  wrap_up: { icon: Pencil, tone: 'attention' },
};

/** Shows the signed-in employee's status, and lets them choose it. */
export function AvailabilityControl() {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { agentStatus } = useMe();
  const [isOpen, setOpen] = useState(false);
  const choose = useAction((status: ChosenStatus) => api.put<Me>('/me/status', { status }), {
    onDone: (me) => useSession.setState({ me }),
  });
  const { icon, tone } = STATUS_LOOKS[agentStatus];
  const { fill, ink } = TONES[tone];
  const choices = CHOSEN_STATUSES.map((status) => ({
    label: t(status),
    hint: t(`${status}Hint`),
    icon: STATUS_LOOKS[status].icon,
    onPress: () => choose.run(status),
  }));
  return (
    <>
      <Touchable
        aria-label={t('statusIs', { status: t(agentStatus) })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill] }]}>
          <Icon icon={icon} size={16} tone={ink} />
          <Text variant="label" tone={ink} numberOfLines={1}>
            {t(agentStatus)}
          </Text>
        </Row>
      </Touchable>
      {isOpen && <MenuSheet title={t('status')} items={choices} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: { minHeight: 32, paddingHorizontal: space.sm, borderRadius: radius.control },
}));

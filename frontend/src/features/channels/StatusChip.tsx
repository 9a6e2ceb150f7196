import type { Channel } from '@contact-center/contract/channels';
import { Chip } from '@/components/Chip';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

export function StatusChip({ channel: { enabled, simulated, health } }: { channel: Channel }) {
  const t = useT();
  const common = useCommonT();
  if (!enabled) return <Chip label={t('off')} />;
  if (simulated) return <Chip label={common('simulated')} tone="attention" />;
  if (health?.down) return <Chip label={t('down')} tone="danger" />;
  return health?.lastMessageAt ? (
    <Chip label={t('working')} tone="success" />
  ) : (
    <Chip label={t('waiting')} />
  );
}

import type { LeadStage } from '@contact-center/contract/leads';
import { Chip, type Tone } from '@/components/Chip';
import { useT } from './i18n';

const TONES: Record<LeadStage, Tone> = {
  new: 'neutral',
  contacted: 'neutral',
  qualified: 'attention',
  converted: 'success',
  lost: 'danger',
};

export function StageChip({ stage }: { stage: LeadStage }) {
  return <Chip label={useT()(stage)} tone={TONES[stage]} />;
}

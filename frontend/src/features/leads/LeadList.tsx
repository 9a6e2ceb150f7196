import { LEAD_STAGES, type Lead, type LeadStage } from '@contact-center/contract/leads';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { ToggleChip } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { Empty } from '@/components/States';
import { ContactRow } from '@/features/customers/ContactParts';
import { useCommonT } from '@/i18n/common';
import { space } from '@/theme';
import { useT } from './i18n';
import { StageChip } from './StageChip';

export function LeadList({ q, onAdd }: { q?: string; onAdd: () => void }) {
  const t = useT();
  const common = useCommonT();
  const [stage, setStage] = useState<LeadStage>();
  const empty =
    q || stage ? (
      <Empty title={common('noMatches')} />
    ) : (
      <Empty icon={Target} title={t('noLeads')} hint={t('noLeadsHint')}>
        <Button kind="primary" label={t('addLead')} onPress={onAdd} />
      </Empty>
    );
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, flexShrink: 0, marginVertical: -space.xs }}
        contentContainerStyle={{ gap: space.sm }}
      >
        {LEAD_STAGES.map((one) => (
          <ToggleChip
            key={one}
            label={t(one)}
            selected={one === stage}
            onPress={() => setStage(one === stage ? undefined : one)}
          />
        ))}
      </ScrollView>
      <PagedList
        list={useList<Lead>('/leads', { q, stage })}
        renderItem={(lead) => (
          <ContactRow
            contact={lead}
            trailing={<StageChip stage={lead.stage} />}
            onPress={() => router.push(`/leads/${lead.id}`)}
          />
        )}
        empty={empty}
      />
    </>
  );
}

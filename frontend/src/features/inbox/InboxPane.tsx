import type { FoundConversation } from '@contact-center/contract/conversations';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useList } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { ToggleChip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { useOpenRecord } from '@/components/Screen';
import { SearchField, useSettled } from '@/components/SearchField';
import { Empty } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { AvailabilityControl } from '@/features/routing/AvailabilityControl';
import { useCommonT } from '@/i18n/common';
import { filterKey, listKey } from '@/sync/conversations/inbox-rules';
import { useCached } from '@/sync/useLiveSync';
import { useIsWide } from '@/theme';
import { ConversationRow } from './ConversationRow';
import { EmptyInbox } from './EmptyInbox';
import { FilterSheet } from './FilterSheet';
import { useInboxT } from './i18n';
import { useInboxChoice } from './inbox-choice';
import { InboxRows } from './InboxRows';
import { previewThen } from './opening';
import { UnsentNotice } from './UnsentNotice';

const TABS = ['mine', 'queue', 'bot', 'closed', 'team'] as const;
const choose = useInboxChoice.setState;

/** Search, filters, tabs and rows: a phone's whole Inbox, and a wide screen's first pane. */
export function InboxPane({ openId }: { openId?: string }) {
  const t = useInboxT();
  const common = useCommonT();
  const isWide = useIsWide();
  const open = useOpenRecord('/inbox');
  const openAtEnd = (id: string) => open(id, { seq: undefined });
  const { view, filter, search } = useInboxChoice();
  const [isFiltering, setFiltering] = useState(false);
  const list = useMemo(() => ({ view, ...filter }), [view, filter]);
  const counts = useCached((state) => state.counts[filterKey(filter)]);
  const settled = useSettled(search.trim());
  const q = search.trim() && settled;
  const found = useList<FoundConversation>(q ? '/conversations' : null, { ...filter, q });
  const filtersOn = Object.values(filter).filter(Boolean).length;
  const tab = view === 'snoozed' ? 'mine' : view;

  const noMatches = (
    <Empty icon={SearchX} title={common('noMatches')}>
      {filtersOn > 0 && <Button label={t('clearFilters')} onPress={() => choose({ filter: {} })} />}
    </Empty>
  );
  return (
    <Column grow gap="sm">
      {isWide && (
        <Row>
          <Text variant="title" grow>
            {t('inbox')}
          </Text>
          <AvailabilityControl />
        </Row>
      )}
      <Row>
        <Column grow>
          <SearchField
            label={t('search')}
            value={search}
            onChange={(text) => choose({ search: text })}
          />
        </Column>
        <IconButton
          icon={ListFilter}
          kind={filtersOn > 0 ? 'primary' : 'secondary'}
          label={filtersOn > 0 ? t('filtersOn', { count: filtersOn }) : t('filters')}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <UnsentNotice onOpen={openAtEnd} />
      {q ? (
        <PagedList
          list={found}
          empty={noMatches}
          renderItem={(row) => (
            <ConversationRow
              conversation={row}
              selected={row.id === openId}
              onPress={() => open(row.id, { seq: row.hit?.seq.toString() })}
            />
          )}
        />
      ) : (
        <>
          <Tabs
            value={tab}
            onChange={(value) => choose({ view: value })}
            tabs={TABS.map((value) => ({
              value,
              label: t(value),
              count: value === 'closed' ? undefined : counts?.[value],
            }))}
          />
          {(view === 'snoozed' || (view === 'mine' && Boolean(counts?.snoozed))) && (
            <Row>
              <ToggleChip
                icon={AlarmClock}
                label={t('snoozedCount', { count: counts?.snoozed ?? 0 })}
                selected={view === 'snoozed'}
                onPress={() => choose({ view: view === 'snoozed' ? 'mine' : 'snoozed' })}
              />
            </Row>
          )}
          <InboxRows
            key={listKey(list)}
            list={list}
            openId={openId}
            onOpen={(id) => (isWide ? openAtEnd(id) : previewThen(id, () => openAtEnd(id)))}
            empty={filtersOn > 0 ? noMatches : <EmptyInbox view={view} counts={counts} />}
          />
        </>
      )}
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Column>
  );
}

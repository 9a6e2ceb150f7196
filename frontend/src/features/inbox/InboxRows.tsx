import { MAX_PAGE_SIZE } from '@contact-center/contract/api';
import type { Conversation } from '@contact-center/contract/conversations';
import { hasRole } from '@contact-center/contract/organization';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {
  lazy,
  Suspense,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { useCommonT } from '@/i18n/common';
import type { InboxList } from '@/sync/conversations/inbox-rules';
import { ConversationRow } from './ConversationRow';
import { useInboxT } from './i18n';
import { useInboxRows } from './useInboxRows';

const TransferSheet = lazy(() => import('../conversation/actions/TransferSheet'));

interface InboxRowsProps {
  list: InboxList;
  openId?: string;
  empty: ReactElement;
  onOpen: (id: string) => void;
}

/** One view's rows. In the Team view a supervisor reassigns them, one or many at a time. */
export function InboxRows({ list, openId, empty, onOpen }: InboxRowsProps) {
  const t = useInboxT();
  const common = useCommonT();
  const rows = useInboxRows(list);
  const mayReassign = hasRole(useMe().role, 'supervisor') && list.view === 'team';
  const [ticked, setTicked] = useState<string[]>();
  const [moving, setMoving] = useState<string[]>();
  const ids = rows.items?.map(({ id }) => id) ?? [];
  const chosen = ticked?.filter((id) => ids.includes(id)).slice(0, MAX_PAGE_SIZE);
  const toggle = (id: string) =>
    setTicked(
      chosen?.includes(id) ? chosen.filter((other) => other !== id) : [...(chosen ?? []), id],
    );

  // One function for good, so that an event redraws only its own row.
  const latestOnOpen = useRef(onOpen);
  useLayoutEffect(() => {
    latestOnOpen.current = onOpen;
  });
  const open = useCallback((id: string) => latestOnOpen.current(id), []);

  const actionOf = ({ id, customerName: name }: Conversation) =>
    chosen ? (
      <IconButton
        icon={chosen.includes(id) ? SquareCheck : Square}
        label={t('selectRow', { name })}
        onPress={() => toggle(id)}
      />
    ) : (
      <IconButton
        icon={ArrowRightLeft}
        label={t('reassignRow', { name })}
        onPress={() => setMoving([id])}
      />
    );

  return (
    <Column grow gap="sm">
      {mayReassign && ids.length > 0 && (
        <Row wrap gap="xs" justify="flex-end">
          {chosen ? (
            <>
              <Button kind="plain" label={common('cancel')} onPress={() => setTicked(undefined)} />
              <Button kind="plain" label={t('selectAll')} onPress={() => setTicked(ids)} />
              <Button
                kind="primary"
                label={t('reassignCount', { count: chosen.length })}
                disabled={chosen.length === 0}
                onPress={() => setMoving(chosen)}
              />
            </>
          ) : (
            <Button icon={SquareCheck} label={t('select')} onPress={() => setTicked([])} />
          )}
        </Row>
      )}
      <PagedList
        list={rows}
        empty={empty}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            selected={chosen ? chosen.includes(conversation.id) : conversation.id === openId}
            actions={mayReassign && actionOf(conversation)}
            onPress={chosen ? toggle : open}
          />
        )}
      />
      {moving && (
        <Suspense>
          <TransferSheet
            title={t('reassign')}
            conversationIds={moving}
            onDone={() => setTicked(undefined)}
            onClose={() => setMoving(undefined)}
          />
        </Suspense>
      )}
    </Column>
  );
}

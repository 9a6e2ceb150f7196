import { useState, type ReactElement } from 'react';
import { LongList } from '@/platform/LongList';
import { space } from '@/theme';
import { Pending } from './States';

interface PagedListProps<Item> {
  /** From `useList`, or anything of its shape. */
  list: {
    items: Item[] | undefined;
    error: unknown;
    reload: () => unknown;
    loadMore?: () => unknown;
  };
  renderItem: (item: Item) => ReactElement;
  keyOf?: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
}

const NO_ITEMS: never[] = [];
const ROW_HEIGHT = 72;

/** Fills its parent and scrolls, so its screen must not. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { list, renderItem, keyOf = (item) => (item as { id: string }).id, empty, header } = props;
  const [refreshing, setRefreshing] = useState(false);
  const pull = () => {
    setRefreshing(true);
    void Promise.resolve(list.reload()).finally(() => setRefreshing(false));
  };
  return (
    <LongList
      items={list.items ?? NO_ITEMS}
      keyOf={keyOf}
      renderItem={renderItem}
      rowHeight={ROW_HEIGHT}
      gap={space.sm}
      endPadding={space.lg}
      header={header}
      empty={list.items ? empty : <Pending query={list} />}
      onEndReached={() => void list.loadMore?.()}
      onRefresh={pull}
      refreshing={refreshing}
    />
  );
}

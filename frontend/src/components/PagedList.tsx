import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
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
  /** Whatever else the rows depend on, such as the selection. */
  extraData?: unknown;
}

const Gap = () => <View style={{ height: space.sm }} />;

/** Fills its parent and scrolls, so its screen must not. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const {
    list,
    renderItem,
    keyOf = (item) => (item as { id: string }).id,
    empty,
    header,
    extraData,
  } = props;
  const [refreshing, setRefreshing] = useState(false);
  const pull = () => {
    setRefreshing(true);
    void Promise.resolve(list.reload()).finally(() => setRefreshing(false));
  };
  return (
    <FlashList
      data={list.items}
      extraData={extraData}
      keyExtractor={(item) => keyOf(item)}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={list.items ? empty : <Pending query={list} />}
      onEndReached={() => void list.loadMore?.()}
      onRefresh={pull}
      refreshing={refreshing}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: space.lg }}
    />
  );
}

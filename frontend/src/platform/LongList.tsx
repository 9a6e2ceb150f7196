import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

export interface LongListHandle {
  toEnd: () => void;
}

export interface LongListProps<Item> {
  ref?: Ref<LongListHandle>;
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Rows of one kind are built alike, so a phone reuses their views. */
  kindOf?: (item: Item) => string;
  /** A typical row's height, which stands in until a row is measured. */
  rowHeight: number;
  gap?: number;
  endPadding: number;
  header?: ReactElement;
  empty?: ReactElement;
  /** Opens at the end, and stays there as rows come or the list shrinks. */
  isChat?: boolean;
  /** The row to open at instead. */
  startIndex?: number;
  onStartReached?: () => void;
  onEndReached?: () => void;
  /** Told, on opening and on scrolling, whether the end is more than half a screen away. */
  onAwayFromEnd?: (isAway: boolean) => void;
  /** Pulling down, on a phone. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

/** Draws only the rows in view. It fills its parent and scrolls. */
export function LongList<Item>({ ref, items, isChat, gap, ...props }: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const isAway = useRef(props.startIndex !== undefined);
  const toEnd = () => list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ toEnd }));
  const follow = (heightToEnd: number, view: { height: number }) => {
    isAway.current = heightToEnd > view.height * 1.5;
    props.onAwayFromEnd?.(isAway.current);
  };
  // Opening at the first row, or with few rows, scrolls nothing. Only heights are settled by now.
  const followOpening = () => {
    const rows = list.current;
    if (!rows) return;
    const heights = items.map((_, index) => rows.getLayout(index)?.height ?? 0);
    const fromStart = heights.slice(props.startIndex ?? items.length);
    follow(
      fromStart.reduce((sum, height) => sum + height, 0),
      rows.getWindowSize(),
    );
  };
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={props.keyOf}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: gap }}>{props.renderItem(item)}</View>
      )}
      getItemType={props.kindOf}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      initialScrollIndex={props.startIndex}
      maintainVisibleContentPosition={isChat ? FROM_THE_BOTTOM : { disabled: true }}
      onStartReached={props.onStartReached}
      onEndReached={props.onEndReached}
      onLoad={followOpening}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        follow(contentSize.height - contentOffset.y, layoutMeasurement)
      }
      // The keyboard, a suggestion or a growing draft must not cover the last message.
      onLayout={() => void (isChat && !isAway.current && toEnd())}
      onRefresh={props.onRefresh}
      refreshing={props.refreshing}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={isChat ? 'interactive' : undefined}
      contentContainerStyle={{ paddingBottom: props.endPadding }}
    />
  );
}

import {
  observeElementRect,
  useVirtualizer,
  type VirtualItem,
  type Virtualizer,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { Dimensions, View } from 'react-native';
import { useIsPainted } from './after-paint';
import type { LongListProps } from './LongList';

type Rows = Virtualizer<HTMLDivElement, HTMLDivElement>;

const ROWS_BEYOND_VIEW = 8;
const AT_END_WITHIN = 80;

const COLUMN: CSSProperties = { display: 'flex', flexDirection: 'column' };
const SCROLLER: CSSProperties = {
  ...COLUMN,
  flex: '1 1 0',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  contain: 'strict',
  // Otherwise a screen of low density repaints every row at each step of a scroll.
  willChange: 'scroll-position',
};
const ROW: CSSProperties = { ...COLUMN, position: 'absolute', width: '100%' };

/**
 * Heights come from the resize observer, all in one layout. A screen behind another has no
 * size, and must come back as it was.
 */
const heightOf = (row: HTMLDivElement, entry: ResizeObserverEntry | undefined, rows: Rows) =>
  entry?.borderBoxSize[0]?.blockSize ||
  (rows.measurementsCache[rows.indexFromElement(row)]?.size ?? 0);

/**
 * Whether to scroll along with a row's change of height. Left alone, the library lets the view jump
 * while scrolling up, as when the first row gives up its date to the page that arrives above it.
 */
function pushesView({ key, start, end }: VirtualItem, _: number, rows: Rows): boolean {
  const top = rows.scrollOffset ?? 0;
  return rows.itemSizeCache.has(key) ? end <= top : start < top;
}

function observeView(rows: Rows, resized: Parameters<typeof observeElementRect>[1]) {
  return observeElementRect(rows, (view) => {
    if (view.height === 0) return;
    // A suggestion or a growing draft must not cover the last message.
    const shrunkBy = (rows.scrollRect?.height ?? 0) - view.height;
    const staysAtEnd = rows.options.anchorTo === 'end' && rows.isAtEnd(AT_END_WITHIN + shrunkBy);
    resized(view);
    if (shrunkBy > 0 && staysAtEnd) rows.scrollToEnd();
  });
}

interface SlotProps {
  index: number;
  item: never;
  draw: (item: never) => ReactElement;
  isInView: boolean;
  measure: Rows['measureElement'];
}

/** A row beyond the view is drawn in slices between frames, so that scrolling need not wait. */
const Slot = memo(function Slot({ index, item, draw, isInView, measure }: SlotProps) {
  const isDue = useDeferredValue(true, isInView) || isInView;
  const content = useMemo(() => isDue && draw(item), [isDue, draw, item]);
  return (
    <div ref={measure} data-index={index} style={ROW}>
      {content}
    </div>
  );
});

/**
 * FlashList takes several passes of layout before a browser shows anything, and reorders its
 * elements, which a screen reader and the Tab key follow. These rows stay in order.
 */
export function LongList<Item>({ ref, items, isChat, startIndex, ...props }: LongListProps<Item>) {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewGuess] = useState(() => Dimensions.get('window').height * 0.75);
  const isPainted = useIsPainted();
  const opensAtEnd = isChat && startIndex === undefined;
  const rows = useVirtualizer({
    count: items.length,
    // eslint-disable-next-line react-hooks/exhaustive-deps
    getItemKey: useCallback((index: number) => props.keyOf(items[index] as Item), [items]),
    getScrollElement: () => scroller.current,
    estimateSize: () => props.rowHeight,
    measureElement: heightOf,
    observeElementRect: observeView,
    // Guesses, so that the first rows drawn are already the right ones.
    initialRect: { width: 0, height: viewGuess },
    initialOffset: opensAtEnd
      ? Math.max(0, items.length * props.rowHeight - viewGuess)
      : (startIndex ?? 0) * props.rowHeight,
    overscan: isPainted ? ROWS_BEYOND_VIEW : 0,
    gap: props.gap,
    paddingEnd: props.endPadding,
    scrollMargin: headerHeight,
    anchorTo: isChat ? 'end' : 'start',
    followOnAppend: isChat,
    scrollEndThreshold: AT_END_WITHIN,
    // The rows beyond the view cover a scroll, so new ones can wait until its frame is out.
    useFlushSync: false,
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });
  rows.shouldAdjustScrollPositionOnItemSizeChange = pushesView;
  useImperativeHandle(ref, () => ({ toEnd: () => rows.scrollToEnd() }));

  const open = useEffectEvent(() => {
    if (startIndex !== undefined) rows.scrollToIndex(startIndex, { align: 'start' });
    if (opensAtEnd) rows.scrollToEnd();
  });
  useLayoutEffect(() => open(), []);

  const drawn = rows.getVirtualItems();
  const inView = rows.range ?? { startIndex: 0, endIndex: -1 };
  const showsFirst = drawn[0]?.index === 0;
  const showsLast = drawn.at(-1)?.index === items.length - 1;
  const reachStart = useEffectEvent(() => props.onStartReached?.());
  const reachEnd = useEffectEvent(() => props.onEndReached?.());
  useEffect(() => void (showsFirst && reachStart()), [showsFirst, items]);
  useEffect(() => void (showsLast && reachEnd()), [showsLast, items]);

  const tellDistance = () =>
    props.onAwayFromEnd?.(!rows.isAtEnd((rows.scrollRect?.height ?? 0) / 2));
  const tellOnOpening = useEffectEvent(tellDistance);
  useEffect(() => void (isPainted && tellOnOpening()), [isPainted]);
  return (
    <div ref={scroller} style={SCROLLER} onScroll={tellDistance}>
      {props.header && (
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {props.header}
        </View>
      )}
      {items.length === 0 && props.empty}
      <div
        ref={rows.containerRef}
        style={{ position: 'relative', flex: 'none', marginTop: isChat ? 'auto' : 0 }}
      >
        {drawn.map(({ key, index }) => (
          <Slot
            key={key}
            index={index}
            item={items[index] as never}
            draw={props.renderItem}
            isInView={index >= inView.startIndex && index <= inView.endIndex}
            measure={rows.measureElement}
          />
        ))}
      </div>
    </div>
  );
}

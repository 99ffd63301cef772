import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { InboxItem } from '../../../domain/records/inboxItem';
import { Cell } from './Cell';
import { placesOf } from './places';
import { refill, type Slot } from './slots';
import { useDrawnRange, type Sight } from './useDrawnRange';

export type EvenRowsRef = { follow(sight: Sight): void };

type Props = {
  ref: Ref<EvenRowsRef>;
  items: readonly InboxItem[];
  rowHeight: number;
  drawRow(item: InboxItem): ReactNode;
  onEndReached(): void;
};

/**
 * Draws the rows that its scroll view shows. Their height is known, so a row scrolling in costs one
 * redraw of that row. FlashList would measure every row and redraw itself several times.
 */
export function EvenRows({
  ref,
  items,
  rowHeight,
  drawRow,
  onEndReached,
}: Props) {
  const [heights, setHeights] = useState(() => new Map<string, number>());
  const places = useMemo(
    () => placesOf(items, rowHeight, heights),
    [items, rowHeight, heights],
  );
  const { start, end, follow } = useDrawnRange(places);
  useImperativeHandle(ref, () => ({ follow }));
  const makeRoom = useCallback(
    (id: string, height: number) =>
      setHeights(known => new Map(known).set(id, height)),
    [],
  );

  const ids = items.slice(start, end).map(item => item.id);
  const drawn = useRef<Slot[]>([]);
  const slots = refill(drawn.current, ids);
  // Reordering views is too slow for scrolling, so only the top is kept in a keyboard's order.
  if (start === 0) {
    slots.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
  useLayoutEffect(() => {
    drawn.current = slots;
  });

  const showsEnd = end === items.length;
  const reachEnd = useEffectEvent(onEndReached);
  useEffect(() => {
    if (showsEnd) {
      reachEnd();
    }
  }, [showsEnd, items]);

  return (
    <View style={{ height: places.topOf(items.length) }}>
      {slots.map(({ key, id }) => {
        const index = start + ids.indexOf(id);
        const item = items[index];
        return (
          item && (
            <Cell
              key={key}
              item={item}
              top={places.topOf(index)}
              minHeight={rowHeight}
              height={places.heightOf(item)}
              drawRow={drawRow}
              onMisfit={makeRoom}
            />
          )
        );
      })}
    </View>
  );
}

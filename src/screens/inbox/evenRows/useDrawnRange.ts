import {
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';
import type { Places } from './places';

/** Drawn past the screen's edges, mostly in the direction of travel. */
const SPARE_ROWS = 4;
/** The spare row above the first does not exist. */
const AT_TOP = -1;
/** A device that keeps running out of spare rows draws about this many without delay. */
const HURRIED_ROWS = 12;

/** How far the rows have scrolled, and how much of them can be seen. */
export type Sight = { offset: number; height: number };

/** Which rows to draw. `follow` is told of each scroll. */
export function useDrawnRange({ count, rowHeight, indexAt }: Places) {
  const size =
    Math.round(useWindowDimensions().height / rowHeight) + SPARE_ROWS;
  const [first, setFirst] = useState(AT_TOP);
  const reader = useRef({ offset: 0, height: 0, index: 0 });
  const debt = useRef(0);

  function follow({ offset, height }: Sight) {
    const [was, index] = [reader.current, indexAt(offset)];
    reader.current = { offset, height, index };
    if (index === was.index) {
      return;
    }
    const isFlung = Math.abs(offset - was.offset) > rowHeight / 2;
    const behind = isFlung ? 0 : 1;
    const ahead = size - behind - (Math.ceil(height / rowHeight) + 1);
    const next = Math.max(AT_TOP, index - (index < was.index ? ahead : behind));
    const isLate = !isFlung && Math.abs(next - first) >= ahead;
    debt.current = Math.max(0, debt.current + (isLate ? HURRIED_ROWS : -1));
    if (isFlung || isLate || debt.current > HURRIED_ROWS) {
      setFirst(next);
    } else {
      // A spare row gives way to frames and touches.
      startTransition(() => setFirst(next));
    }
  }
  // The same offset shows other rows once a height above it has changed.
  const refollow = useEffectEvent(() => follow(reader.current));
  useEffect(() => refollow(), [indexAt]);

  const end = Math.min(count, first + size);
  return { start: Math.max(0, end - size), end, follow };
}

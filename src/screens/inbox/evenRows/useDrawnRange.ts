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

/** Which rows to draw. `follow` takes each new scroll offset. */
export function useDrawnRange({ count, rowHeight, indexAt }: Places) {
  const [first, setFirst] = useState(-1);
  const reader = useRef({ offset: 0, index: 0 });

  function follow(offset: number) {
    const [was, index] = [reader.current, indexAt(offset)];
    reader.current = { offset, index };
    if (index === was.index) {
      return;
    }
    const isFlung = Math.abs(offset - was.offset) > rowHeight / 2;
    const ahead = isFlung ? SPARE_ROWS : SPARE_ROWS - 1;
    const next = index - (index < was.index ? ahead : SPARE_ROWS - ahead);
    // While a spare row is left, drawing gives way to frames and touches.
    if (!isFlung && Math.abs(next - first) < ahead) {
      startTransition(() => setFirst(next));
    } else {
      setFirst(next);
    }
  }
  // The same offset shows other rows once a height above it has changed.
  const refollow = useEffectEvent(() => follow(reader.current.offset));
  useEffect(() => refollow(), [indexAt]);

  const size =
    Math.round(useWindowDimensions().height / rowHeight) + SPARE_ROWS;
  const end = Math.min(count, first + size);
  return { start: Math.max(0, end - size), end, follow };
}

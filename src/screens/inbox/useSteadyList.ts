import { useEffect, useMemo, useRef, useState } from 'react';
import { useCopy } from '../../context/WorkspaceContext';
import type { InboxItem } from '../../domain/records/inboxItem';

/** A finger that has just left the list is probably on its way back. */
const FINGER_NEAR_MS = 3_000;
const NONE: ReadonlySet<string> = new Set();

/** Holds new items back while the list is scrolled or being touched, so that nothing moves under a finger. */
export function useSteadyList(
  items: readonly InboxItem[],
  isRefreshing: boolean,
) {
  const collection = useCopy().collection('items');
  const [heldIds, setHeldIds] = useState(NONE);
  const reader = useRef({ isScrolled: false, isNearUntil: 0 });

  useEffect(() => {
    if (isRefreshing) {
      return setHeldIds(NONE);
    }
    let oldestAt = collection.list().at(-1)?.createdAt ?? Infinity;
    return collection.subscribe(changes => {
      // Older items only lengthen the list at its end.
      const arrivals = changes.flatMap(({ before, after }) =>
        !before && after && after.createdAt > oldestAt ? after.id : [],
      );
      oldestAt = collection.list().at(-1)?.createdAt ?? Infinity;
      const { isScrolled, isNearUntil } = reader.current;
      if (arrivals.length > 0 && (isScrolled || Date.now() < isNearUntil)) {
        setHeldIds(held => new Set([...held, ...arrivals]));
      }
    });
  }, [collection, isRefreshing]);

  const shown = useMemo(() => {
    const steady =
      heldIds.size > 0 ? items.filter(item => !heldIds.has(item.id)) : items;
    return steady.length > 0 ? steady : items;
  }, [items, heldIds]);

  const controls = useMemo(
    () => ({
      release: () => setHeldIds(NONE),
      noteScroll(offset: number) {
        reader.current.isScrolled = offset > 1;
      },
      noteTouch(isDown: boolean) {
        reader.current.isNearUntil = isDown
          ? Infinity
          : Date.now() + FINGER_NEAR_MS;
      },
    }),
    [],
  );

  return { ...controls, shown, heldCount: items.length - shown.length };
}

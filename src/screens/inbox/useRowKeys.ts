import { useCallback, useState } from 'react';
import { placeOf, type Dated } from '../../data/copy/Collection';

/**
 * A row's key is the place that it had when its view was opened. Within a view it follows its
 * item, and the next view reuses the drawn rows.
 */
export function useRowKeys(items: readonly Dated[], view: string) {
  const [opened, setOpened] = useState({ items, view });
  if (opened.view !== view) {
    setOpened({ items, view });
  }
  return useCallback(
    (item: Dated) => {
      const place = placeOf(opened.items, item);
      return opened.items[place]?.id === item.id ? `#${place}` : item.id;
    },
    [opened],
  );
}

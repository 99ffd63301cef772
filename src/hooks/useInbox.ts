import { useMemo, useSyncExternalStore } from 'react';
import { useCopy } from '../context/WorkspaceContext';
import { localValue } from '../data/LocalValues';
import {
  InboxFilterSchema,
  narrow,
  NO_FILTER,
  sortIntoViews,
  type InboxFilter,
} from '../domain/inboxFilter';
import { perObject } from '../domain/memoize';
import { isUnanswered, type InboxItem } from '../domain/records/inboxItem';
import { useLocalValue } from './useLocalValue';
import { useRecords } from './useRecords';
import { useSponsorKeywords } from './useSponsorKeywords';

export function useInboxFilter() {
  return useLocalValue(
    localValue(
      `${useCopy().workspaceId}/inboxFilter`,
      InboxFilterSchema,
      NO_FILTER,
    ),
  );
}

export function useInboxViews({ chosen }: InboxFilter, search?: string) {
  const items = useRecords('items');
  const keywords = useSponsorKeywords();
  return useMemo(
    () => sortIntoViews(narrow(items, chosen, search), keywords),
    [items, chosen, search, keywords],
  );
}

const countUnanswered = perObject(
  (items: readonly InboxItem[]) => items.filter(isUnanswered).length,
);

export function useUnansweredCount(): number {
  const { subscribe, list } = useCopy().collection('items');
  return useSyncExternalStore(subscribe, () => countUnanswered(list()));
}

import { useMemo } from 'react';
import { useCopy } from '../context/WorkspaceContext';
import { localValue } from '../data/LocalValues';
import {
  InboxFilterSchema,
  NO_FILTER,
  sortIntoViews,
  type InboxFilter,
} from '../domain/inboxFilter';
import { isUnanswered } from '../domain/records/inboxItem';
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

export function useInboxViews({ platformKeys, types }: InboxFilter) {
  const items = useRecords('items');
  const keywords = useSponsorKeywords();
  return useMemo(
    () => sortIntoViews(items, { platformKeys, types }, keywords),
    [items, platformKeys, types, keywords],
  );
}

export function useUnansweredCount(): number {
  const items = useRecords('items');
  return useMemo(() => items.filter(isUnanswered).length, [items]);
}

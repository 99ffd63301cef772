import { useMemo } from 'react';
import { useUser } from '../context/UserContext';
import { postsByContent, withPostResults } from '../domain/posting';
import type { ContentItem } from '../domain/records/contentItem';
import type { Reply } from '../domain/records/reply';
import { useRecord, useRecords } from './useRecords';
import { useRecordsWhileShown } from './useRecordsWhileShown';

/** The pipeline as it stands, newest first. */
export function useContent(): readonly ContentItem[] {
  const content = useRecordsWhileShown('content');
  const replies = useRecordsWhileShown('replies');
  return useMemo(() => withPostResults(content, replies), [content, replies]);
}

export function useContentItem(id: string | undefined): {
  item?: ContentItem;
  posts: Reply[];
} {
  const stored = useRecord('content', id);
  const replies = useRecords('replies');
  return useMemo(
    () => ({
      item: stored && withPostResults([stored], replies)[0],
      posts: postsByContent(replies).get(id ?? '') ?? [],
    }),
    [id, stored, replies],
  );
}

/** Another member's item is read-only. */
export function useCanEdit(item: ContentItem): boolean {
  return useUser().id === item.ownerId;
}

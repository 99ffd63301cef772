import { useEffect } from 'react';
import { useCopy } from '../../context/WorkspaceContext';
import { updateDocument } from '../../data/actions/documents';
import { postedFields, postsByContent } from '../../domain/posting';
import { useLoadState, useRecords } from '../../hooks/useRecords';

/** Stores Published on the user's posted items, so that it outlasts a disconnected account's records. */
export function SettlePosts() {
  const copy = useCopy();
  const replies = useRecords('replies');
  const hasContent = useLoadState('content') === 'ready';
  const hasReplies = useLoadState('replies') === 'ready';
  useEffect(() => {
    for (const [id, posts] of hasContent && hasReplies
      ? postsByContent(replies)
      : []) {
      const item = copy.collection('content').get(id);
      const posted = postedFields(posts);
      if (
        posted &&
        item?.ownerId === copy.user.userId &&
        item.stage !== 'published'
      ) {
        // If this cannot be stored, the item still shows as Published.
        updateDocument(copy, 'content', item, posted).catch(() => {});
      }
    }
  }, [copy, replies, hasContent, hasReplies]);
  return null;
}

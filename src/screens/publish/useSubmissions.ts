import { isOutdated, isSubmission } from '../../domain/approvals';
import type { ContentItem } from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { useRecords } from '../../hooks/useRecords';

/** What was submitted of this post, for the accounts that it has not gone to. */
export function useSubmissions(item: ContentItem, posts: Reply[]) {
  const all = useRecords('replies').filter(
    reply =>
      reply.contentId === item.id &&
      isSubmission(reply) &&
      !posts.some(post => post.connectionId === reply.connectionId),
  );
  const pending = all.filter(({ state }) => state === 'pending_approval');
  return {
    waiting: pending.filter(reply => !isOutdated(reply, item)),
    outdated: pending.filter(reply => isOutdated(reply, item)),
    rejected: all.filter(({ state }) => state === 'rejected'),
  };
}

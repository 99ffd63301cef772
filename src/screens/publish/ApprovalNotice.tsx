import { Banner } from '../../components/Banner';
import type { ContentItem } from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { useMemberName } from '../../hooks/useMemberName';
import { useSubmissions } from './useSubmissions';

type Props = { item: ContentItem; posts: Reply[]; onReview?(): void };

/** Says how a post's approval stands. It draws nothing for one that was never submitted. */
export function ApprovalNotice({ item, posts, onReview }: Props) {
  const nameOf = useMemberName();
  const { waiting, outdated, rejected } = useSubmissions(item, posts);
  const action = onReview && { label: 'Review', onPress: onReview };
  return (
    <>
      {rejected.length > 0 && (
        <Banner
          tone="error"
          title={`Rejected by ${nameOf(rejected[0]?.reviewerId)}`}
          message={[
            ...new Set(rejected.map(reply => reply.reviewerComment)),
          ].join('\n')}
        />
      )}
      {outdated.length > 0 && (
        <Banner
          tone="warning"
          icon="create-outline"
          title="Edited since it was submitted"
          message="The new text needs submitting again."
          action={action}
        />
      )}
      {waiting.length > 0 && action && (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          title="Awaiting approval"
          message="Editing the text takes it out of the queue."
          action={action}
        />
      )}
    </>
  );
}

import { Banner } from '../../components/Banner';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isDue, standingOf } from '../../domain/pipeline';
import type { ContentItem } from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { plural } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { dateAndTime } from '../../utils/formatTime';

type Props = { item: ContentItem; posts: Reply[]; onReview(): void };

/** Says that a post is due, or how its posting went. Otherwise it draws nothing. */
export function PostingNotice({ item, posts, onReview }: Props) {
  const now = useNow();
  const { timeZone, isOwner } = useWorkspace();
  const count = (state: Reply['state']) =>
    posts.filter(post => post.state === state).length;
  const details = { label: 'Details', onPress: onReview };

  if (count('failed') > 0) {
    return (
      <Banner
        tone="error"
        message={`Not posted to ${plural(count('failed'), 'account')}.`}
        action={details}
      />
    );
  }
  if (count('sending') > 0) {
    return (
      <Banner
        tone="sending"
        icon="time-outline"
        message={`Sending to ${plural(count('sending'), 'account')}.`}
        action={details}
      />
    );
  }
  if (posts.length > 0) {
    return (
      <Banner
        tone="positive"
        icon="checkmark-circle-outline"
        message={`Posted to ${plural(posts.length, 'account')}.`}
        action={details}
      />
    );
  }
  const isOverdue = standingOf(item, now) === 'overdue';
  return (
    isDue(item, now) && (
      <Banner
        tone={isOverdue ? 'error' : 'warning'}
        icon="time-outline"
        title={isOverdue ? 'Overdue' : 'Due now'}
        message={dateAndTime(item.scheduledAt ?? now, now, timeZone)}
        action={{
          label: isOwner ? 'Review and post' : 'Review',
          onPress: onReview,
        }}
      />
    )
  );
}

import { awaitsReply } from '../domain/inboxFilter';
import { highReasons, type HighReason } from '../domain/priority';
import { isUnanswered, type InboxItem } from '../domain/records/inboxItem';
import { excerpt } from '../domain/text';
import { useMemberName } from '../hooks/useMemberName';
import { Badge, type BadgeProps } from './Badge';

const REASON_LABELS: Record<HighReason, string> = {
  dm: 'DM',
  sponsor: 'Sponsor',
  question: 'Question',
};

export const STATE_BADGES = {
  sending: { label: 'Sending', tone: 'sending', icon: 'time-outline' },
  drafted: { label: 'Drafted', tone: 'accent', icon: 'create-outline' },
  pending_approval: {
    label: 'Awaiting approval',
    tone: 'accent',
    icon: 'hourglass-outline',
  },
  answered: { label: 'Answered', tone: 'positive', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle' },
  done: { label: 'Done', tone: 'neutral', icon: 'checkmark' },
} satisfies Record<string, BadgeProps>;

function stateBadgeOf({
  sending,
  state,
  done,
}: InboxItem): BadgeProps | undefined {
  if (sending) {
    return STATE_BADGES.sending;
  }
  if (done && state !== 'answered') {
    return STATE_BADGES.done;
  }
  return state === 'new' || state === 'read' ? undefined : STATE_BADGES[state];
}

function AssigneeBadge({ userId }: { userId: string }) {
  const [firstName = ''] = useMemberName()(userId).split(' ');
  return <Badge icon="person" label={`For ${excerpt(firstName, 10)}`} />;
}

export type ItemMarks = {
  reasons?: HighReason[];
  assigneeId?: string | null;
  state?: BadgeProps;
};

/** Undefined for an item with no badge. */
export function marksOf(
  item: InboxItem,
  sponsorKeywords: readonly string[],
): ItemMarks | undefined {
  const reasons = isUnanswered(item) ? highReasons(item, sponsorKeywords) : [];
  const assigneeId = awaitsReply(item) ? item.assigneeId : undefined;
  const state = stateBadgeOf(item);
  return reasons.length > 0 || assigneeId || state
    ? { reasons, assigneeId, state }
    : undefined;
}

/** Why an item matters, who has it, then its state. */
export function ItemBadges({ reasons, assigneeId, state }: ItemMarks) {
  return (
    <>
      {reasons?.map((reason, place) => (
        <Badge key={place} tone="warning" label={REASON_LABELS[reason]} />
      ))}
      {!!assigneeId && <AssigneeBadge userId={assigneeId} />}
      {state && <Badge {...state} isBare />}
    </>
  );
}

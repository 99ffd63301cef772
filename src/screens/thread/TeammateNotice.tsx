import { Banner } from '../../components/Banner';
import { useUser } from '../../context/UserContext';
import { FORMER_MEMBER } from '../../domain/approvals';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';
import { useRecords } from '../../hooks/useRecords';

const WORK: Partial<Record<Reply['state'], string>> = {
  draft: 'has a draft for this.',
  pending_approval: 'has a reply waiting for approval.',
};

/** Keeps two people from answering the same message. */
export function TeammateNotice({ item }: { item: InboxItem }) {
  const userId = useUser().id;
  const members = useRecords('members');
  const lines = useRecords('replies')
    .filter(
      ({ inboxItemId, authorUserId, state }) =>
        inboxItemId === item.id && authorUserId !== userId && WORK[state],
    )
    .map(
      ({ authorUserId, state }) =>
        `${
          members.find(member => member.userId === authorUserId)?.name ??
          FORMER_MEMBER
        } ${WORK[state]}`,
    );
  return (
    lines.length > 0 && (
      <Banner tone="accent" icon="people-outline" message={lines.join('\n')} />
    )
  );
}

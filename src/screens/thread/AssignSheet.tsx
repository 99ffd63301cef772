import { MenuSheet, type MenuChoice } from '../../components/MenuSheet';
import { showFailure } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { assign } from '../../data/actions/inbox';
import type { InboxItem } from '../../domain/records/inboxItem';
import { useRecords } from '../../hooks/useRecords';

export function AssignSheet({
  item,
  onClose,
}: {
  item: InboxItem;
  onClose(): void;
}) {
  const copy = useCopy();
  const assignTo = (userId: string | null) => () =>
    assign(copy, item, userId).catch(showFailure);
  const people = [...useRecords('members')]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(
      ({ userId, name, email }): MenuChoice => ({
        title: userId === copy.user.userId ? `${name} (you)` : name,
        detail: userId === item.assigneeId ? 'Assigned now' : email,
        icon:
          userId === item.assigneeId ? 'checkmark-circle' : 'person-outline',
        onPress: assignTo(userId),
      }),
    );
  return (
    <MenuSheet
      title="Assign to"
      onClose={onClose}
      choices={[
        ...people,
        !!item.assigneeId && {
          title: 'Nobody',
          icon: 'person-remove-outline',
          onPress: assignTo(null),
        },
      ]}
    />
  );
}

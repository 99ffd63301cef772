import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { useUser } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { hasTeam } from '../../domain/approvals';
import { useInboxFilter } from '../../hooks/useInbox';

/** Narrows every view to what is assigned to the user. Someone who works alone sees nothing. */
export function MineChip() {
  const userId = useUser().id;
  const workspace = useWorkspace();
  const [filter, setFilter] = useInboxFilter();
  const isOn = filter.chosen.assignee?.join() === userId;
  return (
    hasTeam(workspace) && (
      <Chip
        role="checkbox"
        label="Mine"
        isSelected={isOn}
        leading={
          <Icon name="person" size={13} color={isOn ? 'onAction' : 'quiet'} />
        }
        onPress={() =>
          setFilter({
            ...filter,
            chosen: { ...filter.chosen, assignee: isOn ? [] : [userId] },
          })
        }
      />
    )
  );
}

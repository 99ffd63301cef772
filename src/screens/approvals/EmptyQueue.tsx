import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useWorkspace } from '../../context/WorkspaceContext';
import { hasTeam } from '../../domain/approvals';
import { useWorkspaces } from '../../hooks/useWorkspaces';

export function EmptyQueue() {
  const navigation = useNavigation();
  const { isOwner } = useWorkspace();
  const isInTeam = useWorkspaces().some(hasTeam);
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing is waiting"
      message={
        isOwner
          ? 'Replies and posts that your members submit wait here for you.'
          : 'Replies and posts that you submit wait here until they are approved.'
      }
    >
      {!isInTeam && (
        <Button
          size="capsule"
          icon="person-add-outline"
          label="Add members"
          onPress={() => navigation.navigate('Members')}
        />
      )}
    </EmptyState>
  );
}

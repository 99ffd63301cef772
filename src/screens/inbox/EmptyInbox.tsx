import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useWorkspace } from '../../context/WorkspaceContext';
import { NO_FILTER } from '../../domain/inboxFilter';
import { useInboxFilter } from '../../hooks/useInbox';
import { useLoadState, useRecords } from '../../hooks/useRecords';

export function EmptyInbox({ isSearching }: { isSearching: boolean }) {
  const navigation = useNavigation();
  const { isOwner } = useWorkspace();
  const [filter, setFilter] = useInboxFilter();
  const loadStates = [useLoadState('items'), useLoadState('connections')];
  const hasItems = useRecords('items').length > 0;
  const hasConnections = useRecords('connections').length > 0;

  if (loadStates.some(state => state !== 'ready')) {
    return <SkeletonRows />;
  }
  if (!hasConnections) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No accounts connected"
        message={
          isOwner
            ? 'Comments, mentions and messages from all your accounts arrive here.'
            : 'Messages arrive here once the workspace’s owner connects an account.'
        }
      >
        {isOwner && (
          <Button
            size="capsule"
            label="Connect an account"
            onPress={() => navigation.navigate('Connections')}
          />
        )}
      </EmptyState>
    );
  }
  if (!hasItems) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No messages yet"
        message="New ones appear here by themselves."
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches this search"
        message="Try fewer words, or look under All."
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={
        filter.view === 'all'
          ? 'Nothing matches these filters'
          : 'You’re all caught up'
      }
    >
      <Button
        kind="outline"
        size="capsule"
        label="Show everything"
        onPress={() => setFilter(NO_FILTER)}
      />
    </EmptyState>
  );
}

import { Button } from '../../components/Button';
import { ConnectButton } from '../../components/ConnectButton';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isNarrowed, NO_FILTER } from '../../domain/inboxFilter';
import { useInboxFilter } from '../../hooks/useInbox';
import { useLoadState, useRecords } from '../../hooks/useRecords';

export function EmptyInbox({ isSearching }: { isSearching: boolean }) {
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
        <ConnectButton />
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
  const showEverything = (filter.view !== 'all' || isNarrowed(filter)) && (
    <Button
      kind="outline"
      size="capsule"
      label={isSearching ? 'Search everything' : 'Show everything'}
      onPress={() => setFilter(NO_FILTER)}
    />
  );
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches this search"
        message={
          showEverything ? 'Your filters may be hiding it.' : 'Try fewer words.'
        }
      >
        {showEverything}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={
        isNarrowed(filter)
          ? 'Nothing matches these filters'
          : filter.view === 'done'
          ? 'Nothing is marked Done'
          : 'You’re all caught up'
      }
    >
      {showEverything}
    </EmptyState>
  );
}

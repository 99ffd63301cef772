import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useLoadState } from '../../hooks/useRecords';

export function MissingContent() {
  return (
    <Screen>
      <Header closes title="Post" />
      {useLoadState('content') === 'ready' ? (
        <EmptyState
          icon="albums-outline"
          title="This post is no longer here"
          message="It was deleted from the pipeline."
        />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}

import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { useIsOnline } from '../context/RuntimeContext';
import { useOutbox } from '../hooks/useOutbox';
import { useLoadState } from '../hooks/useRecords';
import { ChangeCard } from './outbox/ChangeCard';
import { SendCard } from './outbox/SendCard';

export function OutboxScreen() {
  const { sends, changes, waiting, failed } = useOutbox();
  const isOnline = useIsOnline();
  const isLoaded = useLoadState('replies') === 'ready';
  return (
    <Screen>
      <Header title="Outbox" />
      <ScreenBody>
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            title="You’re offline"
            message="What is waiting here goes out on reconnect."
          />
        )}
        {sends.map(reply => (
          <SendCard key={reply.id} reply={reply} />
        ))}
        {changes.map(action => (
          <ChangeCard key={action.id} action={action} />
        ))}
        {!isLoaded && <SkeletonRows count={2} />}
        {isLoaded && waiting + failed === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            title="Everything has gone through"
            message="Replies and changes wait here while you’re offline, and stay here if they fail."
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

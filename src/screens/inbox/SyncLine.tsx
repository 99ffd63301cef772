import { StyleSheet } from 'react-native';
import { HeaderNote } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useLoadState, useRecords } from '../../hooks/useRecords';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';

/** The last sync time, which is also the refresh button. */
export function SyncLine({
  isRefreshing,
  onRefresh,
}: {
  isRefreshing: boolean;
  onRefresh(): void;
}) {
  const { timeZone } = useWorkspace();
  const now = useNow();
  const isOnline = useIsOnline();
  const lastSyncAt = Math.max(
    0,
    ...useRecords('connections').map(connection => connection.lastSyncAt ?? 0),
  );
  const isNarrow = useIsNarrow();
  const age = lastSyncAt > 0 && ageOf(lastSyncAt, now, timeZone);
  const unsynced =
    useLoadState('connections') === 'ready' ? 'Not synced' : 'Loading…';
  const synced = age
    ? `${isOnline ? 'Synced' : 'Last synced'} ${age}`
    : unsynced;
  const status = isRefreshing ? 'Syncing…' : synced;

  return (
    <Touchable
      label={`Refresh. ${status}`}
      disabled={isRefreshing}
      onPress={onRefresh}
      style={styles.target}
      shape={layout.tightRow}
    >
      <HeaderNote>{isNarrow && age && !isRefreshing ? age : status}</HeaderNote>
      <Icon name="refresh" size={13} color="quiet" />
    </Touchable>
  );
}

// The touch target reaches over the title without making the header taller.
const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -13 },
});

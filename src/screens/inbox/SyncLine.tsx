import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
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
  const synced = lastSyncAt
    ? `${isOnline ? 'Synced' : 'Last synced'} ${ageOf(
        lastSyncAt,
        now,
        timeZone,
      )}`
    : 'Not synced yet';
  const status = isRefreshing ? 'Syncing…' : synced;

  return (
    <Touchable
      label={`Refresh. ${status}`}
      disabled={isRefreshing}
      onPress={onRefresh}
      style={styles.target}
      shape={layout.tightRow}
    >
      <Text
        variant="caption"
        color="quiet"
        numberOfLines={1}
        style={layout.shrink}
      >
        {status}
      </Text>
      <Icon name="refresh" size={13} color="quiet" />
    </Touchable>
  );
}

// The touch target reaches over the title without making the header taller.
const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -13 },
});

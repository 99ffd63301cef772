import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LapseNotice } from '../../components/LapseNotice';
import { Pinned } from '../../components/TextScale';
import { useIsOnline, useStore } from '../../context/RuntimeContext';
import { useUserData } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { needsReconnect } from '../../domain/records/connection';
import { plural } from '../../domain/text';
import { useOutbox } from '../../hooks/useOutbox';
import { usePlan } from '../../hooks/usePlan';
import { useRecords } from '../../hooks/useRecords';
import { GUTTER } from '../../theme/measures';
import { clockTime } from '../../utils/formatTime';

function useMostPressingNotice() {
  const navigation = useNavigation();
  const { timeZone, isOwner } = useWorkspace();
  const { storageProblem } = useUserData();
  const storageMessage = useStore(storageProblem);
  const { isLapsed } = usePlan();
  const isOnline = useIsOnline();
  const { waiting, failed } = useOutbox();
  const openOutbox = {
    label: 'Outbox',
    onPress: () => navigation.navigate('Outbox'),
  };
  const connections = useRecords('connections');
  const troubled =
    connections.find(needsReconnect) ??
    connections.find(connection => connection.problem);

  if (storageMessage) {
    return (
      <Banner
        tone="warning"
        message={storageMessage}
        action={{ label: 'OK', onPress: () => storageProblem.set(null) }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Replies you confirm will send on reconnect."
        action={waiting + failed > 0 ? openOutbox : undefined}
      />
    );
  }
  if (isLapsed) {
    return <LapseNotice />;
  }
  if (troubled && needsReconnect(troubled)) {
    return (
      <Banner
        tone="warning"
        title={troubled.handle}
        message="This account has stopped syncing."
        action={
          isOwner
            ? {
                label: 'Reconnect',
                onPress: () => navigation.navigate('Connections'),
              }
            : undefined
        }
      />
    );
  }
  if (failed > 0) {
    return (
      <Banner
        tone="error"
        message={`${plural(
          failed,
          'reply or change',
          'replies or changes',
        )} did not go through.`}
        action={openOutbox}
      />
    );
  }
  if (troubled) {
    const next = troubled.resumesAt
      ? `Syncing resumes at ${clockTime(troubled.resumesAt, timeZone)}.`
      : 'Trying again soon.';
    return (
      <Banner
        icon="time-outline"
        title={troubled.handle}
        message={`${troubled.problem} ${next}`}
      />
    );
  }
}

export function InboxNotices() {
  const notice = useMostPressingNotice();
  return (
    notice && (
      <View style={styles.notice}>
        <Pinned>{notice}</Pinned>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: 6 },
});

import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { showProblem, showToast } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { ALERTS_ON } from '../../data/background/alerts';
import { BACKGROUND_REFRESH_ON } from '../../data/background/refresh';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useOutbox } from '../../hooks/useOutbox';
import { useTask } from '../../hooks/useTask';

export function RefreshSection() {
  const navigation = useNavigation();
  const { notifications } = useRuntime().device;
  const [refreshes, setRefreshes] = useLocalValue(BACKGROUND_REFRESH_ON);
  const [alerts, setAlerts] = useLocalValue(ALERTS_ON);
  const { waiting, failed } = useOutbox();
  const chooseAlerts = useTask(async (isWanted: boolean) => {
    if (isWanted && !(await notifications.requestPermission())) {
      showToast(
        'Allow notifications for Creator Inbox in your phone’s settings first.',
      );
    } else {
      await setAlerts(isWanted);
    }
  }, showProblem);

  return (
    <RowGroup title="Refresh and alerts">
      <SwitchRow
        icon="sync-outline"
        title="Background refresh"
        detail="About every 15 minutes, when your phone allows"
        value={refreshes}
        onChange={setRefreshes}
      />
      <SwitchRow
        icon="notifications-outline"
        title="Alerts"
        detail={
          refreshes
            ? 'High-priority messages, failed sends and accounts to reconnect'
            : 'Turn on background refresh to get alerts'
        }
        value={alerts && refreshes}
        disabled={!refreshes}
        onChange={chooseAlerts.run}
      />
      <Row
        icon="paper-plane-outline"
        title="Outbox"
        detail={
          [
            failed > 0 && `${failed} failed`,
            waiting > 0 && `${waiting} waiting`,
          ]
            .filter(Boolean)
            .join(', ') || 'Nothing waiting'
        }
        detailColor={failed > 0 ? 'error' : 'quiet'}
        onPress={() => navigation.navigate('Outbox')}
      />
    </RowGroup>
  );
}

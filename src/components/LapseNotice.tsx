import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../context/WorkspaceContext';
import { usePlan } from '../hooks/usePlan';
import { Banner } from './Banner';

/** Draws nothing unless the subscription has lapsed. */
export function LapseNotice() {
  const navigation = useNavigation();
  const { isOwner } = useWorkspace();
  const renew = {
    label: 'Renew',
    onPress: () => navigation.navigate('Paywall', { reason: 'sync' }),
  };
  return (
    usePlan().isLapsed && (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title="Subscription ended"
        message="Sync, sending, analytics and AI are paused."
        action={isOwner ? renew : undefined}
      />
    )
  );
}

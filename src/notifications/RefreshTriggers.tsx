import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { ALERTS_ON } from '../data/background/alerts';
import { BACKGROUND_REFRESH_ON } from '../data/background/refresh';
import { useLocalValue } from '../hooks/useLocalValue';
import { useRecords } from '../hooks/useRecords';

/** Syncs when the app comes back to the front, and keeps the system in step with the settings. */
export function RefreshTriggers() {
  const {
    runtime: { api, device },
    local,
  } = useUserData();
  const { id: workspaceId } = useWorkspace();
  const [refreshes] = useLocalValue(BACKGROUND_REFRESH_ON);
  const hasAccounts = useRecords('connections').length > 0;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        // The server's own schedule makes up for a call that fails.
        api('sync.open', { workspaceId }).catch(() => {});
      }
    });
    return () => subscription.remove();
  }, [api, workspaceId]);

  useEffect(() => {
    void device.background.setEnabled(refreshes);
  }, [device, refreshes]);

  // Permission is asked for once there is something to be alerted about.
  useEffect(() => {
    if (hasAccounts && refreshes && local.get(ALERTS_ON)) {
      void device.notifications
        .requestPermission()
        .then(isAllowed => local.set(ALERTS_ON, isAllowed));
    }
  }, [device, local, hasAccounts, refreshes]);

  return null;
}

import { useEffect } from 'react';
import { useUserData } from '../context/UserContext';
import { ACTIVE_WORKSPACE } from '../data/account';
import { openLink } from '../navigation/openLink';

export function NotificationTaps() {
  const { runtime, userId, local } = useUserData();
  useEffect(
    () =>
      runtime.device.notifications.onTap(async destination => {
        if (destination.userId === userId) {
          await local.set(ACTIVE_WORKSPACE, destination.workspaceId);
          openLink(destination.link);
        }
      }),
    [runtime, userId, local],
  );
  return null;
}

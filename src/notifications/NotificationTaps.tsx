import { useEffect } from 'react';
import { useUserData } from '../context/UserContext';
import { openInWorkspace } from '../navigation/openInWorkspace';

export function NotificationTaps() {
  const data = useUserData();
  useEffect(
    () =>
      data.runtime.device.notifications.onTap(
        ({ userId, workspaceId, link }) => {
          if (userId === data.userId) {
            void openInWorkspace(data, workspaceId, link);
          }
        },
      ),
    [data],
  );
  return null;
}

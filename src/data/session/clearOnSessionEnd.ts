import { closeUserData } from '../holdUserData';
import type { Runtime } from '../runtime';
import { copiesPrefix, removeUnder } from '../storage';

/**
 * A session can also be ended from elsewhere, by a new password or a deleted account. Its alerts and
 * stored messages go. What exists only on this phone waits for the same user to sign in again.
 */
export function clearOnSessionEnd(runtime: Runtime): void {
  const { session, device } = runtime;
  let userId: string | undefined;
  session.user.subscribe(() => {
    const formerId = userId;
    userId = session.user.get()?.id;
    if (!userId) {
      void device.notifications.clear();
    }
    if (formerId && formerId !== userId) {
      closeUserData(runtime)
        .then(() => removeUnder(device.storage, copiesPrefix(formerId)))
        .catch(console.error);
    }
  });
}

import * as v from 'valibot';
import { hasTeam } from '../../domain/approvals';
import { SECOND_MS } from '../../domain/time';
import { pause } from '../../utils/waiting';
import { activeWorkspace, WORKSPACES } from '../account';
import { refreshQueue } from '../approvalQueue';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { holdUserData } from '../holdUserData';
import { localValue } from '../LocalValues';
import type { Runtime } from '../runtime';
import type { UserData } from '../UserData';
import { ALERTS_ON, raiseAlerts } from './alerts';

export const BACKGROUND_REFRESH_ON = localValue(
  'backgroundRefreshOn',
  v.boolean(),
  true,
);

const PATIENCE_MS = 25 * SECOND_MS;
const POLL_MS = 200;

function lastOpenCopy(data: UserData): WorkspaceCopy | undefined {
  const known = activeWorkspace(data.local, data.userId);
  return data.copy ?? (known && data.openWorkspace(known.id));
}

async function catchUp(data: UserData): Promise<void> {
  const copy = lastOpenCopy(data);
  await copy?.follow();
  const isBusy = () =>
    copy?.isCaughtUp() === false ||
    data.outbox.actions.get().some(action => !action.problem);
  const deadline = Date.now() + PATIENCE_MS;
  while (isBusy() && data.runtime.online.get() && Date.now() < deadline) {
    await pause(POLL_MS);
  }
  await copy?.save();
}

/** Sends what is waiting, updates the stored inbox and raises alerts, with or without a screen. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  const user = await runtime.session.confirmedUser();
  if (!user) {
    return runtime.device.background.setEnabled(false);
  }
  const { opened, release } = holdUserData(runtime, user);
  try {
    const data = await opened;
    await catchUp(data);
    if (data.local.get(ALERTS_ON)) {
      await raiseAlerts(data);
    }
    if (data.local.get(WORKSPACES)?.some(hasTeam)) {
      await refreshQueue(data);
    }
  } finally {
    await release();
  }
}

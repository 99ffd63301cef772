import { ACTIVE_WORKSPACE, WORKSPACES } from '../account';
import { copiesPrefix, copyPrefix, removeUnder } from '../storage';
import type { UserData } from '../UserData';

async function forget(data: UserData, workspaceId: string): Promise<void> {
  const { outbox, local, runtime, userId } = data;
  await Promise.all([
    data.closeWorkspace(workspaceId),
    local.get(ACTIVE_WORKSPACE) === workspaceId &&
      local.set(ACTIVE_WORKSPACE, userId),
    local.clearUnder(`${workspaceId}/`),
    ...outbox.actions
      .get()
      .filter(action => action.workspaceId === workspaceId)
      .map(({ id }) => outbox.remove(id)),
  ]);
  // Last, because a stored copy is how the next start finds a clearing that was cut short.
  await removeUnder(runtime.device.storage, copyPrefix(userId, workspaceId));
}

/** Clears the copy, typed text and waiting actions of each workspace that the server no longer lists. */
export async function forgetLostWorkspaces(
  data: UserData,
  formerIds: string[],
): Promise<void> {
  const { outbox, local, runtime, userId } = data;
  const prefix = copiesPrefix(userId);
  const copiedIds = (await runtime.device.storage.getAllKeys())
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length, key.indexOf('/', prefix.length)));
  const lost = new Set([
    ...formerIds,
    ...copiedIds,
    ...outbox.actions.get().map(action => action.workspaceId),
  ]);
  // A new user works in their personal workspace before the server has made it.
  lost.delete(userId);
  local.get(WORKSPACES)?.forEach(({ id }) => lost.delete(id));
  await Promise.all([...lost].map(id => forget(data, id)));
}

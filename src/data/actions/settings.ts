import { changeStoredWorkspace, PROFILE } from '../account';
import { call } from '../outbox/action';
import type { UserData } from '../UserData';

export async function rename(
  { outbox, local, userId }: UserData,
  name: string,
): Promise<void> {
  await outbox.add({
    workspaceId: userId,
    recordKey: `users/${userId}`,
    label: 'Change your name',
    text: name,
    operation: call('account.rename', { name }),
    effects: [],
  });
  const profile = local.get(PROFILE);
  await local.set(PROFILE, profile && { ...profile, name });
}

export async function setTimeZone(
  { outbox, local }: UserData,
  workspaceId: string,
  timeZone: string,
): Promise<void> {
  await outbox.add({
    workspaceId,
    recordKey: `workspaces/${workspaceId}`,
    label: 'Change the time zone',
    operation: call('account.setTimeZone', { workspaceId, timeZone }),
    effects: [],
  });
  await changeStoredWorkspace(local, workspaceId, () => ({ timeZone }));
}

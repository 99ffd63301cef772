import * as v from 'valibot';
import type { InputOf } from '../../domain/contract';
import { AppError } from '../../domain/errors';
import { LOGO_PIXELS, LogoSchema } from '../../domain/team';
import { phoneTimeZone } from '../../utils/formatTime';
import {
  ACTIVE_WORKSPACE,
  changeStoredWorkspace,
  logoOf,
  workspaceOnce,
} from '../account';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { call, patched } from '../outbox/action';
import type { UserData } from '../UserData';

export async function createWorkspace(
  { runtime, local, userId }: UserData,
  requestId: string,
  name: string,
): Promise<void> {
  const { workspaceId } = await runtime.api('workspaces.create', {
    workspaceId: userId,
    requestId,
    name,
    timeZone: phoneTimeZone(),
  });
  await workspaceOnce(local, workspaceId);
  await local.set(ACTIVE_WORKSPACE, workspaceId);
}

export async function saveBrand(
  { user: { outbox, local }, workspaceId }: WorkspaceCopy,
  changes: Omit<InputOf<'workspaces.saveBrand'>, 'workspaceId'>,
): Promise<void> {
  const { name, colors, logoUri } = changes;
  await outbox.add({
    workspaceId,
    recordKey: `workspaces/${workspaceId}`,
    label: 'Change the brand kit',
    text: name,
    operation: call('workspaces.saveBrand', { workspaceId, ...changes }),
    effects: [],
  });
  await Promise.all([
    changeStoredWorkspace(local, workspaceId, stored => ({
      name: name ?? stored.name,
      brandKit: {
        ...stored.brandKit,
        colors: colors ?? stored.brandKit.colors,
      },
    })),
    logoUri !== undefined && local.set(logoOf(workspaceId), logoUri),
  ]);
}

export async function chooseLogo(copy: WorkspaceCopy): Promise<void> {
  const picked = await copy.user.runtime.device.files.pickImage(LOGO_PIXELS);
  if (picked) {
    const { issues } = v.safeParse(LogoSchema, picked);
    if (issues) {
      throw new AppError('invalid', issues[0].message);
    }
    await saveBrand(copy, { logoUri: picked });
  }
}

/** It shares the document's key, so the owner's edits wait behind it. */
export function takeOver(
  { user, workspaceId }: WorkspaceCopy,
  collection: 'content' | 'knowledge',
  documentId: string,
): Promise<void> {
  return user.outbox.add({
    workspaceId,
    recordKey: `${collection}/${documentId}`,
    label: 'Take over a teammate’s work',
    operation: call('workspaces.takeOver', {
      workspaceId,
      collection,
      documentId,
    }),
    effects: [patched(collection, [documentId], { ownerId: user.userId })],
  });
}

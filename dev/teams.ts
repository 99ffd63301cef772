import { newId } from '../src/utils/newId';
import type { Actor } from './actors';

/** Creates a client workspace and has these members join it, all through the API. Gives its id. */
export async function createTeam(
  owner: Actor,
  members: Actor[] = [],
  { name = 'Halden Audio', timeZone = 'UTC' } = {},
): Promise<string> {
  const { workspaceId } = await owner.api('workspaces.create', {
    workspaceId: owner.id,
    requestId: newId(),
    name,
    timeZone,
  });
  for (const member of members) {
    await owner.api('invitations.send', { workspaceId, email: member.email });
    await member.api('invitations.accept', { workspaceId });
  }
  return workspaceId;
}

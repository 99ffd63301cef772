import * as v from 'valibot';
import { storedWorkspace } from '../account';
import { localValue } from '../LocalValues';
import type { UserData } from '../UserData';

const CountsSchema = v.nullable(
  v.object({
    unanswered: v.number(),
    pendingApproval: v.number(),
    deadConnections: v.number(),
  }),
);

/** As last heard, so that the switcher never waits. */
export const countsOf = (workspaceId: string) =>
  localValue(`${workspaceId}/counts`, CountsSchema, null);

export async function refreshCounts(data: UserData): Promise<void> {
  const { runtime, local } = data;
  const { workspaces } = await runtime.api('sync.summary', {});
  await Promise.all(
    workspaces
      .filter(
        ({ workspaceId }) =>
          !data.isClosed && storedWorkspace(local, workspaceId),
      )
      .map(({ workspaceId, unanswered, pendingApproval, deadConnections }) =>
        local.set(countsOf(workspaceId), {
          unanswered,
          pendingApproval,
          deadConnections: deadConnections.length,
        }),
      ),
  );
}

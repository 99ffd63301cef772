import type { Workspace } from '../../../src/domain/records/account';
import type { MetricSnapshot } from '../../../src/domain/records/connection';
import { dayOf, nextMidnight } from '../../../src/domain/time';
import type { Lease } from '../connections/lease';
import type { Counts } from '../platforms/contract';
import type { Server } from '../server';
import {
  collectionRef,
  requireRecord,
  stamped,
  workspaceRef,
  type Written,
} from '../store/documents';

/** Today's snapshot and where it goes. The id holds the day, so there is one a day. */
export function snapshotWrite(
  server: Server,
  workspace: Workspace,
  connectionId: string,
  { followers, posts }: Counts,
) {
  const createdAt = server.clock.now();
  const date = dayOf(createdAt, workspace.timeZone);
  return [
    collectionRef(server, workspace.id, 'snapshots').doc(
      `${connectionId}_${date}`,
    ),
    stamped<Written<MetricSnapshot>>({
      connectionId,
      date,
      followers,
      posts,
      createdAt,
    }),
  ] as const;
}

/** The day's first sync takes it, and picks up a changed handle, picture or length limit too. */
export async function takeDailySnapshot(
  server: Server,
  lease: Lease,
): Promise<void> {
  const now = server.clock.now();
  if (lease.grant.nextSnapshotAt > now) {
    return;
  }
  const workspace = requireRecord<Workspace>(
    await workspaceRef(server, lease.grant.workspaceId).get(),
    'workspace',
  );
  const { followers, posts, ...profile } = await (
    await lease.account()
  ).profile();
  const batch = server.db
    .batch()
    .set(
      ...snapshotWrite(server, workspace, lease.connection.id, {
        followers,
        posts,
      }),
    )
    .update(lease.connectionRef, stamped(profile));
  await lease.commit(batch, {
    nextSnapshotAt: nextMidnight(now, workspace.timeZone),
  });
}

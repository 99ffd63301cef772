import type { Workspace } from '../../../src/domain/records/account';
import type { MetricSnapshot } from '../../../src/domain/records/connection';
import { dayOf } from '../../../src/domain/time';
import type { Counts } from '../platforms/contract';
import type { Server } from '../server';
import { collectionRef, stamped, type Written } from '../store/documents';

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

import { cleanUpConnection, queueDueCleanups } from './connections/disconnect';
import { erase } from './erasing/erase';
import { queueDueErasures } from './erasing/erasures';
import { deliver, queueDueSends } from './sending/deliver';
import type { Server } from './server';
import { queueDueSyncs, syncMany } from './sync/queue';

export type Task =
  | { kind: 'sync'; connectionIds: string[]; cause: 'due' | 'opened' }
  | { kind: 'send'; jobId: string }
  | { kind: 'cleanUp'; connectionId: string }
  | { kind: 'erase'; erasureId: string };

/** Every task is safe to run twice, and at the same time as itself. */
export function runTask(server: Server, task: Task): Promise<void> {
  switch (task.kind) {
    case 'sync':
      return syncMany(server, task.connectionIds, task.cause);
    case 'send':
      return deliver(server, task.jobId);
    case 'cleanUp':
      return cleanUpConnection(server, task.connectionId);
    case 'erase':
      return erase(server, task.erasureId);
  }
}

/** Queues all work whose time has come, including what a dead worker left behind. */
export async function runSweep(server: Server): Promise<void> {
  await Promise.all([
    queueDueSends(server),
    queueDueSyncs(server),
    queueDueCleanups(server),
    queueDueErasures(server),
  ]);
}

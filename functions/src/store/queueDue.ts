import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Server } from '../server';
import type { Task } from '../tasks';
import { idsOf } from './documents';

export async function queueAll(server: Server, tasks: Task[]): Promise<void> {
  await pMap(tasks, task => server.enqueue(task), { concurrency: 20 });
}

/** Queues a task for each of `jobs` whose `dueAt` has come. */
export async function queueDue(
  server: Server,
  jobs: Query,
  taskOf: (id: string) => Task,
): Promise<void> {
  const ids = await idsOf(jobs.where('dueAt', '<=', server.clock.now()));
  await queueAll(server, ids.map(taskOf));
}

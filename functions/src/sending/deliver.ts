import type { Reply } from '../../../src/domain/records/reply';
import { SECOND_MS } from '../../../src/domain/time';
import { withLease, type Lease } from '../connections/lease';
import { WAIT_FOR_SYNC } from '../inbox/askPlatform';
import { readItem } from '../inbox/items';
import { PlatformError } from '../platforms/errors';
import type { Server } from '../server';
import { collectionRef, recordOf, requireRecord } from '../store/documents';
import { queueDue } from '../store/queueDue';
import { Attempt } from './attempt';
import { sendJobs, type SendJob } from './jobs';

/** A task waits out short pauses itself, and leaves longer ones to the sweep. */
const TASK_PATIENCE_MS = 50 * SECOND_MS;

async function step(
  server: Server,
  lease: Lease,
  jobId: string,
): Promise<void> {
  const snapshot = await sendJobs(server).doc(jobId).get();
  const job = recordOf<SendJob>(snapshot);
  if (!job || job.dueAt === null || job.dueAt > server.clock.now()) {
    return;
  }
  const reply = requireRecord<Reply>(
    await collectionRef(server, job.workspaceId, 'replies')
      .doc(job.replyId)
      .get(),
    'reply',
  );
  const item = reply.inboxItemId
    ? await readItem(server, job.workspaceId, reply.inboxItemId)
    : undefined;
  await new Attempt(server, lease, snapshot, { reply, item }).run();
}

export async function deliver(server: Server, jobId: string): Promise<void> {
  const deadline = server.clock.now() + TASK_PATIENCE_MS;
  for (let didStep: boolean | undefined = true; didStep; ) {
    const job = recordOf<SendJob>(await sendJobs(server).doc(jobId).get());
    if (!job || job.dueAt === null || job.dueAt > deadline) {
      return;
    }
    await server.clock.sleep(Math.max(0, job.dueAt - server.clock.now()));
    try {
      didStep = await withLease(
        server,
        job.connectionId,
        WAIT_FOR_SYNC,
        lease => step(server, lease, jobId).then(() => true),
      );
    } catch (error) {
      // The attempt has recorded it on the job, and the lease on the connection.
      if (!(error instanceof PlatformError)) {
        throw error;
      }
    }
  }
}

export function queueDueSends(server: Server): Promise<void> {
  return queueDue(server, sendJobs(server), jobId => ({ kind: 'send', jobId }));
}

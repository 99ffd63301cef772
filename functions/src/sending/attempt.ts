import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { Problem } from '../../../src/domain/errors';
import { RETRY_DELAYS_MS } from '../../../src/domain/limits';
import { SECOND_MS } from '../../../src/domain/time';
import type { Lease } from '../connections/lease';
import { usableInbox } from '../inbox/askPlatform';
import type { PlatformInbox } from '../platforms/contract';
import { PlatformError } from '../platforms/errors';
import type { Server } from '../server';
import { collectionRef, stamped } from '../store/documents';
import { findEarlierTry } from './findEarlierTry';
import type { SendJob } from './jobs';
import { markFailed, recordSent, type Send } from './outcomes';

const MAX_TRIES = RETRY_DELAYS_MS.length + 1;
const SEARCH_DELAY_MS = 15 * SECOND_MS;
const LONGEST_TRY_MS = 60 * SECOND_MS;
const MAX_FAILED_SEARCHES = 6;

const EXHAUSTED: Problem = {
  code: 'unavailable',
  message:
    'Failed after 3 retries. The platform is not taking posts right now.',
};
const CANNOT_TELL: Problem = {
  code: 'unavailable',
  message:
    'The platform did not say whether this was posted. Retry looks for it first, so it cannot be posted twice.',
};

/** One step of one send, under its connection's lease: search if in doubt, then post. */
export class Attempt {
  readonly job: SendJob;
  private version?: Timestamp;

  constructor(
    private readonly server: Server,
    private readonly lease: Lease,
    private readonly snapshot: DocumentSnapshot,
    private readonly send: Send,
  ) {
    this.job = snapshot.data() as SendJob;
    this.version = snapshot.updateTime;
  }

  async run(): Promise<void> {
    let isPosting = false;
    try {
      const inbox = await usableInbox(this.server, this.lease);
      if (this.job.mayBePosted && !(await this.provesNothingPosted(inbox))) {
        return;
      }
      if (this.job.tries >= MAX_TRIES) {
        return await this.fail(EXHAUSTED, { mayBePosted: false });
      }
      await this.save({
        tries: this.job.tries + 1,
        mayBePosted: true,
        emptySearches: 0,
        // Reconnecting frees the lease, and nobody may search while this try is on its way.
        dueAt: this.server.clock.now() + LONGEST_TRY_MS,
      });
      isPosting = true;
      await recordSent(
        this.server,
        this.lease,
        this.send,
        await inbox.post({ ...this.send.reply, parent: this.send.item }),
      );
    } catch (error) {
      if (error instanceof PlatformError) {
        await this.recover(error, isPosting);
      }
      throw error;
    }
  }

  private async provesNothingPosted(inbox: PlatformInbox): Promise<boolean> {
    if (await findEarlierTry(this.server, this.lease, inbox, this.send)) {
      return false;
    }
    const emptySearches = this.job.emptySearches + 1;
    if (emptySearches < inbox.searchesToBeSure) {
      await this.save({
        emptySearches,
        dueAt: this.server.clock.now() + SEARCH_DELAY_MS,
      });
      return false;
    }
    return true;
  }

  private recover(error: PlatformError, wasPosting: boolean): Promise<void> {
    const { job, server } = this;
    const now = server.clock.now();
    const mayBePosted = wasPosting
      ? error.kind === 'outcomeUnknown'
      : job.mayBePosted;

    if (error.kind === 'rateLimited') {
      const batch = server.db
        .batch()
        .update(
          collectionRef(server, job.workspaceId, 'replies').doc(job.replyId),
          stamped({ resumesAt: error.until }),
        );
      return this.save(
        {
          mayBePosted,
          dueAt: error.until,
          tries: job.tries - Number(wasPosting),
        },
        batch,
      );
    }
    if (error.kind !== 'unavailable' && error.kind !== 'outcomeUnknown') {
      const problem = error.toProblem(now);
      return this.fail(
        mayBePosted
          ? { ...problem, message: `${problem.message} ${CANNOT_TELL.message}` }
          : problem,
        { mayBePosted },
      );
    }
    if (wasPosting) {
      return this.save({
        mayBePosted,
        dueAt:
          now +
          (RETRY_DELAYS_MS[job.tries - 1] ??
            (mayBePosted ? SEARCH_DELAY_MS : 0)),
      });
    }
    const failedSearches = job.failedSearches + 1;
    return failedSearches < MAX_FAILED_SEARCHES
      ? this.save({
          failedSearches,
          dueAt: now + SEARCH_DELAY_MS * 2 ** job.failedSearches,
        })
      : this.fail(CANNOT_TELL);
  }

  private fail(problem: Problem, changes?: Partial<SendJob>): Promise<void> {
    const batch = this.server.db.batch();
    markFailed(this.server, batch, this.job.workspaceId, this.send, problem);
    return this.save({ ...changes, dueAt: null }, batch);
  }

  /** Fails if the job was voided since it was read, which is what keeps a voided send unposted. */
  private async save(
    changes: Partial<SendJob>,
    batch = this.server.db.batch(),
  ): Promise<void> {
    const results = await this.lease.commit(
      batch.update(this.snapshot.ref, changes, {
        lastUpdateTime: this.version,
      }),
    );
    this.version = results.at(-1)?.writeTime;
    Object.assign(this.job, changes);
  }
}

import type { Transaction } from 'firebase-admin/firestore';
import { isOutdated } from '../../../src/domain/approvals';
import { AppError } from '../../../src/domain/errors';
import type { ContentItem } from '../../../src/domain/records/contentItem';
import type { Reply } from '../../../src/domain/records/reply';
import { afterSubmissionEnds } from '../../../src/domain/sendStates';
import type { Server } from '../server';
import {
  collectionRef,
  recordOf,
  recordsOf,
  stamped,
} from '../store/documents';

/** One workspace's submissions, within a transaction. */
export class Submissions {
  constructor(
    private readonly server: Server,
    readonly transaction: Transaction,
    private readonly workspaceId: string,
  ) {}

  static change(
    server: Server,
    workspaceId: string,
    work: (submissions: Submissions) => Promise<void>,
  ): Promise<void> {
    return server.db.runTransaction(transaction =>
      work(new Submissions(server, transaction, workspaceId)),
    );
  }

  ref(name: 'replies' | 'items' | 'content' | 'connections', id: string) {
    return collectionRef(this.server, this.workspaceId, name).doc(id);
  }

  read(...place: Parameters<Submissions['ref']>) {
    return this.transaction.get(this.ref(...place));
  }

  async repliesWith(
    field: 'inboxItemId' | 'contentId',
    id: string,
  ): Promise<Reply[]> {
    const query = collectionRef(this.server, this.workspaceId, 'replies').where(
      field,
      '==',
      id,
    );
    return recordsOf<Reply>((await this.transaction.get(query)).docs);
  }

  async requireCurrent(
    post: Pick<Reply, 'sourceBody'> & { contentId: string },
  ): Promise<void> {
    if (
      isOutdated(
        post,
        recordOf<ContentItem>(await this.read('content', post.contentId)),
      )
    ) {
      throw new AppError(
        'confirmAgain',
        'The post was edited or deleted after this was submitted. Nothing was sent.',
      );
    }
  }

  /** Ends the item's wait for this submission. It reads before it writes. */
  async releaseItem({ id, inboxItemId }: Reply): Promise<void> {
    const item = inboxItemId && (await this.read('items', inboxItemId));
    if (item && item.get('state') === 'pending_approval') {
      const others = (await this.repliesWith('inboxItemId', item.id)).filter(
        other => other.id !== id,
      );
      this.transaction.update(item.ref, stamped(afterSubmissionEnds(others)));
    }
  }
}

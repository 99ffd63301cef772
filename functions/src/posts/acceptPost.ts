import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { isConfirmed } from '../../../src/domain/posting';
import type { Reply } from '../../../src/domain/records/reply';
import { acceptSend, type Confirmed } from '../sending/accept';
import type { Server } from '../server';
import { collectionRef, recordsOf } from '../store/documents';

/** `acceptSend` for a content item, which goes to each account once, whichever phone asks. */
export async function acceptPost(
  server: Server,
  transaction: Transaction,
  workspaceId: string,
  post: Confirmed & { contentId: string },
): Promise<void> {
  const { docs } = await transaction.get(
    collectionRef(server, workspaceId, 'replies').where(
      'contentId',
      '==',
      post.contentId,
    ),
  );
  const toAccount = recordsOf<Reply>(docs).filter(
    ({ connectionId }) => connectionId === post.connectionId,
  );
  if (toAccount.some(isConfirmed)) {
    throw new AppError(
      'conflict',
      'This was already sent to that account from somewhere else.',
    );
  }
  await acceptSend(server, transaction, workspaceId, post);
}

import type { Server } from '../server';
import { hashId } from '../store/documents';

/** The server's record of a send that has not succeeded yet. */
export type SendJob = {
  workspaceId: string;
  connectionId: string;
  replyId: string;
  /** Null once it has failed and waits for the user. */
  dueAt: number | null;
  tries: number;
  /** Set before each try and cleared only when that try is known to have posted nothing. */
  mayBePosted: boolean;
  emptySearches: number;
  failedSearches: number;
  /** The last Retry that was honoured, so that its repeat does nothing. */
  retryActionId?: string;
};

export const FRESH_COUNTS = { tries: 0, emptySearches: 0, failedSearches: 0 };

export function sendJobs({ db }: Server) {
  return db.collection('sendJobs');
}

export function sendJobRef(
  server: Server,
  workspaceId: string,
  replyId: string,
) {
  return sendJobs(server).doc(hashId(workspaceId, replyId));
}

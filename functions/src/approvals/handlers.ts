import type { approvalRoutes } from '../../../src/domain/contract/approvals';
import type { Handlers } from '../api/handler';
import { approve, reject } from './decide';
import { listDrafts } from './queue';
import { submitPost, submitReply, withdraw } from './submit';

export const approvalHandlers: Handlers<typeof approvalRoutes> = {
  'approvals.submitReply': submitReply,
  'approvals.submitPost': submitPost,
  'approvals.withdraw': withdraw,
  'approvals.approve': approve,
  'approvals.reject': reject,
  'approvals.list': listDrafts,
};

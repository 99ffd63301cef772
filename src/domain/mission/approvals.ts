import { awaitsApproval } from '../approvals';
import { formatCount, plural } from '../text';
import type { MissionKind, MissionState } from './kind';

const waitingIn = ({ replies, content }: MissionState) =>
  replies.filter(reply => awaitsApproval(reply, content));

/** The subject is the newest draft's time, so that later ones do not move the goal. */
export const waitingApprovals: MissionKind = {
  propose(state) {
    const waiting = state.isOwner ? waitingIn(state) : [];
    return waiting.length > 0
      ? [
          {
            subject: String(Math.max(...waiting.map(reply => reply.createdAt))),
            text: `Review ${plural(waiting.length, 'draft')} from your team`,
            link: 'approvals',
          },
        ]
      : [];
  },
  progress(newestAt, state) {
    const left = waitingIn(state).filter(
      reply => reply.createdAt <= Number(newestAt),
    ).length;
    return { isDone: left === 0, detail: `${formatCount(left)} waiting` };
  },
};

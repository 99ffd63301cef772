import {
  inboxFigures,
  staleHighItems,
  unansweredThisWeek,
} from '../figures/inbox';
import { needsReconnect } from '../records/connection';
import type { InboxItem } from '../records/inboxItem';
import type { Reply } from '../records/reply';
import { inboxHealth } from '../scores';
import { formatCount, plural } from '../text';
import type { MissionKind, MissionState, Progress, Proposal } from './kind';

export const reconnect: MissionKind = {
  propose: ({ connections, isOwner }) =>
    connections
      .filter(connection => isOwner && needsReconnect(connection))
      .map(({ id, handle }) => ({
        subject: id,
        text: `Reconnect ${handle}`,
        link: 'connections',
      })),
  progress: (id, { connections }) => ({
    isDone: !connections.some(
      connection => connection.id === id && needsReconnect(connection),
    ),
    detail: 'not syncing',
    isUrgent: true,
  }),
};

/** Nothing for a send whose post or message is gone. */
function retrying(
  { id: subject, contentId, inboxItemId }: Reply,
  { content, items }: MissionState,
): Proposal[] {
  const post = content.find(({ id }) => id === contentId);
  if (post) {
    return [
      {
        subject,
        text: `Retry posting “${post.title}”`,
        link: `editor/${post.id}`,
      },
    ];
  }
  const item = items.find(({ id }) => id === inboxItemId);
  return item
    ? [
        {
          subject,
          text: `Retry your reply to ${item.authorName}`,
          link: `thread/${item.id}`,
        },
      ]
    : [];
}

export const failedSend: MissionKind = {
  // A send that never reached the server has no `updatedAt`, and other phones could not see it.
  propose: state =>
    state.replies
      .filter(
        reply =>
          state.isOwner && reply.state === 'failed' && reply.updatedAt > 0,
      )
      .flatMap(reply => retrying(reply, state)),
  progress(id, { replies }) {
    const state = replies.find(reply => reply.id === id)?.state;
    return {
      isDone: state !== 'failed' && state !== 'sending',
      detail: state === 'failed' ? 'not sent' : 'sending',
      isUrgent: state === 'failed',
    };
  },
};

function answering(
  left: readonly InboxItem[],
  { figures: { inbox }, sponsorKeywords, now }: MissionState,
): Progress {
  const { received, staleHigh } = inboxFigures(left, sponsorKeywords, now);
  return {
    isDone: left.length === 0,
    outcome: {
      inboxHealth: inboxHealth({
        received: inbox.received,
        answered: inbox.answered + received,
        staleHigh: inbox.staleHigh - staleHigh,
      }),
    },
  };
}

/** The subject of this kind and the next is when it was set, so that later messages do not move the goal. */
export const staleMessages: MissionKind = {
  propose: ({ figures: { inbox }, now }) =>
    inbox.staleHigh > 0
      ? [
          {
            subject: String(now),
            text: `Answer ${plural(inbox.staleHigh, 'priority message')}`,
            link: 'inbox/high',
          },
        ]
      : [],
  progress: (setAt, state) => ({
    ...answering(
      staleHighItems(state.items, state.sponsorKeywords, Number(setAt)),
      state,
    ),
    detail: 'older than 48 hours',
  }),
};

export const weekMessages: MissionKind = {
  propose: ({ figures: { inbox }, now }) =>
    inbox.answered < inbox.received && inbox.staleHigh === 0
      ? [
          {
            subject: String(now),
            text: `Answer ${plural(
              inbox.received - inbox.answered,
              'message',
            )} from this week`,
            link: 'inbox/unanswered',
          },
        ]
      : [],
  progress(setAt, state) {
    const left = unansweredThisWeek(state.items, Number(setAt)).filter(
      item => item.createdAt <= Number(setAt),
    );
    return {
      ...answering(left, state),
      detail: `${formatCount(left.length)} left`,
    };
  },
};

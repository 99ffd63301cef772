import { byStage, isScheduled, overdueLabel, standingOf } from '../pipeline';
import type { ContentItem, Stage } from '../records/contentItem';
import { plural } from '../text';
import {
  addDaysTo,
  DAY_MS,
  dayOf,
  instantOf,
  nextMidnight,
  WEEKDAY_NAMES,
  weekdayOf,
} from '../time';
import {
  MAX_MISSION_ACTIONS,
  type MissionKind,
  type MissionState,
} from './kind';

const GAP_DAYS = 3;
const IDEA_PATIENCE_MS = 3 * DAY_MS;

function ownIn(stage: Stage, { content, userId }: MissionState): ContentItem[] {
  return byStage(content)[stage].filter(item => item.ownerId === userId);
}

/** The user's posts that were due before tomorrow, the oldest first. */
function owedPosts(state: MissionState) {
  const tomorrow = nextMidnight(state.now, state.timeZone);
  return ownIn('scheduled', state)
    .filter(isScheduled)
    .filter(item => item.scheduledAt < tomorrow);
}

export const owedPost: MissionKind = {
  propose: state =>
    owedPosts(state)
      .slice(0, MAX_MISSION_ACTIONS)
      .map(({ id, title }) => ({
        subject: id,
        text: `Publish “${title}”`,
        link: `editor/${id}`,
      })),
  progress(id, state) {
    const { now, timeZone, figures } = state;
    const post = owedPosts(state).find(item => item.id === id);
    if (!post) {
      return { isDone: true };
    }
    const isUrgent = standingOf(post, now) === 'overdue';
    const { planned, published } = figures.cadence;
    return {
      isDone: false,
      isUrgent,
      detail: isUrgent
        ? overdueLabel(post.scheduledAt, now, timeZone).toLowerCase()
        : 'due today',
      outcome: {
        planned: planned + Number(post.scheduledAt > now),
        published: published + 1,
      },
    };
  },
};

function hasGapAfter(
  day: string,
  { content, timeZone }: MissionState,
): boolean {
  const [from = 0, until = 0] = [1, GAP_DAYS + 1].map(days =>
    instantOf(addDaysTo(day, days), '00:00', timeZone),
  );
  const { scheduled, published } = byStage(content);
  return ![...scheduled, ...published].some(
    ({ scheduledAt }) =>
      scheduledAt !== null && scheduledAt >= from && scheduledAt < until,
  );
}

export const calendarGap: MissionKind = {
  propose(state) {
    const today = dayOf(state.now, state.timeZone);
    const lastDay = WEEKDAY_NAMES[weekdayOf(addDaysTo(today, GAP_DAYS))];
    return hasGapAfter(today, state)
      ? [
          {
            subject: today,
            text: `Schedule a post by ${lastDay}`,
            link: `calendar/${addDaysTo(today, 1)}`,
          },
        ]
      : [];
  },
  progress: (day, state) => ({
    isDone: !hasGapAfter(day, state),
    detail: `nothing in the next ${GAP_DAYS} days`,
  }),
};

export const waitingIdea: MissionKind = {
  propose: state =>
    ownIn('idea', state)
      .filter(idea => idea.createdAt < state.now - IDEA_PATIENCE_MS)
      .slice(-MAX_MISSION_ACTIONS)
      .reverse()
      .map(({ id, title }) => ({
        subject: id,
        text: `Draft “${title}”`,
        link: `editor/${id}`,
      })),
  progress(id, state) {
    const idea = ownIn('idea', state).find(item => item.id === id);
    return {
      isDone: !idea,
      detail:
        idea &&
        `an idea for ${plural(
          Math.floor((state.now - idea.createdAt) / DAY_MS),
          'day',
        )}`,
    };
  },
};

import { pointsFor } from '../figures/workspace';
import type { MissionAction } from '../records/mission';
import { waitingApprovals } from './approvals';
import {
  failedSend,
  reconnect,
  staleMessages,
  weekMessages,
} from './inboxKinds';
import {
  MAX_MISSION_ACTIONS,
  type MissionKind,
  type MissionState,
} from './kind';
import { calendarGap, owedPost, waitingIdea } from './pipelineKinds';
import { topQuestion } from './topQuestion';

/** Most pressing first. The names are stored in missions. */
const KINDS = new Map<string, MissionKind>(
  Object.entries({
    reconnect,
    owedPost,
    failedSend,
    waitingApprovals,
    staleMessages,
    weekMessages,
    topQuestion,
    calendarGap,
    waitingIdea,
  }),
);

export type TrackedAction = MissionAction & {
  isTickedByHand: boolean;
  detail?: string;
  isUrgent?: boolean;
  /** What doing it would add to Creator Health. */
  points: number;
};

/** One action of each kind that needs doing, and then their seconds. An empty workspace gets none. */
export function proposeMission(state: MissionState): MissionAction[] {
  if (state.figures.creatorHealth === null) {
    return [];
  }
  return [...KINDS]
    .flatMap(([name, kind]) =>
      kind.propose(state).map(({ subject, ...action }, turn) => ({
        turn,
        action: { ...action, id: `${name}:${subject}`, done: false },
      })),
    )
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MAX_MISSION_ACTIONS)
    .map(({ action }) => action);
}

export function trackAction(
  action: MissionAction,
  state: MissionState,
): TrackedAction {
  const [name = ''] = action.id.split(':');
  const progress = KINDS.get(name)?.progress(
    action.id.slice(name.length + 1),
    state,
  );
  if (!progress || progress.isDone) {
    return {
      ...action,
      done: !!progress || action.done,
      isTickedByHand: !progress,
      points: 0,
    };
  }
  const { detail, isUrgent, outcome = {} } = progress;
  return {
    ...action,
    done: false,
    isTickedByHand: false,
    detail,
    isUrgent,
    points: pointsFor(state.figures.inputs, outcome),
  };
}

/** The mission with one more action. Undefined if it is full and the user must say which one goes. */
export function withAction(
  actions: readonly MissionAction[],
  added: MissionAction,
  replacedId?: string,
): readonly MissionAction[] | undefined {
  if (actions.some(({ id }) => id === added.id)) {
    return actions;
  }
  if (actions.length < MAX_MISSION_ACTIONS) {
    return [...actions, added];
  }
  const replaced = actions.find(({ id, done }) =>
    replacedId ? id === replacedId : done,
  );
  return (
    replaced && actions.map(action => (action === replaced ? added : action))
  );
}

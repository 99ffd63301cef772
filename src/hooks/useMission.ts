import { useMemo } from 'react';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { missionId, saveMission } from '../data/actions/missions';
import { proposeMission, trackAction } from '../domain/mission';
import type { MissionAction } from '../domain/records/mission';
import { dayOf } from '../domain/time';
import type { Figures } from './useFigures';
import { useNow } from './useNow';
import { useLoadState, useRecord } from './useRecords';
import { useRecordsWhileShown } from './useRecordsWhileShown';

/** Today's mission: the stored one, or else what the rule proposes. `actions` is undefined while loading. */
export function useMission(figures: Figures | undefined) {
  const copy = useCopy();
  const { isOwner, timeZone } = useWorkspace();
  const today = dayOf(useNow(), timeZone);
  const replies = useRecordsWhileShown('replies');
  const knowledge = useRecordsWhileShown('knowledge');
  const stored = useRecord('missions', missionId(copy, today))?.actions;
  const isLoaded = useLoadState('missions') === 'ready';

  const actions = useMemo(() => {
    if (figures && isLoaded) {
      const state = {
        ...figures.state,
        figures,
        replies,
        knowledge,
        isOwner,
        userId: copy.user.userId,
      };
      return (stored ?? proposeMission(state)).map(action =>
        trackAction(action, state),
      );
    }
  }, [copy, figures, isLoaded, isOwner, replies, knowledge, stored]);

  return {
    actions,
    // Only ticks are stored, never their undoing, so two phones that disagree do not fight.
    isAhead: !!actions?.some(
      ({ done }, index) => !stored || (done && !stored[index]?.done),
    ),
    save: (next: readonly MissionAction[]) => saveMission(copy, today, next),
  };
}

import { useState } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { showFailure, showToast } from '../../components/Toast';
import type { Link } from '../../domain/links';
import { withAction } from '../../domain/mission';
import { useFigures } from '../../hooks/useFigures';
import { useMission } from '../../hooks/useMission';

export type NewMissionAction = { id: string; text: string; link: Link };

/** Adds an action to today's mission, once for each id. Draw `sheet`: it asks what a full mission gives up. */
export function useAddToMission() {
  const { actions, save } = useMission(useFigures());
  const [waiting, setWaiting] = useState<NewMissionAction>();

  function add(action: NewMissionAction, replacedId?: string): void {
    if (!actions) {
      return showToast(
        'Today’s mission is still loading. Try again in a moment.',
      );
    }
    const next = withAction(actions, { ...action, done: false }, replacedId);
    if (next) {
      save(next).catch(showFailure);
    } else {
      setWaiting(action);
    }
  }

  return {
    add: (action: NewMissionAction) => add(action),
    has: (id: string) => !!actions?.some(action => action.id === id),
    sheet: waiting && actions && (
      <MenuSheet
        title="Replace which action?"
        subtitle="A mission holds three."
        choices={actions.map(({ id, text }) => ({
          title: text,
          icon: 'swap-horizontal',
          onPress: () => add(waiting, id),
        }))}
        onClose={() => setWaiting(undefined)}
      />
    ),
  };
}

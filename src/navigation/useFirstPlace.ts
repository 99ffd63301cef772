import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { PROFILE } from '../data/account';
import { useLocalValue } from '../hooks/useLocalValue';

/**
 * A first sign-in shows the personal workspace until the server names the one last used. The
 * screens opened meanwhile stay open, except those whose parameters name something in the first.
 */
export function useFirstPlace() {
  const [profile] = useLocalValue(PROFILE);
  const isSettled = useWorkspace().isKnown && !!profile;
  const [place, setPlace] = useState<NavigationState>();
  useEffect(() => {
    if (isSettled) {
      setPlace(undefined);
    }
  }, [isSettled]);
  return {
    onStateChange: isSettled ? undefined : setPlace,
    initialState: place && {
      routes: place.routes
        .filter(({ params }, depth) => depth === 0 || !params)
        .map(({ name }) => ({ name })),
    },
  };
}

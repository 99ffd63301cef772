import { useMemo } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import {
  workspaceFigures,
  type WorkspaceFigures,
  type WorkspaceState,
} from '../domain/figures/workspace';
import { useContent } from './useContent';
import { useNow } from './useNow';
import { useLoadState } from './useRecords';
import { useRecordsWhileShown } from './useRecordsWhileShown';
import { useSponsorKeywords } from './useSponsorKeywords';

export type Figures = WorkspaceFigures & { state: WorkspaceState };

/** The open workspace's scores, once its copy has loaded. They rest while their screen is hidden. */
export function useFigures(): Figures | undefined {
  const now = useNow();
  const { timeZone } = useWorkspace();
  const connections = useRecordsWhileShown('connections');
  const snapshots = useRecordsWhileShown('snapshots');
  const items = useRecordsWhileShown('items');
  const content = useContent();
  const sponsorKeywords = useSponsorKeywords();
  const isLoaded = [
    useLoadState('connections'),
    useLoadState('snapshots'),
    useLoadState('items'),
    useLoadState('replies'),
    useLoadState('content'),
    useLoadState('knowledge'),
  ].every(state => state === 'ready');

  return useMemo(() => {
    const state = {
      now,
      timeZone,
      connections,
      snapshots,
      items,
      content,
      sponsorKeywords,
    };
    return isLoaded ? { ...workspaceFigures(state), state } : undefined;
  }, [
    isLoaded,
    now,
    timeZone,
    connections,
    snapshots,
    items,
    content,
    sponsorKeywords,
  ]);
}

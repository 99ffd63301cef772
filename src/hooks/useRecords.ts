import { useSyncExternalStore } from 'react';
import { useStore } from '../context/RuntimeContext';
import { useCopy } from '../context/WorkspaceContext';
import type { LoadState } from '../data/copy/Collection';
import type { CollectionName, RecordOf } from '../domain/records/collections';

/** Every record of a collection, newest first. */
export function useRecords<Name extends CollectionName>(
  name: Name,
): readonly RecordOf<Name>[] {
  const { subscribe, list } = useCopy().collection(name);
  return useSyncExternalStore(subscribe, list);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  const { subscribe, get } = useCopy().collection(name);
  return useSyncExternalStore(subscribe, () => (id ? get(id) : undefined));
}

/** Show an empty state only when this is `ready`. */
export function useLoadState(name: CollectionName): LoadState {
  return useStore(useCopy().collection(name).loadState);
}

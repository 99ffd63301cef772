import { useCopy } from '../context/WorkspaceContext';
import type { CollectionName, RecordOf } from '../domain/records/collections';
import { useWhileShown } from './useWhileShown';

export function useRecordsWhileShown<Name extends CollectionName>(
  name: Name,
): readonly RecordOf<Name>[] {
  const { list, subscribe } = useCopy().collection(name);
  return useWhileShown({ get: list, subscribe });
}

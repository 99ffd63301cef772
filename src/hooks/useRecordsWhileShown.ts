import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from '../context/RuntimeContext';
import { useCopy } from '../context/WorkspaceContext';
import type { CollectionName, RecordOf } from '../domain/records/collections';

/** Like `useRecords`, but a hidden screen keeps its last list and catches up when it is shown. */
export function useRecordsWhileShown<Name extends CollectionName>(
  name: Name,
): readonly RecordOf<Name>[] {
  const navigation = useNavigation();
  const collection = useCopy().collection(name);
  return useStore(
    useMemo(() => {
      let held = collection.list();
      return {
        get: () => (navigation.isFocused() ? (held = collection.list()) : held),
        subscribe(listener: () => void) {
          const stops = [
            collection.subscribe(listener),
            navigation.addListener('focus', listener),
          ];
          return () => stops.forEach(stop => stop());
        },
      };
    }, [collection, navigation]),
  );
}

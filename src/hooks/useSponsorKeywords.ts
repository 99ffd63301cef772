import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** The same array until a keyword changes, so that other edits re-rank nothing. */
export function useSponsorKeywords(): readonly string[] {
  const entries = useRecords('knowledge');
  const listed = useMemo(
    () =>
      JSON.stringify(
        entries.flatMap(entry =>
          entry.category === 'sponsor_note' ? entry.keywords : [],
        ),
      ),
    [entries],
  );
  return useMemo(() => JSON.parse(listed), [listed]);
}

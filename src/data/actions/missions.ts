import type { MissionAction } from '../../domain/records/mission';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { createDocument, updateDocument } from './documents';

/** The same on all of a user's phones, so that they share one mission a day. */
export function missionId({ user }: WorkspaceCopy, date: string): string {
  return `${user.userId}_${date}`;
}

export async function saveMission(
  copy: WorkspaceCopy,
  date: string,
  shown: readonly MissionAction[],
): Promise<void> {
  const actions = shown.map(({ id, text, link, done }) => ({
    id,
    text,
    link,
    done,
  }));
  const stored = copy.collection('missions').get(missionId(copy, date));
  await (stored
    ? updateDocument(copy, 'missions', stored, { actions })
    : createDocument(
        copy,
        'missions',
        { date, actions },
        missionId(copy, date),
      ));
}

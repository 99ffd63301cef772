import isEqual from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import * as v from 'valibot';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { WORKSPACES } from '../data/account';
import { localValue } from '../data/LocalValues';
import { scheduledAfter } from '../domain/pipeline';
import { withPostResults } from '../domain/posting';
import { useLocalValue } from '../hooks/useLocalValue';
import { useLoadState, useRecords } from '../hooks/useRecords';

/** Android holds 50 pending notifications, and iOS 64. */
const MAX_REMINDERS = 40;

/** Kept by workspace, so that opening one does not cancel the others' reminders. */
const UPCOMING = localValue(
  'upcomingPosts',
  v.record(
    v.string(),
    v.array(v.object({ id: v.string(), title: v.string(), at: v.number() })),
  ),
  {},
);

function useNoteUpcomingPosts(): void {
  const { local, userId } = useUserData();
  const { id: workspaceId, isOwner } = useWorkspace();
  const [workspaces] = useLocalValue(WORKSPACES);
  const content = useRecords('content');
  const replies = useRecords('replies');
  const isLoaded = useLoadState('content') === 'ready';
  useEffect(() => {
    const next = scheduledAfter(withPostResults(content, replies), Date.now())
      .filter(item => isOwner || item.ownerId === userId)
      .slice(0, MAX_REMINDERS)
      .map(({ id, title, scheduledAt }) => ({ id, title, at: scheduledAt }));
    const noted = local.get(UPCOMING);
    // Titles from a workspace that the user has left go with it.
    const kept = Object.fromEntries(
      (workspaces ?? []).map(({ id }) => [
        id,
        id === workspaceId ? next : noted[id] ?? [],
      ]),
    );
    if (isLoaded && !isEqual(kept, noted)) {
      void local.set(UPCOMING, kept);
    }
  }, [
    content,
    replies,
    isLoaded,
    isOwner,
    local,
    userId,
    workspaceId,
    workspaces,
  ]);
}

export function PostReminders() {
  useNoteUpcomingPosts();
  const { runtime, userId } = useUserData();
  const [upcoming] = useLocalValue(UPCOMING);
  const [workspaces] = useLocalValue(WORKSPACES);
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    const { notifications } = runtime.device;
    const reminders = (workspaces ?? [])
      .flatMap(({ id: workspaceId }) =>
        (upcoming[workspaceId] ?? []).map(({ id, title, at }) => ({
          id: `${workspaceId}_${id}`,
          title: 'Time to post',
          body: `“${title}” is due. Tap to review it.`,
          at,
          destination: { userId, workspaceId, link: `editor/${id}` },
        })),
      )
      .filter(({ at }) => at > Date.now())
      .sort((a, b) => a.at - b.at)
      .slice(0, MAX_REMINDERS);
    let isCurrent = true;
    // One update at a time, or an older list could land after a newer one.
    lastUpdate.current = lastUpdate.current
      .then(async () => {
        if (isCurrent && reminders.length > 0) {
          await notifications.requestPermission();
        }
        if (isCurrent) {
          await notifications.setReminders(reminders);
        }
      })
      .catch(console.error);
    return () => {
      isCurrent = false;
    };
  }, [runtime, userId, upcoming, workspaces]);
  return null;
}

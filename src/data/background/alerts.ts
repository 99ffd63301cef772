import * as v from 'valibot';
import type { Alert } from '../../device/notifications';
import type { WorkspaceSummary } from '../../domain/contract/sync';
import type { Link } from '../../domain/links';
import { plural } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import { localValue } from '../LocalValues';
import type { UserData } from '../UserData';

export const ALERTS_ON = localValue('alertsOn', v.boolean(), true);

/** What the last look found, so that nothing is announced twice. */
const LAST_LOOK = localValue(
  'lastAlertLook',
  v.object({ at: v.number(), keys: v.array(v.string()) }),
  { at: 0, keys: [] },
);

/** An item is stamped a moment before it is stored. */
const LOOK_BACK_MS = MINUTE_MS;
const NAMES_SHOWN = 3;

type Wording = { id: string; title: string; body: string; link: Link };

function listed(names: string[]): string {
  const distinct = [...new Set(names)];
  const more = distinct.length - NAMES_SHOWN;
  return (
    distinct.slice(0, NAMES_SHOWN).join(', ') +
    (more > 0 ? ` and ${more} more` : '')
  );
}

function aboutItems(items: WorkspaceSummary['newHighItems']): Wording[] {
  return items.slice(0, 1).map(({ id, authorName, preview }) =>
    items.length === 1
      ? {
          id,
          title: authorName,
          body: preview ?? 'Sent you a message.',
          link: `thread/${id}`,
        }
      : {
          id,
          title: `${items.length} high-priority messages`,
          body: `From ${listed(items.map(item => item.authorName))}.`,
          link: 'inbox/high',
        },
  );
}

function aboutFailures(keys: string[]): Wording[] {
  return keys.slice(0, 1).map(id => ({
    id,
    title: `${plural(keys.length, 'message was', 'messages were')} not sent`,
    body: 'Your text is kept. Tap to retry or edit it.',
    link: 'outbox',
  }));
}

function aboutApprovals(ids: string[]): Wording[] {
  return ids.slice(0, 1).map(id => ({
    id,
    title: `${plural(
      ids.length,
      'new draft needs',
      'new drafts need',
    )} your approval`,
    body: 'Nothing is sent until you confirm.',
    link: 'approvals',
  }));
}

function aboutConnections(
  dead: WorkspaceSummary['deadConnections'],
): Wording[] {
  return dead.slice(0, 1).map(({ id }) => ({
    id,
    title: `Reconnect ${listed(dead.map(({ handle }) => handle))}`,
    body: 'Syncing has stopped until you sign in again.',
    link: 'connections',
  }));
}

/** Shows at most one alert of each kind for each workspace. */
export async function raiseAlerts(data: UserData): Promise<void> {
  const { runtime, local, outbox, userId } = data;
  const last = local.get(LAST_LOOK);
  const { serverTime, workspaces } = await runtime.api('sync.summary', {
    since: last.at - LOOK_BACK_MS,
  });
  const announced = new Set(last.keys);
  const keys: string[] = [];
  const isNews = (key: string) => {
    keys.push(key);
    return !announced.has(key);
  };

  const alerts = workspaces.flatMap((summary): Alert[] => {
    const { workspaceId, name, isOwner } = summary;
    const failures = [
      ...summary.failedSends.map(({ id, failedAt }) => `${id}-${failedAt}`),
      ...outbox.actions
        .get()
        .filter(
          action =>
            action.workspaceId === workspaceId &&
            action.isSend &&
            action.problem,
        )
        .map(action => action.id),
    ];
    return [
      ...aboutItems(summary.newHighItems.filter(({ id }) => isNews(id))),
      // Only the owner can approve, retry or reconnect.
      ...(isOwner
        ? [
            ...aboutApprovals(summary.pendingApprovalIds.filter(isNews)),
            ...aboutFailures(failures.filter(isNews)),
            ...aboutConnections(
              summary.deadConnections.filter(({ id }) => isNews(id)),
            ),
          ]
        : []),
    ].map(({ link, ...wording }) => ({
      ...wording,
      subtitle: workspaces.length > 1 ? name : undefined,
      destination: { userId, workspaceId, link },
    }));
  });

  // The user may have signed out while the server was answering.
  if (!data.isClosed) {
    await runtime.device.notifications.show(alerts);
    await local.set(LAST_LOOK, { at: serverTime, keys });
  }
}

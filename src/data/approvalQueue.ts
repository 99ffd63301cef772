import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { QueuedDraftSchema } from '../domain/contract/approvals';
import { MAX_LISTED_DRAFTS } from '../domain/limits';
import { WORKSPACES } from './account';
import { decisionIdOf, isDecision } from './actions/approvals';
import { localValue, type LocalValue } from './LocalValues';
import type { UserData } from './UserData';

const QueueSchema = v.nullable(v.array(QueuedDraftSchema));

/** As last heard, so that Approvals never waits. Null until then. */
export const queueOf = (workspaceId: string) =>
  localValue(`${workspaceId}/approvals`, QueueSchema, null);

/** The workspaces that filled their list, so that more may wait behind it. */
export const FULL_QUEUES = localValue('fullQueues', v.array(v.string()), []);

const openRequests = new WeakMap<UserData, unknown>();

export async function refreshQueue(data: UserData): Promise<void> {
  const { runtime, local } = data;
  const request = runtime.api('approvals.list', {});
  openRequests.set(data, request);
  const { drafts } = await request;
  // An overtaken answer could bring back a draft that has been decided since.
  if (data.isClosed || openRequests.get(data) !== request) {
    return;
  }
  openRequests.delete(data);
  const queues = (local.get(WORKSPACES) ?? []).map(({ id }) => ({
    id,
    queue: drafts.filter(draft => draft.workspaceId === id),
  }));
  const store = <Value>(place: LocalValue<Value>, value: Value) =>
    isEqual(value, local.get(place)) || local.set(place, value);
  await Promise.all([
    ...queues.map(({ id, queue }) => store(queueOf(id), queue)),
    store(
      FULL_QUEUES,
      queues
        .filter(({ queue }) => queue.length >= MAX_LISTED_DRAFTS)
        .map(({ id }) => id),
    ),
  ]);
}

/** Updates the stored queue as the server answers each decision. Returns the function that ends this. */
export function followDecisions(data: UserData): () => void {
  const { outbox, local } = data;
  const onTheirWay = () =>
    outbox.actions
      .get()
      .filter(
        action => isDecision(action) && action.hasLeft && !action.problem,
      );
  let before = onTheirWay();

  return outbox.actions.subscribe(() => {
    const now = onTheirWay();
    const answered = before.filter(
      ({ id }) => !now.some(action => action.id === id),
    );
    before = now;
    for (const { id, workspaceId } of answered.filter(
      action => !outbox.find(action.id),
    )) {
      const queue = queueOf(workspaceId);
      void local.set(
        queue,
        local.get(queue)?.filter(({ reply }) => decisionIdOf(reply) !== id) ??
          null,
      );
    }
    // A refusal means that the queue has changed, an open request may predate the decision, and a full list now has room.
    if (
      answered.some(
        ({ id, workspaceId }) =>
          outbox.find(id) ||
          openRequests.has(data) ||
          local.get(FULL_QUEUES).includes(workspaceId),
      )
    ) {
      refreshQueue(data).catch(() => {});
    }
  });
}

import { unreachable } from '../../api/client';
import { perObject } from '../../domain/memoize';
import { COLLECTIONS } from '../../domain/records/collections';
import { pagesOf, type PagedDocument } from './pages';
import { readRecord } from './readRecord';
import type { WorkspaceCopy } from './WorkspaceCopy';

const PAGE = 200;

const progressOf = perObject(
  (_: WorkspaceCopy): { last?: PagedDocument; isAtEnd?: boolean } => ({}),
);

/** Shows the next page of items past the ones that the phone keeps. They last until the workspace closes. */
export async function loadOlderItems(copy: WorkspaceCopy): Promise<void> {
  const { pagesDb, online } = copy.user.runtime;
  const { schema, keep } = COLLECTIONS.items;
  const items = copy.collection('items');
  const oldestKept = items.list()[keep - 1];
  const progress = progressOf(copy);
  if (!oldestKept || progress.isAtEnd || !online.get()) {
    return;
  }

  const docs = await pagesOf(
    { pagesDb, workspaceId: copy.workspaceId },
    'items',
  )
    .newest(PAGE, progress.last, oldestKept.createdAt)
    .catch(() => Promise.reject(unreachable()));
  Object.assign(progress, { last: docs.at(-1), isAtEnd: docs.length < PAGE });
  items.confirm(
    docs
      .flatMap(doc => readRecord(schema, doc) ?? [])
      .filter(
        item =>
          !items.confirmed.has(item.id) &&
          copy.collection('connections').get(item.connectionId),
      ),
  );
}

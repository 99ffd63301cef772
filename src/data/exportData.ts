import type { Api } from '../api/client';
import type { Append } from '../device/files';
import {
  COLLECTION_NAMES,
  type CollectionName,
} from '../domain/records/collections';

/** A non-empty object's JSON, left open for more fields. */
const opening = (fields: object) => JSON.stringify(fields).slice(0, -1);

/** Writes one JSON document a page at a time, so that memory does not grow with the account. */
export async function writeExport(
  api: Api,
  append: Append,
  onProgress: (records: number) => void,
): Promise<void> {
  let written = 0;

  async function writeCollection(
    workspaceId: string,
    collection: CollectionName,
    first: { records: unknown[]; next?: string },
  ) {
    let separator = '\n';
    await append(`,\n"${collection}":[`);
    for (let page: typeof first | undefined = first; page; ) {
      const { records, next: after }: typeof first = page;
      const lines = records.map(record => JSON.stringify(record)).join(',\n');
      [page] = await Promise.all([
        after
          ? api('account.exportPage', { workspaceId, collection, after })
          : undefined,
        lines && append(separator + lines),
      ]);
      separator = lines ? ',\n' : separator;
      onProgress((written += records.length));
    }
    await append(']');
  }

  const { account, workspaces } = await api('account.export', {});
  await append(
    `${opening({
      format: 'creator-inbox-export',
      version: 1,
      exportedAt: Date.now(),
      ...account,
    })},\n"workspaces":[`,
  );
  for (const [index, workspace] of workspaces.entries()) {
    const workspaceId = workspace.id;
    // Most collections fit in one page, so a small workspace takes one round trip.
    const beginnings = await Promise.all(
      COLLECTION_NAMES.map(async collection => ({
        collection,
        first: await api('account.exportPage', { workspaceId, collection }),
      })),
    );
    await append(`${index > 0 ? ',' : ''}\n${opening(workspace)}`);
    for (const { collection, first } of beginnings) {
      await writeCollection(workspaceId, collection, first);
    }
    await append('}');
  }
  await append(']}\n');
}

import type { Api } from '../api/client';
import type { Append } from '../device/files';
import type { OutputOf } from '../domain/contract';

type Page = OutputOf<'account.exportPage'>;

/** A non-empty object's JSON, left open for more fields. */
const opening = (fields: object) => JSON.stringify(fields).slice(0, -1);

/** Writes one JSON document a page at a time, so that memory does not grow with the account. */
export async function writeExport(
  api: Api,
  append: Append,
  onProgress: (records: number) => void,
): Promise<void> {
  let written = 0;

  async function writeCollections(workspaceId: string) {
    let open: string | undefined;
    let separator = '';
    let page: Page | undefined = await api('account.exportPage', {
      workspaceId,
    });
    while (page) {
      const { parts, next: from }: Page = page;
      let text = '';
      for (const { collection, records } of parts) {
        if (collection !== open) {
          text += `${open ? ']' : ''},\n"${collection}":[`;
          [open, separator] = [collection, '\n'];
        }
        for (const record of records) {
          text += separator + JSON.stringify(record);
          separator = ',\n';
        }
        written += records.length;
      }
      [page] = await Promise.all([
        from && api('account.exportPage', { workspaceId, from }),
        append(text),
      ]);
      onProgress(written);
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
    await append(`${index > 0 ? ',' : ''}\n${opening(workspace)}`);
    await writeCollections(workspace.id);
    await append('}');
  }
  await append(']}\n');
}

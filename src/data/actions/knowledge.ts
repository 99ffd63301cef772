import isEqual from 'fast-deep-equal';
import { callStreamed } from '../../api/streaming';
import { AppError } from '../../domain/errors';
import { MAX_ENTRIES } from '../../domain/knowledge/entryForm';
import {
  FILE_TOO_LARGE,
  MAX_FILE_BYTES,
  splitIntoEntries,
} from '../../domain/knowledge/importing';
import type { KnowledgeEntry } from '../../domain/records/knowledgeEntry';
import { newId } from '../../utils/newId';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { streamCaller } from '../copilot/askCopilot';
import { call } from '../outbox/action';
import type { Runtime } from '../runtime';
import {
  createDocuments,
  deleteDocument,
  restoreDocument,
  updateDocument,
  type Editable,
} from './documents';

type Fields = Editable<'knowledge'>;

/** It shares the entry's key, so it runs after the write that changed the keywords. */
async function rerankIfChanged(
  { user, workspaceId }: WorkspaceCopy,
  entryId: string,
  before: string[],
  after: string[],
): Promise<void> {
  if (!isEqual(before, after)) {
    await user.outbox.add({
      workspaceId,
      recordKey: `knowledge/${entryId}`,
      operation: call('knowledge.rerank', { workspaceId }),
      effects: [],
    });
  }
}

/** An entry with an `id` is added only once. */
export async function addEntries(
  copy: WorkspaceCopy,
  entries: (Fields & { id?: string })[],
): Promise<void> {
  if (
    copy.collection('knowledge').list().length + entries.length >
    MAX_ENTRIES
  ) {
    throw new AppError(
      'refused',
      'A workspace holds up to 2,000 knowledge entries. Delete some first.',
    );
  }
  const documents = entries.map(({ id = newId(), ...fields }) => ({
    id,
    fields,
  }));
  await createDocuments(copy, 'knowledge', documents);
  for (const { id, fields } of documents) {
    await rerankIfChanged(copy, id, [], fields.keywords);
  }
}

export async function editEntry(
  copy: WorkspaceCopy,
  seen: KnowledgeEntry,
  fields: Fields,
): Promise<void> {
  await updateDocument(copy, 'knowledge', seen, fields);
  await rerankIfChanged(copy, seen.id, seen.keywords, fields.keywords);
}

/** Gives the function that undoes it. */
export async function deleteEntry(
  copy: WorkspaceCopy,
  entry: KnowledgeEntry,
): Promise<() => Promise<void>> {
  await deleteDocument(copy, 'knowledge', entry);
  await rerankIfChanged(copy, entry.id, entry.keywords, []);
  return async () => {
    await restoreDocument(copy, 'knowledge', entry);
    await rerankIfChanged(copy, entry.id, [], entry.keywords);
  };
}

export const voiceKeyOf = (workspaceId: string) => `voice/${workspaceId}`;

export function saveVoiceNotes(
  { user, workspaceId }: WorkspaceCopy,
  voiceNotes: string,
): Promise<void> {
  return user.outbox.add({
    workspaceId,
    recordKey: voiceKeyOf(workspaceId),
    label: 'Save voice notes',
    text: voiceNotes,
    operation: call('knowledge.saveVoice', { workspaceId, voiceNotes }),
    effects: [],
  });
}

/** Lets the user pick a file, and gives the entries that it would make. Null if they back out. */
export async function readPickedFile(runtime: Runtime) {
  if (!runtime.online.get()) {
    throw new AppError('offline', 'Importing a file needs a connection.');
  }
  const file = await runtime.device.files.pickDocument();
  if (!file) {
    return null;
  }
  try {
    if (file.size > MAX_FILE_BYTES) {
      throw new AppError('invalid', FILE_TOO_LARGE);
    }
    const { text } = await callStreamed(streamCaller(runtime), 'extractText', {
      name: file.name,
      base64: await file.readBase64(),
    });
    return splitIntoEntries(file.name, text);
  } finally {
    await file.discard();
  }
}

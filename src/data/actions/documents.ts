import isEqual from 'fast-deep-equal';
import {
  traitsOf,
  type OwnedCollectionName,
  type RecordOf,
} from '../../domain/records/collections';
import type { Owned } from '../../domain/records/common';
import { newId } from '../../utils/newId';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import type { Effect, NewAction, Write } from '../outbox/action';

/** The fields that a user sets. */
export type Editable<Name extends OwnedCollectionName> = Omit<
  RecordOf<Name>,
  keyof Owned | 'workspaceId' | 'createdAt'
>;

type Fields = Record<string, unknown>;
const BOOKKEEPING = ['id', 'updatedAt', 'ownerId', 'rev', 'lastActionId'];

function writableFields(
  collection: OwnedCollectionName,
  record: Owned,
): Fields {
  const excluded = [
    ...BOOKKEEPING,
    ...(traitsOf(collection).serverFields ?? []),
  ];
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !excluded.includes(field)),
  );
}

function writeAction(
  { user, workspaceId }: WorkspaceCopy,
  verb: string,
  write: Omit<Write, 'kind'>,
): NewAction {
  const { collection, documentId, base, changes } = write;
  const id = newId();
  const whole = { ...base, ...changes };
  const shown = changes
    ? {
        patch: changes,
        create: {
          ...whole,
          id: documentId,
          ownerId: user.userId,
          rev: 1,
          lastActionId: id,
          updatedAt: 0,
        },
      }
    : { remove: true };
  const effects: Effect[] = [{ collection, ids: [documentId], ...shown }];
  return {
    id,
    workspaceId,
    recordKey: `${collection}/${documentId}`,
    label:
      typeof whole.title === 'string' ? `${verb} “${whole.title}”` : undefined,
    text: changes && typeof whole.body === 'string' ? whole.body : undefined,
    operation: { kind: 'write', ...write },
    effects,
    effectsIfFailed: changes ? effects : [],
  };
}

function queueWrite(
  copy: WorkspaceCopy,
  verb: string,
  write: Omit<Write, 'kind'>,
): Promise<void> {
  return copy.user.outbox.add(writeAction(copy, verb, write));
}

/** Adds all or none, with one redraw. The last is the newest. An `id` that exists is left alone. */
export function createDocuments<Name extends OwnedCollectionName>(
  copy: WorkspaceCopy,
  collection: Name,
  documents: { id: string; fields: Editable<Name> }[],
): Promise<void> {
  const firstAt = Date.now() - documents.length + 1;
  return copy.user.outbox.add(
    ...documents
      .filter(({ id }) => !copy.collection(collection).get(id))
      .map(({ id, fields }, place) =>
        writeAction(copy, 'Add', {
          collection,
          documentId: id,
          base: null,
          changes: {
            ...fields,
            workspaceId: copy.workspaceId,
            createdAt: firstAt + place,
          },
        }),
      ),
  );
}

/** Pass an `id` derived from the record's source to have it created only once. */
export async function createDocument<Name extends OwnedCollectionName>(
  copy: WorkspaceCopy,
  collection: Name,
  fields: Editable<Name>,
  id = newId(),
): Promise<string> {
  await createDocuments(copy, collection, [{ id, fields }]);
  return id;
}

/** `seen` is the record as the user began to edit it, which is how a clash with another phone is found. */
export async function updateDocument<Name extends OwnedCollectionName>(
  copy: WorkspaceCopy,
  collection: Name,
  seen: RecordOf<Name> & Owned,
  fields: Partial<Editable<Name>>,
): Promise<void> {
  const base = writableFields(collection, seen);
  const changed = Object.entries(fields).filter(
    ([field, value]) => !isEqual(value, base[field]),
  );
  if (changed.length > 0) {
    await queueWrite(copy, 'Save', {
      collection,
      documentId: seen.id,
      base,
      changes: Object.fromEntries(changed),
    });
  }
}

export function deleteDocument(
  copy: WorkspaceCopy,
  collection: OwnedCollectionName,
  seen: Owned,
): Promise<void> {
  return queueWrite(copy, 'Delete', {
    collection,
    documentId: seen.id,
    base: writableFields(collection, seen),
    changes: null,
  });
}

/** Undoes `deleteDocument`. */
export function restoreDocument(
  copy: WorkspaceCopy,
  collection: OwnedCollectionName,
  deleted: Owned,
): Promise<void> {
  return queueWrite(copy, 'Restore', {
    collection,
    documentId: deleted.id,
    base: null,
    changes: writableFields(collection, deleted),
  });
}

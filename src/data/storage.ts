import * as v from 'valibot';
import type { KeyValueStorage } from '../device/storage';

/** Raise this only together with a migration of the outbox and drafts. */
const FORMAT = 'v1';

export const deviceKey = (name: string) => `${FORMAT}/device/${name}`;
export const userPrefix = (userId: string) => `${FORMAT}/user/${userId}/`;
export const outboxPrefix = (userId: string) => `${userPrefix(userId)}outbox/`;
export const valuesPrefix = (userId: string) => `${userPrefix(userId)}value/`;
export const copiesPrefix = (userId: string) => `${userPrefix(userId)}copy/`;
export const copyPrefix = (userId: string, workspaceId: string) =>
  `${copiesPrefix(userId)}${workspaceId}/`;

async function keysUnder(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readUnder(storage: KeyValueStorage, prefix: string) {
  return storage.multiGet(await keysUnder(storage, prefix));
}

export async function removeUnder(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await keysUnder(storage, prefix);
  // Android refuses an empty list.
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}

/** Undefined if nothing is stored or it is damaged. */
export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema),
    text,
  );
  return result.success ? result.output : undefined;
}

/** For what exists only on this phone. When storage is full, copies make room: they can be fetched again. */
export async function storeIrreplaceable(
  storage: KeyValueStorage,
  userId: string,
  key: string,
  value: string,
): Promise<void> {
  try {
    await storage.setItem(key, value);
  } catch {
    await removeUnder(storage, copiesPrefix(userId));
    await storage.setItem(key, value);
  }
}

export const STORAGE_FULL =
  'This phone’s storage is full. Free some space so that your work can be saved.';
export const STORAGE_DAMAGED =
  'Saved data on this phone was damaged, so it is being loaded again.';

export const OUTBOX_DAMAGED =
  'A change that was waiting on this phone was damaged and cannot be sent. Check your latest replies and edits.';

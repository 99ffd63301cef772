import { createHash } from 'node:crypto';
import type { App } from 'firebase-admin/app';
import {
  FieldValue,
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { TOMBSTONE_LIFE_MS } from '../../../src/domain/limits';
import type { CollectionName } from '../../../src/domain/records/collections';
import type { Server } from '../server';

const DELETE_PAGE = 500;
/** gRPC's NOT_FOUND, ALREADY_EXISTS and FAILED_PRECONDITION. */
const LOST_RACE_CODES: unknown[] = [5, 6, 9];

export function openFirestore(app: App) {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return db;
}

export function workspaceRef({ db }: Server, workspaceId: string) {
  return db.collection('workspaces').doc(workspaceId);
}

export function collectionRef(
  server: Server,
  workspaceId: string,
  name: CollectionName,
) {
  return workspaceRef(server, workspaceId).collection(name);
}

/** Phones listen on `updatedAt`, so every write under a workspace must set it. */
export function stamped<Fields extends object>(fields: Fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Tells phones of a deletion. A TTL policy removes it later. */
export function tombstone({ clock }: Server) {
  return stamped({
    deleted: true,
    expireAt: Timestamp.fromMillis(clock.now() + TOMBSTONE_LIFE_MS),
  });
}

/** A record as the server writes it: the id is in its path, and Firestore sets the time. */
export type Written<Record> = Omit<Record, 'id' | 'updatedAt'>;

/** Undefined for a missing document or a tombstone. */
export function recordOf<Record>(
  snapshot: DocumentSnapshot | undefined,
): Record | undefined {
  const data = snapshot?.data();
  return snapshot && data && !data.deleted
    ? ({
        ...data,
        id: snapshot.id,
        updatedAt: data.updatedAt?.toMillis(),
      } as Record)
    : undefined;
}

export function recordsOf<Record>(snapshots: DocumentSnapshot[]): Record[] {
  return snapshots.flatMap(snapshot => recordOf<Record>(snapshot) ?? []);
}

export function requireRecord<Record>(
  snapshot: DocumentSnapshot | undefined,
  noun: string,
): Record {
  const record = recordOf<Record>(snapshot);
  if (!record) {
    throw new AppError('notFound', `That ${noun} no longer exists.`);
  }
  return record;
}

type Reader = {
  getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]>;
};

/** `getAll` refuses an empty list. */
export async function readAll(
  reader: Reader,
  refs: DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return refs.length > 0 ? reader.getAll(...refs) : [];
}

/** Platform ids hold slashes and can be long, so documents are named by their hash. */
export function hashId(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 28);
}

export async function idsOf(query: Query): Promise<string[]> {
  return (await query.select().get()).docs.map(({ id }) => id);
}

export async function deleteAll(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(DELETE_PAGE).get();
    if (docs.length === 0) {
      return;
    }
    const batch = query.firestore.batch();
    docs.forEach(doc => batch.delete(doc.ref));
    await batch.commit();
  }
}

/** Swallows only the failure of a write whose document someone else changed first. */
export function ignoreLostRace(error: unknown): undefined {
  if (
    !(
      error instanceof Error &&
      'code' in error &&
      LOST_RACE_CODES.includes(error.code) &&
      // A missing index is a FAILED_PRECONDITION too.
      !/requires .*index/.test(error.message)
    )
  ) {
    throw error;
  }
}

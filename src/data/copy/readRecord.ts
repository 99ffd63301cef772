import type { DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';

/** Undefined for a tombstone, or for a document that this build cannot read. */
export function readRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): v.InferOutput<Schema> | undefined {
  const data = snapshot.data();
  if (!data || data.deleted) {
    return undefined;
  }
  const result = v.safeParse(schema, {
    ...data,
    id: snapshot.id,
    updatedAt: data.updatedAt?.toMillis(),
  });
  return result.success ? result.output : undefined;
}

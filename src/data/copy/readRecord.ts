import type { DocumentSnapshot } from 'firebase/firestore/lite';
import * as v from 'valibot';

/** A document from a listener or from a page. */
export type Fetched = Pick<DocumentSnapshot, 'id' | 'data' | 'get'>;

/** Undefined for a tombstone, or for a document that this build cannot read. */
export function readRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshot: Fetched,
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

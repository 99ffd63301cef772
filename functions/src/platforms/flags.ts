import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { platformOf, PLATFORMS } from '../../../src/domain/platforms';
import {
  PlatformDefSchema,
  type PlatformDef,
} from '../../../src/domain/records/platform';
import type { Server } from '../server';

/** The fields of a platform's definition that an operator has replaced. */
export const FlagsSchema = v.partial(
  v.strictObject(v.omit(PlatformDefSchema, ['key']).entries),
);
type Flags = v.InferOutput<typeof FlagsSchema>;

function flagsRef({ db }: Pick<Server, 'db'>) {
  return db.collection('flags').doc('platforms');
}

/** The built-in platforms with their flags applied, then any that exist only as flags. */
export async function readFlaggedPlatforms(
  server: Pick<Server, 'db'>,
): Promise<PlatformDef[]> {
  const stored = (await flagsRef(server).get()).data() ?? {};
  const keys = new Set([
    ...PLATFORMS.map(({ key }) => key),
    ...Object.keys(stored),
  ]);
  // One entry spoilt by hand must not take the other platforms down.
  return [...keys].map(key => ({
    ...platformOf(key),
    ...v.parse(v.fallback(FlagsSchema, {}), stored[key]),
  }));
}

/** Replaces the given fields and keeps the others. Null goes back to the built-in definition. */
export async function setFlags(
  server: Pick<Server, 'db'>,
  platformKey: string,
  flags: Flags | null,
): Promise<void> {
  await flagsRef(server).set(
    { [platformKey]: flags ?? FieldValue.delete() },
    flags
      ? {
          mergeFields: Object.keys(flags).map(
            field => `${platformKey}.${field}`,
          ),
        }
      : { merge: true },
  );
}

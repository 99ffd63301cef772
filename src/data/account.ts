import isEqual from 'fast-deep-equal';
import { collection, doc, onSnapshot, query, where } from 'firebase/firestore';
import * as v from 'valibot';
import { UserSchema, WorkspaceSchema } from '../domain/records/account';
import { phoneTimeZone } from '../utils/formatTime';
import { keepTrying } from '../utils/waiting';
import { readRecord } from './copy/readRecord';
import { localValue, type LocalValue, type LocalValues } from './LocalValues';
import type { Runtime } from './runtime';
import type { SignedInUser } from './session/Session';
import { whileOnline } from './whileOnline';

/** Both are null until the server has been heard from once. */
export const PROFILE = localValue('profile', v.nullable(UserSchema), null);
export const WORKSPACES = localValue(
  'workspaces',
  v.nullable(v.array(WorkspaceSchema)),
  null,
);

/** Chosen on this phone. Until then, the profile's choice stands. */
export const ACTIVE_WORKSPACE = localValue(
  'activeWorkspace',
  v.nullable(v.string()),
  null,
);

const WITH_METADATA = { includeMetadataChanges: true };

/** Keeps the stored profile and list of workspaces current, and has the server create them for a new user. */
export function followAccount(
  { db, api, online }: Runtime,
  user: SignedInUser,
  local: LocalValues,
): () => void {
  function keep<Value>(declared: LocalValue<Value>, value: Value) {
    if (!isEqual(value, local.get(declared))) {
      void local.set(declared, value);
    }
  }

  return whileOnline(online, ({ isCurrent, restart }) => [
    onSnapshot(
      doc(db, 'users', user.id),
      WITH_METADATA,
      snapshot => {
        if (snapshot.metadata.fromCache) {
          return;
        }
        if (snapshot.exists()) {
          keep(PROFILE, readRecord(UserSchema, snapshot) ?? null);
        } else if (!local.get(PROFILE)) {
          void keepTrying(
            () =>
              api('account.setUp', {
                timeZone: phoneTimeZone(),
                name: user.name?.trim().slice(0, 80) || undefined,
              }),
            isCurrent,
          );
        }
      },
      restart,
    ),
    onSnapshot(
      query(
        collection(db, 'workspaces'),
        where('memberIds', 'array-contains', user.id),
      ),
      WITH_METADATA,
      ({ docs, metadata }) => {
        if (!metadata.fromCache) {
          keep(
            WORKSPACES,
            docs
              .flatMap(found => readRecord(WorkspaceSchema, found) ?? [])
              .sort((a, b) => a.createdAt - b.createdAt),
          );
        }
      },
      restart,
    ),
  ]);
}

import isEqual from 'fast-deep-equal';
import { collection, doc, onSnapshot, query, where } from 'firebase/firestore';
import * as v from 'valibot';
import {
  UserSchema,
  WorkspaceSchema,
  type Workspace,
} from '../domain/records/account';
import { SECOND_MS } from '../domain/time';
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
const LISTENER_PATIENCE_MS = 4 * SECOND_MS;

export function storedWorkspace(
  local: LocalValues,
  workspaceId: string,
): Workspace | undefined {
  return local.get(WORKSPACES)?.find(({ id }) => id === workspaceId);
}

/** The workspace once it is known and `isReady`. After a few seconds, whatever is stored. */
export function workspaceOnce(
  local: LocalValues,
  workspaceId: string,
  isReady: (workspace: Workspace) => boolean = () => true,
): Promise<Workspace | undefined> {
  return new Promise(resolve => {
    const timer = setTimeout(settle, LISTENER_PATIENCE_MS);
    const unsubscribe = local.watch(WORKSPACES).subscribe(check);
    function settle() {
      clearTimeout(timer);
      unsubscribe();
      resolve(storedWorkspace(local, workspaceId));
    }
    function check() {
      const workspace = storedWorkspace(local, workspaceId);
      if (workspace && isReady(workspace)) {
        settle();
      }
    }
    check();
  });
}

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

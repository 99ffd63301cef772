import isEqual from 'fast-deep-equal';
import { collection, doc, onSnapshot, query, where } from 'firebase/firestore';
import * as v from 'valibot';
import {
  UserSchema,
  WorkspaceSchema,
  type User,
  type Workspace,
} from '../domain/records/account';
import { SECOND_MS } from '../domain/time';
import { phoneTimeZone } from '../utils/formatTime';
import { knownTimeZone } from '../utils/knownTimeZone';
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

/** Stored apart from `WORKSPACES`, because Android cannot read back a value past 2 MB. */
export const logoOf = (workspaceId: string) =>
  localValue(`${workspaceId}/logo`, v.nullable(v.string()), null);

type AccountEvents = {
  /** The server has listed the user's workspaces. These were stored before it did. */
  onListed(formerIds: string[]): void;
  onDeleted(): void;
};

const WITH_METADATA = { includeMetadataChanges: true };
const LISTENER_PATIENCE_MS = 4 * SECOND_MS;

export function storedWorkspace(
  local: LocalValues,
  workspaceId: string,
): Workspace | undefined {
  return local.get(WORKSPACES)?.find(({ id }) => id === workspaceId);
}

/** The chosen workspace, or the user's own if that one has gone. */
export function activeWorkspace(
  local: LocalValues,
  userId: string,
): Workspace | undefined {
  const chosenId =
    local.get(ACTIVE_WORKSPACE) ?? local.get(PROFILE)?.activeWorkspaceId;
  return (
    storedWorkspace(local, chosenId ?? userId) ?? storedWorkspace(local, userId)
  );
}

/** Shows a change that waits in the outbox, until the server's version replaces it. */
export function changeStoredWorkspace(
  local: LocalValues,
  workspaceId: string,
  changesTo: (workspace: Workspace) => Partial<Workspace>,
): Promise<void> {
  return local.set(
    WORKSPACES,
    local
      .get(WORKSPACES)
      ?.map(workspace =>
        workspace.id === workspaceId
          ? { ...workspace, ...changesTo(workspace) }
          : workspace,
      ) ?? null,
  );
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
  { onListed, onDeleted }: AccountEvents,
): () => void {
  function keep<Value>(declared: LocalValue<Value>, value: Value) {
    if (!isEqual(value, local.get(declared))) {
      void local.set(declared, value);
    }
  }

  function keepProfile(profile: User | null) {
    // A switch on another phone must not take this one's screens away.
    const shownId = local.get(PROFILE)?.activeWorkspaceId;
    if (
      shownId &&
      shownId !== profile?.activeWorkspaceId &&
      !local.get(ACTIVE_WORKSPACE)
    ) {
      keep(ACTIVE_WORKSPACE, shownId);
    }
    keep(PROFILE, profile);
  }

  function keepWorkspaces(workspaces: Workspace[]) {
    const formerIds = local.get(WORKSPACES)?.map(({ id }) => id) ?? [];
    for (const { id, brandKit } of workspaces) {
      keep(logoOf(id), brandKit.logoUri ?? null);
      delete brandKit.logoUri;
    }
    keep(
      WORKSPACES,
      workspaces.map(workspace => ({
        ...workspace,
        timeZone: knownTimeZone(workspace.timeZone),
      })),
    );
    onListed(formerIds);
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
          keepProfile(readRecord(UserSchema, snapshot) ?? null);
        } else if (local.get(PROFILE)) {
          onDeleted();
        } else {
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
          keepWorkspaces(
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

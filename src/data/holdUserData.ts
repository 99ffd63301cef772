import type { Runtime } from './runtime';
import type { SignedInUser } from './session/Session';
import { UserData } from './UserData';

type Shared = { data: UserData; opened: Promise<UserData>; holders: number };

const sharedIn = new WeakMap<Runtime, Shared>();

function share(runtime: Runtime, user: SignedInUser): Shared {
  const existing = sharedIn.get(runtime);
  if (existing?.data.userId === user.id && !existing.data.isClosed) {
    return existing;
  }
  const data = new UserData(runtime, user.id);
  const shared = { data, opened: data.open(user).then(() => data), holders: 0 };
  sharedIn.set(runtime, shared);
  return shared;
}

/** Screens and the background task use one outbox, or one could send what the other has cancelled. */
export function holdUserData(runtime: Runtime, user: SignedInUser) {
  const shared = share(runtime, user);
  shared.holders++;
  return {
    opened: shared.opened,
    async release(): Promise<void> {
      if (--shared.holders === 0) {
        await shared.data.close();
      }
    },
  };
}

/** Closes it whoever holds it. Once this resolves, its copy writes nothing more. */
export async function closeUserData(runtime: Runtime): Promise<void> {
  await sharedIn.get(runtime)?.data.close();
}

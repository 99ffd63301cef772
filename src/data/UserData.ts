import { Store } from '../utils/store';
import { followAccount } from './account';
import { WorkspaceCopy } from './copy/WorkspaceCopy';
import { LocalValues } from './LocalValues';
import { Outbox } from './outbox/Outbox';
import { perform } from './outbox/perform';
import type { Runtime } from './runtime';
import type { SignedInUser } from './session/Session';
import { removeUnder, userPrefix } from './storage';

/** Everything that one signed-in user has on this phone. */
export class UserData {
  /** A sentence about full or damaged storage, until it is dismissed. */
  readonly storageProblem = new Store<string | null>(null);
  readonly local: LocalValues;
  readonly outbox: Outbox;
  /** The open workspace. */
  copy?: WorkspaceCopy;
  isClosed = false;
  private stopFollowing?: () => void;

  constructor(readonly runtime: Runtime, readonly userId: string) {
    const { storage } = runtime.device;
    this.local = new LocalValues(storage, userId, this.storageProblem.set);
    this.outbox = new Outbox({
      storage,
      userId,
      online: runtime.online,
      onProblem: this.storageProblem.set,
      perform: action => perform(runtime, userId, action),
    });
  }

  async open(user: SignedInUser): Promise<void> {
    await Promise.all([this.local.load(), this.outbox.load()]);
    if (!this.isClosed) {
      this.stopFollowing = followAccount(this.runtime, user, this.local);
    }
  }

  /** Only one workspace is open, and listened to, at a time. */
  openWorkspace(workspaceId: string): WorkspaceCopy {
    if (this.copy?.workspaceId !== workspaceId) {
      void this.copy?.close();
      this.copy = new WorkspaceCopy(this, workspaceId);
    }
    return this.copy;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stopFollowing?.();
    this.outbox.stop();
    await this.copy?.close();
  }

  /** The only thing that clears the outbox. */
  async signOutAndErase(): Promise<void> {
    await this.close();
    await this.runtime.session.signOut();
    await removeUnder(this.runtime.device.storage, userPrefix(this.userId));
  }
}

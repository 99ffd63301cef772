import { Store } from '../utils/store';
import { ACTIVE_WORKSPACE, followAccount, PROFILE } from './account';
import { WorkspaceCopy } from './copy/WorkspaceCopy';
import { LocalValues } from './LocalValues';
import { call } from './outbox/action';
import { Outbox } from './outbox/Outbox';
import { perform } from './outbox/perform';
import type { Runtime } from './runtime';
import type { SignedInUser } from './session/Session';
import { removeUnder, userPrefix } from './storage';
import { forgetLostWorkspaces } from './workspaces/forget';

/** Everything that one signed-in user has on this phone. */
export class UserData {
  /** A sentence about full or damaged storage, until it is dismissed. */
  readonly storageProblem = new Store<string | null>(null);
  readonly local: LocalValues;
  readonly outbox: Outbox;
  /** The open workspace. */
  copy?: WorkspaceCopy;
  isClosed = false;
  private closers: (() => void)[] = [];
  private copiesClosed: Promise<unknown> = Promise.resolve();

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
      this.closers = [
        followAccount(this.runtime, user, this.local, {
          onListed: formerIds =>
            forgetLostWorkspaces(this, formerIds).catch(console.error),
          onDeleted: () => this.signOutAndErase().catch(console.error),
        }),
        this.local.watch(ACTIVE_WORKSPACE).subscribe(() => this.shareChoice()),
      ];
    }
  }

  /** Keeps the profile in step with this phone's choice. Nothing is lost if that fails. */
  private shareChoice(): void {
    const workspaceId = this.local.get(ACTIVE_WORKSPACE);
    const recordKey = 'activeWorkspace';
    const isShared =
      workspaceId === this.local.get(PROFILE)?.activeWorkspaceId &&
      !this.outbox.actions.get().some(action => action.recordKey === recordKey);
    if (workspaceId && !isShared) {
      this.outbox
        .add({
          workspaceId,
          recordKey,
          operation: call('workspaces.choose', { workspaceId }),
          effects: [],
        })
        .catch(() => {});
    }
  }

  /** Only one workspace is open, and listened to, at a time. */
  openWorkspace(workspaceId: string): WorkspaceCopy {
    if (this.copy?.workspaceId !== workspaceId) {
      void this.closeWorkspace();
      this.copy = new WorkspaceCopy(this, workspaceId);
    }
    return this.copy;
  }

  /** Closes the copy of this workspace if it is open. Once it resolves, no closed copy writes to storage. */
  closeWorkspace(workspaceId = this.copy?.workspaceId): Promise<unknown> {
    if (this.copy && this.copy.workspaceId === workspaceId) {
      this.copiesClosed = Promise.all([this.copiesClosed, this.copy.close()]);
      this.copy = undefined;
    }
    return this.copiesClosed;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.closers.splice(0).forEach(close => close());
    this.outbox.stop();
    await this.copy?.close();
  }

  async signOutAndErase(): Promise<void> {
    await this.close();
    await this.runtime.session.signOut();
    await removeUnder(this.runtime.device.storage, userPrefix(this.userId));
  }
}

import type { KeyValueStorage } from '../../device/storage';
import { AppError, problemOf } from '../../domain/errors';
import { newId } from '../../utils/newId';
import { Store, type Readable } from '../../utils/store';
import {
  OUTBOX_DAMAGED,
  outboxPrefix,
  parseStored,
  readUnder,
  STORAGE_FULL,
  storeIrreplaceable,
} from '../storage';
import { ActionSchema, type Action, type NewAction } from './action';
import { lapsedConfirmation, verdictOn } from './retryPolicy';

const MAX_IN_FLIGHT = 3;

/** Set when an action did not go as shown: a write met another phone's edit. */
export type Diverted = { copyId?: string };

type Parts = {
  storage: KeyValueStorage;
  userId: string;
  online: Readable<boolean>;
  onProblem(message: string): void;
  perform(action: Action): Promise<Diverted | undefined>;
};

/** Called as an action first leaves. What it returns is called when that try, or a later one, succeeds. */
type FirstTryListener = (action: Action) => () => void;

/** What the user has done and the server does not have yet, in all of their workspaces. */
export class Outbox {
  /** Oldest first. */
  readonly actions = new Store<readonly Action[]>([]);
  private readonly inFlight = new Map<string, Action>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly firstTryListeners = new Set<FirstTryListener>();
  private readonly onSuccess = new Map<string, (() => void)[]>();
  private readonly unwatchNetwork: () => void;
  private lastOrder = 0;
  private networkChanges = 0;
  private isStopped = false;

  constructor(private readonly parts: Parts) {
    this.unwatchNetwork = parts.online.subscribe(() => {
      this.networkChanges++;
      this.endRests();
      this.drain();
    });
  }

  async load(): Promise<void> {
    const stored = await readUnder(
      this.parts.storage,
      outboxPrefix(this.parts.userId),
    );
    const actions: Action[] = [];
    for (const [key, text] of stored) {
      const action = parseStored(ActionSchema, text);
      if (action) {
        actions.push(action);
      } else {
        this.parts.onProblem(OUTBOX_DAMAGED);
        await this.parts.storage.removeItem(key);
      }
    }
    actions.sort((a, b) => a.order - b.order);
    this.lastOrder = actions.at(-1)?.order ?? 0;
    this.actions.set(actions);
    this.drain();
  }

  stop(): void {
    this.isStopped = true;
    this.unwatchNetwork();
    this.endRests();
  }

  find(id: string): Action | undefined {
    return this.actions.get().find(action => action.id === id);
  }

  /** Resolves once all are safely stored, and keeps none otherwise. Adding the same id again does nothing. */
  async add(...wanted: NewAction[]): Promise<void> {
    const isNew = ({ id }: Action) => !this.find(id);
    const added = wanted
      .map(({ id = newId(), ...fields }) => ({
        ...fields,
        id,
        order: ++this.lastOrder,
        confirmedAt: Date.now(),
        failures: 0,
        hasLeft: false,
      }))
      .filter(isNew);
    const refusal = (
      await Promise.allSettled(added.map(action => this.write(action)))
    ).find(outcome => outcome.status === 'rejected');
    if (refusal) {
      await Promise.all(added.filter(isNew).map(({ id }) => this.erase(id)));
      throw refusal.reason;
    }
    this.actions.set(
      [...this.actions.get(), ...added.filter(isNew)].sort(
        (a, b) => a.order - b.order,
      ),
    );
    this.drain();
  }

  async retry(id: string): Promise<void> {
    await this.update(id, { problem: undefined, failures: 0 });
    this.drain();
  }

  async remove(id: string): Promise<void> {
    this.onSuccess.delete(id);
    this.actions.set(this.actions.get().filter(action => action.id !== id));
    await this.erase(id);
    this.drain();
  }

  onFirstTry(listener: FirstTryListener): () => void {
    this.firstTryListeners.add(listener);
    return () => this.firstTryListeners.delete(listener);
  }

  private erase(id: string): Promise<void> {
    return this.parts.storage.removeItem(outboxPrefix(this.parts.userId) + id);
  }

  private write(action: Action): Promise<void> {
    const { storage, userId } = this.parts;
    return storeIrreplaceable(
      storage,
      userId,
      outboxPrefix(userId) + action.id,
      JSON.stringify(action),
    ).catch(() => Promise.reject(new AppError('unavailable', STORAGE_FULL)));
  }

  private async update(id: string, changes: Partial<Action>): Promise<void> {
    const current = this.find(id);
    if (current && !this.isStopped) {
      const next = { ...current, ...changes };
      this.actions.set(
        this.actions.get().map(action => (action === current ? next : action)),
      );
      await this.write(next);
    }
  }

  private endRests(): void {
    this.resting.forEach(timer => clearTimeout(timer));
    this.resting.clear();
  }

  /** Starts the oldest waiting action of each record. */
  private drain(): void {
    if (this.isStopped || !this.parts.online.get()) {
      return;
    }
    const busyRecords = new Set(
      [...this.inFlight.values()].map(action => action.recordKey),
    );
    for (const action of this.actions.get().filter(({ problem }) => !problem)) {
      if (
        !busyRecords.has(action.recordKey) &&
        !this.resting.has(action.id) &&
        this.inFlight.size < MAX_IN_FLIGHT
      ) {
        this.inFlight.set(action.id, action);
        // An action whose new state could not be stored is replayed after a restart, which is harmless.
        void this.attempt(action)
          .catch(() => {})
          .then(() => {
            this.inFlight.delete(action.id);
            this.drain();
          });
      }
      busyRecords.add(action.recordKey);
    }
  }

  private async attempt(action: Action): Promise<void> {
    const lapsed = lapsedConfirmation(action, Date.now());
    if (lapsed) {
      return this.update(action.id, { problem: lapsed });
    }
    const { networkChanges } = this;
    if (!action.hasLeft) {
      this.onSuccess.set(
        action.id,
        [...this.firstTryListeners].map(listener => listener(action)),
      );
    }
    try {
      await this.update(action.id, { hasLeft: true });
      const diverted = await this.parts.perform(action);
      if (diverted?.copyId) {
        await this.redirectWrites(action, diverted.copyId);
      }
      if (!diverted) {
        this.onSuccess.get(action.id)?.forEach(succeeded => succeeded());
      }
    } catch (error) {
      const { waitMs, ...changes } = verdictOn(
        action,
        problemOf(error),
        this.networkChanges !== networkChanges,
      );
      if (changes.problem && !action.label) {
        return this.remove(action.id);
      }
      if (waitMs && !this.isStopped) {
        this.resting.set(
          action.id,
          setTimeout(
            () => this.resting.delete(action.id) && this.drain(),
            waitMs,
          ),
        );
      }
      return this.update(action.id, changes);
    }
    await this.remove(action.id);
  }

  /** Later edits of a conflicted document belong to its copy. */
  private async redirectWrites(
    conflicted: Action,
    documentId: string,
  ): Promise<void> {
    for (const { id, recordKey, operation } of this.actions.get()) {
      if (
        id !== conflicted.id &&
        recordKey === conflicted.recordKey &&
        operation.kind === 'write'
      ) {
        await this.update(id, {
          operation: { ...operation, documentId },
          effects: [],
          effectsIfFailed: [],
        });
      }
    }
  }
}

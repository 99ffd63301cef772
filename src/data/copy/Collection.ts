import isEqual from 'fast-deep-equal';
import { Store } from '../../utils/store';
import { applyEffect, type Effect } from '../outbox/action';

export type Dated = { id: string; createdAt: number; updatedAt: number };
export type Change<Record> = { before?: Record; after?: Record };

/** `partial` has the newest records and is still filling in behind them. */
export type LoadState = 'loading' | 'partial' | 'ready';

/** Past this many changes, sorting again beats moving each record. */
const RESORT_FROM = 64;

export function newestFirst(a: Dated, b: Dated): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** Where `record` is, or belongs, in a newest-first list. */
function placeOf(list: readonly Dated[], record: Dated): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (newestFirst(list[middle] as Dated, record) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** One collection as screens see it: what the server last said, with the outbox on top. */
export class Collection<Record extends Dated> {
  readonly loadState = new Store<LoadState>('loading');
  readonly confirmed = new Map<string, Record>();
  private overlaid = new Set<Effect>();
  private effects = new Map<string, Effect[]>();
  private readonly shown = new Map<string, Record>();
  private sorted: readonly Record[] = [];
  private readonly listeners = new Set<(changes: Change<Record>[]) => void>();

  constructor(private readonly hidesUpdateTime = false) {}

  /** A record keeps its identity until it changes. */
  get = (id: string): Record | undefined => this.shown.get(id);

  /** Newest first. The array is replaced on every change. */
  list = (): readonly Record[] => this.sorted;

  subscribe = (listener: (changes: Change<Record>[]) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  confirm(
    records: readonly Record[],
    removedIds: readonly string[] = [],
  ): void {
    records.forEach(record => this.confirmed.set(record.id, record));
    removedIds.forEach(id => this.confirmed.delete(id));
    this.redraw([...records.map(record => record.id), ...removedIds]);
  }

  overlay(effects: Effect[]): void {
    const previous = this.overlaid;
    this.overlaid = new Set(effects);
    const changed = [...previous, ...effects].filter(
      effect => previous.has(effect) !== this.overlaid.has(effect),
    );
    if (changed.length === 0) {
      return;
    }
    this.effects = new Map();
    for (const effect of effects) {
      effect.ids.forEach(id =>
        this.effects.set(id, [...(this.effects.get(id) ?? []), effect]),
      );
    }
    this.redraw(changed.flatMap(effect => effect.ids));
  }

  private redraw(ids: string[]): void {
    const changes: Change<Record>[] = [];
    for (const id of ids) {
      const before = this.shown.get(id);
      const after = (this.effects.get(id) ?? []).reduce(
        applyEffect<Record>,
        this.confirmed.get(id),
      );
      if (!this.looksSame(before, after)) {
        changes.push({ before, after });
        if (after) {
          this.shown.set(id, after);
        } else {
          this.shown.delete(id);
        }
      }
    }
    if (changes.length > 0) {
      this.sorted =
        changes.length < RESORT_FROM
          ? this.moved(changes)
          : [...this.shown.values()].sort(newestFirst);
      [...this.listeners].forEach(listener => listener(changes));
    }
  }

  private looksSame(before?: Record, after?: Record): boolean {
    return isEqual(
      this.hidesUpdateTime && before && after
        ? { ...before, updatedAt: after.updatedAt }
        : before,
      after,
    );
  }

  private moved(changes: Change<Record>[]): Record[] {
    const list = this.sorted.slice();
    for (const { before, after } of changes) {
      if (before) {
        list.splice(placeOf(list, before), 1);
      }
      if (after) {
        list.splice(placeOf(list, after), 0, after);
      }
    }
    return list;
  }
}

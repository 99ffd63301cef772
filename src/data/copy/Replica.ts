import isEqual from 'fast-deep-equal';
import type * as v from 'valibot';
import type { KeyValueStorage } from '../../device/storage';
import { TOMBSTONE_LIFE_MS } from '../../domain/limits';
import {
  traitsOf,
  type CollectionName,
} from '../../domain/records/collections';
import { DAY_MS } from '../../domain/time';
import { removeUnder } from '../storage';
import { Collection, type Dated } from './Collection';
import { Shelf } from './Shelf';

/** One collection's copy: its records, their place in storage, and how current they are. */
export class Replica {
  readonly collection: Collection<Dated>;
  readonly schema: v.GenericSchema<unknown, Dated>;
  /** Every change up to this server time is held. Zero until the first full load. */
  watermark = 0;
  private readonly shelf: Shelf<Dated>;
  private readonly tombstones = new Map<string, object>();
  private isSaved = true;

  constructor(
    readonly name: CollectionName,
    private readonly storage: KeyValueStorage,
    prefix: string,
  ) {
    const { schema, keep, hidesUpdateTime } = traitsOf(name);
    this.collection = new Collection(hidesUpdateTime);
    this.schema = schema as v.GenericSchema<unknown, Dated>;
    this.shelf = new Shelf(storage, `${prefix}${name}/`, this.schema, keep);
  }

  /** False if storage was damaged, in which case the server's copy is loaded afresh. */
  async load(): Promise<boolean> {
    const { collection, shelf } = this;
    try {
      const index = await shelf.readIndex();
      if (index) {
        collection.confirm(index.newest);
        collection.loadState.set(
          index.newest.length > 0 ? 'partial' : 'loading',
        );
        collection.confirm(await shelf.readRecords(index.chunkCount));
        collection.loadState.set('ready');
        // Tombstones of that age are gone, so deletions can be learnt only by loading everything.
        this.watermark =
          Date.now() - index.watermark < TOMBSTONE_LIFE_MS - DAY_MS
            ? index.watermark
            : 0;
      }
      return true;
    } catch {
      await this.forgetStorage();
      return false;
    }
  }

  /** Takes records from the server, unless they or newer versions are held already. */
  receive(records: readonly Dated[], removedIds: readonly string[] = []): void {
    const { confirmed } = this.collection;
    const fresh = records.filter(record => {
      const held = confirmed.get(record.id);
      return (
        record.updatedAt >= (held?.updatedAt ?? 0) && !isEqual(record, held)
      );
    });
    removedIds.forEach(id => this.tombstones.set(id, {}));
    const removed = removedIds.filter(id => confirmed.has(id));
    if (fresh.length + removed.length > 0) {
      this.shelf.markChanged([...fresh.map(record => record.id), ...removed]);
      this.isSaved = false;
      this.collection.confirm(fresh, removed);
    }
  }

  /** Its identity changes whenever the server changes or deletes the record, held or not. */
  versionOf = (id: string): object | undefined =>
    this.collection.confirmed.get(id) ?? this.tombstones.get(id);

  advanceTo(watermark: number): void {
    if (watermark > this.watermark) {
      this.watermark = watermark;
      this.isSaved = false;
    }
  }

  takeWrites(): [string, string][] {
    if (this.isSaved || this.collection.loadState.get() !== 'ready') {
      return [];
    }
    this.isSaved = true;
    return this.shelf.takeWrites(this.collection, this.watermark);
  }

  /** Leaves nothing half-written behind. The next save writes it all. */
  async forgetStorage(): Promise<void> {
    this.shelf.startOver(this.collection.confirmed.keys());
    this.isSaved = false;
    await Promise.allSettled([removeUnder(this.storage, this.shelf.prefix)]);
  }
}

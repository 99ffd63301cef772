import * as v from 'valibot';
import type { KeyValueStorage } from '../device/storage';
import { Store, type Readable } from '../utils/store';
import {
  parseStored,
  readUnder,
  STORAGE_FULL,
  storeIrreplaceable,
  valuesPrefix,
} from './storage';

export type LocalValue<Value> = {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  initial: Value;
};

/** Declares something kept only on this phone. Start the key with the workspace's id if it belongs to one. */
export function localValue<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
): LocalValue<Value> {
  return { key, schema, initial };
}

/** One user's drafts, filters and preferences. Every change is written at once, so killing the app loses none. */
export class LocalValues {
  private readonly texts = new Map<string, string | null>();
  private readonly stores = new Map<
    string,
    { store: Store<unknown>; initial: unknown }
  >();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly onProblem: (message: string) => void,
  ) {}

  async load(): Promise<void> {
    const prefix = valuesPrefix(this.userId);
    for (const [key, text] of await readUnder(this.storage, prefix)) {
      this.texts.set(key.slice(prefix.length), text);
    }
  }

  private storeOf<Value>({
    key,
    schema,
    initial,
  }: LocalValue<Value>): Store<Value> {
    const entry = this.stores.get(key) ?? {
      initial,
      store: new Store<unknown>(
        parseStored(schema, this.texts.get(key)) ?? initial,
      ),
    };
    this.stores.set(key, entry);
    return entry.store as Store<Value>;
  }

  watch<Value>(declared: LocalValue<Value>): Readable<Value> {
    return this.storeOf(declared);
  }

  get<Value>(declared: LocalValue<Value>): Value {
    return this.storeOf(declared).get();
  }

  /** Shows at once. Await it where something else may go only after this is safe. */
  async set<Value>(declared: LocalValue<Value>, value: Value): Promise<void> {
    this.storeOf(declared).set(value);
    const key = valuesPrefix(this.userId) + declared.key;
    const write =
      value === declared.initial
        ? this.storage.removeItem(key)
        : storeIrreplaceable(
            this.storage,
            this.userId,
            key,
            JSON.stringify(value),
          );
    await write.catch(() => this.onProblem(STORAGE_FULL));
  }

  async clearUnder(prefix: string): Promise<void> {
    const keys = [
      ...new Set([...this.texts.keys(), ...this.stores.keys()]),
    ].filter(key => key.startsWith(prefix));
    for (const key of keys) {
      const entry = this.stores.get(key);
      entry?.store.set(entry.initial);
      this.texts.delete(key);
    }
    await Promise.allSettled(
      keys.map(key => this.storage.removeItem(valuesPrefix(this.userId) + key)),
    );
  }
}

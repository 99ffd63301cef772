/** A value that can be watched. Its shape fits `useSyncExternalStore`. */
export type Readable<Value> = {
  get(): Value;
  subscribe(listener: () => void): () => void;
};

export class Store<Value> implements Readable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  set = (value: Value): void => {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener());
    }
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

import type { Server } from '../server';

/** Keeps what `load` gives in this instance for `lifeMs`. A failure is not kept. */
export function cached<Value>(
  lifeMs: number,
  load: (server: Server) => Promise<Value>,
) {
  const entries = new WeakMap<
    Server,
    { value: Promise<Value>; loadedAt: number }
  >();

  return (server: Server, maxAgeMs = lifeMs): Promise<Value> => {
    const now = server.clock.now();
    const entry = entries.get(server);
    if (entry && now - entry.loadedAt < maxAgeMs) {
      return entry.value;
    }
    const value = load(server);
    entries.set(server, { value, loadedAt: now });
    value.catch(() => entries.delete(server));
    return value;
  };
}

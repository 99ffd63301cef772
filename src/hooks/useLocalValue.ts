import { useStore } from '../context/RuntimeContext';
import { useUserData } from '../context/UserContext';
import type { LocalValue } from '../data/LocalValues';

/** Like `useState`, but shared between screens and kept across restarts. */
export function useLocalValue<Value>(
  declared: LocalValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { local } = useUserData();
  return [useStore(local.watch(declared)), value => local.set(declared, value)];
}

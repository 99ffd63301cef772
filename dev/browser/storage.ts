import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/device/storage';

/** localStorage is too small for a workspace. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: key => del(key),
  getAllKeys: () => keys<string>(),
  multiGet: async wanted =>
    (await getMany<string>(wanted)).map(
      (value, index) => [wanted[index] as string, value ?? null] as const,
    ),
  multiSet: pairs => setMany(pairs),
  multiRemove: unwanted => delMany(unwanted),
};

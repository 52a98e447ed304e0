import { clear, createStore, del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/core/services/key-value-storage';

/** Uses IndexedDB because clearing the app's key-value storage empties all of localStorage. */
export function createBrowserDevStorage(): KeyValueStorage {
  const store = createStore('dev-storage', 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    clear: () => clear(store),
  };
}

import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoService } from '@/core/services/photos';
import { crypto } from '@/platform/crypto';
import { pickImage } from '@/platform/image-picker';
import { encodePhoto } from '@/platform/photo-encoding';

/** Playwright's storage state serializes a typed array, but not a Blob. */
type StoredPhoto = Uint8Array<ArrayBuffer>;

/** Picks and resizes with the phone's libraries, and keeps the photos in IndexedDB. */
export function createBrowserPhotos(): PhotoService {
  const store = createStore('photoFiles', 'bytes');

  return {
    async pickPhoto(source) {
      const result = await pickImage(source);
      if (result.status !== 'picked') {
        return result;
      }
      const fileName = `${crypto.createUuid()}.jpg`;
      const response = await fetch(await encodePhoto(result.uri));
      await set(fileName, new Uint8Array(await response.arrayBuffer()), store);
      return { status: 'saved', fileName };
    },

    recoverPendingPhoto: async () => null,

    async getPhotoUri(fileName) {
      const bytes = await get<StoredPhoto>(fileName, store);
      return bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null;
    },

    async listPhotos() {
      const storedEntries = await entries<string, StoredPhoto>(store);
      return storedEntries.map(([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length }));
    },

    readPhoto: async (fileName) => (await get<StoredPhoto>(fileName, store)) ?? null,
    writePhoto: (fileName, bytes) => set(fileName, bytes.slice(), store),
    deletePhoto: (fileName) => del(fileName, store),
    deleteAllPhotos: () => clear(store),
  };
}

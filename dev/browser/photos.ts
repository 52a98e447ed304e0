import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoService } from '@/core/services/photos';
import { crypto } from '@/platform/crypto';
import { pickImage } from '@/platform/image-picker';
import { encodePhoto } from '@/platform/photo-encoding';

/** Picks and resizes with the phone's libraries, and keeps the photos in IndexedDB. */
export function createBrowserPhotos(): PhotoService {
  const store = createStore('photos', 'blobs');

  return {
    async pickPhoto(source) {
      const result = await pickImage(source);
      if (result.status !== 'picked') {
        return result;
      }
      const fileName = `${crypto.createUuid()}.jpg`;
      const response = await fetch(await encodePhoto(result.uri));
      await set(fileName, await response.blob(), store);
      return { status: 'saved', fileName };
    },

    recoverPendingPhoto: async () => null,

    async getPhotoUri(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? URL.createObjectURL(blob) : null;
    },

    async listPhotos() {
      const storedEntries = await entries<string, Blob>(store);
      return storedEntries.map(([fileName, blob]) => ({ fileName, sizeBytes: blob.size }));
    },

    async readPhoto(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    writePhoto: (fileName, bytes) =>
      set(fileName, new Blob([bytes.slice()], { type: 'image/jpeg' }), store),
    deletePhoto: (fileName) => del(fileName, store),
    deleteAllPhotos: () => clear(store),
  };
}

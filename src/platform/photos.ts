import { File } from 'expo-file-system';

import { photoFileNameSchema } from '@/core/reports/report-schema';
import type { PhotoService } from '@/core/services/photos';

import { crypto } from './crypto';
import { deleteIfExists, ensureDirectory, getDirectory } from './directories';
import { getPendingImageUri, pickImage } from './image-picker';
import { encodePhoto } from './photo-encoding';

function getPhotoFile(fileName: string): File {
  // A restored backup supplies file names, which must not address another directory.
  return new File(getDirectory('photos'), photoFileNameSchema.parse(fileName));
}

// The picker's copies keep their EXIF metadata, which can include a GPS position.
function deleteCachedCopies(): void {
  deleteIfExists(getDirectory('imagePickerCache'));
  deleteIfExists(getDirectory('imageManipulatorCache'));
}

async function savePhoto(sourceUri: string): Promise<string> {
  try {
    const fileName = `${crypto.createUuid()}.jpg`;
    const encodedFile = new File(await encodePhoto(sourceUri));
    ensureDirectory('photos');
    await encodedFile.move(getPhotoFile(fileName));
    return fileName;
  } finally {
    deleteCachedCopies();
  }
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    const result = await pickImage(source);
    return result.status === 'picked'
      ? { status: 'saved', fileName: await savePhoto(result.uri) }
      : result;
  },

  async recoverPendingPhoto() {
    const uri = await getPendingImageUri();
    return uri === null ? null : savePhoto(uri);
  },

  async getPhotoUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },

  async listPhotos() {
    return ensureDirectory('photos')
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
  },

  async readPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.bytes() : null;
  },

  async writePhoto(fileName, bytes) {
    const file = getPhotoFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  async deletePhoto(fileName) {
    deleteIfExists(getPhotoFile(fileName));
  },

  async deleteAllPhotos() {
    // The directory itself stays, because it carries the iOS backup exclusion.
    ensureDirectory('photos').list().forEach(deleteIfExists);
    deleteCachedCopies();
  },
};

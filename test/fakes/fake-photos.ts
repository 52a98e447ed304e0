import { randomUUID } from 'node:crypto';

import type { PhotoPickResult, PhotoService } from '@/core/services/photos';

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export class FakePhotos implements PhotoService {
  readonly files = new Map<string, Uint8Array>();
  /** The outcome of the next `pickPhoto`. */
  pickStatus: PhotoPickResult['status'] = 'saved';
  /** What `recoverPendingPhoto` returns once. */
  pendingFileName: string | null = null;

  addPhoto(bytes: Uint8Array = EMPTY_JPEG) {
    const fileName = `${randomUUID()}.jpg`;
    this.files.set(fileName, bytes);
    return fileName;
  }

  async pickPhoto(): Promise<PhotoPickResult> {
    return this.pickStatus === 'saved'
      ? { status: 'saved', fileName: this.addPhoto() }
      : { status: this.pickStatus };
  }

  async recoverPendingPhoto() {
    const fileName = this.pendingFileName;
    this.pendingFileName = null;
    return fileName;
  }

  async getPhotoUri(fileName: string) {
    return this.files.has(fileName) ? `file:///photos/${fileName}` : null;
  }

  async listPhotos() {
    return [...this.files].map(([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length }));
  }

  async readPhoto(fileName: string) {
    return this.files.get(fileName) ?? null;
  }

  async writePhoto(fileName: string, bytes: Uint8Array) {
    this.files.set(fileName, bytes);
  }

  async deletePhoto(fileName: string) {
    this.files.delete(fileName);
  }

  async deleteAllPhotos() {
    this.files.clear();
  }
}

export const MAX_PHOTO_SIDE_PX = 1600;

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  { status: 'saved'; fileName: string } | { status: 'cancelled' } | { status: 'denied' };

export interface StoredPhoto {
  fileName: string;
  sizeBytes: number;
}

/** Report photos, addressed by file name (`<uuid>.jpg`) because iOS moves the app's container. */
export interface PhotoService {
  /** Saves the picked image as a JPEG without metadata, at most `MAX_PHOTO_SIDE_PX` per side. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Saves an image that was picked while Android destroyed the activity, and returns its file name. */
  recoverPendingPhoto(): Promise<string | null>;
  /** Returns a URI for display, or `null` when the file is missing. */
  getPhotoUri(fileName: string): Promise<string | null>;
  listPhotos(): Promise<StoredPhoto[]>;
  /** Returns `null` when the file is missing. */
  readPhoto(fileName: string): Promise<Uint8Array | null>;
  writePhoto(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes every photo and the picker's cached copies. */
  deleteAllPhotos(): Promise<void>;
}

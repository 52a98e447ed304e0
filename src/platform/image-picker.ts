import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoSource } from '@/core/services/photos';

type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images' };

function toPickResult({ assets }: ImagePickerResult): ImagePickResult {
  const uri = assets?.[0]?.uri;
  return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function captureImage(): Promise<ImagePickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    return { status: 'denied' };
  }
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 7 to 9, launchCameraAsync also requests the storage permission.
    if (isPermissionError(error)) {
      return { status: 'denied' };
    }
    throw error;
  }
}

/** Opens the camera, or the system's photo picker, which needs no permission. */
export async function pickImage(source: PhotoSource): Promise<ImagePickResult> {
  return source === 'camera'
    ? captureImage()
    : toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
}

/** Returns the URI of an image that was picked while Android destroyed the activity. */
export async function getPendingImageUri(): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (result === null || 'code' in result) {
    return null;
  }
  return result.assets?.[0]?.uri ?? null;
}

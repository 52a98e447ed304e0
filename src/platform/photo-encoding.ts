import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_SIDE_PX } from '@/core/services/photos';

const JPEG_QUALITY = 0.8;

/**
 * Re-encodes the image at `sourceUri` as a temporary JPEG and returns its URI. An image within
 * `MAX_PHOTO_SIDE_PX` keeps its size, and is re-encoded too because that removes its GPS position.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered image is measured because its size reflects the EXIF orientation.
  let image = await context.renderAsync();
  const longerSide = image.width >= image.height ? 'width' : 'height';
  if (image[longerSide] > MAX_PHOTO_SIDE_PX) {
    image.release();
    // Passing one side keeps the aspect ratio.
    image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // Without this, the bitmaps stay in memory until the next garbage collection.
  image.release();
  context.release();
  return uri;
}

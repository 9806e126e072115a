import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { calculatePhotoSize } from '@/domain/photos/photoSize';

const JPEG_QUALITY = 0.7;

/**
 * Both platforms encode the decoded pixels (`Bitmap.compress`, `UIImage.jpegData`), so the result
 * has no EXIF position. A small image is resized too, because that makes iOS draw a new bitmap.
 */
export async function encodeJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // Unlike the size that the picker reports, the rendered size has the EXIF rotation applied.
    original = await context.renderAsync();
    resized = await context.resize(calculatePhotoSize(original)).renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    // A decoded camera image takes about 50 MB until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}

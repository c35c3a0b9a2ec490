// Converts an image to JPEG on phones. The manipulator applies the EXIF orientation.

import { ImageManipulator } from 'expo-image-manipulator';

import { measureAssetBytes } from './assetSize';

/** Resolves to the { uri, sizeBytes } of a temporary JPEG copy of the image at `uri`. */
export async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: 'jpeg', compress: 0.8 });
    return { uri: jpeg.uri, sizeBytes: measureAssetBytes(jpeg) };
  } finally {
    image?.release();
    context.release();
  }
}

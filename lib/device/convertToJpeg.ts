import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface JpegOptions {
  /** The longer edge is reduced to this many pixels. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

/** Returns the URI of a temporary JPEG copy. Rejects when the platform cannot decode `uri`. */
export const convertToJpeg = async (
  uri: string,
  { maxEdge, quality }: JpegOptions,
): Promise<string> => {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdge) {
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });

  // The bitmaps of several photos would otherwise stay in memory until garbage collection.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result.uri;
};

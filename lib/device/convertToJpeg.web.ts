import type { JpegOptions } from './convertToJpeg';

export const convertToJpeg = async (
  uri: string,
  { maxEdge, quality }: JpegOptions,
): Promise<string> => {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, maxEdge / Math.max(image.naturalWidth, image.naturalHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
  canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', quality),
  );
  if (!blob) throw new Error(`Cannot encode a ${canvas.width} × ${canvas.height} canvas as JPEG`);
  return URL.createObjectURL(blob);
};

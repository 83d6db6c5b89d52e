import sharp from 'sharp';

const GAP = 16;

export interface Screenshot {
  filePath: string;
  width: number;
  height: number;
}

/** Writes one image that shows each array in `rows` as a row of screenshots. */
export const writeContactSheet = async (
  rows: Screenshot[][],
  outputPath: string,
): Promise<void> => {
  const layers = [];
  let width = 0;
  let top = GAP;
  for (const row of rows) {
    let left = GAP;
    for (const screenshot of row) {
      layers.push({ input: screenshot.filePath, left, top });
      left += screenshot.width + GAP;
    }
    width = Math.max(width, left);
    top += Math.max(...row.map((screenshot) => screenshot.height)) + GAP;
  }
  await sharp({ create: { width, height: top, channels: 3, background: 'grey' } })
    .composite(layers)
    .toFile(outputPath);
};

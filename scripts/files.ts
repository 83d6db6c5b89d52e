import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Lists the files under `directory`, at any depth, whose extension is in `extensions`. */
export const findFiles = async (directory: string, extensions: string[]): Promise<string[]> => {
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
};

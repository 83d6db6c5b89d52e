import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FileVariant } from '@hourkin/domain/api/media';

export interface MediaStore {
  writeFile: (key: string, content: Readable) => Promise<void>;
  readFile: (key: string) => Promise<Readable>;
  /** Succeeds when `key` does not exist. */
  deleteFile: (key: string) => Promise<void>;
}

export const getVariantKey = (storageKey: string, variant: FileVariant): string =>
  variant === 'full' ? storageKey : `${storageKey}.${variant}`;

export const createDiskMediaStore = (directory: string): MediaStore => ({
  writeFile: async (key, content) => {
    await mkdir(directory, { recursive: true });
    await pipeline(content, createWriteStream(path.join(directory, key), { flush: true }));
  },
  readFile: async (key) => (await open(path.join(directory, key))).createReadStream(),
  deleteFile: (key) => rm(path.join(directory, key), { force: true }),
});

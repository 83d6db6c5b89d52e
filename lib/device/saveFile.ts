import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SaveFileOptions {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Expo does not escape `[`, `]` and `^`, for which Android's URI parser throws. */
const RESERVED_PATH_CHARACTERS = /[/\\:*?"<>|%#[\]^]/g;

/** Opens the system share sheet, from which the file can be saved, printed or opened. */
export const saveFile = async ({ fileName, mimeType, bytes }: SaveFileOptions): Promise<void> => {
  const file = new File(Paths.cache, fileName.replace(RESERVED_PATH_CHARACTERS, '_'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};

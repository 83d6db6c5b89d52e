import type { SaveFileOptions } from './saveFile';

// Safari reads the object URL only after the user confirms the download.
const REVOKE_DELAY_MS = 60_000;

/** Starts a browser download. */
export const saveFile = ({ fileName, mimeType, bytes }: SaveFileOptions): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  return Promise.resolve();
};

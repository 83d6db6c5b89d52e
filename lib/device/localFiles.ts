import { getFileExtension } from '@hourkin/domain/media';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { LocalFile } from '@/lib/media/localFile';

declare global {
  interface FormData {
    /** React Native reads the part from `uri` when the form is sent with XMLHttpRequest. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export interface FileSample {
  bytes: number;
  header: Uint8Array;
}

// iOS moves the document directory when the app is updated, so no absolute URI is stored.
const getUserDirectory = (userId: string) => new Directory(Paths.document, 'attachments', userId);

const getStoredFile = ({ id, user_id, file_name }: LocalFile) =>
  new File(getUserDirectory(user_id), `${id}.${getFileExtension(file_name)}`);

/** Reads the size and the first `headerLength` bytes of a picked file. */
export const readFileSample = async (uri: string, headerLength: number): Promise<FileSample> => {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { bytes: file.size, header: handle.readBytes(Math.min(headerLength, file.size)) };
  } finally {
    handle.close();
  }
};

export const writeLocalFile = async (file: LocalFile, sourceUri: string): Promise<void> => {
  getUserDirectory(file.user_id).create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(getStoredFile(file));
};

/** Returns a URI for display, or null when the file no longer exists. */
export const getLocalFileUri = async (file: LocalFile): Promise<string | null> => {
  const storedFile = getStoredFile(file);
  return storedFile.exists ? storedFile.uri : null;
};

/** Returns a form whose `file` part is the stored file, or null when the file no longer exists. */
export const buildFileForm = async (file: LocalFile): Promise<FormData | null> => {
  const uri = await getLocalFileUri(file);
  if (!uri) return null;
  const form = new FormData();
  form.append('file', { uri, name: file.id, type: file.mime });
  return form;
};

export const deleteLocalFile = async (file: LocalFile): Promise<void> => {
  const storedFile = getStoredFile(file);
  if (storedFile.exists) storedFile.delete();
};

export const deleteUserLocalFiles = async (userId: string): Promise<void> => {
  const directory = getUserDirectory(userId);
  if (directory.exists) directory.delete();
};

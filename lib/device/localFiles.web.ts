import type { LocalFile } from '@/lib/media/localFile';
import type { FileSample } from './localFiles';

const DATABASE_NAME = 'hourkin.files';
const STORE_NAME = 'files';

const openDatabase = () =>
  new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Resolves with the request's result after its transaction has committed. */
const runRequest = async (createRequest: (store: IDBObjectStore) => IDBRequest) => {
  const database = await openDatabase();
  return new Promise<unknown>((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
};

const getFileKey = (file: LocalFile) => [file.user_id, file.id];

const readBlob = async (file: LocalFile): Promise<Blob | null> => {
  const content = await runRequest((store) => store.get(getFileKey(file)));
  return content instanceof ArrayBuffer ? new Blob([content], { type: file.mime }) : null;
};

const objectUrlsByFileId = new Map<string, string>();

const revokeObjectUrl = (fileId: string): void => {
  const objectUrl = objectUrlsByFileId.get(fileId);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByFileId.delete(fileId);
};

export const readFileSample = async (uri: string, headerLength: number): Promise<FileSample> => {
  const blob = await (await fetch(uri)).blob();
  const header = new Uint8Array(await blob.slice(0, headerLength).arrayBuffer());
  return { bytes: blob.size, header };
};

export const writeLocalFile = async (file: LocalFile, sourceUri: string): Promise<void> => {
  // Safari cannot store a Blob in a private window.
  const content = await (await fetch(sourceUri)).arrayBuffer();
  await runRequest((store) => store.put(content, getFileKey(file)));
  URL.revokeObjectURL(sourceUri);
};

export const getLocalFileUri = async (file: LocalFile): Promise<string | null> => {
  const blob = await readBlob(file);
  if (!blob) return null;
  const objectUrl = objectUrlsByFileId.get(file.id) ?? URL.createObjectURL(blob);
  objectUrlsByFileId.set(file.id, objectUrl);
  return objectUrl;
};

export const buildFileForm = async (file: LocalFile): Promise<FormData | null> => {
  const blob = await readBlob(file);
  if (!blob) return null;
  const form = new FormData();
  form.append('file', blob, file.id);
  return form;
};

export const deleteLocalFile = async (file: LocalFile): Promise<void> => {
  await runRequest((store) => store.delete(getFileKey(file)));
  revokeObjectUrl(file.id);
};

export const deleteUserLocalFiles = async (userId: string): Promise<void> => {
  // An array sorts after every string, so the range holds each [userId, fileId] key.
  await runRequest((store) => store.delete(IDBKeyRange.bound([userId], [userId, []])));
  [...objectUrlsByFileId.keys()].forEach(revokeObjectUrl);
};

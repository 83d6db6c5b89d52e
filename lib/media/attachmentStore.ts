import {
  ATTACHMENT_LIMITS,
  countFiles,
  DOCUMENT_MIME_TYPES,
  type FileKind,
} from '@hourkin/domain/media';
import { createStore } from 'zustand';
import { getErrorMessage } from '@/lib/api/errors';
import { pickFiles, type PickedFile } from '@/lib/device/pickFiles';
import { pickImages } from '@/lib/device/pickImages';
import { i18n } from '@/lib/i18n';
import {
  deleteDraftFiles,
  findStorageKey,
  uploadDraftAttachment,
  type DraftAttachment,
} from './draftAttachments';
import { prepareFile, storePreparedFile } from './prepareFile';

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string }
  | { status: 'uploaded' };

interface AttachmentState {
  attachments: DraftAttachment[];
  /** By attachment id. An attachment that needed no upload has no entry. */
  uploadStates: Record<string, UploadState>;
  /** One message for each file of the latest selection that was not added. */
  rejections: string[];
  /** True from a selection until its files are in `attachments` or `rejections`. */
  isPreparing: boolean;
}

/** The attachments of one composer. Each upload starts as soon as its file is added. */
export const createAttachmentStore = (userId: string, attachments: DraftAttachment[]) => {
  const store = createStore<AttachmentState>(() => ({
    attachments,
    uploadStates: {},
    rejections: [],
    isPreparing: false,
  }));
  const activeUploads = new Map<string, { controller: AbortController; result: Promise<void> }>();
  let preparationQueue = Promise.resolve();

  const getAttachments = () => store.getState().attachments;
  const countFreeSlots = (kind: FileKind) =>
    ATTACHMENT_LIMITS[kind] - countFiles(getAttachments(), kind);

  const updateAttachment = (id: string, update: (current: DraftAttachment) => DraftAttachment) =>
    store.setState({
      attachments: getAttachments().map((item) => (item.id === id ? update(item) : item)),
    });

  const setUploadState = (id: string, uploadState: UploadState) =>
    store.setState((state) => ({ uploadStates: { ...state.uploadStates, [id]: uploadState } }));

  const addRejection = (message: string) =>
    store.setState((state) => ({ rejections: [...new Set([...state.rejections, message])] }));

  const runUpload = async (attachment: DraftAttachment, signal: AbortSignal) => {
    const { id } = attachment;
    const onProgress = (progress: number) => setUploadState(id, { status: 'uploading', progress });
    onProgress(0);
    try {
      const uploaded = await uploadDraftAttachment(attachment, { onProgress, signal });
      updateAttachment(id, ({ description }) => ({ ...uploaded, description }));
      setUploadState(id, { status: 'uploaded' });
    } catch (error) {
      if (!signal.aborted)
        setUploadState(id, { status: 'failed', message: getErrorMessage(error) });
      throw error;
    } finally {
      if (!signal.aborted) activeUploads.delete(id);
    }
  };

  /** Concurrent callers share one upload. */
  const ensureUploaded = async (attachment: DraftAttachment): Promise<void> => {
    if (findStorageKey(attachment)) return;
    if (!activeUploads.has(attachment.id)) {
      const controller = new AbortController();
      const result = runUpload(attachment, controller.signal);
      activeUploads.set(attachment.id, { controller, result });
    }
    await activeUploads.get(attachment.id)?.result;
  };

  /** A failure is reported through `uploadStates`. */
  const startUpload = (attachment: DraftAttachment): void =>
    void Promise.allSettled([ensureUploaded(attachment)]);

  const abortUpload = ({ id }: DraftAttachment): void => {
    activeUploads.get(id)?.controller.abort();
    activeUploads.delete(id);
  };

  const addFile = async (pickedFile: PickedFile): Promise<void> => {
    const preparedFile = await prepareFile(pickedFile);
    const { kind } = preparedFile;
    if (countFreeSlots(kind) <= 0) {
      const values = { name: pickedFile.name, limit: ATTACHMENT_LIMITS[kind] };
      addRejection(i18n.t(`media.errors.limit.${kind}`, values));
      return;
    }
    const file = await storePreparedFile(userId, preparedFile);
    const attachment = { ...file, source: 'device', description: '', upload: null } as const;
    store.setState({ attachments: [...getAttachments(), attachment] });
    startUpload(attachment);
  };

  /** Files are prepared one at a time, which bounds memory and keeps the count limits exact. */
  const addFiles = async (pickedFiles: PickedFile[]): Promise<void> => {
    if (pickedFiles.length === 0) return;
    store.setState({ rejections: [], isPreparing: true });
    for (const pickedFile of pickedFiles) {
      preparationQueue = preparationQueue
        .then(() => addFile(pickedFile))
        .catch((error: unknown) => addRejection(getErrorMessage(error)));
    }
    const lastPreparation = preparationQueue;
    await lastPreparation;
    if (lastPreparation === preparationQueue) store.setState({ isPreparing: false });
  };

  const pickAttachments = (kind: FileKind): Promise<void> => {
    const limit = Math.max(1, countFreeSlots(kind));
    const selection =
      kind === 'image' ? pickImages(limit) : pickFiles(Object.values(DOCUMENT_MIME_TYPES), limit);
    return selection.then(addFiles, () => addRejection(i18n.t('media.errors.notPicked')));
  };

  const removeAttachment = (attachment: DraftAttachment): void => {
    abortUpload(attachment);
    store.setState({ attachments: getAttachments().filter(({ id }) => id !== attachment.id) });
    void deleteDraftFiles([attachment]);
  };

  const setDescription = ({ id }: DraftAttachment, description: string): void =>
    updateAttachment(id, (current) => ({ ...current, description }));

  /** Finishes or retries every upload. */
  const finishUploads = async (): Promise<void> => {
    await preparationQueue;
    await Promise.all(getAttachments().map(ensureUploaded));
  };

  return {
    store,
    startUploads: (): void => getAttachments().forEach(startUpload),
    abortUploads: (): void => getAttachments().forEach(abortUpload),
    actions: {
      addFiles,
      pickAttachments,
      retryUpload: startUpload,
      removeAttachment,
      setDescription,
      finishUploads,
    },
  };
};

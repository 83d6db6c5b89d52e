import { mediaRoutes } from '@hourkin/domain/api/media';
import { sendCommand } from '@/lib/api/commands';
import { ApiError } from '@/lib/api/errors';
import { deleteLocalFile } from '@/lib/device/localFiles';
import { pickImages } from '@/lib/device/pickImages';
import { i18n } from '@/lib/i18n';
import type { LocalFile } from './localFile';
import { prepareFile, storePreparedFile } from './prepareFile';
import { uploadLocalFile } from './upload';

/** Picks and stores one image for an avatar or a logo. Returns null when cancelled. */
export const pickPicture = async (userId: string): Promise<LocalFile | null> => {
  const [pickedFile] = await pickImages(1);
  if (!pickedFile) return null;
  const preparedFile = await prepareFile(pickedFile);
  if (preparedFile.kind !== 'image') {
    const message = i18n.t('media.errors.notImage', { name: pickedFile.name });
    throw new ApiError(415, 'upload_not_image', message);
  }
  return storePreparedFile(userId, preparedFile);
};

const uploadPicture = async (file: LocalFile) => {
  const { storage_key } = await uploadLocalFile(file).finally(() => deleteLocalFile(file));
  return { storage_key };
};

/** Uploads `file` as the current user's picture, and deletes the device's copy. */
export const saveAvatar = async (file: LocalFile): Promise<void> => {
  await sendCommand(mediaRoutes.setAvatar, { body: await uploadPicture(file) });
};

/** Uploads `file` as the community's logo, and deletes the device's copy. */
export const saveLogo = async (communityId: string, file: LocalFile): Promise<void> => {
  const params = { id: communityId };
  await sendCommand(mediaRoutes.setLogo, { params, body: await uploadPicture(file) });
};

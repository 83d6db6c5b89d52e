import { UserEntity } from '../auth/entities';
import { recordAdminAction } from '../communities/adminLog';
import { CommunityEntity } from '../communities/entities';
import type { MemberContext, UserContext } from '../context';
import { ApiError } from '../errors';
import { publishChange } from '../live/messages';
import { deleteUpload } from './deletion';
import { claimUploads } from './uploads';

/** FOR UPDATE would conflict with the FOR KEY SHARE locks of every concurrent write. */
const ROW_LOCK = { mode: 'for_no_key_update' } as const;

const replacePictureUpload = async (
  context: UserContext,
  oldKey: string | null,
  newKey: string | null,
): Promise<void> => {
  if (newKey === oldKey) return;
  if (newKey !== null) {
    const field = 'storage_key';
    const [upload] = await claimUploads(context, [newKey], field);
    if (upload?.kind !== 'image') throw new ApiError(415, 'upload_not_image', { field });
  }
  if (oldKey !== null) await deleteUpload(context.db, oldKey);
};

/** A null `storageKey` removes the picture. */
export const setAvatar = async (context: UserContext, storageKey: string | null): Promise<void> => {
  const where = { id: context.userId };
  const user = await context.db.findOneOrFail(UserEntity, { where, lock: ROW_LOCK });
  await replacePictureUpload(context, user.avatar_key, storageKey);
  await context.db.update(UserEntity, where, { avatar_key: storageKey });
};

/** A null `storageKey` removes the logo. */
export const setLogo = async (context: MemberContext, storageKey: string | null): Promise<void> => {
  const where = { id: context.communityId };
  const community = await context.db.findOneOrFail(CommunityEntity, { where, lock: ROW_LOCK });
  await replacePictureUpload(context, community.logo_key, storageKey);
  await context.db.update(CommunityEntity, where, { logo_key: storageKey });
  await recordAdminAction(context, 'community_updated', community.id);
  await publishChange(context, 'community', community.id);
};

import { mediaRoutes } from '@hourkin/domain/api/media';
import { Avatar } from '@/components/ui/Avatar';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCommand } from '@/hooks/useCommand';
import { saveAvatar } from '@/lib/media/pictures';
import { PICTURE_PREVIEW_SIZE, PictureEditor } from './PictureEditor';

/** Saves each change to the current user's picture at once, independently of any form. */
export const AvatarEditor = () => {
  const user = useCurrentUser();
  const removeAvatar = useCommand(mediaRoutes.removeAvatar);
  return (
    <PictureEditor
      subject="avatar"
      preview={<Avatar member={user} size={PICTURE_PREVIEW_SIZE} />}
      hasPicture={user.avatar_url !== null}
      onPick={saveAvatar}
      onRemove={() => removeAvatar({})}
    />
  );
};

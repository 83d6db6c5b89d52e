import { mediaRoutes } from '@hourkin/domain/api/media';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCommand } from '@/hooks/useCommand';
import { saveLogo } from '@/lib/media/pictures';
import { CommunityLogo } from './CommunityLogo';
import { PICTURE_PREVIEW_SIZE, PictureEditor } from './PictureEditor';

/** Saves each change to the current community's logo at once, independently of any form. */
export const LogoEditor = () => {
  const community = useCurrentCommunity();
  const removeLogo = useCommand(mediaRoutes.removeLogo);
  return (
    <PictureEditor
      subject="logo"
      preview={<CommunityLogo community={community} size={PICTURE_PREVIEW_SIZE} />}
      hasPicture={community.logo_url !== null}
      onPick={(file) => saveLogo(community.id, file)}
      onRemove={() => removeLogo({ params: { id: community.id } })}
    />
  );
};

import { useLocalFileUri } from '@/hooks/media/useLocalFileUri';
import { deleteLocalFile } from '@/lib/device/localFiles';
import type { LocalFile } from '@/lib/media/localFile';
import { CommunityLogo } from './CommunityLogo';
import { PICTURE_PREVIEW_SIZE, PictureEditor } from './PictureEditor';

interface LogoPickerProps {
  /** The name typed so far, for the initials that show without a logo. */
  communityName: string;
  value: LocalFile | null;
  onChange: (file: LocalFile | null) => void;
}

/** Chooses a logo before its community exists. Pass `value` to `saveLogo` after the creation. */
export const LogoPicker = ({ communityName, value, onChange }: LogoPickerProps) => {
  const community = { name: communityName, logo_url: useLocalFileUri(value) };

  const replaceFile = (file: LocalFile | null) => {
    onChange(file);
    if (value) void deleteLocalFile(value);
  };

  return (
    <PictureEditor
      subject="logo"
      preview={<CommunityLogo community={community} size={PICTURE_PREVIEW_SIZE} />}
      hasPicture={value !== null}
      onPick={replaceFile}
      onRemove={() => replaceFile(null)}
    />
  );
};

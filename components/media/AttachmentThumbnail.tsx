import { Image } from 'expo-image';
import { IconBox } from '@/components/ui/IconBox';
import { useLocalFileUri } from '@/hooks/media/useLocalFileUri';
import type { DraftAttachment } from '@/lib/media/draftAttachments';
import { getDocumentIcon } from './documentIcons';

interface AttachmentThumbnailProps {
  attachment: DraftAttachment;
}

const SIZE = 52;

/** Decorative: a preview of an attachment of a draft or a queued post. */
export const AttachmentThumbnail = ({ attachment }: AttachmentThumbnailProps) => {
  const isImage = attachment.kind === 'image';
  const localUri = useLocalFileUri(isImage && attachment.source === 'device' ? attachment : null);
  const uri = attachment.source === 'post' ? attachment.feed_url : localUri;

  if (!uri) {
    const icon = isImage ? 'image-outline' : getDocumentIcon(attachment.file_name);
    return <IconBox icon={icon} size={SIZE} />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={attachment.id}
      accessibilityLabel=""
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE * 0.3 }}
    />
  );
};

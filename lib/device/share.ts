import { Share } from 'react-native';

/** `copied` means that the platform has no share sheet and the text is on the clipboard. */
export type ShareResult = 'shared' | 'copied' | 'dismissed';

export const shareText = async (text: string): Promise<ShareResult> => {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
};

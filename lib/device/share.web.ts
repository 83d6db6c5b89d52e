import { copyText } from './clipboard';
import type { ShareResult } from './share';

export const shareText = async (text: string): Promise<ShareResult> => {
  if (!('share' in navigator)) {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
};

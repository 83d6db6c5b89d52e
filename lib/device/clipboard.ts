import { setStringAsync } from 'expo-clipboard';

/** Rejects when the platform denies clipboard access. */
export const copyText = async (text: string): Promise<void> => {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard write was denied');
};

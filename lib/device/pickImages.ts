import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from './pickFiles';

/** Opens the system's photo picker, which needs no permission. */
export const pickImages = async (limit: number): Promise<PickedFile[]> => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // A lower quality re-encodes the file, which reduces a GIF to its first frame on Android.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
  }));
};

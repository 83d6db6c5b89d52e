import { pickFiles, type PickedFile } from './pickFiles';

/** expo-image-picker rejects a whole selection when the browser cannot name one file's type. */
export const pickImages = (limit: number): Promise<PickedFile[]> => pickFiles(['image/*'], limit);

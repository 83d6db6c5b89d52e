import { getDocumentAsync } from 'expo-document-picker';

/** A temporary file from a picker, the clipboard or a drop. Nothing about it is validated yet. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Opens the system's file picker. Resolves with an empty array when it is cancelled. */
export const pickFiles = async (mimeTypes: string[], limit: number): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: limit > 1,
    base64: false,
  });
  return assets ?? [];
};

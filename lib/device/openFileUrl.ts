import { Linking } from 'react-native';

/** The system browser previews the document on iOS, and hands it to a viewer on Android. */
export const openFileUrl = async (url: string): Promise<void> => {
  await Linking.openURL(url);
};

import type { RefObject } from 'react';
import type { Text } from 'react-native';

/** The native stack moves the screen reader's focus itself. */
export const useScreenFocus: (titleRef: RefObject<Text | null>) => void = () => undefined;

import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface OptionalPressProps {
  onPress?: () => void;
  /** Prefer this to `onPress` for navigation: it renders a real link. */
  href?: Href;
}

interface PressAreaProps extends OptionalPressProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A Touchable when given `onPress` or `href`, and a plain View otherwise. */
export const PressArea = ({ onPress, href, ...viewProps }: PressAreaProps) =>
  onPress || href ? (
    <Touchable onPress={onPress} href={href} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );

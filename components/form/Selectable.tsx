import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { triggerHaptic } from '@/lib/device/haptics';

export interface SelectableProps {
  role: 'radio' | 'checkbox';
  label: string;
  /** Shared by the radios of one group. */
  groupName?: string;
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives `children` the behaviour of a radio button or a checkbox. */
export const Selectable = ({
  role,
  label,
  isChecked,
  onPress,
  style,
  children,
}: SelectableProps) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isChecked}
    style={style}
    onPress={() => {
      triggerHaptic('selection');
      onPress();
    }}
  >
    {children}
  </Touchable>
);

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { triggerHaptic } from '@/lib/device/haptics';

export interface SelectableProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  /** Shared by the radios of one group. */
  groupName?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives `children` the behaviour of a radio button, a checkbox or a switch. */
export const Selectable = ({
  role,
  label,
  isChecked,
  isDisabled,
  onPress,
  style,
  children,
}: SelectableProps) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    style={style}
    onPress={() => {
      triggerHaptic('selection');
      onPress();
    }}
  >
    {children}
  </Touchable>
);

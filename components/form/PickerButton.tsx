import { Keyboard, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface PickerButtonProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Fills an `InputBox` with the chosen value, and opens a native picker. */
export const PickerButton = ({ label, text, placeholder, icon, onPress }: PickerButtonProps) => (
  <Touchable
    aria-label={label}
    aria-valuetext={text ?? placeholder}
    style={styles.button}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
  >
    <Text color={text ? 'text' : 'muted'}>{text ?? placeholder}</Text>
    <Icon name={icon} color="muted" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
});

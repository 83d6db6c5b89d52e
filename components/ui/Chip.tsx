import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { PressArea, type OptionalPressProps } from './PressArea';
import { Text } from './Text';

interface ChipProps extends OptionalPressProps {
  label: string;
  icon?: IconName;
}

export const Chip = ({ label, icon, onPress, href }: ChipProps) => {
  const { colors } = useTheme();
  return (
    <PressArea
      onPress={onPress}
      href={href}
      style={[
        styles.chip,
        { backgroundColor: colors.well },
        Boolean(onPress ?? href) && styles.pressable,
      ]}
    >
      {icon && <Icon name={icon} size={16} />}
      <Text variant="secondary">{label}</Text>
    </PressArea>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: sizes.touchTarget / 2,
  },
  pressable: { minHeight: sizes.touchTarget },
});

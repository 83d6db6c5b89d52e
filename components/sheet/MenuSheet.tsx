import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps extends Omit<SheetProps, 'footer' | 'children'> {
  /** `false` entries are skipped, so an item can be written as `canEdit && { … }`. */
  items: readonly (MenuItem | false)[];
}

export const MenuSheet = ({ items, onClose, ...sheetProps }: MenuSheetProps) => (
  <Sheet {...sheetProps} onClose={onClose}>
    <View>
      {items
        .filter((item) => item !== false)
        .map(({ icon, label, isDestructive, onPress }) => (
          <Touchable
            key={label}
            style={styles.row}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <IconBox icon={icon} tone={isDestructive ? 'danger' : 'brand'} />
            <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          </Touchable>
        ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});

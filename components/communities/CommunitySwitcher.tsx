import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CommunitySwitcherSheet } from './CommunitySwitcherSheet';

interface CommunitySwitcherProps {
  placement: 'header' | 'rail';
}

export const CommunitySwitcher = ({ placement }: CommunitySwitcherProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = useCurrentCommunity();
  const [isOpen, setIsOpen] = useState(false);
  const isRail = placement === 'rail';

  return (
    <>
      <Touchable
        aria-label={t('communities.switcher.label', { name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles[placement], isRail && { backgroundColor: colors.well }]}
      >
        <Text
          variant={isRail ? 'secondaryStrong' : 'bodyStrong'}
          numberOfLines={isRail ? 2 : 1}
          maxFontSizeMultiplier={isRail ? undefined : 1.5}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <CommunitySwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
  },
  header: { minHeight: sizes.touchTarget, marginLeft: -spacing.sm, paddingHorizontal: spacing.sm },
  rail: { minHeight: sizes.button, justifyContent: 'space-between', padding: spacing.md },
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface NewPostsPillProps {
  onPress: () => void;
}

export const NewPostsPill = ({ onPress }: NewPostsPillProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('feed.newPosts');

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <View role="status" style={[styles.shadow, { boxShadow: `0 4px 14px ${colors.shadow}` }]}>
      <Touchable onPress={onPress} style={[styles.pill, { backgroundColor: colors.gold }]}>
        <IconLabel icon="arrow-up" variant="secondaryStrong" color="onGold" label={label} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.pill },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

/** Earlier screens stay mounted, but a hidden title ignores `focus`. */
const focusVisibleTitle = () => document.querySelectorAll('h1').forEach((title) => title.focus());

/** For the web only. Appears while it has keyboard focus. */
export const SkipLink = () => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.link, !isFocused && styles.hidden]}
    >
      <Button label={t('navigation.skipToContent')} onPress={focusVisibleTitle} />
    </View>
  );
};

const styles = StyleSheet.create({
  link: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg, zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

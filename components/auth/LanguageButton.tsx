import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { spacing } from '@/constants/theme';
import { useSelectLanguage } from '@/hooks/useSelectLanguage';

/** Switches to the other language, for signed-out users, who have no Settings. */
export const LanguageButton = () => {
  const { i18n } = useTranslation();
  const selectLanguage = useSelectLanguage();
  const otherLanguage = i18n.resolvedLanguage === 'en' ? 'es' : 'en';
  return (
    <Button
      label={LANGUAGE_NAMES[otherLanguage]}
      icon="language-outline"
      variant="ghost"
      isCompact
      onPress={() => selectLanguage(otherLanguage)}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: -spacing.md },
});

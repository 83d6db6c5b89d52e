import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { useSelectLanguage } from '@/hooks/useSelectLanguage';

/** Switches to the other language, on the screens that come before a community. */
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
    />
  );
};

import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { selectLanguage, type LanguagePreference } from '@/lib/stores/language';

/** Returns `selectLanguage`, with a toast when the translations cannot be downloaded. */
export const useSelectLanguage = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (preference: LanguagePreference): void => {
    selectLanguage(preference).catch(() => showToast({ message: t('api.offline'), tone: 'error' }));
  };
};

import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui/Stack';
import { useTheme } from '@/contexts/ThemeContext';
import { BrandMark } from './BrandMark';
import { SkyBackdrop } from './SkyBackdrop';

/** Has no visible text, because it is shown while the fonts load. */
export const SplashView = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      flex={1}
      align="center"
      justify="center"
      style={{ backgroundColor: colors.canvas }}
    >
      <SkyBackdrop />
      <BrandMark size={96} />
    </Stack>
  );
};

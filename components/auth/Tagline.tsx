import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/constants/theme';

interface TaglineProps {
  variant: TextVariant;
}

const MAX_FONT_SCALE = 1.3;

export const Tagline = ({ variant }: TaglineProps) => {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('auth.tagline.give')}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE} color="accentText">
        {t('auth.tagline.get')}
      </Text>
    </View>
  );
};

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LegalLinks } from './LegalLinks';

export const TermsNotice = () => {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="muted" align="center">
        {t('legal.notice')}
      </Text>
      <LegalLinks pages={['terms', 'privacy']} />
    </View>
  );
};

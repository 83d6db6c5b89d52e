import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

const NotFoundScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="detail" title={t('navigation.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound.heading')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.goHome'), href: '/', variant: 'primary' }}
      />
    </Screen>
  );
};

export default NotFoundScreen;

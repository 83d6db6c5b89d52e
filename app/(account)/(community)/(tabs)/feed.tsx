import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

const FeedRoute = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('navigation.tabs.feed')}>
      {null}
    </Screen>
  );
};

export default FeedRoute;

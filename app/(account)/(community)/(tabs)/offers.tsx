import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

const OffersRoute = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('navigation.tabs.offers')}>
      {null}
    </Screen>
  );
};

export default OffersRoute;

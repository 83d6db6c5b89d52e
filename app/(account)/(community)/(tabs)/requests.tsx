import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

const RequestsRoute = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('navigation.tabs.requests')}>
      {null}
    </Screen>
  );
};

export default RequestsRoute;

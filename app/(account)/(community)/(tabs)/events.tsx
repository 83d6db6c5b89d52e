import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

const EventsRoute = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('navigation.tabs.events')}>
      {null}
    </Screen>
  );
};

export default EventsRoute;

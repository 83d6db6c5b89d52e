import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';

const ProfileRoute = () => {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('navigation.tabs.profile')}>
      {null}
    </Screen>
  );
};

export default ProfileRoute;

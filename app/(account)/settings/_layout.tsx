import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const SettingsLayout = () => {
  const { SettingsShell } = useAccountScreens();
  return (
    <SettingsShell>
      <ScreenStack />
    </SettingsShell>
  );
};

export default SettingsLayout;

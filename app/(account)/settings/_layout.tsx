import { ScreenStack } from '@/components/navigation/ScreenStack';
import { SettingsShell } from '@/components/settings/SettingsShell';

const SettingsLayout = () => (
  <SettingsShell>
    <ScreenStack />
  </SettingsShell>
);

export default SettingsLayout;
